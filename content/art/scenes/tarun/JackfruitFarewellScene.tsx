import {
  ContactShadow,
  DottedStroke,
  Figure,
  Foliage,
  Group,
  NeemTree,
  Sapling,
  Scene,
  Shaded,
  SoilMound,
  Stroke,
  WateringCan,
  buildEllipsePath,
  cast,
  palette,
  shadeColor,
  type Placement,
} from '../../kit';
import { Meadow } from './parts/backgrounds';
import { students } from './parts/students';

function Jackfruit(placement: Placement) {
  return (
    <Group {...placement}>
      <Stroke d="M0 -16V6" color={palette.leaf} width={7} />
      <Shaded d={buildEllipsePath(0, 50, 32, 50)} fill="#B5BE48">
        <DottedStroke d="M-16 20V86M0 12V94M16 20V86" color="#7E9436" />
      </Shaded>
    </Group>
  );
}

export function JackfruitFarewellScene() {
  return (
    <Scene>
      <Meadow timeOfDay="morning">
        <ContactShadow x={230} y={826} radius={170} />
        <Stroke d="M230 260L70 100M250 240L430 70" color={palette.wood} width={54} />
        <Shaded
          d="M100 830Q166 760 160 560V80H310V560Q304 760 370 830Z"
          fill={palette.wood}
          lightOffset={[22, 0]}
        >
          <ellipse cx={240} cy={270} rx={26} ry={40} fill="#4A2A22" />
          <Stroke d="M230 600V720M270 660V780" color={shadeColor(palette.wood, 0.3)} />
        </Shaded>
        {[
          [40, 90],
          [470, 30],
          [250, 60],
        ].map(([x, y], index) => (
          <Foliage
            key={x}
            x={x}
            y={y}
            scale={1.25}
            seed={index + 2}
            color={index === 2 ? palette.leaf : '#2C8463'}
          />
        ))}
        <Jackfruit x={160} y={350} rotation={10} />
        <Jackfruit x={200} y={470} scale={0.9} />
        <NeemTree x={1120} y={650} scale={0.5} />
      </Meadow>
      <Figure
        {...students.bopanna}
        x={520}
        y={866}
        scale={0.96}
        facing="left"
        poseOverrides={{
          headAngle: 6,
          farArm: { elbow: [116, -108], wrist: [186, -128], hand: 'open', wristAngle: -36 },
        }}
        expression="peaceful"
      />
      <SoilMound x={750} y={856} scale={0.7} />
      <Sapling x={750} y={840} scale={0.55} />
      <DottedStroke
        d="M826 666Q780 676 766 730M828 680Q796 700 788 770"
        color={palette.water}
        width={7}
      />
      <Figure
        {...cast.asha}
        hair="pigtails"
        x={1010}
        y={860}
        scale={0.88}
        facing="left"
        pose="holdPole"
        expression="happy"
        gaze={[1, 0.7]}
        heldProp={<WateringCan rotation={20} scale={0.9} color={palette.saffron} />}
      />
    </Scene>
  );
}
