import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes';
import { launchApp, passParentGate, renderApp } from '../../renderApp';

const getButton = (name) => screen.getByRole('button', { name });

async function openAddChild() {
  const app = await renderApp();
  await app.user.press(await screen.findByRole('button', { name: 'Add a child' }));
  await passParentGate(app.user);
  return app;
}

test('an offline start with a stored session opens the profile picker', async () => {
  await renderApp();

  expect(await screen.findByText('Who is learning today?')).toBeOnTheScreen();
});

test('a Hindi phone starts in Hindi', async () => {
  const services = await createFakeServices();
  services.system.locale = 'hi-IN';

  await launchApp(services);

  expect(await screen.findByRole('button', { name: 'Apple से साइन इन करें' })).toBeOnTheScreen();
});

test('the chosen language survives a restart', async () => {
  const { user, services, stop } = await renderApp();
  await user.press(await screen.findByRole('button', { name: 'Switch to Hindi' }));
  await stop();

  await launchApp(services);

  expect(await screen.findByText('आज कौन सीखेगा?')).toBeOnTheScreen();
});

test('a failed sign-in says so and stays on Welcome', async () => {
  const fetch = async () => new Response('', { status: 500 });
  const { user } = await launchApp(await createFakeServices({ fetch }));

  await user.press(await screen.findByRole('button', { name: 'Sign in with Apple' }));

  expect(await screen.findByText('We could not sign you in. Please try again.')).toBeOnTheScreen();
});

test('the first child is added offline, without the gate', async () => {
  const { user } = await renderApp({ children: [] });

  await user.type(await screen.findByLabelText('Name'), ' श्रुति ');
  await user.press(screen.getByRole('radio', { name: 'Class 2' }));
  await user.press(getButton('Save'));

  expect(await screen.findByRole('button', { name: 'श्रुति, Shishu · Class 2' })).toBeOnTheScreen();
});

test('a name of one space cannot be saved, and the form says why', async () => {
  const { user } = await renderApp({ children: [] });

  await user.type(await screen.findByLabelText('Name'), ' ');
  await user.press(screen.getByRole('radio', { name: 'Class 2' }));

  expect(getButton('Save')).toBeDisabled();
  expect(screen.getByText('Type a name, not just spaces.')).toBeOnTheScreen();
});

test('a wrong answer keeps the gate locked', async () => {
  const { user } = await renderApp();
  await user.press(await screen.findByRole('button', { name: 'Add a child' }));

  await user.press(getButton('1'));
  await user.press(getButton('Open'));

  expect(screen.getByText('Try this one')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('the gate locks again after leaving the form', async () => {
  const { user } = await openAddChild();
  await user.press(getButton('Back'));

  await user.press(await screen.findByRole('button', { name: 'Add a child' }));

  expect(screen.getByText('For parents only')).toBeOnTheScreen();
});

test('leaving the app locks the gate over the form, which keeps what was typed', async () => {
  const { user, services } = await openAddChild();
  await user.type(screen.getByLabelText('Name'), 'Kabir');

  act(() => services.lifecycle.setForeground(false));
  await passParentGate(user);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kabir');
});

test('going back from a changed form asks first', async () => {
  const { user } = await openAddChild();
  await user.type(screen.getByLabelText('Name'), 'Kabir');

  await user.press(getButton('Back'));

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('leaving the app replaces an open dialog of a parent screen with the gate', async () => {
  const { user, services } = await openAddChild();
  await user.type(screen.getByLabelText('Name'), 'K');
  await user.press(getButton('Back'));

  act(() => services.lifecycle.setForeground(false));

  expect(screen.getByText('For parents only')).toBeOnTheScreen();
  expect(screen.queryByText('Leave without saving?', { includeHiddenElements: true })).toBeNull();
});
