import { parseTable } from './table';

export interface Phoneme {
  /** IAST, extended with ô and ê (open vowels), f, z, ɽ and ɽh (flaps) and ~ (chandrabindu). */
  symbol: string;
  isVowel: boolean;
  /** The unwritten vowel of a consonant letter. */
  isInherent?: boolean;
}

const VIRAMA = '्';
const VOWEL_LETTERS = parseTable(
  'अ:a आ:ā इ:i ई:ī उ:u ऊ:ū ऋ:ṛ ॠ:ṝ ऌ:ḷ ए:e ऐ:ai ओ:o औ:au ऑ:ô ऍ:ê ॲ:ê',
);
const VOWEL_SIGNS = parseTable('ा:ā ि:i ी:ī ु:u ू:ū ृ:ṛ ॄ:ṝ ॢ:ḷ े:e ै:ai ो:o ौ:au ॉ:ô ॅ:ê');
const CONSONANTS = parseTable(`
  क:k ख:kh ग:g घ:gh ङ:ṅ  च:c छ:ch ज:j झ:jh ञ:ñ  ट:ṭ ठ:ṭh ड:ḍ ढ:ḍh ण:ṇ
  त:t थ:th द:d ध:dh न:n  प:p फ:ph ब:b भ:bh म:m  य:y र:r ल:l ळ:l व:v  श:ś ष:ṣ स:s ह:h`);
/** A nukta changes only these consonants; the voice has no q, x or ɣ. */
const NUKTA_CONSONANTS = parseTable('ज:z ड:ɽ ढ:ɽh फ:f');
const MODIFIERS = parseTable('ं:ṃ ँ:~ ः:ḥ');
/** Avagraha, joiners and Vedic accents. */
const SILENT_CHARACTERS = /ऽ|\u200c|\u200d|\u0951|\u0952/g;
const LETTER = /(.)(\u093c?)([\u093e-\u094d\u0962]?)/gu;

export const LONG_VOWELS = new Set(['ā', 'ī', 'ū', 'ṝ', 'e', 'ai', 'o', 'au', 'ô', 'ê']);

/** Returns every phoneme of `word` as written, including all inherent vowels. */
export function parseDevanagari(word: string): Phoneme[] {
  const spelling = word.normalize('NFD').replaceAll('ॐ', 'ओम्').replace(SILENT_CHARACTERS, '');
  return [...spelling.matchAll(LETTER)].flatMap(([characters, letter, nukta, sign]): Phoneme[] => {
    if (CONSONANTS[letter]) {
      const symbol = (nukta && NUKTA_CONSONANTS[letter]) || CONSONANTS[letter];
      const consonant = { symbol, isVowel: false };
      if (sign === VIRAMA) return [consonant];
      if (!sign) return [consonant, { symbol: 'a', isVowel: true, isInherent: true }];
      if (VOWEL_SIGNS[sign]) return [consonant, { symbol: VOWEL_SIGNS[sign], isVowel: true }];
    }
    if (VOWEL_LETTERS[characters]) return [{ symbol: VOWEL_LETTERS[characters], isVowel: true }];
    if (MODIFIERS[characters]) return [{ symbol: MODIFIERS[characters], isVowel: false }];
    throw new Error(`cannot pronounce "${word}": unsupported character "${characters}"`);
  });
}
