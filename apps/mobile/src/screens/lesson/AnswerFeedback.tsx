import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from 'react-native';
import { ActionFooter, FadeInView, Icon, StyledText } from '../../components';
import { NARROW_WINDOW_WIDTH } from '../../theme';
import { useActiveChild } from '../shared/useActiveChild';
import { FigureBust } from './FigureBust';

const ENTRANCE_OFFSET = 48;
const MAX_TEXT_HEIGHT_RATIO = 0.3;

interface AnswerFeedbackProps {
  isCorrect: boolean;
  explanation: string;
  onLayout(): void;
  /** The buttons. */
  children: ReactNode;
}

export function AnswerFeedback({
  isCorrect,
  explanation,
  onLayout,
  children,
}: AnswerFeedbackProps): ReactElement {
  const { t } = useTranslation();
  const { displayName, stage } = useActiveChild();
  const { width, height } = useWindowDimensions();
  const color = isCorrect ? 'success' : 'foreground';
  const hasFigure = isCorrect && stage === 'shishu' && width >= NARROW_WINDOW_WIDTH;
  const title = isCorrect
    ? t('lesson.quiz.correct', { name: displayName })
    : t('lesson.quiz.incorrect');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title} ${explanation}`);
  }, [title, explanation]);

  return (
    <FadeInView offsetY={ENTRANCE_OFFSET}>
      <View
        onLayout={onLayout}
        className={`rounded-t-sheet ${isCorrect ? 'bg-successContainer' : 'bg-fillMuted'}`}
      >
        <View className="flex-row gap-3 px-gutter pt-4">
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            className="flex-1"
            style={{ maxHeight: height * MAX_TEXT_HEIGHT_RATIO }}
          >
            <View className="flex-row items-center gap-2">
              {!hasFigure && <Icon icon={isCorrect ? CircleCheck : Lightbulb} color={color} />}
              <StyledText variant="titleMedium" color={color} className="flex-1">
                {title}
              </StyledText>
            </View>
            <StyledText variant="bodySmall">{explanation}</StyledText>
          </ScrollView>
          {hasFigure && (
            <View className="-mb-3 justify-end">
              <FigureBust pose="cheer" size={112} />
            </View>
          )}
        </View>
        <ActionFooter isRow>{children}</ActionFooter>
      </View>
    </FadeInView>
  );
}
