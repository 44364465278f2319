import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  ActionFooter,
  Confetti,
  NavigationBar,
  ScreenLayout,
  StatusChip,
  StyledText,
} from '../../components';
import type { Participation } from '../../domain/contests';
import { POINTS } from '../../domain/points';
import { useActiveChild } from '../shared/useActiveChild';
import { useContestTitle } from './useContestText';

interface ResultLayoutProps {
  participation: Participation;
  hasReview?: boolean;
  /** Stays above the buttons while the children scroll. */
  pinnedRow?: ReactNode;
  children: ReactNode;
}

export function ResultLayout({
  participation: { contestId, kind },
  hasReview = false,
  pinnedRow,
  children,
}: ResultLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useContestTitle(contestId, kind);
  const footer = (
    <ActionFooter>
      {pinnedRow}
      <View className="flex-row flex-wrap gap-grid">
        {hasReview && (
          <ActionButton
            variant="neutral"
            label={t('contests.outcome.review')}
            onPress={() => navigation.navigate('ContestReview', { contestId })}
            className="max-w-full grow"
          />
        )}
        <ActionButton label={t('common.done')} onPress={navigation.goBack} className="grow-[2]" />
      </View>
    </ActionFooter>
  );
  return (
    <ScreenLayout
      header={<NavigationBar title={title} onClose={navigation.goBack} />}
      footer={footer}
    >
      {children}
    </ScreenLayout>
  );
}

interface ScoreHeadlineProps {
  score: number;
  questionCount: number;
  isCounted: boolean;
}

export function ScoreHeadline({
  score,
  questionCount,
  isCounted,
}: ScoreHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const name = useActiveChild().displayName;
  const isPraised = score * 2 >= questionCount;
  return (
    <View className="items-center pt-2">
      {isPraised && <Confetti />}
      <StyledText
        role="heading"
        aria-level={2}
        variant="headlineLarge"
        className="px-5 text-center"
      >
        {t(isPraised ? 'contests.outcome.praise' : 'contests.outcome.encouragement', { name })}
      </StyledText>
      <View className="flex-row flex-wrap items-center justify-center gap-x-2.5">
        <StyledText color="foregroundMuted">
          {t('contests.score', { score, questionCount })}
        </StyledText>
        {isCounted && (
          <StatusChip tone="reward" label={t('common.pointsEarned', { count: POINTS.contest })} />
        )}
      </View>
    </View>
  );
}
