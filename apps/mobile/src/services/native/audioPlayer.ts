import { AudioContext, type AudioBuffer, type AudioBufferSourceNode } from 'react-native-audio-api';
import type { AudioPlayer, Playback, PlaybackOptions, SoundEffect } from '../audio';
import type { Lifecycle } from '../device';
import { SOUND_EFFECT_ASSETS } from './soundEffects';

// A decoded minute takes 11.5 MB, so only the current story and verse are retained.
const RETAINED_TRACK_COUNT = 2;
const POSITION_INTERVAL_MS = 100;

export class NativeAudioPlayer implements AudioPlayer {
  private audioContext?: AudioContext;
  private readonly trackBuffers = new Map<string, AudioBuffer>();
  private readonly effectBuffers = new Map<SoundEffect, AudioBuffer>();
  private stateChange: Promise<void> = Promise.resolve();
  private currentPlayback?: Playback;
  private isSuspended = false;

  constructor(lifecycle: Lifecycle) {
    lifecycle.subscribe((isForeground) => {
      if (!isForeground) this.releaseAudioSession().catch(() => {});
    });
  }

  private get context(): AudioContext {
    this.audioContext ??= new AudioContext();
    return this.audioContext;
  }

  play(uri: string, options: PlaybackOptions = {}): Playback {
    this.currentPlayback?.stop();
    if (this.isSuspended) return { completion: Promise.resolve('stopped'), stop: () => {} };

    let source: AudioBufferSourceNode | undefined;
    let isComplete = false;
    let stop = (): void => {};
    const completion = new Promise<'ended' | 'stopped'>((resolve, reject) => {
      const completePlayback = (result: 'ended' | 'stopped'): void => {
        if (isComplete) return;
        isComplete = true;
        if (source) {
          // stop() also fires onEnded.
          source.onEnded = null;
          source.onPositionChanged = null;
          if (result === 'stopped') source.stop();
        }
        resolve(result);
      };
      const startPlayback = async (): Promise<void> => {
        const buffer = await this.decodeTrack(uri);
        if (!isComplete) await this.changeState('resume');
        if (!isComplete)
          source = this.startSource(buffer, options, () => completePlayback('ended'));
      };
      stop = () => completePlayback('stopped');
      startPlayback().catch(reject);
    });
    this.currentPlayback = { completion, stop };
    return this.currentPlayback;
  }

  async getDurationSeconds(uri: string): Promise<number> {
    return (await this.decodeTrack(uri)).duration;
  }

  playEffect(effect: SoundEffect): void {
    // An effect only accompanies visible feedback, so its failure is not reported.
    this.startEffect(effect).catch(() => {});
  }

  suspend(): Promise<void> {
    this.isSuspended = true;
    return this.releaseAudioSession();
  }

  // The context resumes with the next sound. That restores the iOS playback category after the
  // recognizer or the video player has finished changing the audio session.
  async resume(): Promise<void> {
    this.isSuspended = false;
  }

  private async startEffect(effect: SoundEffect): Promise<void> {
    const buffer =
      this.effectBuffers.get(effect) ??
      (await this.context.decodeAudioData(SOUND_EFFECT_ASSETS[effect]));
    this.effectBuffers.set(effect, buffer);
    if (!this.isSuspended) await this.changeState('resume');
    if (!this.isSuspended) this.startSource(buffer, {});
  }

  private startSource(
    buffer: AudioBuffer,
    { startSeconds = 0, endSeconds, rate = 1, onPosition }: PlaybackOptions,
    onEnded?: () => void,
  ): AudioBufferSourceNode {
    const source = this.context.createBufferSource({ pitchCorrection: rate !== 1 });
    source.buffer = buffer;
    source.playbackRate.value = rate;
    source.onPositionChangedInterval = POSITION_INTERVAL_MS;
    if (onPosition) source.onPositionChanged = ({ value }) => onPosition(value);
    if (onEnded) source.onEnded = onEnded;
    source.connect(this.context.destination);

    const { currentTime } = this.context;
    source.start(currentTime, startSeconds);
    // The duration parameter of start() ignores the playback rate.
    if (endSeconds !== undefined) source.stop(currentTime + (endSeconds - startSeconds) / rate);
    return source;
  }

  private async decodeTrack(uri: string): Promise<AudioBuffer> {
    const buffer = this.trackBuffers.get(uri) ?? (await this.context.decodeAudioData(uri));
    this.trackBuffers.delete(uri);
    this.trackBuffers.set(uri, buffer);
    for (const oldUri of [...this.trackBuffers.keys()].slice(0, -RETAINED_TRACK_COUNT)) {
      this.trackBuffers.delete(oldUri);
    }
    return buffer;
  }

  private releaseAudioSession(): Promise<void> {
    this.currentPlayback?.stop();
    return this.changeState('suspend');
  }

  // The library runs these calls on a thread pool, which does not keep their order.
  private changeState(method: 'suspend' | 'resume'): Promise<void> {
    const completion = this.stateChange.then(() => this.audioContext?.[method]());
    this.stateChange = completion.catch(() => {});
    return completion;
  }
}
