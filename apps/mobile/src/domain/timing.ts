export interface TimeRange {
  startSeconds: number;
  endSeconds: number;
}

/** A sentence of a story or a line of a verse. */
export interface Cue extends TimeRange {
  wordCount: number;
  /** One range per word, or none if the cue lacks a timestamp before each word after the first. */
  wordRanges: TimeRange[];
}

const CUE_HEADER = /^([\d:.]+)\s+-->\s+([\d:.]+)/;
const INLINE_TIMESTAMP = /<([\d:.]+)>/g;

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => word !== '');
}

function parseTimestamp(timestamp: string): number {
  return timestamp.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

function parseCue(block: string): Cue[] {
  const lines = block.split('\n');
  const headerIndex = lines.findIndex((line) => CUE_HEADER.test(line));
  const header = lines[headerIndex]?.match(CUE_HEADER);
  if (!header) return [];

  const [startSeconds, endSeconds] = header.slice(1).map(parseTimestamp);
  const text = lines.slice(headerIndex + 1).join(' ');
  const wordCount = splitWords(text.replace(INLINE_TIMESTAMP, '')).length;
  const inlineSeconds = [...text.matchAll(INLINE_TIMESTAMP)].map(([, timestamp]) =>
    parseTimestamp(timestamp),
  );
  const ranges = [startSeconds, ...inlineSeconds].map((wordStartSeconds, index) => ({
    startSeconds: wordStartSeconds,
    endSeconds: inlineSeconds[index] ?? endSeconds,
  }));
  const wordRanges = ranges.length === wordCount ? ranges : [];
  return [{ startSeconds, endSeconds, wordCount, wordRanges }];
}

/** The cues of a WebVTT text. A track without timing has none. */
export function parseTiming(webVtt = ''): Cue[] {
  return webVtt
    .replace(/\r\n?/g, '\n')
    .split(/\n{2,}/)
    .flatMap(parseCue);
}

/** The index of the last range that has begun, so that it stays current in a pause; -1 if none. */
export function findRangeIndex(ranges: readonly TimeRange[], positionSeconds: number): number {
  return ranges.filter(({ startSeconds }) => startSeconds <= positionSeconds).length - 1;
}
