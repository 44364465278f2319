import { Figure, Scene, Toothbrush, WashArea, cast, palette } from '../../kit';
import { WindowView } from '../../kit/backgrounds/interiorParts';

export function HostelBrushingScene() {
  return (
    <Scene>
      <WashArea>
        <WindowView x={90} y={80} width={250} height={150} timeOfDay="night" />
      </WashArea>
      <Figure
        {...cast.joel}
        hair="cropped"
        skin="amber"
        outfit="teeAndTrousers"
        x={940}
        y={870}
        scale={1.1}
        facing="left"
        pose="brushTeeth"
        expression="happy"
        heldProp={<Toothbrush mirrored hasPaste={false} />}
      />
      <Figure
        {...cast.joel}
        outfit="teeAndShorts"
        outfitColors={{ top: palette.crimson }}
        x={440}
        y={850}
        scale={1.04}
        pose="holdPole"
        expression="thoughtful"
        gaze={[1, 0]}
        heldProp={<Toothbrush rotation={-84} hasPaste={false} color={palette.saffron} />}
      />
    </Scene>
  );
}
