import { Anthill, Bucket, FarmField, Figure, ForegroundLeaves, Scene, palette } from '../../kit';
import { balCast } from './parts/balCast';

export function WatchingAntsScene() {
  return (
    <Scene>
      <FarmField timeOfDay="evening">
        <Bucket x={1070} y={770} color={palette.indigo} />
      </FarmField>
      <Anthill x={800} y={840} scale={1.4} />
      <Figure
        {...balCast.sukra}
        x={340}
        y={846}
        scale={1.4}
        pose="kneel"
        expression="calm"
        gaze={[1, 0.8]}
        poseOverrides={{
          headAngle: 2,
          nearArm: { elbow: [-30, -66], wrist: [40, -24], hand: 'relaxed', thumbFlipped: true },
          farArm: { elbow: [60, -72], wrist: [96, -30], hand: 'relaxed', thumbFlipped: true },
        }}
      />
      <ForegroundLeaves x={-20} y={960} scale={0.8} />
    </Scene>
  );
}
