import type { ReactElement } from 'react';
import { MediaImage } from '../../components';
import type { Lesson } from '../../domain/types';
import { useLocalizedText } from '../../i18n';
import { useMediaSource } from '../../store/hooks';

export function StoryPicture({
  lesson,
  className,
}: {
  lesson: Lesson;
  className: string;
}): ReactElement {
  const localize = useLocalizedText();
  const { uri, cacheKey } = useMediaSource(lesson.picture);
  return (
    <MediaImage
      uri={uri}
      cacheKey={cacheKey}
      accessibilityLabel={localize(lesson, 'pictureDescription')}
      className={className}
    />
  );
}
