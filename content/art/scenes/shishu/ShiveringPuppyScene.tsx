import { Figure, ForegroundLeaves, Hills, Puddle, Rain, Scene, Umbrella, palette } from '../../kit';
import { MotionArcs, WetPuppy, storyCast } from './parts';

export function ShiveringPuppyScene() {
  return (
    <Scene>
      <Hills hasSnow={false} timeOfDay="overcast">
        <Puddle x={790} y={820} scale={1.9} />
        <Rain />
      </Hills>
      <Figure
        {...storyCast.daphi}
        x={300}
        y={830}
        scale={1.15}
        pose="holdPole"
        expression="worried"
        gaze={[1, 0.6]}
        heldProp={<Umbrella rotation={2} scale={1.2} shaftLength={310} />}
      />
      <WetPuppy x={810} y={820} scale={1.1} mirrored />
      <MotionArcs x={960} y={680} scale={0.7} color={palette.cream} />
      <MotionArcs x={670} y={690} scale={0.7} mirrored color={palette.cream} />

      <ForegroundLeaves x={1220} y={945} scale={0.85} mirrored />
    </Scene>
  );
}
