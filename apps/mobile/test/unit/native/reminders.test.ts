import notifee, { AlarmType, AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createReminders } from '../../../src/services/native/reminders';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('@notifee/react-native', () => ({
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
  AndroidImportance: { DEFAULT: 3 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 },
  RepeatFrequency: { DAILY: 1 },
  TriggerType: { TIMESTAMP: 0 },
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  onBackgroundEvent: jest.fn(),
}));

test.each([
  ['ios', '18.0', 'NOT_DETERMINED', 'undetermined'],
  ['ios', '18.0', 'DENIED', 'denied'],
  ['android', 32, 'DENIED', 'denied'],
  ['android', 33, 'DENIED', 'undetermined'],
  ['android', 33, 'AUTHORIZED', 'granted'],
])('on %s %s, %s means %s', async (os, version, status, expected) => {
  Object.assign(Platform, { OS: os, Version: version });
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({ authorizationStatus: AuthorizationStatus[status] });

  expect(await createReminders().getPermission()).toBe(expected);
});

test('the reminder uses an inexact alarm, which needs no special permission', async () => {
  await createReminders().scheduleDaily({
    firstTimeMs: 1000,
    title: 'a',
    body: 'b',
    channelName: 'c',
  });

  const [, trigger] = jest.mocked(notifee.createTriggerNotification).mock.lastCall;
  expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
});
