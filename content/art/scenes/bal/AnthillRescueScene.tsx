import { Anthill, Bucket, FarmField, Figure, ForegroundLeaves, Scene, palette } from '../../kit';
import { balCast } from './parts/balCast';

export function AnthillRescueScene() {
  return (
    <Scene>
      <FarmField />
      <Anthill x={600} y={850} scale={1.2} />
      <Figure
        {...balCast.sukra}
        x={300}
        y={846}
        scale={1.2}
        pose="explain"
        expression="worried"
        gaze={[1, 0]}
        poseOverrides={{
          leanAngle: 6,
          farArm: { elbow: [112, -118], wrist: [186, -132], hand: 'open', wristAngle: -56 },
        }}
      />
      <Figure
        {...balCast.mangal}
        x={920}
        y={846}
        scale={1.16}
        facing="left"
        pose="carry"
        expression="surprised"
        gaze={[1, 0]}
        heldProp={<Bucket x={14} y={30} scale={0.85} color={palette.indigo} />}
      />
      <ForegroundLeaves x={-20} y={960} scale={0.8} />
    </Scene>
  );
}
