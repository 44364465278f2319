import {
  FarmField,
  Figure,
  ForegroundLeaves,
  Group,
  Scene,
  Slate,
  Stroke,
  Trophy,
  cast,
  palette,
} from '../../kit';
import { Cottage } from '../../kit/backgrounds/landscapeParts';
import { schoolgirl } from './parts/characters';

export function FirstTeacherScene() {
  return (
    <Scene>
      <FarmField timeOfDay="evening">
        <Cottage x={120} y={730} scale={2.6} />
      </FarmField>
      <Figure
        {...schoolgirl}
        skin="umber"
        hairAccentColor={palette.crimson}
        x={480}
        y={850}
        scale={1.04}
        pose="offer"
        expression="calm"
        gaze={[1, -0.2]}
        heldProp={<Trophy x={14} scale={0.72} />}
      />
      <Figure
        {...cast.cook}
        skin="umber"
        hair="bun"
        outfitColors={{ top: palette.crimson, bottom: palette.rose, trim: palette.cream }}
        x={950}
        y={850}
        facing="left"
        pose="handOnHeart"
        expression="happy"
        gaze={[1, 0.3]}
      />
      <Group x={130}>
        <ellipse cx={580} cy={850} rx={110} ry={26} fill={palette.sand} />
        <Stroke
          d="M548 838q30 -4 8 10q30 8 -8 14M566 848h34M600 836v28M588 836h30"
          color={palette.wood}
        />
      </Group>
      <Slate x={270} y={742} scale={0.8} />
      <ForegroundLeaves x={-20} y={950} scale={0.85} />
    </Scene>
  );
}
