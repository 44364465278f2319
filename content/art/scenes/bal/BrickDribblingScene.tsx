import {
  ContactShadow,
  FarmField,
  Figure,
  ForegroundLeaves,
  Goat,
  Group,
  HockeyStick,
  Scene,
  Shaded,
  palette,
} from '../../kit';
import { balCast } from './parts/balCast';
import { Brick } from './parts/outdoorProps';

export function BrickDribblingScene() {
  return (
    <Scene>
      <FarmField timeOfDay="evening" crop="seedlings">
        <Goat x={1010} y={735} scale={0.85} mirrored />
      </FarmField>
      <Brick x={150} y={850} />
      <Brick x={760} y={810} />
      <Brick x={900} y={866} />
      <Brick x={1090} y={846} />
      <Figure
        {...balCast.salomi}
        x={420}
        y={846}
        scale={1.26}
        pose="sweep"
        expression="determined"
        gaze={[1, 0.8]}
        heldProp={
          <Group rotation={-24} x={-16} y={-36}>
            <HockeyStick y={350} scale={1.4} />
          </Group>
        }
      />
      <Group x={730} y={866}>
        <ContactShadow radius={22} />
        <Shaded d="M-22 -22a22 22 0 1 0 44 0a22 22 0 1 0 -44 0Z" fill={palette.cream} />
      </Group>
      <ForegroundLeaves x={-30} y={980} scale={0.7} />
    </Scene>
  );
}
