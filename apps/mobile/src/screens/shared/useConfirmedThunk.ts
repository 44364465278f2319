import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, type ErrorCode } from '../../api/errors';
import { useSnackbar } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/store';
import { useOnBackground } from './useOnBackground';

interface ConfirmedThunk {
  openDialog(): void;
  /** For a ConfirmationDialog, which stays open to show a failure. */
  dialogProps: {
    isVisible: boolean;
    isBusy: boolean;
    error?: string;
    onConfirm(): void;
    onCancel(): void;
  };
}

/** Dispatches `thunk` once the user has confirmed it. */
export function useConfirmedThunk(thunk: AppThunk, successMessage?: string): ConfirmedThunk {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [isVisible, setIsVisible] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode>();
  // Leaving the app locks the parent gate, which an open dialog would bypass.
  useOnBackground(() => setIsVisible(false));

  async function runThunk(): Promise<void> {
    setIsBusy(true);
    setErrorCode(undefined);
    try {
      await dispatch(thunk);
      setIsVisible(false);
      if (successMessage) showSnackbar(successMessage, 'success');
    } catch (error) {
      setErrorCode(getErrorCode(error));
    } finally {
      setIsBusy(false);
    }
  }

  return {
    openDialog() {
      setErrorCode(undefined);
      setIsVisible(true);
    },
    dialogProps: {
      isVisible,
      isBusy,
      error: errorCode && t(`errors.${errorCode}`),
      onConfirm: runThunk,
      onCancel: () => setIsVisible(false),
    },
  };
}
