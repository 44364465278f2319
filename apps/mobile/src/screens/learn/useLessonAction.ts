import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { LessonSummary } from '../../domain/types';
import { useLocalizedText } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectLessonProgress } from '../../store/selectors/progress';
import { useActiveChild } from '../shared/useActiveChild';

interface LessonAction {
  label: string;
  labelWithTitle: string;
  openLesson(): void;
}

/** "Start" for an incomplete lesson, or "Continue" once it has begun. */
export function useLessonAction(lesson: LessonSummary): LessonAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useActiveChild();
  const title = useLocalizedText()(lesson, 'title');
  const hasBegun = useAppSelector(
    (state) => (selectLessonProgress(state, child.id, lesson.id)?.stepReached ?? 1) > 1,
  );
  return {
    label: t(hasBegun ? 'common.continue' : 'common.start'),
    labelWithTitle: t(hasBegun ? 'learn.continueLesson' : 'learn.startLesson', { title }),
    openLesson: () => navigation.navigate('Lesson', { lessonId: lesson.id }),
  };
}
