import type { Clock } from '../device';

export const clock: Clock = {
  getTimeMs: () => Date.now(),
  getUtcOffsetMinutes: () => -new Date().getTimezoneOffset(),
};
