import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { VideoShot } from '../../art/scenes/types';
import { planClip, type Clip } from '../audio/clips';
import type { Lexicons } from '../audio/lexicons';
import type { Lesson } from '../curriculum/loader';
import { LANGUAGES } from '../curriculum/schema';
import { splitVerseLines } from '../curriculum/text';
import { readTextFile } from '../files';
import { convertErrorToIssues, type Issue } from '../issues';
import type { MediaDirectory, MediaTarget } from '../MediaDirectory';
import { createVideoTarget, getVideoFileNames } from '../video/targets';
import { parseCaptions } from '../webVtt';

type Generator = 'audio' | 'video';

function createIssue(
  media: MediaDirectory,
  name: string,
  problem: string,
  generator: Generator,
): Issue {
  const message = `${problem}; run "npm run ${generator} -w content"`;
  return { file: `${media.directory}/${name}`, message };
}

function checkTarget(media: MediaDirectory, target: MediaTarget, generator: Generator): Issue[] {
  return [target.mediaName, target.webVttName ?? []].flat().flatMap((name) => {
    const status = media.getStatus(name, target.inputHash);
    const isUsable = status === 'current' || status === 'recorded';
    return isUsable ? [] : createIssue(media, name, `is ${status}`, generator);
  });
}

function checkLeftoverTiming(
  media: MediaDirectory,
  name: string | undefined,
  generator: Generator,
): Issue[] {
  if (!name || !media.isGenerated(name)) return [];
  return [
    createIssue(media, name, 'was generated for a file that a recording replaced', generator),
  ];
}

/** Checks an editor's timing file: its cues must be in order and spell the clip's text. */
function checkTiming(media: MediaDirectory, { webVttName, language, text, field }: Clip): Issue[] {
  if (!webVttName || !media.isRecorded(webVttName)) return [];
  const file = `${media.directory}/${webVttName}`;
  const listWords = (value: string): string[] =>
    language === 'sa' ? splitVerseLines(value).flat() : value.trim().split(/\s+/);
  try {
    const captions = parseCaptions(readTextFile(join(media.path, webVttName)));
    const times = captions.flatMap(({ startSeconds, endSeconds }) => [startSeconds, endSeconds]);
    const messages = [];
    if (times.some((seconds, index) => seconds < times[index - 1])) {
      messages.push('cues must be in order and must not overlap');
    }
    const cueText = captions.map((caption) => caption.text).join(' ');
    if (listWords(cueText).join(' ') !== listWords(text).join(' ')) {
      messages.push(`cues differ from the text of ${field}`);
    }
    return messages.map((message) => ({ file, message }));
  } catch (error) {
    return convertErrorToIssues(error, { file });
  }
}

export function checkAudio(media: MediaDirectory, clips: Clip[], lexicons: Lexicons): Issue[] {
  return clips.flatMap((clip) => {
    const issues = checkTiming(media, clip);
    if (media.isRecorded(clip.mediaName)) {
      return [...issues, ...checkLeftoverTiming(media, clip.webVttName, 'audio')];
    }
    const target = planClip(clip, lexicons, issues);
    return [...issues, ...(target ? checkTarget(media, target, 'audio') : [])];
  });
}

/** A lesson has a video in both languages if it has shots or a recorded video, otherwise none. */
export function checkVideo(media: MediaDirectory, lesson: Lesson, shots?: VideoShot[]): Issue[] {
  const hasRecording = LANGUAGES.some((language) =>
    media.isRecorded(getVideoFileNames(language).mediaName),
  );
  return LANGUAGES.flatMap((language) => {
    const { mediaName, webVttName } = getVideoFileNames(language);
    const file = `${media.directory}/${mediaName}`;
    if (media.isRecorded(mediaName)) {
      if (media.hasFile(webVttName)) return checkLeftoverTiming(media, webVttName, 'video');
      return { file, message: `needs captions in ${webVttName}` };
    }
    if (!shots) {
      if (hasRecording) return { file, message: 'needs a recording, as in the other language' };
      return media.hasFile(mediaName) ? createIssue(media, mediaName, 'has no shots', 'video') : [];
    }
    try {
      return checkTarget(media, createVideoTarget(lesson, shots, media, language), 'video');
    } catch (error) {
      return convertErrorToIssues(error, { file });
    }
  });
}

/** Reports files that nothing refers to, such as a recording with a misspelt name. */
export const checkUnknownFiles = (media: MediaDirectory, knownNames: string[]): Issue[] =>
  readdirSync(media.path)
    .filter((name) => !name.startsWith('.') && !['generated.json', ...knownNames].includes(name))
    .map((name) => ({ file: `${media.directory}/${name}`, message: 'is not used by any text' }));
