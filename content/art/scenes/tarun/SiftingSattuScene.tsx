import {
  Desk,
  DottedStroke,
  Figure,
  ForegroundLeaves,
  GrainSack,
  Kitchen,
  Plate,
  Scene,
  Shaded,
  cast,
  palette,
  repeatPath,
} from '../../kit';
import { students } from './parts/students';

const FLOUR_COLOR = '#F2CB6B';

function Sieve() {
  return (
    <>
      <DottedStroke
        d={repeatPath(6, (index) => `M${index * 15 + 10} ${(index % 2) * 6}V150`)}
        color={FLOUR_COLOR}
        width={5}
      />
      <Shaded d="M-30 -34H126V-8Q48 20 -30 -8Z" fill={palette.steel} />
      <ellipse cx={48} cy={-34} rx={78} ry={20} fill="#E6ECF1" />
      <ellipse cx={48} cy={-33} rx={69} ry={14} fill={FLOUR_COLOR} />
      <DottedStroke d="M4 -34Q48 -48 94 -34M18 -28H82" color={palette.wood} width={6} />
    </>
  );
}

export function SiftingSattuScene() {
  return (
    <Scene>
      <Kitchen timeOfDay="morning" />
      <GrainSack x={130} y={790} scale={1.1} />
      <Desk x={600} y={870} scale={1.1} width={250} />
      <Plate x={596} y={684} scale={1.3}>
        <Shaded d="M-62 -20Q-24 -34 0 -70Q24 -34 62 -20Q0 -4 -62 -20Z" fill={FLOUR_COLOR} />
      </Plate>
      <Figure
        {...students.aditya}
        x={372}
        y={850}
        scale={1.06}
        pose="offer"
        poseOverrides={{ headAngle: 7 }}
        expression="thoughtful"
        gaze={[0.8, 0.9]}
        heldProp={<Sieve />}
      />
      <Figure {...cast.mother} x={850} y={850} scale={1.04} facing="left" pose="stand" />
      <ForegroundLeaves x={1220} y={960} scale={0.8} mirrored />
    </Scene>
  );
}
