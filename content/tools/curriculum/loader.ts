import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { readYamlFile } from '../files';
import type { Issue } from '../issues';
import {
  BANK_KINDS,
  createBankSchema,
  createLessonSchema,
  type BankData,
  type BankKind,
  type LessonData,
  type Stage,
} from './schema';

/** `directory` and `file` are relative to the content directory. */
interface SourceFile<Data> {
  stage: Stage;
  directory: string;
  file: string;
  data: Data;
}

export type Lesson = SourceFile<LessonData> & { slug: string };
export type Bank = SourceFile<BankData> & { kind: BankKind };

export function listLessonSlugs(contentDirectory: string, stage: Stage): string[] {
  const stageDirectory = join(contentDirectory, 'lessons', stage);
  if (!existsSync(stageDirectory)) return [];
  return readdirSync(stageDirectory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name)
    .sort();
}

/** Returns undefined after appending the lesson's defects to `issues`. */
export function loadLesson(
  contentDirectory: string,
  stage: Stage,
  slug: string,
  issues: Issue[],
): Lesson | undefined {
  const directory = `lessons/${stage}/${slug}`;
  const file = `${directory}/lesson.yaml`;
  const data = readYamlFile(contentDirectory, file, createLessonSchema(stage), issues);
  return data && { stage, slug, directory, file, data };
}

/** Returns the valid question banks of `stage`, and appends the defects of others to `issues`. */
export function loadBanks(contentDirectory: string, stage: Stage, issues: Issue[]): Bank[] {
  const directory = `questions/${stage}`;
  return BANK_KINDS.flatMap((kind) => {
    const file = `${directory}/${kind}.yaml`;
    const data = readYamlFile(contentDirectory, file, createBankSchema(stage), issues);
    return data ? [{ stage, kind, directory, file, data }] : [];
  });
}
