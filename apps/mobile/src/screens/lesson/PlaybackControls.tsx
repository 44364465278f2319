import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, StyledText } from '../../components';
import type { AudioTrack } from '../../domain/types';
import { formatDuration } from '../../i18n';
import { useDependencies } from '../../store/hooks';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { useAudioTrack } from '../shared/useAudioTrack';
import { SeekBar } from './SeekBar';

const PLAY_BUTTON_SIZE = 56;
const CAPTION_PROPS = {
  variant: 'labelSmall',
  color: 'foregroundMuted',
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

interface PlaybackControlsProps {
  /** A new track starts from its beginning, and plays at once if the previous one was playing. */
  track: AudioTrack;
  shouldAutoplay: boolean;
  onPosition(positionSeconds: number): void;
}

/** 0 until it is known, and for a file that cannot be decoded, which play() reports. */
function useDurationSeconds(uri: string | undefined): number {
  const { audioPlayer } = useDependencies().services;
  const [durationByUri, setDurationByUri] = useState<Record<string, number>>({});
  useEffect(() => {
    if (!uri) return;
    audioPlayer.getDurationSeconds(uri).then(
      (seconds) => setDurationByUri((durations) => ({ ...durations, [uri]: seconds })),
      () => {},
    );
  }, [audioPlayer, uri]);
  return durationByUri[uri ?? ''] ?? 0;
}

export function PlaybackControls({
  track,
  shouldAutoplay,
  onPosition,
}: PlaybackControlsProps): ReactElement {
  const { t } = useTranslation();
  const { uri, isPlaying, play, stop } = useAudioTrack(track);
  const durationSeconds = useDurationSeconds(uri);
  const [positionSeconds, setPositionSeconds] = useState(0);

  function updatePosition(seconds: number): void {
    setPositionSeconds(seconds);
    onPosition(seconds);
  }

  async function playFrom(startSeconds: number): Promise<void> {
    updatePosition(startSeconds);
    const result = await play({ startSeconds, onPosition: updatePosition });
    if (result === 'ended') updatePosition(0);
  }

  function seekTo(seconds: number, shouldPlay: boolean): void {
    if (shouldPlay) playFrom(seconds);
    else updatePosition(seconds);
  }

  const startTrack = useEffectEvent(() => seekTo(0, isPlaying || shouldAutoplay));
  useEffect(() => startTrack(), [uri]);

  return (
    <View className="flex-row items-center gap-4">
      <IconButton
        icon={isPlaying ? Pause : Play}
        variant="inverse"
        size={PLAY_BUTTON_SIZE}
        accessibilityLabel={t(isPlaying ? 'lesson.audio.pause' : 'lesson.audio.play')}
        onPress={isPlaying ? stop : () => playFrom(positionSeconds)}
      />
      <SeekBar
        positionSeconds={positionSeconds}
        durationSeconds={durationSeconds}
        onSeek={(seconds) => seekTo(seconds, isPlaying)}
      >
        <StyledText isTabular {...CAPTION_PROPS}>
          {formatDuration(positionSeconds * 1000)}
        </StyledText>
        <StyledText isTabular {...CAPTION_PROPS}>
          {formatDuration(durationSeconds * 1000)}
        </StyledText>
      </SeekBar>
      <IconButton
        icon={RotateCcw}
        accessibilityLabel={t('lesson.audio.restart')}
        onPress={() => playFrom(0)}
        className="-mx-3"
      />
    </View>
  );
}
