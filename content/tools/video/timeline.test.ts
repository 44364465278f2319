import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeParagraphStartTimes, estimateCaptions } from './timeline';

const STORY = 'I ran. I hid.\n\nI won.';

test('a paragraph starts with its first sentence', () => {
  assert.deepEqual(computeParagraphStartTimes(STORY, estimateCaptions(STORY, 9)), [0, 6]);
});

test('captions of another text are an error', () => {
  assert.throws(
    () => computeParagraphStartTimes(STORY, estimateCaptions('I ran.', 9)),
    /differ from the story/,
  );
});
