import { StackActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { SheetsHiddenContext } from '../components';
import type { RootStackParams } from '../routes';
import { ParentGate } from '../screens/onboarding/ParentGate';
import { ParentGateContext, type RunBehindGate } from '../screens/shared/useParentGate';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { parentGateLocked, parentGateOpened } from '../store/profileSlice';
import { selectAuthState, selectIsParentGateOpen } from '../store/selectors/session';

const PARENT_ROUTES: string[] = ['ParentArea', 'ChildForm'] satisfies (keyof RootStackParams)[];

type NavigationRef = NavigationContainerRefWithCurrent<RootStackParams>;

/** The number of screens from the first parent screen to the top of the stack. */
function countParentScreens(navigationRef: NavigationRef): number {
  const routes = (navigationRef.isReady() && navigationRef.getRootState()?.routes) || [];
  const firstIndex = routes.findIndex(({ name }) => PARENT_ROUTES.includes(name));
  return firstIndex < 0 ? 0 : routes.length - firstIndex;
}

interface ParentGateProviderProps {
  navigationRef: NavigationRef;
  children: ReactNode;
}

/** The gate stays open only while a parent screen is in the stack, and covers one when locked. */
export function ParentGateProvider({
  navigationRef,
  children,
}: ParentGateProviderProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(selectIsParentGateOpen);
  const isGateNeeded = useAppSelector(selectAuthState) === 'parent' && !isOpen;
  const [isInParentArea, setIsInParentArea] = useState(false);
  const [pendingAction, setPendingAction] = useState<(() => void) | null>(null);

  const followNavigation = useCallback((): void => {
    const hasParentScreen = countParentScreens(navigationRef) > 0;
    setIsInParentArea(hasParentScreen);
    if (!hasParentScreen) dispatch(parentGateLocked());
  }, [navigationRef, dispatch]);

  useEffect(
    () => navigationRef.addListener('state', followNavigation),
    [navigationRef, followNavigation],
  );

  const runBehindGate = useCallback<RunBehindGate>(
    (action) => (isGateNeeded ? setPendingAction(() => action) : action()),
    [isGateNeeded],
  );

  function handlePass(): void {
    setPendingAction(null);
    dispatch(parentGateOpened());
    pendingAction?.();
    followNavigation();
  }

  function handleClose(): void {
    setPendingAction(null);
    const screenCount = countParentScreens(navigationRef);
    if (screenCount > 0) navigationRef.dispatch(StackActions.pop(screenCount));
  }

  const isGateVisible = isGateNeeded && (isInParentArea || pendingAction !== null);
  return (
    <ParentGateContext value={runBehindGate}>
      <SheetsHiddenContext value={isGateVisible}>{children}</SheetsHiddenContext>
      {isGateVisible && <ParentGate onPass={handlePass} onClose={handleClose} />}
    </ParentGateContext>
  );
}
