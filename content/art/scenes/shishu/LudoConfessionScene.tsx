import {
  Coin,
  Dhurrie,
  Figure,
  ForegroundLeaves,
  HomeRoom,
  LudoBoard,
  PottedPlant,
  Scene,
  WallClock,
  WarliPainting,
  cast,
  palette,
} from '../../kit';
import { Die, LudoToken, gestures, storyCast } from './parts';

export function LudoConfessionScene() {
  return (
    <Scene>
      <HomeRoom timeOfDay="morning" windowX={600}>
        <WarliPainting x={130} y={190} />
        <WallClock x={1070} y={150} hour={5} minute={30} />
        <PottedPlant x={80} y={690} />
      </HomeRoom>
      <Dhurrie x={600} y={810} scale={1.5} color={palette.terracotta} />
      <Figure
        {...storyCast.aarav}
        x={300}
        y={812}
        scale={1.4}
        footwear="barefoot"
        pose="handOnHeart"
        expression="worried"
        gaze={[1, -0.2]}
        poseOverrides={gestures.seatedOnFloor}
        heldProp={<LudoToken scale={0.9} y={-6} />}
      />
      <Figure
        {...cast.grandfather}
        x={925}
        y={812}
        scale={1.25}
        facing="left"
        footwear="barefoot"
        pose="holdUp"
        poseOverrides={gestures.seatedOnFloor}
        gaze={[1, 0.2]}
        heldProp={<Coin scale={0.7} y={-4} mirrored />}
      />
      <LudoBoard x={595} y={806} scale={1.15} />
      <LudoToken x={670} y={790} color={palette.peacock} />
      <LudoToken x={520} y={836} />
      <Die x={600} y={850} scale={0.9} />
      <ForegroundLeaves x={1220} y={945} scale={0.85} mirrored />
    </Scene>
  );
}
