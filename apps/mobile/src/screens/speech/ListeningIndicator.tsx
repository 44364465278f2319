import Mic from 'lucide-react-native/icons/mic';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { CircularProgress, Icon, StyledText } from '../../components';
import { NARROW_WINDOW_WIDTH, useThemeColors } from '../../theme';
import { MAX_LISTENING_SECONDS } from './recitationSession';

const BAR_HEIGHTS = [8, 18, 34, 22, 48, 28];
const PULSE_DURATION_MS = 700;
const MIN_PULSE_SCALE = 0.55;

function SoundBars({ isMirrored = false }: { isMirrored?: boolean }): ReactElement {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));
  useEffect(() => {
    scale.set(withRepeat(withTiming(MIN_PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);
  return (
    <Animated.View style={pulseStyle}>
      <View className={`items-center gap-1.5 ${isMirrored ? 'flex-row-reverse' : 'flex-row'}`}>
        {BAR_HEIGHTS.map((height) => (
          <View key={height} className="w-1.5 rounded-full bg-primary" style={{ height }} />
        ))}
      </View>
    </Animated.View>
  );
}

/** Counts down from mount. */
export function ListeningIndicator(): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const ringSize = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 72 : 136;
  const [remainingSeconds, setRemainingSeconds] = useState(MAX_LISTENING_SECONDS);
  const remainingLabel = t('speech.listening.remaining', { count: remainingSeconds });

  useEffect(() => {
    const timer = setInterval(() => setRemainingSeconds((count) => Math.max(0, count - 1)), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <View className="items-center gap-2">
      <View className="flex-row items-center gap-4">
        <SoundBars />
        <View className="rounded-full bg-primaryContainer">
          <CircularProgress
            size={ringSize}
            fraction={remainingSeconds / MAX_LISTENING_SECONDS}
            trackColor={colors.primaryContainer}
            accessibilityLabel={remainingLabel}
          >
            <View className="h-2/3 w-2/3 items-center justify-center rounded-full bg-primary">
              <Icon icon={Mic} color="onPrimary" size={Math.round(ringSize * 0.3)} />
            </View>
          </CircularProgress>
        </View>
        <SoundBars isMirrored />
      </View>
      <View className="flex-row flex-wrap items-baseline justify-center gap-x-2">
        <StyledText role="status" variant="labelLarge">
          {t('speech.listening.title')}
        </StyledText>
        <StyledText aria-hidden isTabular variant="bodySmall" color="foregroundMuted">
          {remainingLabel}
        </StyledText>
      </View>
    </View>
  );
}
