import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinearProgress, StatusChip, StyledText, TopicEmblem } from '../../components';
import { computeLevelProgress } from '../../domain/level';
import type { Child } from '../../domain/types';
import { useLocalizedText } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import {
  selectLamp,
  selectPoints,
  selectTopicProgress,
  type TopicProgress,
} from '../../store/selectors/progress';
import { TopicProgressHeader } from '../learn/TopicProgressHeader';

function TopicProgressItem({ topic, lessons, completedCount }: TopicProgress): ReactElement {
  const name = useLocalizedText()(topic, 'name');
  return (
    <View className="flex-row items-center gap-3 py-1.5">
      <TopicEmblem topicId={topic.id} size={42} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-end justify-between gap-2">
          <StyledText variant="labelMedium" className="shrink">
            {name}
          </StyledText>
          <StyledText variant="bodySmall" color="foregroundMuted" isTabular>
            {completedCount}/{lessons.length}
          </StyledText>
        </View>
        <LinearProgress
          fraction={completedCount / Math.max(1, lessons.length)}
          accessibilityLabel={name}
        />
      </View>
    </View>
  );
}

export function ChildProgress({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const topics = useAppSelector((state) => selectTopicProgress(state, child));
  const points = useAppSelector((state) => selectPoints(state, child.id));
  const { streakDays } = useAppSelector((state) => selectLamp(state, child.id));
  const level = t(`common.level.${computeLevelProgress(points).level.name}`);
  return (
    <View className="pb-3">
      <TopicProgressHeader title={t('parent.progress')} topics={topics} />
      <View className="flex-row flex-wrap gap-2 pb-2">
        <StatusChip tone="reward" label={`${level} · ${t('common.points', { count: points })}`} />
        {streakDays > 0 && (
          <StatusChip tone="reward" label={t('common.lamp.streak', { count: streakDays })} />
        )}
      </View>
      {topics.map((progress) => (
        <TopicProgressItem key={progress.topic.id} {...progress} />
      ))}
    </View>
  );
}
