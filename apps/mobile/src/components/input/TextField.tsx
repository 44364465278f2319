import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useStageScale, useThemeColors } from '../../theme';
import { StyledText } from '../base/StyledText';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Shown at the end of the field, such as "4/20". */
  counter?: string;
  error?: string;
}

export function TextField({
  label,
  counter,
  error,
  className = '',
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { typeScale, buttonHeight } = useStageScale();
  const colors = useThemeColors();
  // With a lineHeight, iOS draws the text of a single-line input off centre.
  const { fontFamily, fontSize } = typeScale.labelLarge;
  const validBorderClassName = isFocused ? 'border-primary' : 'border-outline';

  return (
    <View className={`gap-1.5 ${className}`}>
      <StyledText variant="labelMedium">{label}</StyledText>
      <View
        className={`flex-row items-center rounded-control border-[1.5px] bg-containerBackground ${error ? 'border-error' : validBorderClassName}`}
      >
        <TextInput
          {...inputProps}
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.foregroundMuted}
          cursorColor={colors.primary}
          className="min-w-0 flex-1 rounded-control px-4 py-2 text-foreground"
          style={{ fontFamily, fontSize, minHeight: buttonHeight - 3 }}
        />
        {!!counter && (
          <StyledText
            variant="bodySmall"
            color={error ? 'error' : 'foregroundMuted'}
            isTabular
            className="pl-2 pr-4"
          >
            {counter}
          </StyledText>
        )}
      </View>
      {!!error && <FieldError message={error} />}
    </View>
  );
}
