import { BundledImage, type BundledImageLayout } from './BundledImage';
import { illustrationSources } from './imageSources';

export type IllustrationName = keyof typeof illustrationSources;

export function Illustration({ name, ...layout }: BundledImageLayout & { name: IllustrationName }) {
  return <BundledImage source={illustrationSources[name]} {...layout} />;
}
