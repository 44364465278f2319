import { Glow, Shaded, Stroke, Tortoise, palette } from '../kit';
import { CardCanvas, Moon, StarField } from './parts';
import { LilyPad, Lotus, Pond, Reeds } from './pondParts';

const FIREFLIES = [
  [90, 330],
  [170, 270],
  [520, 300],
  [470, 690],
  [60, 520],
];

/** The tortoise, the Gita's image of self-control, rests by still water. */
export function TortoiseCard() {
  return (
    <CardCanvas skyColors={['#1B2460', '#3F4A9E', '#9A8CCB']}>
      <StarField bottom={380} />
      <circle cx={290} cy={170} r={66} fill="#303B82" />
      <Moon x={290} y={170} scale={1.7} />
      <path d="M0 400Q110 310 250 400Q330 420 400 386Q510 320 600 380V500H0Z" fill="#3A4690" />
      <path d="M0 450Q160 410 320 450T600 436V500H0Z" fill="#27346F" />
      <Pond top={480} farColor="#4F62AE" nearColor="#16305E" />
      <Glow x={300} y={470} radius={280} color="#FFF4CF" opacity={0.3} />
      <ellipse cx={300} cy={664} rx={262} ry={30} fill={palette.cream} opacity={0.14} />
      <Shaded
        d="M70 660C74 590 130 552 230 550H370C470 552 524 596 530 660Q300 692 70 660Z"
        fill="#9C98B8"
        lightOffset={[14, -12]}
      >
        <Stroke d="M420 600Q462 606 482 630M130 626Q144 604 176 598" color="#BDB9D2" width={7} />
      </Shaded>
      <Tortoise x={276} y={574} scale={1.95} />
      <LilyPad x={150} y={742} scale={0.85} color="#3F8A62" />
      <Lotus x={146} y={740} scale={0.42} />
      <Reeds x={566} y={820} scale={0.8} color="#2A8A78" mirrored />
      {FIREFLIES.map(([x, y]) => (
        <g key={x}>
          <Glow x={x} y={y} radius={26} opacity={0.8} />
          <circle cx={x} cy={y} r={4} fill={palette.flame} />
        </g>
      ))}
    </CardCanvas>
  );
}
