import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { NARROW_WINDOW_WIDTH } from '../../theme';
import { StyledText } from '../base/StyledText';
import { TouchTarget } from '../base/TouchTarget';

const CLASS_COUNT = 12;

interface ClassNumberPickerProps {
  value?: number;
  onChange(classNumber: number): void;
}

export function ClassNumberPicker({ value, onChange }: ClassNumberPickerProps): ReactElement {
  const { t } = useTranslation();
  // In a narrow window, six columns would be below the touch size.
  const hasSixColumns = useWindowDimensions().width >= NARROW_WINDOW_WIDTH;
  return (
    <View className="gap-1.5">
      <StyledText variant="labelMedium">{t('common.classField')}</StyledText>
      <View
        role="radiogroup"
        aria-label={t('common.classField')}
        className="flex-row flex-wrap gap-2"
      >
        {Array.from({ length: CLASS_COUNT }, (_, index) => {
          const classNumber = index + 1;
          const isSelected = classNumber === value;
          return (
            <TouchTarget
              key={classNumber}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={t('common.classLabel', { classNumber })}
              onPress={() => onChange(classNumber)}
              className={`grow items-center justify-center rounded-control py-2.5 ${hasSixColumns ? 'basis-[14%]' : 'basis-1/5'} ${isSelected ? 'bg-primary' : 'bg-fillMuted'}`}
            >
              <StyledText variant="titleMedium" color={isSelected ? 'onPrimary' : 'foreground'}>
                {classNumber}
              </StyledText>
            </TouchTarget>
          );
        })}
      </View>
    </View>
  );
}
