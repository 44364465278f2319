import {
  Butterfly,
  DottedStroke,
  Figure,
  ForegroundLeaves,
  Sapling,
  SoilMound,
  Stroke,
  WateringCan,
  cast,
  palette,
  tintColor,
} from '../kit';
import { CardCanvas, Meadow } from './parts';

/** From the outer band to the inner one. */
const RAINBOW_COLORS = [
  palette.crimson,
  palette.saffron,
  palette.flame,
  palette.leaf,
  palette.water,
  palette.indigo,
  '#9A6FC4',
];

/** A child waters a sapling under a rainbow. */
export function RainbowCard() {
  return (
    <CardCanvas skyColors={['#8FCBE8', palette.sky, '#FFF4CF']}>
      {RAINBOW_COLORS.map((color, index) => {
        const radius = 440 - index * 20;
        return (
          <Stroke
            key={color}
            d={`M${380 - radius} 520a${radius} ${radius} 0 0 1 ${2 * radius} 0`}
            color={tintColor(color, 0.28)}
            width={21}
          />
        );
      })}
      <Meadow horizonY={560} />
      <SoilMound x={470} y={748} scale={0.95} />
      <Sapling x={486} y={716} scale={1.15} />
      <Figure
        {...cast.jeet}
        x={150}
        y={744}
        scale={1.02}
        pose="holdPole"
        poseOverrides={{ leanAngle: 4, headAngle: 3 }}
        expression="happy"
        gaze={[1, 0.7]}
        heldProp={<WateringCan rotation={24} scale={0.9} color={palette.saffron} />}
      />
      <DottedStroke
        d="M384 548Q424 600 424 712M388 538Q444 590 448 704"
        color="#4FA8CC"
        width={6}
      />
      <Butterfly x={500} y={400} scale={0.85} rotation={-18} />
      <ForegroundLeaves x={620} y={870} scale={0.6} mirrored />
    </CardCanvas>
  );
}
