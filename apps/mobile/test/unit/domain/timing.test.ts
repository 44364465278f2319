import { splitStory } from '../../../src/domain/story';
import { findRangeIndex, parseTiming } from '../../../src/domain/timing';
import {
  formatVerseLine,
  getWordRanges,
  listScoredWords,
  splitVerse,
} from '../../../src/domain/verse';

const TIMING = `WEBVTT

00:00:01.000 --> 00:00:02.000
It <00:00:01.500>broke.

00:01:03.000 --> 00:01:04.000
She <00:01:03.250>cried.
`;

describe('parseTiming', () => {
  test('each word ends where the next begins', () => {
    expect(parseTiming(TIMING)[1].wordRanges).toEqual([
      { startSeconds: 63, endSeconds: 63.25 },
      { startSeconds: 63.25, endSeconds: 64 },
    ]);
  });

  test('it accepts CRLF, notes, identifiers, settings and cues without word timestamps', () => {
    const webVtt =
      'WEBVTT\r\n\r\nNOTE a\r\n\r\n1\r\n00:01.000 --> 00:02.000 line:0\r\nIt\r\nbroke.';

    expect(parseTiming(webVtt)).toEqual([
      { startSeconds: 1, endSeconds: 2, wordCount: 2, wordRanges: [] },
    ]);
  });

  test.each([undefined, '', 'not WebVTT'])('%j has no cues', (webVtt) => {
    expect(parseTiming(webVtt)).toEqual([]);
  });
});

test.each([
  [0.5, -1],
  [1, 0],
  [30, 0],
  [63.5, 1],
])('findRangeIndex at %d s returns %i', (positionSeconds, expected) => {
  expect(findRangeIndex(parseTiming(TIMING), positionSeconds)).toBe(expected);
});

describe('splitStory', () => {
  test('sentences keep their cue across paragraphs', () => {
    expect(splitStory('It broke.\n\nShe cried.', parseTiming(TIMING))).toMatchObject([
      [{ text: 'It broke.', cueIndex: 0 }],
      [{ text: 'She cried.', cueIndex: 1 }],
    ]);
  });

  test('the timing of another text is ignored', () => {
    expect(splitStory('It broke. She cried aloud.', parseTiming(TIMING))).toEqual([
      [{ text: 'It broke. She cried aloud.', startFraction: 0, endFraction: 1 }],
    ]);
  });
});

describe('splitVerse', () => {
  const formatLines = (verse) => splitVerse(verse).map(formatVerseLine);

  test('a line of two pādas breaks between them', () => {
    expect(formatLines('विद्या ददाति विनयं विनयाद् याति पात्रताम्')).toEqual([
      'विद्या ददाति विनयं',
      'विनयाद् याति पात्रताम्',
    ]);
  });

  test('a pāda of eleven syllables stays on one line', () => {
    expect(formatLines('satyena panthā vitato devayānaḥ')).toHaveLength(1);
  });

  test('a daṇḍa is joined to its word', () => {
    expect(formatLines('सत्यं वद ।\n\nधर्मं चर ॥')).toEqual(['सत्यं वद\u00a0।', 'धर्मं चर\u00a0॥']);
  });
});

test('getWordRanges ignores timing with another number of words', () => {
  expect(getWordRanges(splitVerse('सत्यं वद'), TIMING)).toEqual([]);
});

test('listScoredWords uses the transliteration if the Devanagari has other words', () => {
  const words = listScoredWords('सत्यमेव जयते', 'satyam eva jayate');

  expect(words.map(({ text }) => text)).toEqual(['satyam', 'eva', 'jayate']);
});
