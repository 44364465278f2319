import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
  type WithTimingConfig,
} from 'react-native-reanimated';

/** With Reduce Motion on, Reanimated ends such an animation at once. */
export function createTiming(durationMs: number): WithTimingConfig {
  return { duration: durationMs, easing: Easing.out(Easing.cubic) };
}

/** A shared value that starts at `target` and animates to each new `target`. */
export function useAnimatedNumber(target: number, durationMs: number): SharedValue<number> {
  const value = useSharedValue(target);
  useEffect(() => {
    value.set(withTiming(target, createTiming(durationMs)));
  }, [durationMs, target, value]);
  return value;
}
