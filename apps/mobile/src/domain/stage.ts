import type { Stage } from './types';

export const STAGES: readonly Stage[] = ['shishu', 'bal', 'kishor', 'tarun'];

const CLASSES_PER_STAGE = 3;

export function getStage(classNumber: number): Stage {
  const stage = STAGES[Math.ceil(classNumber / CLASSES_PER_STAGE) - 1];
  if (!stage) throw new RangeError(`classNumber must be between 1 and 12, got ${classNumber}`);
  return stage;
}
