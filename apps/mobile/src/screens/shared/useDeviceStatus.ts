import { useCallback, useEffect, useState } from 'react';
import { useDependencies } from '../../store/hooks';

/**
 * A device setting that the user can change outside the app. It is read on mount, on each return to
 * the foreground and by the returned function, and is undefined while it is unknown.
 */
export function useDeviceStatus<Status>(
  readStatus: () => Promise<Status>,
): [Status | undefined, () => void] {
  const { lifecycle } = useDependencies().services;
  const [status, setStatus] = useState<Status>();
  const refreshStatus = useCallback(() => {
    readStatus().then(setStatus, () => setStatus(undefined));
  }, [readStatus]);

  useEffect(() => {
    refreshStatus();
    return lifecycle.subscribe((isForeground) => {
      if (isForeground) refreshStatus();
    });
  }, [lifecycle, refreshStatus]);

  return [status, refreshStatus];
}
