import {
  Classroom,
  Figure,
  Scene,
  Stroke,
  buildEllipsePath,
  cast,
  palette,
  repeatPath,
} from '../../kit';
import { BoardDrawing } from './parts/props';
import { students } from './parts/students';

export function PhysicsQuestionScene() {
  return (
    <Scene>
      <Classroom timeOfDay="morning">
        <BoardDrawing>
          <Stroke d="M-110 10V-110L110 10Z" color={palette.cream} />
          <Stroke
            d={`${buildEllipsePath(-40, -97, 22)}M0 -90L70 -52l-22 -2m22 2l-12 -18M-40 -70V-10l-10 -14m10 14l10 -14`}
            color={palette.flame}
          />
        </BoardDrawing>
      </Classroom>
      <Figure
        {...students.khushboo}
        x={320}
        y={1090}
        scale={1.28}
        pose="offer"
        expression="determined"
        gaze={[1, -0.2]}
        heldProp={
          <>
            <rect x={-62} y={-112} width={176} height={114} rx={7} fill={palette.indigo} />
            <rect x={-56} y={-108} width={164} height={104} rx={4} fill={palette.cream} />
            <Stroke d="M26 -108V-4" color={palette.steel} width={3} />
            <Stroke
              d={repeatPath(4, (index) => `M-42 ${index * 22 - 90}h52`)}
              color={palette.indigo}
              width={5}
            />
            <Stroke
              d={repeatPath(4, (index) => `M42 ${index * 22 - 90}h52`)}
              color={palette.crimson}
              width={5}
            />
          </>
        }
      />
      <Figure
        {...cast.maleTeacher}
        x={910}
        y={1090}
        scale={1.26}
        facing="left"
        pose="think"
        gaze={[1, 0.7]}
      />
    </Scene>
  );
}
