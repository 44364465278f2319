import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { CONTEST_UTC_OFFSET_MINUTES } from '../../src/domain/contests';
import { addDays, MS_PER_MINUTE, toLocalDate } from '../../src/domain/dates';
import type { Child, ClassContest, Contest, SchoolClass, Schemas } from '../../src/domain/types';
import { createAccount, createChild, createContest, type TestAccount } from './api';
import { openProfile } from './flows';
import type { Phone } from './phone';

export interface Student {
  parent: TestAccount;
  child: Child;
}

export async function createStudent(
  overrides: Partial<Schemas['ChildInput']> = {},
): Promise<Student> {
  const parent = await createAccount('parent');
  return { parent, child: await createChild(parent, overrides) };
}

function getIndiaDate(dayOffset = 0): string {
  return addDays(toLocalDate(Date.now(), CONTEST_UTC_OFFSET_MINUTES), dayOffset);
}

/** A contest with a window of 30 minutes. */
export function createStartedContest(
  kind: 'monthly' | 'yearly',
  stage: Schemas['Stage'],
  elapsedMinutes: number,
): Promise<Contest> {
  const startMs = Date.now() - elapsedMinutes * MS_PER_MINUTE;
  const endsAt = new Date(startMs + 30 * MS_PER_MINUTE);
  return createContest({ kind, stage, startsAt: new Date(startMs), endsAt });
}

export async function createClass({ http }: TestAccount, name = '5-B'): Promise<SchoolClass> {
  return (await http.POST('/classes', { body: { id: randomUUID(), name, classNumber: 5 } })).data!;
}

export async function joinClass({ parent, child }: Student, { code }: SchoolClass): Promise<void> {
  await parent.http.POST('/classes/join', { body: { code, childId: child.id } });
}

export async function scheduleContest(
  { http }: TestAccount,
  { id }: SchoolClass,
  dayOffset = 0,
): Promise<ClassContest> {
  const body = { id: randomUUID(), topicIds: [1, 2, 3], date: getIndiaDate(dayOffset) };
  return (await http.POST('/classes/{id}/contests', { params: { path: { id } }, body })).data!;
}

/** Plays a ranked contest through the API. `getAnswer` receives the index of each question. */
export async function submitEntry(
  { parent, child }: Student,
  contestId: string,
  getAnswer: (questionIndex: number) => number = () => 0,
): Promise<void> {
  const params = { path: { id: contestId } };
  const childId = child.id;
  const { data } = await parent.http.POST('/contests/{id}/attempts', { params, body: { childId } });
  const answers = data!.questions.map((_, index) => getAnswer(index));
  const body = { childId, answers, durationMs: 60_000 };
  await parent.http.POST('/contests/{id}/entries', { params, body });
}

export async function openContestsTab(phone: Phone, { parent, child }: Student): Promise<void> {
  await phone.signIn(parent.subject);
  await openProfile(phone.page, child.displayName);
  await phone.page.getByRole('tab', { name: 'Contests' }).click();
}

/** Confirms the first option of each question from `firstNumber` to the last. */
export async function answerQuestions(
  page: Page,
  questionCount: number,
  firstNumber = 1,
): Promise<void> {
  for (let number = firstNumber; number <= questionCount; number++) {
    await expect(page.getByText(`Question ${number} of ${questionCount}`)).toBeVisible();
    await page.getByRole('radio').first().click();
    await page.getByRole('button', { name: 'Confirm answer' }).click();
  }
}

export async function enterClassCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Class code' }).fill(code);
  await page.getByRole('button', { name: 'Join class' }).click();
}
