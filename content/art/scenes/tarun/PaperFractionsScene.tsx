import {
  Classroom,
  Figure,
  Group,
  Scene,
  Shaded,
  Stroke,
  buildEllipsePath,
  cast,
  palette,
} from '../../kit';
import { BoardDrawing } from './parts/props';
import { students } from './parts/students';

export function PaperFractionsScene() {
  return (
    <Scene>
      <Classroom>
        <BoardDrawing>
          <Group x={56}>
            {' '}
            <path
              d="M-90 -110a64 64 0 0 0 0 128ZM90 -46v-64a64 64 0 0 1 64 64Z"
              fill={palette.flame}
            />
            <Stroke
              d={`${buildEllipsePath(-90, -46, 64)}${buildEllipsePath(90, -46, 64)}M-90 -110V18M90 -110V18M26 -46H154M-12 -62L12 -46L-12 -30`}
              color={palette.cream}
            />
          </Group>
        </BoardDrawing>
      </Classroom>
      <Figure {...cast.femaleTeacher} x={1020} y={810} scale={0.9} facing="left" pose="crossArms" />
      <Figure
        {...students.tejas}
        x={260}
        y={870}
        pose="holdUp"
        expression="happy"
        gaze={[1, 0.6]}
        heldProp={
          <Shaded
            d="M-4 -124a62 62 0 0 0 0 124ZM8 -66v-58a60 60 0 0 1 58 58ZM8 -56h58a60 60 0 0 1 -58 58Z"
            fill={palette.marigold}
            lightOffset={[3, -3]}
          />
        }
      />
      <Figure
        {...cast.meena}
        x={760}
        y={876}
        scale={0.9}
        facing="left"
        pose="raiseHand"
        expression="happy"
        gaze={[1, -0.4]}
      />
    </Scene>
  );
}
