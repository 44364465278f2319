import { Figure, Scene, SchoolCorridor } from '../../kit';
import { RainbowPoster } from './parts/RainbowPoster';
import { balCast } from './parts/balCast';

export function PosterDoubtScene() {
  return (
    <Scene>
      <SchoolCorridor />
      <RainbowPoster x={850} y={980} scale={1.55} />
      <Figure
        {...balCast.zoya}
        x={320}
        y={1080}
        scale={1.7}
        pose="think"
        expression="thoughtful"
        gaze={[1, 0.2]}
      />
    </Scene>
  );
}
