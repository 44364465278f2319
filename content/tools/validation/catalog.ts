import { cardsSchema, TOPIC_IDS, topicsSchema } from '../curriculum/schema';
import { readYamlFile } from '../files';
import type { Issue } from '../issues';
import { checkCount, checkUnique } from './counts';
import { checkScripts } from './fonts';
import { checkImage } from './images';

const CARD_COUNT = 20;

function checkList<Item>(
  file: string,
  items: Item[],
  expectedCount: number,
  uniqueKeys: (keyof Item & string)[],
): Issue[] {
  return [
    ...checkCount({ file }, 'entries', items.length, expectedCount),
    ...checkScripts(items, file),
    ...uniqueKeys.flatMap((key) =>
      checkUnique(
        items.map((item, index) => ({ file, field: `[${index}].${key}`, value: item[key] })),
      ),
    ),
  ];
}

/** Validates the content that all stages share: topics and cards. */
export async function validateCatalog(contentDirectory: string): Promise<Issue[]> {
  const issues: Issue[] = [];
  const topics = readYamlFile(contentDirectory, 'topics.yaml', topicsSchema, issues);
  if (topics) issues.push(...checkList('topics.yaml', topics, TOPIC_IDS.length, ['id']));
  const cards = readYamlFile(contentDirectory, 'cards.yaml', cardsSchema, issues);
  if (cards) issues.push(...checkList('cards.yaml', cards, CARD_COUNT, ['id', 'unlockRule']));
  for (const { id } of cards ?? []) {
    issues.push(...(await checkImage(contentDirectory, `cards/${id}.webp`, [3, 4])));
  }
  return issues;
}
