/** Usage: `npm run audio -w content -- [--jobs <count>] [slug or stage prefix ...]`. */
import { generateAudio } from './audio/generator';
import { synthesizeSpeech } from './audio/synthesis';
import { parseGeneratorArguments } from './generatorArguments';
import { reportIssues } from './issues';
import { CONTENT_DIRECTORY } from './paths';

reportIssues(
  await generateAudio({
    ...parseGeneratorArguments(process.argv.slice(2)),
    contentDirectory: CONTENT_DIRECTORY,
    synthesize: synthesizeSpeech,
    onGenerated: console.log,
  }),
);
