import { LONG_VOWELS, parseDevanagari, type Phoneme } from './devanagari';
import type { Lexicon } from './lexicons';

export interface HindiPhoneme extends Phoneme {
  isGeminate?: boolean;
  /** A brief nasal that stands for vowel nasalization, which the voice lacks. */
  isNasalization?: boolean;
}

const NASAL_MARKS = new Set(['ṃ', '~']);

const createConsonant = (symbol: string): HindiPhoneme => ({ symbol, isVowel: false });
const createVowel = (symbol: string): HindiPhoneme => ({ symbol, isVowel: true });

const isConsonant = (phoneme?: Phoneme): boolean =>
  phoneme !== undefined && !phoneme.isVowel && !NASAL_MARKS.has(phoneme.symbol);

/** The final inherent vowel is heard in monosyllables (न) and after some clusters (सत्य, मित्र). */
function keepsFinalVowel(phonemes: Phoneme[]): boolean {
  if (phonemes.length === 2) return true;
  const [previous, last] = phonemes.slice(-3, -1);
  if (last.symbol === 'y' && /^[iī]$/.test(previous.symbol)) return true;
  if (!isConsonant(previous) || previous.symbol === last.symbol) return false;
  return /^[yrñ]$/.test(last.symbol) || (last.symbol === 'v' && previous.symbol !== 'r');
}

/** A final virama, visarga or -aṃ marks a Sanskrit word, which keeps every vowel (परमं, साधनम्). */
function isSanskritWord(phonemes: Phoneme[]): boolean {
  const last = phonemes.at(-1);
  return isConsonant(last) || (last?.symbol === 'ṃ' && phonemes.at(-2)?.isInherent === true);
}

/** Deletes the final inherent vowel, then, from right to left, each one in the context VC_CV. */
function deleteInherentVowels(written: Phoneme[]): Phoneme[] {
  if (isSanskritWord(written)) return written;
  const phonemes = [...written];
  if (phonemes.at(-1)?.isInherent && !keepsFinalVowel(phonemes)) phonemes.pop();
  for (let index = phonemes.length - 3; index >= 2; index--) {
    const [next, afterNext] = [phonemes[index + 1], phonemes[index + 2]];
    const isDeleted =
      phonemes[index].isInherent &&
      !isConsonant(phonemes[index - 2]) &&
      isConsonant(next) &&
      !/^[hḥ]$/.test(next.symbol) &&
      afterNext?.isVowel &&
      afterNext.symbol !== 'ṛ';
    if (isDeleted) phonemes.splice(index, 1);
  }
  return phonemes;
}

function pronounceNasalMark(mark: string, previous?: Phoneme, next?: Phoneme): HindiPhoneme {
  const isLabial = next ? /^[pbmvf]/.test(next.symbol) : previous?.symbol === 'a';
  const isNasalization = mark === '~' || LONG_VOWELS.has(previous?.symbol ?? '');
  return { ...createConsonant(isLabial ? 'm' : 'n'), isNasalization };
}

function applyContextRules(phoneme: Phoneme, index: number, phonemes: Phoneme[]): HindiPhoneme[] {
  const [previous, next, afterNext] = [index - 1, index + 1, index + 2].map((i) => phonemes[i]);
  switch (phoneme.symbol) {
    case 'ṃ':
    case '~':
      return [pronounceNasalMark(phoneme.symbol, previous, next)];
    case 'ḥ':
      return next ? [] : [createConsonant('h'), createVowel('a')];
    case 'ṛ':
      return [createConsonant('r'), createVowel('i')];
    case 'j':
      return [createConsonant(next?.symbol === 'ñ' ? 'g' : 'j')];
    case 'ñ':
      return [createConsonant(previous?.symbol === 'j' ? 'y' : 'n')];
    // The diphthongs survive only before a glide or a vowel (भैया, कौआ).
    case 'ai':
      return [createVowel(next?.symbol === 'y' ? 'ai' : 'ê')];
    case 'au':
      return [createVowel(next?.symbol === 'v' || next?.isVowel ? 'au' : 'ô')];
    // A first syllable that ends in h is fronted (कहना, पहले).
    case 'a':
      return index === 1 && next?.symbol === 'h' && !afterNext?.isVowel
        ? [createVowel('ê')]
        : [phoneme];
    default:
      return [phoneme];
  }
}

/** Merges a consonant with its repetition or its own aspirate (बच्चा, अच्छा). */
function mergeGeminates(phonemes: HindiPhoneme[]): HindiPhoneme[] {
  const merged: HindiPhoneme[] = [];
  for (const phoneme of phonemes) {
    const previous = merged.at(-1);
    const isRepeated =
      previous?.isVowel === false &&
      [previous.symbol, `${previous.symbol}h`].includes(phoneme.symbol);
    if (isRepeated)
      merged[merged.length - 1] = { ...phoneme, isGeminate: !previous.isNasalization };
    else merged.push(phoneme);
  }
  return merged;
}

/** Pronounces one word without punctuation. A hyphen in a `lexicon` respelling separates parts. */
export function pronounceHindiWord(word: string, lexicon: Lexicon): HindiPhoneme[] {
  const spelling = lexicon.get(word.normalize('NFC').toLowerCase()) ?? word;
  return mergeGeminates(
    spelling
      .split(/[- ]/)
      .flatMap((part) => deleteInherentVowels(parseDevanagari(part)).flatMap(applyContextRules)),
  );
}
