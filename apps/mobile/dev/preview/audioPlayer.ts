import { Asset } from 'expo-asset';
import type { AudioPlayer, Playback, PlaybackOptions, SoundEffect } from '../../src/services';
import { SOUND_EFFECT_ASSETS } from '../../src/services/native/soundEffects';
import type { BrowserFileStore } from './fileStore';

const POSITION_INTERVAL_MS = 100;

export interface PlaybackRecord {
  fileName: string | undefined;
  rate: number;
  startSeconds: number;
  positionSeconds: number;
  state: 'loading' | 'playing' | 'ended' | 'stopped' | 'failed';
}

export class BrowserAudioPlayer implements AudioPlayer {
  readonly playbacks: PlaybackRecord[] = [];
  readonly playedEffects: SoundEffect[] = [];
  private currentPlayback?: Playback;
  private isSuspended = false;

  constructor(private readonly fileStore: BrowserFileStore) {}

  play(uri: string, options: PlaybackOptions = {}): Playback {
    this.currentPlayback?.stop();
    if (this.isSuspended) return { completion: Promise.resolve('stopped'), stop: () => {} };

    const { startSeconds = 0, endSeconds, rate = 1, onPosition } = options;
    const record: PlaybackRecord = {
      fileName: this.fileStore.findName(uri),
      rate,
      startSeconds,
      positionSeconds: startSeconds,
      state: 'loading',
    };
    this.playbacks.push(record);

    const audio = new Audio(uri);
    audio.currentTime = startSeconds;
    audio.playbackRate = rate;
    let endTimer: ReturnType<typeof setTimeout> | undefined;
    const positionTimer = setInterval(() => {
      if (record.state !== 'playing') return;
      record.positionSeconds = audio.currentTime;
      onPosition?.(audio.currentTime);
    }, POSITION_INTERVAL_MS);

    let stop = (): void => {};
    const completion = new Promise<'ended' | 'stopped'>((resolve, reject) => {
      const completePlayback = (state: 'ended' | 'stopped' | 'failed'): void => {
        if (record.state !== 'loading' && record.state !== 'playing') return;
        record.state = state;
        clearInterval(positionTimer);
        clearTimeout(endTimer);
        audio.pause();
        if (state === 'failed') reject(new Error(`cannot play ${record.fileName ?? uri}`));
        else resolve(state);
      };
      const handleStart = (): void => {
        if (record.state !== 'loading') return;
        record.state = 'playing';
        if (endSeconds === undefined) return;
        endTimer = setTimeout(
          () => completePlayback('ended'),
          (1000 * (endSeconds - startSeconds)) / rate,
        );
      };
      stop = () => completePlayback('stopped');
      audio.onended = () => completePlayback('ended');
      audio.onerror = () => completePlayback('failed');
      audio.play().then(handleStart, () => completePlayback('failed'));
    });
    this.currentPlayback = { completion, stop };
    return this.currentPlayback;
  }

  getDurationSeconds(uri: string): Promise<number> {
    return new Promise((resolve, reject) => {
      const audio = new Audio(uri);
      audio.onloadedmetadata = () => resolve(audio.duration);
      audio.onerror = () => reject(new Error(`cannot read the duration of ${uri}`));
    });
  }

  playEffect(effect: SoundEffect): void {
    if (this.isSuspended) return;
    this.playedEffects.push(effect);
    // A browser refuses to play before the first user gesture.
    new Audio(Asset.fromModule(SOUND_EFFECT_ASSETS[effect]).uri).play().catch(() => {});
  }

  async suspend(): Promise<void> {
    this.currentPlayback?.stop();
    this.isSuspended = true;
  }

  async resume(): Promise<void> {
    this.isSuspended = false;
  }
}
