import { Crayon, Figure, ForegroundLeaves, Scene, SchoolCorridor, palette } from '../../kit';
import { RainbowPoster } from './parts/RainbowPoster';
import { balCast } from './parts/balCast';

export function RainbowAdviceScene() {
  return (
    <Scene>
      <SchoolCorridor />
      <RainbowPoster x={600} y={800} />
      <Figure
        {...balCast.zoya}
        x={260}
        y={846}
        scale={1.2}
        pose="explain"
        expression="calm"
        gaze={[1, 0]}
      />
      <Figure
        {...balCast.charu}
        x={940}
        y={846}
        scale={1.2}
        facing="left"
        pose="think"
        expression="worried"
        gaze={[1, 0.2]}
      />
      <Crayon x={540} y={860} rotation={80} scale={0.7} />
      <Crayon x={700} y={874} rotation={-84} scale={0.7} color={palette.peacock} />
      <ForegroundLeaves x={1230} y={960} mirrored scale={0.8} />
    </Scene>
  );
}
