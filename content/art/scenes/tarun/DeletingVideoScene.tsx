import {
  ActivePhone,
  Desk,
  Figure,
  ForegroundLeaves,
  Group,
  Scene,
  SchoolBag,
  SchoolCorridor,
  Shaded,
  Stroke,
  buildRectPath,
  palette,
  type Placement,
} from '../../kit';
import { REFUSING } from './parts/poses';
import { students } from './parts/students';

function BrokenTurbine(placement: Placement) {
  return (
    <Group {...placement}>
      <Shaded d="M-120 0V-16L-100 -40H-4L-16 -22L0 -14L-10 0Z" fill={palette.leaf} />
      <Shaded d="M14 2L22 -14L8 -22L22 -40H104L124 -14V2Z" fill={palette.leaf} />
      <Shaded d="M-84 -28L-78 -96L-68 -84L-58 -102L-52 -28Z" fill={palette.steel} />
      <Stroke d="M-66 -90Q-30 -120 -24 -60T10 -44" color={palette.crimson} />
      <Group x={66} y={-30} rotation={22}>
        <Shaded d={buildRectPath(-30, -54, 60, 54)} fill={palette.rose} />
        <path d="M-46 -52L-6 -92L34 -62Z" fill={palette.indigo} />
      </Group>
      <path
        d="M-110 14Q-70 -12 -24 12Q-70 26 -110 14ZM20 16Q60 -8 104 18Q60 30 20 16Z"
        fill={palette.peacock}
      />
      <circle cx={-4} cy={14} r={10} fill={palette.marigold} />
    </Group>
  );
}

export function DeletingVideoScene() {
  return (
    <Scene>
      <SchoolCorridor timeOfDay="morning" />
      <Desk x={580} y={880} width={320} scale={0.9} />
      <BrokenTurbine x={580} y={708} />
      <Figure
        {...students.joel}
        x={320}
        y={866}
        poseOverrides={REFUSING}
        expression="determined"
        gaze={[1, 0]}
      />
      <Figure
        {...students.neil}
        x={840}
        y={866}
        facing="left"
        pose="holdUp"
        expression="sulking"
        gaze={[1, 0]}
        heldProp={<ActivePhone view="video" scale={0.85} rotation={8} />}
      />
      <SchoolBag x={1020} y={860} color={palette.indigo} />
      <ForegroundLeaves x={-20} y={960} scale={0.8} />
    </Scene>
  );
}
