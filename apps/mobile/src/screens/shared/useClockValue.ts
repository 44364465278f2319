import { useSyncExternalStore } from 'react';
import { useDependencies } from '../../store/hooks';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Derives a value from the server-corrected time, and renders again only when it changes. */
export function useClockValue<Value extends number | string | boolean>(
  deriveValue: (timeMs: number) => Value,
): Value {
  const { clock } = useDependencies();
  return useSyncExternalStore(subscribeToTicks, () => deriveValue(clock.getTimeMs()));
}

/** The current time. The component renders again whenever one of `deadlinesMs` passes. */
export function useTimeAtDeadlines(deadlinesMs: number[]): number {
  const { clock } = useDependencies();
  useClockValue((timeMs) => deadlinesMs.filter((deadlineMs) => deadlineMs <= timeMs).length);
  return clock.getTimeMs();
}
