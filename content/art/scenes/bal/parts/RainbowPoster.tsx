import {
  ContactShadow,
  Group,
  Shaded,
  Stroke,
  buildRectPath,
  palette,
  type Placement,
} from '../../../kit';

const RED_TO_VIOLET = [
  palette.crimson,
  palette.saffron,
  palette.flame,
  palette.leaf,
  '#4FA3D9',
  palette.indigo,
  '#8A5A9E',
];
const BAND_WIDTH = 7;

function Rainbow({ outerRadius, colors }: { outerRadius: number; colors: string[] }) {
  return colors.map((color, index) => {
    const radius = outerRadius - index * BAND_WIDTH;
    return (
      <Stroke
        key={color}
        d={`M${-radius} 80a${radius} ${radius} 0 0 1 ${radius * 2} 0`}
        color={color}
        width={BAND_WIDTH + 1}
      />
    );
  });
}

/** A poster on an easel. The outer rainbow is reversed; `hasInnerRainbow` adds the ordinary one. */
export function RainbowPoster({
  hasInnerRainbow = false,
  ...placement
}: Placement & { hasInnerRainbow?: boolean }) {
  return (
    <Group {...placement}>
      <ContactShadow radius={140} />
      <Stroke d="M-110 0L-50 -490M110 0L50 -490M-96 -100H96" color={palette.wood} width={16} />
      <Group y={-330}>
        <Shaded
          d={buildRectPath(-186, -130, 372, 260, 8)}
          fill={palette.cream}
          lightOffset={[3, -3]}
        />
        <rect x={-172} y={-116} width={344} height={232} fill={palette.sky} />
        <Rainbow outerRadius={152} colors={[...RED_TO_VIOLET].reverse()} />
        {hasInnerRainbow && <Rainbow outerRadius={86} colors={RED_TO_VIOLET} />}
        <path d="M-172 84Q0 66 172 84V116H-172Z" fill={palette.leaf} />
        {[-160, 76].map((x) => (
          <path
            key={x}
            d={`M${x + 12} -68a12 12 0 0 1 2 -24a22 22 0 0 1 42 -2a14 14 0 0 1 12 26Z`}
            fill="#FFFFFF"
          />
        ))}
      </Group>
      <Stroke d="M-190 -196H190" color={palette.wood} width={16} />
    </Group>
  );
}
