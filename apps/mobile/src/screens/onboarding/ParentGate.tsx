import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import {
  ActionFooter,
  FieldError,
  Illustration,
  NavigationBar,
  NumericKeypad,
  ScreenLayout,
  ScrollContent,
  StyledText,
} from '../../components';
import { createGateSum } from '../../domain/parentGate';
import { MAX_BAR_FONT_SCALE, ThemeProvider, useThemeScheme } from '../../theme';

const MAX_DIGIT_COUNT = 3;
const MIN_HEIGHT_FOR_PICTURE = 720;

interface ParentGateProps {
  onPass(): void;
  onClose(): void;
}

export function ParentGate({ onPass, onClose }: ParentGateProps): ReactElement {
  const { t } = useTranslation();
  const scheme = useThemeScheme();
  const [sum, setSum] = useState(createGateSum);
  const [answer, setAnswer] = useState('');
  const [hasFailed, setHasFailed] = useState(false);
  const { height, fontScale } = useWindowDimensions();
  const hasRoomForPicture = height / fontScale >= MIN_HEIGHT_FOR_PICTURE;

  function submitAnswer(): void {
    if (Number(answer) === sum.left + sum.right) return onPass();
    setSum(createGateSum());
    setAnswer('');
    setHasFailed(true);
  }

  function appendDigit(digit: string): void {
    setAnswer((digits) => (digits + digit).slice(0, MAX_DIGIT_COUNT));
    setHasFailed(false);
  }

  const keypad = (
    <NumericKeypad
      onDigit={appendDigit}
      onDelete={() => setAnswer((digits) => digits.slice(0, -1))}
      submitLabel={t('onboarding.gate.open')}
      onSubmit={submitAnswer}
      isSubmitDisabled={answer === ''}
    />
  );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('onboarding.gate.title')}
      onRequestClose={onClose}
    >
      <ThemeProvider scheme={scheme}>
        <ScreenLayout
          header={<NavigationBar onClose={onClose} />}
          footer={<ActionFooter>{keypad}</ActionFooter>}
        >
          <ScrollContent className="items-center justify-center">
            {hasRoomForPicture && <Illustration name="parentGate" size={128} className="mb-2" />}
            <StyledText
              role="heading"
              variant="headlineLarge"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="text-center"
            >
              {t('onboarding.gate.title')}
            </StyledText>
            <StyledText
              color="foregroundMuted"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="text-center"
            >
              {t('onboarding.gate.description')}
            </StyledText>
            <View className="mb-1 mt-4 flex-row flex-wrap items-center justify-center gap-3">
              <StyledText variant="numericLarge" maxFontSizeMultiplier={1.2}>
                {`${sum.left} + ${sum.right} =`}
              </StyledText>
              <View
                accessible
                role="status"
                aria-label={t('onboarding.gate.answer', { answer })}
                className={`min-h-[70px] min-w-24 items-center rounded-control border-2 px-2 ${hasFailed ? 'border-error' : 'border-primary'}`}
              >
                <StyledText variant="numericLarge" maxFontSizeMultiplier={1.2}>
                  {answer}
                </StyledText>
              </View>
            </View>
            <View className="min-h-7">
              {hasFailed && <FieldError message={t('onboarding.gate.wrongAnswer')} />}
            </View>
          </ScrollContent>
        </ScreenLayout>
      </ThemeProvider>
    </Modal>
  );
}
