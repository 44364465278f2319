import type { AudioPlayer, Playback, PlaybackOptions, SoundEffect } from '../../src/services';
import type { FakeFileStore } from './fileStore';

export interface PlaybackRecord {
  uri: string;
  options: PlaybackOptions;
  positionSeconds: number;
  state: 'playing' | 'ended' | 'stopped';
}

/** Time passes only through advancePlayback() and finishPlayback(). */
export class FakeAudioPlayer implements AudioPlayer {
  /** Every playback that started, oldest first. */
  readonly playbacks: PlaybackRecord[] = [];
  readonly playedEffects: SoundEffect[] = [];
  /** The duration of every file. */
  durationSeconds = 60;
  isSuspended = false;
  private resolveCompletion?: (result: 'ended' | 'stopped') => void;

  constructor(private readonly fileStore: Pick<FakeFileStore, 'hasUri'>) {}

  get currentPlayback(): PlaybackRecord | undefined {
    return this.playbacks.find(({ state }) => state === 'playing');
  }

  play(uri: string, options: PlaybackOptions = {}): Playback {
    this.completePlayback('stopped');
    if (this.isSuspended) return { completion: Promise.resolve('stopped'), stop: () => {} };
    if (!this.fileStore.hasUri(uri)) {
      return { completion: Promise.reject(createDecodeError(uri)), stop: () => {} };
    }

    const positionSeconds = options.startSeconds ?? 0;
    const playback: PlaybackRecord = { uri, options, positionSeconds, state: 'playing' };
    this.playbacks.push(playback);
    return {
      completion: new Promise((resolve) => {
        this.resolveCompletion = resolve;
      }),
      stop: () => {
        if (playback.state === 'playing') this.completePlayback('stopped');
      },
    };
  }

  async getDurationSeconds(uri: string): Promise<number> {
    if (!this.fileStore.hasUri(uri)) throw createDecodeError(uri);
    return this.durationSeconds;
  }

  playEffect(effect: SoundEffect): void {
    if (!this.isSuspended) this.playedEffects.push(effect);
  }

  async suspend(): Promise<void> {
    this.completePlayback('stopped');
    this.isSuspended = true;
  }

  async resume(): Promise<void> {
    this.isSuspended = false;
  }

  /** Lets `elapsedSeconds` pass at the playback's rate, and ends it if it reaches its end. */
  advancePlayback(elapsedSeconds: number): void {
    const playback = this.currentPlayback;
    if (!playback) throw new Error('no playback is in progress');
    const { rate = 1, endSeconds = this.durationSeconds, onPosition } = playback.options;
    playback.positionSeconds = Math.min(
      endSeconds,
      playback.positionSeconds + elapsedSeconds * rate,
    );
    onPosition?.(playback.positionSeconds);
    if (playback.state === 'playing' && playback.positionSeconds >= endSeconds) {
      this.completePlayback('ended');
    }
  }

  finishPlayback(): void {
    this.advancePlayback(Infinity);
  }

  private completePlayback(result: 'ended' | 'stopped'): void {
    const playback = this.currentPlayback;
    if (!playback) return;
    playback.state = result;
    this.resolveCompletion?.(result);
  }
}

function createDecodeError(uri: string): Error {
  return new Error(`uri is ${uri}, expected the file:// URI of an existing file`);
}
