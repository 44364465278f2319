import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Issue } from '../issues';

interface ContentSize {
  /** The mean size of a lesson directory without its videos. */
  meanLessonBytes: number;
  totalBytes: number;
}

const MAX_MEAN_LESSON_BYTES = 700_000;
const MAX_TOTAL_BYTES = 90_000_000;
const PUBLISHED_DIRECTORIES = ['lessons', 'questions', 'choices', 'cards'];

function listFiles(directory: string): { name: string; bytes: number }[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name, parentPath }) => ({ name, bytes: statSync(join(parentPath, name)).size }));
}

const sumBytes = (files: { bytes: number }[]): number =>
  files.reduce((total, { bytes }) => total + bytes, 0);

export function measureContentSize(contentDirectory: string): ContentSize {
  const lessonFiles = listFiles(join(contentDirectory, 'lessons'));
  const lessonCount = lessonFiles.filter(({ name }) => name === 'lesson.yaml').length;
  const lessonBytes = sumBytes(lessonFiles.filter(({ name }) => !name.startsWith('video.')));
  return {
    meanLessonBytes: Math.round(lessonBytes / Math.max(1, lessonCount)),
    totalBytes: sumBytes(
      PUBLISHED_DIRECTORIES.flatMap((name) => listFiles(join(contentDirectory, name))),
    ),
  };
}

function checkBudget(noun: string, actualBytes: number, maxBytes: number): Issue[] {
  const message = `${noun} is ${actualBytes} bytes, expected at most ${maxBytes}`;
  return actualBytes > maxBytes ? [{ file: 'lessons', message }] : [];
}

export const checkBudgets = ({ meanLessonBytes, totalBytes }: ContentSize): Issue[] => [
  ...checkBudget('the mean size of a lesson without video', meanLessonBytes, MAX_MEAN_LESSON_BYTES),
  ...checkBudget('the size of all content', totalBytes, MAX_TOTAL_BYTES),
];
