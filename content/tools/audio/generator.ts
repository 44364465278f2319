import pLimit from 'p-limit';
import { listLessonSlugs, loadBanks, loadLesson } from '../curriculum/loader';
import { BANK_KINDS, STAGES, type Stage } from '../curriculum/schema';
import { convertErrorToIssues, type Issue } from '../issues';
import { MediaDirectory, type GeneratedMedia } from '../MediaDirectory';
import { selectByPrefix } from '../selection';
import {
  listBankClips,
  listFileNames,
  listLessonClips,
  planClip,
  type Clip,
  type SpeechPlan,
} from './clips';
import { loadLexicons } from './lexicons';

interface AudioGeneratorOptions {
  contentDirectory: string;
  prefixes: string[];
  jobCount: number;
  synthesize: (plan: SpeechPlan) => Promise<GeneratedMedia>;
  onGenerated: (file: string) => void;
}

/** A directory with audio: a lesson, or the question banks of a stage. */
interface AudioSource {
  name: string;
  stage: Stage;
  directory: string;
  /** Returns undefined if a source file is invalid, since the list would be incomplete. */
  loadClips: (issues: Issue[]) => Clip[] | undefined;
}

function listSources(contentDirectory: string): AudioSource[] {
  const lessonSources = STAGES.flatMap((stage) =>
    listLessonSlugs(contentDirectory, stage).map((slug) => ({
      name: slug,
      stage,
      directory: `lessons/${stage}/${slug}`,
      loadClips: (issues: Issue[]) => {
        const lesson = loadLesson(contentDirectory, stage, slug, issues);
        return lesson && listLessonClips(lesson);
      },
    })),
  );
  const bankSource: AudioSource = {
    name: 'shishu-questions',
    stage: 'shishu',
    directory: 'questions/shishu',
    loadClips: (issues) => {
      const banks = loadBanks(contentDirectory, 'shishu', issues);
      return banks.length === BANK_KINDS.length ? banks.flatMap(listBankClips) : undefined;
    },
  };
  return [...lessonSources, bankSource];
}

/** Brings the audio of the selected sources up to date, and returns every failure. */
export async function generateAudio(options: AudioGeneratorOptions): Promise<Issue[]> {
  const { contentDirectory, prefixes, jobCount, synthesize, onGenerated } = options;
  const issues: Issue[] = [];
  const limitConcurrency = pLimit(jobCount);

  async function updateSource({ stage, directory, loadClips }: AudioSource): Promise<void> {
    const sourceIssues: Issue[] = [];
    const lexicons = loadLexicons(contentDirectory, stage, sourceIssues);
    const clips = loadClips(sourceIssues);
    const media = MediaDirectory.open(contentDirectory, directory, sourceIssues);
    issues.push(...sourceIssues);
    if (!clips || !media || sourceIssues.length > 0) return;

    const names = listFileNames(clips);
    media.removeGeneratedFiles((name) => !name.startsWith('video.') && !names.includes(name));
    await limitConcurrency.map(clips, async (clip) => {
      if (media.isRecorded(clip.mediaName)) return media.releaseTarget(clip);
      const planned = planClip(clip, lexicons, issues);
      try {
        if (planned && (await media.updateTarget(planned, () => synthesize(planned.plan)))) {
          onGenerated(`${directory}/${clip.mediaName}`);
        }
      } catch (error) {
        issues.push(...convertErrorToIssues(error, { file: clip.file, field: clip.field }));
      }
    });
  }

  await Promise.all(selectByPrefix(listSources(contentDirectory), prefixes).map(updateSource));
  return issues;
}
