import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { createTiming, durationsMs } from '../../theme';

/** The view holds its height this long, so that a double tap does not reach the row below. */
const HOLD_MS = 250;

interface CollapsingViewProps {
  isCollapsing: boolean;
  onCollapsed(): void;
  children: ReactNode;
}

export function CollapsingView({
  isCollapsing,
  onCollapsed,
  children,
}: CollapsingViewProps): ReactElement {
  const [height, setHeight] = useState(0);
  const fraction = useSharedValue(1);
  const handleCollapsed = useEffectEvent(onCollapsed);

  useEffect(() => {
    if (!isCollapsing) return;
    fraction.set(withDelay(HOLD_MS, withTiming(0, createTiming(durationsMs.sheet))));
    const timeoutId = setTimeout(() => handleCollapsed(), HOLD_MS + durationsMs.sheet);
    return () => clearTimeout(timeoutId);
  }, [isCollapsing, fraction]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: fraction.get(),
    marginBottom: (fraction.get() - 1) * height,
  }));

  return (
    <Animated.View style={[animatedStyle, isCollapsing && styles.inert]}>
      <View
        aria-hidden={isCollapsing}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
