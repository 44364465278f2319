import { Anthill, Bucket, FarmField, Figure, ForegroundLeaves, Scene, palette } from '../../kit';
import { balCast } from './parts/balCast';

export function BucketPrankScene() {
  return (
    <Scene>
      <FarmField />
      <Anthill x={960} y={840} scale={1.2} />
      <Figure {...balCast.sukra} x={260} y={820} scale={1.06} pose="run" expression="happy" />
      <Figure
        {...balCast.mangal}
        x={610}
        y={850}
        scale={1.16}
        pose="carry"
        expression="laughing"
        heldProp={<Bucket x={14} y={30} scale={0.85} color={palette.indigo} />}
      />
      <ForegroundLeaves x={-20} y={960} scale={0.8} />
    </Scene>
  );
}
