/** Mono 16-bit audio. */
export interface Waveform {
  sampleRate: number;
  samples: Int16Array;
}

const SAMPLE_RATE_OFFSET = 24;
const HEADER_BYTES = 44;
const FULL_SCALE = 32768;
const RAMP_SECONDS = 0.04;
const LEVEL_WINDOW_SECONDS = 0.1;
/** Windows with less than this fraction of the mean power count as pauses. */
const LEVEL_GATE = 0.1;

/** Decodes the canonical RIFF layout that Festival writes. */
export const decodeWave = (wave: Buffer): Waveform => ({
  sampleRate: wave.readUInt32LE(SAMPLE_RATE_OFFSET),
  samples: new Int16Array(new Uint8Array(wave.subarray(HEADER_BYTES)).buffer),
});

/** Silences an interval in place, with a ramp inside each of its ends. */
export function muteInterval(waveform: Waveform, startSeconds: number, endSeconds: number): void {
  const { samples, sampleRate } = waveform;
  const endIndex = Math.min(samples.length, endSeconds * sampleRate);
  for (let index = Math.max(0, Math.ceil(startSeconds * sampleRate)); index < endIndex; index++) {
    const seconds = index / sampleRate;
    const edgeDistance = Math.min(seconds - startSeconds, endSeconds - seconds);
    samples[index] *= Math.max(0, 1 - edgeDistance / RAMP_SECONDS);
  }
}

const computeMean = (values: number[]): number =>
  values.reduce((total, value) => total + value, 0) / values.length;

/** Returns the RMS level in dBFS, ignoring pauses. */
export function measureSpeechLevel({ samples, sampleRate }: Waveform): number {
  const windowLength = Math.round(LEVEL_WINDOW_SECONDS * sampleRate);
  const powers = Array.from({ length: Math.floor(samples.length / windowLength) }, (_, index) => {
    const window = samples.subarray(index * windowLength, (index + 1) * windowLength);
    return window.reduce((total, sample) => total + (sample / FULL_SCALE) ** 2, 0) / windowLength;
  });
  const threshold = computeMean(powers) * LEVEL_GATE;
  return 10 * Math.log10(computeMean(powers.filter((power) => power > threshold)));
}
