import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinUtterances } from './synthesis';
import { measureSpeechLevel, muteInterval } from './waveform';

const createWaveform = () => ({ sampleRate: 16000, samples: new Int16Array(16000).fill(16384) });

test('cues follow the joined audio by the MP3 delay of 1105 samples', () => {
  const cue = { words: [{ text: 'word', startSeconds: 0 }], endSeconds: 1 };
  const utterance = { waveform: createWaveform(), cue, pauseSeconds: 0.5 };

  const { waveform, cues } = joinUtterances([utterance, utterance]);

  const secondOnset = waveform.samples.indexOf(16384, 20000);
  assert.equal(Math.round(cues[1].words[0].startSeconds * 16000), secondOnset + 1105);
});

test('a muted interval is silent between its ramps', () => {
  const waveform = createWaveform();

  muteInterval(waveform, 0.25, 0.75);

  assert.deepEqual(
    [4000, 4320, 8000, 12000].map((index) => Math.round(waveform.samples[index] / 8192)),
    [2, 1, 0, 2],
  );
});

test('pauses do not lower the speech level', () => {
  const waveform = createWaveform();
  waveform.samples.fill(0, 8000);

  assert.equal(Math.round(measureSpeechLevel(waveform)), -6);
});
