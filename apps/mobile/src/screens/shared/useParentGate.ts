import { createContext, useContext } from 'react';

/** Runs `action` once a parent has answered the sum, or at once in the parent area or for a teacher. */
export type RunBehindGate = (action: () => void) => void;

export const ParentGateContext = createContext<RunBehindGate | null>(null);

export function useParentGate(): RunBehindGate {
  const runBehindGate = useContext(ParentGateContext);
  if (!runBehindGate) throw new Error('useParentGate requires a ParentGateProvider');
  return runBehindGate;
}
