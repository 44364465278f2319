import {
  Courtyard,
  Dhurrie,
  Figure,
  ForegroundLeaves,
  Matka,
  Scene,
  Slate,
  WaterDrop,
  cast,
  palette,
  type Character,
} from '../../kit';
import { gestures } from './parts';

const kayal: Character = {
  ...cast.meena,
  body: 'smallChild',
  outfit: 'frock',
  outfitColors: { top: palette.marigold, bottom: palette.peacock },
  footwear: 'barefoot',
};

export function LettersAndDropsScene() {
  return (
    <Scene>
      <Courtyard>
        <Matka x={180} y={720} scale={1.1} />
        <WaterDrop x={180} y={190} scale={0.55} />
        <WaterDrop x={180} y={330} scale={0.55} />
        <WaterDrop x={180} y={480} scale={0.55} />
      </Courtyard>
      <Dhurrie x={700} y={820} scale={1.15} color={palette.terracotta} />
      <Figure
        {...kayal}
        x={470}
        y={826}
        scale={1.35}
        pose="holdUp"
        expression="happy"
        gaze={[1, -0.3]}
        poseOverrides={gestures.seatedOnFloor}
        heldProp={<Slate x={40} scale={1.1} />}
      />
      <Figure
        {...cast.grandmother}
        skin="umber"
        x={940}
        y={826}
        scale={1.15}
        facing="left"
        footwear="barefoot"
        pose="sitCrossLegged"
        expression="happy"
        gaze={[1, 0.6]}
        outfitColors={{ top: palette.crimson, bottom: palette.indigo }}
      />
      <ForegroundLeaves x={-10} y={940} scale={0.85} />
    </Scene>
  );
}
