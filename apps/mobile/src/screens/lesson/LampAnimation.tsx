import LottieView from 'lottie-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { FadeInView, Illustration } from '../../components';

const MAX_SIZE = 320;
const SIZE_TO_HEIGHT_RATIO = 0.38;
const STATIC_LAMP_SCALE = 0.7;

/** Lights the lamp if `isLighting`. Otherwise, and with Reduce Motion, it shows the lamp lit. */
export function LampAnimation({ isLighting }: { isLighting: boolean }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const size = Math.min(MAX_SIZE, Math.round(useWindowDimensions().height * SIZE_TO_HEIGHT_RATIO));
  return (
    <View
      aria-hidden
      className="items-center justify-center self-center"
      style={{ width: size, height: size }}
    >
      {isLighting && !isMotionReduced ? (
        <LottieView
          autoPlay
          loop={false}
          source={require('../../../assets/animations/lamp.json')}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <FadeInView>
          <Illustration name="lampLit" size={size * STATIC_LAMP_SCALE} />
        </FadeInView>
      )}
    </View>
  );
}
