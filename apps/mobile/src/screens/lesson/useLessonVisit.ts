import { useState } from 'react';
import { computeQuizScore } from '../../domain/points';
import type { Lesson } from '../../domain/types';
import { useAppSelector, useRunThunk } from '../../store/hooks';
import { selectLessonProgress } from '../../store/selectors/progress';
import {
  completeLesson,
  LESSON_STEP_COUNT,
  saveSayItScore,
  saveStepReached,
} from '../../store/thunks/progress';
import { useActiveChild } from '../shared/useActiveChild';

export interface LessonOutcome {
  correctCount: number;
  quizPoints: number;
  /** Present if a recitation in this visit earned points. */
  sayIt?: { score: number; points: number };
  hasLitLamp: boolean;
}

export interface LessonVisit {
  step: number;
  /** The chosen option of each answered question. */
  answers: readonly number[];
  isCompleting: boolean;
  /** Set once the lesson has been saved as complete. */
  outcome?: LessonOutcome;
  goToStep(step: number): void;
  /** Only the first answer to a question counts. */
  recordAnswer(questionIndex: number, optionIndex: number): void;
  /** Resolves with the points that the score earned. */
  saveRecitation(score: number): Promise<number>;
  finishLesson(): Promise<void>;
}

export function useLessonVisit(lesson: Lesson): LessonVisit {
  const runThunk = useRunThunk();
  const reference = { childId: useActiveChild().id, lessonId: lesson.id };
  const progress = useAppSelector((state) =>
    selectLessonProgress(state, reference.childId, lesson.id),
  );
  const stepReached = progress?.stepReached ?? 1;
  const [step, setStep] = useState(progress?.completedAt ? 1 : stepReached);
  const [answers, setAnswers] = useState<readonly number[]>([]);
  const [sayIt, setSayIt] = useState<LessonOutcome['sayIt']>();
  const [isCompleting, setIsCompleting] = useState(false);
  const [outcome, setOutcome] = useState<LessonOutcome>();

  function goToStep(nextStep: number): void {
    if (nextStep < 1 || nextStep > LESSON_STEP_COUNT) return;
    setStep(nextStep);
    if (nextStep > stepReached) runThunk(saveStepReached(reference, nextStep));
  }

  function recordAnswer(questionIndex: number, optionIndex: number): void {
    setAnswers((given) => (questionIndex === given.length ? [...given, optionIndex] : given));
  }

  async function saveRecitation(score: number): Promise<number> {
    const saved = await runThunk(saveSayItScore(reference, score));
    const points = saved.isOk ? saved.result : 0;
    if (points > 0) setSayIt({ score, points });
    return points;
  }

  async function finishLesson(): Promise<void> {
    const { questions } = lesson;
    const correctCount = questions.filter(
      ({ correctIndex }, index) => answers[index] === correctIndex,
    ).length;
    setIsCompleting(true);
    const quizScore = computeQuizScore(correctCount, questions.length);
    const saved = await runThunk(completeLesson(reference, quizScore));
    setIsCompleting(false);
    if (!saved.isOk) return;
    const { earnedPoints, hasLitLamp } = saved.result;
    setOutcome({ correctCount, quizPoints: earnedPoints, sayIt, hasLitLamp });
  }

  return {
    step,
    answers,
    isCompleting,
    outcome,
    goToStep,
    recordAnswer,
    saveRecitation,
    finishLesson,
  };
}
