import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatWebVtt, parseCaptions } from './webVtt';

const CUE = {
  words: [
    { text: 'R&D', startSeconds: 0.25 },
    { text: '<ok>', startSeconds: 61.5 },
  ],
  endSeconds: 62,
};

test('a cue has escaped text and a timestamp before each later word', () => {
  assert.equal(
    formatWebVtt([CUE]),
    'WEBVTT\n\n00:00:00.250 --> 00:01:02.000\nR&amp;D <00:01:01.500>&lt;ok&gt;\n',
  );
});

test('parsing restores the text without timestamps', () => {
  assert.deepEqual(parseCaptions(formatWebVtt([CUE])), [
    { text: 'R&D <ok>', startSeconds: 0.25, endSeconds: 62 },
  ]);
});

test('parsing accepts notes, identifiers, short timestamps and wrapped text', () => {
  const document = 'WEBVTT\n\nNOTE draft\n\n1\n00:01.000 --> 00:02.000 align:start\nOne\ntwo\n';

  assert.deepEqual(parseCaptions(document), [{ text: 'One two', startSeconds: 1, endSeconds: 2 }]);
});

test('SubRip timestamps are an error', () => {
  assert.throws(
    () => parseCaptions('WEBVTT\n\n00:00:01,000 --> 00:00:02,000\nOne'),
    /invalid cue timing/,
  );
});
