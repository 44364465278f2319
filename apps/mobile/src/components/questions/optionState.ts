import { useTranslation } from 'react-i18next';
import type { TouchTargetProps } from '../base/TouchTarget';

/** `correct`, `incorrect` and `inactive` follow an answer, and ignore presses. */
export type OptionState = 'default' | 'selected' | 'correct' | 'incorrect' | 'inactive';

export interface OptionProps {
  label: string;
  state?: OptionState;
  onPress(): void;
  /** `radio` where a choice is confirmed with a separate button. */
  role?: 'button' | 'radio';
}

/** The state of an option in a question that shows the right answer once it is answered. */
export function getGradedOptionState(
  optionIndex: number,
  correctIndex: number,
  answerIndex: number | undefined,
): OptionState {
  if (answerIndex === undefined) return 'default';
  if (optionIndex === correctIndex) return 'correct';
  return optionIndex === answerIndex ? 'incorrect' : 'inactive';
}

export function useOptionTouchProps({
  label,
  state = 'default',
  onPress,
  role = 'button',
}: OptionProps): TouchTargetProps {
  const { t } = useTranslation();
  const isGraded = state === 'correct' || state === 'incorrect';
  return {
    role,
    onPress,
    accessibilityLabel: isGraded ? t(`common.answer.${state}`, { label }) : label,
    isDisabled: isGraded || state === 'inactive',
    'aria-checked': role === 'radio' ? state === 'selected' : undefined,
  };
}
