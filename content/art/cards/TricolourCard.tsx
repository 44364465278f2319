import { Figure, Kite, NationalFlag, cast, palette } from '../kit';
import { CardCanvas, Meadow, Sun } from './parts';

/** Three children stand together under the national flag. */
export function TricolourCard() {
  return (
    <CardCanvas skyColors={['#6FB8E0', palette.sky, '#FFF4CF']}>
      <Sun x={90} y={110} scale={0.7} />
      <Kite x={70} y={250} scale={0.5} rotation={-12} />
      <Meadow horizonY={570} />
      <NationalFlag x={222} y={630} scale={1.25} poleHeight={440} />
      <Figure
        {...cast.jeet}
        x={112}
        y={742}
        scale={0.76}
        pose="stand"
        expression="happy"
        gaze={[0.5, -0.7]}
      />
      <Figure
        {...cast.zoya}
        x={500}
        y={742}
        scale={0.68}
        facing="left"
        pose="stand"
        expression="happy"
        gaze={[0.5, -0.7]}
      />
      <Figure {...cast.chutki} x={330} y={766} scale={0.74} pose="cheer" expression="laughing" />
    </CardCanvas>
  );
}
