import type { ReactElement } from 'react';
import type { AvatarId } from '../../domain/types';
import { BundledImage, type BundledImageLayout } from './BundledImage';
import { avatarSources } from './imageSources';

export const AVATAR_IDS = Object.keys(avatarSources) as AvatarId[];

export function Avatar({
  avatar,
  ...layout
}: BundledImageLayout & { avatar: AvatarId }): ReactElement {
  return <BundledImage source={avatarSources[avatar].face} {...layout} />;
}
