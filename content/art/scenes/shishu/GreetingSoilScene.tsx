import {
  FarmField,
  Figure,
  ForegroundLeaves,
  GrainSack,
  Scene,
  SoilMound,
  cast,
  palette,
  type Character,
} from '../../kit';
import { gestures } from './parts';

const sukmati: Character = {
  ...cast.meena,
  hair: 'ponytail',
  outfit: 'frock',
  outfitColors: { top: palette.crimson, bottom: palette.marigold },
  footwear: 'barefoot',
};

export function GreetingSoilScene() {
  return (
    <Scene>
      <FarmField crop="seedlings" timeOfDay="morning" />
      <SoilMound x={580} y={836} scale={1.7} />
      <Figure
        {...sukmati}
        x={320}
        y={830}
        scale={1.3}
        pose="kneel"
        gaze={[1, 0.8]}
        poseOverrides={gestures.reachDown}
      />
      <Figure
        {...cast.grandmother}
        skin="umber"
        x={900}
        y={830}
        scale={1.12}
        facing="left"
        footwear="barefoot"
        pose="namaste"
        expression="peaceful"
        poseOverrides={gestures.kneeling}
        outfitColors={{ top: palette.crimson, bottom: palette.leaf }}
      />
      <GrainSack x={90} y={760} scale={0.8} />
      <ForegroundLeaves x={1220} y={945} scale={0.85} mirrored />
    </Scene>
  );
}
