import {
  BlockTower,
  Figure,
  ForegroundLeaves,
  HomeRoom,
  PottedPlant,
  Scene,
  palette,
} from '../../kit';
import { ToyBlock, storyCast } from './parts';

export function TallTowerScene() {
  return (
    <Scene>
      <HomeRoom dadoColor="#E7A58F" windowX={600} curtainColor={palette.marigold}>
        <PottedPlant x={1120} y={690} />
      </HomeRoom>
      <Figure
        {...storyCast.mishti}
        x={260}
        y={836}
        scale={1.35}
        pose="kneel"
        expression="happy"
        heldProp={<ToyBlock color={palette.marigold} />}
      />
      <BlockTower x={630} y={846} scale={1.7} />
      <Figure
        {...storyCast.babai}
        x={950}
        y={836}
        scale={1.1}
        facing="left"
        pose="run"
        expression="shouting"
      />
      <ForegroundLeaves x={-10} y={940} scale={0.85} />
    </Scene>
  );
}
