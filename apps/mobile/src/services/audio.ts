export interface PlaybackOptions {
  startSeconds?: number;
  /** Playback ends here instead of at the end of the file. */
  endSeconds?: number;
  /** Pitch is preserved. The default is 1. */
  rate?: number;
  /** Called about ten times a second with the position in the file. */
  onPosition?(positionSeconds: number): void;
}

export interface Playback {
  /** `stopped` follows stop(), another play() or suspend(). Rejects if the file cannot be decoded. */
  completion: Promise<'ended' | 'stopped'>;
  stop(): void;
}

export type SoundEffect = 'correct' | 'incorrect' | 'reward';

/** Plays one track at a time. To pause, stop and play again from the last position. */
export interface AudioPlayer {
  /** `uri` comes from FileStore.getUri. */
  play(uri: string, options?: PlaybackOptions): Playback;
  getDurationSeconds(uri: string): Promise<number>;
  /** Plays over the current track. */
  playEffect(effect: SoundEffect): void;
  /**
   * Stops playback and releases the audio session to speech recognition or video. Until resume()
   * is called, a new playback completes as `stopped` and effects are silent.
   */
  suspend(): Promise<void>;
  resume(): Promise<void>;
}
