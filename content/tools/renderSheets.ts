/** Usage: `npm run sheets -w content -- [name prefix ...]`. Writes contact sheets to `out/`. */
import { sheets } from '../art/sheets';
import { writePreview } from './rendering';
import { selectByPrefix } from './selection';

const entries = Object.entries(sheets).map(([name, element]) => ({ name, element }));
for (const { name, element } of selectByPrefix(entries, process.argv.slice(2))) {
  console.log(await writePreview(`sheet-${name}`, element));
}
