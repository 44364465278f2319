import { splitSentences, type Sentence } from '../curriculum/text';
import { mapCollectingErrors } from '../issues';
import { LONG_VOWELS } from './devanagari';
import { pronounceHindiWord, type HindiPhoneme } from './hindiPronunciation';
import type { Lexicon } from './lexicons';
import {
  addEdgePauses,
  createSegments,
  getPhones,
  PAUSE_PHONE,
  type DiphoneUtterance,
  type Segment,
} from './segments';

/** The pitch at the start and at the end of a word, in hertz. */
type PitchRange = [number, number];

const BASELINE_START_HERTZ = 150;
const BASELINE_FALL_HERTZ = 22;
const PHRASE_PAUSE_SECONDS = 0.25;
const SENTENCE_PAUSE_SECONDS = 0.3;
const PARAGRAPH_PAUSE_SECONDS = 0.6;
const GEMINATE_LENGTHENING = 1.7;
const PHRASE_FINAL_LENGTHENING = 1.5;
const PHRASE_BOUNDARY = /(?<=[,;:—–…?!।.]|\s-)(?=\P{L}*\p{L})/u;
const PHRASE_END = /([,;:—–…?!।.]|\s-)\P{L}*$/u;
const FUNCTION_WORDS = new Set(
  'का के की को से ने में पर है हैं था थी थे थीं और कि तो भी ही रहा रही रहे हो'.split(' '),
);

function getPhonemeSeconds({ symbol, isVowel, isGeminate, isNasalization }: HindiPhoneme): number {
  if (isVowel) return LONG_VOWELS.has(symbol) ? 0.135 : 0.075;
  if (isNasalization) return 0.04;
  const lengthening = isGeminate ? GEMINATE_LENGTHENING : 1;
  if (/^[rɽ]$/.test(symbol)) return 0.045 * lengthening;
  if (/^[yvlhnmṇṅ]$/.test(symbol)) return 0.065 * lengthening;
  return (/^(.h|[sśṣf])$/.test(symbol) ? 0.115 : 0.085) * lengthening;
}

/** Content words rise and function words fall; the last word falls unless it asks a question. */
function getPitchRange(words: string[], wordIndex: number): PitchRange {
  const word = words[wordIndex];
  const progress = wordIndex / Math.max(1, words.length - 1);
  const baselineHertz = BASELINE_START_HERTZ - BASELINE_FALL_HERTZ * progress;
  let ratios = FUNCTION_WORDS.has(word) ? [1.06, 1] : [0.96, 1.16];
  if (wordIndex === words.length - 1) ratios = [1.02, word.includes('?') ? 1.3 : 0.87];
  return [baselineHertz * ratios[0], baselineHertz * ratios[1]];
}

function createWordSegments(
  phonemes: HindiPhoneme[],
  wordIndex: number,
  [startHertz, endHertz]: PitchRange,
  endsPhrase: boolean,
): Segment[] {
  const vowels = phonemes.filter(({ isVowel }) => isVowel);
  return phonemes.flatMap((phoneme) => {
    const phones = getPhones(phoneme.symbol);
    const seconds = getPhonemeSeconds(phoneme);
    if (!phoneme.isVowel) return createSegments(phones, { seconds, wordIndex });
    const pitch = [0.1, 0.9].map((fraction): [number, number] => {
      const progress = (vowels.indexOf(phoneme) + fraction) / vowels.length;
      return [fraction, startHertz + (endHertz - startHertz) * progress];
    });
    const lengthening = endsPhrase && phoneme === vowels.at(-1) ? PHRASE_FINAL_LENGTHENING : 1;
    return createSegments(phones, { seconds: seconds * lengthening, pitch, wordIndex });
  });
}

function planSentence({ words, endsParagraph }: Sentence, lexicon: Lexicon): DiphoneUtterance {
  // A dash or an ellipsis without spaces divides a written word into several fragments.
  const fragments = words.flatMap((word, wordIndex) =>
    word.split(PHRASE_BOUNDARY).map((text) => ({ text, wordIndex })),
  );
  const segments = mapCollectingErrors(fragments, ({ text, wordIndex }, index): Segment[] => {
    const phonemes = text.split(/[\p{P}\s]+/u).flatMap((part) => pronounceHindiWord(part, lexicon));
    const isLast = index === fragments.length - 1;
    if (phonemes.length === 0) {
      if (isLast) throw new Error(`cannot pronounce "${words[wordIndex]}": it has no letters`);
      return [];
    }
    const hasPause = !isLast && PHRASE_END.test(text);
    const pitchRange = getPitchRange(words, wordIndex);
    return [
      ...createWordSegments(phonemes, wordIndex, pitchRange, isLast || hasPause),
      ...(hasPause ? [{ phone: PAUSE_PHONE, seconds: PHRASE_PAUSE_SECONDS }] : []),
    ];
  });
  return {
    words,
    segments: addEdgePauses(segments.flat()),
    pauseSeconds: endsParagraph ? PARAGRAPH_PAUSE_SECONDS : SENTENCE_PAUSE_SECONDS,
  };
}

/** Returns an utterance for each sentence. Throws an AggregateError of unpronounceable words. */
export const planHindi = (text: string, lexicon: Lexicon): DiphoneUtterance[] =>
  mapCollectingErrors(splitSentences(text), (sentence) => planSentence(sentence, lexicon));
