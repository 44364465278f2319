import { computePhoneticKeys } from './phoneticKey';

export interface RecitationScore {
  score: number;
  matchedWordIndexes: number[];
}

const MAX_COST_PER_LETTER = 0.2;
// Hindi drops the inherent vowel, and visarga is spelled with or without an h.
const WEAK_LETTER_COST = 0.4;
const SIMILAR_LETTER_COST = 0.5;
const WEAK_LETTERS = 'ah';
const SIMILAR_LETTER_PAIRS = ['mn', 'td', 'kg', 'pb', 'bv', 'cj', 'iy', 'uv', 'ie', 'uo', 'iu'];
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
// A shorter key occurs in unrelated speech by chance.
const MIN_DISTINCTIVE_KEY_LENGTH = 7;

interface Alignment {
  wordIndexes: number[];
  /** The last word is short and ends inside a spoken word, so the next one must continue it. */
  needsContinuation: boolean;
}

function computeSubstitutionCost(expected: string, actual: string): number {
  if (expected === actual) return 0;
  const isSimilar = SIMILAR_LETTER_PAIRS.some(
    (pair) => pair.includes(expected) && pair.includes(actual),
  );
  return isSimilar ? SIMILAR_LETTER_COST : 1;
}

// Both tables are indexed by position in ALPHABET.
const GAP_COSTS = [...ALPHABET].map((letter) =>
  WEAK_LETTERS.includes(letter) ? WEAK_LETTER_COST : 1,
);
const SUBSTITUTION_COSTS = [...ALPHABET].map((expected) =>
  [...ALPHABET].map((actual) => computeSubstitutionCost(expected, actual)),
);

function encodeLetters(key: string): number[] {
  return [...key].map((letter) => ALPHABET.indexOf(letter));
}

/** Every offset up to which `letters`, read from `startOffset`, is within edit distance of `key`. */
function findMatchEndOffsets(key: number[], letters: number[], startOffset: number): number[] {
  const maxCost = key.length * MAX_COST_PER_LETTER;
  const costs = [0];
  for (const letter of key) costs.push(costs[costs.length - 1] + GAP_COSTS[letter]);

  const endOffsets: number[] = [];
  for (let offset = startOffset; offset < letters.length; offset++) {
    const insertionCost = GAP_COSTS[letters[offset]];
    const substitutionCosts = SUBSTITUTION_COSTS[letters[offset]];
    let diagonalCost = costs[0];
    costs[0] += insertionCost;
    let minCost = costs[0];
    for (let index = 1; index <= key.length; index++) {
      const cost = Math.min(
        diagonalCost + substitutionCosts[key[index - 1]],
        costs[index] + insertionCost,
        costs[index - 1] + GAP_COSTS[key[index - 1]],
      );
      diagonalCost = costs[index];
      costs[index] = cost;
      minCost = Math.min(minCost, cost);
    }
    if (minCost > maxCost) break;
    if (costs[key.length] <= maxCost) endOffsets.push(offset + 1);
  }
  return endOffsets;
}

function selectLonger(alignment: Alignment, other: Alignment | undefined): Alignment {
  return other && other.wordIndexes.length > alignment.wordIndexes.length ? other : alignment;
}

/** The longest in-order match of `verseKeys` against the transcript, whose spaces may differ. */
function alignWords(verseKeys: string[], spokenKeys: string[]): number[] {
  const letters = encodeLetters(spokenKeys.join(''));
  const boundaries = new Set([0]);
  let letterCount = 0;
  for (const key of spokenKeys) boundaries.add((letterCount += key.length));

  const emptyAlignment: Alignment = { wordIndexes: [], needsContinuation: false };
  // By offset: the longest complete alignment that ends at or before it.
  const longestByOffset = new Array<Alignment>(letters.length + 1).fill(emptyAlignment);
  // By offset: the longest alignment that ends there with the previous verse word.
  let previousByOffset: (Alignment | undefined)[] = [];

  verseKeys.map(encodeLetters).forEach((key, wordIndex) => {
    const currentByOffset: (Alignment | undefined)[] = [];
    for (let startOffset = 0; startOffset < letters.length; startOffset++) {
      const base = boundaries.has(startOffset)
        ? selectLonger(longestByOffset[startOffset], previousByOffset[startOffset])
        : previousByOffset[startOffset];
      if (!base) continue;
      for (const endOffset of findMatchEndOffsets(key, letters, startOffset)) {
        const needsContinuation =
          key.length < MIN_DISTINCTIVE_KEY_LENGTH && !boundaries.has(endOffset);
        const wordIndexes = [...base.wordIndexes, wordIndex];
        const alignment = { wordIndexes, needsContinuation };
        currentByOffset[endOffset] = selectLonger(alignment, currentByOffset[endOffset]);
      }
    }
    for (let offset = 1; offset <= letters.length; offset++) {
      const current = currentByOffset[offset];
      const longest = selectLonger(longestByOffset[offset], longestByOffset[offset - 1]);
      longestByOffset[offset] = current?.needsContinuation
        ? longest
        : selectLonger(longest, current);
    }
    previousByOffset = currentByOffset;
  });
  return longestByOffset[letters.length].wordIndexes;
}

/** If most of the transcript is something else, a short word without a neighbour is coincidence. */
function removeChanceMatches(
  wordIndexes: number[],
  verseKeys: string[],
  spokenKeys: string[],
): number[] {
  const matchedLetterCount = wordIndexes.map((index) => verseKeys[index]).join('').length;
  if (matchedLetterCount * 2 > spokenKeys.join('').length) return wordIndexes;
  return wordIndexes.filter(
    (index) =>
      verseKeys[index].length >= MIN_DISTINCTIVE_KEY_LENGTH ||
      wordIndexes.includes(index - 1) ||
      wordIndexes.includes(index + 1),
  );
}

/** The share of the verse's words that `transcript` contains in order, from 0 to 100. */
export function scoreRecitation(verseTranslit: string, transcript: string): RecitationScore {
  const verseKeys = computePhoneticKeys(verseTranslit);
  if (verseKeys.length === 0) return { score: 0, matchedWordIndexes: [] };
  const spokenKeys = computePhoneticKeys(transcript);
  const alignedIndexes = alignWords(verseKeys, spokenKeys);
  const matchedWordIndexes = removeChanceMatches(alignedIndexes, verseKeys, spokenKeys);
  const score = Math.round((100 * matchedWordIndexes.length) / verseKeys.length);
  return { score, matchedWordIndexes };
}
