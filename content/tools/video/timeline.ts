import { splitParagraphs, splitSentences } from '../curriculum/text';
import type { Caption } from '../webVtt';

const countTokens = (text: string): number => text.split(/\s+/).length;

/** Times sentences in proportion to their length, for a recording that has no timing file. */
export function estimateCaptions(story: string, durationSeconds: number): Caption[] {
  const sentences = splitSentences(story).map(({ words }) => words.join(' '));
  const secondsPerCharacter = durationSeconds / sentences.join('').length;
  let endSeconds = 0;
  return sentences.map((text) => {
    const startSeconds = endSeconds;
    endSeconds += text.length * secondsPerCharacter;
    return { text, startSeconds, endSeconds };
  });
}

/** Returns the start of the caption that holds the first word of each paragraph. */
export function computeParagraphStartTimes(story: string, captions: Caption[]): number[] {
  const tokenStartTimes = captions.flatMap(({ text, startSeconds }) =>
    Array<number>(countTokens(text)).fill(startSeconds),
  );
  if (tokenStartTimes.length !== countTokens(story)) {
    throw new Error('the cues of the narration differ from the story text');
  }
  let tokenIndex = 0;
  return splitParagraphs(story).map((paragraph) => {
    const startSeconds = tokenStartTimes[tokenIndex];
    tokenIndex += countTokens(paragraph);
    return startSeconds;
  });
}
