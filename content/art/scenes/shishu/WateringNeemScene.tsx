import {
  Bench,
  Figure,
  ForegroundLeaves,
  Leaf,
  Mug,
  NeemTree,
  Riverbank,
  Scene,
  SoilMound,
  cast,
  palette,
  type Character,
} from '../../kit';
import { WaterStream, gestures } from './parts';

const rohan: Character = {
  ...cast.golu,
  skin: 'honey',
  outfitColors: { top: palette.indigo, bottom: palette.saffron },
};

export function WateringNeemScene() {
  return (
    <Scene>
      <Riverbank>
        <Bench x={1080} y={680} scale={0.6} />
      </Riverbank>
      <NeemTree x={660} y={826} scale={0.56} />
      <SoilMound x={660} y={836} scale={1.1} />
      <Figure
        {...rohan}
        x={340}
        y={846}
        scale={1.35}
        pose="kneel"
        gaze={[1, 0.4]}
        poseOverrides={{ ...gestures.pour, stance: 'halfKneeling', leanAngle: 10 }}
        heldProp={<Mug x={-4} y={10} rotation={56} scale={1.1} color={palette.crimson} />}
      />
      <WaterStream d="M556 690Q600 720 606 810" />
      <Figure
        {...cast.nila}
        x={980}
        y={846}
        scale={1.02}
        facing="left"
        expression="happy"
        gaze={[1, 0.5]}
        outfitColors={{ top: palette.rose }}
      />
      <Leaf x={770} y={866} rotation={80} scale={0.45} />
      <Leaf x={530} y={874} rotation={-70} scale={0.45} />
      <ForegroundLeaves x={-10} y={940} scale={0.85} />
    </Scene>
  );
}
