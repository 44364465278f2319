import {
  Clip,
  CoconutPalm,
  Group,
  Hills,
  Shaded,
  Stroke,
  buildRectPath,
  palette,
  tintColor,
} from '../../../kit';
import { Sky } from '../../../kit/backgrounds/Sky';
import { Cottage, TreeLine } from '../../../kit/backgrounds/landscapeParts';

/** A Kerala canal. The water starts at y = 520. */
export function Backwater() {
  return (
    <>
      <Sky timeOfDay="morning" sunPosition={[820, 140]} />
      <TreeLine y={460} />
      <rect y={480} width={1200} height={50} fill={tintColor(palette.leaf, 0.4)} />
      <Cottage x={880} y={506} scale={0.7} />
      <CoconutPalm x={70} y={510} scale={0.7} />
      <CoconutPalm x={230} y={506} scale={0.46} mirrored />
      <CoconutPalm x={1130} y={510} scale={0.66} mirrored />
      <rect y={520} width={1200} height={380} fill={palette.water} />
      <Stroke
        d="M60 570h110M260 610h80M820 570h120M1020 620h90M60 860h120M1000 870h140"
        color={palette.sky}
        width={6}
      />
    </>
  );
}

/** A sleeper coach with mountains in its window. The berth is at y = 660. */
export function TrainCompartment() {
  return (
    <>
      <rect width={1200} height={900} fill="#DCE8EC" />
      <path d={buildRectPath(330, 130, 540, 370, 50)} fill={palette.steel} />
      <Clip d={buildRectPath(350, 150, 500, 330, 36)}>
        <Group x={350} y={140} scale={0.46}>
          <Hills timeOfDay="morning" />
        </Group>
      </Clip>
      <Stroke d="M346 390H854M346 436H854" color={palette.steel} width={8} />
      <rect y={770} width={1200} height={130} fill="#A9B7C6" />
      {[-30, 850].map((x) => (
        <Group key={x} x={x}>
          <Shaded d={buildRectPath(0, 50, 380, 48, 18)} fill="#5B86C8" />
          <Stroke d="M60 0V50M320 0V50M60 710V800M320 710V800" color="#8794A8" width={12} />
          <Shaded d={buildRectPath(x < 0 ? 0 : 60, 400, 320, 260, 30)} fill="#7FA3DA" />
          <Shaded d={buildRectPath(0, 660, 380, 58, 20)} fill="#5B86C8" />
        </Group>
      ))}
    </>
  );
}
