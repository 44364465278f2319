import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildQuestion } from '../testing/contentFixture';
import {
  checkDistinctOptions,
  checkQuestionBalance,
  checkUniqueKeys,
  locateQuestions,
} from './questions';

const OPTIONS = [
  { hi: 'आम', en: 'Watermelon' },
  { hi: 'घर', en: 'Fig' },
];

const listFields = (issues) => issues.map(({ field }) => field);

/** Ten questions; the first option is correct in the first `count` of them. */
const buildQuestions = (count, options) =>
  Array.from({ length: 10 }, (_, index) =>
    buildQuestion({ options, correctIndex: index < count ? 0 : 1 }),
  );

test('the correct option may be the longest in 40% of questions', () => {
  assert.deepEqual(checkQuestionBalance(buildQuestions(4, OPTIONS), 'file'), []);
});

test('a higher share is reported for its language', () => {
  assert.deepEqual(listFields(checkQuestionBalance(buildQuestions(5, OPTIONS), 'file')), [
    'options.en',
  ]);
});

test('an uneven spread of the correct index is reported', () => {
  const [issue] = checkQuestionBalance(buildQuestions(8, [OPTIONS[0], OPTIONS[0]]), 'file');

  assert.equal(issue.message, 'is 0 in 8 of 10 questions, expected about 5');
});

test('a repeated key is reported', () => {
  const questions = locateQuestions([buildQuestion(), buildQuestion()], 'file', 'questions');

  assert.deepEqual(listFields(checkUniqueKeys(questions)), ['questions[1].key']);
});

test('a repeated option is reported', () => {
  const [question] = locateQuestions(
    [buildQuestion({ options: [OPTIONS[0], { hi: 'आम', en: 'Mango' }] })],
    'file',
  );

  assert.deepEqual(listFields(checkDistinctOptions(question)), ['[0].options[1].hi']);
});
