import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  ActionFooter,
  NavigationBar,
  ScreenLayout,
  ScrollContent,
  Skeleton,
} from '../../components';
import type { Lesson } from '../../domain/types';
import { useLocalizedText } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectLessonSummary } from '../../store/selectors/content';
import { selectDownloadPercent } from '../../store/selectors/downloads';
import { DownloadStatusView } from './DownloadStatusView';
import { ReadyLessonList } from './ReadyLessonList';
import { useOpenedLesson } from './useOpenedLesson';

interface LessonLoaderProps {
  lessonId: string;
  renderLesson(lesson: Lesson): ReactElement;
}

/** Shows the state of the lesson's download until all of its files are on the phone. */
export function LessonLoader({ lessonId, renderLesson }: LessonLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localize = useLocalizedText();
  const { lesson, downloadStatus, retry } = useOpenedLesson(lessonId);
  const summary = useAppSelector((state) => selectLessonSummary(state, lessonId));
  const percent = useAppSelector((state) => (lesson ? 0 : selectDownloadPercent(state, lessonId)));
  if (lesson) return renderLesson(lesson);

  const isBlocked = downloadStatus !== undefined && downloadStatus !== 'downloading';
  return (
    <ScreenLayout
      header={
        <NavigationBar title={summary && localize(summary, 'title')} onBack={navigation.goBack} />
      }
      footer={
        isBlocked && (
          <ActionFooter>
            <ActionButton
              label={t(downloadStatus === 'offline' ? 'common.tryAgain' : 'common.retry')}
              icon={RotateCw}
              onPress={retry}
            />
          </ActionFooter>
        )
      }
    >
      <ScrollContent>
        {downloadStatus ? (
          <DownloadStatusView subject="lesson" status={downloadStatus} percent={percent} />
        ) : (
          <Skeleton />
        )}
        {isBlocked && <ReadyLessonList missingLessonId={lessonId} />}
      </ScrollContent>
    </ScreenLayout>
  );
}
