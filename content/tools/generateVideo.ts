/** Usage: `npm run video -w content -- [--jobs <count>] [slug or stage prefix ...]`. */
import pLimit from 'p-limit';
import { listLessonSlugs, loadLesson } from './curriculum/loader';
import { LANGUAGES, STAGES, type Stage } from './curriculum/schema';
import { parseGeneratorArguments } from './generatorArguments';
import { convertErrorToIssues, reportIssues, type Issue } from './issues';
import { MediaDirectory, type GeneratedMedia } from './MediaDirectory';
import { CONTENT_DIRECTORY } from './paths';
import { selectByPrefix } from './selection';
import { encodeVideo } from './video/encoding';
import { createVideoTarget, getVideoFileNames, getVideoShots } from './video/targets';

const { prefixes, jobCount } = parseGeneratorArguments(process.argv.slice(2));
const limitConcurrency = pLimit(jobCount);
const issues: Issue[] = [];

async function updateVideos({ stage, name }: { stage: Stage; name: string }): Promise<void> {
  const lesson = loadLesson(CONTENT_DIRECTORY, stage, name, issues);
  const media = lesson && MediaDirectory.open(CONTENT_DIRECTORY, lesson.directory, issues);
  if (!lesson || !media) return;
  const shots = getVideoShots(lesson);
  await limitConcurrency.map(LANGUAGES, async (language) => {
    const names = getVideoFileNames(language);
    if (!shots || media.isRecorded(names.mediaName)) return media.releaseTarget(names);
    const file = `${lesson.directory}/${names.mediaName}`;
    try {
      const target = createVideoTarget(lesson, shots, media, language);
      const encodeTarget = (): Promise<GeneratedMedia> =>
        encodeVideo(lesson.data.story[language], shots, media, language);
      if (await media.updateTarget(target, encodeTarget)) console.log(file);
    } catch (error) {
      issues.push(...convertErrorToIssues(error, { file }));
    }
  });
}

const lessons = STAGES.flatMap((stage) =>
  listLessonSlugs(CONTENT_DIRECTORY, stage).map((name) => ({ stage, name })),
);
await Promise.all(selectByPrefix(lessons, prefixes).map(updateVideos));
reportIssues(issues);
