import {
  Ball,
  Figure,
  ForegroundLeaves,
  Playground,
  Scene,
  cast,
  palette,
  type Character,
} from '../../kit';
import { MotionArcs, gestures } from './parts';

const tomba: Character = {
  ...cast.stanzin,
  body: 'child',
  skin: 'honey',
  hair: 'tousled',
  outfit: 'uniformShorts',
  accessories: [],
};

export function RollingBallScene() {
  return (
    <Scene>
      <Playground />
      <Figure
        {...cast.meena}
        x={280}
        y={830}
        scale={1.3}
        pose="kneel"
        expression="happy"
        poseOverrides={{ ...gestures.reachDown, stance: 'halfKneeling', leanAngle: 16 }}
      />
      <Figure
        {...tomba}
        x={940}
        y={830}
        scale={1.15}
        facing="left"
        expression="surprised"
        gaze={[1, 0.7]}
      />
      <Ball x={690} y={836} scale={1.3} />
      <MotionArcs x={610} y={786} mirrored scale={0.7} color={palette.cream} />
      <ForegroundLeaves x={-10} y={940} scale={0.85} />
    </Scene>
  );
}
