import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CircularProgress, StyledText } from '../../components';
import { QUESTION_DURATION_MS } from '../../domain/contestAttempt';
import { useThemeColors } from '../../theme';
import { useClockValue } from '../shared/useClockValue';

const QUESTION_SECONDS = QUESTION_DURATION_MS / 1000;
const WARNING_SECONDS = 5;

interface QuestionTimerProps {
  deadlineMs: number;
  isCompact: boolean;
  onExpire(): void;
}

export function QuestionTimer({
  deadlineMs,
  isCompact,
  onExpire,
}: QuestionTimerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const remainingSeconds = useClockValue((timeMs) =>
    Math.min(QUESTION_SECONDS, Math.max(0, Math.ceil((deadlineMs - timeMs) / 1000))),
  );
  const isWarning = remainingSeconds <= WARNING_SECONDS;

  const reportExpiry = useEffectEvent(onExpire);
  useEffect(() => {
    if (remainingSeconds === 0) reportExpiry();
  }, [remainingSeconds]);

  return (
    <CircularProgress
      fraction={remainingSeconds / QUESTION_SECONDS}
      size={isCompact ? 60 : 104}
      strokeWidth={isCompact ? 5 : 8}
      strokeColor={isWarning ? colors.error : colors.primary}
      accessibilityLabel={t('contests.runner.secondsLeft', { count: remainingSeconds })}
    >
      <StyledText
        variant={isCompact ? 'titleMedium' : 'headlineLarge'}
        color={isWarning ? 'error' : 'foreground'}
        isTabular
        maxFontSizeMultiplier={1.2}
      >
        {remainingSeconds}
      </StyledText>
      {!isCompact && (
        <StyledText
          variant="labelSmall"
          color="foregroundMuted"
          maxFontSizeMultiplier={1.2}
          className="-mt-2.5"
        >
          {t('contests.runner.seconds')}
        </StyledText>
      )}
    </CircularProgress>
  );
}
