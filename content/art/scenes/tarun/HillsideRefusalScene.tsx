import {
  Figure,
  ForegroundLeaves,
  Hills,
  Scene,
  Shaded,
  Stroke,
  buildRectPath,
  palette,
  repeatPath,
} from '../../kit';
import { REFUSING } from './parts/poses';
import { students } from './parts/students';

export function HillsideRefusalScene() {
  return (
    <Scene>
      <Hills timeOfDay="evening">
        <Stroke
          d={`M0 560H1200M0 640H1200${repeatPath(7, (index) => `M${index * 190 + 30} 546V720`)}`}
          color={palette.cream}
          width={12}
        />
      </Hills>
      <Figure
        {...students.norbu}
        x={990}
        y={820}
        scale={0.9}
        facing="left"
        expression="worried"
        gaze={[1, 0]}
      />
      <Figure
        {...students.pema}
        x={260}
        y={870}
        poseOverrides={REFUSING}
        expression="determined"
        gaze={[1, 0]}
      />
      <Figure
        {...students.diki}
        x={690}
        y={870}
        scale={0.98}
        facing="left"
        pose="holdUp"
        expression="sulking"
        heldProp={
          <Shaded d={buildRectPath(-19, -52, 38, 52, 3)} fill={palette.cream} lightOffset={[4, 0]}>
            <rect x={-19} y={-52} width={38} height={16} fill="#6A5C6C" />
          </Shaded>
        }
      />
      <ForegroundLeaves x={-20} y={960} scale={0.8} />
    </Scene>
  );
}
