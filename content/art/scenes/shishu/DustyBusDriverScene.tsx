import {
  Figure,
  ForegroundLeaves,
  Scene,
  SchoolBus,
  Towel,
  WashArea,
  cast,
  palette,
  type Character,
} from '../../kit';
import { MudSpots } from './parts';

const cyrus: Character = {
  body: 'child',
  skin: 'wheat',
  hair: 'curly',
  hairColor: 'brown',
  outfit: 'teeAndShorts',
  outfitColors: { top: palette.water, bottom: palette.crimson },
  footwear: 'barefoot',
};

export function DustyBusDriverScene() {
  return (
    <Scene>
      <WashArea />
      <Figure
        {...cast.grandfather}
        skin="wheat"
        x={1010}
        y={846}
        scale={1}
        facing="left"
        pose="holdPole"
        expression="happy"
        gaze={[1, 0.5]}
        outfit="shirtAndTrousers"
        outfitColors={{ top: palette.indigo }}
        heldProp={<Towel y={-6} scale={0.85} color={palette.rose} />}
      />
      <Figure
        {...cyrus}
        x={390}
        y={850}
        scale={1.15}
        pose="offer"
        expression="surprised"
        gaze={[0.3, 1]}
        heldProp={<SchoolBus x={20} scale={0.32} />}
      />
      <MudSpots x={415} y={756} scale={0.85} />
      <MudSpots x={358} y={766} scale={0.8} />
      <MudSpots x={380} y={610} />
      <MudSpots x={360} y={424} scale={0.6} />
      <ForegroundLeaves x={-10} y={940} scale={0.85} />
    </Scene>
  );
}
