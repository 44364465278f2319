import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProfileFigure } from '../../components';
import { useActiveChild } from '../shared/useActiveChild';

const FIGURE_SCALE = 1.65;

interface FigureBustProps {
  pose: 'think' | 'cheer';
  size: number;
}

/** The upper half of the child's character, to stand on the edge of the view below it. */
export function FigureBust({ pose, size }: FigureBustProps): ReactElement {
  const { avatar } = useActiveChild();
  return (
    <View className="items-center self-end overflow-hidden" style={{ width: size, height: size }}>
      <ProfileFigure avatar={avatar} pose={pose} size={size * FIGURE_SCALE} />
    </View>
  );
}
