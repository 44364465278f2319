import {
  Figure,
  ForegroundLeaves,
  Market,
  Pinwheel,
  Scene,
  cast,
  palette,
  type Character,
} from '../../kit';

const lipsa: Character = {
  ...cast.chutki,
  skin: 'honey',
  outfitColors: { top: palette.peacock, bottom: palette.peacock, trim: palette.flame },
};

export function FairPinwheelScene() {
  return (
    <Scene>
      <Market goods="toysAndSweets" />
      <Figure
        {...cast.father}
        x={330}
        y={850}
        scale={0.92}
        pose="walk"
        expression="happy"
        gaze={[1, 0.5]}
        outfitColors={{ top: palette.terracotta }}
      />
      <Figure
        {...lipsa}
        x={710}
        y={850}
        scale={1.3}
        pose="holdPole"
        expression="laughing"
        poseOverrides={{ stance: 'running' }}
        heldProp={<Pinwheel y={30} rotation={26} scale={1.6} />}
      />
      <ForegroundLeaves x={1220} y={945} scale={0.85} mirrored />
    </Scene>
  );
}
