import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { ActionFooter, getGradedOptionState, ScrollContent } from '../../components';
import { useLocalizedText } from '../../i18n';
import { QuestionOptions } from '../shared/QuestionOptions';
import { useSoundEffects } from '../shared/useSoundEffects';
import { AnswerFeedback } from './AnswerFeedback';
import { QuestionPrompt } from './QuestionPrompt';
import { BackButton, NextButton, type StepProps } from './StepButtons';
import type { LessonVisit } from './useLessonVisit';

interface QuizStepProps extends StepProps {
  visit: LessonVisit;
}

export function QuizStep({ lesson: { questions }, visit, onBack }: QuizStepProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalizedText();
  const playEffect = useSoundEffects();
  const scrollRef = useRef<ScrollView>(null);
  const lastIndex = questions.length - 1;
  const [questionIndex, setQuestionIndex] = useState(Math.min(visit.answers.length, lastIndex));
  const question = questions[questionIndex];
  const answerIndex: number | undefined = visit.answers[questionIndex];
  const isLast = questionIndex === lastIndex;

  function selectOption(optionIndex: number): void {
    visit.recordAnswer(questionIndex, optionIndex);
    playEffect(optionIndex === question.correctIndex ? 'correct' : 'incorrect');
  }

  const backButton = (
    <BackButton onPress={questionIndex > 0 ? () => setQuestionIndex(questionIndex - 1) : onBack} />
  );
  return (
    <View key={question.id} className="flex-1">
      <ScrollContent ref={scrollRef}>
        <QuestionPrompt
          question={question}
          label={t('lesson.quiz.progress', {
            number: questionIndex + 1,
            questionCount: questions.length,
          })}
          isAnswered={answerIndex !== undefined}
        />
        <QuestionOptions
          options={question.options}
          getState={(index) => getGradedOptionState(index, question.correctIndex, answerIndex)}
          onSelect={selectOption}
        />
      </ScrollContent>
      {answerIndex === undefined ? (
        <ActionFooter isRow>{backButton}</ActionFooter>
      ) : (
        <AnswerFeedback
          isCorrect={answerIndex === question.correctIndex}
          explanation={localize(question, 'explanation')}
          onLayout={() => scrollRef.current?.scrollToEnd()}
        >
          {backButton}
          <NextButton
            label={t(isLast ? 'lesson.quiz.finish' : 'lesson.quiz.next')}
            isBusy={visit.isCompleting}
            onPress={isLast ? visit.finishLesson : () => setQuestionIndex(questionIndex + 1)}
          />
        </AnswerFeedback>
      )}
    </View>
  );
}
