import { Group, Puppy, Stroke, WaterDrop, palette, type Placement } from '../../../kit';

/** A `Puppy` with a downturned mouth and dripping fur. */
export function WetPuppy(placement: Placement) {
  return (
    <Group {...placement}>
      <Puppy />
      <Group x={22} y={-176} rotation={-9} scale={1.06}>
        <path d="M1 22H56Q58 44 40 54Q30 64 16 56Q0 44 1 22Z" fill={palette.cream} />
        <Stroke d="M16 40Q30 28 44 39M30 33V20" color={palette.ink} width={3} />
      </Group>
      <WaterDrop x={-66} y={-96} scale={0.28} />
      <WaterDrop x={112} y={-140} scale={0.28} />
      <WaterDrop x={-24} y={-66} scale={0.24} />
    </Group>
  );
}
