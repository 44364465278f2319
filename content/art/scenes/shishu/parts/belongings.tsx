import {
  ContactShadow,
  DottedStroke,
  Group,
  Plate,
  Shaded,
  Sparrow,
  Stroke,
  buildEllipsePath,
  buildRectPath,
  palette,
  repeatPath,
  tintColor,
  type Placement,
} from '../../../kit';

type ColoredProps = Placement & { color?: string };

export function Cloth({ color = palette.rose, ...placement }: ColoredProps) {
  return (
    <Group {...placement}>
      <Shaded
        d="M-62 0Q-66 -24 -36 -30Q-8 -46 22 -32Q58 -32 66 -2Q30 10 0 4Q-30 10 -62 0Z"
        fill={color}
      >
        <Stroke d="M-44 -30L-36 6M40 -32L48 6" color={palette.cream} width={6} />
      </Shaded>
    </Group>
  );
}

export function ToyBlock({ color = palette.crimson, ...placement }: ColoredProps) {
  return (
    <Group {...placement}>
      <ContactShadow radius={32} />
      <Shaded d={buildRectPath(-25, -50, 50, 50, 7)} fill={color} lightOffset={[6, -3]}>
        <circle cy={-25} r={11} fill={tintColor(color, 0.7)} />
      </Shaded>
    </Group>
  );
}

export function ScatteredBlocks(placement: Placement) {
  return (
    <Group {...placement}>
      <ToyBlock x={-90} y={-6} color={palette.indigo} />
      <ToyBlock x={-24} y={10} rotation={-10} />
      <ToyBlock x={36} y={-14} color={palette.marigold} />
      <ToyBlock x={92} y={12} rotation={12} color={palette.peacock} />
    </Group>
  );
}

/** A laced school shoe that faces +x. */
export function Shoe(placement: Placement) {
  return (
    <Group {...placement}>
      <ContactShadow radius={78} />
      <Shaded d="M-66 -8V-66Q-40 -52 -14 -72Q10 -44 46 -38Q72 -32 72 -8Z" fill={palette.indigo} />
      <path d={buildRectPath(-70, -14, 146, 14, 6)} fill={palette.cream} />
      <Stroke
        d="M2 -56C-34 -96 -44 -54 2 -56C24 -104 52 -66 2 -56L-14 -32M2 -56L30 -34"
        color={palette.flame}
        width={5}
      />
    </Group>
  );
}

export function Laddu(placement: Placement) {
  return (
    <Group {...placement}>
      <Shaded d={buildEllipsePath(0, -24, 24)} fill={palette.marigold} lightOffset={[4, -3]}>
        <DottedStroke d="M-12 -32L14 -36M-14 -16L16 -20" color={palette.saffron} width={4} />
      </Shaded>
    </Group>
  );
}

export function BirdCage(placement: Placement) {
  return (
    <Group {...placement}>
      <ContactShadow radius={96} />
      <Sparrow y={-14} scale={1.2} />
      <Stroke
        d="M-80 -8V-110Q-80 -190 0 -190Q80 -190 80 -110V-8M-44 -8V-110Q-44 -180 0 -190Q44 -180 44 -110V-8M0 -8V-210M-80 -116H80"
        color={palette.wood}
        width={5}
      />
      <path d={buildRectPath(-90, -16, 180, 16, 6)} fill={palette.wood} />
    </Group>
  );
}

export function Die(placement: Placement) {
  return (
    <Group {...placement}>
      <Shaded d={buildRectPath(-24, -48, 48, 48, 10)} fill="#FFFFFF" lightOffset={[4, -3]} />
      <path
        d={repeatPath(3, (index) => buildEllipsePath(index * 12 - 11, -13 - index * 12, 5))}
        fill={palette.ink}
      />
    </Group>
  );
}

export function LudoToken({ color = palette.crimson, ...placement }: ColoredProps) {
  return (
    <Group {...placement}>
      <Shaded
        d="M-18 0L-7 -32A14 14 0 1 1 7 -32L18 0Q0 8 -18 0Z"
        fill={color}
        lightOffset={[4, -2]}
      />
    </Group>
  );
}

export function BirthdayCake(placement: Placement) {
  return (
    <Group {...placement}>
      <Plate scale={1.2} />
      <Shaded d={buildRectPath(-80, -104, 160, 84, 16)} fill={palette.rose}>
        <path d={`M-80 -104H80V-76${repeatPath(5, () => 'q-16 26 -32 0')}Z`} fill={palette.cream} />
      </Shaded>
      {[-60, -36, -12, 12, 36, 60].map((x) => (
        <Group key={x} x={x} y={-100}>
          <Stroke d="M0 0V-32" color={palette.peacock} width={9} />
          <path d="M0 -68Q18 -42 0 -38Q-18 -42 0 -68Z" fill={palette.saffron} />
        </Group>
      ))}
    </Group>
  );
}
