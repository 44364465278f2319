import { useId } from 'react';
import {
  Group,
  Shaded,
  Stroke,
  createRandom,
  palette,
  repeatPath,
  shadeColor,
  tintColor,
  type Placement,
} from '../kit';

/** Water from y = `top` to the bottom of the card, shading from `farColor` to `nearColor`. */
export function Pond({
  top,
  farColor,
  nearColor,
}: {
  top: number;
  farColor: string;
  nearColor: string;
}) {
  const id = useId();
  const random = createRandom(3);
  const ripples = repeatPath(
    18,
    (index) =>
      `M${((index * 7) % 6) * 96 + random() * 50} ${top + 18 + (index * (780 - top)) / 18}h${24 + index * 2}`,
  );
  return (
    <>
      <defs>
        <linearGradient id={id} x2="0" y2="1">
          <stop stopColor={farColor} />
          <stop offset={1} stopColor={nearColor} />
        </linearGradient>
      </defs>
      <rect y={top} width={600} height={800 - top} fill={`url(#${id})`} />
      <Stroke d={ripples} color={palette.cream} width={3} opacity={0.3} />
    </>
  );
}

export function LilyPad({ color = palette.leaf, ...placement }: Placement & { color?: string }) {
  return (
    <Group {...placement}>
      <Shaded d="M0 0L62 24A100 30 0 1 1 92 12Z" fill={color} lightOffset={[0, -5]}>
        <Stroke
          d="M0 0L-74-8M0 0L-30-22M0 0L34-21M0 0L78-7M0 0L-56 15M0 0L6 22"
          color={tintColor(color, 0.3)}
          width={2.5}
        />
      </Shaded>
    </Group>
  );
}

const LOTUS_PETAL = 'M0 0C-52-30-46-104 0-150C46-104 52-30 0 0Z';
/** Rotation, scale and tint of each pair of petals, from back to front. */
const LOTUS_PETAL_PAIRS = [
  [16, 1.08, 0],
  [48, 1.04, 0.08],
  [84, 0.96, 0.2],
  [60, 0.94, 0.36],
  [30, 0.94, 0.5],
  [0, 0.92, 0.66],
];

/** The origin is the base of the flower. */
export function Lotus(placement: Placement) {
  return (
    <Group {...placement}>
      {LOTUS_PETAL_PAIRS.flatMap(([rotation, scale, tint]) =>
        [...new Set([-rotation, rotation])].map((angle) => (
          <Group key={angle} rotation={angle} scale={scale} mirrored={angle < 0}>
            <Shaded d={LOTUS_PETAL} fill={tintColor(palette.rose, tint)} lightOffset={[-6, -3]}>
              <Stroke
                d="M0-16V-96M-8-20Q-20-50-16-80M8-20Q20-50 16-80"
                color={shadeColor(palette.rose, 0.05)}
                width={1.4}
                opacity={0.35}
              />
            </Shaded>
          </Group>
        )),
      )}
    </Group>
  );
}

/** Bulrushes that grow from the origin. */
export function Reeds({ color = palette.peacock, ...placement }: Placement & { color?: string }) {
  return (
    <Group {...placement}>
      <path
        d="M-10 0Q-20-130-70-200Q-36-110-30 0ZM10 0Q30-110 96-160Q44-90 30 0ZM-4 0Q6-120 40-220Q22-110 14 0Z"
        fill={color}
      />
      <Stroke d="M-8 0Q-10-150-22-290M18 0Q40-130 66-240" color={shadeColor(color)} width={5} />
      <Stroke d="M-17-226L-21-272M56-194L63-228" color={palette.wood} width={17} />
    </Group>
  );
}
