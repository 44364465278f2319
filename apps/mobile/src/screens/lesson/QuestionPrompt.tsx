import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyledText } from '../../components';
import type { Question } from '../../domain/types';
import { useLocalizedText } from '../../i18n';
import { MAX_BAR_FONT_SCALE, NARROW_WINDOW_WIDTH, useStage } from '../../theme';
import { ReadAloudButton } from '../shared/ReadAloudButton';
import { FigureBust } from './FigureBust';

const SHORT_PROMPT_LENGTH = 40;
const LONG_PROMPT_LENGTH = 60;
const READ_ALOUD_BUTTON_SIZE = 72;

interface QuestionPromptProps {
  question: Question;
  /** The position of the question in the quiz. */
  label: string;
  isAnswered: boolean;
}

export function QuestionPrompt({ question, label, isAnswered }: QuestionPromptProps): ReactElement {
  const localize = useLocalizedText();
  const isShishu = useStage() === 'shishu';
  const { width, fontScale } = useWindowDimensions();
  const prompt = localize(question, 'prompt');
  const isNarrow = width < NARROW_WINDOW_WIDTH || fontScale > MAX_BAR_FONT_SCALE;
  const isCrowded = isNarrow || prompt.length > LONG_PROMPT_LENGTH;
  const regularVariant =
    isShishu && prompt.length <= SHORT_PROMPT_LENGTH ? 'headlineLarge' : 'headlineSmall';

  return (
    <View className="flex-row items-center gap-3 pt-2">
      <ReadAloudButton
        track={localize(question, 'promptAudio')}
        shouldAutoplay={!isAnswered}
        size={isNarrow ? undefined : READ_ALOUD_BUTTON_SIZE}
      />
      <View className="flex-1 pb-4">
        <StyledText variant="labelSmall" color="foregroundMuted">
          {label}
        </StyledText>
        <StyledText role="heading" variant={isCrowded ? 'titleMedium' : regularVariant}>
          {prompt}
        </StyledText>
      </View>
      {!isShishu && !isNarrow && <FigureBust pose="think" size={isCrowded ? 96 : 124} />}
    </View>
  );
}
