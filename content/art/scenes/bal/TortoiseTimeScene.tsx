import {
  AlarmClock,
  Desk,
  Dhurrie,
  Figure,
  ForegroundLeaves,
  HeldBook,
  HomeRoom,
  Scene,
  Television,
  ThoughtBubble,
  Tortoise,
  palette,
} from '../../kit';
import { balCast } from './parts/balCast';

export function TortoiseTimeScene() {
  return (
    <Scene>
      <HomeRoom windowX={200} wallColor="#F3DCC8" dadoColor="#B9C4E8">
        <Desk x={190} y={760} scale={0.7} width={420} />
        <Television x={190} y={624} />
      </HomeRoom>
      <Dhurrie x={680} y={826} color={palette.terracotta} />
      <Figure
        {...balCast.kunal}
        x={610}
        y={826}
        scale={1.4}
        pose="readCrossLegged"
        expression="calm"
        gaze={[0.5, 0.9]}
        heldProp={<HeldBook />}
      />
      <ThoughtBubble x={980} y={230} scale={1.3}>
        <Tortoise x={-14} y={42} scale={0.85} />
      </ThoughtBubble>
      <AlarmClock x={900} y={830} hour={5} minute={20} />
      <ForegroundLeaves x={1230} y={970} mirrored scale={0.7} />
    </Scene>
  );
}
