import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components';
import { getMediaFileName } from '../../domain/media';
import type { AudioTrack } from '../../domain/types';
import type { Playback, PlaybackOptions } from '../../services';
import { useAppSelector, useDependencies } from '../../store/hooks';
import { selectHasFile } from '../../store/selectors/downloads';
import { useOnBackground } from './useOnBackground';

interface TrackPlayer {
  /** Undefined while the file is not on the phone. */
  uri: string | undefined;
  isPlaying: boolean;
  /** Never rejects: it shows a failure as a message, and resolves `stopped`. */
  play(options?: PlaybackOptions): Promise<'ended' | 'stopped'>;
  stop(): void;
}

/** Plays a downloaded track. Playback stops when `track` changes, or the screen or app is left. */
export function useAudioTrack(track: AudioTrack | undefined): TrackPlayer {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { audioPlayer, fileStore } = useDependencies().services;
  const fileName = track ? getMediaFileName(track.file) : '';
  const isStored = useAppSelector((state) => selectHasFile(state, fileName));
  const uri = isStored ? fileStore.getUri(fileName) : undefined;
  const playbackRef = useRef<Playback>(undefined);
  const [isPlaying, setIsPlaying] = useState(false);

  const stop = useCallback(() => playbackRef.current?.stop(), []);
  useOnBackground(stop);
  useFocusEffect(useCallback(() => (uri ? stop : undefined), [uri, stop]));

  async function play(options?: PlaybackOptions): Promise<'ended' | 'stopped'> {
    if (!uri) return 'stopped';
    const playback = audioPlayer.play(uri, options);
    playbackRef.current = playback;
    setIsPlaying(true);
    try {
      return await playback.completion;
    } catch {
      showSnackbar(t('lesson.audio.failed'), 'error');
      return 'stopped';
    } finally {
      if (playbackRef.current === playback) setIsPlaying(false);
    }
  }

  return { uri, isPlaying, play, stop };
}
