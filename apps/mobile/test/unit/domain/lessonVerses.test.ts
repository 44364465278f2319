import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { scoreRecitation } from '../../../src/domain/speechScore';
import { splitVerse } from '../../../src/domain/verse';

const LESSONS_DIRECTORY = path.join(__dirname, '../../../../../content/lessons');

const listWords = (text) => splitVerse(text).flatMap((line) => line.map((word) => word.text));

const verses = readdirSync(LESSONS_DIRECTORY, { recursive: true })
  .filter((filePath) => path.basename(filePath) === 'lesson.yaml')
  .map((filePath) => {
    const { verse } = parse(readFileSync(path.join(LESSONS_DIRECTORY, filePath), 'utf8'));
    return { ...verse, slug: path.dirname(filePath), words: listWords(verse.translit) };
  });

const listSlugs = (isMatch) => verses.filter(isMatch).map(({ slug }) => slug);
const computeScore = ({ translit }, words) => scoreRecitation(translit, words.join(' ')).score;

test('the curriculum has verses', () => {
  expect(verses.length).toBeGreaterThan(0);
});

test.each(['devanagari', 'translit'])('the exact %s of every verse scores 100', (script) => {
  expect(listSlugs((verse) => computeScore(verse, [verse[script]]) !== 100)).toEqual([]);
});

test('the first half of every verse scores its share of the words', () => {
  const hasOtherScore = (verse) => {
    const wordCount = Math.ceil(verse.words.length / 2);
    const expected = (100 * wordCount) / verse.words.length;
    return Math.abs(computeScore(verse, verse.words.slice(0, wordCount)) - expected) > 10;
  };

  expect(listSlugs(hasOtherScore)).toEqual([]);
});

test('every verse of six or more words scores under 50 in reverse order', () => {
  const hasHighScore = (verse) =>
    verse.words.length >= 6 && computeScore(verse, [...verse.words].reverse()) >= 50;

  expect(listSlugs(hasHighScore)).toEqual([]);
});

test('both scripts of every verse break into the same lines and words', () => {
  const countLineWords = (text) => splitVerse(text).map((line) => line.length);
  const hasDifferentLines = ({ devanagari, translit }) =>
    countLineWords(devanagari).join() !== countLineWords(translit).join();

  expect(listSlugs(hasDifferentLines)).toEqual([]);
});
