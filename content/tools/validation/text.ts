import type { Bank, Lesson } from '../curriculum/loader';
import { LANGUAGES, TOPIC_IDS, type BankKind, type Stage } from '../curriculum/schema';
import { splitParagraphs, splitWords } from '../curriculum/text';
import type { Issue } from '../issues';
import { checkCount, checkUnique } from './counts';

const LESSONS_PER_TOPIC = 3;
const QUESTIONS_PER_TOPIC: Record<BankKind, number> = { booklet: 2, contest: 5 };
const STORY_WORD_RANGES: Record<Stage, [number, number]> = {
  shishu: [50, 80],
  bal: [110, 160],
  kishor: [160, 220],
  tarun: [180, 250],
};

export function checkStory({ stage, file, data: { story } }: Lesson): Issue[] {
  return [
    ...LANGUAGES.flatMap((language) =>
      checkCount(
        { file, field: `story.${language}` },
        'words',
        splitWords(story[language]).length,
        ...STORY_WORD_RANGES[stage],
      ),
    ),
    ...checkCount(
      { file, field: 'story.en' },
      'paragraphs as in story.hi',
      splitParagraphs(story.en).length,
      splitParagraphs(story.hi).length,
    ),
  ];
}

export function checkLessonCounts(stage: Stage, lessons: Lesson[]): Issue[] {
  return TOPIC_IDS.flatMap((topicId) => {
    const topicLessons = lessons.filter(({ data }) => data.topicId === topicId);
    const noun = `valid lessons with topicId ${topicId}`;
    return [
      ...checkCount({ file: `lessons/${stage}` }, noun, topicLessons.length, LESSONS_PER_TOPIC),
      ...checkUnique(
        topicLessons.map(({ file, data }) => ({ file, field: 'order', value: data.order })),
      ),
    ];
  });
}

export const checkBankCounts = ({ file, kind, data }: Bank): Issue[] =>
  TOPIC_IDS.flatMap((topicId) =>
    checkCount(
      { file },
      `questions with topicId ${topicId}`,
      data.filter((question) => question.topicId === topicId).length,
      QUESTIONS_PER_TOPIC[kind],
    ),
  );
