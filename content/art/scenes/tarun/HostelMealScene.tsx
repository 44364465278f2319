import {
  Bedroom,
  BookStack,
  Chair,
  Figure,
  ForegroundLeaves,
  MealPlate,
  Mudha,
  Scene,
} from '../../kit';
import { students } from './parts/students';

export function HostelMealScene() {
  return (
    <Scene>
      <Bedroom timeOfDay="evening" />
      <Figure
        {...students.sana}
        x={370}
        y={860}
        scale={1.08}
        pose="sit"
        poseOverrides={{ leanAngle: 7, headAngle: 9 }}
        expression="ashamed"
        seat={<Chair />}
      />
      <Figure
        {...students.nandini}
        x={830}
        y={860}
        facing="left"
        pose="offer"
        poseOverrides={{ leanAngle: 9 }}
        expression="worried"
        gaze={[1, 0.5]}
        heldProp={<MealPlate x={20} scale={0.95} />}
      />
      <Mudha x={130} y={850} />
      <BookStack x={130} y={730} bookCount={5} scale={0.9} />
      <ForegroundLeaves x={1220} y={960} scale={0.8} mirrored />
    </Scene>
  );
}
