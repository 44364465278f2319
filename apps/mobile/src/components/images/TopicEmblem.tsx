import { BundledImage, type BundledImageLayout } from './BundledImage';
import { topicSources } from './imageSources';

export function TopicEmblem({ topicId, ...layout }: BundledImageLayout & { topicId: number }) {
  return <BundledImage source={topicSources[topicId - 1]} {...layout} />;
}
