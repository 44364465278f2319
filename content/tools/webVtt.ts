interface TimedWord {
  text: string;
  startSeconds: number;
}

export interface Cue {
  words: TimedWord[];
  endSeconds: number;
}

export interface Caption {
  text: string;
  startSeconds: number;
  endSeconds: number;
}

const TIMING_LINE = /^((?:\d+:)?\d\d:\d\d\.\d{3})\s+-->\s+((?:\d+:)?\d\d:\d\d\.\d{3})/;

const formatTimestamp = (seconds: number): string =>
  new Date(Math.round(seconds * 1000)).toISOString().slice(11, 23);

const parseTimestamp = (timestamp: string): number =>
  timestamp.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);

const escapeText = (text: string): string =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

const unescapeText = (text: string): string =>
  text.replaceAll('&lt;', '<').replaceAll('&gt;', '>').replaceAll('&amp;', '&');

/** Formats cues with an inline timestamp before each word after the first. */
export function formatWebVtt(cues: Cue[]): string {
  const blocks = cues.map(({ words, endSeconds }) => {
    const payload = words.map(
      ({ text, startSeconds }, index) =>
        (index > 0 ? `<${formatTimestamp(startSeconds)}>` : '') + escapeText(text),
    );
    const timing = `${formatTimestamp(words[0].startSeconds)} --> ${formatTimestamp(endSeconds)}`;
    return `${timing}\n${payload.join(' ')}\n`;
  });
  return ['WEBVTT\n', ...blocks].join('\n');
}

/** Formats cues without inline timestamps, which video players would not interpret. */
export const formatCaptions = (captions: Caption[]): string =>
  formatWebVtt(captions.map(({ endSeconds, ...word }) => ({ words: [word], endSeconds })));

/** Returns the cues of a WebVTT document without their tags. */
export function parseCaptions(document: string): Caption[] {
  if (!document.startsWith('WEBVTT')) throw new Error('must start with "WEBVTT"');
  return document.split(/\n{2,}/).flatMap((block) => {
    const lines = block.trim().split('\n');
    const timingIndex = lines.findIndex((line) => line.includes('-->'));
    if (timingIndex < 0) return [];
    const timing = TIMING_LINE.exec(lines[timingIndex]);
    if (!timing) throw new Error(`invalid cue timing "${lines[timingIndex]}"`);
    const payload = lines.slice(timingIndex + 1).join(' ');
    return {
      text: unescapeText(payload.replace(/<[^>]*>/g, '')),
      startSeconds: parseTimestamp(timing[1]),
      endSeconds: parseTimestamp(timing[2]),
    };
  });
}
