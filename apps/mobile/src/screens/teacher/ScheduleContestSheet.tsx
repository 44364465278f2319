import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, BottomSheet, FieldError, StyledText, useSnackbar } from '../../components';
import { listSchedulableDates } from '../../domain/classroom';
import type { LocalDate } from '../../domain/types';
import { formatDayAndMonth, useLanguage } from '../../i18n';
import { useDependencies } from '../../store/hooks';
import { getQueryErrorCode } from '../../store/onlineApi';
import { useListTopicsQuery, useScheduleContestMutation } from '../../store/teacherApi';
import { PendingContent } from '../shared/PendingContent';
import { DatePicker } from './DatePicker';
import { TopicChecklist } from './TopicChecklist';
import { useErrorText } from './useErrorText';

interface ScheduleContestSheetProps {
  classId: string;
  /** A class has one contest per date. */
  takenDates: LocalDate[];
  onClose(): void;
}

export function ScheduleContestSheet({
  classId,
  takenDates,
  onClose,
}: ScheduleContestSheetProps): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { clock, services } = useDependencies();
  const topicsQuery = useListTopicsQuery();
  const [scheduleContest, scheduling] = useScheduleContestMutation();
  const errorText = useErrorText(scheduling);
  const dates = listSchedulableDates(clock.getTimeMs());
  // One id for every retry, so that a lost response does not schedule a second contest.
  const [id] = useState(() => services.system.createUuid());
  const [topicIds, setTopicIds] = useState<number[]>([]);
  // A contest for today opens at once and cannot be cancelled, so today is not the default.
  const [date, setDate] = useState(
    () => dates.slice(1).find((candidate) => !takenDates.includes(candidate)) ?? dates[0],
  );
  const language = useLanguage();

  async function submitContest(): Promise<void> {
    const { data } = await scheduleContest({ id, classId, topicIds, date });
    if (!data) return;
    onClose();
    const dateText = formatDayAndMonth(data.date, language);
    showSnackbar(t('teacher.schedule.done', { date: dateText }), 'success');
  }

  const footer = (
    <>
      <DatePicker dates={dates} disabledDates={takenDates} value={date} onChange={setDate} />
      {errorText && <FieldError message={errorText} />}
      <ActionButton
        label={t('teacher.schedule.submit', { date: formatDayAndMonth(date, language) })}
        isDisabled={topicIds.length === 0}
        isBusy={scheduling.isLoading}
        onPress={submitContest}
      />
    </>
  );
  return (
    <BottomSheet isVisible title={t('teacher.schedule.title')} onClose={onClose} footer={footer}>
      <View className="flex-row justify-between gap-3">
        <StyledText variant="labelMedium">{t('teacher.schedule.topics')}</StyledText>
        <StyledText variant="bodySmall" color="foregroundMuted">
          {t('teacher.schedule.chosenCount', { topicCount: topicIds.length })}
        </StyledText>
      </View>
      {topicsQuery.data ? (
        <TopicChecklist
          topics={topicsQuery.data.topics}
          selectedIds={topicIds}
          onChange={setTopicIds}
        />
      ) : (
        <PendingContent
          errorCode={getQueryErrorCode(topicsQuery)}
          failureTitle={t('teacher.schedule.loadFailed')}
          onRetry={topicsQuery.refetch}
        />
      )}
    </BottomSheet>
  );
}
