import {
  AlarmClock,
  AmbientLight,
  Bedroom,
  Desk,
  DeskLamp,
  Figure,
  LampLightContext,
  OpenBook,
  Pencil,
  Scene,
  ThoughtBubble,
  cast,
  palette,
  type FigureProps,
} from '../../kit';
import { Portrait } from './parts/props';
import { students } from './parts/students';

const writer: FigureProps = {
  ...students.debolina,
  x: 470,
  y: 1070,
  scale: 1.5,
  pose: 'write',
  expression: 'thoughtful',
  gaze: [0.5, 1],
  heldProp: <Pencil rotation={-26} scale={0.9} color={palette.rose} />,
};

export function NightDiaryScene() {
  return (
    <Scene>
      <LampLightContext value={{ x: 380, y: 560, radius: 600 }}>
        <Bedroom timeOfDay="night" hasBed={false} />
      </LampLightContext>
      <Figure {...writer} layer="body" />
      <AmbientLight timeOfDay="night" strength={0.26}>
        <Desk x={600} y={1210} scale={2.25} width={640} />
      </AmbientLight>
      <ellipse cx={500} cy={772} rx={340} ry={66} fill="#FFC267" opacity={0.8} />
      <OpenBook x={590} y={820} scale={1.3} color={palette.crimson} />
      <Figure {...writer} layer="arms" />
      <DeskLamp x={110} y={780} scale={1.2} mirrored />
      <AlarmClock x={1010} y={800} scale={1.2} hour={10} />
      <ThoughtBubble x={930} y={250} scale={1.4}>
        <Portrait character={cast.grandfather} x={4} y={-6} />
      </ThoughtBubble>
    </Scene>
  );
}
