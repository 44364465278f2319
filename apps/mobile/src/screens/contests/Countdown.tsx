import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyledText } from '../../components';
import { splitCountdown } from '../../domain/contests';
import { useClockValue } from '../shared/useClockValue';

export function Countdown({ startsAt }: { startsAt: string }): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useClockValue((timeMs) =>
    Math.max(0, Math.ceil((Date.parse(startsAt) - timeMs) / 1000)),
  );
  const parts = splitCountdown(remainingSeconds * 1000).map(({ unit, count }) => ({
    unit,
    count,
    unitLabel: t(`contests.countdown.${unit}`, { count }),
  }));
  const time = parts.map(({ count, unitLabel }) => `${count} ${unitLabel}`).join(' ');

  return (
    <View
      accessible
      role="timer"
      aria-label={t('contests.countdown.label', { time })}
      className="flex-row flex-wrap gap-2"
    >
      {parts.map(({ unit, count, unitLabel }) => (
        <View
          key={unit}
          className="grow flex-row items-baseline justify-center gap-1 rounded-control bg-fillMuted px-1 py-1.5"
        >
          <StyledText variant="headlineSmall" isTabular>
            {String(count).padStart(2, '0')}
          </StyledText>
          <StyledText variant="labelSmall" color="foregroundMuted">
            {unitLabel}
          </StyledText>
        </View>
      ))}
    </View>
  );
}
