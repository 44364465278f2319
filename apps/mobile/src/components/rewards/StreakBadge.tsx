import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Lamp } from '../../domain/lamp';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { StyledText } from '../base/StyledText';
import { TouchTarget } from '../base/TouchTarget';
import { Illustration } from '../images/Illustration';

interface StreakBadgeProps {
  lamp: Pick<Lamp, 'isLitToday' | 'streakDays'>;
  onPress?(): void;
  className?: string;
}

/** Grey until today's lamp is lit. */
export function StreakBadge({
  lamp: { isLitToday, streakDays },
  onPress,
  className = '',
}: StreakBadgeProps): ReactElement {
  const { t } = useTranslation();
  const accessibilityLabel = t(isLitToday ? 'common.lamp.badgeLit' : 'common.lamp.badgeUnlit', {
    streak: t('common.lamp.streak', { count: streakDays }),
  });
  const badge = (
    <View
      className={`min-h-10 flex-row items-center gap-1 rounded-full pl-2 pr-3 ${isLitToday ? 'bg-rewardContainer' : 'bg-fillMuted'}`}
    >
      {/* The unlit lamp fills only the lower half of its picture. */}
      <Illustration
        name={isLitToday ? 'lampLit' : 'lampUnlit'}
        size={32}
        className={isLitToday ? '' : '-mt-3'}
      />
      <StyledText
        variant="actionLabel"
        color={isLitToday ? 'rewardForeground' : 'foregroundMuted'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {streakDays}
      </StyledText>
    </View>
  );

  return onPress ? (
    <TouchTarget
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      className={`justify-center ${className}`}
    >
      {badge}
    </TouchTarget>
  ) : (
    <View accessible role="img" aria-label={accessibilityLabel} className={className}>
      {badge}
    </View>
  );
}
