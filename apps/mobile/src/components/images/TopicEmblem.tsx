import type { ReactElement } from 'react';
import { BundledImage, type BundledImageLayout } from './BundledImage';
import { topicSources } from './imageSources';

export function TopicEmblem({
  topicId,
  ...layout
}: BundledImageLayout & { topicId: number }): ReactElement {
  return <BundledImage source={topicSources[topicId - 1]} {...layout} />;
}
