import { Figure, Scene } from '../../kit';
import { KabaddiCourt } from './parts/backgrounds';
import { poonam, rivalRaider, sakshi } from './parts/characters';

export function KabaddiRaidScene() {
  return (
    <Scene>
      <KabaddiCourt />
      <Figure {...poonam} x={215} y={790} scale={0.92} pose="clenchFists" expression="determined" />
      <Figure
        {...sakshi}
        x={450}
        y={850}
        scale={1.02}
        pose="clenchFists"
        expression="surprised"
        poseOverrides={{ stance: 'striding', leanAngle: -8 }}
      />
      <Figure
        {...rivalRaider}
        x={790}
        y={850}
        scale={1.02}
        facing="left"
        pose="run"
        expression="determined"
        poseOverrides={{ farArm: { elbow: [116, -140], wrist: [196, -150], hand: 'open' } }}
      />
    </Scene>
  );
}
