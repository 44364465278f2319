import {
  Figure,
  ForegroundLeaves,
  Hills,
  Scene,
  Shaded,
  Stroke,
  buildRectPath,
  cast,
  palette,
} from '../../kit';
import { uniformedWoman } from './parts/characters';

export function HillRunScene() {
  return (
    <Scene>
      <Hills timeOfDay="morning" />
      <Figure
        {...uniformedWoman}
        skin="wheat"
        outfit="salwarKameez"
        outfitColors={{ top: '#B8975A', bottom: '#96783F', trim: palette.crimson }}
        x={900}
        y={800}
        scale={0.92}
        facing="left"
        pose="wave"
        expression="happy"
        heldProp={
          <>
            <Stroke d="M-20 -40L30 -190M50 -40L36 -190" color={palette.wood} width={8} />
            <rect x={0} y={-72} width={56} height={36} fill={palette.cream} />
            <Shaded d={buildRectPath(-34, -52, 110, 86, 12)} fill={palette.crimson} />
            <Stroke d="M0 -24h44v30h-44Zl22 16l22 -16" color={palette.flame} width={3} />
          </>
        }
      />
      <Figure
        {...cast.imran}
        hair="tousled"
        outfit="tracksuit"
        x={420}
        y={856}
        scale={1.08}
        pose="run"
        expression="determined"
      />
      <ForegroundLeaves x={1230} y={950} mirrored scale={0.85} />
    </Scene>
  );
}
