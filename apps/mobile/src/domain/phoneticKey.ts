import Sanscript from '@indic-transliteration/sanscript';

type Rule = [pattern: RegExp, replacement: string];

/** Hindi letters that Sanskrit transliteration does not have. */
const DEVANAGARI_RULES: Rule[] = [
  [/\u093c|\u200c|\u200d|ऽ/g, ''],
  [/ँ/g, 'ं'],
  [/[ॉॊ]/g, 'ो'],
  [/[ॅॆ]/g, 'े'],
  [/ऑ/g, 'ओ'],
];

/** Each rule merges spellings that a Hindi or English recognizer does not tell apart. */
const LATIN_RULES: Rule[] = [
  [/r\u0323/g, 'ri'],
  [/h\u0323/g, ''],
  [/[^a-z]/g, ''],
  [/x/g, 'ks'],
  [/w/g, 'v'],
  [/f/g, 'p'],
  [/z/g, 'j'],
  [/q/g, 'k'],
  [/([^aeiou])h+/g, '$1'],
  [/jn|dny/g, 'gy'],
  [/ee/g, 'i'],
  [/oo/g, 'u'],
  [/ey$/, 'e'],
  [/m(?![aeiouy])/g, 'n'],
  [/(.)\1+/g, '$1'],
  [/(.[aeiou])h$/, '$1'],
];

function applyRules(text: string, rules: Rule[]): string {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

export function transliterateToIast(text: string): string {
  return Sanscript.t(text, 'devanagari', 'iast');
}

/** One key per word of `text`, which may be in Devanagari, IAST, casual Roman or a mixture. */
export function computePhoneticKeys(text: string): string[] {
  // Transliteration comes first, because Devanagari vowel signs are combining marks too.
  const devanagari = applyRules(text.normalize('NFD'), DEVANAGARI_RULES);
  return transliterateToIast(devanagari)
    .toLowerCase()
    .normalize('NFD')
    .split(/[\s|,.;!?]+/)
    .map((word) => applyRules(word, LATIN_RULES))
    .filter((key) => key !== '');
}
