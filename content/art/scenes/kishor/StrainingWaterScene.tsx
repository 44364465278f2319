import {
  Figure,
  Kitchen,
  Lota,
  Matka,
  Mudha,
  Scene,
  Shaded,
  Stroke,
  cast,
  palette,
} from '../../kit';

export function StrainingWaterScene() {
  return (
    <Scene>
      <Kitchen />
      <Figure
        {...cast.zoyaMother}
        x={900}
        y={846}
        scale={1.02}
        facing="left"
        pose="explain"
        expression="calm"
        gaze={[1, 0.7]}
      />
      <Mudha x={610} y={856} scale={1.25} />
      <Matka x={610} y={712} scale={1.05} />
      <Shaded
        d="M570 560Q610 546 650 560L672 616L636 602L610 624L584 602L548 616Z"
        fill="#FFFFFF"
        lightOffset={[4, -3]}
      />
      <Stroke d="M572 462Q606 480 610 558" color={palette.water} width={11} />
      <Figure
        {...cast.zoya}
        hairAccentColor={palette.marigold}
        outfitColors={{ top: palette.indigo }}
        x={350}
        y={850}
        scale={1.06}
        pose="offer"
        expression="calm"
        gaze={[1, 0.9]}
        heldProp={<Lota x={-6} y={-44} rotation={96} scale={0.95} />}
      />
    </Scene>
  );
}
