import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export interface BundledImageLayout {
  /** The width and height. Without it, `className` sets the size and the picture is cropped. */
  size?: number;
  className?: string;
}

/** A picture that ships with the app. It is decorative, so screen readers skip it. */
export function BundledImage({
  source,
  size,
  className = '',
}: BundledImageLayout & { source: number }): ReactElement {
  return (
    <View
      aria-hidden
      className={`overflow-hidden ${className}`}
      style={size === undefined ? undefined : { width: size, height: size }}
    >
      <Image source={source} accessibilityLabel="" style={StyleSheet.absoluteFill} />
    </View>
  );
}
