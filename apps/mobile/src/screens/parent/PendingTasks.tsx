import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  ActionButton,
  Illustration,
  ListGroup,
  ListItem,
  SectionHeader,
  StatusChip,
  StyledText,
  useSnackbar,
} from '../../components';
import { TABLES } from '../../database/tables';
import type { HomeTaskWithStatus } from '../../domain/homeTasks';
import { POINTS } from '../../domain/points';
import type { Child } from '../../domain/types';
import { formatWeekday, useLanguage, useLocalizedText } from '../../i18n';
import { useAppSelector, useRunThunk } from '../../store/hooks';
import { selectLessonSummary } from '../../store/selectors/content';
import { selectHomeTasks } from '../../store/selectors/progress';
import { selectToday } from '../../store/selectors/session';
import { confirmHomeTask } from '../../store/thunks/progress';
import { NARROW_WINDOW_WIDTH } from '../../theme';
import { LessonPicture } from '../learn/LessonPicture';
import { CollapsingView } from './CollapsingView';

const getTaskKey = TABLES.homeTasks.getKey;

interface PendingTaskItemProps {
  task: HomeTaskWithStatus;
  childName: string;
  onConfirm(): void;
}

function PendingTaskItem({ task, childName: name, onConfirm }: PendingTaskItemProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const localize = useLocalizedText();
  const runThunk = useRunThunk();
  const showSnackbar = useSnackbar();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const today = useAppSelector(selectToday);
  const lesson = useAppSelector((state) => selectLessonSummary(state, task.lessonId));
  const count = task.remainingDays;
  const isConfirmed = task.status === 'confirmed';
  const promiseText =
    task.createdAt === today.date
      ? t('parent.pending.promisedToday')
      : t('parent.pending.promisedOn', { day: formatWeekday(task.createdAt, language) });

  async function confirmTask(): Promise<void> {
    onConfirm();
    const outcome = await runThunk(confirmHomeTask(task));
    if (!outcome.isOk || !outcome.result) return;
    showSnackbar(t('parent.pending.confirmed', { points: POINTS.homeTask, name }), 'success');
  }

  return (
    <View className="gap-2.5 py-3">
      <View className="flex-row gap-3.5">
        {lesson && <LessonPicture lesson={lesson} className="h-[76px] w-[76px] rounded-control" />}
        <View className="flex-1">
          <StyledText variant="labelLarge">
            {lesson ? localize(lesson, 'homeTask') : t('parent.unknownTask')}
          </StyledText>
          <StyledText variant="bodySmall" color="foregroundMuted">
            {isConfirmed
              ? promiseText
              : `${promiseText} · ${t('parent.pending.daysLeft', { count })}`}
          </StyledText>
        </View>
      </View>
      <View className={`flex-row flex-wrap gap-grid ${lesson && !isNarrow ? 'pl-[90px]' : ''}`}>
        <ActionButton
          isCompact
          variant="neutral"
          label={t('parent.pending.notYet')}
          onPress={() => showSnackbar(t('parent.pending.kept', { count }), 'info')}
        />
        <ActionButton
          isCompact
          icon={Check}
          label={t('parent.pending.confirm')}
          onPress={confirmTask}
          className="grow"
        />
      </View>
    </View>
  );
}

export function PendingTasks({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  // A task that is confirmed here stays in the list until it has collapsed.
  const [retainedKeys, setRetainedKeys] = useState<string[]>([]);
  const tasks = useAppSelector((state) => selectHomeTasks(state, child.id)).filter(
    (task) => task.status === 'pending' || retainedKeys.includes(getTaskKey(task)),
  );
  const name = child.displayName;
  if (tasks.length === 0) {
    return (
      <ListItem
        leading={<Illustration name="homeTask" size={56} />}
        title={t('parent.pending.emptyTitle')}
        description={t('parent.pending.emptyDescription', { name })}
      />
    );
  }

  const count = tasks.length;
  const pointsLabel = t('parent.pending.points', { count, points: POINTS.homeTask });
  return (
    <View>
      <SectionHeader
        title={t('parent.pending.title', { name, count })}
        trailing={<StatusChip tone="reward" label={pointsLabel} />}
        className="-mb-2"
      />
      <ListGroup>
        {tasks.map((task) => {
          const key = getTaskKey(task);
          return (
            <CollapsingView
              key={key}
              isCollapsing={task.status !== 'pending'}
              onCollapsed={() => setRetainedKeys((keys) => keys.filter((other) => other !== key))}
            >
              <PendingTaskItem
                task={task}
                childName={name}
                onConfirm={() => setRetainedKeys((keys) => [...keys, key])}
              />
            </CollapsingView>
          );
        })}
      </ListGroup>
    </View>
  );
}
