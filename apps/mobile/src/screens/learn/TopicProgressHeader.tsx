import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components';
import type { TopicProgress } from '../../store/selectors/progress';

interface TopicProgressHeaderProps {
  title: string;
  topics: TopicProgress[];
}

/** A section title with the lesson totals of `topics`. */
export function TopicProgressHeader({ title, topics }: TopicProgressHeaderProps): ReactElement {
  const { t } = useTranslation();
  const completedCount = topics.reduce((sum, topic) => sum + topic.completedCount, 0);
  const count = topics.reduce((sum, topic) => sum + topic.lessons.length, 0);
  return <SectionHeader title={title} detail={t('learn.lessonCount', { completedCount, count })} />;
}
