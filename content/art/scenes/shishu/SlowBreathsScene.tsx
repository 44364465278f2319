import { Figure, ForegroundLeaves, HomeRoom, PottedPlant, Scene, palette } from '../../kit';
import { MotionArcs, ScatteredBlocks, storyCast } from './parts';

export function SlowBreathsScene() {
  return (
    <Scene>
      <HomeRoom dadoColor="#E7A58F" windowX={600} curtainColor={palette.marigold}>
        <PottedPlant x={1120} y={690} />
      </HomeRoom>
      <Figure
        {...storyCast.mishti}
        x={330}
        y={820}
        scale={1.4}
        pose="sitCrossLegged"
        expression="peaceful"
      />
      <MotionArcs x={490} y={550} color={palette.peacock} />
      <Figure
        {...storyCast.babai}
        x={960}
        y={820}
        scale={1.2}
        facing="left"
        pose="sitCrossLegged"
        expression="worried"
      />
      <ScatteredBlocks x={670} y={836} scale={1.35} />
      <ForegroundLeaves x={-10} y={940} scale={0.85} />
    </Scene>
  );
}
