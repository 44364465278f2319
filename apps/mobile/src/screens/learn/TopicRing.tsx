import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CircularProgress, TopicEmblem } from '../../components';
import type { TopicProgress } from '../../store/selectors/progress';
import { useTopicColors } from '../../theme';

const RING_INSET = 16;

interface TopicRingProps {
  progress: TopicProgress;
  size: number;
  trackColor?: string;
}

export function TopicRing({ progress, size, trackColor }: TopicRingProps): ReactElement {
  const { t } = useTranslation();
  const { topic, lessons, completedCount } = progress;
  return (
    <CircularProgress
      fraction={completedCount / Math.max(1, lessons.length)}
      size={size}
      strokeColor={useTopicColors(topic.id).accent}
      trackColor={trackColor}
      accessibilityLabel={t('learn.lessonsDone', { completedCount, count: lessons.length })}
    >
      <TopicEmblem topicId={topic.id} size={size - RING_INSET} />
    </CircularProgress>
  );
}
