import { LANGUAGES, type Language, type Question } from '../curriculum/schema';
import type { Issue } from '../issues';
import { checkUnique } from './counts';

export interface LocatedQuestion {
  file: string;
  field: string;
  question: Question;
}

const MAX_LONGEST_CORRECT_SHARE = 0.4;
/** How far the count of a correct index may be from an even spread, as a fraction of it. */
const INDEX_SPREAD_TOLERANCE = 0.25;

export const locateQuestions = (
  questions: Question[],
  file: string,
  listField = '',
): LocatedQuestion[] =>
  questions.map((question, index) => ({ file, field: `${listField}[${index}]`, question }));

export const checkUniqueKeys = (questions: LocatedQuestion[]): Issue[] =>
  checkUnique(
    questions.map(({ file, field, question }) => ({
      file,
      field: `${field}.key`,
      value: question.key,
    })),
  );

export const checkDistinctOptions = ({ file, field, question }: LocatedQuestion): Issue[] =>
  [...LANGUAGES, 'picture' as const].flatMap((property) =>
    checkUnique(
      question.options.flatMap(({ [property]: value }, index) =>
        value ? { file, field: `${field}.options[${index}].${property}`, value } : [],
      ),
    ),
  );

const isCorrectLongest = ({ options, correctIndex }: Question, language: Language): boolean =>
  options.every(
    (option, index) =>
      index === correctIndex || option[language].length < options[correctIndex][language].length,
  );

function checkLengthBalance(questions: Question[], file: string): Issue[] {
  return LANGUAGES.flatMap((language) => {
    const longestCount = questions.filter((item) => isCorrectLongest(item, language)).length;
    const maxCount = Math.floor(questions.length * MAX_LONGEST_CORRECT_SHARE);
    if (longestCount <= maxCount) return [];
    const message = `the correct option is the longest in ${longestCount} of ${questions.length} questions, expected at most ${maxCount}`;
    return { file, field: `options.${language}`, message };
  });
}

function checkIndexBalance(questions: Question[], file: string): Issue[] {
  const optionCount = Math.max(0, ...questions.map(({ options }) => options.length));
  return Array.from({ length: optionCount }).flatMap((_, index) => {
    const actual = questions.filter(({ correctIndex }) => correctIndex === index).length;
    const expected = questions.reduce(
      (total, { options }) => total + (index < options.length ? 1 / options.length : 0),
      0,
    );
    if (Math.abs(actual - expected) <= Math.max(1, expected * INDEX_SPREAD_TOLERANCE)) return [];
    const message = `is ${index} in ${actual} of ${questions.length} questions, expected about ${Math.round(expected)}`;
    return { file, field: 'correctIndex', message };
  });
}

/** Checks that neither the length nor the index of an option reveals the answer. */
export const checkQuestionBalance = (questions: Question[], file: string): Issue[] => [
  ...checkLengthBalance(questions, file),
  ...checkIndexBalance(questions, file),
];
