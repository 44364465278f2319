import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../base/ActionButton';
import type { IconComponent } from '../base/Icon';
import { StyledText } from '../base/StyledText';
import { FieldError } from '../input/FieldError';
import { BottomSheet } from './BottomSheet';

interface ConfirmationDialogProps {
  isVisible: boolean;
  title: string;
  description: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
  cancelLabel?: string;
  confirmIcon?: IconComponent;
  leading?: ReactNode;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Why the last confirmation failed. */
  error?: string;
}

export function ConfirmationDialog({
  description,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel,
  confirmIcon,
  isDestructive = false,
  isBusy,
  error,
  ...sheetProps
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  const actions = (
    <View className="flex-row flex-wrap-reverse gap-grid">
      <ActionButton
        variant="neutral"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
        className="max-w-full grow"
      />
      <ActionButton
        variant={isDestructive ? 'destructive' : 'solid'}
        label={confirmLabel}
        icon={confirmIcon}
        isBusy={isBusy}
        onPress={onConfirm}
        className="max-w-full grow"
      />
    </View>
  );
  return (
    <BottomSheet {...sheetProps} onClose={onCancel} hasCloseButton={false} footer={actions}>
      <StyledText color="foregroundMuted">{description}</StyledText>
      {!!error && <FieldError message={error} className="mt-3" />}
    </BottomSheet>
  );
}
