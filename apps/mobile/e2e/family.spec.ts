import { createAccount, createChild, expect, test } from './support/fixtures';
import { finishCardReveal, openProfile, passParentGate } from './support/flows';
import { createPendingTask, createStudyDay, listStageLessons } from './support/history';

async function createFamilyWithPendingTask() {
  const parent = await createAccount('parent');
  const child = await createChild(parent);
  const [lesson] = await listStageLessons(parent, child);
  await createPendingTask(parent, { child, lesson });
  return { parent, lesson };
}

async function openParentArea(page) {
  await page.getByRole('button', { name: 'Parent area' }).click();
  await passParentGate(page);
}

test('acceptance check 1: a child in class 5 is in Bal and sees 8 topics', async ({
  page,
  phone,
}) => {
  const parent = await createAccount('parent');
  const { topics } = (await parent.http.GET('/topics')).data;
  await phone.signIn(parent.subject);

  await page.getByRole('textbox', { name: 'Name' }).fill('Asha');
  await page.getByRole('radio', { name: 'Class 5' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Asha, Bal · Class 5' }).click();

  await expect(page.getByRole('button', { name: /switch profile/ })).toContainText('Bal');
  await expect(page.getByRole('button', { name: /, 0 of \d+ lessons? done$/ })).toContainText(
    topics.map(({ nameEn }) => nameEn),
  );
  expect(topics).toHaveLength(8);
});

test('acceptance check 6: confirming a task gives 10 points and lights the lamp', async ({
  page,
  phone,
}) => {
  const { parent, lesson } = await createFamilyWithPendingTask();
  await phone.signIn(parent.subject);
  await openProfile(page);
  await page.getByRole('tab', { name: 'Rewards' }).click();
  await expect(page.getByText('0 points', { exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Today: lamp not lit' })).toBeVisible();

  await page.getByRole('tab', { name: 'Learn' }).click();
  await page.getByRole('button', { name: lesson.practiceEn }).click();
  await passParentGate(page);
  await expect(page.getByText(lesson.homeTaskEn)).toBeVisible();
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(page.getByText(/^Confirmed on /)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await finishCardReveal(page);
  await expect(page.getByText('10 points', { exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Today: lamp lit' })).toBeVisible();
  await expect
    .poll(async () => (await parent.http.GET('/home-tasks')).data.homeTasks)
    .toMatchObject([{ lessonId: lesson.id, state: 'confirmed' }]);
});

test('acceptance check 12: deleting a child removes the profile and its progress', async ({
  page,
  phone,
}) => {
  const parent = await createAccount('parent');
  const child = await createChild(parent);
  await createChild(parent, { displayName: 'Kabir' });
  const [lesson] = await listStageLessons(parent, child);
  await createStudyDay(parent, { child, lesson });
  await phone.signIn(parent.subject);
  await openParentArea(page);
  await expect(page.getByText('Jigyasu · 13 points')).toBeVisible();

  await page.getByRole('button', { name: 'Edit Asha’s profile' }).click();
  await page.getByRole('button', { name: 'Delete profile' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Edit Kabir’s profile' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /^Kabir, / })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Asha, / })).toBeHidden();
  expect(await phone.queryDatabase('SELECT key FROM lesson_progress')).toEqual([]);
  await expect.poll(async () => (await parent.http.GET('/progress')).data.progress).toEqual([]);
});

test('a first confirmed task earns a card, which is revealed once and stays in the album', async ({
  page,
  phone,
}) => {
  const { parent } = await createFamilyWithPendingTask();
  const { cards } = (await parent.http.GET('/cards')).data;
  const card = cards.find(({ unlockRule }) => unlockRule === 'first-task');
  await phone.signIn(parent.subject);
  await openParentArea(page);
  await page.getByRole('button', { name: 'Confirm' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await openProfile(page);
  await expect(page.getByRole('heading', { name: 'You earned a card!' })).toBeVisible();
  await finishCardReveal(page);
  expect(await phone.listPlayedEffects()).toContain('reward');
  await expect
    .poll(async () => (await parent.http.GET('/progress')).data.cards)
    .toMatchObject([{ isRevealed: true }, { isRevealed: true }]);

  await phone.launchApp();
  await openProfile(page);
  await page.getByRole('tab', { name: 'Rewards' }).click();
  await page.getByRole('button', { name: `${card.nameEn}, ` }).click();
  await expect(page.getByText(card.descriptionEn)).toBeVisible();
});

test('deleting the account erases the phone at once and ends its sessions', async ({
  page,
  phone,
}) => {
  const { parent, lesson } = await createFamilyWithPendingTask();
  await phone.signIn(parent.subject);
  await openProfile(page);
  await page
    .getByRole('button', { name: / lessons? done$/ })
    .first()
    .click();
  await page.getByRole('button', { name: `Download “${lesson.titleEn}”` }).click();
  await expect(page.getByText('Up next · Downloaded')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect.poll(async () => (await phone.readDeviceState()).reminder).not.toBeNull();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await passParentGate(page);
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByRole('button', { name: /Apple/ })).toBeVisible();
  expect(await phone.readDeviceState()).toMatchObject({ tokens: null, reminder: null });
  expect(await phone.listFiles()).toEqual([]);
  expect(await phone.queryDatabase('SELECT key FROM children')).toEqual([]);
  await expect(parent.http.GET('/children')).rejects.toThrow('account_deleted');
});
