import {
  Chair,
  Desk,
  Figure,
  Group,
  Kitchen,
  Mudha,
  Scene,
  Shaded,
  SteelTumbler,
  cast,
  palette,
  type Placement,
} from '../../kit';
import { adults } from './parts/adults';
import { SEATED } from './parts/poses';
import { students } from './parts/students';

function GruelBowl(placement: Placement) {
  return (
    <Group {...placement}>
      <Shaded d="M-52 -44H52Q46 0 0 0T-52 -44Z" fill={palette.steel} />
      <ellipse cy={-44} rx={52} ry={11} fill={palette.cream} />
    </Group>
  );
}

export function SharedGruelScene() {
  return (
    <Scene>
      <Kitchen timeOfDay="evening" />
      <Figure
        {...adults.debojitMother}
        x={580}
        y={760}
        scale={0.82}
        facing="left"
        pose="think"
        expression="thoughtful"
        gaze={[1, 0.5]}
      />
      <Figure
        {...students.debojit}
        x={270}
        y={870}
        pose="offer"
        poseOverrides={SEATED}
        seat={<Mudha />}
        gaze={[1, 0.1]}
        heldProp={<GruelBowl x={10} />}
      />
      <Figure
        {...cast.grandmother}
        x={950}
        y={870}
        facing="left"
        pose="handOnHeart"
        poseOverrides={SEATED}
        seat={<Chair />}
      />
      <Desk x={610} y={890} width={300} scale={0.9} />
      <SteelTumbler x={540} y={722} scale={0.8} />
      <GruelBowl x={670} y={722} />
    </Scene>
  );
}
