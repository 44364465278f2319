import { Figure, ForegroundLeaves, Group, Notebook, Scene, SchoolCorridor, cast } from '../../kit';
import { schoolgirl } from './parts/characters';
import { BlankChart } from './parts/props';

export function BlankChartScene() {
  return (
    <Scene>
      <Group x={1200} mirrored>
        <SchoolCorridor />
      </Group>
      <Figure
        {...cast.imran}
        skin="wheat"
        hair="tousled"
        x={300}
        y={850}
        scale={1.05}
        pose="offer"
        expression="ashamed"
        heldProp={<BlankChart x={20} y={-42} scale={0.95} />}
      />
      <Figure
        {...cast.dev}
        x={960}
        y={820}
        scale={1.02}
        facing="left"
        pose="crossArms"
        expression="sulking"
      />
      <Figure
        {...schoolgirl}
        x={730}
        y={856}
        facing="left"
        pose="carry"
        poseOverrides={{ stance: 'standing' }}
        expression="surprised"
        gaze={[1, 0.5]}
        heldProp={<Notebook x={-14} y={6} scale={0.65} />}
      />
      <ForegroundLeaves x={-20} y={950} scale={0.85} />
    </Scene>
  );
}
