import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { createTiming, durationsMs, PRESSED_SCALE, useStageScale } from '../../theme';

const PRESSED_OPACITY = 0.85;
const PRESS_TIMING = createTiming(durationsMs.press);

/** NativeWind resolves `className` only on a Pressable that is created in our own JSX. */
function StyledPressable(props: PressableProps & { ref?: Ref<View> }): ReactElement {
  return <Pressable {...props} />;
}

const AnimatedPressable = Animated.createAnimatedComponent(StyledPressable);

export interface TouchTargetProps extends Omit<
  PressableProps,
  'children' | 'style' | 'disabled' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  accessibilityLabel: string;
  onPress(): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: press feedback, a label and the minimum touch height of the stage. */
export function TouchTarget({
  accessibilityLabel,
  onPress,
  isDisabled = false,
  role = 'button',
  style,
  ...pressableProps
}: TouchTargetProps): ReactElement {
  const { minTouchSize } = useStageScale();
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[{ minHeight: minTouchSize }, style, pressStyle]}
    />
  );
}
