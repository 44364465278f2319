import { Figure, ForegroundLeaves, HomeRoom, PottedPlant, Scene, palette } from '../../kit';
import { ScatteredBlocks, storyCast } from './parts';

export function FallenTowerScene() {
  return (
    <Scene>
      <HomeRoom dadoColor="#E7A58F" windowX={600} curtainColor={palette.marigold}>
        <PottedPlant x={1120} y={690} />
      </HomeRoom>
      <Figure
        {...storyCast.mishti}
        x={300}
        y={846}
        scale={1.25}
        pose="clenchFists"
        expression="angry"
      />
      <Figure
        {...storyCast.babai}
        x={930}
        y={836}
        scale={1.1}
        facing="left"
        expression="surprised"
        gaze={[1, 0.8]}
      />
      <ScatteredBlocks x={620} y={830} scale={1.5} />
      <ForegroundLeaves x={-10} y={940} scale={0.85} />
    </Scene>
  );
}
