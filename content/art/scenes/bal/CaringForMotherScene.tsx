import {
  Chair,
  Figure,
  FirstAidBox,
  ForegroundLeaves,
  HomeRoom,
  RotiPlate,
  Scene,
  Shaded,
  SteelTumbler,
  Stroke,
  buildRectPath,
  cast,
  palette,
} from '../../kit';
import { balCast } from './parts/balCast';

export function CaringForMotherScene() {
  return (
    <Scene>
      <HomeRoom windowX={420} wallColor="#FBE0D0" dadoColor="#E8B77E" />
      <Figure
        {...cast.father}
        outfitColors={{ top: palette.peacock }}
        x={990}
        y={800}
        scale={0.94}
        facing="left"
        pose="offer"
        expression="calm"
        gaze={[1, 0.4]}
        heldProp={<RotiPlate scale={0.7} />}
      />
      <Figure
        {...cast.mother}
        outfitColors={{ top: palette.marigold, bottom: palette.indigo }}
        footwear="barefoot"
        x={240}
        y={836}
        scale={1.12}
        pose="sit"
        seat={<Chair />}
        expression="happy"
        gaze={[1, 0]}
      />
      <Shaded d={buildRectPath(332, 790, 62, 44, 14)} fill={palette.cream}>
        <Stroke d="M330 800L396 816M330 826L396 804" color={palette.steel} width={3} />
      </Shaded>
      <Figure
        {...balCast.omkar}
        x={670}
        y={856}
        scale={1.06}
        facing="left"
        pose="offer"
        expression="calm"
        gaze={[1, 0]}
        heldProp={<SteelTumbler />}
      />
      <FirstAidBox x={520} y={870} scale={0.7} />
      <ForegroundLeaves x={1230} y={970} mirrored scale={0.7} />
    </Scene>
  );
}
