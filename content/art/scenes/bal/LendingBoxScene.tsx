import {
  BookRow,
  Carton,
  Courtyard,
  Figure,
  ForegroundLeaves,
  GrainSack,
  HeldBook,
  Scene,
  cast,
  palette,
} from '../../kit';
import { balCast } from './parts/balCast';

export function LendingBoxScene() {
  return (
    <Scene>
      <Courtyard timeOfDay="day">
        <GrainSack x={70} y={700} />
        <GrainSack x={190} y={690} scale={0.9} />
      </Courtyard>
      <Figure
        {...cast.jeetGrandfather}
        hairAccentColor={palette.saffron}
        outfitColors={{ top: palette.peacock }}
        x={990}
        y={800}
        scale={0.94}
        facing="left"
        pose="crossArms"
        expression="calm"
        gaze={[1, 0.5]}
      />
      <Figure
        {...balCast.simran}
        x={300}
        y={850}
        scale={1.16}
        pose="offer"
        expression="happy"
        gaze={[1, 0.3]}
        heldProp={<HeldBook x={24} scale={0.85} />}
      />
      <Figure
        {...cast.chutki}
        x={730}
        y={850}
        scale={1.04}
        facing="left"
        pose="offer"
        expression="laughing"
      />
      <Carton x={540} y={876} scale={0.95}>
        <BookRow x={-10} y={-76} scale={1.1} />
      </Carton>
      <ForegroundLeaves x={1230} y={970} mirrored scale={0.7} />
    </Scene>
  );
}
