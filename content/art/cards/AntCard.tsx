import {
  Ant,
  Anthill,
  ContactShadow,
  ForegroundLeaves,
  GrassTuft,
  Group,
  Shaded,
  Stroke,
  WheatStalks,
  palette,
  shadeColor,
  type Placement,
} from '../kit';
import { CardCanvas, Meadow, Sun } from './parts';

/** An ant with a grain of wheat on its back. */
function LoadedAnt(placement: Placement) {
  return (
    <Group {...placement}>
      <ContactShadow radius={44} />
      <Group x={-14} y={-47} rotation={-6}>
        <Shaded
          d="M-36 0C-24-22 20-22 34 0C20 20-24 20-36 0Z"
          fill={palette.flame}
          lightOffset={[2, -4]}
        >
          <Stroke d="M-24 0Q0-4 22 0" color={shadeColor(palette.marigold)} width={2} />
        </Shaded>
      </Group>
      <Ant />
    </Group>
  );
}

/** Ants carry the harvest home, one grain at a time. */
export function AntCard() {
  return (
    <CardCanvas skyColors={[palette.marigold, '#FFE0A0', '#FFF4CF']}>
      <Sun x={300} y={140} />
      <Meadow horizonY={400} />
      <path
        d="M420 440C420 480 140 480 130 540C120 600 20 640-40 660V800H600V720C480 660 300 620 300 560C300 510 520 500 520 440Z"
        fill="#F0DCB0"
      />
      <Anthill x={456} y={446} scale={0.95} />
      <WheatStalks x={70} y={540} scale={1.9} rotation={-3} />
      <LoadedAnt x={306} y={506} scale={0.8} rotation={-8} />
      <LoadedAnt x={200} y={560} scale={1.15} rotation={-8} />
      <GrassTuft x={520} y={580} />
      <LoadedAnt x={330} y={744} scale={3.3} />
      <ForegroundLeaves x={-10} y={850} scale={0.7} />
    </CardCanvas>
  );
}
