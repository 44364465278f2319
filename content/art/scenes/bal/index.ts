import type { StageScenes } from '../types';
import { AnthillRescueScene } from './AnthillRescueScene';
import { BookChainScene } from './BookChainScene';
import { BrickDribblingScene } from './BrickDribblingScene';
import { BucketPrankScene } from './BucketPrankScene';
import { CountingToTenScene } from './CountingToTenScene';
import { DoubleRainbowScene } from './DoubleRainbowScene';
import { FloodedHomeMemoryScene } from './FloodedHomeMemoryScene';
import { HillBirdWalkScene } from './HillBirdWalkScene';
import { HillSunriseScene } from './HillSunriseScene';
import { PosterDoubtScene } from './PosterDoubtScene';
import { PosterUnveilingScene } from './PosterUnveilingScene';
import { RainbowAdviceScene } from './RainbowAdviceScene';
import { TamarindShadeScene } from './TamarindShadeScene';
import { WatchingAntsScene } from './WatchingAntsScene';

export const balScenes: StageScenes = {
  'bal-truthful-speech-1': {
    picture: RainbowAdviceScene,
    video: [
      { scene: PosterUnveilingScene, paragraphIndex: 0 },
      { scene: PosterDoubtScene, paragraphIndex: 1 },
      { scene: RainbowAdviceScene, paragraphIndex: 2 },
      { scene: DoubleRainbowScene, paragraphIndex: 3 },
    ],
  },
  'bal-compassion-1': {
    picture: AnthillRescueScene,
    video: [
      { scene: BucketPrankScene, paragraphIndex: 0 },
      { scene: FloodedHomeMemoryScene, paragraphIndex: 1 },
      { scene: AnthillRescueScene, paragraphIndex: 2 },
      { scene: WatchingAntsScene, paragraphIndex: 3 },
    ],
  },
  'bal-respect-1': { picture: HillBirdWalkScene },
  'bal-cleanliness-1': { picture: HillSunriseScene },
  'bal-diligence-1': { picture: BrickDribblingScene },
  'bal-self-control-1': { picture: CountingToTenScene },
  'bal-nature-1': { picture: TamarindShadeScene },
  'bal-society-1': { picture: BookChainScene },
};
