import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon, IconBadge, StyledText, TouchTarget } from '../../components';
import type { DownloadStatus } from '../../domain/downloadStatus';
import type { LessonSummary } from '../../domain/types';
import { formatByteSize, useLocalizedText } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectDownloadPercent } from '../../store/selectors/downloads';
import { selectCompletedLessonIds } from '../../store/selectors/progress';
import { selectDownloadStatus } from '../../store/selectors/study';
import { NARROW_WINDOW_WIDTH } from '../../theme';
import { useActiveChild } from '../shared/useActiveChild';
import { DownloadIndicator } from './DownloadIndicator';
import { LessonPicture } from './LessonPicture';

const FAILURE_STATUSES: DownloadStatus[] = ['failed', 'updateFailed', 'storageFull'];

interface LessonItemProps {
  lesson: LessonSummary;
  isNext: boolean;
}

export function LessonItem({ lesson, isNext }: LessonItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useActiveChild();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const title = useLocalizedText()(lesson, 'title');
  const status = useAppSelector((state) => selectDownloadStatus(state, lesson.id));
  const percent = useAppSelector((state) => selectDownloadPercent(state, lesson.id));
  const isCompleted = useAppSelector((state) =>
    selectCompletedLessonIds(state, child.id).has(lesson.id),
  );

  const hasFailed = FAILURE_STATUSES.includes(status);
  const size = formatByteSize(lesson.sizeBytes);
  const downloadText = t(`learn.download.status.${status}`, { size, percent });
  const progressText =
    (isCompleted && t('learn.topic.done')) || (isNext && t('learn.topic.upNext'));

  return (
    <View className="flex-row items-center gap-2">
      <TouchTarget
        accessibilityLabel={[title, progressText, downloadText].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
        className="flex-1 flex-row items-center gap-3.5 py-3"
      >
        <View>
          <LessonPicture
            lesson={lesson}
            className={`h-16 rounded-control ${isNarrow ? 'w-16' : 'w-[84px]'}`}
          />
          {isCompleted && <IconBadge hasOutline className="absolute -bottom-1.5 -right-1.5" />}
        </View>
        <View className="flex-1">
          <StyledText variant="labelLarge">{title}</StyledText>
          <View className="flex-row items-center gap-1">
            {hasFailed && <Icon icon={CircleAlert} color="error" size={16} />}
            <StyledText
              variant="bodySmall"
              color={hasFailed ? 'error' : 'foregroundMuted'}
              className="flex-1"
            >
              {status === 'ready' && progressText
                ? `${progressText} · ${downloadText}`
                : downloadText}
            </StyledText>
          </View>
        </View>
      </TouchTarget>
      <DownloadIndicator lessonId={lesson.id} title={title} status={status} percent={percent} />
    </View>
  );
}
