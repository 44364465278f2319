import {
  Chair,
  CookingPot,
  Desk,
  Figure,
  LadduPlate,
  Lantern,
  MealPlate,
  Pandal,
  Scene,
  cast,
  palette,
} from '../../kit';

export function WeddingGuestScene() {
  return (
    <Scene>
      <Pandal color={palette.crimson}>
        <Lantern x={620} y={170} scale={0.8} cordLength={220} color={palette.marigold} />
        <Desk x={170} y={740} scale={0.85} width={400} />
        <CookingPot x={90} y={580} scale={0.75} />
        <LadduPlate x={220} y={584} scale={0.75} />
      </Pandal>
      <Figure
        {...cast.kavya}
        skin="wheat"
        outfitColors={{ top: palette.peacock, trim: palette.marigold }}
        accessories={['jhumka', 'bindi']}
        x={450}
        y={850}
        scale={1.08}
        pose="offer"
        expression="calm"
        gaze={[1, 0.4]}
        heldProp={<MealPlate x={14} scale={0.85} />}
      />
      <Figure
        {...cast.grandmother}
        skin="amber"
        hairColor="white"
        outfitColors={{ top: palette.terracotta, bottom: palette.sand, trim: palette.terracotta }}
        x={900}
        y={850}
        scale={1.05}
        facing="left"
        pose="offer"
        poseOverrides={{ stance: 'seated' }}
        seat={<Chair />}
        expression="happy"
        gaze={[1, -0.3]}
      />
    </Scene>
  );
}
