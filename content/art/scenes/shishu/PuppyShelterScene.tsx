import {
  Carton,
  Figure,
  ForegroundLeaves,
  Hills,
  Puddle,
  Puppy,
  Rain,
  Scene,
  Towel,
  Umbrella,
  cast,
  palette,
} from '../../kit';
import { storyCast } from './parts';

export function PuppyShelterScene() {
  return (
    <Scene>
      <Hills hasSnow={false} timeOfDay="overcast">
        <Puddle x={180} y={850} />
        <Rain />
      </Hills>
      <Carton x={610} y={846} scale={1.3}>
        <Puppy x={-14} y={-24} scale={0.8} mirrored />
      </Carton>
      <Towel x={640} y={722} scale={0.6} color={palette.rose} />
      <Figure
        {...cast.aunt}
        x={980}
        y={836}
        scale={1.05}
        facing="left"
        pose="kneel"
        expression="happy"
        gaze={[1, 0.6]}
      />
      <Figure
        {...storyCast.daphi}
        x={320}
        y={846}
        scale={1.25}
        pose="holdPole"
        expression="happy"
        gaze={[1, 0.6]}
        heldProp={<Umbrella rotation={18} scale={1.35} shaftLength={270} />}
      />
      <ForegroundLeaves x={-10} y={940} scale={0.85} />
    </Scene>
  );
}
