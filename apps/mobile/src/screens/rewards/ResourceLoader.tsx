import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, type ErrorCode } from '../../api/errors';
import { Skeleton, StatusView } from '../../components';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { AppThunk } from '../../store/store';

interface ResourceLoaderProps {
  /** Stores the resource. It runs on mount, on "Try again" and when the connection changes. */
  fetchResource: AppThunk;
  offlineTitle: string;
  errorTitle: string;
  /** The shapes of the skeleton. */
  children?: ReactNode;
}

/** Stands in for a booklet or a certificate until it is on the phone. */
export function ResourceLoader({
  fetchResource,
  offlineTitle,
  errorTitle,
  children,
}: ResourceLoaderProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector((state) => state.status.connection.isConnected);
  const [errorCode, setErrorCode] = useState<ErrorCode>();

  function startFetch(): void {
    setErrorCode(undefined);
    dispatch(fetchResource).catch((error: unknown) => setErrorCode(getErrorCode(error)));
  }
  const handleConnectionChange = useEffectEvent(startFetch);
  useEffect(() => handleConnectionChange(), [isConnected]);

  if (!errorCode) return <Skeleton>{children}</Skeleton>;
  const isOffline = errorCode === 'network';
  return (
    <StatusView
      illustration={isOffline ? 'offline' : 'error'}
      title={isOffline ? offlineTitle : errorTitle}
      description={t(isOffline ? 'rewards.connectOnce' : `errors.${errorCode}`)}
      action={{ label: t('common.tryAgain'), icon: RotateCw, onPress: startFetch }}
    />
  );
}
