import {
  Desk,
  Figure,
  FoldedClothes,
  HeldBook,
  HomeRoom,
  LampLightContext,
  Scene,
  cast,
  palette,
} from '../../kit';
import { SewingMachine } from './parts/props';

export function AccountBookScene() {
  return (
    <Scene>
      <LampLightContext value={{ x: 640, y: 500, radius: 600 }}>
        <HomeRoom timeOfDay="night" windowX={240} curtainColor={palette.leaf} />
      </LampLightContext>
      <Desk x={930} y={830} scale={1.25} width={380} />
      <SewingMachine x={880} y={596} scale={1.15} />
      <FoldedClothes x={1080} y={600} scale={0.8} />
      <Figure
        {...cast.imran}
        outfit="kurta"
        outfitColors={{ top: palette.water }}
        x={520}
        y={856}
        scale={1.08}
        pose="read"
        expression="sad"
        gaze={[0.5, 0.9]}
        heldProp={<HeldBook color={palette.terracotta} />}
      />
    </Scene>
  );
}
