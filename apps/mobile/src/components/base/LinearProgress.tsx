import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { durationsMs, useAnimatedNumber, useThemeColors } from '../../theme';
import { clampFraction, getProgressBarProps } from './progressProps';

interface LinearProgressProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  className?: string;
}

export function LinearProgress({
  fraction,
  accessibilityLabel,
  className = '',
}: LinearProgressProps): ReactElement {
  const colors = useThemeColors();
  const animatedFraction = useAnimatedNumber(clampFraction(fraction), durationsMs.progress);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View
      {...getProgressBarProps(accessibilityLabel, fraction)}
      className={`h-1.5 overflow-hidden rounded-full bg-divider ${className}`}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors.primary }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, borderRadius: 3 } });
