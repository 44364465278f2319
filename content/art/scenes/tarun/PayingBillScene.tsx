import {
  ActivePhone,
  Chair,
  Dhurrie,
  Figure,
  ForegroundLeaves,
  HomeRoom,
  Scene,
  Shaded,
  Stroke,
  ThoughtBubble,
  WallClock,
  palette,
} from '../../kit';
import { adults } from './parts/adults';
import { SEATED } from './parts/poses';
import { students } from './parts/students';

export function PayingBillScene() {
  return (
    <Scene>
      <HomeRoom timeOfDay="morning" wallColor="#F9E3DA" curtainColor={palette.water} windowX={1030}>
        <WallClock x={130} y={190} />
      </HomeRoom>
      <Dhurrie x={600} y={840} scale={1.2} color={palette.crimson} />
      <Figure
        {...students.harleen}
        x={320}
        y={850}
        scale={1.08}
        pose="sit"
        gaze={[1, 0.2]}
        seat={<Chair />}
      />
      <Figure
        {...adults.harleenFather}
        x={850}
        y={850}
        scale={1.04}
        facing="left"
        pose="holdUp"
        poseOverrides={SEATED}
        expression="thoughtful"
        gaze={[1, 0.7]}
        seat={<Chair />}
        heldProp={<ActivePhone scale={0.8} rotation={8} />}
      />
      <ThoughtBubble x={580} y={150} scale={0.95}>
        <Shaded d="M-70 40V-26Q-40 -8 -14 -30Q20 4 64 8Q86 14 84 40Z" fill={palette.crimson} />
        <Stroke d="M-70 44H84" color={palette.steel} width={12} />
        <Stroke
          d="M-4 -22C-50 -80 -56 -30 -4 -22C20 -86 56 -46 -4 -22L-22 10M-4 -22L40 -14M8 0l10 -10M24 8l10 -9"
          color={palette.marigold}
          width={6}
        />
      </ThoughtBubble>
      <ForegroundLeaves x={-20} y={960} scale={0.8} />
    </Scene>
  );
}
