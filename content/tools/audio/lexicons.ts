import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import type { Language, Stage } from '../curriculum/schema';
import { readYamlFile } from '../files';
import type { Issue } from '../issues';

/** Lower-case word to its pronunciation: ARPAbet in English, a Devanagari respelling in Hindi. */
export type Lexicon = ReadonlyMap<string, string>;
export type Lexicons = Record<Language, Lexicon>;

const ARPABET_PHONE =
  /^((A[AEHOWY]|E[HRY]|I[HY]|O[WY]|U[HW])[012]|[BDFGKLMNPRSTVWYZ]|[CDHJSTZ]H|NG)$/;

const arpabetSchema = z
  .string()
  .refine(
    (arpabet) => arpabet.split(' ').every((phone) => ARPABET_PHONE.test(phone)),
    'must be ARPAbet phones with a stress digit on each vowel, such as "AA1 SH AA0"',
  );
const respellingSchema = z.string().regex(/^[\p{Script=Devanagari} -]+$/u, 'must be Devanagari');

/** The lexicon of `stage`, if there is one, overrides the shared English lexicon. */
export function loadLexicons(contentDirectory: string, stage: Stage, issues: Issue[]): Lexicons {
  const readEntries = (name: string, schema: z.ZodType<string>): [string, string][] => {
    const file = `tools/audio/lexicon/${name}.yaml`;
    if (!existsSync(join(contentDirectory, file))) return [];
    const entries = readYamlFile(contentDirectory, file, z.record(z.string(), schema), issues);
    return Object.entries(entries ?? {}).map(([word, pronunciation]) => [
      word.normalize('NFC').toLowerCase(),
      pronunciation,
    ]);
  };
  return {
    hi: new Map(readEntries('hindi', respellingSchema)),
    en: new Map([...readEntries('english', arpabetSchema), ...readEntries(stage, arpabetSchema)]),
  };
}
