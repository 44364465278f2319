import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { AppThunk } from '../../store/store';

/**
 * Dispatches `refresh` when the screen gains focus, the connection returns or `key` changes.
 * A failure is not shown, because the stored data stays on the screen.
 */
export function useRefreshOnFocus(refresh: AppThunk, key: string | number): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isConnected = useAppSelector((state) => state.status.connection.isConnected);
  const runRefresh = useEffectEvent(() => dispatch(refresh).catch(() => {}));
  useEffect(() => {
    if (isFocused && isConnected) runRefresh();
  }, [isFocused, isConnected, key]);
}
