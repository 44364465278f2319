import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { StyledText } from '../base/StyledText';
import { TouchTarget } from '../base/TouchTarget';
import { OptionMark } from './OptionMark';
import { useOptionTouchProps, type OptionProps, type OptionState } from './optionState';

const STATE_CLASS_NAMES: Record<OptionState, string> = {
  default: 'border-divider bg-containerBackground',
  selected: 'border-primary bg-primaryContainer',
  correct: 'border-success bg-successContainer',
  incorrect: 'border-error bg-errorContainer',
  inactive: 'border-divider bg-containerBackground',
};

interface AnswerOptionProps extends OptionProps {
  /** From 0. It selects the letter before the label. */
  index: number;
}

export function AnswerOption({ index, ...optionProps }: AnswerOptionProps): ReactElement {
  const { t } = useTranslation();
  const { label, state = 'default' } = optionProps;
  const isSelected = state === 'selected';
  return (
    <TouchTarget
      {...useOptionTouchProps(optionProps)}
      className={`flex-row items-center gap-3 rounded-panel border-2 px-3.5 py-3.5 ${STATE_CLASS_NAMES[state]}`}
    >
      {state === 'correct' || state === 'incorrect' ? (
        <OptionMark state={state} size={32} />
      ) : (
        <View
          className={`min-h-8 min-w-8 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'bg-fillMuted'}`}
        >
          <StyledText
            variant="labelMedium"
            color={isSelected ? 'onPrimary' : 'foregroundMuted'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {t('common.answer.letters').split(' ')[index]}
          </StyledText>
        </View>
      )}
      <StyledText
        variant="labelLarge"
        color={state === 'inactive' ? 'foregroundMuted' : 'foreground'}
        className="flex-1"
      >
        {label}
      </StyledText>
    </TouchTarget>
  );
}
