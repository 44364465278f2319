import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, Icon, ListGroup, ListItem, StyledText, SwitchItem } from '../../components';
import { formatTime, useLanguage } from '../../i18n';
import { useAppSelector, useDependencies, useRunThunk } from '../../store/hooks';
import { selectPreferences } from '../../store/selectors/session';
import { openSystemSettings } from '../../store/thunks/links';
import { updatePreferences } from '../../store/thunks/preferences';
import { disableReminder, enableReminder } from '../../store/thunks/reminder';
import { useDeviceStatus } from '../shared/useDeviceStatus';
import { useParentGate } from '../shared/useParentGate';
import { TimePickerSheet } from './TimePickerSheet';

function PermissionNotice(): ReactElement {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const runBehindGate = useParentGate();
  return (
    <View role="alert" className="my-3 gap-3 rounded-panel bg-fillMuted p-4">
      <View className="flex-row gap-3">
        <Icon icon={BellOff} color="foregroundMuted" />
        <StyledText variant="bodySmall" className="flex-1">
          {t('settings.reminder.denied')}
        </StyledText>
      </View>
      <ActionButton
        isCompact
        variant="bordered"
        label={t('common.openSettings')}
        onPress={() => runBehindGate(() => runThunk(openSystemSettings()))}
      />
    </View>
  );
}

export function ReminderSection(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const runThunk = useRunThunk();
  const { reminders } = useDependencies().services;
  const { isReminderEnabled, reminderMinuteOfDay } = useAppSelector(selectPreferences);
  const [isPickingTime, setIsPickingTime] = useState(false);
  const [wasRefused, setWasRefused] = useState(false);
  const [permission, refreshPermission] = useDeviceStatus(
    useCallback(() => reminders.getPermission(), [reminders]),
  );
  // Android 13 reports a denied permission as undetermined.
  const isBlocked =
    (isReminderEnabled || wasRefused) && permission !== undefined && permission !== 'granted';

  async function turnReminderOn(): Promise<void> {
    const outcome = await runThunk(enableReminder());
    setWasRefused(outcome.isOk && !outcome.result);
    refreshPermission();
  }

  function saveTime(minuteOfDay: number): void {
    setIsPickingTime(false);
    runThunk(updatePreferences({ reminderMinuteOfDay: minuteOfDay }));
  }

  return (
    <>
      <ListGroup title={t('settings.reminder.title')}>
        <SwitchItem
          icon={Bell}
          title={t('settings.reminder.daily')}
          isOn={isReminderEnabled}
          onChange={(isOn) => (isOn ? turnReminderOn() : runThunk(disableReminder()))}
        />
        {isBlocked && <PermissionNotice />}
        {isReminderEnabled && (
          <ListItem
            icon={Clock}
            title={t('settings.reminder.time')}
            value={formatTime(reminderMinuteOfDay, language)}
            onPress={() => setIsPickingTime(true)}
          />
        )}
      </ListGroup>
      {isPickingTime && (
        <TimePickerSheet
          initialMinuteOfDay={reminderMinuteOfDay}
          onSave={saveTime}
          onClose={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
}
