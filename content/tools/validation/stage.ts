import { listBankClips, listFileNames, listLessonClips } from '../audio/clips';
import { loadLexicons, type Lexicons } from '../audio/lexicons';
import {
  listLessonSlugs,
  loadBanks,
  loadLesson,
  type Bank,
  type Lesson,
} from '../curriculum/loader';
import { BANK_KINDS, LANGUAGES, type Stage } from '../curriculum/schema';
import type { Issue } from '../issues';
import { MediaDirectory } from '../MediaDirectory';
import { getVideoFileNames, getVideoShots } from '../video/targets';
import { checkCount } from './counts';
import { checkScripts } from './fonts';
import { checkImage } from './images';
import { checkAudio, checkUnknownFiles, checkVideo } from './media';
import {
  checkDistinctOptions,
  checkQuestionBalance,
  checkUniqueKeys,
  locateQuestions,
  type LocatedQuestion,
} from './questions';
import { checkBankCounts, checkLessonCounts, checkStory } from './text';

const VIDEOS_PER_STAGE = 2;
const VIDEO_FILE_NAMES = LANGUAGES.flatMap((language) =>
  Object.values(getVideoFileNames(language)),
);

/** Checks questions that share one namespace of keys. */
async function checkQuestions(
  contentDirectory: string,
  questions: LocatedQuestion[],
): Promise<Issue[]> {
  const issues = [...checkUniqueKeys(questions), ...questions.flatMap(checkDistinctOptions)];
  for (const { file, field, question } of questions) {
    for (const [index, { picture }] of question.options.entries()) {
      if (!picture) continue;
      for (const issue of await checkImage(contentDirectory, `choices/${picture}.webp`, [1, 1])) {
        const message = `${issue.file}: ${issue.message}`;
        issues.push({ file, field: `${field}.options[${index}].picture`, message });
      }
    }
  }
  return issues;
}

async function checkLesson(
  contentDirectory: string,
  lesson: Lesson,
  media: MediaDirectory,
  lexicons: Lexicons,
): Promise<Issue[]> {
  const { file, directory, data } = lesson;
  const clips = listLessonClips(lesson);
  const knownNames = ['lesson.yaml', 'picture.webp', ...listFileNames(clips), ...VIDEO_FILE_NAMES];
  return [
    ...checkStory(lesson),
    ...checkScripts(data, file),
    ...(await checkQuestions(contentDirectory, locateQuestions(data.questions, file, 'questions'))),
    ...(await checkImage(contentDirectory, `${directory}/picture.webp`, [4, 3])),
    ...checkAudio(media, clips, lexicons),
    ...checkVideo(media, lesson, getVideoShots(lesson)),
    ...checkUnknownFiles(media, knownNames),
  ];
}

async function checkBanks(
  contentDirectory: string,
  banks: Bank[],
  lexicons: Lexicons,
): Promise<Issue[]> {
  const questions = banks.flatMap(({ data, file }) => locateQuestions(data, file));
  const issues = [
    ...banks.flatMap(checkBankCounts),
    ...banks.flatMap(({ data, file }) => checkScripts(data, file)),
    ...(await checkQuestions(contentDirectory, questions)),
  ];
  if (banks.length < BANK_KINDS.length) return issues;
  const media = MediaDirectory.open(contentDirectory, banks[0].directory, issues);
  if (!media) return issues;
  const clips = banks.flatMap(listBankClips);
  const knownNames = [...BANK_KINDS.map((kind) => `${kind}.yaml`), ...listFileNames(clips)];
  return [
    ...issues,
    ...checkAudio(media, clips, lexicons),
    ...checkUnknownFiles(media, knownNames),
  ];
}

/** Validates the lessons and question banks of `stage`, with their media. */
export async function validateStage(contentDirectory: string, stage: Stage): Promise<Issue[]> {
  const issues: Issue[] = [];
  const lexicons = loadLexicons(contentDirectory, stage, issues);
  const lessons = listLessonSlugs(contentDirectory, stage).flatMap(
    (slug) => loadLesson(contentDirectory, stage, slug, issues) ?? [],
  );
  const banks = loadBanks(contentDirectory, stage, issues);

  let videoCount = 0;
  for (const lesson of lessons) {
    const media = MediaDirectory.open(contentDirectory, lesson.directory, issues);
    if (!media) continue;
    issues.push(...(await checkLesson(contentDirectory, lesson, media, lexicons)));
    if (getVideoShots(lesson) || VIDEO_FILE_NAMES.some((name) => media.hasFile(name))) videoCount++;
  }

  const file = `lessons/${stage}`;
  const questions = [
    ...lessons.flatMap(({ data }) => data.questions),
    ...banks.flatMap(({ data }) => data),
  ];
  return [
    ...issues,
    ...(await checkBanks(contentDirectory, banks, lexicons)),
    ...checkLessonCounts(stage, lessons),
    ...checkCount({ file }, 'lessons with a video', videoCount, VIDEOS_PER_STAGE),
    ...checkQuestionBalance(questions, `${file} and questions/${stage}`),
  ];
}
