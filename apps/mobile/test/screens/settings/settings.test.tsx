import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_PREFERENCES, selectPreferences } from '../../../src/store/selectors/session';
import { createHomeTask } from '../../../src/store/thunks/progress';
import { openProfile, passParentGate, renderApp } from '../../renderApp';
import { createApiStub } from '../../support/apiStub';
import { buildAccount, buildLesson } from '../../support/builders';

const reminderRecords = { preferences: [{ ...DEFAULT_PREFERENCES, isReminderEnabled: true }] };

async function renderSettings(records?, serviceOverrides?) {
  const app = await renderApp(records, serviceOverrides);
  await openProfile(app.user);
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
  return app;
}

function setSwitch(name, isOn) {
  return act(async () => fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn));
}

async function pressGatedButton(user, name) {
  await user.press(screen.getByRole('button', { name }));
  await passParentGate(user);
}

function waitForReminder({ reminders }, expected) {
  return waitFor(() => expect(reminders.scheduledReminder).toMatchObject(expected));
}

describe('daily reminder', () => {
  test('turning it on schedules it for 7 pm', async () => {
    const { services } = await renderSettings();

    await setSwitch('Daily reminder', true);

    await waitForReminder(services, { firstTimeMs: Date.parse('2027-01-11T19:00+05:30') });
  });

  test('a time that has passed today is scheduled for tomorrow', async () => {
    const { user, services } = await renderSettings(reminderRecords);

    await user.press(screen.getByRole('button', { name: 'Time, 7:00 pm' }));
    for (const name of ['am', '6', ':30']) await user.press(screen.getByRole('radio', { name }));
    await user.press(screen.getByRole('button', { name: 'Remind at 6:30 am' }));

    await waitForReminder(services, { firstTimeMs: Date.parse('2027-01-12T06:30+05:30') });
  });

  test('a launch schedules it by the device clock, whatever the server offset', async () => {
    const syncState = [{ serverOffsetMs: 86_400_000, progressCursor: '0.0' }];

    const { services } = await renderApp({ ...reminderRecords, syncState });

    await waitForReminder(services, { firstTimeMs: Date.parse('2027-01-11T19:00+05:30') });
  });

  test('its text follows the language', async () => {
    const { user, services } = await renderSettings(reminderRecords);

    await user.press(screen.getByRole('button', { name: 'Switch to Hindi' }));

    await waitForReminder(services, { title: 'आज का दीपक जलाने का समय' });
  });

  test('turning it off cancels it', async () => {
    const { services } = await renderSettings(reminderRecords);

    await setSwitch('Daily reminder', false);

    await waitFor(() => expect(services.reminders.scheduledReminder).toBeNull());
  });

  test('a denied permission leaves it off and links to the system settings', async () => {
    const { user, services } = await renderSettings();
    services.reminders.permissionResponse = 'denied';

    await setSwitch('Daily reminder', true);
    await pressGatedButton(user, 'Open settings');

    expect(services.reminders.scheduledReminder).toBeNull();
    expect(services.system.settingsOpenCount).toBe(1);
  });
});

test('sound effects can be turned off', async () => {
  const { select } = await renderSettings();

  await setSwitch('Sound effects', false);

  await waitFor(() => expect(select(selectPreferences).areSoundEffectsEnabled).toBe(false));
});

test('deleting the downloads frees their storage', async () => {
  const { user, services } = await renderSettings({ downloadedLessons: [buildLesson()] });
  expect(screen.getByText('1 KB')).toBeVisible();

  await user.press(screen.getByRole('button', { name: 'Delete downloads' }));
  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('0 KB')).toBeVisible();
  expect(services.fileStore.files.size).toBe(0);
});

test('the privacy policy opens behind the gate', async () => {
  const { user, services } = await renderSettings();

  await pressGatedButton(user, 'Privacy policy');

  expect(services.system.openedUrls).toEqual([`${services.apiUrl}/privacy#en`]);
});

test('the credits say that the text awaits review', async () => {
  const { user } = await renderSettings();

  await user.press(screen.getByRole('button', { name: 'Credits and licences' }));

  expect(screen.getByText(/await review by a Sanskrit teacher/)).toBeVisible();
});

test('signing out returns to Welcome', async () => {
  const { user } = await renderSettings();

  await pressGatedButton(user, 'Sign out');
  await user.press(screen.getByRole('button', { name: 'Yes, sign out' }));

  expect(await screen.findByRole('button', { name: 'Sign in with Apple' })).toBeVisible();
});

test('signing out warns about unsent changes', async () => {
  const { user, dispatch } = await renderSettings();
  await act(() => dispatch(createHomeTask({ childId: 'child-1', lessonId: 'lesson-1' })));

  await pressGatedButton(user, 'Sign out');

  expect(screen.getByText(/^1 change has not been sent yet/)).toBeOnTheScreen();
});

test('deleting the account returns to Welcome', async () => {
  const fetch = createApiStub({ 'DELETE /me': () => new Response(null, { status: 204 }) });
  const { user } = await renderSettings({}, { fetch });

  await pressGatedButton(user, 'Delete account');
  await user.press(screen.getByRole('button', { name: 'Delete for good' }));

  expect(await screen.findByRole('button', { name: 'Sign in with Apple' })).toBeVisible();
});

test('deleting the account while offline fails and erases nothing', async () => {
  const { user, services } = await renderSettings();

  await pressGatedButton(user, 'Delete account');
  await user.press(screen.getByRole('button', { name: 'Delete for good' }));

  expect(await screen.findByText(/^No internet/)).toBeOnTheScreen();
  expect(services.tokenStore.tokens).not.toBeNull();
});

test('leaving the app closes a dialog that the gate opened', async () => {
  const { user, services } = await renderSettings();
  await pressGatedButton(user, 'Delete account');

  await act(async () => services.lifecycle.setForeground(false));

  expect(screen.queryByRole('button', { name: 'Delete for good' })).toBeNull();
});

test('a teacher has the account settings, and none for lessons', async () => {
  const { user } = await renderApp({ account: [buildAccount({ role: 'teacher' })], children: [] });

  await user.press(await screen.findByRole('button', { name: 'Settings' }));

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeVisible();
  expect(screen.queryByText('Daily reminder')).toBeNull();
  expect(screen.queryByText('Storage used')).toBeNull();
});
