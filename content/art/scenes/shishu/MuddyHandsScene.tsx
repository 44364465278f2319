import {
  Bucket,
  Courtyard,
  Figure,
  ForegroundLeaves,
  Scene,
  Soap,
  SoapFoam,
  Stroke,
  Tap,
  cast,
  palette,
  type Character,
} from '../../kit';
import { FritterPlate, MudBoat, MudSpots } from './parts';

const appu: Character = { ...cast.kiran, body: 'smallChild', footwear: 'barefoot' };

const ammoomma: Character = {
  ...cast.grandmother,
  skin: 'umber',
  outfitColors: { top: palette.leaf, bottom: palette.cream, trim: palette.marigold },
};

export function MuddyHandsScene() {
  return (
    <Scene>
      <Courtyard timeOfDay="day" />
      <Figure
        {...ammoomma}
        x={960}
        y={836}
        scale={0.98}
        facing="left"
        pose="offer"
        expression="laughing"
        heldProp={<FritterPlate />}
      />
      <Stroke d="M630 810V440" color={palette.wood} width={24} />
      <Bucket x={515} y={846} scale={1.05} color={palette.indigo} />
      <Figure
        {...appu}
        x={370}
        y={830}
        scale={1.4}
        pose="offer"
        expression="happy"
        gaze={[1, 0.8]}
      />
      <Tap x={520} y={510} mirrored scale={1.3} flow="stream" streamLength={160} />
      <SoapFoam x={490} y={566} scale={0.9} />
      <MudSpots x={350} y={770} scale={0.7} />
      <Soap x={690} y={850} scale={0.8} />
      <MudBoat x={110} y={780} />
      <MudBoat x={210} y={850} />
      <ForegroundLeaves x={1220} y={945} scale={0.85} mirrored />
    </Scene>
  );
}
