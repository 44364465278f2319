import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  Illustration,
  Panel,
  Skeleton,
  SkeletonBlock,
  StatusChip,
  StyledText,
  TouchTarget,
  type ActionButtonProps,
} from '../../components';
import { findDailyParticipation, type Participation } from '../../domain/contests';
import { POINTS } from '../../domain/points';
import type { DailyContest } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline, selectIsSyncing, selectToday } from '../../store/selectors/session';
import { ResultLink } from './ContestItem';
import { useContestActions } from './useContestActions';
import { useContestText } from './useContestText';

interface PanelContentProps {
  title: string;
  description: string;
  isComplete?: boolean;
  action?: ActionButtonProps;
  trailing?: ReactNode;
}

function PanelContent({
  title,
  description,
  isComplete = false,
  action,
  trailing,
}: PanelContentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel>
      <Illustration
        name={isComplete ? 'contestDailyComplete' : 'contestDaily'}
        className="aspect-[700/340] w-full"
      />
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 px-4 py-3">
        <View className="grow-[100] basis-44">
          <StyledText variant="labelSmall" color="foregroundMuted">
            {t('contests.kind.daily')}
          </StyledText>
          <StyledText role="heading" aria-level={2} variant="headlineSmall">
            {title}
          </StyledText>
          <StyledText variant="bodySmall" color="foregroundMuted">
            {description}
          </StyledText>
        </View>
        {action && <ActionButton isCompact {...action} className="min-w-24 max-w-full grow" />}
        {trailing}
      </View>
    </Panel>
  );
}

function PlayedPanel({ participation }: { participation: Participation }): ReactElement {
  const { t } = useTranslation();
  const { openParticipation } = useContestActions();
  const title = t('contests.daily.played');
  const description = useContestText().describeParticipation(participation);
  const pointsChip = participation.status === 'counted' && (
    <StatusChip tone="reward" label={t('common.pointsEarned', { count: POINTS.contest })} />
  );
  return (
    <TouchTarget
      accessibilityLabel={[title, description, t('contests.daily.seeResult')].join('. ')}
      onPress={() => openParticipation(participation)}
    >
      <PanelContent isComplete title={title} description={description} trailing={pointsChip} />
    </TouchTarget>
  );
}

function MissingPanel({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const isLoading = useAppSelector((state) => selectIsSyncing(state) && !selectIsOffline(state));
  if (isLoading) {
    return (
      <Skeleton>
        <SkeletonBlock className="aspect-[700/540] w-full rounded-panel" />
      </Skeleton>
    );
  }
  return (
    <PanelContent
      title={t('contests.daily.missing')}
      description={t('contests.daily.missingDescription')}
      action={{ variant: 'bordered', label: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface DailyPanelProps {
  /** Absent if today's contest is not on the phone. */
  contest: DailyContest | undefined;
  participations: Participation[];
  onRetry(): void;
}

export function DailyPanel({ contest, participations, onRetry }: DailyPanelProps): ReactElement {
  const { t } = useTranslation();
  const { isBusy, startDaily, openParticipation } = useContestActions();
  const participation = findDailyParticipation(participations, useAppSelector(selectToday).date);
  const title = t('contests.daily.title');

  if (participation?.status === 'running') {
    const action = { label: t('common.continue'), onPress: () => openParticipation(participation) };
    return (
      <PanelContent title={title} description={t('contests.status.running')} action={action} />
    );
  }
  if (participation) return <PlayedPanel participation={participation} />;
  if (!contest) return <MissingPanel onRetry={onRetry} />;

  const uncounted = participations
    .filter(({ kind, status }) => kind === 'daily' && status === 'notCounted')
    .at(-1);
  return (
    <>
      <PanelContent
        title={title}
        description={t('contests.daily.description')}
        action={{ label: t('common.start'), isBusy, onPress: () => startDaily(contest) }}
      />
      {uncounted && <ResultLink participation={uncounted} />}
    </>
  );
}
