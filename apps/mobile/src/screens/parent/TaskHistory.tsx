import CircleCheck from 'lucide-react-native/icons/circle-check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, Icon, ListGroup, ListItem, SectionHeader } from '../../components';
import { toLocalDate } from '../../domain/dates';
import type { HomeTaskWithStatus } from '../../domain/homeTasks';
import { formatDayAndMonth, useLanguage, useLocalizedText } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectLessonSummary } from '../../store/selectors/content';
import { selectHomeTasks } from '../../store/selectors/progress';
import { selectToday } from '../../store/selectors/session';

const HISTORY_LENGTH = 5;

function HistoryItem({ task }: { task: HomeTaskWithStatus }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const localize = useLocalizedText();
  const { utcOffsetMinutes } = useAppSelector(selectToday);
  const lesson = useAppSelector((state) => selectLessonSummary(state, task.lessonId));
  const isConfirmed = task.status === 'confirmed';
  const localDate = task.confirmedAt
    ? toLocalDate(Date.parse(task.confirmedAt), utcOffsetMinutes)
    : task.createdAt;
  return (
    <ListItem
      leading={
        <Icon
          icon={isConfirmed ? CircleCheck : TimerOff}
          color={isConfirmed ? 'success' : 'foregroundMuted'}
        />
      }
      title={lesson ? localize(lesson, 'title') : t('parent.unknownTask')}
      description={t(isConfirmed ? 'parent.history.confirmed' : 'parent.history.expired', {
        date: formatDayAndMonth(localDate, language),
      })}
    />
  );
}

export function TaskHistory({ childId }: { childId: string }): ReactElement | null {
  const { t } = useTranslation();
  const tasks = useAppSelector((state) => selectHomeTasks(state, childId))
    .filter(({ status }) => status !== 'pending')
    .slice(0, HISTORY_LENGTH);
  if (tasks.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('parent.history.title')} className="-mb-2" />
      <ListGroup>
        {tasks.map((task) => (
          <HistoryItem key={`${task.lessonId}/${task.createdAt}`} task={task} />
        ))}
      </ListGroup>
      <Divider />
    </View>
  );
}
