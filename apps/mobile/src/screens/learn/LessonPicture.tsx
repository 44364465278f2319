import type { ReactElement } from 'react';
import { MediaImage, TopicEmblem } from '../../components';
import type { LessonSummary } from '../../domain/types';
import { useAppSelector, useMediaSource } from '../../store/hooks';
import { selectIsOffline } from '../../store/selectors/session';
import { useTopicColors } from '../../theme';

interface LessonPictureProps {
  lesson: LessonSummary;
  /** Sets the size and the corners. */
  className: string;
}

/** The emblem of the topic is the fallback for a picture that cannot be loaded. */
export function LessonPicture({ lesson, className }: LessonPictureProps): ReactElement {
  const { uri, cacheKey, isStored } = useMediaSource(lesson.picture);
  const isUnreachable = useAppSelector((state) => !isStored && selectIsOffline(state));
  const { tint } = useTopicColors(lesson.topicId);
  return (
    <MediaImage
      // A new key repeats a failed load when the connection returns.
      key={String(isUnreachable)}
      uri={uri}
      cacheKey={cacheKey}
      accessibilityLabel={null}
      fallback={<TopicEmblem topicId={lesson.topicId} className="aspect-square h-3/5" />}
      className={className}
      style={{ backgroundColor: tint }}
    />
  );
}
