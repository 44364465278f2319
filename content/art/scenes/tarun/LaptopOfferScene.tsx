import {
  Desk,
  Figure,
  FoldedClothes,
  ForegroundLeaves,
  HomeRoom,
  Laptop,
  Scene,
  SpeechBubble,
  palette,
} from '../../kit';
import { adults } from './parts/adults';
import { students } from './parts/students';

export function LaptopOfferScene() {
  return (
    <Scene>
      <HomeRoom wallColor="#F6E0CF" curtainColor={palette.marigold} windowX={190}>
        <Desk x={150} y={780} width={280} />
        <FoldedClothes x={150} y={590} />
      </HomeRoom>
      <Figure
        {...students.saiTeja}
        x={420}
        y={860}
        scale={0.96}
        expression="surprised"
        gaze={[1, -0.3]}
      />
      <Figure
        {...adults.coachingManager}
        x={960}
        y={860}
        scale={0.96}
        facing="left"
        pose="explain"
        expression="happy"
      />
      <SpeechBubble x={690} y={190} tailSide="right">
        <Laptop y={54} scale={0.8} />
      </SpeechBubble>
      <ForegroundLeaves x={1220} y={960} scale={0.8} mirrored />
    </Scene>
  );
}
