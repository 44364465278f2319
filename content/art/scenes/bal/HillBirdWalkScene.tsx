import { Boulder, Figure, ForegroundLeaves, Hills, Scene, cast, palette } from '../../kit';
import { balCast } from './parts/balCast';
import { ShoppingBag, WhistlingThrush } from './parts/outdoorProps';

export function HillBirdWalkScene() {
  return (
    <Scene>
      <Hills timeOfDay="morning" />
      <Boulder x={1000} y={800} scale={1.5} />
      <WhistlingThrush x={985} y={672} scale={1.2} mirrored />
      <Figure
        {...cast.grandfather}
        outfitColors={{ trim: palette.wood }}
        x={620}
        y={836}
        scale={1.06}
        pose="point"
        expression="happy"
        gaze={[1, 0.5]}
        poseOverrides={{
          headAngle: 3,
          farArm: { elbow: [104, -100], wrist: [176, -72], hand: 'point' },
        }}
      />
      <Figure
        {...balCast.deepak}
        x={330}
        y={850}
        scale={1.06}
        pose="walk"
        expression="surprised"
        gaze={[1, 0.2]}
        heldProp={<ShoppingBag scale={0.9} />}
      />
      <ForegroundLeaves x={1230} y={960} mirrored scale={0.8} />
    </Scene>
  );
}
