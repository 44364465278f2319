import type { ReactElement } from 'react';
import {
  Bicycle,
  BlockTower,
  Chair,
  Desk,
  DottedStroke,
  Figure,
  HeldBook,
  Mudha,
  NationalFlag,
  Notebook,
  OpenBook,
  Pencil,
  SchoolBag,
  SpeechBubble,
  cast,
  palette,
} from '../kit';
import { ToyBlock, gestures } from '../scenes/shishu/parts';

export const schoolChoices: Record<string, ReactElement> = {
  'greet-teacher': (
    <>
      <Figure {...cast.kiran} x={-150} scale={0.85} pose="namaste" expression="happy" />
      <Figure
        {...cast.femaleTeacher}
        x={150}
        scale={0.74}
        facing="left"
        pose="read"
        heldProp={<HeldBook />}
      />
    </>
  ),
  'ask-teacher': (
    <>
      <Figure {...cast.meena} x={-170} scale={0.85} pose="raiseHand" expression="happy" />
      <Figure
        {...cast.femaleTeacher}
        x={160}
        scale={0.74}
        facing="left"
        pose="read"
        heldProp={<HeldBook />}
      />
    </>
  ),
  chat: (
    <>
      <Figure
        {...cast.tara}
        x={-160}
        pose="explain"
        expression="laughing"
        poseOverrides={gestures.seatedOnFloor}
      />
      <Figure {...cast.jeet} x={160} facing="left" pose="sitCrossLegged" expression="laughing" />
      <SpeechBubble y={-490} scale={0.8}>
        <DottedStroke d="M-54 0H60" color={palette.indigo} width={24} />
      </SpeechBubble>
    </>
  ),
  'practise-writing': (
    <>
      <Figure
        {...cast.meena}
        x={-40}
        y={70}
        scale={1.25}
        pose="write"
        seat={<Mudha />}
        layer="body"
        gaze={[0.6, 0.9]}
      />
      <Desk y={46} />
      <OpenBook x={30} y={-120} scale={1.4} />
      <Figure
        {...cast.meena}
        x={-40}
        y={40}
        scale={1.25}
        pose="write"
        layer="arms"
        heldProp={<Pencil rotation={-26} />}
      />
    </>
  ),
  read: (
    <Figure
      {...cast.arjun}
      y={-10}
      scale={1.4}
      pose="readCrossLegged"
      footwear="barefoot"
      expression="happy"
      gaze={[0.5, 0.8]}
      heldProp={<HeldBook color={palette.peacock} />}
    />
  ),
  'pack-bag': (
    <>
      <Figure
        {...cast.kiran}
        x={-130}
        scale={1.2}
        pose="kneel"
        footwear="barefoot"
        heldProp={<Notebook scale={0.8} x={20} />}
      />
      <SchoolBag x={180} scale={1.4} />
    </>
  ),
  'leave-to-mother': (
    <>
      <Figure
        {...cast.arjun}
        x={-170}
        scale={0.9}
        pose="sit"
        seat={<Chair />}
        expression="laughing"
      />
      <Figure
        {...cast.mother}
        x={170}
        scale={0.76}
        facing="left"
        pose="carry"
        expression="tired"
        heldProp={<SchoolBag scale={0.9} />}
      />
    </>
  ),
  cycle: (
    <Figure
      {...cast.jeet}
      x={-40}
      scale={0.92}
      pose="cycle"
      expression="happy"
      seat={<Bicycle />}
    />
  ),
  'leave-bicycle': (
    <>
      <Bicycle x={130} scale={0.85} />
      <Figure {...cast.kiran} x={-160} facing="left" pose="walk" expression="sulking" />
    </>
  ),
  'build-blocks': (
    <>
      <Figure
        {...cast.tara}
        x={-140}
        scale={1.2}
        pose="kneel"
        expression="happy"
        heldProp={<ToyBlock color={palette.marigold} />}
      />
      <BlockTower x={180} scale={1.5} />
    </>
  ),
  'stand-straight': (
    <>
      <NationalFlag x={80} scale={1.05} />
      <Figure {...cast.meena} x={-130} gaze={[1, -0.8]} />
    </>
  ),
  'stay-seated': <Figure {...cast.golu} x={-30} scale={1.35} pose="sit" seat={<Chair />} />,
};
