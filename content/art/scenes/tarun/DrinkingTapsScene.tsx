import {
  ContactShadow,
  Figure,
  ForegroundLeaves,
  HeldBook,
  Scene,
  SchoolCorridor,
  Shaded,
  Stroke,
  Tap,
  buildRectPath,
  cast,
  palette,
  repeatPath,
} from '../../kit';
import { students } from './parts/students';

export function DrinkingTapsScene() {
  return (
    <Scene>
      <SchoolCorridor>
        <ContactShadow x={270} y={790} radius={270} />
        <Shaded d={buildRectPath(30, 430, 480, 360, 14)} fill="#D5EAE2">
          <Stroke
            d={`M30 490H510M30 550H510M30 610H510${repeatPath(7, (index) => `M${index * 60 + 90} 430V680`)}`}
            color={palette.cream}
            width={3}
          />
        </Shaded>
        <Shaded d={buildRectPath(16, 690, 508, 56, 16)} fill={palette.steel} />
        <Tap x={140} y={540} scale={0.8} />
        <Tap x={290} y={540} scale={0.8} />
        <Tap x={440} y={540} scale={0.8} flow="stream" streamLength={60} />
      </SchoolCorridor>
      <Shaded
        d="M431 592H449V606Q462 612 462 626V690H418V626Q418 612 431 606Z"
        fill={palette.rose}
        lightOffset={[5, 0]}
      />
      <Figure
        {...cast.tara}
        skin="amber"
        x={570}
        y={866}
        scale={0.95}
        facing="left"
        pose="holdPole"
        poseOverrides={{ farArm: { elbow: [70, -80], wrist: [126, -62], hand: 'grip' } }}
        expression="happy"
        gaze={[1, 0.8]}
      />
      <Figure
        {...students.shahana}
        x={900}
        y={866}
        facing="left"
        pose="read"
        gaze={[1, 0.4]}
        heldProp={<HeldBook color={palette.marigold} />}
      />
      <ForegroundLeaves x={1220} y={960} scale={0.8} mirrored />
    </Scene>
  );
}
