import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '../../store/hooks';

/** Calls `onBackground` whenever the app leaves the foreground. */
export function useOnBackground(onBackground: () => void): void {
  const { lifecycle } = useDependencies().services;
  const handleChange = useEffectEvent((isForeground: boolean) => {
    if (!isForeground) onBackground();
  });
  useEffect(() => lifecycle.subscribe((isForeground) => handleChange(isForeground)), [lifecycle]);
}
