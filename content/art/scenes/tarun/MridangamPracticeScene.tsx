import {
  Courtyard,
  Dhurrie,
  Figure,
  Group,
  Phone,
  Scene,
  Shaded,
  Stroke,
  cast,
  palette,
  type Placement,
} from '../../kit';
import { students } from './parts/students';

function Mridangam(placement: Placement) {
  return (
    <Group {...placement}>
      <Stroke d="M-70 -8H60" color={palette.crimson} width={22} />
      <Shaded d="M-130 -120Q-20 -160 130 -108V-42Q-20 6 -130 -30Z" fill={palette.wood}>
        <Stroke
          d="M-130 -110Q-20 -142 130 -100M-130 -88Q-20 -100 130 -84M-130 -62Q-20 -52 130 -66M-130 -40Q-20 -14 130 -50"
          color={palette.sand}
          width={5}
        />
      </Shaded>
      <Stroke d="M-130 -118Q-142 -75 -130 -32" color={palette.sand} width={14} />
      <ellipse cx={130} cy={-75} rx={20} ry={38} fill={palette.sand} />
      <ellipse cx={132} cy={-75} rx={9} ry={19} fill={palette.ink} />
    </Group>
  );
}

export function MridangamPracticeScene() {
  return (
    <Scene>
      <Courtyard timeOfDay="evening" />
      <Dhurrie x={250} y={836} scale={0.54} />
      <Mridangam x={240} y={836} scale={1.1} />
      <Figure
        {...students.aravind}
        x={580}
        y={866}
        scale={0.98}
        pose="holdUp"
        expression="determined"
        gaze={[1, 0]}
        heldProp={<Phone scale={0.8} rotation={12} />}
      />
      <Figure
        {...cast.doctor}
        skin="umber"
        outfit="salwarKameez"
        outfitColors={{ top: '#8A5A9E', trim: palette.flame }}
        x={990}
        y={866}
        scale={0.98}
        facing="left"
        pose="offer"
      />
    </Scene>
  );
}
