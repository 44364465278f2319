import {
  Figure,
  Goat,
  Group,
  Matka,
  NeemTree,
  Sapling,
  Scene,
  SoilMound,
  cast,
  palette,
  tintColor,
} from '../../kit';
import { EarthGround } from '../../kit/backgrounds/ground';
import { Cottage } from '../../kit/backgrounds/landscapeParts';
import { Sky } from '../../kit/backgrounds/Sky';

export function SummerSaplingsScene() {
  return (
    <Scene>
      <Sky timeOfDay="day" sunPosition={[860, 150]} />
      <path
        d="M0 520Q160 380 340 490Q520 400 720 500Q960 370 1200 500V620H0Z"
        fill={tintColor(palette.clay, 0.6)}
      />
      <Cottage x={1040} y={590} scale={1.1} />
      <EarthGround top={580} color="#F0D19A" />
      <NeemTree x={140} y={690} />
      <Goat x={180} y={770} scale={0.62} />
      {[
        [740, 700, 0.65],
        [930, 690, 0.6],
        [1100, 720, 0.65],
        [810, 850, 1.15],
        [1040, 856, 1.05],
      ].map(([x, y, scale]) => (
        <Group key={x} x={x} y={y} scale={scale}>
          <SoilMound scale={0.7} />
          <Sapling y={-16} />
        </Group>
      ))}
      <Figure
        {...cast.kavya}
        skin="honey"
        outfitColors={{ top: palette.crimson, bottom: palette.indigo, trim: palette.marigold }}
        x={500}
        y={856}
        scale={1.08}
        pose="carry"
        expression="calm"
        gaze={[1, 0.6]}
        heldProp={<Matka x={8} y={4} scale={0.82} />}
      />
    </Scene>
  );
}
