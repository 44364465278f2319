import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import type { Stage } from '../domain/types';
import { scalesByStage, type StageScale } from './tokens';

/** Parents and teachers use the Bal scale. */
const DEFAULT_STAGE: Stage = 'bal';

const StageContext = createContext<Stage>(DEFAULT_STAGE);

interface StageProviderProps {
  /** Absent on screens for parents and teachers. */
  stage?: Stage;
  children: ReactNode;
}

/** Selects the type scale and the touch size of its subtree. */
export function StageProvider({
  stage = DEFAULT_STAGE,
  children,
}: StageProviderProps): ReactElement {
  return <StageContext value={stage}>{children}</StageContext>;
}

export function useStage(): Stage {
  return useContext(StageContext);
}

export function useStageScale(): StageScale {
  return scalesByStage[useStage()];
}
