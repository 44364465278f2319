import { splitVerseLines } from '../curriculum/text';
import { mapCollectingErrors } from '../issues';
import { LONG_VOWELS, parseDevanagari, type Phoneme } from './devanagari';
import {
  addEdgePauses,
  createSegments,
  getPhones,
  type DiphoneUtterance,
  type Segment,
} from './segments';
import { parseTable } from './table';

interface VersePhoneme extends Phoneme {
  wordIndex: number;
  seconds: number;
  pitch?: Segment['pitch'];
}

const MATRA_SECONDS = 0.25;
const MIN_VOWEL_FRACTION = 0.54;
const MIN_SYLLABLES_OF_TWO_PADAS = 16;
const VOCALIC_ONSET_SECONDS = 0.045;
const FINAL_VISARGA_SECONDS = 0.11;
const ECHO_VOWEL_SECONDS = 0.19;
const [LOW_HERTZ, MIDDLE_HERTZ, HIGH_HERTZ] = [130.8, 146.8, 155.6];
const VOCALIC_ONSETS = parseTable('ṛ:r ṝ:r ḷ:l');
const ECHO_VOWELS = parseTable('a:a ā:a i:i ī:i u:u ū:u ṛ:i ṝ:i ḷ:i e:ê ai:i o:ô au:u ê:ê ô:ô');

/** Sanskrit keeps every inherent vowel, and chants a chandrabindu as an anusvara. */
function parseWord(word: string): Phoneme[] {
  const phonemes = parseDevanagari(word.replace(/[,-]/g, '').replaceAll('ँ', 'ं'));
  if (!phonemes.some(({ isVowel }) => isVowel)) {
    throw new Error(`cannot pronounce "${word}": it has no vowel`);
  }
  return phonemes;
}

/** Splits a line at its syllable midpoint, if it is long enough and that is a word boundary. */
function splitPadas(words: string[]): string[][] {
  let syllableCount = 0;
  const runningCounts = mapCollectingErrors(words, parseWord).map(
    (phonemes) => (syllableCount += phonemes.filter(({ isVowel }) => isVowel).length),
  );
  const splitIndex = runningCounts.indexOf(syllableCount / 2) + 1;
  if (syllableCount < MIN_SYLLABLES_OF_TWO_PADAS || splitIndex === 0) return [words];
  return [words.slice(0, splitIndex), words.slice(splitIndex)];
}

function getConsonantSeconds(symbol: string): number {
  if (symbol === 'r') return 0.05;
  if (/^[yvlhnmṇ]$/.test(symbol)) return 0.075;
  return /^(.h|[śṣs])$/.test(symbol) ? 0.115 : 0.095;
}

const sumSeconds = (phonemes: VersePhoneme[]): number =>
  phonemes.reduce((total, { seconds }) => total + seconds, 0);

/** Fits a vowel and the consonants after it to one matra if laghu, or to two if guru. */
function assignDurations(vowel: VersePhoneme, consonants: VersePhoneme[], isFinal: boolean): void {
  const isLong = LONG_VOWELS.has(vowel.symbol);
  const isGuru =
    isLong ||
    consonants.length > (isFinal ? 0 : 1) ||
    consonants.some(({ symbol }) => /[ṃḥ]/.test(symbol));
  const intervalSeconds = MATRA_SECONDS * (isGuru ? 2 : 1);
  const remainingSeconds = intervalSeconds - sumSeconds(consonants);
  vowel.seconds =
    isGuru && !isLong
      ? MATRA_SECONDS * 0.8
      : Math.max(remainingSeconds, intervalSeconds * MIN_VOWEL_FRACTION);
  // r keeps its duration where it can, because a stretched tap is a trill.
  const nonTaps = consonants.filter(({ symbol }) => symbol !== 'r');
  const scaled = nonTaps.length > 0 ? nonTaps : consonants;
  const scale = 1 + (remainingSeconds - vowel.seconds) / sumSeconds(scaled);
  for (const consonant of scaled) consonant.seconds *= scale;
}

/** A three-note recitation contour, not the Vedic accent. */
function selectPitch(index: number, syllableCount: number, closesLine: boolean): number {
  if (index === 0) return LOW_HERTZ;
  const indexFromEnd = syllableCount - index;
  if (!closesLine) return indexFromEnd === 2 || indexFromEnd === 3 ? HIGH_HERTZ : MIDDLE_HERTZ;
  if (indexFromEnd <= 2) return LOW_HERTZ;
  return indexFromEnd === 4 ? HIGH_HERTZ : MIDDLE_HERTZ;
}

function selectPhones({ symbol, wordIndex }: VersePhoneme, next?: VersePhoneme): string[] {
  if (symbol === 'ṃ') {
    if (next?.wordIndex !== wordIndex) return ['m'];
    if (/^[ṭḍ]/.test(next.symbol)) return ['N'];
    return [/^[kgcjtdn]/.test(next.symbol) ? 'n' : 'm'];
  }
  if (symbol === 'ḥ') return next && /^[śṣs]/.test(next.symbol) ? getPhones(next.symbol) : ['h'];
  if (symbol === 'ñ' && next?.isVowel) return ['n', 'y'];
  return getPhones(symbol);
}

function convertToSegments(phoneme: VersePhoneme, index: number, pada: VersePhoneme[]): Segment[] {
  const { symbol, seconds, pitch, wordIndex } = phoneme;
  const [previous, next] = [pada[index - 1], pada[index + 1]];
  if (symbol === 'ḥ' && !next && previous.isVowel) {
    const [echoPhone] = getPhones(ECHO_VOWELS[previous.symbol]);
    return [
      { phone: 'h', seconds: FINAL_VISARGA_SECONDS, wordIndex },
      { phone: echoPhone, seconds: ECHO_VOWEL_SECONDS, pitch: previous.pitch, wordIndex },
    ];
  }
  const phones = selectPhones(phoneme, next);
  if (!VOCALIC_ONSETS[symbol]) return createSegments(phones, { seconds, pitch, wordIndex });
  return [
    { phone: VOCALIC_ONSETS[symbol], seconds: VOCALIC_ONSET_SECONDS, wordIndex },
    { phone: phones[0], seconds: seconds - VOCALIC_ONSET_SECONDS, pitch, wordIndex },
  ];
}

function planPada(words: string[], closesLine: boolean): DiphoneUtterance {
  const phonemes: VersePhoneme[] = words.flatMap((word, wordIndex) =>
    parseWord(word).map((phoneme) => ({
      ...phoneme,
      wordIndex,
      seconds: getConsonantSeconds(phoneme.symbol),
    })),
  );
  const vowelIndices = phonemes.flatMap(({ isVowel }, index) => (isVowel ? [index] : []));
  vowelIndices.forEach((vowelIndex, index) => {
    const vowel = phonemes[vowelIndex];
    const consonants = phonemes.slice(vowelIndex + 1, vowelIndices[index + 1]);
    assignDurations(vowel, consonants, index === vowelIndices.length - 1);
    const hertz = selectPitch(index, vowelIndices.length, closesLine);
    vowel.pitch = [0.1, 0.9].map((fraction) => [fraction, hertz]);
  });
  return {
    words,
    segments: addEdgePauses(phonemes.flatMap(convertToSegments)),
    // With the edge pauses, these come to about three matras and two.
    pauseSeconds: MATRA_SECONDS * (closesLine ? 1.8 : 0.8),
  };
}

/** Returns an utterance for each pada. Throws an AggregateError of unpronounceable words. */
export function planVerse(verse: string): DiphoneUtterance[] {
  const lines = splitVerseLines(verse);
  if (lines.length === 0) throw new Error(`cannot pronounce "${verse}": it has no letters`);
  return mapCollectingErrors(lines, splitPadas).flatMap((padas) =>
    padas.map((words, index) => planPada(words, index === padas.length - 1)),
  );
}
