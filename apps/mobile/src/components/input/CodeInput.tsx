import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { CLASS_CODE_LENGTH, normalizeClassCode } from '../../domain/classCode';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { StyledText } from '../base/StyledText';
import { FieldError } from './FieldError';

interface CodeCellsProps {
  code: string;
  /** The cell that receives the next character. */
  activeIndex?: number;
  hasError?: boolean;
}

/** Shows a class code with one character in each cell. */
export function CodeCells({ code, activeIndex, hasError = false }: CodeCellsProps): ReactElement {
  function getCellClassName(index: number): string {
    if (hasError) return 'border-error bg-errorContainer';
    if (index === activeIndex) return 'border-primary bg-containerBackground';
    return `bg-fillMuted ${index < code.length ? 'border-fillMuted' : 'border-outline'}`;
  }

  return (
    <View accessible role="img" aria-label={[...code].join(' ')} className="flex-row gap-2">
      {Array.from({ length: CLASS_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          className={`min-h-[60px] flex-1 items-center justify-center rounded-control border-2 ${getCellClassName(index)}`}
        >
          <StyledText variant="headlineLarge" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {code[index]}
          </StyledText>
        </View>
      ))}
    </View>
  );
}

interface CodeInputProps {
  value: string;
  /** Receives the code in upper case, without white space. */
  onChange(code: string): void;
  accessibilityLabel: string;
  onSubmit?(): void;
  error?: string;
  autoFocus?: boolean;
}

export function CodeInput({
  value,
  onChange,
  accessibilityLabel,
  onSubmit,
  error,
  autoFocus,
}: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CLASS_CODE_LENGTH - 1) : undefined;

  // maxLength is not used: it would truncate a pasted code before its spaces are removed.
  function changeText(text: string): void {
    onChange(normalizeClassCode(text));
  }

  return (
    <View className="gap-3">
      <View>
        <View aria-hidden>
          <CodeCells code={value} activeIndex={activeIndex} hasError={Boolean(error)} />
        </View>
        <TextInput
          aria-label={accessibilityLabel}
          value={value}
          onChangeText={changeText}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          caretHidden
          // Both types give Latin letters and digits, also where the keyboard is set to Hindi.
          keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password'}
          returnKeyType="go"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {!!error && <FieldError message={error} className="justify-center" />}
    </View>
  );
}

// iOS sends no touches to a view with an opacity of 0.01 or less.
const styles = StyleSheet.create({ input: { opacity: 0.02, color: 'transparent' } });
