import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planEnglish } from './english';

const LEXICON = new Map([['asha', 'AA1 SH AA0']]);

const listTokens = (text) =>
  planEnglish(text, LEXICON).flatMap(({ words }) => words.flatMap(({ tokens }) => tokens));

const SPOKEN_TEXTS = {
  '“Don’t!” she said.': "Don't! she said.",
  'Wait—no… go': 'Wait, no, go',
  'Wait — no': 'Wait, no',
  'drip-drop': 'drip drop',
  'the girls’ café': 'the girls cafe',
  'at 5:30, or 1,000': 'at 5:30, or 1,000',
};

for (const [text, expected] of Object.entries(SPOKEN_TEXTS)) {
  test(`${text} is spoken as ${expected}`, () => {
    assert.equal(
      listTokens(text)
        .map((token) => token.text)
        .join(' '),
      expected,
    );
  });
}

test('a lexicon entry applies to a capitalised possessive', () => {
  assert.deepEqual(listTokens('Asha’s'), [
    { text: "ashaqa's", entry: { headword: 'ashaqa', arpabet: 'AA1 SH AA0' } },
  ]);
});

for (const word of ['ahiṃsā', 'अहिंसा']) {
  test(`${word} is pronounced by rule`, () => {
    assert.equal(listTokens(word)[0].entry.arpabet, 'AH0 HH IH0 M S AA1');
  });
}
