import { Figure, ForegroundLeaves, Sapling, Scene, cast, palette } from '../../kit';
import { MangroveCreek } from './parts/backgrounds';
import { uniformedWoman } from './parts/characters';
import { Tiger } from './parts/props';

export function MangroveTigerScene() {
  return (
    <Scene>
      <MangroveCreek />
      <Tiger x={980} y={516} scale={0.62} mirrored />
      <Figure
        {...uniformedWoman}
        hair="longBraid"
        x={250}
        y={846}
        scale={1}
        expression="calm"
        gaze={[1, 0]}
      />
      <Figure
        {...cast.joel}
        hair="sidePart"
        skin="amber"
        outfitColors={{ top: palette.crimson }}
        x={490}
        y={860}
        scale={0.98}
        pose="point"
        expression="surprised"
        gaze={[1, 0]}
      />
      <Sapling x={860} y={800} scale={0.6} />
      <Sapling x={990} y={830} scale={0.7} />
      <ForegroundLeaves x={1230} y={950} mirrored scale={0.85} />
    </Scene>
  );
}
