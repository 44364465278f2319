import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ActionButton, BottomSheet, ChoiceGroup, StyledText } from '../../components';
import { formatTime, useLanguage } from '../../i18n';
import { NARROW_WINDOW_WIDTH } from '../../theme';

const MINUTES_PER_HOUR = 60;
const NOON_MINUTE_OF_DAY = 720;
const HOUR_CHOICES = Array.from({ length: 12 }, (_, index) => ({
  value: (index + 1) % 12,
  label: String(index + 1),
}));
const MINUTE_CHOICES = [0, 15, 30, 45].map((value) => ({
  value,
  label: `:${String(value).padStart(2, '0')}`,
}));

interface TimePickerSheetProps {
  initialMinuteOfDay: number;
  onSave(minuteOfDay: number): void;
  onClose(): void;
}

export function TimePickerSheet({
  initialMinuteOfDay,
  onSave,
  onClose,
}: TimePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const [periodStart, setPeriodStart] = useState<number>(
    initialMinuteOfDay < NOON_MINUTE_OF_DAY ? 0 : NOON_MINUTE_OF_DAY,
  );
  const [hour, setHour] = useState(Math.floor(initialMinuteOfDay / MINUTES_PER_HOUR) % 12);
  const [minute, setMinute] = useState(initialMinuteOfDay % MINUTES_PER_HOUR);
  const minuteOfDay = periodStart + hour * MINUTES_PER_HOUR + minute;

  const saveButton = (
    <ActionButton
      label={t('settings.reminder.saveTime', { time: formatTime(minuteOfDay, language) })}
      onPress={() => onSave(minuteOfDay)}
    />
  );
  return (
    <BottomSheet
      isVisible
      title={t('settings.reminder.pickerTitle')}
      onClose={onClose}
      footer={saveButton}
    >
      <View className="gap-2 py-1">
        <ChoiceGroup
          accessibilityLabel={t('settings.reminder.period')}
          choices={[
            { value: 0, label: t('settings.reminder.beforeNoon') },
            { value: NOON_MINUTE_OF_DAY, label: t('settings.reminder.afterNoon') },
          ]}
          value={periodStart}
          onChange={setPeriodStart}
        />
        <StyledText variant="labelMedium">{t('settings.reminder.hour')}</StyledText>
        <ChoiceGroup
          accessibilityLabel={t('settings.reminder.hour')}
          choices={HOUR_CHOICES}
          value={hour}
          onChange={setHour}
          columnCount={isNarrow ? 4 : 6}
        />
        <StyledText variant="labelMedium">{t('settings.reminder.minute')}</StyledText>
        <ChoiceGroup
          accessibilityLabel={t('settings.reminder.minute')}
          choices={MINUTE_CHOICES}
          value={minute}
          onChange={setMinute}
          columnCount={4}
        />
      </View>
    </BottomSheet>
  );
}
