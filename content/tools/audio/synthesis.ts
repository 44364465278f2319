import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { GeneratedMedia } from '../MediaDirectory';
import { runFfmpeg, withTemporaryDirectory } from '../process';
import { formatWebVtt, type Cue } from '../webVtt';
import type { SpeechPlan } from './clips';
import {
  renderDiphoneUtterances,
  renderEnglishUtterances,
  type RenderedUtterance,
} from './festival';
import { AUDIO_SETTINGS } from './settings';
import { measureSpeechLevel, type Waveform } from './waveform';

const LEADING_SILENCE_SECONDS = 0.1;
const TRAILING_SILENCE_SECONDS = 0.15;
/** LAME's encoder delay plus the decoder's. Without a Xing header, no decoder trims it. */
const MP3_DELAY_SECONDS = 1105 / AUDIO_SETTINGS.sampleRate;

/** Concatenates utterances with their pauses. The cues are timed for the decoded MP3. */
export function joinUtterances(utterances: RenderedUtterance[]): {
  waveform: Waveform;
  cues: Cue[];
} {
  const { sampleRate } = utterances[0].waveform;
  let sampleCount = Math.round(LEADING_SILENCE_SECONDS * sampleRate);
  const offsets = utterances.map(({ waveform, pauseSeconds }, index) => {
    const offset = sampleCount;
    const silenceSeconds = index < utterances.length - 1 ? pauseSeconds : TRAILING_SILENCE_SECONDS;
    sampleCount += waveform.samples.length + Math.round(silenceSeconds * sampleRate);
    return offset;
  });
  const samples = new Int16Array(sampleCount);
  utterances.forEach(({ waveform }, index) => samples.set(waveform.samples, offsets[index]));
  const cues = utterances.map(({ cue }, index) => {
    const shiftSeconds = offsets[index] / sampleRate + MP3_DELAY_SECONDS;
    return {
      words: cue.words.map((word) => ({ ...word, startSeconds: word.startSeconds + shiftSeconds })),
      endSeconds: cue.endSeconds + shiftSeconds,
    };
  });
  return { waveform: { sampleRate, samples }, cues };
}

/** A fixed gain and a limiter replace ffmpeg's loudnorm, which resamples to 192 kHz. */
function encodeMp3(waveform: Waveform): Promise<Buffer> {
  const { sampleRate, bitRate, speechLevelDbfs, peakLimit } = AUDIO_SETTINGS;
  const filters = [
    `aresample=${sampleRate}`,
    'highpass=f=70:precision=f32',
    `volume=${(speechLevelDbfs - measureSpeechLevel(waveform)).toFixed(2)}dB`,
    `alimiter=limit=${peakLimit}:level=false:latency=true`,
  ];
  return withTemporaryDirectory(async (directory) => {
    const [inputPath, outputPath] = [join(directory, 'speech.raw'), join(directory, 'speech.mp3')];
    await writeFile(inputPath, waveform.samples);
    const inputArgs = ['-f', 's16le', '-ar', `${waveform.sampleRate}`, '-i', inputPath];
    const codecArgs = ['-c:a', 'libmp3lame', '-b:a', `${bitRate}`, '-write_xing', '0'];
    await runFfmpeg([...inputArgs, '-af', filters.join(','), ...codecArgs], outputPath);
    return readFile(outputPath);
  });
}

export async function synthesizeSpeech(plan: SpeechPlan): Promise<GeneratedMedia> {
  const { waveform, cues } = joinUtterances(
    plan.voice === 'english'
      ? await renderEnglishUtterances(plan.utterances)
      : await renderDiphoneUtterances(plan.utterances),
  );
  return { media: await encodeMp3(waveform), webVtt: formatWebVtt(cues) };
}
