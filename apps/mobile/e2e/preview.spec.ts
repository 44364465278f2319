import { expect, test } from './support/fixtures';

test('a committed row survives a restart', async ({ phone }) => {
  await phone.launchApp();
  await phone.queryDatabase('CREATE TABLE notes (text TEXT)');
  await phone.queryDatabase('INSERT INTO notes VALUES (?)', ['सत्यं वद']);

  await phone.launchApp();

  expect(await phone.queryDatabase('SELECT text FROM notes')).toEqual([{ text: 'सत्यं वद' }]);
});

test('an unreachable API refuses connections, also after a restart', async ({ page, phone }) => {
  await phone.launchApp();
  const { apiUrl } = await phone.readDeviceState();
  const requestHealth = () =>
    page.evaluate(async (url) => (await fetch(url)).ok, `${apiUrl}/healthz`);
  expect(await requestHealth()).toBe(true);

  phone.setApiReachable(false);
  await phone.launchApp();

  await expect(requestHealth()).rejects.toThrow('Failed to fetch');
});
