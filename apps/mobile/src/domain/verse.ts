import { transliterateToIast } from './phoneticKey';
import { parseTiming, splitWords, type TimeRange } from './timing';

export interface VerseWord {
  /** The position in the whole verse. */
  index: number;
  text: string;
  /** The daṇḍa after the word, with a no-break space before it, or an empty string. */
  punctuation: string;
}

export type VerseLine = VerseWord[];

// The longest pāda of the common metres. A longer line holds two pādas.
const MAX_LINE_SYLLABLE_COUNT = 12;
const IAST_VOWEL = /ai|au|[aāiīuūṛṝḷeo]/g;
const LETTER = /\p{L}/u;

function countSyllables(words: VerseLine): number {
  const iast = transliterateToIast(words.map(({ text }) => text).join(' '));
  return iast.normalize('NFC').toLowerCase().match(IAST_VOWEL)?.length ?? 0;
}

/** Where sandhi joins the two pādas in one word, it breaks at the nearest space. */
function splitAtPada(line: VerseLine): VerseLine[] {
  const syllableCount = countSyllables(line);
  if (syllableCount <= MAX_LINE_SYLLABLE_COUNT || line.length === 1) return [line];
  const distances = line
    .slice(1)
    .map((_, index) => Math.abs(countSyllables(line.slice(0, index + 1)) - syllableCount / 2));
  const firstWordCount = distances.indexOf(Math.min(...distances)) + 1;
  return [line.slice(0, firstWordCount), line.slice(firstWordCount)];
}

/** The lines to display, one pāda each. `verse` is in Devanagari or IAST. */
export function splitVerse(verse: string): VerseLine[] {
  let wordCount = 0;
  return verse.split('\n').flatMap((lineText) => {
    const line: VerseLine = [];
    for (const token of splitWords(lineText)) {
      if (LETTER.test(token)) line.push({ index: wordCount++, text: token, punctuation: '' });
      else if (line.length > 0) line[line.length - 1].punctuation += `\u00a0${token}`;
    }
    return line.length > 0 ? splitAtPada(line) : [];
  });
}

export function formatVerseLine(line: VerseLine): string {
  return line.map(({ text, punctuation }) => text + punctuation).join(' ');
}

/** One range per word of `lines`, or none if `timing` is absent or has other words. */
export function getWordRanges(lines: VerseLine[], timing: string | undefined): TimeRange[] {
  const wordRanges = parseTiming(timing).flatMap((cue) => cue.wordRanges);
  return wordRanges.length === lines.flat().length ? wordRanges : [];
}

export function getLineRanges(lines: VerseLine[], wordRanges: TimeRange[]): TimeRange[] {
  if (wordRanges.length === 0) return [];
  return lines.map((line) => ({
    startSeconds: wordRanges[line[0].index].startSeconds,
    endSeconds: wordRanges[line[line.length - 1].index].endSeconds,
  }));
}

/** The words that a recitation's matchedWordIndexes refer to, in Devanagari if it has the same. */
export function listScoredWords(verseDevanagari: string, verseTranslit: string): VerseWord[] {
  const devanagariWords = splitVerse(verseDevanagari).flat();
  const translitWords = splitVerse(verseTranslit).flat();
  return devanagariWords.length === translitWords.length ? devanagariWords : translitWords;
}
