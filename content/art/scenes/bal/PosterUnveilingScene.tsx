import { Figure, ForegroundLeaves, Scene, SchoolCorridor } from '../../kit';
import { RainbowPoster } from './parts/RainbowPoster';
import { balCast } from './parts/balCast';

export function PosterUnveilingScene() {
  return (
    <Scene>
      <SchoolCorridor timeOfDay="morning" />
      <RainbowPoster x={930} y={820} scale={1.1} />
      <Figure {...balCast.zoya} x={250} y={846} scale={1.16} pose="walk" expression="calm" />
      <Figure
        {...balCast.charu}
        x={560}
        y={846}
        scale={1.16}
        facing="left"
        pose="cheer"
        expression="laughing"
      />
      <ForegroundLeaves x={-20} y={960} scale={0.8} />
    </Scene>
  );
}
