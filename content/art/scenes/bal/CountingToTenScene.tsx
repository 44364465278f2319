import { Ball, CricketBat, Figure, ForegroundLeaves, Scene, Street, Stumps } from '../../kit';
import { balCast } from './parts/balCast';

export function CountingToTenScene() {
  return (
    <Scene>
      <Street />
      <Stumps x={610} y={780} />
      <CricketBat x={548} y={786} rotation={12} scale={0.8} />
      <Figure
        {...balCast.ninad}
        x={320}
        y={850}
        scale={1.24}
        pose="handOnHeart"
        expression="peaceful"
        poseOverrides={{
          farArm: { elbow: [72, -74], wrist: [92, -8], hand: 'relaxed', thumbFlipped: true },
        }}
      />
      <Figure
        {...balCast.imran}
        x={930}
        y={836}
        scale={1.12}
        facing="left"
        pose="offer"
        expression="worried"
        gaze={[1, 0]}
      />
      <Ball x={770} y={856} scale={0.55} />
      <ForegroundLeaves x={1230} y={960} mirrored scale={0.75} />
    </Scene>
  );
}
