export interface Sentence {
  /** Joined by spaces, these are the sentence as written. */
  words: string[];
  endsParagraph: boolean;
}

const SPOKEN_CHARACTER = /[\p{L}\p{N}]/u;
const SENTENCE_END = /([?!।॥]|(?<!\.)\.|(…|\.\.\.)(?=["”’']))["”’')]*$/u;
const ABBREVIATION = /^[“‘"']?(Mr|Mrs|Ms|Dr|St|[A-HJ-Z]|डॉ)\.$/u;
const LOWER_CASE_START = /^\P{L}*\p{Ll}/u;

export const splitParagraphs = (text: string): string[] => text.trim().split(/\s*\n\s*/);

/** Splits at white space. Free-standing punctuation stays with the adjacent word. */
export function splitWords(text: string): string[] {
  const words: string[] = [];
  for (const token of text.trim().split(/\s+/)) {
    const previousWord = words.at(-1);
    const startsWord =
      previousWord === undefined ||
      (SPOKEN_CHARACTER.test(token) && SPOKEN_CHARACTER.test(previousWord));
    if (startsWord) words.push(token);
    else words[words.length - 1] = `${previousWord} ${token}`;
  }
  return words;
}

/** A lower-case word continues the sentence, as in: “Why?” she asked. */
const endsSentence = (word: string, nextWord: string): boolean =>
  SENTENCE_END.test(word) && !ABBREVIATION.test(word) && !LOWER_CASE_START.test(nextWord);

export function splitSentences(text: string): Sentence[] {
  return splitParagraphs(text).flatMap((paragraph) => {
    const words = splitWords(paragraph);
    const sentences: Sentence[] = [];
    let startIndex = 0;
    words.forEach((word, index) => {
      const endsParagraph = index === words.length - 1;
      if (!endsParagraph && !endsSentence(word, words[index + 1])) return;
      sentences.push({ words: words.slice(startIndex, index + 1), endsParagraph });
      startIndex = index + 1;
    });
    return sentences;
  });
}

/** Returns the lines of a verse as lists of words, without dandas. */
export const splitVerseLines = (verse: string): string[][] =>
  verse
    .split(/[।॥\n]/)
    .filter((line) => line.trim())
    .map((line) => line.trim().split(/\s+/));
