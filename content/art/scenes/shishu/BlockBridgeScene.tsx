import {
  Figure,
  ForegroundLeaves,
  Group,
  HomeRoom,
  PottedPlant,
  Scene,
  Stroke,
  palette,
} from '../../kit';
import { Floating, ToyBlock, storyCast } from './parts';

export function BlockBridgeScene() {
  return (
    <Scene>
      <HomeRoom dadoColor="#E7A58F" windowX={600} curtainColor={palette.marigold}>
        <PottedPlant x={1120} y={690} />
      </HomeRoom>
      <Group x={610} y={850} scale={1.25}>
        {[-100, 100].map((x) => (
          <Group key={x} x={x}>
            <ToyBlock />
            <Floating>
              <ToyBlock y={-64} color={palette.indigo} />
              <ToyBlock y={-114} color={palette.marigold} />
            </Floating>
          </Group>
        ))}
        <Stroke d="M-150 -57H150" color={palette.wood} width={14} />
        <Stroke
          d="M-100 -160Q0 -60 100 -160M-50 -122V-64M0 -110V-64M50 -122V-64"
          color={palette.peacock}
          width={6}
        />
      </Group>
      <Figure
        {...storyCast.mishti}
        x={215}
        y={826}
        scale={1.3}
        pose="kneel"
        expression="laughing"
      />
      <Figure
        {...storyCast.babai}
        x={985}
        y={826}
        scale={1.25}
        facing="left"
        pose="kneel"
        expression="happy"
        heldProp={<ToyBlock color={palette.peacock} />}
      />
      <ForegroundLeaves x={1220} y={945} scale={0.85} mirrored />
    </Scene>
  );
}
