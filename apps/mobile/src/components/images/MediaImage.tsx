import { Image, type ImageContentFit } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { durationsMs } from '../../theme';
import { Icon } from '../base/Icon';

export interface MediaSource {
  /** Absent if the picture is neither downloaded nor reachable. */
  uri?: string;
  /** The content hash. The signature in a remote `uri` changes, so it cannot be the key. */
  cacheKey?: string;
}

interface MediaImageProps extends MediaSource {
  /** Null if the text beside the picture already says what it shows. */
  accessibilityLabel: string | null;
  /** Centred in place of a picture that is absent or fails to load. */
  fallback?: ReactNode;
  contentFit?: ImageContentFit;
  /** Sets the size and the corners. */
  className?: string;
  style?: StyleProp<ViewStyle>;
}

export function MediaImage({
  uri,
  cacheKey,
  accessibilityLabel,
  fallback = <Icon icon={ImageOff} color="outline" />,
  contentFit = 'cover',
  className = '',
  style,
}: MediaImageProps): ReactElement {
  const [failedUri, setFailedUri] = useState<string>();
  const accessibilityProps =
    accessibilityLabel === null
      ? { 'aria-hidden': true }
      : { accessible: true, role: 'img' as const, 'aria-label': accessibilityLabel };

  return (
    <View
      {...accessibilityProps}
      className={`items-center justify-center overflow-hidden bg-fillMuted ${className}`}
      style={style}
    >
      {uri && uri !== failedUri ? (
        <Image
          testID="media-image"
          source={{ uri, cacheKey }}
          recyclingKey={cacheKey}
          contentFit={contentFit}
          transition={durationsMs.reducedMotion}
          accessibilityLabel=""
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        fallback
      )}
    </View>
  );
}
