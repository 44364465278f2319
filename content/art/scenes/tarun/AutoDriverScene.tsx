import { AutoRickshaw, Figure, Scene, cast } from '../../kit';
import { GoldenHoarding, Roadside } from './parts/backgrounds';
import { students } from './parts/students';

export function AutoDriverScene() {
  return (
    <Scene>
      <Roadside timeOfDay="morning">
        <GoldenHoarding x={640} y={640} />
        <AutoRickshaw x={1000} y={760} scale={1.15} />
      </Roadside>
      <Figure
        {...students.saiTeja}
        x={220}
        y={870}
        scale={0.78}
        pose="think"
        expression="worried"
        gaze={[1, 0]}
      />
      <Figure {...cast.kavya} x={540} y={860} scale={0.76} expression="happy" gaze={[0.6, -1]} />
      <Figure
        {...cast.driver}
        x={800}
        y={866}
        scale={0.76}
        facing="left"
        pose="point"
        poseOverrides={{ farArm: { elbow: [112, -170], wrist: [160, -236], hand: 'point' } }}
        expression="happy"
        gaze={[0.6, -1]}
      />
    </Scene>
  );
}
