import { splitWords, type Cue } from './timing';

export interface Sentence {
  text: string;
  /** Undefined if the story has no usable timing. */
  cueIndex?: number;
  /** The share of the paragraph's words that precede the sentence. */
  startFraction: number;
  endFraction: number;
}

/** The paragraphs of `story` as sentences. Cues that were written for another text are ignored. */
export function splitStory(story: string, cues: readonly Cue[]): Sentence[][] {
  const cueIndexByWord = cues.flatMap(({ wordCount }, cueIndex) =>
    new Array<number>(wordCount).fill(cueIndex),
  );
  const hasTiming = cueIndexByWord.length === splitWords(story).length;
  const paragraphs = story
    .split('\n')
    .map(splitWords)
    .filter((words) => words.length > 0);

  let storyWordIndex = 0;
  return paragraphs.map((words) => {
    const sentences: Sentence[] = [];
    words.forEach((word, index) => {
      const cueIndex = hasTiming ? cueIndexByWord[storyWordIndex++] : undefined;
      const endFraction = (index + 1) / words.length;
      const sentence: Sentence | undefined = sentences[sentences.length - 1];
      if (sentence && sentence.cueIndex === cueIndex) {
        sentence.text += ` ${word}`;
        sentence.endFraction = endFraction;
      } else {
        sentences.push({ text: word, cueIndex, startFraction: index / words.length, endFraction });
      }
    });
    return sentences;
  });
}
