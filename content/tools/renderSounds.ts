/** Usage: `npm run sounds -w content`. Synthesizes the app's answer and reward sounds. */
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { APP_ASSET_DIRECTORY } from './paths';
import { runFfmpeg } from './process';

interface Sound {
  /** Semitones above C5, played in order. */
  notes: number[];
  noteIntervalSeconds: number;
  /** Exponential decay rate of each note, per second. */
  decayRate: number;
  amplitude: number;
}

const C5_HERTZ = 523.25;
const ATTACK_RATE = 220;
/** Time constants after which a note is 52 dB below its peak. */
const DECAY_TIME_CONSTANTS = 6;

const SOUNDS: Record<string, Sound> = {
  correct: { notes: [7, 12], noteIntervalSeconds: 0.11, decayRate: 10, amplitude: 0.3 },
  incorrect: { notes: [-5, -8], noteIntervalSeconds: 0.15, decayRate: 13, amplitude: 0.27 },
  reward: { notes: [0, 4, 7, 9, 12, 16], noteIntervalSeconds: 0.1, decayRate: 5, amplitude: 0.2 },
};

/** Returns an ffmpeg expression in `t`: a struck tone with two faster-decaying overtones per note. */
function buildExpression({ notes, noteIntervalSeconds, decayRate, amplitude }: Sound): string {
  const terms = notes.map((semitones, index) => {
    const time = `max(0,t-${index * noteIntervalSeconds})`;
    const phase = `2*PI*${C5_HERTZ * 2 ** (semitones / 12)}*${time}`;
    const decay = `exp(-${decayRate}*${time})`;
    const partials = `sin(${phase})+${decay}*(0.3*sin(2*${phase})+0.1*sin(4*${phase}))`;
    return `(1-exp(-${ATTACK_RATE}*${time}))*${decay}*(${partials})`;
  });
  return `${amplitude}*(${terms.join('+')})`;
}

const outputDirectory = join(APP_ASSET_DIRECTORY, 'sounds');
await mkdir(outputDirectory, { recursive: true });
for (const [name, sound] of Object.entries(SOUNDS)) {
  const durationSeconds =
    (sound.notes.length - 1) * sound.noteIntervalSeconds + DECAY_TIME_CONSTANTS / sound.decayRate;
  const source = `aevalsrc='${buildExpression(sound)}':s=44100:d=${durationSeconds}`;
  const outputPath = join(outputDirectory, `${name}.mp3`);
  await runFfmpeg(['-f', 'lavfi', '-i', source, '-c:a', 'libmp3lame', '-b:a', '64k'], outputPath);
  console.log(outputPath);
}
