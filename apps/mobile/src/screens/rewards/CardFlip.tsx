import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Illustration } from '../../components';
import type { Card } from '../../domain/types';
import { durationsMs } from '../../theme';
import { CollectibleCard, getCardShape } from './CollectibleCard';

const PERSPECTIVE = 900;
const FINAL_TILT_DEGREES = -3;

/** Turns from its back to its face on mount. With Reduce Motion, the face shows at once. */
export function CardFlip({ card, width }: { card: Card; width: number }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationsMs.cardFlip }));
  }, [progress]);

  // Opacity swaps the sides, because backfaceVisibility is unreliable on Android.
  const faceStyle = useAnimatedStyle(() => ({
    opacity: progress.get() < 0.5 ? 0 : 1,
    transform: [
      { perspective: PERSPECTIVE },
      { rotateY: `${(progress.get() - 1) * 180}deg` },
      { rotateZ: `${progress.get() * FINAL_TILT_DEGREES}deg` },
    ],
  }));
  const backStyle = useAnimatedStyle(() => ({
    opacity: progress.get() < 0.5 ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${progress.get() * 180}deg` }],
  }));

  return (
    <View>
      <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>
        <View
          className="items-center justify-center border-8 border-reward bg-primaryContainer"
          style={getCardShape(width)}
        >
          <Illustration name="lampLit" size={width / 2} />
        </View>
      </Animated.View>
      <Animated.View style={faceStyle}>
        <CollectibleCard card={card} width={width} />
      </Animated.View>
    </View>
  );
}
