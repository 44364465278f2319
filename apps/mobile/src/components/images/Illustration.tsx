import type { ReactElement } from 'react';
import { BundledImage, type BundledImageLayout } from './BundledImage';
import { illustrationSources } from './imageSources';

export type IllustrationName = keyof typeof illustrationSources;

export function Illustration({
  name,
  ...layout
}: BundledImageLayout & { name: IllustrationName }): ReactElement {
  return <BundledImage source={illustrationSources[name]} {...layout} />;
}
