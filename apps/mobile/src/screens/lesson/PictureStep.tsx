import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  ActionButton,
  ActionFooter,
  ScrollContent,
  StyledText,
  TopicEmblem,
} from '../../components';
import { useLocalizedText } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectTopic } from '../../store/selectors/content';
import { NARROW_WINDOW_WIDTH } from '../../theme';
import { StoryPicture } from './StoryPicture';
import type { StepProps } from './StepButtons';

export function PictureStep({ lesson, onNext }: StepProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalizedText();
  const topic = useAppSelector((state) => selectTopic(state, lesson.topicId));
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <>
      <ScrollContent>
        <View className="-mx-gutter">
          <StoryPicture
            lesson={lesson}
            className={isNarrow ? 'aspect-[3/2] w-full' : 'aspect-[6/5] w-full'}
          />
        </View>
        <View className="grow items-center justify-center gap-1 pt-5">
          {!isNarrow && <TopicEmblem topicId={lesson.topicId} size={64} className="mb-1" />}
          {topic && (
            <StyledText variant="labelMedium" color="foregroundMuted" className="text-center">
              {t('lesson.picture.overline', {
                topic: localize(topic, 'name'),
                order: lesson.order,
              })}
            </StyledText>
          )}
          <StyledText role="heading" variant="headlineLarge" className="text-center">
            {localize(lesson, 'title')}
          </StyledText>
          <StyledText aria-hidden className="text-center">
            {localize(lesson, 'pictureDescription')}
          </StyledText>
        </View>
      </ScrollContent>
      <ActionFooter>
        <ActionButton label={t('lesson.picture.next')} icon={Volume2} onPress={onNext} />
      </ActionFooter>
    </>
  );
}
