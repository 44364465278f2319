import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListItem, ScreenLayout, ScrollContent, TitleBar } from '../../components';
import { getContestSeries, type ContestSeries } from '../../domain/contests';
import type { Contest } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectTodayContest } from '../../store/selectors/contests';
import { PendingContent } from '../shared/PendingContent';
import { SyncBanner } from '../shared/SyncBanner';
import { useActiveChild } from '../shared/useActiveChild';
import { useRefreshControl } from '../shared/useRefreshControl';
import { DailyPanel } from './DailyPanel';
import { JoinClassItem, MonthlyItem, WeeklyItem, YearlyItem } from './RankedContestItems';
import { useContestSchedule } from './useContestSchedule';
import { useParticipations } from './useParticipations';

export function ContestsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useActiveChild();
  const { schedule, timeMs, errorCode, refreshAll } = useContestSchedule();
  const todayContest = useAppSelector((state) => selectTodayContest(state, child.stage));
  const participations = useParticipations();
  const refreshControl = useRefreshControl(refreshAll);

  const getSeries = (isInSeries: (contest: Contest) => boolean): ContestSeries =>
    getContestSeries(schedule?.contests.filter(isInSeries) ?? [], participations, timeMs);
  const openJoinClass = (): void => navigation.navigate('JoinClass');

  const header = (
    <>
      <TitleBar title={t('common.tabs.contests')} />
      <SyncBanner />
    </>
  );
  return (
    <ScreenLayout header={header}>
      <ScrollContent refreshControl={refreshControl} className="gap-2 pt-1">
        {(schedule || todayContest) && (
          <DailyPanel contest={todayContest} participations={participations} onRetry={refreshAll} />
        )}
        {schedule ? (
          <ListGroup>
            {schedule.classes.length === 0 && <JoinClassItem onJoin={openJoinClass} />}
            {schedule.classes.map(({ id, name }) => (
              <WeeklyItem
                key={id}
                name={name}
                series={getSeries(({ classId }) => classId === id)}
              />
            ))}
            <MonthlyItem series={getSeries(({ kind }) => kind === 'monthly')} />
            <YearlyItem series={getSeries(({ kind }) => kind === 'yearly')} />
            {schedule.classes.length > 0 && (
              <ListItem
                icon={Plus}
                title={t('contests.weekly.joinAnother')}
                onPress={openJoinClass}
              />
            )}
          </ListGroup>
        ) : (
          <PendingContent
            errorCode={errorCode}
            failureTitle={t('contests.loadFailed')}
            onRetry={refreshAll}
          />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
