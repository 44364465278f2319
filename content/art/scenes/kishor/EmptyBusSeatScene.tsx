import {
  Bench,
  Clip,
  Figure,
  Scene,
  SchoolBag,
  Stroke,
  buildRectPath,
  palette,
  repeatPath,
  shadeColor,
  tintColor,
} from '../../kit';
import { TreeLine } from '../../kit/backgrounds/landscapeParts';
import { Sky } from '../../kit/backgrounds/Sky';
import { sakshi } from './parts/characters';

export function EmptyBusSeatScene() {
  return (
    <Scene>
      <rect width={1200} height={900} fill={tintColor(palette.marigold, 0.62)} />
      <rect y={500} width={1200} height={260} fill={tintColor(palette.peacock, 0.55)} />
      <rect y={760} width={1200} height={140} fill={shadeColor(palette.steel, 0.2)} />
      <Clip d={repeatPath(3, (index) => buildRectPath(index * 390 + 40, 170, 340, 270, 40))}>
        <Sky timeOfDay="evening" sunPosition={[990, 290]} />
        <TreeLine y={440} />
      </Clip>
      <Stroke
        d={repeatPath(
          3,
          (index) =>
            `${buildRectPath(index * 390 + 40, 170, 340, 270, 40)}M${index * 390 + 40} 250h340`,
        )}
        color={palette.steel}
        width={12}
      />
      <Stroke
        d={repeatPath(5, (index) => `M${index * 240 + 120} 70v36l-24 40h48l-24 -40`)}
        color={palette.crimson}
        width={8}
      />
      <Stroke d="M0 70H1200" color={palette.steel} width={14} />
      <Bench x={600} y={840} scale={1.6} color={palette.indigo} />
      <Figure
        {...sakshi}
        x={440}
        y={850}
        scale={1.15}
        pose="sit"
        expression="sad"
        gaze={[-0.8, 0]}
      />
      <SchoolBag x={960} y={850} scale={0.95} />
    </Scene>
  );
}
