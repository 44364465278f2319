import type { ReactElement } from 'react';
import {
  Ball,
  Carton,
  Cat,
  Desk,
  Figure,
  Pinwheel,
  Purse,
  SchoolBus,
  SpeechBubble,
  cast,
  palette,
} from '../kit';
import {
  Floating,
  Heart,
  MotionArcs,
  ScatteredBlocks,
  ToyBlock,
  gestures,
} from '../scenes/shishu/parts';

export const speechChoices: Record<string, ReactElement> = {
  'admit-mistake': (
    <>
      <Figure
        {...cast.asha}
        x={-150}
        scale={0.85}
        pose="handOnHeart"
        expression="worried"
        gaze={[1, -0.5]}
      />
      <Figure {...cast.mother} x={160} scale={0.76} facing="left" />
    </>
  ),
  'blame-cat': (
    <>
      <Figure
        {...cast.meena}
        x={-170}
        scale={0.95}
        pose="point"
        expression="happy"
        gaze={[1, 0.6]}
        poseOverrides={{ leanAngle: 12 }}
      />
      <Cat x={160} mirrored scale={1.05} />
    </>
  ),
  'blame-other': (
    <>
      <Figure {...cast.arjun} x={-180} scale={0.88} pose="point" expression="happy" />
      <Figure {...cast.chutki} x={170} scale={0.95} facing="left" expression="surprised" />
    </>
  ),
  hide: (
    <>
      <Figure
        {...cast.golu}
        y={-10}
        scale={1.45}
        pose="sitCrossLegged"
        footwear="barefoot"
        expression="happy"
        gaze={[-1, 0]}
      />
      <Carton y={20} scale={2.05} />
    </>
  ),
  'run-away': (
    <>
      <Figure {...cast.tara} x={40} pose="run" expression="happy" />
      <MotionArcs x={-170} y={-300} mirrored scale={1.3} />
    </>
  ),
  shout: (
    <>
      <Figure {...cast.golu} x={-70} scale={1.15} pose="clenchFists" expression="shouting" />
      <MotionArcs x={110} y={-350} scale={2} color={palette.crimson} />
    </>
  ),
  'speak-gently': (
    <>
      <Figure {...cast.kiran} x={-180} scale={0.8} pose="explain" expression="happy" />
      <Figure {...cast.chutki} x={180} scale={0.85} facing="left" />
      <SpeechBubble x={20} y={-490} scale={0.85}>
        <Heart scale={1.2} />
      </SpeechBubble>
    </>
  ),
  sulk: <Figure {...cast.tara} pose="crossArms" expression="sulking" />,
  cry: (
    <Figure
      {...cast.chutki}
      y={-10}
      scale={1.6}
      pose="sitCrossLegged"
      footwear="barefoot"
      expression="sad"
    />
  ),
  'stay-silent': (
    <Figure
      {...cast.jeet}
      y={400}
      scale={1.7}
      pose="think"
      poseOverrides={{
        headAngle: 0,
        farArm: {
          elbow: [80, -84],
          wrist: [30, -160],
          hand: 'point',
          wristAngle: 28,
          overlapStart: 0.4,
        },
      }}
    />
  ),
  'laugh-at-friend': (
    <>
      <Figure {...cast.asha} x={-170} scale={0.92} pose="point" expression="laughing" />
      <Figure
        {...cast.kiran}
        x={170}
        scale={0.9}
        facing="left"
        pose="sitCrossLegged"
        expression="sad"
      />
    </>
  ),
  'snatch-toy': (
    <>
      <Figure
        {...cast.arjun}
        x={-170}
        scale={0.9}
        pose="offer"
        expression="determined"
        poseOverrides={gestures.pull}
      />
      <Figure
        {...cast.meena}
        x={170}
        scale={0.9}
        facing="left"
        pose="offer"
        expression="worried"
        poseOverrides={gestures.pull}
      />
      <Floating>
        <Ball y={-205} scale={1.2} />
      </Floating>
    </>
  ),
  'return-purse': (
    <>
      <Figure
        {...cast.meena}
        x={-170}
        scale={0.88}
        pose="offer"
        expression="happy"
        heldProp={<Purse />}
      />
      <Figure
        {...cast.grandmother}
        x={170}
        scale={0.8}
        facing="left"
        pose="handOnHeart"
        expression="happy"
      />
    </>
  ),
  'keep-purse': (
    <Figure {...cast.arjun} pose="carry" expression="laughing" heldProp={<Purse scale={1.4} />} />
  ),
  breathe: (
    <>
      <Figure
        {...cast.asha}
        y={-10}
        scale={1.4}
        pose="sitCrossLegged"
        footwear="barefoot"
        expression="peaceful"
      />
      <MotionArcs x={170} y={-290} color={palette.peacock} />
    </>
  ),
  'kick-blocks': (
    <>
      <Figure {...cast.jeet} x={-130} pose="kick" expression="angry" />
      <ScatteredBlocks x={160} scale={1.2} />
      <Floating>
        <ToyBlock x={130} y={-140} rotation={30} scale={1.3} />
        <ToyBlock x={230} y={-230} rotation={-24} scale={1.3} color={palette.marigold} />
      </Floating>
    </>
  ),
  'demand-toy': (
    <>
      <Figure {...cast.chutki} x={-160} scale={1.15} pose="point" expression="shouting" />
      <Desk x={190} scale={0.8} width={260} />
      <SchoolBus x={190} y={-150} scale={0.34} />
    </>
  ),
  'enjoy-toy': (
    <Figure
      {...cast.kiran}
      x={-50}
      pose="holdPole"
      expression="laughing"
      heldProp={<Pinwheel y={30} rotation={16} scale={1.5} />}
    />
  ),
};
