import {
  Figure,
  ForegroundLeaves,
  Hills,
  Scene,
  SoilMound,
  Stroke,
  cast,
  palette,
} from '../../kit';
import { balCast } from './parts/balCast';
import { MintPlant } from './parts/outdoorProps';

export function MintPickingScene() {
  return (
    <Scene>
      <Hills hasSnow={false} />
      <SoilMound x={580} y={866} scale={2} />
      <Figure
        {...cast.maleTeacher}
        eyeShape="almond"
        accessories={[]}
        outfitColors={{ top: palette.marigold }}
        x={960}
        y={836}
        scale={1.1}
        facing="left"
        pose="kneel"
        expression="calm"
        gaze={[1, 0.2]}
        poseOverrides={{
          nearArm: { elbow: [-30, -66], wrist: [40, -24], hand: 'relaxed', thumbFlipped: true },
          farArm: { elbow: [84, -92], wrist: [150, -74], hand: 'pinch' },
        }}
      />
      {[480, 560, 640, 716].map((x) => (
        <MintPlant key={x} x={x} y={830} scale={x > 700 ? 1.15 : 0.85} />
      ))}
      <Figure
        {...balCast.iba}
        x={270}
        y={850}
        scale={1.16}
        pose="holdPole"
        expression="thoughtful"
        gaze={[1, 0.5]}
        heldProp={<MintPlant y={16} rotation={14} />}
      />
      <Stroke
        d="M404 548q-6 26 -22 40M404 548v50M404 548q10 22 24 34"
        color={palette.wood}
        width={5}
      />
      <ForegroundLeaves x={-30} y={980} scale={0.7} />
    </Scene>
  );
}
