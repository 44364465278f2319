import type { StageScenes } from '../types';
import { AccountBookScene } from './AccountBookScene';
import { BlackboardQuestionScene } from './BlackboardQuestionScene';
import { BlankChartScene } from './BlankChartScene';
import { BusQueueScene } from './BusQueueScene';
import { CornerDropOffScene } from './CornerDropOffScene';
import { CorridorApologyScene } from './CorridorApologyScene';
import { EmptyBusSeatScene } from './EmptyBusSeatScene';
import { FirstTeacherScene } from './FirstTeacherScene';
import { GhatCleanUpScene } from './GhatCleanUpScene';
import { HillRunScene } from './HillRunScene';
import { HostelBrushingScene } from './HostelBrushingScene';
import { KabaddiOwnCallScene } from './KabaddiOwnCallScene';
import { KabaddiPracticeScene } from './KabaddiPracticeScene';
import { KabaddiRaidScene } from './KabaddiRaidScene';
import { MangroveTigerScene } from './MangroveTigerScene';
import { MoonLessonScene } from './MoonLessonScene';
import { NewTimetableScene } from './NewTimetableScene';
import { NotesForRivalScene } from './NotesForRivalScene';
import { OneMoreRoundScene } from './OneMoreRoundScene';
import { RumourOnTerraceScene } from './RumourOnTerraceScene';
import { SandFilterScene } from './SandFilterScene';
import { SchoolGateIntroductionScene } from './SchoolGateIntroductionScene';
import { SewingButtonScene } from './SewingButtonScene';
import { SharedSongScene } from './SharedSongScene';
import { StrainingWaterScene } from './StrainingWaterScene';
import { SummerSaplingsScene } from './SummerSaplingsScene';
import { TimedReadingScene } from './TimedReadingScene';
import { WaitingAnHourScene } from './WaitingAnHourScene';
import { WeddingGuestScene } from './WeddingGuestScene';

export const kishorScenes: StageScenes = {
  'kishor-truthful-speech-1': { picture: RumourOnTerraceScene },
  'kishor-truthful-speech-2': { picture: BlankChartScene },
  'kishor-truthful-speech-3': {
    picture: KabaddiOwnCallScene,
    video: [
      { scene: KabaddiRaidScene, paragraphIndex: 0 },
      { scene: KabaddiOwnCallScene, paragraphIndex: 2 },
      { scene: EmptyBusSeatScene, paragraphIndex: 3 },
      { scene: KabaddiPracticeScene, paragraphIndex: 4 },
    ],
  },
  'kishor-compassion-1': { picture: CorridorApologyScene },
  'kishor-compassion-2': { picture: WeddingGuestScene },
  'kishor-compassion-3': { picture: NotesForRivalScene },
  'kishor-respect-1': {
    picture: SchoolGateIntroductionScene,
    video: [
      { scene: CornerDropOffScene, paragraphIndex: 0 },
      { scene: AccountBookScene, paragraphIndex: 1 },
      { scene: SchoolGateIntroductionScene, paragraphIndex: 3 },
    ],
  },
  'kishor-respect-2': { picture: BlackboardQuestionScene },
  'kishor-respect-3': { picture: FirstTeacherScene },
  'kishor-cleanliness-1': { picture: StrainingWaterScene },
  'kishor-cleanliness-2': { picture: NewTimetableScene },
  'kishor-cleanliness-3': { picture: HostelBrushingScene },
  'kishor-diligence-1': { picture: SewingButtonScene },
  'kishor-diligence-2': { picture: SandFilterScene },
  'kishor-diligence-3': { picture: HillRunScene },
  'kishor-self-control-1': { picture: TimedReadingScene },
  'kishor-self-control-2': { picture: OneMoreRoundScene },
  'kishor-self-control-3': { picture: WaitingAnHourScene },
  'kishor-nature-1': { picture: GhatCleanUpScene },
  'kishor-nature-2': { picture: MangroveTigerScene },
  'kishor-nature-3': { picture: SummerSaplingsScene },
  'kishor-society-1': { picture: SharedSongScene },
  'kishor-society-2': { picture: MoonLessonScene },
  'kishor-society-3': { picture: BusQueueScene },
};
