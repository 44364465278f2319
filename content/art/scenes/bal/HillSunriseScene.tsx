import {
  Figure,
  ForegroundLeaves,
  Glow,
  Hills,
  Scene,
  SchoolBag,
  Sparrow,
  cast,
  palette,
} from '../../kit';
import { balCast } from './parts/balCast';

export function HillSunriseScene() {
  return (
    <Scene>
      <Hills timeOfDay="evening" hasSnow={false} />
      <Glow x={790} y={220} radius={620} opacity={0.55} />
      <Figure {...cast.aunt} x={250} y={850} scale={1} pose="crossArms" expression="laughing" />
      <Figure
        {...balCast.yami}
        x={540}
        y={850}
        scale={1.08}
        pose="point"
        expression="happy"
        gaze={[0.9, -0.8]}
        poseOverrides={{
          headAngle: -9,
          farArm: { elbow: [118, -160], wrist: [172, -214], hand: 'point' },
        }}
      />
      <SchoolBag x={770} y={850} color={palette.peacock} />
      <Sparrow x={1050} y={650} scale={0.8} mirrored />
      <ForegroundLeaves x={1230} y={960} mirrored scale={0.8} />
    </Scene>
  );
}
