import {
  Figure,
  ForegroundLeaves,
  HeldBook,
  Microphone,
  Playground,
  Scene,
  cast,
  palette,
} from '../../kit';
import { schoolgirl } from './parts/characters';

export function SharedSongScene() {
  return (
    <Scene>
      <Playground layout="assembly" timeOfDay="morning" />
      <Figure
        {...cast.imran}
        skin="amber"
        x={230}
        y={846}
        scale={0.98}
        pose="read"
        heldProp={<HeldBook color={palette.leaf} />}
        expression="happy"
      />
      <Figure
        {...schoolgirl}
        skin="honey"
        eyeShape="almond"
        x={820}
        y={846}
        scale={0.93}
        facing="left"
        pose="read"
        expression="happy"
        heldProp={<HeldBook color={palette.saffron} />}
      />
      <Figure
        {...cast.pema}
        outfit="wrapSkirt"
        outfitColors={{ top: palette.cream }}
        x={490}
        y={860}
        scale={1.02}
        expression="laughing"
      />
      <Microphone x={640} y={866} height={420} />
      <ForegroundLeaves x={1230} y={950} mirrored scale={0.85} />
    </Scene>
  );
}
