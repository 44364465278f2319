import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitSentences, splitVerseLines } from './text';

const SENTENCE_LISTS = [
  ['“Why?” she asked.', '“Stop!”', 'He stopped.'],
  ['Mrs. Rao met A. K. Sen.', 'So did I.', 'Good.'],
  ['Wait… Asha... I know.', '“But…”', 'She left.'],
  ['माँ बोलीं, “कौन है?”', 'कोई नहीं था ।', 'वह रुकी — फिर चली।'],
];

for (const expected of SENTENCE_LISTS) {
  test(`splits ${expected.join(' ')}`, () => {
    assert.deepEqual(
      splitSentences(expected.join(' ')).map(({ words }) => words.join(' ')),
      expected,
    );
  });
}

test('a paragraph ends a sentence even without punctuation', () => {
  assert.deepEqual(
    splitSentences('One. Two\n\nthree').map(({ endsParagraph }) => endsParagraph),
    [false, true, true],
  );
});

test('verse lines end at dandas and line breaks', () => {
  assert.deepEqual(splitVerseLines('सह नाववतु । सह नौ\nभुनक्तु ॥'), [
    ['सह', 'नाववतु'],
    ['सह', 'नौ'],
    ['भुनक्तु'],
  ]);
});
