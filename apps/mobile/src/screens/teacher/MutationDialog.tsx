import { useState, type ComponentProps, type ReactElement } from 'react';
import { ConfirmationDialog } from '../../components';
import type { QueryStatus } from '../../store/onlineApi';
import { useErrorText } from './useErrorText';

type DialogProps = ComponentProps<typeof ConfirmationDialog>;

interface MutationDialogProps extends Omit<DialogProps, 'isVisible' | 'onConfirm' | 'onCancel'> {
  runMutation(): Promise<QueryStatus>;
  onClose(): void;
}

/** Confirms a destructive change on the server, and stays open to show a failure. */
export function MutationDialog({
  runMutation,
  onClose,
  ...dialogProps
}: MutationDialogProps): ReactElement {
  const [status, setStatus] = useState<QueryStatus>({});

  async function confirmMutation(): Promise<void> {
    setStatus({ isFetching: true });
    const { error } = await runMutation();
    if (error) setStatus({ error });
    else onClose();
  }

  return (
    <ConfirmationDialog
      {...dialogProps}
      isVisible
      isDestructive
      isBusy={status.isFetching}
      error={useErrorText(status)}
      onConfirm={confirmMutation}
      onCancel={onClose}
    />
  );
}
