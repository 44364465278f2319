import { AutoRickshaw, Figure, ForegroundLeaves, Laptop, Scene } from '../../kit';
import { adults } from './parts/adults';
import { GoldenHoarding, Roadside } from './parts/backgrounds';
import { REFUSING } from './parts/poses';
import { students } from './parts/students';

export function DecliningLaptopScene() {
  return (
    <Scene>
      <Roadside timeOfDay="morning">
        <GoldenHoarding x={580} y={640} />
        <AutoRickshaw x={1090} y={720} scale={0.8} />
      </Roadside>
      <Figure
        {...students.saiTeja}
        x={380}
        y={880}
        scale={0.83}
        poseOverrides={REFUSING}
        expression="determined"
        gaze={[1, 0]}
      />
      <Figure
        {...adults.coachingManager}
        x={810}
        y={880}
        scale={0.8}
        facing="left"
        pose="offer"
        expression="surprised"
        heldProp={<Laptop x={26} scale={0.85} />}
      />
      <ForegroundLeaves x={-20} y={960} scale={0.9} />
    </Scene>
  );
}
