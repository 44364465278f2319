import type { ReactNode } from 'react';
import {
  ContactShadowContext,
  Group,
  Shaded,
  Stroke,
  buildEllipsePath,
  palette,
  tintColor,
  type Placement,
} from '../../../kit';

/** Centered on the origin. */
export function Heart(placement: Placement) {
  return (
    <Group {...placement}>
      <Shaded d="M0 54C-96 -6 -46 -82 0 -30C46 -82 96 -6 0 54Z" fill={palette.rose} />
    </Group>
  );
}

/** Three arcs that spread toward +x: a voice, a breath or a movement. */
export function MotionArcs({
  color = palette.indigo,
  ...placement
}: Placement & { color?: string }) {
  return (
    <Group {...placement}>
      <Stroke d="M0 -18Q12 0 0 18M24 -34Q46 0 24 34M50 -52Q82 0 50 52" color={color} width={8} />
    </Group>
  );
}

/** Centered on the origin, with a radius of 100. */
export function Globe(placement: Placement) {
  return (
    <Group {...placement}>
      <Shaded d={buildEllipsePath(0, 0, 100)} fill="#4A9BD1">
        <path
          d="M-70 -76Q-20 -96 40 -90Q96 -70 98 -24Q78 -30 70 -2Q58 -6 52 -26Q38 -20 30 14Q14 0 10 -26Q-10 -36 -18 -20Q-36 -24 -40 -44Q-70 -44 -70 -76ZM-100 -30Q-60 -42 -42 -16Q-34 0 -20 2Q-36 30 -44 62Q-64 64 -68 20Q-100 14 -100 -30ZM44 46Q66 28 86 40Q78 70 48 66Z"
          fill={tintColor(palette.leaf, 0.2)}
        />
      </Shaded>
    </Group>
  );
}

/** A falling stream; `d` is its center line. */
export function WaterStream({ d }: { d: string }) {
  return (
    <>
      <Stroke d={d} color={palette.water} width={15} />
      <Stroke d={d} color={palette.cream} dashArray="30 22" />
    </>
  );
}

/** Centered on the origin. */
export function MudSpots(placement: Placement) {
  return (
    <Group {...placement}>
      <path
        d={`${buildEllipsePath(0, 0, 15, 11)}${buildEllipsePath(20, -12, 7)}${buildEllipsePath(-17, 14, 6)}${buildEllipsePath(13, 16, 5)}`}
        fill="#5E3A26"
      />
    </Group>
  );
}

/** Centered on the origin. */
export function MusicNotes(placement: Placement) {
  return (
    <Group {...placement}>
      <Stroke d="M-14 28V-30L36 -42V16M-14 -14L36 -26" color={palette.indigo} width={8} />
      <path
        d={`${buildEllipsePath(-27, 30, 17, 13)}${buildEllipsePath(23, 18, 17, 13)}`}
        fill={palette.indigo}
      />
    </Group>
  );
}

/** Removes the contact shadows of `children`, for props that are off the ground. */
export function Floating({ children }: { children: ReactNode }) {
  return <ContactShadowContext value={false}>{children}</ContactShadowContext>;
}
