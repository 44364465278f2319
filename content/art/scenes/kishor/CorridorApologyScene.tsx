import {
  Figure,
  ForegroundLeaves,
  Notebook,
  Scene,
  SchoolCorridor,
  cast,
  palette,
} from '../../kit';
import { schoolgirl } from './parts/characters';

export function CorridorApologyScene() {
  return (
    <Scene>
      <SchoolCorridor timeOfDay="overcast" />
      <Figure
        {...cast.imran}
        hair="curly"
        skin="amber"
        x={480}
        y={850}
        scale={1.1}
        pose="handOnHeart"
        expression="ashamed"
        poseOverrides={{ headAngle: 10 }}
      />
      <Figure
        {...schoolgirl}
        skin="honey"
        hair="looseHair"
        accessories={['glasses']}
        x={890}
        y={850}
        scale={1.07}
        facing="left"
        pose="carry"
        poseOverrides={{ stance: 'standing' }}
        expression="sulking"
        gaze={[1, 0]}
        heldProp={<Notebook x={-14} y={6} scale={0.75} color={palette.crimson} />}
      />
      <ForegroundLeaves x={1230} y={950} mirrored scale={0.85} />
    </Scene>
  );
}
