import { splitSentences } from '../curriculum/text';
import { mapCollectingErrors } from '../issues';
import { parseDevanagari } from './devanagari';
import type { Lexicon } from './lexicons';
import { parseTable } from './table';

interface EnglishToken {
  /** ASCII letters and digits, followed by at most one punctuation mark. */
  text: string;
  /** A lexicon entry for the token, without its possessive ending. */
  entry?: { headword: string; arpabet: string };
}

/** A sentence, and the silence after it. */
export interface EnglishUtterance {
  words: { text: string; tokens: EnglishToken[] }[];
  pauseSeconds: number;
}

const SENTENCE_PAUSE_SECONDS = 0.3;
const PARAGRAPH_PAUSE_SECONDS = 0.6;
/** A run of letters and digits (with "don't", "3.5" and "1,000"), then whatever separates it. */
const TOKEN = /((?:[\p{L}\p{M}\p{N}]|(?<=\p{L})'(?=\p{L})|(?<=\d)[.,:](?=\d))+)([^\p{L}\p{N}]*)/gu;
const UNSPOKEN_SYMBOL = /[\p{S}&%#@]/u;
const IAST_SYMBOL = /ai|au|[kgcjṭḍtdpb]h|sh|./gu;
const ARPABET_BY_IAST = parseTable(`
  a:AH ā:AA i:IH ī:IY u:UH ū:UW ṛ:R+IH ṝ:R+IY ḷ:L+IH e:EY ai:AY o:OW au:AW ê:EH ô:AO
  k:K kh:K g:G gh:G ṅ:NG  c:CH ch:CH j:JH jh:JH ñ:N  ṭ:T ṭh:T ḍ:D ḍh:D ṇ:N
  t:T th:T d:D dh:D n:N  p:P ph:P b:B bh:B m:M  y:Y r:R l:L v:V w:W  ś:SH ṣ:SH sh:SH s:S h:HH
  ṃ:M ṁ:M ḥ:HH+AH ~:N f:F z:Z ɽ:R ɽh:R`);

const removeDiacritics = (text: string): string => text.normalize('NFD').replace(/\p{M}/gu, '');

/** Returns undefined unless `word` is Devanagari, or IAST with at least one diacritic. */
function parseIndicWord(word: string): string[] | undefined {
  if (/\p{Script=Devanagari}/u.test(word)) return parseDevanagari(word).map(({ symbol }) => symbol);
  return /[āīūṛṝḷṅñṭḍṇśṣṃṁḥ]/.test(word) ? (word.match(IAST_SYMBOL) ?? []) : undefined;
}

/** Stresses the long vowels, or the first vowel of a word that has none. */
function convertToArpabet(symbols: string[], word: string): string {
  const phones = symbols.flatMap((symbol) => {
    if (ARPABET_BY_IAST[symbol]) return ARPABET_BY_IAST[symbol].split('+');
    throw new Error(`cannot pronounce "${word}": "${symbol}" is not IAST`);
  });
  const arpabet = phones
    .join(' ')
    .replace(/AA|IY|UW|EY|AY|OW|AW|EH|AO/g, (vowel) => `${vowel}1`)
    .replace(/AH|IH|UH/g, (vowel) => `${vowel}0`);
  return arpabet.includes('1') ? arpabet : arpabet.replace('0', '1');
}

function createToken(spelling: string, punctuation: string, lexicon: Lexicon): EnglishToken {
  const stem = spelling.replace(/'s$/, '');
  const ending = spelling.slice(stem.length) + punctuation;
  const key = stem.toLowerCase();
  const indicSymbols = parseIndicWord(key);
  const arpabet =
    lexicon.get(key) ??
    (indicSymbols ? convertToArpabet(indicSymbols, stem) : lexicon.get(removeDiacritics(key)));
  if (arpabet) {
    // The suffix keeps Festival from expanding a name as an abbreviation or an English homograph.
    const headword = `${removeDiacritics(indicSymbols?.join('') ?? key).replace(/[^a-z]/g, '')}qa`;
    return { text: headword + ending, entry: { headword, arpabet } };
  }
  const text = removeDiacritics(stem);
  if (/[^ -~]/.test(text)) throw new Error(`cannot pronounce "${stem}": it is not in Latin script`);
  return { text: text + ending };
}

/** Reduces the characters between two tokens to the one mark that affects the phrasing. */
function selectPunctuation(separator: string): string {
  if (/…|\.\.\./.test(separator)) return ',';
  return /[?!.,;:]/.exec(separator)?.[0] ?? (/[—–]|\s-|--/.test(separator) ? ',' : '');
}

function tokenizeWord(word: string, lexicon: Lexicon): EnglishToken[] {
  const symbol = UNSPOKEN_SYMBOL.exec(word);
  if (symbol) throw new Error(`cannot pronounce "${word}": write "${symbol[0]}" in words`);
  const matches = [...word.normalize('NFC').replaceAll('’', "'").matchAll(TOKEN)];
  if (matches.length === 0) throw new Error(`cannot pronounce "${word}": it has no letters`);
  return matches.map(([, spelling, separator]) =>
    createToken(spelling, selectPunctuation(separator), lexicon),
  );
}

/** Returns an utterance for each sentence. Throws an AggregateError of unpronounceable words. */
export const planEnglish = (text: string, lexicon: Lexicon): EnglishUtterance[] =>
  mapCollectingErrors(splitSentences(text), ({ words, endsParagraph }) => ({
    words: mapCollectingErrors(words, (word) => ({
      text: word,
      tokens: tokenizeWord(word, lexicon),
    })),
    pauseSeconds: endsParagraph ? PARAGRAPH_PAUSE_SECONDS : SENTENCE_PAUSE_SECONDS,
  }));
