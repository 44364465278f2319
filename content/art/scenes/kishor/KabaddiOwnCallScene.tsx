import { Figure, Scene, cast } from '../../kit';
import { KabaddiCourt } from './parts/backgrounds';
import { poonam, sakshi } from './parts/characters';

export function KabaddiOwnCallScene() {
  return (
    <Scene>
      <KabaddiCourt />
      <Figure {...poonam} x={220} y={800} scale={0.94} pose="explain" expression="surprised" />
      <Figure
        {...sakshi}
        x={530}
        y={856}
        scale={1.08}
        pose="raiseHand"
        expression="thoughtful"
        gaze={[1, -0.2]}
      />
      <Figure
        {...cast.referee}
        x={990}
        y={830}
        scale={0.92}
        facing="left"
        pose="stand"
        expression="surprised"
      />
    </Scene>
  );
}
