import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Reminders } from '../device';
import type { PermissionStatus } from '../speechRecognizer';
import { runPermissionRequest } from './lifecycle';

const REMINDER_ID = 'daily-reminder';
const ANDROID_13_API_LEVEL = 33;

function toPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export function createReminders(): Reminders {
  // Notifee requires a handler. Pressing the reminder only opens the app.
  notifee.onBackgroundEvent(async () => {});

  return {
    async getPermission() {
      const status = toPermissionStatus(await notifee.getNotificationSettings());
      // Android reports DENIED also before the first request, so only a request can tell.
      const canRequest = Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;
      return status === 'denied' && canRequest ? 'undetermined' : status;
    },

    async requestPermission() {
      const requestAuthorization = (): Promise<NotificationSettings> =>
        notifee.requestPermission({ alert: true, sound: true, badge: false });
      return toPermissionStatus(await runPermissionRequest(requestAuthorization));
    },

    async scheduleDaily({ firstTimeMs, title, body, channelName }) {
      await notifee.createChannel({
        id: REMINDER_ID,
        name: channelName,
        importance: AndroidImportance.DEFAULT,
      });
      await notifee.createTriggerNotification(
        {
          id: REMINDER_ID,
          title,
          body,
          android: {
            channelId: REMINDER_ID,
            smallIcon: 'ic_notification',
            pressAction: { id: 'default' },
          },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: firstTimeMs,
          repeatFrequency: RepeatFrequency.DAILY,
          // The default, an exact alarm, silently schedules nothing without a special permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },

    cancel: () => notifee.cancelNotification(REMINDER_ID),
  };
}
