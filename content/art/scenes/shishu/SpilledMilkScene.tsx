import {
  Cat,
  Figure,
  ForegroundLeaves,
  Kitchen,
  Scene,
  SpilledMilk,
  Towel,
  cast,
  palette,
  type Character,
} from '../../kit';

const meenu: Character = {
  ...cast.chutki,
  skin: 'umber',
  outfitColors: { top: palette.leaf, bottom: palette.crimson, trim: palette.flame },
  footwear: 'barefoot',
};

export function SpilledMilkScene() {
  return (
    <Scene>
      <Kitchen />
      <Figure
        {...cast.cook}
        skin="umber"
        x={960}
        y={840}
        scale={0.97}
        facing="left"
        footwear="barefoot"
        pose="explain"
        expression="surprised"
        gaze={[1, 0.5]}
      />
      <Figure
        {...meenu}
        x={270}
        y={830}
        scale={1.3}
        pose="handOnHeart"
        expression="worried"
        gaze={[1, -0.5]}
        heldProp={<Towel scale={0.7} y={-4} color={palette.marigold} />}
      />
      <Cat x={690} y={800} mirrored scale={0.95} />
      <SpilledMilk x={530} y={836} scale={1.25} />
      <ForegroundLeaves x={-10} y={940} scale={0.85} />
    </Scene>
  );
}
