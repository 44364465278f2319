import { createContext, useContext } from 'react';
import type { Child } from '../../domain/types';

export const ActiveChildContext = createContext<Child | null>(null);

/** The child whose profile is open. */
export function useActiveChild(): Child {
  const child = useContext(ActiveChildContext);
  if (!child) throw new Error('useActiveChild requires a screen inside ActiveChildLayout');
  return child;
}
