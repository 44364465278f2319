import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ActionButton, Panel, ProfileFigure, StyledText } from '../../components';
import type { LessonSummary } from '../../domain/types';
import { useLocalizedText } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectTopic } from '../../store/selectors/content';
import { useActiveChild } from '../shared/useActiveChild';
import { LessonPicture } from './LessonPicture';
import { useLessonAction } from './useLessonAction';

export function FeaturedLesson({ lesson }: { lesson: LessonSummary }): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalizedText();
  const topic = useAppSelector((state) => selectTopic(state, lesson.topicId));
  const { label, labelWithTitle, openLesson } = useLessonAction(lesson);
  return (
    <Panel>
      {/* A child who cannot read taps the picture. Screen readers use the button. */}
      <Pressable accessible={false} tabIndex={-1} onPress={openLesson}>
        <LessonPicture lesson={lesson} className="aspect-[10/7] w-full" />
      </Pressable>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 px-4 py-3">
        <View className="grow-[100] basis-40">
          <StyledText variant="labelSmall" color="foregroundMuted">
            {t('learn.todaysLesson', { topic: topic ? localize(topic, 'name') : '' })}
          </StyledText>
          <StyledText role="heading" aria-level={2} variant="headlineSmall">
            {localize(lesson, 'title')}
          </StyledText>
        </View>
        <ActionButton
          isCompact
          label={label}
          accessibilityLabel={labelWithTitle}
          onPress={openLesson}
          className="min-w-24 max-w-full grow"
        />
      </View>
    </Panel>
  );
}

export function AllLessonsDone(): ReactElement {
  const { t } = useTranslation();
  const { avatar } = useActiveChild();
  return (
    <Panel className="items-center px-4 py-4">
      <ProfileFigure avatar={avatar} pose="cheer" size={180} />
      <StyledText role="heading" aria-level={2} variant="headlineSmall" className="text-center">
        {t('learn.allDone.title')}
      </StyledText>
      <StyledText color="foregroundMuted" className="text-center">
        {t('learn.allDone.description')}
      </StyledText>
    </Panel>
  );
}
