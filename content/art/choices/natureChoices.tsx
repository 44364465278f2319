import type { ReactElement } from 'react';
import {
  Anthill,
  Butterfly,
  Figure,
  Leaf,
  MarigoldBush,
  Puddle,
  Puppy,
  Sapling,
  SoilMound,
  Sparrow,
  Stroke,
  Tap,
  WaterBowl,
  WaterDrop,
  WateringCan,
  cast,
  palette,
} from '../kit';
import { BirdCage, MotionArcs, WaterStream, gestures } from '../scenes/shishu/parts';

export const natureChoices: Record<string, ReactElement> = {
  'watch-butterfly': (
    <>
      <Figure
        {...cast.asha}
        x={-140}
        scale={1.15}
        pose="sitCrossLegged"
        footwear="barefoot"
        expression="happy"
      />
      <MarigoldBush x={170} scale={1.3} />
      <Butterfly x={170} y={-240} scale={2.2} />
    </>
  ),
  'catch-butterfly': (
    <>
      <Figure {...cast.kiran} x={-110} pose="run" expression="happy" />
      <Stroke d="M40 -240L130 -390" color={palette.wood} width={12} />
      <circle
        cx={170}
        cy={-460}
        r={82}
        fill={palette.cream}
        stroke={palette.wood}
        strokeWidth={10}
      />
      <Butterfly x={170} y={-460} scale={1.8} />
      <Stroke
        d="M110 -510L220 -400M96 -450L160 -384M160 -538L246 -450M230 -510L120 -400M244 -450L180 -384M180 -538L94 -450"
        color={palette.wood}
        width={3}
      />
    </>
  ),
  'water-puppy': (
    <>
      <Figure
        {...cast.meena}
        x={-170}
        scale={1.1}
        pose="kneel"
        expression="happy"
        heldProp={<WaterBowl />}
      />
      <Puppy x={180} mirrored scale={1.05} />
    </>
  ),
  'chase-puppy': (
    <>
      <Figure
        {...cast.stanzin}
        x={-170}
        pose="point"
        expression="shouting"
        poseOverrides={{ stance: 'striding' }}
      />
      <Puppy x={180} scale={0.95} />
      <MotionArcs x={-20} y={-400} color={palette.crimson} />
    </>
  ),
  'cage-bird': (
    <>
      <Figure {...cast.tara} x={-160} expression="happy" pose="explain" />
      <BirdCage x={140} scale={1.55} />
    </>
  ),
  'water-birds': (
    <>
      <WaterBowl x={70} scale={2.3} />
      <Sparrow x={-170} scale={2} />
      <Sparrow x={160} y={-96} mirrored scale={1.8} />
    </>
  ),
  'spare-ants': (
    <>
      <Figure {...cast.golu} x={-150} scale={1.15} facing="left" pose="walk" gaze={[-1, 0.8]} />
      <Anthill x={150} scale={1.15} />
    </>
  ),
  'stamp-ants': (
    <>
      <Anthill x={150} scale={1.15} />
      <Figure {...cast.asha} x={-100} pose="kick" expression="laughing" />
    </>
  ),
  'flood-ants': (
    <>
      <Anthill x={150} />
      <Figure
        {...cast.arjun}
        x={-170}
        pose="offer"
        expression="laughing"
        poseOverrides={gestures.pour}
        heldProp={<WateringCan x={40} y={-30} rotation={24} color={palette.saffron} />}
      />
      <WaterStream d="M80 -215Q130 -190 148 -120" />
    </>
  ),
  'water-plant': (
    <>
      <Sapling x={190} y={-20} scale={1.15} />
      <SoilMound x={190} />
      <Figure
        {...cast.kiran}
        x={-170}
        pose="offer"
        expression="happy"
        poseOverrides={gestures.pour}
        heldProp={<WateringCan x={40} y={-30} rotation={24} color={palette.saffron} />}
      />
      <WaterStream d="M80 -215Q130 -170 140 -50" />
    </>
  ),
  'pluck-leaves': (
    <>
      <Sapling x={160} y={-20} scale={1.9} />
      <SoilMound x={160} />
      <Figure
        {...cast.arjun}
        x={-100}
        pose="offer"
        expression="happy"
        poseOverrides={gestures.pull}
      />
      <Leaf x={30} y={-110} rotation={130} />
      <Leaf x={-20} y={10} rotation={80} />
      <Leaf x={170} y={20} rotation={70} />
    </>
  ),
  'close-tap': (
    <>
      <Stroke d="M226 0V-290" color={palette.wood} width={26} />
      <Tap x={90} y={-170} mirrored scale={1.6} />
      <Figure {...cast.tara} x={-50} pose="bless" gaze={[1, 0.5]} />
    </>
  ),
  'leave-tap': (
    <>
      <Puddle x={120} scale={1.3} />
      <Stroke d="M250 0V-340" color={palette.wood} width={26} />
      <Tap x={120} y={-270} mirrored scale={1.6} flow="stream" streamLength={164} />
      <Figure {...cast.golu} x={-160} scale={1.1} facing="left" pose="walk" expression="happy" />
    </>
  ),
  'splash-water': (
    <>
      <Puddle scale={2.2} />
      <Figure
        {...cast.chutki}
        y={-20}
        scale={1.1}
        pose="cheer"
        expression="laughing"
        footwear="barefoot"
        poseOverrides={{ stance: 'running' }}
      />
      <WaterDrop x={-190} y={-80} rotation={140} />
      <WaterDrop x={180} y={-70} rotation={-140} />
      <WaterDrop x={240} y={-190} rotation={-150} />
      <WaterDrop x={-240} y={-200} rotation={150} />
    </>
  ),
};
