import { Butterfly, Glow, Stroke, WaterDrop, palette, shadeColor } from '../kit';
import { Sparkle } from '../kit/icons/emblems/Sparkle';
import { CardCanvas, Meadow, Sun } from './parts';
import { LilyPad, Lotus, Pond, Reeds } from './pondParts';

/** A lotus opens at sunrise, unstained by its pond. */
export function LotusCard() {
  return (
    <CardCanvas skyColors={['#F7A98A', '#FFE0A0', '#FFF4CF']}>
      <Sun x={300} y={190} scale={1.15} />
      <Meadow horizonY={440} />
      <Pond top={462} farColor="#8FD3C7" nearColor={palette.peacock} />
      <Reeds x={40} y={500} scale={0.55} color={palette.leaf} />
      <LilyPad x={530} y={600} scale={0.55} mirrored />
      <LilyPad x={84} y={590} scale={0.6} />
      <Glow x={300} y={440} radius={260} color={palette.cream} opacity={0.5} />
      <ellipse cx={300} cy={664} rx={70} ry={13} fill={palette.cream} opacity={0.3} />
      <Stroke d="M300 540Q310 600 300 658" color={shadeColor(palette.leaf, 0.25)} width={16} />
      <Lotus x={300} y={556} scale={1.62} />
      <LilyPad x={150} y={716} scale={1.35} color="#7DB356" />
      <LilyPad x={476} y={690} scale={1.15} mirrored />
      <WaterDrop x={130} y={712} scale={0.42} />
      <WaterDrop x={490} y={686} scale={0.32} />
      {[
        [96, 330, 1.1],
        [508, 350, 0.9],
        [440, 270, 0.6],
      ].map(([x, y, scale]) => (
        <Sparkle key={x} x={x} y={y} scale={scale} color="#FFFFFF" />
      ))}
      <Butterfly x={110} y={190} scale={0.9} rotation={24} color={palette.indigo} />
    </CardCanvas>
  );
}
