import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyledText } from '../base/StyledText';
import { TouchTarget } from '../base/TouchTarget';

interface ChoiceGroupProps<Value> {
  accessibilityLabel: string;
  choices: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** Defaults to one row, which wraps if its labels overflow. */
  columnCount?: number;
}

/** A few short choices, of which one is selected. */
export function ChoiceGroup<Value extends string | number>({
  accessibilityLabel,
  choices,
  value,
  onChange,
  columnCount,
}: ChoiceGroupProps<Value>): ReactElement {
  const cellStyle = columnCount ? { width: `${100 / columnCount}%` as const } : { flexGrow: 1 };
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} className="-m-1 flex-row flex-wrap">
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <View key={choice.value} className="p-1" style={cellStyle}>
            <TouchTarget
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={choice.label}
              onPress={() => onChange(choice.value)}
              className={`items-center justify-center rounded-control border-2 px-1 ${isSelected ? 'border-primary bg-primaryContainer' : 'border-transparent bg-fillMuted'}`}
            >
              <StyledText
                variant="labelLarge"
                color={isSelected ? 'onPrimaryContainer' : 'foreground'}
                maxFontSizeMultiplier={1.5}
              >
                {choice.label}
              </StyledText>
            </TouchTarget>
          </View>
        );
      })}
    </View>
  );
}
