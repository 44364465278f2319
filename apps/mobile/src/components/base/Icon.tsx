import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStageScale, useThemeColors, type ColorToken } from '../../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
}

/** Hidden from screen readers: the control or the text beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  color = 'foreground',
  size,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { iconSize } = useStageScale();
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size ?? iconSize} strokeWidth={strokeWidth} />
    </View>
  );
}
