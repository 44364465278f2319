import type { ReactElement } from 'react';
import {
  Ball,
  Chair,
  Figure,
  FoldedClothes,
  Football,
  Lota,
  MealPlate,
  RotiPlate,
  Towel,
  Umbrella,
  VegetableBasket,
  WaterDrop,
  cast,
  palette,
} from '../kit';
import { gestures } from '../scenes/shishu/parts';

export const kindnessChoices: Record<string, ReactElement> = {
  'help-friend': (
    <>
      <Figure
        {...cast.meena}
        x={-140}
        scale={0.95}
        pose="offer"
        poseOverrides={{ leanAngle: 16 }}
        gaze={[1, 0.6]}
      />
      <Figure
        {...cast.golu}
        x={160}
        scale={1.1}
        facing="left"
        pose="point"
        expression="worried"
        poseOverrides={gestures.seatedOnFloor}
      />
    </>
  ),
  'walk-away': (
    <>
      <Figure {...cast.tara} x={-150} scale={0.95} facing="left" pose="walk" />
      <Figure {...cast.golu} x={170} facing="left" pose="sitCrossLegged" expression="sad" />
    </>
  ),
  'share-food': (
    <>
      <Figure
        {...cast.jeet}
        x={-170}
        scale={0.92}
        pose="offer"
        expression="happy"
        heldProp={<RotiPlate scale={0.9} x={20} />}
      />
      <Figure
        {...cast.asha}
        x={180}
        scale={0.92}
        facing="left"
        pose="handOnHeart"
        expression="happy"
      />
    </>
  ),
  eat: (
    <Figure
      {...cast.chutki}
      x={-40}
      y={-16}
      scale={1.45}
      footwear="barefoot"
      pose="eat"
      expression="laughing"
      heldProp={<MealPlate scale={0.8} />}
    />
  ),
  'invite-to-play': (
    <>
      <Figure
        {...cast.kiran}
        x={-170}
        scale={0.92}
        pose="offer"
        expression="happy"
        heldProp={<Ball scale={1.2} />}
      />
      <Figure {...cast.stanzin} x={170} facing="left" pose="wave" expression="happy" />
    </>
  ),
  'play-alone': (
    <>
      <Figure {...cast.meena} x={-70} pose="kick" expression="happy" />
      <Football x={170} scale={1.4} />
    </>
  ),
  'share-umbrella': (
    <>
      <Figure
        {...cast.asha}
        x={-130}
        scale={0.76}
        pose="holdPole"
        expression="happy"
        heldProp={<Umbrella scale={1.4} rotation={4} shaftLength={250} />}
      />
      <Figure {...cast.golu} x={110} scale={0.85} facing="left" expression="happy" />
    </>
  ),
  'keep-umbrella': (
    <>
      <Figure
        {...cast.arjun}
        x={-200}
        scale={0.76}
        pose="holdPole"
        expression="happy"
        heldProp={<Umbrella rotation={-10} shaftLength={340} />}
      />
      <Figure {...cast.chutki} x={190} scale={0.85} facing="left" expression="sad" />
      <WaterDrop x={150} y={-460} scale={0.8} />
      <WaterDrop x={215} y={-390} scale={0.8} />
      <WaterDrop x={260} y={-490} scale={0.8} />
    </>
  ),
  'bring-water': (
    <>
      <Figure {...cast.golu} x={-170} pose="offer" expression="happy" heldProp={<Lota />} />
      <Figure
        {...cast.father}
        x={190}
        scale={0.8}
        facing="left"
        pose="sit"
        seat={<Chair />}
        expression="tired"
      />
    </>
  ),
  'help-carry': (
    <>
      <Figure {...cast.grandmother} x={-140} scale={0.8} pose="walk" expression="happy" />
      <Figure
        {...cast.arjun}
        x={130}
        scale={0.88}
        pose="carry"
        expression="happy"
        heldProp={<VegetableBasket />}
      />
    </>
  ),
  'greet-grandmother': (
    <>
      <Figure {...cast.arjun} x={-140} scale={0.74} pose="namaste" />
      <Figure
        {...cast.grandmother}
        x={150}
        scale={0.8}
        facing="left"
        pose="bless"
        expression="happy"
      />
    </>
  ),
  'fold-clothes': (
    <>
      <Figure
        {...cast.asha}
        x={-120}
        scale={1.2}
        pose="kneel"
        expression="happy"
        footwear="barefoot"
        heldProp={<Towel y={-14} scale={0.6} color={palette.peacock} />}
      />
      <FoldedClothes x={180} scale={1.5} />
    </>
  ),
  'walk-together': (
    <>
      <Figure {...cast.asha} x={-140} scale={0.92} pose="walk" expression="happy" />
      <Figure
        {...cast.jeet}
        x={105}
        scale={0.92}
        pose="walk"
        expression="happy"
        poseOverrides={{ nearArm: { elbow: [-90, -78], wrist: [-136, -32], hand: 'grip' } }}
      />
    </>
  ),
  'wait-in-line': (
    <>
      <Figure {...cast.meena} x={-200} scale={0.75} />
      <Figure {...cast.jeet} scale={0.75} />
      <Figure {...cast.tara} x={200} scale={0.75} />
    </>
  ),
  'push-ahead': (
    <>
      <Figure
        {...cast.asha}
        x={-180}
        scale={0.92}
        pose="run"
        expression="happy"
        poseOverrides={{ ...gestures.pull, leanAngle: 10 }}
      />
      <Figure
        {...cast.arjun}
        x={70}
        scale={0.92}
        pose="cheer"
        expression="surprised"
        poseOverrides={{ leanAngle: 16, stance: 'striding' }}
      />
    </>
  ),
};
