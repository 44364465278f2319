import type { StageScenes } from '../types';
import { BirthdayWishScene } from './BirthdayWishScene';
import { BlockBridgeScene } from './BlockBridgeScene';
import { ButterflyWatchingScene } from './ButterflyWatchingScene';
import { DustyBusDriverScene } from './DustyBusDriverScene';
import { EnoughJalebisScene } from './EnoughJalebisScene';
import { FairPinwheelScene } from './FairPinwheelScene';
import { FallenTowerScene } from './FallenTowerScene';
import { FirstBicycleRideScene } from './FirstBicycleRideScene';
import { FoldingClothesScene } from './FoldingClothesScene';
import { GreetingSoilScene } from './GreetingSoilScene';
import { LettersAndDropsScene } from './LettersAndDropsScene';
import { LudoConfessionScene } from './LudoConfessionScene';
import { MorningPalmsScene } from './MorningPalmsScene';
import { MuddyHandsScene } from './MuddyHandsScene';
import { PuppyShelterScene } from './PuppyShelterScene';
import { RedCrayonScene } from './RedCrayonScene';
import { RollingBallScene } from './RollingBallScene';
import { SharedMatScene } from './SharedMatScene';
import { ShiveringPuppyScene } from './ShiveringPuppyScene';
import { ShoelaceLessonScene } from './ShoelaceLessonScene';
import { SlowBreathsScene } from './SlowBreathsScene';
import { SparrowsAndTapScene } from './SparrowsAndTapScene';
import { SpilledMilkScene } from './SpilledMilkScene';
import { TallTowerScene } from './TallTowerScene';
import { TellingMotherScene } from './TellingMotherScene';
import { ThankingTeacherScene } from './ThankingTeacherScene';
import { ThreeLeggedRaceScene } from './ThreeLeggedRaceScene';
import { WaterForParentsScene } from './WaterForParentsScene';
import { WateringNeemScene } from './WateringNeemScene';

export const shishuScenes: StageScenes = {
  'shishu-truthful-speech-1': { picture: LudoConfessionScene },
  'shishu-truthful-speech-2': { picture: SpilledMilkScene },
  'shishu-truthful-speech-3': { picture: RedCrayonScene },
  'shishu-compassion-1': { picture: ButterflyWatchingScene },
  'shishu-compassion-2': {
    picture: PuppyShelterScene,
    video: [
      { scene: ShiveringPuppyScene, paragraphIndex: 0 },
      { scene: TellingMotherScene, paragraphIndex: 1 },
      { scene: PuppyShelterScene, paragraphIndex: 2 },
    ],
  },
  'shishu-compassion-3': { picture: RollingBallScene },
  'shishu-respect-1': { picture: WaterForParentsScene },
  'shishu-respect-2': { picture: ThankingTeacherScene },
  'shishu-respect-3': { picture: FoldingClothesScene },
  'shishu-cleanliness-1': { picture: MuddyHandsScene },
  'shishu-cleanliness-2': { picture: MorningPalmsScene },
  'shishu-cleanliness-3': { picture: DustyBusDriverScene },
  'shishu-diligence-1': { picture: LettersAndDropsScene },
  'shishu-diligence-2': { picture: FirstBicycleRideScene },
  'shishu-diligence-3': { picture: ShoelaceLessonScene },
  'shishu-self-control-1': {
    picture: SlowBreathsScene,
    video: [
      { scene: TallTowerScene, paragraphIndex: 0 },
      { scene: FallenTowerScene, paragraphIndex: 1 },
      { scene: SlowBreathsScene, paragraphIndex: 2 },
      { scene: BlockBridgeScene, paragraphIndex: 3 },
    ],
  },
  'shishu-self-control-2': { picture: EnoughJalebisScene },
  'shishu-self-control-3': { picture: FairPinwheelScene },
  'shishu-nature-1': { picture: GreetingSoilScene },
  'shishu-nature-2': { picture: WateringNeemScene },
  'shishu-nature-3': { picture: SparrowsAndTapScene },
  'shishu-society-1': { picture: SharedMatScene },
  'shishu-society-2': { picture: ThreeLeggedRaceScene },
  'shishu-society-3': { picture: BirthdayWishScene },
};
