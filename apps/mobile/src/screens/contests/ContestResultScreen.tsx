import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon, ProfileFigure, ScrollContent, StatusView, StyledText } from '../../components';
import { countCorrectAnswers } from '../../domain/contestAttempt';
import type { ContestAttempt } from '../../domain/localRecords';
import type { ScreenProps } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { selectCachedReview } from '../../store/selectors/contests';
import { useActiveChild } from '../shared/useActiveChild';
import { RankedResult } from './RankedResult';
import { ResultLayout, ScoreHeadline } from './ResultLayout';
import { useContestText } from './useContestText';
import { useParticipations } from './useParticipations';

const MAX_FIGURE_SIZE = 320;
const FIGURE_HEIGHT_RATIO = 0.34;

function WaitingNotice({ attempt }: { attempt: ContestAttempt }): ReactElement {
  const { t } = useTranslation();
  const time = useContestText().formatDeadline(attempt.endsAt);
  return (
    <View className="flex-row gap-3 rounded-panel bg-fillMuted p-4">
      <Icon icon={CloudUpload} color="foregroundMuted" />
      <View className="flex-1">
        <StyledText variant="labelLarge">{t('contests.status.waiting')}</StyledText>
        <StyledText variant="bodySmall" color="foregroundMuted">
          {t('contests.outcome.waitingDescription', { time })}
        </StyledText>
      </View>
    </View>
  );
}

export function ContestResultScreen({ route }: ScreenProps<'ContestResult'>): ReactElement | null {
  const { t } = useTranslation();
  const child = useActiveChild();
  const { contestId } = route.params;
  const participation = useParticipations().find((candidate) => candidate.contestId === contestId);
  const review = useAppSelector((state) => selectCachedReview(state, child.id, contestId));
  const figureSize = Math.min(MAX_FIGURE_SIZE, useWindowDimensions().height * FIGURE_HEIGHT_RATIO);
  if (!participation) return null;

  if (participation.status === 'notCounted') {
    const refusalCode = participation.attempt.refusal?.code ?? 'contest_closed';
    const description =
      refusalCode === 'contest_closed'
        ? t('contests.outcome.notCountedDescription')
        : t(`errors.${refusalCode}`);
    return (
      <ResultLayout participation={participation} hasReview={review !== undefined}>
        <ScrollContent>
          <StatusView
            illustration="offline"
            title={t('contests.status.notCounted')}
            description={description}
          />
        </ScrollContent>
      </ResultLayout>
    );
  }

  const isCounted = participation.status === 'counted';
  if (isCounted && participation.kind !== 'daily') {
    return <RankedResult participation={participation} entry={participation.entry} />;
  }

  const cachedResult = review && {
    score: countCorrectAnswers(review.questions, review.answers),
    questionCount: review.questions.length,
  };
  const result = isCounted ? participation.entry : cachedResult;
  return (
    <ResultLayout participation={participation} hasReview={result !== undefined}>
      <ScrollContent className="justify-center gap-4">
        {result ? (
          <ScoreHeadline {...result} isCounted={isCounted} />
        ) : (
          <StyledText role="heading" aria-level={2} variant="headlineLarge" className="text-center">
            {t('contests.outcome.finished', { name: child.displayName })}
          </StyledText>
        )}
        {!isCounted && <WaitingNotice attempt={participation.attempt} />}
        <ProfileFigure
          avatar={child.avatar}
          pose="cheer"
          size={figureSize}
          className="self-center"
        />
        {isCounted && (
          <StyledText color="foregroundMuted" className="text-center">
            {t('contests.outcome.dailyNote')}
          </StyledText>
        )}
      </ScrollContent>
    </ResultLayout>
  );
}
