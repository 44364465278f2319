import {
  Classroom,
  Dhurrie,
  DottedStroke,
  Figure,
  ForegroundLeaves,
  MealPlate,
  Plate,
  Scene,
  Shaded,
  Tiffin,
  cast,
  palette,
  type Character,
} from '../../kit';
import { gestures } from './parts';

const ishaan: Character = {
  ...cast.arjun,
  skin: 'amber',
  outfit: 'uniformShorts',
  footwear: 'barefoot',
};

const mawii: Character = {
  ...cast.tara,
  eyeShape: 'almond',
  hair: 'ponytail',
  footwear: 'barefoot',
};

export function SharedMatScene() {
  return (
    <Scene>
      <Classroom />
      <Dhurrie x={600} y={820} scale={1.3} color={palette.peacock} />
      <Figure
        {...ishaan}
        x={340}
        y={820}
        scale={1.35}
        pose="offer"
        expression="happy"
        poseOverrides={gestures.seatedOnFloor}
        heldProp={
          <Plate x={14} scale={0.8}>
            <Shaded d="M-62 -20Q0 -100 62 -20Q0 -6 -62 -20Z" fill={palette.flame}>
              <DottedStroke d="M-34 -30L0 -46L36 -28" color={palette.leaf} width={7} />
            </Shaded>
          </Plate>
        }
      />
      <Figure
        {...mawii}
        x={860}
        y={820}
        scale={1.35}
        facing="left"
        pose="offer"
        expression="laughing"
        poseOverrides={gestures.seatedOnFloor}
        heldProp={<MealPlate x={14} scale={0.8} />}
      />
      <Tiffin x={550} y={856} />
      <Tiffin x={650} y={856} />
      <ForegroundLeaves x={1220} y={945} scale={0.85} mirrored />
    </Scene>
  );
}
