import {
  Figure,
  ForegroundLeaves,
  HomeRoom,
  PottedPlant,
  Scene,
  SpeechBubble,
  WaterDrop,
  cast,
  palette,
  tintColor,
} from '../../kit';
import { WetPuppy, storyCast } from './parts';

export function TellingMotherScene() {
  return (
    <Scene>
      <HomeRoom timeOfDay="overcast" windowX={1000} curtainColor={tintColor(palette.leaf, 0.3)}>
        <PottedPlant x={80} y={690} />
      </HomeRoom>
      <Figure
        {...storyCast.daphi}
        x={300}
        y={840}
        scale={1.3}
        pose="explain"
        expression="worried"
        gaze={[1, -0.4]}
      />
      <Figure
        {...cast.aunt}
        x={920}
        y={840}
        scale={1.1}
        facing="left"
        pose="kneel"
        expression="thoughtful"
        gaze={[1, 0]}
      />
      <SpeechBubble x={620} y={230} scale={1.4}>
        <WetPuppy y={68} scale={0.55} />
        <WaterDrop x={-80} y={-10} scale={0.45} />
        <WaterDrop x={86} y={10} scale={0.45} />
      </SpeechBubble>
      <ForegroundLeaves x={1220} y={945} scale={0.85} mirrored />
    </Scene>
  );
}
