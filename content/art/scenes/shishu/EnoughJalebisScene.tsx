import {
  Figure,
  ForegroundLeaves,
  JalebiPlate,
  Pandal,
  Scene,
  cast,
  palette,
  type Character,
} from '../../kit';
import { Dhol, MusicNotes } from './parts';

const veer: Character = {
  ...cast.arjun,
  outfit: 'kurtaWithJacket',
  outfitColors: { top: palette.flame, trim: palette.indigo },
};

export function EnoughJalebisScene() {
  return (
    <Scene>
      <Pandal color={palette.saffron}>
        <Dhol x={140} y={740} />
        <MusicNotes x={130} y={540} />
      </Pandal>
      <Figure
        {...veer}
        x={400}
        y={846}
        scale={1.15}
        pose="handOnHeart"
        expression="happy"
        gaze={[1, -0.4]}
        poseOverrides={{
          nearArm: { elbow: [-76, -70], wrist: [-20, -40], hand: 'flat' },
          farArm: { elbow: [100, -86], wrist: [146, -140], hand: 'open', wristAngle: -24 },
        }}
      />
      <Figure
        {...cast.farmer}
        x={900}
        y={856}
        scale={0.92}
        facing="left"
        pose="offer"
        expression="happy"
        gaze={[1, 0.5]}
        hairAccentColor={palette.rose}
        outfitColors={{ trim: palette.crimson }}
        heldProp={<JalebiPlate x={20} />}
      />
      <ForegroundLeaves x={1220} y={945} scale={0.85} mirrored />
    </Scene>
  );
}
