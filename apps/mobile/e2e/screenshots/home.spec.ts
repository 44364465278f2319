import { createAccount, createChild, createContest, expect, test } from '../support/fixtures';
import { finishCardReveal, openProfile, passParentGate } from '../support/flows';
import { createPendingTask, createStudyDay, listStageLessons } from '../support/history';
import { captureScreen } from './captureScreen';

const STUDY_DAY_COUNT = 7;

/** Asha has studied for a week, and has two pending tasks. */
async function createStudyingFamily() {
  const parent = await createAccount('parent');
  const child = await createChild(parent);
  await createChild(parent, { displayName: 'Kabir', classNumber: 2, avatar: 'avatar-02' });
  const lessons = await listStageLessons(parent, child);
  for (let index = 0; index < STUDY_DAY_COUNT; index++) {
    await createStudyDay(parent, { child, lesson: lessons[index + 1], ageDays: index + 1 });
  }
  await createPendingTask(parent, { child, lesson: lessons[0] });
  await createPendingTask(parent, { child, lesson: lessons[7], ageDays: 5 });
  return { parent, child };
}

async function earnCertificate({ http }, { id: childId, stage }) {
  const contest = await createContest({
    kind: 'yearly',
    stage,
    startsAt: new Date(Date.now() - 60_000),
    endsAt: new Date(Date.now() + 600_000),
  });
  const params = { path: { id: contest.id } };
  await http.POST('/contests/{id}/registrations', { params, body: { childId } });
  const { data } = await http.POST('/contests/{id}/attempts', { params, body: { childId } });
  const body = { childId, answers: data.questions.map(() => 0), durationMs: 60_000 };
  await http.POST('/contests/{id}/entries', { params, body: { ...body, utcOffsetMinutes: 330 } });
}

async function captureSection(page, headingName, name) {
  await page
    .getByRole('heading', { name: headingName, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, name);
}

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

test('learn and topic', async ({ page, phone }) => {
  const { parent } = await createStudyingFamily();
  await phone.signIn(parent.subject);
  await openProfile(page);
  await finishCardReveal(page);
  await page.getByRole('tab', { name: 'Learn' }).click();
  await captureScreen(page, 'learn');
  await captureSection(page, 'Topics', 'learn-topics');

  await pressButton(page, / lessons? done$/);
  await captureScreen(page, 'topic');
  await phone.updateDeviceState({ freeBytes: 0 });
  await pressButton(page, /^Download “/);
  await expect(page.getByText(/The phone is full/)).toBeVisible();
  await captureScreen(page, 'topic-storage-full');
  await phone.updateDeviceState({ freeBytes: 8_000_000_000 });
  await pressButton(page, /^Retry/);
  await expect(page.getByText('Up next · Downloaded')).toBeVisible();
  await pressButton(page, 'Back');

  await phone.setConnection('none');
  await page
    .getByRole('button', { name: / lessons? done$/ })
    .nth(2)
    .click();
  await pressButton(page, /^Download “/);
  await captureScreen(page, 'topic-offline');
  await pressButton(page, 'Back');

  await phone.setConnection('wifi');
  await pressButton(page, /switch profile/);
  await openProfile(page, 'Kabir');
  await captureScreen(page, 'learn-shishu');
  await page.getByRole('tab', { name: 'Rewards' }).click();
  await captureScreen(page, 'rewards-shishu-new');
});

test('rewards', async ({ page, phone }) => {
  const { parent, child } = await createStudyingFamily();
  await earnCertificate(parent, child);
  await createStudyDay(parent, { child, lesson: (await listStageLessons(parent, child))[1] });
  await phone.signIn(parent.subject);
  await expect.poll(() => phone.queryDatabase('SELECT key FROM child_cards')).not.toEqual([]);
  await openProfile(page);
  await pressButton(page, 'Next card');
  await captureScreen(page, 'card-reveal');
  await finishCardReveal(page);
  await captureScreen(page, 'rewards');

  await pressButton(page, /^Show all/);
  await captureSection(page, 'Card album', 'rewards-album');
  await pressButton(page, /Indigo card$/);
  await captureScreen(page, 'card-detail');
  await pressButton(page, 'Close');
  await page
    .getByRole('button', { name: /^Locked card/ })
    .last()
    .click();
  await captureScreen(page, 'card-locked');
  await pressButton(page, 'Close');
  await captureSection(page, 'Certificates', 'rewards-certificates');

  await pressButton(page, /^Yearly Grand Contest/);
  await expect(page.getByRole('img', { name: /^Certificate of/ })).toBeVisible();
  await captureScreen(page, 'certificate');
  await pressButton(page, 'Back');

  await pressButton(page, /^Questions for/);
  await captureScreen(page, 'booklet');
  await pressButton(page, /\d+ questions$/);
  await pressButton(page, /Show answer$/);
  await captureScreen(page, 'booklet-topic');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Shishu' }).click();
  await pressButton(page, /\d+ questions$/);
  await pressButton(page, /Show answer$/);
  await captureScreen(page, 'booklet-pictures');
});

test('parent area', async ({ page, phone }) => {
  const { parent, child } = await createStudyingFamily();
  const teacher = await createAccount('teacher');
  const { data: schoolClass } = await teacher.http.POST('/classes', {
    body: { id: crypto.randomUUID(), name: 'Class 5 B', classNumber: 5 },
  });
  await parent.http.POST('/classes/join', { body: { code: schoolClass.code, childId: child.id } });
  await phone.signIn(parent.subject);
  await phone.updateDeviceState({ speechAvailability: 'downloadable' });
  await pressButton(page, 'Parent area');
  await passParentGate(page);
  await captureScreen(page, 'parent-pending');
  await captureSection(page, 'Recent home tasks', 'parent-history');
  await captureSection(page, 'School classes', 'parent-manage');
  await pressButton(page, 'Leave Class 5 B');
  await captureScreen(page, 'parent-leave-class');
  await pressButton(page, /^Leave class$/);
  await expect(page.getByText('Asha has left Class 5 B')).toBeVisible();
  await page.getByRole('tab', { name: 'Kabir' }).click();
  await captureScreen(page, 'parent-no-tasks');
});

test('settings', async ({ page, phone }) => {
  const parent = await createAccount('parent');
  await createChild(parent);
  await phone.signIn(parent.subject);
  await openProfile(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await phone.updateDeviceState({ notificationPermission: 'denied' });
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await captureScreen(page, 'settings-reminder-denied');

  await phone.updateDeviceState({ notificationPermission: 'granted' });
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await captureScreen(page, 'settings');
  await pressButton(page, /^Time/);
  await captureScreen(page, 'settings-time');
  await pressButton(page, 'Close');

  await pressButton(page, 'Credits and licences');
  await captureScreen(page, 'settings-credits');
  await pressButton(page, 'Back');
  await captureSection(page, 'About', 'settings-account');
  await pressButton(page, 'Sign out');
  await passParentGate(page);
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, 'Cancel');

  await phone.setConnection('none');
  await pressButton(page, 'Delete account');
  await passParentGate(page);
  await pressButton(page, 'Delete for good');
  await captureScreen(page, 'settings-delete-offline');
});

test('missing booklet', async ({ page, phone }) => {
  const parent = await createAccount('parent');
  await createChild(parent);
  await phone.signIn(parent.subject);
  await openProfile(page);
  await page.getByRole('tab', { name: 'Rewards' }).click();
  await pressButton(page, /^Questions for/);
  await phone.setConnection('none');
  await page.getByRole('radio', { name: 'Tarun' }).click();
  await expect(page.getByText('This booklet is not on the phone yet')).toBeVisible();
  await captureScreen(page, 'booklet-offline');
});
