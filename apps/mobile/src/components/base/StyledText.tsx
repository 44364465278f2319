import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useStageScale, useThemeColors, type ColorToken, type TextVariant } from '../../theme';

interface StyledTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Gives all digits one width, for timers and columns of numbers. */
  isTabular?: boolean;
}

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export function StyledText({
  variant = 'bodyLarge',
  color = 'foreground',
  isTabular = false,
  style,
  ...textProps
}: StyledTextProps): ReactElement {
  const { typeScale } = useStageScale();
  const colors = useThemeColors();
  return (
    <Text
      {...textProps}
      style={[typeScale[variant], { color: colors[color] }, isTabular && TABULAR_STYLE, style]}
    />
  );
}
