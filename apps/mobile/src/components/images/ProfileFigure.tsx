import type { ReactElement } from 'react';
import type { AvatarId } from '../../domain/types';
import { BundledImage, type BundledImageLayout } from './BundledImage';
import { avatarSources, type FigurePose } from './imageSources';

interface ProfileFigureProps extends BundledImageLayout {
  avatar: AvatarId;
  pose: FigurePose;
}

/** The character of an avatar at full height, in a transparent square. */
export function ProfileFigure({ avatar, pose, ...layout }: ProfileFigureProps): ReactElement {
  return <BundledImage source={avatarSources[avatar][pose]} {...layout} />;
}
