import { createAccount, createChild, expect, test } from '../support/fixtures';
import { passParentGate } from '../support/flows';
import { captureScreen } from './captureScreen';

test('first use', async ({ page, phone }) => {
  await phone.launchApp();
  await expect(page.getByRole('button', { name: /Apple/ })).toBeVisible();
  await captureScreen(page, 'onboarding-welcome');

  await phone.signIn();
  await captureScreen(page, 'onboarding-role');

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Asha');
  await page.getByRole('radio', { name: 'Class 5' }).click();
  await captureScreen(page, 'onboarding-first-child');

  await page.getByRole('textbox', { name: 'Name' }).fill('A name that is far too long');
  await captureScreen(page, 'onboarding-name-error');
});

test('profile picker and gate', async ({ page, phone }) => {
  const parent = await createAccount('parent');
  await createChild(parent, { classNumber: 5 });
  await createChild(parent, {
    displayName: 'लक्ष्मीप्रिया त्रिवेदी',
    classNumber: 11,
    avatar: 'avatar-11',
  });
  await phone.signIn(parent.subject);
  await expect(page.getByText('Who is learning today?')).toBeVisible();
  await captureScreen(page, 'onboarding-picker');

  await page.getByRole('button', { name: 'Add a child' }).click();
  await captureScreen(page, 'onboarding-gate');

  await page.getByRole('button', { name: '1', exact: true }).click();
  await page.getByRole('button', { name: 'Open' }).click();
  await captureScreen(page, 'onboarding-gate-wrong');

  await passParentGate(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Kabir');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'onboarding-discard');
});
