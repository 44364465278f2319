import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  ActionFooter,
  IconButton,
  LanguageSwitch,
  ListGroup,
  NavigationBar,
  ScreenLayout,
  SectionHeader,
  StatusView,
} from '../../components';
import type { ScreenProps } from '../../routes';
import { useAppDispatch } from '../../store/hooks';
import { getQueryErrorCode } from '../../store/onlineApi';
import {
  refreshClassData,
  useListClassContestsQuery,
  useListClassesQuery,
} from '../../store/teacherApi';
import { PendingContent } from '../shared/PendingContent';
import { ClassCodePanel } from './ClassCodePanel';
import { EarlierContestItem, LatestResults, UpcomingContestItem } from './ClassContestItems';
import { ClassDataList } from './ClassDataList';
import { ClassOptionsSheet } from './ClassOptionsSheet';
import { ScheduleContestSheet } from './ScheduleContestSheet';

export function ClassDetailScreen({ route, navigation }: ScreenProps<'ClassDetail'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { classId } = route.params;
  const classesQuery = useListClassesQuery();
  const contestsQuery = useListClassContestsQuery(classId);
  const [openSheet, setOpenSheet] = useState<'options' | 'schedule'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const schoolClass = classesQuery.data?.classes.find(({ id }) => id === classId);
  // A class that was just created is missing from the list too, until that is fetched again.
  const wasListedRef = useRef(false);
  useEffect(() => {
    if (schoolClass) wasListedRef.current = true;
    else if (wasListedRef.current) navigation.popTo('Classes');
  }, [schoolClass, navigation]);

  const contests = schoolClass && contestsQuery.data?.contests;
  const upcoming = contests?.filter(({ state }) => state === 'scheduled').reverse() ?? [];
  const [latest, ...earlier] = contests?.filter(({ state }) => state !== 'scheduled') ?? [];

  const toolbar = (
    <View className="flex-row items-center">
      <IconButton
        icon={EllipsisVertical}
        accessibilityLabel={t('teacher.manage.open')}
        isDisabled={!schoolClass}
        onPress={() => setOpenSheet('options')}
      />
      <LanguageSwitch />
    </View>
  );
  const footer = contests && (
    <ActionFooter hasDivider>
      <ActionButton
        icon={CalendarPlus}
        label={t('teacher.schedule.title')}
        onPress={() => setOpenSheet('schedule')}
      />
    </ActionFooter>
  );
  const listHeader = schoolClass && (
    <View className="pt-1">
      <ClassCodePanel schoolClass={schoolClass} />
      {upcoming.length > 0 && (
        <SectionHeader
          title={t('teacher.contests.upcoming', { count: upcoming.length })}
          className="-mb-2 mt-2"
        />
      )}
      <ListGroup>
        {upcoming.map((contest) => (
          <UpcomingContestItem key={contest.id} classId={classId} contest={contest} />
        ))}
      </ListGroup>
      {latest && <LatestResults key={latest.id} classId={classId} contest={latest} />}
      {earlier.length > 0 && <SectionHeader title={t('teacher.contests.earlier')} />}
    </View>
  );

  function renderPlaceholder(): ReactElement | null {
    if (!contests) {
      return (
        <PendingContent
          errorCode={getQueryErrorCode(contestsQuery) ?? getQueryErrorCode(classesQuery)}
          failureTitle={t('teacher.contests.loadFailed')}
          onRetry={() => dispatch(refreshClassData())}
        />
      );
    }
    return contests.length > 0 ? null : (
      <StatusView
        illustration="contestMonthly"
        title={t('teacher.contests.emptyTitle')}
        description={t('teacher.contests.emptyDescription')}
      />
    );
  }

  return (
    <ScreenLayout
      header={
        <NavigationBar title={schoolClass?.name} onBack={navigation.goBack} trailing={toolbar} />
      }
      footer={footer}
    >
      <ClassDataList
        data={contests && earlier}
        renderItem={({ item }) => <EarlierContestItem classId={classId} contest={item} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={renderPlaceholder()}
      />
      {schoolClass && openSheet === 'options' && (
        <ClassOptionsSheet schoolClass={schoolClass} onClose={closeSheet} />
      )}
      {contests && openSheet === 'schedule' && (
        <ScheduleContestSheet
          classId={classId}
          takenDates={contests.map(({ date }) => date)}
          onClose={closeSheet}
        />
      )}
    </ScreenLayout>
  );
}
