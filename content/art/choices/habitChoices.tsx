import type { ReactElement } from 'react';
import {
  ActivePhone,
  AlarmClock,
  Ball,
  BananaPeel,
  Bucket,
  Carton,
  CrumpledPaper,
  Desk,
  DottedStroke,
  Dustbin,
  Figure,
  FigureInBed,
  JalebiPlate,
  LadduPlate,
  Mug,
  SoapFoam,
  SpilledMilk,
  Stroke,
  Tap,
  Television,
  Toothbrush,
  cast,
  palette,
} from '../kit';
import {
  Cloth,
  Laddu,
  MudSpots,
  MusicNotes,
  ScatteredBlocks,
  ToyBlock,
  gestures,
} from '../scenes/shishu/parts';

export const habitChoices: Record<string, ReactElement> = {
  'watch-tv': (
    <>
      <Figure {...cast.arjun} x={-170} pose="sitCrossLegged" expression="happy" />
      <Desk x={130} scale={0.6} />
      <Television x={130} y={-112} scale={1.1} />
    </>
  ),
  'play-phone': (
    <Figure
      {...cast.tara}
      x={-60}
      pose="holdUp"
      expression="happy"
      gaze={[1, 0.6]}
      heldProp={<ActivePhone scale={1.4} x={14} rotation={8} />}
    />
  ),
  sleep: <FigureInBed character={cast.asha} />,
  'wake-up': (
    <>
      <Figure
        {...cast.golu}
        x={-90}
        scale={1.15}
        pose="cheer"
        expression="laughing"
        footwear="barefoot"
      />
      <AlarmClock x={190} scale={1.8} />
    </>
  ),
  'wipe-floor': (
    <>
      <SpilledMilk x={150} y={-10} mirrored scale={1.3} />
      <Cloth x={30} y={-6} scale={1.3} />
      <Figure
        {...cast.kiran}
        x={-150}
        y={-10}
        scale={1.2}
        pose="kneel"
        footwear="barefoot"
        gaze={[1, 0.8]}
        poseOverrides={gestures.reachDown}
      />
    </>
  ),
  'tidy-toys': (
    <>
      <Figure
        {...cast.jeet}
        x={-140}
        pose="offer"
        expression="happy"
        heldProp={<ToyBlock scale={1.4} />}
      />
      <Carton x={140} scale={1.3}>
        <Ball x={-34} y={-70} />
        <ToyBlock x={44} y={-90} color={palette.marigold} />
      </Carton>
    </>
  ),
  'leave-toys': (
    <>
      <Figure {...cast.asha} x={-140} facing="left" pose="walk" expression="happy" />
      <ScatteredBlocks x={120} scale={1.4} />
      <Ball x={170} y={-90} />
    </>
  ),
  'wash-hands': (
    <>
      <Bucket x={90} scale={1.1} />
      <Figure {...cast.meena} x={-70} pose="offer" expression="happy" gaze={[1, 0.7]} />
      <Stroke d="M186 0V-410" color={palette.wood} width={22} />
      <Tap x={80} y={-350} mirrored scale={1.3} flow="stream" streamLength={66} />
      <SoapFoam x={50} y={-250} />
    </>
  ),
  'wipe-on-shirt': (
    <>
      <Figure {...cast.arjun} y={150} scale={1.3} pose="handOnHeart" expression="happy" />
      <MudSpots x={-10} y={-170} scale={1.8} />
      <MudSpots x={24} y={-90} scale={1.4} />
      <MudSpots x={184} y={-158} />
    </>
  ),
  'brush-teeth': (
    <Figure
      {...cast.kiran}
      y={260}
      x={-40}
      scale={1.5}
      pose="brushTeeth"
      expression="happy"
      heldProp={<Toothbrush mirrored hasPaste={false} />}
    />
  ),
  bathe: (
    <>
      <Figure
        {...cast.golu}
        x={-90}
        scale={1.3}
        pose="raiseHand"
        footwear="barefoot"
        expression="laughing"
        poseOverrides={gestures.seatedOnFloor}
        heldProp={<Mug x={20} y={-30} rotation={-60} />}
      />
      <SoapFoam x={-110} y={-400} scale={1.5} />
      <SoapFoam x={-90} y={-110} scale={1.7} />
      <Bucket x={180} scale={1.3} />
    </>
  ),
  'cover-sneeze': (
    <Figure
      {...cast.asha}
      y={340}
      scale={1.65}
      expression="tired"
      poseOverrides={gestures.coverMouth}
      heldProp={<Cloth y={36} x={-8} color={palette.peacock} />}
    />
  ),
  'sneeze-openly': (
    <>
      <Figure {...cast.arjun} x={-130} y={260} scale={1.45} expression="tired" />
      <DottedStroke
        d="M20 -300L250 -380M20 -280H270M20 -260L250 -180"
        color={palette.peacock}
        width={16}
      />
    </>
  ),
  'use-dustbin': (
    <>
      <Dustbin x={130} scale={1.15} />
      <Figure {...cast.tara} x={-100} pose="bless" expression="happy" gaze={[1, 0.6]} />
      <BananaPeel x={110} y={-330} />
    </>
  ),
  'drop-litter': (
    <>
      <Figure {...cast.jeet} x={-120} facing="left" pose="walk" expression="happy" />
      <BananaPeel x={70} y={-190} rotation={-24} scale={1.2} />
      <CrumpledPaper x={110} scale={1.6} color={palette.rose} />
      <CrumpledPaper x={230} y={-20} scale={1.4} color={palette.marigold} />
    </>
  ),
  'eat-many-sweets': (
    <>
      <Figure
        {...cast.golu}
        x={-30}
        y={-60}
        scale={1.3}
        footwear="barefoot"
        pose="eat"
        expression="laughing"
        heldProp={<LadduPlate scale={0.9} />}
      />
      <LadduPlate x={-170} y={24} scale={1.2} />
      <JalebiPlate x={130} y={24} scale={1.3} />
    </>
  ),
  'refuse-sweets': (
    <>
      <Figure {...cast.arjun} x={-150} pose="wave" />
      <Desk x={170} scale={0.8} width={260} />
      <JalebiPlate x={170} y={-150} scale={1.1} />
    </>
  ),
  'eat-one-sweet': (
    <Figure
      {...cast.meena}
      x={-60}
      pose="holdUp"
      expression="happy"
      heldProp={<Laddu scale={1.5} />}
    />
  ),
  dance: (
    <>
      <Figure
        {...cast.asha}
        pose="cheer"
        expression="laughing"
        poseOverrides={{ stance: 'kicking', leanAngle: -6 }}
      />
      <MusicNotes x={230} y={-470} scale={1.3} />
      <MusicNotes x={-230} y={-250} />
    </>
  ),
};
