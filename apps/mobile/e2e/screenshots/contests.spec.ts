import type { AvatarId } from '../../src/domain/types';
import {
  answerQuestions,
  createClass,
  createStartedContest,
  createStudent,
  enterClassCode,
  joinClass,
  openContestsTab,
  scheduleContest,
  submitEntry,
} from '../support/contests';
import { createAccount, expect, test, type TestAccount } from '../support/fixtures';
import { finishCardReveal } from '../support/flows';
import { captureScreen } from './captureScreen';

const CLASSMATE_NAMES = ['Zoya', 'Arjun', 'Gurpreet', 'लक्ष्मीप्रिया त्रिवेदी', 'Dev', 'Tara', 'Kabir'];

/** A class in which all but the last student have played today's contest. */
async function createActiveClass(teacher: TestAccount) {
  const schoolClass = await createClass(teacher);
  const contest = await scheduleContest(teacher, schoolClass);
  await scheduleContest(teacher, schoolClass, 6);
  const { data } = await teacher.http.GET('/classes/{id}/contests/{contestId}/results', {
    params: { path: { id: schoolClass.id, contestId: contest.id } },
  });
  for (const [index, displayName] of CLASSMATE_NAMES.entries()) {
    const student = await createStudent({
      displayName,
      avatar: `avatar-0${index + 2}` as AvatarId,
    });
    await joinClass(student, schoolClass);
    if (index === CLASSMATE_NAMES.length - 1) break;
    await submitEntry(student, contest.id, (questionIndex) =>
      questionIndex < index ? -1 : data!.questions[questionIndex].question.correctIndex,
    );
  }
  return { schoolClass, contest };
}

// A question would time out while its variants are captured.
test.beforeEach(({ page }) => page.clock.setFixedTime(new Date()));

test('daily contest', async ({ page, phone }) => {
  await openContestsTab(phone, await createStudent());
  await expect(page.getByText('Needs a class code')).toBeVisible();
  await expect(page.getByText('Today’s five')).toBeVisible();
  await captureScreen(page, 'contests-tab');

  await phone.setConnection('none');
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('radio').nth(1).click();
  await captureScreen(page, 'contests-runner');

  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'contests-leave');

  await page.getByRole('button', { name: 'Keep playing' }).click();
  await answerQuestions(page, 5);
  await captureScreen(page, 'contests-waiting');

  await phone.setConnection('wifi');
  await expect(page.getByText('Five new questions are waiting tomorrow.')).toBeVisible();
  await captureScreen(page, 'contests-daily-result');

  await page.getByRole('button', { name: 'See the answers' }).click();
  await captureScreen(page, 'contests-review');
});

test('weekly contest', async ({ page, phone }) => {
  const { schoolClass, contest } = await createActiveClass(await createAccount('teacher'));
  await createStartedContest('monthly', 'tarun', 31);
  await openContestsTab(phone, await createStudent({ classNumber: 11 }));
  await page.getByRole('button', { name: 'Join, Weekly · school' }).click();
  await enterClassCode(page, 'K7P2QZ');
  await expect(page.getByText('Code not found')).toBeVisible();
  await captureScreen(page, 'contests-code-not-found');

  await enterClassCode(page, schoolClass.code);
  await page.getByRole('button', { name: 'Enter, Weekly · 5-B' }).click();
  await answerQuestions(page, contest.questionCount);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await captureScreen(page, 'contests-standings');

  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await finishCardReveal(page);
  await page.getByRole('tab', { name: 'Contests' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await answerQuestions(page, 5);
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await page.getByRole('button', { name: 'Register, Yearly · grand' }).click();
  await expect(page.getByText('Registered')).toBeVisible();
  await captureScreen(page, 'contests-tab-played');
});

test('Shishu contest that is not counted', async ({ page, phone }) => {
  await openContestsTab(phone, await createStudent({ classNumber: 1 }));
  await expect(page.getByText('Today’s five')).toBeVisible();
  await captureScreen(page, 'contests-tab-shishu');

  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'contests-runner-shishu');

  await phone.setConnection('none');
  await page.clock.setFixedTime(Date.now() + 25 * 3_600_000);
  await expect(page.getByRole('heading', { name: 'Not counted' })).toBeVisible();
  await captureScreen(page, 'contests-not-counted');
});

test('teacher', async ({ page, phone }) => {
  const teacher = await createAccount('teacher');
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  await phone.signIn(teacher.subject);
  await expect(page.getByText('No classes yet')).toBeVisible();
  await captureScreen(page, 'teacher-empty');

  await createActiveClass(teacher);
  await pressButton('Create class');
  await page.getByRole('textbox', { name: 'Class name' }).fill('7-A');
  await page.getByRole('radio', { name: 'Class 7' }).click();
  await captureScreen(page, 'teacher-create');

  await pressButton('Save');
  await expect(page.getByText('No contests yet')).toBeVisible();
  await captureScreen(page, 'teacher-new-class');

  await pressButton('Back');
  await captureScreen(page, 'teacher-classes');

  await pressButton(/^5-B, /);
  await expect(page.getByText('6 of 7 took part')).toBeVisible();
  await captureScreen(page, 'teacher-class');

  await pressButton('Schedule a contest');
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'teacher-schedule');

  await pressButton('Close');
  await pressButton('Class options');
  await captureScreen(page, 'teacher-options');

  await pressButton('Close');
  await pressButton(/^Students, /);
  await captureScreen(page, 'teacher-students');

  await pressButton('Back');
  await pressButton('All results and questions');
  await captureScreen(page, 'teacher-results');

  await page.getByRole('tab', { name: 'Questions' }).click();
  await captureScreen(page, 'teacher-questions');

  await phone.setConnection('none');
  await phone.launchApp();
  await expect(page.getByText('Classes did not load')).toBeVisible();
  await captureScreen(page, 'teacher-offline');
});
