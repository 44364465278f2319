import { Figure, ForegroundLeaves, Scene } from '../../kit';
import { KabaddiCourt } from './parts/backgrounds';
import { poonam, sakshi } from './parts/characters';

export function KabaddiPracticeScene() {
  return (
    <Scene>
      <KabaddiCourt timeOfDay="morning" />
      <Figure
        {...poonam}
        skin="umber"
        hair="twinBraids"
        outfit="tracksuit"
        x={210}
        y={810}
        scale={0.95}
        pose="crossArms"
        expression="thoughtful"
        gaze={[1, 0]}
      />
      <Figure
        {...poonam}
        outfit="tracksuit"
        x={470}
        y={850}
        scale={1.04}
        pose="point"
        expression="determined"
      />
      <Figure
        {...sakshi}
        outfit="tracksuit"
        x={900}
        y={850}
        scale={1.04}
        facing="left"
        pose="handOnHeart"
        expression="surprised"
      />
      <ForegroundLeaves x={1230} y={950} mirrored scale={0.85} />
    </Scene>
  );
}
