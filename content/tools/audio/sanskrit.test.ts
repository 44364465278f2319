import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planVerse } from './sanskrit';
import { computeStartTimes } from './segments';

const listPhones = (verse) =>
  planVerse(verse)[0]
    .segments.slice(1, -1)
    .map(({ phone }) => phone)
    .join(' ');
const listPadas = (verse) => planVerse(verse).map(({ words }) => words.join(' '));

test('no inherent vowel is deleted', () => assert.equal(listPhones('मम वद'), 'm a m a v a dh a'));

test('a final visarga echoes its vowel', () => assert.equal(listPhones('रविः'), 'r a v ih h ih'));

test('an anusvara is m at the end of a word and assimilates inside one', () => {
  assert.equal(listPhones('नक्तंदिनं ते'), 'n a k th a n dh ih n a m th ee');
});

test('a laghu syllable lasts one matra and a guru syllable two', () => {
  const [{ segments }] = planVerse('उद्यमेन हि');
  const onsets = computeStartTimes(segments).filter(
    (_, index) => segments[index].pitch?.length === 2,
  );

  const intervalsMs = onsets
    .slice(1)
    .map((onset, index) => Math.round((onset - onsets[index]) * 1000));

  assert.deepEqual(intervalsMs, [500, 250, 500, 250]);
});

test('a line of sixteen syllables is split into padas', () => {
  assert.deepEqual(listPadas('उद्यमेन हि सिध्यन्ति कार्याणि न मनोरथैः ।'), [
    'उद्यमेन हि सिध्यन्ति',
    'कार्याणि न मनोरथैः',
  ]);
});

test('padas that sandhi joins stay together', () => {
  assert.equal(listPadas('मा कर्मफलहेतुर्भूर्मा ते सङ्गोऽस्त्वकर्मणि ॥').length, 1);
});
