import type { ReactElement } from 'react';
import {
  Broom,
  Figure,
  FirstAidBox,
  GrainSack,
  SchoolBus,
  Shaded,
  Slate,
  Stroke,
  VegetableBasket,
  cast,
  palette,
  shadeColor,
  skinTones,
} from '../kit';

export const peopleChoices: Record<string, ReactElement> = {
  mother: <Figure {...cast.mother} y={420} scale={1.35} expression="happy" pose="wave" />,
  parents: (
    <>
      <Figure {...cast.mother} x={-120} y={210} scale={1.02} expression="happy" />
      <Figure {...cast.father} x={120} y={210} scale={1.02} facing="left" />
    </>
  ),
  teacher: (
    <>
      <Figure
        {...cast.femaleTeacher}
        x={-100}
        y={360}
        scale={1.2}
        pose="explain"
        expression="happy"
      />
      <Slate x={170} y={-290} scale={1.7} />
    </>
  ),
  doctor: (
    <Figure
      {...cast.doctor}
      x={-60}
      y={380}
      scale={1.3}
      expression="happy"
      pose="holdUp"
      heldProp={<FirstAidBox scale={0.8} />}
    />
  ),
  shopkeeper: (
    <>
      <Figure {...cast.shopkeeper} y={290} scale={1.15} expression="happy" />
      <VegetableBasket x={-140} y={46} scale={1.6} />
      <GrainSack x={160} y={46} scale={1.4} />
    </>
  ),
  driver: (
    <>
      <SchoolBus x={30} y={-40} scale={0.85} />
      <Figure {...cast.driver} x={-170} y={20} scale={0.76} pose="wave" expression="happy" />
    </>
  ),
  sweeper: (
    <Figure
      {...cast.sanitationWorker}
      x={-50}
      scale={0.75}
      pose="sweep"
      expression="happy"
      heldProp={<Broom rotation={-24} x={-16} y={-36} handleLength={250} />}
    />
  ),
  'one-child': <Figure {...cast.arjun} pose="handOnHeart" expression="happy" />,
  'two-friends': (
    <>
      <Figure {...cast.tara} x={-120} scale={0.92} expression="happy" />
      <Figure {...cast.kiran} x={120} scale={0.92} facing="left" expression="happy" />
    </>
  ),
  everyone: (
    <>
      <Figure {...cast.jeetGrandfather} x={-210} y={-70} scale={0.68} expression="happy" />
      <Figure {...cast.zoyaMother} x={-70} y={-70} scale={0.68} expression="happy" />
      <Figure {...cast.farmer} x={75} y={-70} scale={0.64} facing="left" />
      <Figure {...cast.aunt} x={215} y={-70} scale={0.68} facing="left" expression="happy" />
      <Figure {...cast.meena} x={-160} y={24} scale={0.62} expression="happy" />
      <Figure {...cast.stanzin} y={24} scale={0.7} expression="happy" />
      <Figure {...cast.kiran} x={160} y={24} scale={0.62} facing="left" expression="happy" />
    </>
  ),
  hand: (
    <>
      <Shaded
        d="M-80 46V-70Q-130 -110 -200 -230Q-210 -290 -150 -262L-110 -210V-450Q-82 -496 -54 -450V-320H-46V-500Q-16 -546 14 -500V-320H22V-470Q50 -516 78 -470V-310H86V-400Q112 -442 136 -400V-190Q132 -110 80 -70V46Z"
        fill={skinTones.honey}
      >
        <Stroke
          d="M-70 -220Q0 -190 -6 -110M-20 -250Q50 -230 110 -256"
          color={shadeColor(skinTones.honey, 0.3)}
          width={6}
        />
      </Shaded>
    </>
  ),
  foot: (
    <>
      <Shaded
        d="M-190 -596H-40L-50 -240Q20 -150 200 -100Q262 -70 230 -10H-150Q-226 -20 -196 -130Q-166 -220 -190 -596Z"
        fill={skinTones.honey}
      >
        <Stroke
          d="M190 -70Q216 -50 204 -12M150 -66Q176 -46 164 -12M112 -60Q136 -42 126 -12M78 -54Q98 -38 90 -12"
          color={shadeColor(skinTones.honey, 0.3)}
          width={6}
        />
      </Shaded>
    </>
  ),
  eye: (
    <>
      <Shaded d="M-250 -270Q0 -520 250 -270Q0 -50 -250 -270Z" fill="#FFFFFF">
        <circle cy={-280} r={104} fill={palette.wood} />
        <circle cy={-280} r={60} fill={palette.ink} />
        <circle cx={36} cy={-316} r={24} fill="#FFFFFF" />
      </Shaded>
      <Stroke
        d="M-250 -270Q0 -520 250 -270M-150 -352L-184 -410M-54 -390L-66 -456M54 -390L66 -456M150 -352L184 -410"
        color={palette.ink}
        width={16}
      />
    </>
  ),
};
