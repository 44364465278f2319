import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { findRangeIndex, type TimeRange } from '../../domain/timing';
import type { Lesson } from '../../domain/types';
import { getLineRanges, getWordRanges, splitVerse, type VerseLine } from '../../domain/verse';
import type { PlaybackOptions } from '../../services';
import { useAudioTrack } from '../shared/useAudioTrack';
import { useOnBackground } from '../shared/useOnBackground';

const SLOW_RATE = 0.75;
// A child repeats a line more slowly than the recording says it.
const REPEAT_PAUSE_RATIO = 1.3;
const REPEAT_PAUSE_MARGIN_MS = 800;

type VerseMode = 'normal' | 'slow' | 'repeat' | 'word';

interface VerseStatus {
  mode?: VerseMode;
  /** The word that is being chanted. */
  wordIndex?: number;
  /** Set in the pause in which the child repeats. -1 stands for a whole verse without timing. */
  repeatLineIndex?: number;
}

export interface VersePlayback extends VerseStatus {
  lines: VerseLine[];
  /** Undefined if the recording has no word timing. */
  playWord?(wordIndex: number): void;
  /** Starts `mode`, or stops it if it is the current one. */
  toggleMode(mode: Exclude<VerseMode, 'word'>): void;
  stop(): void;
}

function waitForTimeout(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, durationMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

export function useVersePlayback({ verseDevanagari, verseAudio }: Lesson): VersePlayback {
  const { play, stop: stopTrack } = useAudioTrack(verseAudio);
  const lines = useMemo(() => splitVerse(verseDevanagari), [verseDevanagari]);
  const wordRanges = useMemo(() => getWordRanges(lines, verseAudio.timing), [lines, verseAudio]);
  const [mode, setMode] = useState<VerseMode>();
  const [wordIndex, setWordIndex] = useState<number>();
  const [repeatLineIndex, setRepeatLineIndex] = useState<number>();
  const controllerRef = useRef<AbortController>(undefined);

  const stop = useCallback(() => {
    controllerRef.current?.abort();
    stopTrack();
    setMode(undefined);
    setWordIndex(undefined);
    setRepeatLineIndex(undefined);
  }, [stopTrack]);
  useOnBackground(stop);
  useFocusEffect(useCallback(() => stop, [stop]));

  async function runMode(
    nextMode: VerseMode,
    run: (signal: AbortSignal) => Promise<unknown>,
  ): Promise<void> {
    stop();
    const controller = new AbortController();
    controllerRef.current = controller;
    setMode(nextMode);
    await run(controller.signal);
    if (!controller.signal.aborted) stop();
  }

  /** Resolves with the seconds that it played, or undefined if it was stopped. */
  async function playRange(options: PlaybackOptions): Promise<number | undefined> {
    const { startSeconds = 0, endSeconds = Infinity } = options;
    let playedSeconds = 0;
    const onPosition = (positionSeconds: number): void => {
      playedSeconds = positionSeconds - startSeconds;
      if (positionSeconds < endSeconds) setWordIndex(findRangeIndex(wordRanges, positionSeconds));
    };
    return (await play({ ...options, onPosition })) === 'ended' ? playedSeconds : undefined;
  }

  async function playLineByLine(signal: AbortSignal): Promise<void> {
    const lineRanges = getLineRanges(lines, wordRanges);
    const ranges: Partial<TimeRange>[] = lineRanges.length > 0 ? lineRanges : [{}];
    for (const [lineIndex, range] of ranges.entries()) {
      setRepeatLineIndex(undefined);
      const playedSeconds = await playRange(range);
      if (playedSeconds === undefined || signal.aborted) return;
      setWordIndex(undefined);
      setRepeatLineIndex(lineRanges.length > 0 ? lineIndex : -1);
      const pauseMs = playedSeconds * 1000 * REPEAT_PAUSE_RATIO + REPEAT_PAUSE_MARGIN_MS;
      await waitForTimeout(pauseMs, signal);
      if (signal.aborted) return;
    }
  }

  function toggleMode(nextMode: Exclude<VerseMode, 'word'>): void {
    if (nextMode === mode) stop();
    else if (nextMode === 'repeat') runMode(nextMode, playLineByLine);
    else runMode(nextMode, () => playRange({ rate: nextMode === 'slow' ? SLOW_RATE : 1 }));
  }

  function playWord(index: number): void {
    runMode('word', () => {
      setWordIndex(index);
      return play(wordRanges[index]);
    });
  }

  return {
    lines,
    mode,
    wordIndex,
    repeatLineIndex,
    playWord: wordRanges.length > 0 ? playWord : undefined,
    toggleMode,
    stop,
  };
}
