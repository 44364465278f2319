import { CastShadow, DottedStroke, Figure, Glow, Toran, cast, palette, shadeColor } from '../kit';
import { CardCanvas } from './parts';

const ARCH = 'M60 660V300C60 190 210 170 300 96C390 170 540 190 540 300V660';

/** A grandmother blesses a child who greets her in a doorway. */
export function BlessingCard() {
  return (
    <CardCanvas skyColors={[shadeColor(palette.terracotta), palette.terracotta, palette.clay]}>
      <path d={ARCH} fill="#FFE0A0" stroke={palette.marigold} strokeWidth={30} />
      <DottedStroke d={ARCH} color={palette.cream} width={8} />
      <Glow x={300} y={400} radius={240} color={palette.cream} opacity={0.9} />
      <rect y={660} width={600} height={140} fill="#F3DDBB" />
      <CastShadow d="M0 660H600v14H0Z" opacity={0.1} />
      <Toran y={6} swagCount={6} scale={1.07} />
      <Figure {...cast.asha} x={160} y={752} scale={0.8} pose="namaste" expression="peaceful" />
      <Figure
        {...cast.grandmother}
        x={424}
        y={744}
        scale={0.88}
        facing="left"
        pose="bless"
        poseOverrides={{
          farArm: { elbow: [104, -146], wrist: [164, -190], hand: 'relaxed', wristAngle: 30 },
        }}
        expression="happy"
        gaze={[0.8, 0.6]}
      />
    </CardCanvas>
  );
}
