import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createElement } from 'react';
import { MediaDirectory } from '../MediaDirectory';
import { buildLesson, createContentFixture, LESSON_DIRECTORY } from '../testing/contentFixture';
import { createVideoTarget } from './targets';

const LESSON = {
  data: buildLesson({ story: { hi: 'एक।\n\nदो।\n\nतीन।', en: 'One.\n\nTwo.\n\nThree.' } }),
};

const buildShots = (indices, width = 1) =>
  indices.map((paragraphIndex) => ({
    paragraphIndex,
    scene: () => createElement('svg', { width }),
  }));

function computeInputHash(context, shots, narration = 'narration') {
  const fixture = createContentFixture(context);
  fixture.writeFile(`${LESSON_DIRECTORY}/story.en.mp3`, narration);
  const media = MediaDirectory.open(fixture.contentDirectory, LESSON_DIRECTORY, []);
  return createVideoTarget(LESSON, shots, media, 'en').inputHash;
}

test('the input hash changes with a scene or the narration, but not with rounding errors', (context) => {
  const original = computeInputHash(context, buildShots([0, 1, 2]));

  assert.equal(computeInputHash(context, buildShots([0, 1, 2], 1.0000000001)), original);
  assert.notEqual(computeInputHash(context, buildShots([0, 1, 2], 2)), original);
  assert.notEqual(computeInputHash(context, buildShots([0, 1, 2]), 'recording'), original);
});

for (const indices of [
  [0, 1],
  [1, 1, 2],
  [0, 2, 1],
  [0, 1, 3],
]) {
  test(`shots at paragraphs ${indices} are refused`, (context) => {
    assert.throws(
      () => computeInputHash(context, buildShots(indices)),
      /paragraphIndex rises from 0 to at most 2/,
    );
  });
}
