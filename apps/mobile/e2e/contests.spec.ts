import { formatDateTime } from '../src/i18n/formatters';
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
} from './support/contests';
import { createAccount, expect, setNextClassCode, test } from './support/fixtures';
import { finishCardReveal, openProfile, passParentGate } from './support/flows';

test('acceptance check 8: the daily contest is played once a day', async ({ page, phone }) => {
  await openContestsTab(phone, await createStudent());
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await answerQuestions(page, 5);
  await expect(page.getByText('Five new questions are waiting tomorrow.')).toBeVisible();

  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await finishCardReveal(page);
  await page.getByRole('tab', { name: 'Contests' }).click();

  await expect(page.getByText('Come back tomorrow')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeHidden();
});

test('a daily contest played offline is sent later', async ({ page, phone }) => {
  const student = await createStudent();
  await openContestsTab(phone, student);
  await expect(page.getByText('Today’s five')).toBeVisible();
  await phone.setConnection('none');
  await phone.launchApp();
  await openProfile(page);
  await page.getByRole('tab', { name: 'Contests' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await answerQuestions(page, 5);
  await expect(page.getByText(/^Your answers are saved on this phone/)).toBeVisible();

  await phone.setConnection('wifi');

  await expect(page.getByText('Five new questions are waiting tomorrow.')).toBeVisible();
  const { data } = await student.parent.http.GET('/progress');
  expect(data!.contestEntries).toMatchObject([{ kind: 'daily', childId: student.child.id }]);
});

test('acceptance check 9: a child joins a class by its code', async ({
  page,
  phone,
  secondPhone,
}) => {
  const teacherPage = secondPhone.page;
  await secondPhone.signIn((await createAccount('teacher')).subject);
  await teacherPage.getByRole('button', { name: 'Create class' }).click();
  await teacherPage.getByRole('textbox', { name: 'Class name' }).fill('5-B');
  await teacherPage.getByRole('radio', { name: 'Class 5' }).click();
  await setNextClassCode('K7P2QX');
  await teacherPage.getByRole('button', { name: 'Save' }).click();
  await expect(teacherPage.getByRole('img', { name: 'K 7 P 2 Q X' })).toBeVisible();

  await openContestsTab(phone, await createStudent());
  await page.getByRole('button', { name: 'Join, Weekly · school' }).click();
  await enterClassCode(page, 'ZZZZZZ');
  await expect(page.getByText('Code not found')).toBeVisible();
  await enterClassCode(page, 'K7P2QX');

  await expect(page.getByText('Weekly · 5-B')).toBeVisible();
  await expect(page.getByText('Joined', { exact: true })).toBeVisible();
  await teacherPage.getByRole('button', { name: /^Students, / }).click();
  await expect(teacherPage.getByText('Asha')).toBeVisible();
});

test('acceptance check 10: a late monthly entry is refused', async ({ page, phone }) => {
  const contest = await createStartedContest('monthly', 'tarun', 31);
  const student = await createStudent({ classNumber: 11 });
  const childId = student.child.id;
  const { data } = await student.parent.http.GET('/contests', { params: { query: { childId } } });
  const next = data!.contests.find(
    ({ kind, state }) => kind === 'monthly' && state === 'scheduled',
  )!;

  await openContestsTab(phone, student);

  await expect(page.getByText('Entry has closed this time.')).toBeVisible();
  await expect(page.getByText(formatDateTime(Date.parse(next.startsAt), 330, 'en'))).toBeVisible();
  await expect(page.getByRole('button', { name: 'Enter, Monthly · national' })).toBeHidden();
  await expect(submitEntry(student, contest.id)).rejects.toThrow(/409.*contest_closed/);
});

test('acceptance check 11: a yearly finisher can share a certificate', async ({ page, phone }) => {
  const contest = await createStartedContest('yearly', 'kishor', 1);
  await openContestsTab(phone, await createStudent({ classNumber: 8 }));
  await page.getByRole('button', { name: 'Register, Yearly · grand' }).click();
  await page.getByRole('button', { name: 'Enter, Yearly · grand' }).click();
  await answerQuestions(page, contest.questionCount);
  await page.getByRole('button', { name: 'Your certificate is in Rewards' }).click();
  await finishCardReveal(page);

  await page.getByRole('button', { name: /^Share the \d+ certificate$/ }).click();
  const { contents } = await phone.captureSharedFile(() => passParentGate(page));

  expect(contents.subarray(1, 4).toString()).toBe('PNG');
});

test.describe('weekly contest', () => {
  async function createWeeklyContest() {
    const teacher = await createAccount('teacher');
    const schoolClass = await createClass(teacher);
    const asha = await createStudent();
    const meera = await createStudent({ displayName: 'मीरा' });
    await joinClass(asha, schoolClass);
    await joinClass(meera, schoolClass);
    return { teacher, asha, meera, contest: await scheduleContest(teacher, schoolClass) };
  }

  test('standings reconnect and show a classmate without a name', async ({ page, phone }) => {
    const { asha, meera, contest } = await createWeeklyContest();
    await openContestsTab(phone, asha);
    await page.getByRole('button', { name: 'Enter, Weekly · 5-B' }).click();
    await answerQuestions(page, contest.questionCount);
    await expect(page.getByText('Live', { exact: true })).toBeVisible();
    phone.setApiReachable(false);
    await expect(page.getByText('Connecting')).toBeVisible();
    phone.setApiReachable(true);
    await expect(page.getByText('Live', { exact: true })).toBeVisible();

    await submitEntry(meera, contest.id);

    await expect(page.getByRole('group', { name: /^Rank \d, Classmate, / })).toBeVisible();
    await expect(page.getByText('मीरा')).toBeHidden();
  });

  test('the teacher exports a result that arrived live', async ({ page, phone }) => {
    const { teacher, meera, contest } = await createWeeklyContest();
    await phone.signIn(teacher.subject);
    await page.getByRole('button', { name: /^5-B, / }).click();
    await page.getByRole('button', { name: 'All results and questions' }).click();
    await expect(page.getByText('Live', { exact: true })).toBeVisible();
    await submitEntry(meera, contest.id);
    await expect(page.getByRole('heading', { name: '1 of 2 took part' })).toBeVisible();

    const { contents } = await phone.captureSharedFile(() =>
      page.getByRole('button', { name: 'Export as CSV' }).click(),
    );

    expect(contents.toString()).toMatch(/^\ufeff[^\ufeff]+मीरा/);
  });
});
