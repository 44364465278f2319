import {
  Desk,
  Figure,
  ForegroundLeaves,
  Microphone,
  Pandal,
  Scene,
  Stroke,
  Trophy,
  buildEllipsePath,
  palette,
} from '../../kit';
import { Sheet } from './parts/props';
import { students } from './parts/students';

export function DisputedFigureScene() {
  return (
    <Scene>
      <Pandal color={palette.peacock}>
        <Microphone x={170} y={740} height={380} mirrored />
        <Desk x={1060} y={760} width={200} />
        <Trophy x={1060} y={566} />
      </Pandal>
      <Figure
        {...students.annMaria}
        x={380}
        y={860}
        pose="crossArms"
        expression="sulking"
        gaze={[1, 0.4]}
      />
      <Figure
        {...students.fathima}
        x={810}
        y={860}
        facing="left"
        pose="holdUp"
        expression="worried"
        gaze={[1, 0]}
        heldProp={
          <Sheet rotation={6}>
            <Stroke d="M-40 -122H24M-40 -18H40" color={palette.steel} width={6} />
            <path d="M-34 -24v-80h26v80Z" fill={palette.steel} />
            <path d="M8 -24v-20h26v20Z" fill={palette.crimson} />
            <Stroke d={buildEllipsePath(21, -36, 26, 24)} color={palette.crimson} />
          </Sheet>
        }
      />
      <ForegroundLeaves x={-20} y={960} scale={0.8} />
    </Scene>
  );
}
