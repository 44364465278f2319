import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { StyledText, TouchTarget } from '../../components';
import type { LocalDate } from '../../domain/types';
import { formatDate, formatMonth, formatShortWeekday, useLanguage } from '../../i18n';
import { MAX_BAR_FONT_SCALE, spacing } from '../../theme';

const CONTENT_STYLE = { gap: 8, paddingHorizontal: spacing.gutter };

interface DatePickerProps {
  dates: LocalDate[];
  /** These dates are shown, but cannot be chosen. */
  disabledDates: LocalDate[];
  value: LocalDate;
  onChange(date: LocalDate): void;
}

export function DatePicker({
  dates,
  disabledDates,
  value,
  onChange,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const label = t('teacher.schedule.date', { month: formatMonth(value, language) });

  function renderDate({ item: date }: { item: LocalDate }): ReactElement {
    const isSelected = date === value;
    const isDisabled = disabledDates.includes(date);
    return (
      <TouchTarget
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={formatDate(date, language)}
        isDisabled={isDisabled}
        onPress={() => onChange(date)}
        className={`min-w-[60px] items-center rounded-control border-2 px-1 py-1 ${isSelected ? 'border-primary bg-primaryContainer' : 'border-fillMuted bg-fillMuted'}`}
      >
        <StyledText
          variant="labelSmall"
          color={isSelected ? 'onPrimaryContainer' : 'foregroundMuted'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {date === dates[0] ? t('common.today') : formatShortWeekday(date, language)}
        </StyledText>
        <StyledText
          variant="titleMedium"
          color={isDisabled ? 'foregroundMuted' : 'foreground'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className={isDisabled ? 'line-through' : ''}
        >
          {new Date(date).getUTCDate()}
        </StyledText>
      </TouchTarget>
    );
  }

  return (
    <View className="gap-1.5">
      <StyledText variant="labelMedium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </StyledText>
      <View role="radiogroup" aria-label={label} className="-mx-gutter">
        <FlatList
          horizontal
          data={dates}
          keyExtractor={(date) => date}
          renderItem={renderDate}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={CONTENT_STYLE}
        />
      </View>
    </View>
  );
}
