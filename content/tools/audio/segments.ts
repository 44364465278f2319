import { parseTable } from './table';

/** One phone of the diphone voice. */
export interface Segment {
  phone: string;
  seconds: number;
  /** Pitch targets as [fraction of the segment, hertz]. */
  pitch?: [number, number][];
  /** Absent in a pause. */
  wordIndex?: number;
}

/** A sentence or a pada, and the silence after it. */
export interface DiphoneUtterance {
  words: string[];
  segments: Segment[];
  pauseSeconds: number;
}

export const PAUSE_PHONE = 'pau';

/** Phoneme symbol to the voice's phones. In this voice, `th` and `dh` are unaspirated. */
const PHONES = parseTable(`
  a:a ā:aa i:ih ī:iy u:uh ū:uw ṛ:ih ṝ:iy ḷ:ih e:ee ai:ay o:oo au:aw ê:eh ô:oh
  k:k kh:kh g:g gh:gh ṅ:n  c:ch ch:ch+h j:j jh:j+h ñ:n  ṭ:T ṭh:td ḍ:D ḍh:D+h ṇ:N
  t:th th:tth d:dh dh:ddh n:n  p:p ph:p+h b:b bh:bh m:m  y:y r:r l:l v:v  ś:sh ṣ:sh s:s h:h
  f:f z:j ɽ:D ɽh:D+h`);
const UNASPIRATED_PHONES = parseTable('kh:k gh:g td:T tth:th ddh:dh bh:b');
/** Missing diphones that assimilate to their second phone. */
const ASSIMILATED_DIPHONES = new Set(['s-sh', 'p-b', 'b-p', 'f-p']);
/** The voice needs a pause phone at both ends of an utterance. */
const EDGE_PAUSE_SECONDS = 0.1;

export const getPhones = (symbol: string): string[] => PHONES[symbol].split('+');

/** Returns a segment for each of one or two phones; two share the duration 60:40. */
export function createSegments(phones: string[], template: Omit<Segment, 'phone'>): Segment[] {
  const fractions = phones.length === 1 ? [1] : [0.6, 0.4];
  return phones.map((phone, index) => ({
    ...template,
    phone,
    seconds: template.seconds * fractions[index],
  }));
}

/** Surrounds `segments` with pauses that hold the first and the last pitch. */
export function addEdgePauses(segments: Segment[]): Segment[] {
  const targets = segments.flatMap(({ pitch = [] }) => pitch);
  const createPause = (fraction: number, hertz = 140): Segment => ({
    phone: PAUSE_PHONE,
    seconds: EDGE_PAUSE_SECONDS,
    pitch: [[fraction, hertz]],
  });
  return [createPause(0, targets.at(0)?.[1]), ...segments, createPause(1, targets.at(-1)?.[1])];
}

export function computeStartTimes(segments: Segment[]): number[] {
  let elapsedSeconds = 0;
  return segments.map(({ seconds }) => (elapsedSeconds += seconds) - seconds);
}

function findSubstitute({ phone }: Segment): string[] | undefined {
  if (phone === 'N') return ['n'];
  return UNASPIRATED_PHONES[phone] ? [UNASPIRATED_PHONES[phone], 'h'] : undefined;
}

function replaceDiphone(left: Segment, right: Segment): Segment[] {
  const diphone = `${left.phone}-${right.phone}`;
  if (UNASPIRATED_PHONES[right.phone] === left.phone || ASSIMILATED_DIPHONES.has(diphone)) {
    return [{ ...right, seconds: left.seconds + right.seconds }];
  }
  const leftSubstitute = findSubstitute(left);
  if (leftSubstitute) return [...createSegments(leftSubstitute, left), right];
  const rightSubstitute = findSubstitute(right);
  if (rightSubstitute) return [left, ...createSegments(rightSubstitute, right)];
  throw new Error(`the voice has no diphone ${diphone} and no substitute for it`);
}

/** Replaces each phone pair that `diphones` lacks, which Festival would render as silence. */
export function repairDiphones(segments: Segment[], diphones: Set<string>): Segment[] {
  const repaired = [...segments];
  let index = 0;
  while (index < repaired.length - 1) {
    const [left, right] = [repaired[index], repaired[index + 1]];
    if (diphones.has(`${left.phone}-${right.phone}`)) {
      index++;
    } else {
      repaired.splice(index, 2, ...replaceDiphone(left, right));
      index = Math.max(0, index - 1);
    }
  }
  return repaired;
}
