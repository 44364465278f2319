import Award from 'lucide-react-native/icons/award';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, StatusChip, StyledText } from '../../components';
import type { ContestSeries } from '../../domain/contests';
import { formatDate, useLanguage } from '../../i18n';
import { ContestItem, ResultLink, type ContestItemProps } from './ContestItem';
import { Countdown } from './Countdown';
import { useContestActions } from './useContestActions';
import { useContestText } from './useContestText';

interface SeriesProps {
  series: ContestSeries;
}

/** While a contest of `series` is open, its state replaces `description`, and supplies an action. */
function SeriesItem({
  series: { open, participation },
  children,
  ...itemProps
}: SeriesProps & ContestItemProps): ReactElement {
  const { t } = useTranslation();
  const { isBusy, enterContest, openParticipation } = useContestActions();
  const { formatDeadline, describeParticipation } = useContestText();

  function getOpenStateProps(): Partial<ContestItemProps> {
    if (!open) return {};
    if (!participation) {
      const enterAction = { label: t('contests.enter'), isBusy, onPress: () => enterContest(open) };
      return {
        description: t('contests.openUntil', { time: formatDeadline(open.endsAt) }),
        action: itemProps.action ?? enterAction,
      };
    }
    const isRunning = participation.status === 'running';
    return {
      description: describeParticipation(participation),
      action: {
        label: t(isRunning ? 'common.continue' : 'contests.result'),
        variant: isRunning ? 'solid' : 'bordered',
        onPress: () => openParticipation(participation),
      },
    };
  }

  return (
    <ContestItem {...itemProps} {...getOpenStateProps()}>
      {children}
      {!open && participation && <ResultLink participation={participation} />}
    </ContestItem>
  );
}

export function JoinClassItem({ onJoin }: { onJoin(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ContestItem
      illustration="contestWeekly"
      title={t('contests.weekly.title')}
      description={t('contests.weekly.needsCode')}
      action={{ variant: 'bordered', label: t('contests.weekly.join'), onPress: onJoin }}
    />
  );
}

export function WeeklyItem({ name, series }: SeriesProps & { name: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <SeriesItem
      series={series}
      illustration="contestWeekly"
      title={t('contests.weekly.classTitle', { className: name })}
      description={
        series.next ? formatDate(series.next.date, language) : t('contests.weekly.notScheduled')
      }
      chip={<StatusChip tone="success" icon={Check} label={t('contests.weekly.joined')} />}
    />
  );
}

function NextStartNotice({ startText }: { startText: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 rounded-control bg-fillMuted px-3 py-2">
      <Icon icon={Clock} color="foregroundMuted" size={22} />
      <View className="flex-1">
        <StyledText variant="labelSmall" color="foregroundMuted">
          {t('contests.monthly.next')}
        </StyledText>
        <StyledText variant="labelLarge">{startText}</StyledText>
      </View>
    </View>
  );
}

export function MonthlyItem({ series }: SeriesProps): ReactElement {
  const { t } = useTranslation();
  const { formatStart } = useContestText();
  const { open, next, isRecentlyMissed } = series;
  const startText = next ? formatStart(next.startsAt) : t('contests.notScheduled');
  return (
    <SeriesItem
      series={series}
      illustration="contestMonthly"
      title={t('contests.monthly.title')}
      description={isRecentlyMissed ? t('contests.monthly.missed') : startText}
    >
      {next && isRecentlyMissed && <NextStartNotice startText={startText} />}
      {next && !open && !isRecentlyMissed && <Countdown startsAt={next.startsAt} />}
    </SeriesItem>
  );
}

export function YearlyItem({ series }: SeriesProps): ReactElement {
  const { t } = useTranslation();
  const { isBusy, registerChild } = useContestActions();
  const { formatStart } = useContestText();
  const contest = series.open ?? series.next;
  const registerAction =
    contest && !contest.isRegistered
      ? ({
          variant: 'bordered',
          label: t('contests.yearly.register'),
          isBusy,
          onPress: () => registerChild(contest),
        } as const)
      : undefined;
  return (
    <SeriesItem
      series={series}
      illustration="contestYearly"
      title={t('contests.yearly.title')}
      description={contest ? formatStart(contest.startsAt) : t('contests.notScheduled')}
      action={registerAction}
      chip={
        contest && (
          <StatusChip tone="success" icon={Check} label={t('contests.yearly.registered')} />
        )
      }
    >
      <StatusChip
        tone="reward"
        icon={Award}
        label={t('contests.yearly.certificate')}
        className="max-w-full self-start"
      />
    </SeriesItem>
  );
}
