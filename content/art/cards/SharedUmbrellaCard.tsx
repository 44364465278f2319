import { Clip, Figure, ForegroundLeaves, Group, Puddle, Puppy, Rain, Umbrella, cast } from '../kit';
import { CardCanvas, Meadow } from './parts';

/** A child holds an umbrella over a puppy. No rain is drawn under it. */
export function SharedUmbrellaCard() {
  return (
    <CardCanvas skyColors={['#5F7FA8', '#93B4C8', '#CFE2E2']}>
      <Meadow horizonY={570} />
      <Clip d="M0 0H600V800H560V170H170L110 800H0Z">
        <Rain />
        <Group x={-560} y={-40}>
          <Rain />
        </Group>
      </Clip>
      <Puddle x={330} y={776} scale={0.9} />
      <Figure
        {...cast.kiran}
        x={190}
        y={724}
        scale={1.02}
        pose="holdPole"
        expression="happy"
        gaze={[0.9, 0.8]}
        heldProp={<Umbrella rotation={6} shaftLength={270} scale={1.22} />}
      />
      <Puppy x={446} y={730} scale={0.88} mirrored />
      <ForegroundLeaves x={-14} y={850} scale={0.65} />
    </CardCanvas>
  );
}
