import {
  Basket,
  Classroom,
  ExamPaper,
  Figure,
  ForegroundLeaves,
  MarigoldFlower,
  Scene,
  cast,
} from '../../kit';
import { balCast } from './parts/balCast';

export function TeachersDayLetterScene() {
  return (
    <Scene>
      <Classroom timeOfDay="morning">
        <Basket x={140} y={580} scale={0.9}>
          {[-48, -16, 16, 48].map((x) => (
            <MarigoldFlower key={x} x={x} y={-70} scale={1.2} />
          ))}
        </Basket>
      </Classroom>
      <Figure
        {...balCast.kayal}
        x={420}
        y={850}
        scale={1.14}
        pose="offer"
        expression="calm"
        gaze={[1, -0.7]}
        heldProp={<ExamPaper x={26} scale={0.8} rotation={10} />}
      />
      <Figure
        {...cast.femaleTeacher}
        x={810}
        y={850}
        scale={1.02}
        facing="left"
        pose="handOnHeart"
        expression="happy"
        gaze={[1, 0.6]}
      />
      <ForegroundLeaves x={-20} y={960} scale={0.8} />
    </Scene>
  );
}
