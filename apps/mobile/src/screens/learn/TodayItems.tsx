import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Illustration, ListItem } from '../../components';
import { useLocalizedText } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectLessonSummary } from '../../store/selectors/content';
import { selectPendingHomeTasks } from '../../store/selectors/progress';
import { selectToday } from '../../store/selectors/session';
import { selectLessonToReview } from '../../store/selectors/study';
import { useActiveChild } from '../shared/useActiveChild';
import { useParentGate } from '../shared/useParentGate';
import { LessonPicture } from './LessonPicture';

/** The newest pending task, which a parent can confirm from here. */
export function PendingResolveItem(): ReactElement | null {
  const { t } = useTranslation();
  const localize = useLocalizedText();
  const navigation = useNavigation();
  const runBehindGate = useParentGate();
  const { id: childId } = useActiveChild();
  const today = useAppSelector(selectToday);
  const task = useAppSelector((state) => selectPendingHomeTasks(state, childId).at(0));
  const lesson = useAppSelector((state) => task && selectLessonSummary(state, task.lessonId));
  if (!task || !lesson) return null;
  return (
    <>
      <ListItem
        leading={<Illustration name="homeTask" size={56} />}
        overline={t(
          task.createdAt === today.date ? 'learn.resolve.today' : 'learn.resolve.earlier',
        )}
        title={localize(lesson, 'practice')}
        onPress={() => runBehindGate(() => navigation.navigate('ParentArea', { childId }))}
      />
      <Divider />
    </>
  );
}

export function VerseReviewItem(): ReactElement | null {
  const { t } = useTranslation();
  const localize = useLocalizedText();
  const navigation = useNavigation();
  const child = useActiveChild();
  const lesson = useAppSelector((state) => selectLessonToReview(state, child.id));
  if (!lesson) return null;
  return (
    <>
      <ListItem
        leading={<LessonPicture lesson={lesson} className="h-14 w-14 rounded-full" />}
        overline={t('learn.verseReview')}
        title={localize(lesson, 'title')}
        onPress={() => navigation.navigate('VerseReview', { lessonId: lesson.id })}
      />
      <Divider />
    </>
  );
}
