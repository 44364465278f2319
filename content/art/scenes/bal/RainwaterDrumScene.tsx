import {
  FarmField,
  Figure,
  ForegroundLeaves,
  Puddle,
  Rain,
  Scene,
  Shaded,
  Stroke,
  buildRectPath,
  cast,
  palette,
} from '../../kit';
import { TiledRoof } from '../../kit/backgrounds/architecture';
import { balCast } from './parts/balCast';
import { RainDrum } from './parts/outdoorProps';

export function RainwaterDrumScene() {
  return (
    <Scene>
      <FarmField timeOfDay="overcast">
        <Rain />
      </FarmField>
      <Shaded d={buildRectPath(1010, 180, 220, 640)} fill={palette.sand} />
      <rect x={1010} y={720} width={190} height={100} fill={palette.clay} />
      <TiledRoof x={950} y={200} tileCount={10} />
      <Stroke d="M1200 214H940L900 250V400" color="#8794A8" width={26} />
      <Stroke d="M900 420V580" color={palette.water} width={16} />
      <RainDrum x={900} y={846} scale={1.05} />
      <Puddle x={720} y={870} scale={0.8} />
      <Figure
        {...cast.shopkeeper}
        body="elder"
        hairColor="white"
        outfitColors={{ top: palette.marigold }}
        x={240}
        y={836}
        scale={1.02}
        pose="crossArms"
        expression="laughing"
      />
      <Figure
        {...balCast.nila}
        x={580}
        y={850}
        scale={1.1}
        pose="cheer"
        expression="happy"
        gaze={[1, -0.4]}
      />
      <ForegroundLeaves x={-30} y={980} scale={0.7} />
    </Scene>
  );
}
