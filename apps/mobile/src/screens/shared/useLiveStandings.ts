import { useEffect, useMemo, useState } from 'react';
import type { ErrorCode } from '../../api/errors';
import { StandingsWatcher, type StandingsQuery } from '../../api/standingsWatcher';
import type { Standings } from '../../domain/types';
import { useDependencies } from '../../store/hooks';

interface LiveStandings {
  /** The last standings received. They stay while the connection is down. */
  standings: Standings | undefined;
  isLive: boolean;
  errorCode: ErrorCode | undefined;
  retry(): void;
}

/** Keeps a socket open while `isEnabled` is true and the app is in the foreground. */
export function useLiveStandings(
  { contestId, childId }: StandingsQuery,
  isEnabled: boolean,
): LiveStandings {
  const { api, services } = useDependencies();
  const [standings, setStandings] = useState<Standings>();
  const [isLive, setIsLive] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode>();
  const watcher = useMemo(
    () =>
      new StandingsWatcher(
        api,
        services.openSocket,
        { contestId, childId },
        { onStandings: setStandings, onLiveChanged: setIsLive, onError: setErrorCode },
      ),
    [api, services, contestId, childId],
  );

  useEffect(() => {
    if (!isEnabled) return;
    let isInForeground = true;
    const unsubscribeLifecycle = services.lifecycle.subscribe((isForeground) => {
      isInForeground = isForeground;
      if (isForeground) watcher.start();
      else watcher.stop();
    });
    const unsubscribeConnectivity = services.connectivity.subscribe(({ isConnected }) => {
      if (isConnected && isInForeground) watcher.start();
    });
    watcher.start();
    return () => {
      unsubscribeLifecycle();
      unsubscribeConnectivity();
      watcher.stop();
    };
  }, [isEnabled, services, watcher]);

  function retry(): void {
    setErrorCode(undefined);
    watcher.start();
  }

  return { standings, isLive, errorCode, retry };
}
