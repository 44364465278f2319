import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { getErrorCode, type ErrorCode } from '../../api/errors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { AppThunk } from '../../store/store';
import { PendingContent } from '../shared/PendingContent';

interface ResourceLoaderProps {
  /** Stores the resource. It runs on mount, on "Try again" and when the connection changes. */
  fetchResource: AppThunk;
  failureTitle: string;
}

/** The placeholder for a booklet or a certificate until it is on the phone. */
export function ResourceLoader({ fetchResource, failureTitle }: ResourceLoaderProps): ReactElement {
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector((state) => state.status.connection.isConnected);
  const [errorCode, setErrorCode] = useState<ErrorCode>();

  function startFetch(): void {
    setErrorCode(undefined);
    dispatch(fetchResource).catch((error: unknown) => setErrorCode(getErrorCode(error)));
  }
  const handleConnectionChange = useEffectEvent(startFetch);
  useEffect(() => handleConnectionChange(), [isConnected]);

  return <PendingContent errorCode={errorCode} failureTitle={failureTitle} onRetry={startFetch} />;
}
