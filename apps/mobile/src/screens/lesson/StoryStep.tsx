import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, ActionFooter, StyledText } from '../../components';
import { splitStory } from '../../domain/story';
import { findRangeIndex, parseTiming } from '../../domain/timing';
import { useLocalizedText } from '../../i18n';
import { useStage } from '../../theme';
import { StoryPicture } from './StoryPicture';
import { PlaybackControls } from './PlaybackControls';
import { BackButton, NextButton, type StepProps } from './StepButtons';
import { StoryTranscript } from './StoryTranscript';
import { StoryVideo } from './StoryVideo';

export function StoryStep({ lesson, onBack, onNext }: StepProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalizedText();
  const isShishu = useStage() === 'shishu';
  const [cueIndex, setCueIndex] = useState(-1);
  const [isVideoOpen, setIsVideoOpen] = useState(false);
  const title = localize(lesson, 'title');
  const story = localize(lesson, 'story');
  const track = localize(lesson, 'storyAudio');
  const video = localize(lesson, 'video');
  const cues = useMemo(() => parseTiming(track.timing), [track]);
  const paragraphs = useMemo(() => splitStory(story, cues), [story, cues]);

  return (
    <>
      <StoryTranscript paragraphs={paragraphs} cueIndex={cueIndex}>
        <StoryPicture lesson={lesson} className="aspect-[14/9] w-full rounded-panel" />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="grow basis-40">
            <StyledText role="heading" variant="headlineSmall">
              {title}
            </StyledText>
            {track.isSynthesized && (
              <StyledText variant="labelSmall" color="foregroundMuted">
                {t('lesson.audio.synthesized')}
              </StyledText>
            )}
          </View>
          {video && (
            <ActionButton
              isCompact
              variant="bordered"
              icon={CirclePlay}
              label={t('lesson.video.open')}
              onPress={() => setIsVideoOpen(true)}
            />
          )}
        </View>
      </StoryTranscript>
      <ActionFooter hasDivider>
        <PlaybackControls
          track={track}
          shouldAutoplay={isShishu && !isVideoOpen}
          onPosition={(positionSeconds) => setCueIndex(findRangeIndex(cues, positionSeconds))}
        />
        <View className="flex-row gap-grid">
          <BackButton onPress={onBack} />
          <NextButton label={t(isShishu ? 'common.next' : 'lesson.story.next')} onPress={onNext} />
        </View>
      </ActionFooter>
      {isVideoOpen && video && (
        <StoryVideo video={video} title={title} onClose={() => setIsVideoOpen(false)} />
      )}
    </>
  );
}
