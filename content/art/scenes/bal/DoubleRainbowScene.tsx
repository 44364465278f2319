import {
  Bunting,
  Crayon,
  Figure,
  ForegroundLeaves,
  HeldBook,
  Scene,
  SchoolCorridor,
} from '../../kit';
import { RainbowPoster } from './parts/RainbowPoster';
import { balCast } from './parts/balCast';

export function DoubleRainbowScene() {
  return (
    <Scene>
      <SchoolCorridor>
        <Bunting y={40} width={1200} />
      </SchoolCorridor>
      <RainbowPoster x={600} y={820} scale={1.1} hasInnerRainbow />
      <Figure
        {...balCast.zoya}
        x={250}
        y={846}
        scale={1.2}
        pose="holdPole"
        expression="laughing"
        heldProp={<Crayon y={40} rotation={14} />}
      />
      <Figure
        {...balCast.charu}
        x={970}
        y={846}
        scale={1.2}
        facing="left"
        pose="read"
        expression="happy"
        gaze={[1, 0]}
        heldProp={<HeldBook />}
      />
      <ForegroundLeaves x={1230} y={960} mirrored scale={0.8} />
    </Scene>
  );
}
