import { expect, type Locator, type Page } from '@playwright/test';
import type { Child, Lesson, Question, Stage } from '../../src/domain/types';
import { createAccount, createChild, type TestAccount } from './api';
import { openProfile } from './flows';
import type { Phone } from './phone';

export interface Student {
  parent: TestAccount;
  child: Child;
  /** The lesson that Learn offers first. */
  lesson: Lesson;
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** The lessons of `stage` in study order, fetched one at a time until `isMatch` accepts one. */
export async function findLesson(
  { http }: TestAccount,
  stage: Stage,
  isMatch: (lesson: Lesson) => boolean = () => true,
): Promise<Lesson> {
  const { data: manifest } = await http.GET('/lessons', { params: { query: { stage } } });
  const summaries = manifest!.lessons
    .filter(({ isPublished }) => isPublished)
    .sort((a, b) => a.order - b.order || a.topicId - b.topicId);
  for (const { id } of summaries) {
    const { data: lesson } = await http.GET('/lessons/{id}', { params: { path: { id } } });
    if (isMatch(lesson!)) return lesson!;
  }
  throw new Error(`stage ${stage} has no matching lesson`);
}

/** Signs a new family in, and opens Learn for its child. */
export async function signInStudent(phone: Phone, classNumber = 5): Promise<Student> {
  const parent = await createAccount('parent');
  const child = await createChild(parent, { classNumber });
  const lesson = await findLesson(parent, child.stage);
  await phone.signIn(parent.subject);
  await openProfile(phone.page);
  await expect(getStartButton(phone.page, lesson)).toBeVisible();
  return { parent, child, lesson };
}

export function getStartButton(page: Page, lesson: Lesson): Locator {
  return getButton(page, `Start “${lesson.titleEn}”`);
}

export async function waitForStep(page: Page, step: number): Promise<void> {
  await expect(page.getByRole('progressbar', { name: `Step ${step} of 5` })).toBeVisible();
}

/** Presses the main button of each step from `startStep` on, without waiting for step 5. */
export async function advanceToStep(page: Page, targetStep: number, startStep = 1): Promise<void> {
  for (let step = startStep; step < targetStep; step++) {
    await waitForStep(page, step);
    // The buttons of the verse move once the recognizer has reported that it is available.
    if (step === 3) await page.getByText(/^(Now you say it|Speaking practice)/).waitFor();
    if (step === 4) await getButton(page, 'I resolve to do this').click();
    await page.getByRole('button', { name: /^(Hear the story|Next|Next: the verse)$/ }).click();
  }
  await waitForStep(page, targetStep);
}

export async function answerQuestion(
  page: Page,
  { options, correctIndex }: Question,
  isCorrect: boolean,
): Promise<void> {
  await getButton(page, options[(correctIndex + (isCorrect ? 0 : 1)) % options.length].en).click();
}

export async function leaveQuestion(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^(Next question|Finish lesson)$/ }).click();
}

export async function finishQuiz(page: Page, lesson: Lesson, isCorrect: boolean): Promise<void> {
  for (const question of lesson.questions) {
    await answerQuestion(page, question, isCorrect);
    await leaveQuestion(page);
  }
}
