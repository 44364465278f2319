import type { Bank, Lesson } from '../curriculum/loader';
import { LANGUAGES, type Language, type Question } from '../curriculum/schema';
import { computeHash } from '../files';
import { convertErrorToIssues, type Issue } from '../issues';
import type { MediaTarget } from '../MediaDirectory';
import { planEnglish, type EnglishUtterance } from './english';
import { planHindi } from './hindi';
import type { Lexicons } from './lexicons';
import { planVerse } from './sanskrit';
import type { DiphoneUtterance } from './segments';
import { AUDIO_SETTINGS } from './settings';

/** A text that needs an audio file. `file` and `field` locate the text. */
export interface Clip {
  mediaName: string;
  webVttName?: string;
  language: Language | 'sa';
  text: string;
  file: string;
  field: string;
}

/** Everything that the synthesizer is told about a clip. */
export type SpeechPlan =
  | { voice: 'english'; utterances: EnglishUtterance[] }
  | { voice: 'diphone'; utterances: DiphoneUtterance[] };

type PlannedClip = Clip & MediaTarget & { plan: SpeechPlan };

/** The prompt and each option are paragraphs, so that a long pause separates them. */
const listQuestionClips = (questions: Question[], file: string, listField: string): Clip[] =>
  questions.flatMap(({ key, prompt, options }, index) =>
    LANGUAGES.map((language) => ({
      mediaName: `${key}.${language}.mp3`,
      language,
      text: [prompt, ...options].map((text) => text[language]).join('\n'),
      file,
      field: `${listField}[${index}]`,
    })),
  );

export function listLessonClips({ stage, file, data }: Lesson): Clip[] {
  const createClips = (field: 'story' | 'practice'): Clip[] =>
    LANGUAGES.map((language) => ({
      mediaName: `${field}.${language}.mp3`,
      webVttName: field === 'story' ? `story.${language}.vtt` : undefined,
      language,
      text: data[field][language],
      file,
      field: `${field}.${language}`,
    }));
  const verseClip: Clip = {
    mediaName: 'verse.mp3',
    webVttName: 'verse.vtt',
    language: 'sa',
    text: data.verse.devanagari,
    file,
    field: 'verse.devanagari',
  };
  const promptClips = [
    ...createClips('practice'),
    ...listQuestionClips(data.questions, file, 'questions'),
  ];
  return [...createClips('story'), verseClip, ...(stage === 'shishu' ? promptClips : [])];
}

export const listBankClips = ({ stage, file, data }: Bank): Clip[] =>
  stage === 'shishu' ? listQuestionClips(data, file, '') : [];

export const listFileNames = (clips: Clip[]): string[] =>
  clips.flatMap(({ mediaName, webVttName }) => (webVttName ? [mediaName, webVttName] : mediaName));

function planSpeech({ language, text }: Clip, lexicons: Lexicons): SpeechPlan {
  if (language === 'en') return { voice: 'english', utterances: planEnglish(text, lexicons.en) };
  const utterances = language === 'hi' ? planHindi(text, lexicons.hi) : planVerse(text);
  return { voice: 'diphone', utterances };
}

/**
 * Returns undefined after appending the clip's unpronounceable words to `issues`. The hash covers
 * the plan, so it changes only with the text, the settings, or a rule or entry that the text uses.
 */
export function planClip(clip: Clip, lexicons: Lexicons, issues: Issue[]): PlannedClip | undefined {
  try {
    const plan = planSpeech(clip, lexicons);
    return { ...clip, plan, inputHash: computeHash(JSON.stringify([AUDIO_SETTINGS, plan])) };
  } catch (error) {
    issues.push(...convertErrorToIssues(error, { file: clip.file, field: clip.field }));
    return undefined;
  }
}
