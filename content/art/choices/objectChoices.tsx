import type { ReactElement } from 'react';
import {
  Ball,
  Boulder,
  Bucket,
  Butterfly,
  Carton,
  Cat,
  Coin,
  Comb,
  Crayon,
  FoldedClothes,
  Group,
  Kite,
  LadduPlate,
  Leaf,
  Mango,
  MarigoldBush,
  Matka,
  MealPlate,
  MilkGlass,
  NationalFlag,
  NeemTree,
  OpenBook,
  Pinwheel,
  Puppy,
  SchoolBus,
  Shaded,
  Soap,
  Sparrow,
  Stroke,
  Tap,
  Toothbrush,
  Trophy,
  WaterDrop,
  buildEllipsePath,
  palette,
} from '../kit';
import { Globe, Shoe } from '../scenes/shishu/parts';

export const objectChoices: Record<string, ReactElement> = {
  coin: <Coin y={-40} scale={6.5} />,
  ball: <Ball scale={4.2} />,
  trophy: <Trophy scale={2.7} />,
  cat: <Cat scale={1.9} />,
  puppy: <Puppy scale={1.9} />,
  sparrow: <Sparrow scale={4.6} />,
  butterfly: <Butterfly y={-280} scale={7} />,
  crayon: <Crayon x={-70} y={-30} scale={4.8} rotation={20} />,
  book: <OpenBook y={-140} scale={2.3} />,
  carton: <Carton scale={2.2} />,
  milk: <MilkGlass scale={4.8} />,
  laddus: <LadduPlate scale={2.8} />,
  meal: <MealPlate y={-50} scale={3} />,
  soap: <Soap scale={4.4} />,
  comb: <Comb y={-130} scale={3.8} />,
  toothbrush: <Toothbrush x={-90} y={-170} scale={4} rotation={-24} />,
  'toy-bus': <SchoolBus scale={0.86} />,
  pinwheel: <Pinwheel scale={2.7} />,
  shoes: (
    <>
      <Shoe x={70} y={-110} scale={2.7} />
      <Shoe x={-60} scale={3} />
    </>
  ),
  clothes: <FoldedClothes scale={3.3} />,
  water: (
    <>
      <Bucket scale={1.9} />
      <Tap y={-360} scale={1.8} flow="stream" streamLength={68} />
    </>
  ),
  drops: (
    <>
      <Matka scale={1.9} />
      <WaterDrop y={-340} scale={1.2} />
      <WaterDrop y={-460} scale={1.2} />
    </>
  ),
  stones: <Boulder scale={2.8} />,
  leaves: (
    <>
      <Leaf y={-40} scale={4.2} />
      <Leaf y={-40} rotation={-55} scale={3} color={palette.leaf} />
      <Leaf y={-40} rotation={55} scale={3} color={palette.leaf} />
    </>
  ),
  flowers: <MarigoldBush scale={2.9} />,
  mango: <Mango scale={4.8} />,
  tree: <NeemTree scale={0.7} />,
  earth: <Globe y={-280} scale={2.3} />,
  sun: (
    <>
      <Group y={-290}>
        {[0, 45, 90, 135].map((rotation) => (
          <Group key={rotation} rotation={rotation}>
            <Stroke d="M0 -230V230" color={palette.marigold} width={26} />
          </Group>
        ))}
        <circle r={172} fill={palette.sky} />
        <Shaded d={buildEllipsePath(0, 0, 145)} fill={palette.marigold} />
      </Group>
    </>
  ),
  moon: (
    <>
      <circle cy={-280} r={250} fill={palette.indigo} />
      <Shaded d="M30 -450A172 172 0 1 0 160 -200A150 150 0 0 1 30 -450Z" fill={palette.flame} />
    </>
  ),
  flag: <NationalFlag x={-130} scale={1.7} poleHeight={300} />,
  kite: <Kite y={-340} scale={3.4} />,
};
