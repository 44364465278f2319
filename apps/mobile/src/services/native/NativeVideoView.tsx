import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Video, { SelectedTrackType, TextTrackType } from 'react-native-video';
import type { VideoViewProps } from '../views';

const LANGUAGE_NAMES = { hi: 'हिन्दी', en: 'English' };

export function NativeVideoView(props: VideoViewProps): ReactNode {
  const { uri, captionsUri, language, accessibilityLabel, onEnd, onError } = props;
  // A new source object reloads the player.
  const source = useMemo(() => {
    const track = { title: LANGUAGE_NAMES[language], language, type: TextTrackType.VTT };
    return { uri, textTracks: captionsUri ? [{ ...track, uri: captionsUri }] : undefined };
  }, [uri, captionsUri, language]);

  return (
    <Video
      controls
      accessibilityLabel={accessibilityLabel}
      ignoreSilentSwitch="ignore"
      resizeMode="contain"
      selectedTextTrack={{ type: SelectedTrackType.LANGUAGE, value: language }}
      source={source}
      style={StyleSheet.absoluteFill}
      onEnd={onEnd}
      onError={() => onError()}
    />
  );
}
