import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { confettiColors, durationsMs } from '../../theme';
import { FadeInView } from '../base/FadeInView';

const FALL_DISTANCE = 48;
const STAGGER_MS = 50;
/** `left` is a percentage of the parent's width. The middle stays clear for a title. */
const PIECES = [
  { left: 2, top: 18, rotation: 20 },
  { left: 93, top: 10, rotation: 55 },
  { left: 30, top: 132, rotation: 40 },
  { left: 0, top: 122, rotation: -60 },
  { left: 87, top: 76, rotation: -40 },
  { left: 10, top: 74, rotation: 70 },
  { left: 97, top: 114, rotation: 20 },
  { left: 70, top: 128, rotation: -70 },
];

/** Animates down over the top of its parent. Render it before the content that it frames. */
export function Confetti(): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {PIECES.map(({ left, top, rotation }, index) => (
        <FadeInView
          key={left}
          delayMs={index * STAGGER_MS}
          durationMs={durationsMs.cardFlip}
          offsetY={-FALL_DISTANCE}
          style={[styles.piece, { left: `${left}%`, top }]}
        >
          <View
            className="h-[7px] w-3 rounded-sm"
            style={{
              backgroundColor: confettiColors[index % confettiColors.length],
              transform: [{ rotate: `${rotation}deg` }],
            }}
          />
        </FadeInView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ piece: { position: 'absolute' } });
