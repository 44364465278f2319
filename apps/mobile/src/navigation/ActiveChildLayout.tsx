import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ActiveChildContext } from '../screens/shared/useActiveChild';
import { useAppSelector } from '../store/hooks';
import { selectActiveChild } from '../store/selectors/children';
import { StageProvider } from '../theme';

/** Gives a screen its child, and returns to the profile picker if that child has been deleted. */
export function ActiveChildLayout({ children }: { children: ReactNode }): ReactElement | null {
  const child = useAppSelector(selectActiveChild);
  const navigation = useNavigation();
  const shouldLeave = useIsFocused() && !child;

  useEffect(() => {
    if (shouldLeave) navigation.reset({ routes: [{ name: 'ProfilePicker' }] });
  }, [shouldLeave, navigation]);

  if (!child) return null;
  return (
    <ActiveChildContext key={child.id} value={child}>
      <StageProvider stage={child.stage}>{children}</StageProvider>
    </ActiveChildContext>
  );
}
