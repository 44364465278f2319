import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { ListGroup, ListItem } from '../../components';
import type { LessonSummary } from '../../domain/types';
import { useLocalizedText } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectStageLessons, selectTopic } from '../../store/selectors/content';
import { selectIsLessonPlayable } from '../../store/selectors/downloads';
import { LessonPicture } from '../learn/LessonPicture';
import { useActiveChild } from '../shared/useActiveChild';

const MAX_LESSON_COUNT = 4;

function ReadyLessonItem({ lesson }: { lesson: LessonSummary }): ReactElement {
  const navigation = useNavigation();
  const localize = useLocalizedText();
  const topic = useAppSelector((state) => selectTopic(state, lesson.topicId));
  return (
    <ListItem
      title={localize(lesson, 'title')}
      description={topic && localize(topic, 'name')}
      leading={<LessonPicture lesson={lesson} className="h-[54px] w-[72px] rounded-control" />}
      onPress={() => navigation.dispatch(StackActions.replace('Lesson', { lessonId: lesson.id }))}
    />
  );
}

/** A few downloaded lessons to study in place of `missingLessonId`. */
export function ReadyLessonList({
  missingLessonId,
}: {
  missingLessonId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { stage } = useActiveChild();
  const lessons = useAppSelector(
    (state) =>
      selectStageLessons(state, stage)
        .filter(({ id }) => id !== missingLessonId && selectIsLessonPlayable(state, id))
        .slice(0, MAX_LESSON_COUNT),
    shallowEqual,
  );
  if (lessons.length === 0) return null;
  return (
    <ListGroup title={t('lesson.download.readyLessons')}>
      {lessons.map((lesson) => (
        <ReadyLessonItem key={lesson.id} lesson={lesson} />
      ))}
    </ListGroup>
  );
}
