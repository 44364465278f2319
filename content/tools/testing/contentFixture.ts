import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { TestContext } from 'node:test';
import { stringify } from 'yaml';
import type { SpeechPlan } from '../audio/clips';
import { generateAudio } from '../audio/generator';
import type { LessonData, Question } from '../curriculum/schema';
import { formatIssue } from '../issues';

export const SLUG = 'bal-example-1';
export const LESSON_DIRECTORY = `lessons/bal/${SLUG}`;
export const LESSON_FILE = `${LESSON_DIRECTORY}/lesson.yaml`;

const TEXT = { hi: 'सच बोलो।', en: 'Tell the truth.' };

export const buildQuestion = (overrides: Partial<Question> = {}): Question => ({
  key: 'q1',
  prompt: TEXT,
  options: [
    { hi: 'आम', en: 'Mango' },
    { hi: 'सेब', en: 'Apple' },
  ],
  correctIndex: 0,
  explanation: TEXT,
  ...overrides,
});

export const buildLesson = (overrides: Partial<LessonData> = {}): LessonData => ({
  topicId: 1,
  order: 1,
  published: true,
  title: TEXT,
  pictureDescription: TEXT,
  story: { hi: 'आशा आई।\n\nमटका टूटा।', en: 'Asha came.\n\nThe pot broke.' },
  verse: {
    devanagari: 'सत्यं वद ।\nधर्मं चर ।',
    translit: 'satyaṃ vada\ndharmaṃ cara',
    wordMeanings: [{ word: 'सत्यम्', ...TEXT }],
    meaning: TEXT,
    source: TEXT,
    edition: 'Example edition',
  },
  practice: TEXT,
  homeTask: TEXT,
  questions: ['q1', 'q2', 'q3', 'q4'].map((key) => buildQuestion({ key })),
  ...overrides,
});

const synthesizeFakeSpeech = async (plan: SpeechPlan) => ({
  media: Buffer.from(JSON.stringify(plan)),
  webVtt: 'WEBVTT\n',
});

/** Creates a temporary content directory with one Bal lesson. */
export function createContentFixture(context: TestContext) {
  const contentDirectory = mkdtempSync(join(tmpdir(), 'sankalp-content-test-'));
  context.after(() => rmSync(contentDirectory, { recursive: true }));
  const resolvePath = (file: string): string => join(contentDirectory, file);

  function writeFile(file: string, data: string | Buffer): void {
    mkdirSync(dirname(resolvePath(file)), { recursive: true });
    writeFileSync(resolvePath(file), data);
  }

  const writeLesson = (overrides: Partial<LessonData> = {}, file = LESSON_FILE): void =>
    writeFile(file, stringify(buildLesson(overrides)));

  async function runAudioGenerator(prefix = 'bal', synthesize = synthesizeFakeSpeech) {
    const names: string[] = [];
    const issues = await generateAudio({
      contentDirectory,
      prefixes: [prefix],
      jobCount: 2,
      synthesize,
      onGenerated: (file) => names.push(file.slice(file.lastIndexOf('/') + 1)),
    });
    return { generatedNames: names.sort(), errors: issues.map(formatIssue) };
  }

  writeLesson();
  return { contentDirectory, resolvePath, writeFile, writeLesson, runAudioGenerator };
}
