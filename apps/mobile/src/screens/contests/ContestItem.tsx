import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  ActionButton,
  Icon,
  Illustration,
  StyledText,
  TouchTarget,
  type ActionButtonProps,
  type IllustrationName,
} from '../../components';
import type { Participation } from '../../domain/contests';
import { formatDayAndMonth, useLanguage } from '../../i18n';
import { NARROW_WINDOW_WIDTH } from '../../theme';
import { useContestActions } from './useContestActions';
import { useContestText } from './useContestText';

export interface ContestItemProps {
  illustration: IllustrationName;
  title: string;
  description: string;
  action?: ActionButtonProps;
  /** Shown where there is no `action`. */
  chip?: ReactNode;
  /** Details below the description. */
  children?: ReactNode;
}

export function ContestItem({
  illustration,
  title,
  description,
  action,
  chip,
  children,
}: ContestItemProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <View className="flex-row items-start gap-3.5 py-3.5">
      <Illustration name={illustration} size={isNarrow ? 44 : 60} />
      <View className="flex-1 gap-2">
        <View className="flex-row flex-wrap items-center gap-2">
          <View className="grow basis-32 py-0.5">
            <StyledText role="heading" aria-level={2} variant="labelLarge">
              {title}
            </StyledText>
            <StyledText variant="bodySmall" color="foregroundMuted">
              {description}
            </StyledText>
          </View>
          {action ? (
            <ActionButton
              isCompact
              {...action}
              accessibilityLabel={t('contests.actionLabel', { action: action.label, title })}
              className="max-w-full"
            />
          ) : (
            chip
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

/** Opens the result of a contest that has closed. */
export function ResultLink({ participation }: { participation: Participation }): ReactElement {
  const { t } = useTranslation();
  const { openParticipation } = useContestActions();
  const date = formatDayAndMonth(participation.date, useLanguage());
  const title = t('contests.lastResult', { date });
  const description = useContestText().describeParticipation(participation);
  return (
    <TouchTarget
      accessibilityLabel={[t(`contests.kind.${participation.kind}`), title, description].join(', ')}
      onPress={() => openParticipation(participation)}
      className="flex-row items-center gap-2 rounded-control border border-divider px-3 py-1.5"
    >
      <View className="flex-1">
        <StyledText variant="labelSmall" color="foregroundMuted">
          {title}
        </StyledText>
        <StyledText variant="labelMedium">{description}</StyledText>
      </View>
      <Icon icon={ChevronRight} color="foregroundMuted" size={22} />
    </TouchTarget>
  );
}
