import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clampFraction } from '../../components/base/progressProps';
import { formatDuration } from '../../i18n';

const ACCESSIBILITY_STEP_SECONDS = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  positionSeconds: number;
  durationSeconds: number;
  onSeek(positionSeconds: number): void;
  /** The captions below the bar, which are part of its touch area. */
  children: ReactNode;
}

export function SeekBar({
  positionSeconds,
  durationSeconds,
  onSeek,
  children,
}: SeekBarProps): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const [dragFraction, setDragFraction] = useState<number>();
  const playedFraction = durationSeconds > 0 ? clampFraction(positionSeconds / durationSeconds) : 0;
  const offset: DimensionValue = `${100 * (dragFraction ?? playedFraction)}%`;

  // It activates at once, so that the pager does not take the drag.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ x }) => setDragFraction(clampFraction(x / width)))
    .onFinalize(({ x }) => {
      setDragFraction(undefined);
      onSeek(clampFraction(x / width) * durationSeconds);
    });

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={t('lesson.audio.position')}
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationSeconds)}
        aria-valuenow={Math.floor(positionSeconds)}
        aria-valuetext={t('lesson.audio.positionValue', {
          position: formatDuration(positionSeconds * 1000),
          duration: formatDuration(durationSeconds * 1000),
        })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          const stepSeconds = (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_SECONDS;
          onSeek(Math.min(durationSeconds, Math.max(0, positionSeconds + stepSeconds)));
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="flex-1 gap-2 pt-5"
      >
        <View className="h-1.5 rounded-full bg-divider">
          <View className="h-full rounded-full bg-foreground" style={{ width: offset }} />
          <View
            className="absolute -top-1.5 -ml-[9px] h-[18px] w-[18px] rounded-full bg-foreground"
            style={{ left: offset }}
          />
        </View>
        <View className="flex-row justify-between gap-1">{children}</View>
      </View>
    </GestureDetector>
  );
}
