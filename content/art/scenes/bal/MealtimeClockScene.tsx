import {
  Crayon,
  Figure,
  ForegroundLeaves,
  HomeRoom,
  Scene,
  Stroke,
  cast,
  palette,
} from '../../kit';
import { balCast } from './parts/balCast';
import { MealClock } from './parts/indoorProps';

export function MealtimeClockScene() {
  return (
    <Scene>
      <HomeRoom
        windowX={1060}
        wallColor="#FBE7C4"
        dadoColor="#E7A98B"
        curtainColor={palette.marigold}
      />
      <Stroke d="M560 240L600 150L640 240" color={palette.wood} />
      <MealClock x={600} y={370} scale={1.1} />
      <Figure
        {...balCast.tanvi}
        x={270}
        y={850}
        scale={1.16}
        pose="point"
        expression="happy"
        gaze={[1, -0.2]}
      />
      <Figure
        {...cast.farmer}
        hairAccentColor={palette.crimson}
        x={930}
        y={856}
        scale={0.98}
        facing="left"
        pose="crossArms"
        expression="laughing"
      />
      <Crayon x={540} y={850} rotation={78} scale={0.7} />
      <Crayon x={700} y={870} rotation={-80} scale={0.7} color={palette.leaf} />
      <ForegroundLeaves x={-20} y={970} scale={0.7} />
    </Scene>
  );
}
