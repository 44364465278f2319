/** Usage: `npm run validate -w content -- [stage prefix ...]`. Needs no synthesizer. */
import { STAGES } from './curriculum/schema';
import { reportIssues } from './issues';
import { CONTENT_DIRECTORY } from './paths';
import { selectByPrefix } from './selection';
import { checkBudgets, measureContentSize } from './validation/budgets';
import { validateCatalog } from './validation/catalog';
import { validateStage } from './validation/stage';

const prefixes = process.argv.slice(2);
const stages = selectByPrefix(
  STAGES.map((name) => ({ name })),
  prefixes,
);
const issues = await Promise.all(stages.map(({ name }) => validateStage(CONTENT_DIRECTORY, name)));

if (prefixes.length === 0) {
  const size = measureContentSize(CONTENT_DIRECTORY);
  issues.push(await validateCatalog(CONTENT_DIRECTORY), checkBudgets(size));
  console.log(`Mean lesson size without video: ${Math.round(size.meanLessonBytes / 1e3)} kB`);
  console.log(`Total size: ${(size.totalBytes / 1e6).toFixed(1)} MB`);
}
reportIssues(issues.flat());
