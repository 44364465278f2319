import {
  Bed,
  Bedroom,
  Figure,
  ForegroundLeaves,
  Scene,
  cast,
  palette,
  type Character,
} from '../../kit';

const pihu: Character = {
  ...cast.chutki,
  outfit: 'tracksuit',
  outfitColors: { top: palette.rose, trim: palette.cream },
  footwear: 'barefoot',
};

export function MorningPalmsScene() {
  return (
    <Scene>
      <Bedroom timeOfDay="morning" hasBed={false} wallColor="#DCE8F4" />
      <Bed x={420} y={850} scale={1.25} quiltColor={palette.crimson}>
        <Figure
          {...pihu}
          x={-100}
          y={-140}
          scale={1}
          pose="offer"
          expression="happy"
          gaze={[0.9, 0.9]}
          poseOverrides={{
            stance: 'crossLegged',
            headAngle: 6,
            nearArm: { elbow: [10, -80], wrist: [84, -100], hand: 'open' },
            farArm: { elbow: [90, -96], wrist: [140, -130], hand: 'open' },
          }}
        />
      </Bed>
      <Figure
        {...cast.father}
        skin="wheat"
        x={960}
        y={856}
        scale={0.92}
        facing="left"
        pose="explain"
        expression="happy"
        gaze={[1, 0.5]}
        outfit="uniformSweater"
        outfitColors={{ top: palette.peacock }}
      />
      <ForegroundLeaves x={1220} y={945} scale={0.85} mirrored />
    </Scene>
  );
}
