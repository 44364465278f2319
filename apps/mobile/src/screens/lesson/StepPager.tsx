import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { createTiming, durationsMs } from '../../theme';

const DRAG_START_DISTANCE = 24;
const SCROLL_START_DISTANCE = 16;
const PAGE_CHANGE_DISTANCE = 80;
const VELOCITY_PROJECTION_SECONDS = 0.1;
const EDGE_DRAG_RATIO = 0.2;
const PAGER_TIMING = createTiming(durationsMs.pager);

interface StepPagerProps {
  /** From 1 to `stepCount`. */
  step: number;
  stepCount: number;
  onChange(step: number): void;
  /** Only the current step, so that leaving a step unmounts it and stops its audio. */
  children: ReactNode;
}

export function StepPager({ step, stepCount, onChange, children }: StepPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const offsetX = useSharedValue(0);
  const previousStepRef = useRef(step);
  const pageStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  useLayoutEffect(() => {
    offsetX.set(Math.sign(step - previousStepRef.current) * width);
    offsetX.set(withTiming(0, PAGER_TIMING));
    previousStepRef.current = step;
  }, [step, width, offsetX]);

  const getTargetStep = (distance: number): number => step - Math.sign(distance);
  const hasStep = (targetStep: number): boolean => targetStep >= 1 && targetStep <= stepCount;

  const pan = Gesture.Pan()
    .withTestId('step-pager')
    .runOnJS(true)
    .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .failOffsetY([-SCROLL_START_DISTANCE, SCROLL_START_DISTANCE])
    .onUpdate(({ translationX }) => {
      offsetX.set(translationX * (hasStep(getTargetStep(translationX)) ? 1 : EDGE_DRAG_RATIO));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const targetStep = getTargetStep(distance);
      if (isCompleted && Math.abs(distance) > PAGE_CHANGE_DISTANCE && hasStep(targetStep)) {
        onChange(targetStep);
      } else {
        offsetX.set(withTiming(0, PAGER_TIMING));
      }
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[styles.page, pageStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
