import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planHindi } from './hindi';
import { pronounceHindiWord } from './hindiPronunciation';

const transcribeWord = (word, lexicon = new Map()) =>
  pronounceHindiWord(word, lexicon)
    .map(({ symbol, isGeminate }) => symbol + (isGeminate ? ':' : ''))
    .join('');

const listPhones = (text) =>
  planHindi(text, new Map())[0]
    .segments.map(({ phone }) => phone)
    .join(' ');

const PRONUNCIATIONS = {
  न: 'na',
  कमल: 'kamal',
  मिलकर: 'milkar',
  निकलकर: 'nikalkar',
  समझना: 'samajhnā',
  झटपट: 'jhaṭpaṭ',
  दोपहर: 'dopahar',
  पहले: 'pêhle',
  सत्य: 'satya',
  मित्र: 'mitra',
  गर्व: 'garv',
  ज्ञान: 'gyān',
  कृपा: 'kripā',
  अच्छा: 'ach:ā',
  पढ़ना: 'paɽhnā',
  फ़ोन: 'fon',
  ख़ुश: 'khuś',
  डॉक्टर: 'ḍôkṭar',
  हँसकर: 'hanskar',
  लंबा: 'lambā',
  भैया: 'bhaiyā',
  कौआ: 'kauā',
  और: 'ôr',
  दुःख: 'dukh',
  परमं: 'paramam',
};

for (const [word, expected] of Object.entries(PRONUNCIATIONS)) {
  test(`${word} is pronounced ${expected}`, () => assert.equal(transcribeWord(word), expected));
}

test('a precomposed nukta letter equals its decomposition', () => {
  assert.equal(transcribeWord('\u095bरा'), transcribeWord('ज\u093cरा'));
});

test('a hyphen in a respelling keeps the vowel before it', () => {
  assert.equal(transcribeWord('असफल', new Map([['असफल', 'अ-सफल']])), 'asaphal');
});

test('the parts of a hyphenated word are spoken without a pause', () => {
  assert.equal(listPhones('टप-टप'), 'pau T a p T a p pau');
});

for (const text of ['आ, जा', '“आ,” जा', 'आ—जा', 'आ — जा', 'आ…जा', 'आ... जा']) {
  test(`${text} has one inner pause`, () => assert.equal(listPhones(text), 'pau aa pau j aa pau'));
}

test('a question ends at a higher pitch than a statement', () => {
  const getFinalHertz = (text) => planHindi(text, new Map())[0].segments.at(-1).pitch[0][1];

  assert.ok(getFinalHertz('“चलोगे?”') > getFinalHertz('चलोगे।'));
});
