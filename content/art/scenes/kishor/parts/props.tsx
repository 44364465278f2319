import {
  ContactShadow,
  Group,
  Shaded,
  Stroke,
  buildEllipsePath,
  buildRectPath,
  createRange,
  palette,
  repeatPath,
  shadeColor,
  tintColor,
  type Placement,
} from '../../../kit';

/** A sheet of chart paper centered on the origin, 180 by 130 units. */
export function BlankChart(placement: Placement) {
  return (
    <Group {...placement}>
      <Shaded d={buildRectPath(-90, -65, 180, 130, 4)} fill="#FFFFFF" lightOffset={[3, -3]} />
      <Shaded d={buildRectPath(78, -69, 20, 138, 9)} fill={palette.sky} lightOffset={[4, 0]} />
    </Group>
  );
}

const TIMETABLE_COLORS = [palette.indigo, palette.marigold, palette.peacock, palette.leaf];

export function Timetable(placement: Placement) {
  return (
    <Group {...placement}>
      <BlankChart />
      {createRange(16).map((index) => (
        <rect
          key={index}
          x={(index % 4) * 38 - 78}
          y={Math.floor(index / 4) * 27 - 52}
          width={34}
          height={22}
          rx={4}
          fill={TIMETABLE_COLORS[(index + Math.floor(index / 8)) % 4]}
        />
      ))}
    </Group>
  );
}

/** An inverted, cut bottle of gravel, sand and charcoal; the origin is its mouth. */
export function FilterBottle(placement: Placement) {
  return (
    <Group {...placement}>
      <Shaded d="M-46 -190H46V-64Q46 -34 13 -18V0H-13V-18Q-46 -34 -46 -64Z" fill={palette.sky}>
        <rect x={-46} y={-170} width={92} height={36} fill={tintColor(palette.wood, 0.2)} />
        <rect x={-46} y={-134} width={92} height={32} fill={palette.steel} />
        <Stroke
          d="M-36 -124H40M-28 -111H40"
          color={shadeColor(palette.steel, 0.4)}
          width={10}
          dashArray="1 17"
        />
        <rect x={-46} y={-102} width={92} height={40} fill={palette.flame} />
        <rect x={-46} y={-62} width={92} height={34} fill={tintColor(palette.ink, 0.15)} />
        <Stroke d="M32 -180V-76" color="#FFFFFF" width={6} opacity={0.5} />
      </Shaded>
    </Group>
  );
}

export function PlasticBottle({
  color = palette.water,
  ...placement
}: Placement & { color?: string }) {
  return (
    <Group {...placement}>
      <Shaded
        d="M-36 -24H14L30 -17V-7L14 0H-36Q-42 -12 -36 -24Z"
        fill={color}
        lightOffset={[0, -4]}
      >
        <rect x={-22} y={-24} width={22} height={24} fill={palette.cream} />
      </Shaded>
      <rect x={29} y={-19} width={9} height={14} rx={2} fill={palette.crimson} />
    </Group>
  );
}

export function SewingMachine(placement: Placement) {
  const color = tintColor(palette.ink, 0.12);
  return (
    <Group {...placement}>
      <ContactShadow radius={110} />
      <Stroke d="M-62 -60V-20M30 -126V-146" color={palette.steel} width={5} />
      <rect x={20} y={-146} width={20} height={20} rx={3} fill={palette.rose} />
      <Shaded
        d="M-80 -52V-110Q-80 -126 -62 -126H50Q72 -126 72 -104V-16H28V-72Q28 -86 12 -86H-44V-52Z"
        fill={color}
      />
      <Stroke d="M-50 -106H40M50 -80V-36" color={palette.flame} dashArray="10 8" />
      <Shaded d={buildEllipsePath(84, -94, 11, 36)} fill={palette.steel} lightOffset={[3, 0]} />
      <Shaded d={buildRectPath(-102, -20, 204, 20, 5)} fill={palette.wood} />
    </Group>
  );
}

/** Faces +x. */
export function Tiger(placement: Placement) {
  return (
    <Group {...placement}>
      <ContactShadow radius={120} />
      <Stroke
        d="M-56 -70L-44 -10M44 -70L38 -10"
        color={shadeColor(palette.saffron, 0.25)}
        width={24}
      />
      <Stroke d="M-92 -104Q-130 -90 -134 -60T-164 -54" color={palette.saffron} width={13} />
      <Stroke d="M-78 -80L-88 -10H-80M66 -80L76 -10H84" color={palette.saffron} width={26} />
      <Shaded d={buildRectPath(-102, -130, 196, 78, 36)} fill={palette.saffron}>
        <ellipse cy={-48} rx={64} ry={14} fill={palette.cream} />
        <path
          d={repeatPath(6, (index) => `M${index * 26 - 82} -132h13l-5 ${index % 2 ? 44 : 58}Z`)}
          fill={palette.ink}
        />
      </Shaded>
      <Group x={96} y={-128}>
        <Stroke d="M-30 -34h0.1M30 -34h0.1" color={palette.terracotta} width={26} />
        <Shaded d={buildEllipsePath(0, 0, 46, 42)} fill={palette.saffron} lightOffset={[4, -2]}>
          <ellipse cy={28} rx={32} ry={22} fill={palette.cream} />
          <Stroke
            d="M0 -42V-24M-12 -32H12M-46 -2l14 3M-44 12l12 -1M46 -2l-14 3M44 12l-12 -1"
            color={palette.ink}
          />
        </Shaded>
        <Stroke d="M-16 -6h0.1M16 -6h0.1" color={palette.ink} width={9} />
        <path d="M-8 10H8L0 19Z" fill={palette.ink} />
        <Stroke d="M-12 26Q0 30 0 19Q0 30 12 26" color={palette.ink} width={2.5} />
      </Group>
    </Group>
  );
}
