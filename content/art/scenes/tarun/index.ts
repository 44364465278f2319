import type { StageScenes } from '../types';
import { AutoDriverScene } from './AutoDriverScene';
import { CadetCampScene } from './CadetCampScene';
import { ChilliSeedlingsScene } from './ChilliSeedlingsScene';
import { ClinicAdviceScene } from './ClinicAdviceScene';
import { CrackedPhotographScene } from './CrackedPhotographScene';
import { CroppedPhotographScene } from './CroppedPhotographScene';
import { DecliningLaptopScene } from './DecliningLaptopScene';
import { DeletingVideoScene } from './DeletingVideoScene';
import { DisputedFigureScene } from './DisputedFigureScene';
import { DrinkingTapsScene } from './DrinkingTapsScene';
import { FloodErrandScene } from './FloodErrandScene';
import { HillsideRefusalScene } from './HillsideRefusalScene';
import { HostelMealScene } from './HostelMealScene';
import { JackfruitFarewellScene } from './JackfruitFarewellScene';
import { LaptopOfferScene } from './LaptopOfferScene';
import { MridangamPracticeScene } from './MridangamPracticeScene';
import { NightDiaryScene } from './NightDiaryScene';
import { PaperFractionsScene } from './PaperFractionsScene';
import { PayingBillScene } from './PayingBillScene';
import { PhysicsQuestionScene } from './PhysicsQuestionScene';
import { ResidentsMeetingScene } from './ResidentsMeetingScene';
import { RiceQueueScene } from './RiceQueueScene';
import { ScholarshipListScene } from './ScholarshipListScene';
import { SharedGruelScene } from './SharedGruelScene';
import { SiftingSattuScene } from './SiftingSattuScene';
import { TournamentFormScene } from './TournamentFormScene';
import { TwoPitsScene } from './TwoPitsScene';
import { WaterStallScene } from './WaterStallScene';

export const tarunScenes: StageScenes = {
  'tarun-truthful-speech-1': { picture: SiftingSattuScene },
  'tarun-truthful-speech-2': { picture: DisputedFigureScene },
  'tarun-truthful-speech-3': {
    picture: DecliningLaptopScene,
    video: [
      { scene: LaptopOfferScene, paragraphIndex: 0 },
      { scene: AutoDriverScene, paragraphIndex: 2 },
      { scene: DecliningLaptopScene, paragraphIndex: 3 },
    ],
  },
  'tarun-compassion-1': { picture: HostelMealScene },
  'tarun-compassion-2': { picture: DeletingVideoScene },
  'tarun-compassion-3': { picture: WaterStallScene },
  'tarun-respect-1': { picture: PayingBillScene },
  'tarun-respect-2': { picture: PaperFractionsScene },
  'tarun-respect-3': { picture: TournamentFormScene },
  'tarun-cleanliness-1': { picture: CroppedPhotographScene },
  'tarun-cleanliness-2': { picture: ClinicAdviceScene },
  'tarun-cleanliness-3': { picture: NightDiaryScene },
  'tarun-diligence-1': { picture: PhysicsQuestionScene },
  'tarun-diligence-2': { picture: ChilliSeedlingsScene },
  'tarun-diligence-3': { picture: ScholarshipListScene },
  'tarun-self-control-1': { picture: CrackedPhotographScene },
  'tarun-self-control-2': { picture: HillsideRefusalScene },
  'tarun-self-control-3': { picture: MridangamPracticeScene },
  'tarun-nature-1': { picture: TwoPitsScene },
  'tarun-nature-2': { picture: JackfruitFarewellScene },
  'tarun-nature-3': { picture: ResidentsMeetingScene },
  'tarun-society-1': { picture: DrinkingTapsScene },
  'tarun-society-2': { picture: CadetCampScene },
  'tarun-society-3': {
    picture: RiceQueueScene,
    video: [
      { scene: FloodErrandScene, paragraphIndex: 0 },
      { scene: RiceQueueScene, paragraphIndex: 1 },
      { scene: SharedGruelScene, paragraphIndex: 7 },
    ],
  },
};
