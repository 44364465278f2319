import {
  Bedroom,
  Bucket,
  Dhurrie,
  Figure,
  HockeyStick,
  Scene,
  Shaded,
  Stroke,
  cast,
  palette,
  shadeColor,
} from '../../kit';

export function SewingButtonScene() {
  return (
    <Scene>
      <Bedroom wallColor="#F3DFC6">
        <HockeyStick x={880} y={700} rotation={6} />
      </Bedroom>
      <Dhurrie x={580} y={830} color={palette.terracotta} />
      <Figure
        {...cast.stanzin}
        body="teen"
        x={540}
        y={830}
        scale={1.4}
        pose="sitCrossLegged"
        expression="calm"
        gaze={[0.9, 0.6]}
        poseOverrides={{
          headAngle: 6,
          nearArm: { elbow: [-76, -62], wrist: [-24, -30], hand: 'grip' },
          farArm: { elbow: [96, -72], wrist: [136, -124], hand: 'pinch', overlapStart: 0.6 },
          propAnchor: [0, 0],
        }}
        heldProp={
          <>
            <Shaded
              d="M-4 -62L24 -72L38 -62L52 -72L82 -62L112 -26L90 -12L78 -28V36H-2V-28L-14 -12L-34 -26Z"
              fill={palette.cream}
            />
            <Stroke d="M38 -62V36" color={palette.steel} width={3} />
            <Stroke d="M38 -44h0.1M38 -16h0.1M38 12h0.1" color={palette.indigo} width={11} />
            <Stroke d="M38 -16Q130 -50 160 -156" color={palette.indigo} width={2} />
            <Stroke d="M158 -150L172 -190" color={shadeColor(palette.steel, 0.5)} width={3.5} />
          </>
        }
      />
      <Bucket x={990} y={850} scale={1.1} color={palette.peacock} />
    </Scene>
  );
}
