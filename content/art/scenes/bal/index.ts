import type { StageScenes } from '../types';
import { AnthillRescueScene } from './AnthillRescueScene';
import { BookChainScene } from './BookChainScene';
import { BrickDribblingScene } from './BrickDribblingScene';
import { BucketPrankScene } from './BucketPrankScene';
import { CaringForMotherScene } from './CaringForMotherScene';
import { CountingToTenScene } from './CountingToTenScene';
import { DoubleRainbowScene } from './DoubleRainbowScene';
import { ElbowSneezeScene } from './ElbowSneezeScene';
import { FerryReadingScene } from './FerryReadingScene';
import { FloodedHomeMemoryScene } from './FloodedHomeMemoryScene';
import { HillBirdWalkScene } from './HillBirdWalkScene';
import { HillSunriseScene } from './HillSunriseScene';
import { LendingBoxScene } from './LendingBoxScene';
import { MatchingBoxesScene } from './MatchingBoxesScene';
import { MealtimeClockScene } from './MealtimeClockScene';
import { MintPickingScene } from './MintPickingScene';
import { NicknameApologyScene } from './NicknameApologyScene';
import { PosterDoubtScene } from './PosterDoubtScene';
import { PosterUnveilingScene } from './PosterUnveilingScene';
import { RainbowAdviceScene } from './RainbowAdviceScene';
import { RainwaterDrumScene } from './RainwaterDrumScene';
import { SharedTheplasScene } from './SharedTheplasScene';
import { SoakedBookConfessionScene } from './SoakedBookConfessionScene';
import { TamarindShadeScene } from './TamarindShadeScene';
import { TeachersDayLetterScene } from './TeachersDayLetterScene';
import { ThankingCookScene } from './ThankingCookScene';
import { TortoiseTimeScene } from './TortoiseTimeScene';
import { TrainSweetsScene } from './TrainSweetsScene';
import { WatchingAntsScene } from './WatchingAntsScene';
import { WindmillModelScene } from './WindmillModelScene';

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
  'bal-truthful-speech-2': { picture: ThankingCookScene },
  'bal-truthful-speech-3': { picture: SoakedBookConfessionScene },
  'bal-compassion-1': {
    picture: AnthillRescueScene,
    video: [
      { scene: BucketPrankScene, paragraphIndex: 0 },
      { scene: FloodedHomeMemoryScene, paragraphIndex: 1 },
      { scene: AnthillRescueScene, paragraphIndex: 2 },
      { scene: WatchingAntsScene, paragraphIndex: 3 },
    ],
  },
  'bal-compassion-2': { picture: SharedTheplasScene },
  'bal-compassion-3': { picture: NicknameApologyScene },
  'bal-respect-1': { picture: HillBirdWalkScene },
  'bal-respect-2': { picture: TeachersDayLetterScene },
  'bal-respect-3': { picture: CaringForMotherScene },
  'bal-cleanliness-1': { picture: HillSunriseScene },
  'bal-cleanliness-2': { picture: ElbowSneezeScene },
  'bal-cleanliness-3': { picture: MealtimeClockScene },
  'bal-diligence-1': { picture: BrickDribblingScene },
  'bal-diligence-2': { picture: WindmillModelScene },
  'bal-diligence-3': { picture: FerryReadingScene },
  'bal-self-control-1': { picture: CountingToTenScene },
  'bal-self-control-2': { picture: MatchingBoxesScene },
  'bal-self-control-3': { picture: TortoiseTimeScene },
  'bal-nature-1': { picture: TamarindShadeScene },
  'bal-nature-2': { picture: RainwaterDrumScene },
  'bal-nature-3': { picture: MintPickingScene },
  'bal-society-1': { picture: BookChainScene },
  'bal-society-2': { picture: TrainSweetsScene },
  'bal-society-3': { picture: LendingBoxScene },
};
