import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AvatarId } from '../../domain/types';
import { formatDuration } from '../../i18n';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { StyledText } from '../base/StyledText';
import { Avatar } from '../images/Avatar';

const NUMBER_PROPS = { isTabular: true, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

interface StandingItemProps {
  /** Absent while the rank is not known. */
  rank?: number;
  avatar: AvatarId;
  name: string;
  score: number;
  questionCount: number;
  durationMs: number;
  /** Marks the row of the child who is viewing. */
  isOwn?: boolean;
}

export function StandingItem({
  rank,
  avatar,
  name,
  score,
  questionCount,
  durationMs,
  isOwn = false,
}: StandingItemProps): ReactElement {
  const { t } = useTranslation();
  const values = { name, score, questionCount, duration: formatDuration(durationMs) };
  const accessibilityLabel =
    rank === undefined
      ? t('common.standing.unranked', values)
      : t('common.standing.ranked', { ...values, rank });

  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      className={`-mx-2 min-h-14 flex-row items-center gap-3 rounded-control px-2 py-2 ${isOwn ? 'bg-primaryContainer' : ''}`}
    >
      <StyledText
        {...NUMBER_PROPS}
        variant="labelLarge"
        color="foregroundMuted"
        className="min-w-5 text-center"
      >
        {rank ?? '–'}
      </StyledText>
      <Avatar avatar={avatar} size={40} />
      <StyledText variant="labelLarge" numberOfLines={2} className="flex-1">
        {name}
      </StyledText>
      <StyledText {...NUMBER_PROPS} variant="bodySmall" color="foregroundMuted">
        {values.duration}
      </StyledText>
      <StyledText
        {...NUMBER_PROPS}
        variant="actionLabelCompact"
        className="min-w-[52px] text-right"
      >{`${score}/${questionCount}`}</StyledText>
    </View>
  );
}
