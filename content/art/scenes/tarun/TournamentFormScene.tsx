import {
  ContactShadow,
  Figure,
  ForegroundLeaves,
  Group,
  HockeyStick,
  Playground,
  Scene,
  Shaded,
  Stroke,
  buildEllipsePath,
  buildRectPath,
  cast,
  palette,
  repeatPath,
} from '../../kit';
import { Sheet } from './parts/props';
import { students } from './parts/students';

export function TournamentFormScene() {
  return (
    <Scene>
      <Playground timeOfDay="morning" />
      <HockeyStick x={412} y={862} scale={1.25} mirrored />
      <Figure
        {...students.anima}
        x={500}
        y={860}
        pose="holdUp"
        poseOverrides={{ nearArm: { elbow: [-76, -70], wrist: [-78, 0], hand: 'grip' } }}
        expression="determined"
        gaze={[1, -0.2]}
        heldProp={
          <Sheet rotation={8}>
            <rect x={12} y={-126} width={30} height={36} fill={palette.water} />
            <Stroke
              d="M-40 -118H-4M-40 -98H-4M-40 -72H40M-40 -18H10"
              color={palette.steel}
              width={6}
            />
            <Stroke
              d={repeatPath(4, (index) => buildRectPath(index * 20 - 40, -54, 20, 20))}
              color={palette.indigo}
              width={3}
            />
          </Sheet>
        }
      />
      <Figure
        {...cast.referee}
        x={950}
        y={860}
        scale={0.96}
        facing="left"
        pose="crossArms"
        expression="sulking"
        gaze={[1, 0.3]}
      />
      {[
        [700, 840],
        [760, 866],
      ].map(([x, y]) => (
        <Group key={x} x={x} y={y}>
          <ContactShadow radius={22} />
          <Shaded d={buildEllipsePath(0, -17, 18)} fill="#FFFFFF" lightOffset={[3, -3]} />
        </Group>
      ))}
      <ForegroundLeaves x={1220} y={960} scale={0.8} mirrored />
    </Scene>
  );
}
