import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  ActionButton,
  ActionFooter,
  ListGroup,
  NavigationBar,
  ScreenLayout,
  ScrollContent,
  SectionHeader,
  StyledText,
} from '../../components';
import { sumFileSizes } from '../../domain/media';
import type { LessonSummary } from '../../domain/types';
import { formatByteSize, useLocalizedText } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { useAppSelector, useRunThunk } from '../../store/hooks';
import { selectTopicProgress, type TopicProgress } from '../../store/selectors/progress';
import { selectMissingLessons, selectNextLesson } from '../../store/selectors/study';
import { downloadLessons } from '../../store/thunks/downloads';
import { NARROW_WINDOW_WIDTH } from '../../theme';
import { SyncBanner } from '../shared/SyncBanner';
import { useActiveChild } from '../shared/useActiveChild';
import { NoLessons } from './LearnPlaceholder';
import { LessonItem } from './LessonItem';
import { TopicRing } from './TopicRing';
import { useLessonAction } from './useLessonAction';

function TopicHeader({ progress }: { progress: TopicProgress }): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalizedText();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const { topic, lessons, completedCount } = progress;
  return (
    <View className="flex-row items-center gap-4">
      <TopicRing progress={progress} size={isNarrow ? 80 : 108} />
      <View className="flex-1 gap-0.5">
        <StyledText
          role="heading"
          variant={isNarrow ? 'titleMedium' : 'headlineSmall'}
          maxFontSizeMultiplier={1.5}
        >
          {localize(topic, 'name')}
        </StyledText>
        <StyledText variant="bodySmall" color="foregroundMuted">
          {localize(topic, 'tagline')}
        </StyledText>
        <StyledText variant="labelMedium">
          {t('learn.lessonsDone', { completedCount, count: lessons.length })}
        </StyledText>
      </View>
    </View>
  );
}

function DownloadAllButton({ lessons }: { lessons: LessonSummary[] }): ReactElement | null {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const missing = useAppSelector((state) => selectMissingLessons(state, lessons), shallowEqual);
  if (missing.length === 0) return null;
  return (
    <ActionButton
      isCompact
      variant="bordered"
      icon={CloudDownload}
      label={t('learn.topic.downloadAll', { size: formatByteSize(sumFileSizes(missing)) })}
      onPress={() => runThunk(downloadLessons(missing.map(({ id }) => id)))}
      className="max-w-full"
    />
  );
}

function NextLessonFooter({ lesson }: { lesson: LessonSummary }): ReactElement {
  const { labelWithTitle, openLesson } = useLessonAction(lesson);
  return (
    <ActionFooter>
      <ActionButton label={labelWithTitle} onPress={openLesson} />
    </ActionFooter>
  );
}

export function TopicScreen({ navigation, route }: ScreenProps<'Topic'>): ReactElement {
  const { t } = useTranslation();
  const { topicId } = route.params;
  const child = useActiveChild();
  const progress = useAppSelector((state) =>
    selectTopicProgress(state, child).find(({ topic }) => topic.id === topicId),
  );
  const nextLesson = useAppSelector((state) => selectNextLesson(state, child, topicId));
  const lessons = progress?.lessons ?? [];

  const header = (
    <>
      <NavigationBar onBack={navigation.goBack} />
      <SyncBanner />
    </>
  );
  return (
    <ScreenLayout header={header} footer={nextLesson && <NextLessonFooter lesson={nextLesson} />}>
      <ScrollContent className="pt-1">
        {progress && <TopicHeader progress={progress} />}
        {lessons.length === 0 ? (
          <NoLessons />
        ) : (
          <SectionHeader
            title={t('learn.topic.lessons')}
            trailing={<DownloadAllButton lessons={lessons} />}
            className="min-h-[68px]"
          />
        )}
        <ListGroup>
          {lessons.map((lesson) => (
            <LessonItem key={lesson.id} lesson={lesson} isNext={lesson.id === nextLesson?.id} />
          ))}
        </ListGroup>
      </ScrollContent>
    </ScreenLayout>
  );
}
