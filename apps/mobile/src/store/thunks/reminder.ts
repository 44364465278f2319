import { getNextReminderTimeMs } from '../../domain/reminder';
import type { DailyReminder } from '../../services';
import type { AppThunk } from '../store';
import { updatePreferences } from './preferences';

/** Resolves false, and leaves the reminder off, if notifications are not permitted. */
export function enableReminder(): AppThunk<boolean> {
  return async (dispatch, _getState, { services }) => {
    if ((await services.reminders.requestPermission()) !== 'granted') return false;
    await dispatch(updatePreferences({ isReminderEnabled: true }));
    return true;
  };
}

export function disableReminder(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await dispatch(updatePreferences({ isReminderEnabled: false }));
    await services.reminders.cancel();
  };
}

/** The system fires a reminder by the device clock, so the server's offset does not apply. */
export function scheduleReminder(
  minuteOfDay: number,
  texts: Omit<DailyReminder, 'firstTimeMs'>,
): AppThunk {
  return (_dispatch, _getState, { services: { clock, reminders } }) =>
    reminders.scheduleDaily({
      ...texts,
      firstTimeMs: getNextReminderTimeMs(
        minuteOfDay,
        clock.getTimeMs(),
        clock.getUtcOffsetMinutes(),
      ),
    });
}
