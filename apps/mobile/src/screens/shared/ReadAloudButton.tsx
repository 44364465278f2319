import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import type { AudioTrack } from '../../domain/types';
import { useAudioTrack } from './useAudioTrack';

interface ReadAloudButtonProps {
  track: AudioTrack | undefined;
  /** While true, each new `track` starts by itself. Turning it off stops the playback. */
  shouldAutoplay?: boolean;
  size?: number;
}

/** Plays and stops a spoken prompt. It renders nothing if `track` is not on the phone. */
export function ReadAloudButton({
  track,
  shouldAutoplay = true,
  size,
}: ReadAloudButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { uri, isPlaying, play, stop } = useAudioTrack(track);
  const startPlayback = useEffectEvent(() => play());

  useEffect(() => {
    if (!uri || !shouldAutoplay) return;
    startPlayback();
    return stop;
  }, [uri, shouldAutoplay, stop]);

  if (!uri) return null;
  return (
    <IconButton
      icon={isPlaying ? CircleStop : Volume2}
      variant="tonal"
      size={size}
      accessibilityLabel={t(isPlaying ? 'lesson.audio.stop' : 'lesson.audio.readAloud')}
      onPress={isPlaying ? stop : play}
    />
  );
}
