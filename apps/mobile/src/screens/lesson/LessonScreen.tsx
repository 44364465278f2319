import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { NavigationBar, ScreenLayout, StepIndicator } from '../../components';
import type { Lesson } from '../../domain/types';
import type { ScreenProps } from '../../routes';
import { LESSON_STEP_COUNT } from '../../store/thunks/progress';
import { VersePractice } from '../speech/VersePractice';
import { LessonComplete } from './LessonComplete';
import { LessonLoader } from './LessonLoader';
import { PictureStep } from './PictureStep';
import { QuizStep } from './QuizStep';
import { ResolveStep } from './ResolveStep';
import { StepPager } from './StepPager';
import { StoryStep } from './StoryStep';
import { useLessonVisit } from './useLessonVisit';

function LessonPlayer({ lesson }: { lesson: Lesson }): ReactElement {
  const navigation = useNavigation();
  const visit = useLessonVisit(lesson);
  const { step, goToStep, outcome } = visit;
  if (outcome) return <LessonComplete lesson={lesson} outcome={outcome} />;

  const stepProps = { lesson, onBack: () => goToStep(step - 1), onNext: () => goToStep(step + 1) };
  return (
    <ScreenLayout
      header={
        <NavigationBar onClose={navigation.goBack}>
          <StepIndicator step={step} stepCount={LESSON_STEP_COUNT} />
        </NavigationBar>
      }
    >
      <StepPager step={step} stepCount={LESSON_STEP_COUNT} onChange={goToStep}>
        {step === 1 && <PictureStep {...stepProps} />}
        {step === 2 && <StoryStep {...stepProps} />}
        {step === 3 && <VersePractice {...stepProps} onScore={visit.saveRecitation} />}
        {step === 4 && <ResolveStep {...stepProps} />}
        {step === 5 && <QuizStep {...stepProps} visit={visit} />}
      </StepPager>
    </ScreenLayout>
  );
}

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactElement {
  const { lessonId } = route.params;
  return (
    <LessonLoader
      key={lessonId}
      lessonId={lessonId}
      renderLesson={(lesson) => <LessonPlayer lesson={lesson} />}
    />
  );
}
