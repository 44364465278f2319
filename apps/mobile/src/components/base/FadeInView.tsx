import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { createTiming, durationsMs } from '../../theme';

interface FadeInViewProps {
  durationMs?: number;
  delayMs?: number;
  /** The distance below its final position from which the view slides up. */
  offsetY?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Animates on mount. With Reduce Motion, it is a short fade without movement. */
export function FadeInView({
  durationMs = durationsMs.feedback,
  delayMs = 0,
  offsetY = 0,
  style,
  children,
}: FadeInViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    const timing = createTiming(isMotionReduced ? durationsMs.reducedMotion : durationMs);
    const fade = withTiming(1, { ...timing, reduceMotion: ReduceMotion.Never });
    progress.set(withDelay(delayMs, fade, ReduceMotion.Never));
  }, [delayMs, durationMs, isMotionReduced, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: isMotionReduced ? 0 : (1 - progress.get()) * offsetY }],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
