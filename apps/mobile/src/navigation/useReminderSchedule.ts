import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useRunThunk } from '../store/hooks';
import { selectPreferences, selectToday } from '../store/selectors/session';
import { scheduleReminder } from '../store/thunks/reminder';

/** Schedules the reminder on launch, and when its time, the language or the time zone changes. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const { isReminderEnabled, reminderMinuteOfDay } = useAppSelector(selectPreferences);
  const utcOffsetMinutes = useAppSelector((state) => selectToday(state).utcOffsetMinutes);
  const title = t('settings.reminder.notificationTitle');
  const body = t('settings.reminder.notificationBody');
  const channelName = t('settings.reminder.daily');

  useEffect(() => {
    if (!isReminderEnabled) return;
    runThunk(scheduleReminder(reminderMinuteOfDay, { title, body, channelName }));
  }, [
    isReminderEnabled,
    reminderMinuteOfDay,
    utcOffsetMinutes,
    title,
    body,
    channelName,
    runThunk,
  ]);
}
