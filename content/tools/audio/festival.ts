import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runCommand, withTemporaryDirectory } from '../process';
import type { Cue } from '../webVtt';
import type { EnglishUtterance } from './english';
import {
  computeStartTimes,
  PAUSE_PHONE,
  repairDiphones,
  type DiphoneUtterance,
  type Segment,
} from './segments';
import { AUDIO_SETTINGS } from './settings';
import { decodeWave, muteInterval, type Waveform } from './waveform';

/** The times of `cue` are relative to the start of `waveform`. */
export interface RenderedUtterance {
  waveform: Waveform;
  cue: Cue;
  pauseSeconds: number;
}

/** Installed by Debian's festvox-hi-nsk. Its text header lists the diphones. */
const DIPHONE_DATABASE_PATH =
  '/usr/share/festival/voices/hindi/hindi_NSK_diphone/group/NSKlpc.group';
const DIPHONE_HEADER_BYTES = 60000;
/** Allocating the default Lisp heap takes longer than synthesizing a short clip. */
const HEAP_CELL_COUNT = 1_000_000;
/** Festival corrupts its heap on some final diphones (kh-pau), so every utterance ends in pau-pau. */
const GUARD_PAUSE: Segment = { phone: PAUSE_PHONE, seconds: 0.1, pitch: [[1, 140]] };

// Scaling the units prevents int16 overflow in the LPC resynthesis.
const DIPHONE_PRELUDE = `
(voice_hindi_NSK_diphone)
(set! concatenate_units us_unit_concat)
(define (us_unit_concat utterance)
  (mapcar (lambda (unit) (item.set_feat unit "scale" 0.35)) (utt.relation.items utterance 'Unit))
  (concatenate_units utterance))`;

// print_token_times prints a line for each token, with the start and end of each of its words.
const ENGLISH_PRELUDE = `
(voice_cmu_us_slt_arctic_hts)
(set! hts_engine_params (append hts_engine_params '(("-r" ${AUDIO_SETTINGS.englishSpeechRate}))))
(define (print_word_times word)
  (if (> (item.feat word "R:SylStructure.daughtern.daughtern.end") 0)
    (format t " %f %f"
      (item.feat word "R:SylStructure.daughter1.daughter1.segment_start")
      (item.feat word "R:SylStructure.daughtern.daughtern.end"))))
(define (print_token_times utterance)
  (let ((token (utt.relation.first utterance 'Token)))
    (while token
      (format t "token")
      (mapcar print_word_times (item.daughters token))
      (format t "\\n")
      (set! token (item.next token)))
    utterance))`;

/** Evaluates `prelude`, then each utterance expression, in one Festival process. */
function runFestival(
  prelude: string,
  expressions: string[],
): Promise<{ stdout: string; waveforms: Waveform[] }> {
  return withTemporaryDirectory(async (directory) => {
    const wavePaths = expressions.map((_, index) => join(directory, `${index}.wav`));
    const commands = expressions.map(
      (expression, index) =>
        `(utt.save.wave ${expression} ${JSON.stringify(wavePaths[index])} 'riff)`,
    );
    const scriptPath = join(directory, 'script.scm');
    await writeFile(scriptPath, [prelude, ...commands].join('\n'));
    const festivalArgs = ['--heap', `${HEAP_CELL_COUNT}`, '--batch', scriptPath];
    const { stdout, stderr } = await runCommand('festival', festivalArgs);
    // Festival exits with status 0 after these failures.
    if (/default diphone|ERROR/.test(stderr)) throw new Error(`festival failed: ${stderr.trim()}`);
    const waves = await Promise.all(wavePaths.map((path) => readFile(path)));
    return { stdout, waveforms: waves.map(decodeWave) };
  });
}

async function readDiphones(): Promise<Set<string>> {
  const header = (await readFile(DIPHONE_DATABASE_PATH)).toString(
    'latin1',
    0,
    DIPHONE_HEADER_BYTES,
  );
  return new Set(header.match(/^\S+-\S+(?= \d+ \d+ \d+$)/gm));
}

function formatSegment({ phone, seconds, pitch = [] }: Segment): string {
  const targets = pitch.map(
    ([fraction, hertz]) => `(${(fraction * seconds).toFixed(4)} ${hertz.toFixed(1)})`,
  );
  return `(${phone} ${seconds.toFixed(4)} ${targets.join(' ')})`;
}

export async function renderDiphoneUtterances(
  utterances: DiphoneUtterance[],
): Promise<RenderedUtterance[]> {
  const diphones = await readDiphones();
  const expressions = utterances.map(({ segments }) => {
    const entries = repairDiphones([...segments, GUARD_PAUSE], diphones).map(formatSegment);
    return `(utt.synth (Utterance Segments (${entries.join(' ')})))`;
  });
  const { waveforms } = await runFestival(DIPHONE_PRELUDE, expressions);
  return utterances.map(({ words, segments, pauseSeconds }, utteranceIndex) => {
    const waveform = waveforms[utteranceIndex];
    const startTimes = computeStartTimes(segments);
    // A stretched pause unit contains periodic noise.
    segments.forEach(({ phone }, index) => {
      if (phone !== PAUSE_PHONE) return;
      const startSeconds = index === 0 ? -Infinity : startTimes[index];
      muteInterval(waveform, startSeconds, startTimes[index + 1] ?? Infinity);
    });
    const timedWords = words.map((text, index) => ({
      text,
      startSeconds: startTimes[segments.findIndex(({ wordIndex }) => wordIndex === index)],
    }));
    const cue = { words: timedWords, endSeconds: startTimes[segments.length - 1] };
    return { waveform, cue, pauseSeconds };
  });
}

/** Festival has a separate phone for the unstressed AH, and one level of stress. */
function formatLexiconEntry(headword: string, arpabet: string): string {
  const phones = arpabet.toLowerCase().replaceAll('ah0', 'ax0').replaceAll('2', '0');
  return `(lex.add.entry (list "${headword}" 'n (lex.syllabify.phstress '(${phones}))))`;
}

export async function renderEnglishUtterances(
  utterances: EnglishUtterance[],
): Promise<RenderedUtterance[]> {
  const expressions = utterances.map(({ words }) => {
    const tokens = words.flatMap((word) => word.tokens);
    const entries = tokens.flatMap(({ entry }) =>
      entry ? formatLexiconEntry(entry.headword, entry.arpabet) : [],
    );
    const text = JSON.stringify(tokens.map((token) => token.text).join(' '));
    return `(begin ${entries.join(' ')} (print_token_times (utt.synth (Utterance Text ${text}))))`;
  });
  const { stdout, waveforms } = await runFestival(ENGLISH_PRELUDE, expressions);
  const tokenTimes = (stdout.match(/^token.*/gm) ?? []).map((line) =>
    line.split(' ').slice(1).map(Number),
  );
  return utterances.map(({ words, pauseSeconds }, index) => {
    let endSeconds = 0;
    const timedWords = words.map(({ text, tokens }) => {
      const times = tokenTimes.splice(0, tokens.length).flat();
      if (times.length === 0) throw new Error(`festival did not speak "${text}"`);
      endSeconds = times[times.length - 1];
      return { text, startSeconds: times[0] };
    });
    return { waveform: waveforms[index], cue: { words: timedWords, endSeconds }, pauseSeconds };
  });
}
