import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs } from '../../theme';

const PULSE_MIN_OPACITY = 0.5;
const DEFAULT_ROW_COUNT = 5;

/** A placeholder shape. `className` gives its size and corners. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={`bg-fillMuted ${className}`} />;
}

/** The placeholder for a ListItem with a round picture. */
export function SkeletonRow(): ReactElement {
  return (
    <View className="flex-row items-center gap-3.5 py-2.5">
      <SkeletonBlock className="h-14 w-14 rounded-full" />
      <View className="flex-1 gap-2.5">
        <SkeletonBlock className="h-3 w-1/2 rounded-full" />
        <SkeletonBlock className="h-[18px] w-5/6 rounded-full" />
      </View>
    </View>
  );
}

interface SkeletonProps {
  className?: string;
  /** SkeletonBlock and SkeletonRow shapes. Defaults to a list of rows. */
  children?: ReactNode;
}

/** Appears after a delay, so that a fast response causes no flash. */
export function Skeleton({ className, children }: SkeletonProps): ReactElement | null {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), durationsMs.skeletonDelay);
    return () => clearTimeout(timeoutId);
  }, []);

  useEffect(() => {
    if (!isVisible || isMotionReduced) return;
    const fade = withTiming(PULSE_MIN_OPACITY, { duration: durationsMs.skeletonPulse / 2 });
    opacity.set(withRepeat(fade, -1, true));
  }, [isMotionReduced, isVisible, opacity]);

  if (!isVisible) return null;
  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label={t('common.loading')} className={className}>
        {children ??
          Array.from({ length: DEFAULT_ROW_COUNT }, (_, index) => <SkeletonRow key={index} />)}
      </View>
    </Animated.View>
  );
}
