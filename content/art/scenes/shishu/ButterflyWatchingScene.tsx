import {
  Butterfly,
  DottedStroke,
  Figure,
  ForegroundLeaves,
  Garden,
  MarigoldBush,
  PottedPlant,
  Scene,
  cast,
  palette,
  type Character,
} from '../../kit';

const kabir: Character = {
  ...cast.golu,
  hair: 'cropped',
  outfit: 'kurta',
  outfitColors: { top: palette.leaf },
  footwear: 'barefoot',
};

export function ButterflyWatchingScene() {
  return (
    <Scene>
      <Garden>
        <PottedPlant x={70} y={690} />
      </Garden>
      <Figure
        {...cast.zoya}
        x={240}
        y={790}
        scale={1.15}
        footwear="barefoot"
        pose="sitCrossLegged"
        gaze={[1, 0.3]}
      />
      <Figure
        {...kabir}
        x={530}
        y={836}
        scale={1.35}
        pose="sitCrossLegged"
        expression="happy"
        gaze={[1, 0.3]}
      />
      <MarigoldBush x={920} y={840} scale={1.9} />
      <Butterfly x={880} y={580} scale={2} rotation={-14} color={palette.crimson} />
      <DottedStroke
        d="M950 530Q1060 460 980 420Q920 380 1020 320"
        color={palette.cream}
        width={7}
      />
      <ForegroundLeaves x={-10} y={940} scale={0.85} />
    </Scene>
  );
}
