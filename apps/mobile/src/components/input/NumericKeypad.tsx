import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ActionButton } from '../base/ActionButton';
import { Icon } from '../base/Icon';
import { StyledText } from '../base/StyledText';
import { TouchTarget } from '../base/TouchTarget';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const KEY_HEIGHT_RATIO = 0.08;
const KEY_CLASS_NAME = 'flex-1 items-center justify-center rounded-control';

interface NumericKeypadProps {
  onDigit(digit: string): void;
  onDelete(): void;
  submitLabel: string;
  onSubmit(): void;
  isSubmitDisabled?: boolean;
}

export function NumericKeypad({
  onDigit,
  onDelete,
  submitLabel,
  onSubmit,
  isSubmitDisabled,
}: NumericKeypadProps): ReactElement {
  const { t } = useTranslation();
  const rowStyle = { minHeight: Math.round(useWindowDimensions().height * KEY_HEIGHT_RATIO) };

  function renderDigit(digit: string): ReactElement {
    return (
      <TouchTarget
        key={digit}
        accessibilityLabel={digit}
        onPress={() => onDigit(digit)}
        className={`${KEY_CLASS_NAME} bg-fillMuted`}
      >
        <StyledText variant="headlineSmall">{digit}</StyledText>
      </TouchTarget>
    );
  }

  return (
    <View className="gap-grid">
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} className="flex-row gap-grid" style={rowStyle}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View className="flex-row gap-grid" style={rowStyle}>
        <TouchTarget
          accessibilityLabel={t('common.deleteDigit')}
          onPress={onDelete}
          className={KEY_CLASS_NAME}
        >
          <Icon icon={Delete} size={28} />
        </TouchTarget>
        {renderDigit('0')}
        <View className="flex-1">
          <ActionButton
            label={submitLabel}
            onPress={onSubmit}
            isDisabled={isSubmitDisabled}
            isCompact
            className="grow"
          />
        </View>
      </View>
    </View>
  );
}
