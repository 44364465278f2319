/** Part of every clip's input hash: a change here makes all synthesized audio stale. */
export const AUDIO_SETTINGS = {
  /** Increment after a change to the rendering or encoding code that alters the audio. */
  version: 1,
  englishSpeechRate: 0.85,
  /** The diphone voice's own rate. At this bit rate, MP3 keeps little above 8 kHz anyway. */
  sampleRate: 16000,
  bitRate: 24000,
  /** The level of speech without its pauses; it gives about -16 LUFS. */
  speechLevelDbfs: -14.5,
  peakLimit: 0.8,
};
