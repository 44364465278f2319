import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, IconButton } from '../../components';
import type { ActionButtonProps } from '../../components/base/ActionButton';
import type { Lesson } from '../../domain/types';
import { useStage } from '../../theme';

export interface StepProps {
  lesson: Lesson;
  onBack(): void;
  onNext(): void;
}

export function BackButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ArrowLeft}
      variant="square"
      accessibilityLabel={t('common.back')}
      onPress={onPress}
    />
  );
}

/** Fills the rest of a footer row. For Shishu it has an arrow, since the child may not read. */
export function NextButton(props: ActionButtonProps): ReactElement {
  const trailingIcon = useStage() === 'shishu' ? ArrowRight : undefined;
  return <ActionButton trailingIcon={trailingIcon} className="flex-1" {...props} />;
}
