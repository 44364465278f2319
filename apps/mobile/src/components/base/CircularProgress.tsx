import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { durationsMs, useAnimatedNumber, useThemeColors } from '../../theme';
import { clampFraction, getProgressBarProps } from './progressProps';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CircularProgressProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  accessibilityLabel: string;
  strokeWidth?: number;
  /** A colour value, since a ring may take the accent of a topic. Defaults to `primary`. */
  strokeColor?: string;
  trackColor?: string;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function CircularProgress({
  fraction,
  size,
  accessibilityLabel,
  strokeWidth = 5,
  strokeColor,
  trackColor,
  children,
}: CircularProgressProps): ReactElement {
  const colors = useThemeColors();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  const animatedFraction = useAnimatedNumber(clampFraction(fraction), durationsMs.progress);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
    // An arc of length 0 would still draw its round cap.
    strokeOpacity: animatedFraction.get() > 0 ? 1 : 0,
  }));

  return (
    <View
      {...getProgressBarProps(accessibilityLabel, fraction)}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={trackColor ?? colors.divider} />
        <G transform={`rotate(-90 ${center} ${center})`}>
          <AnimatedCircle
            {...circleProps}
            stroke={strokeColor ?? colors.primary}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </G>
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
