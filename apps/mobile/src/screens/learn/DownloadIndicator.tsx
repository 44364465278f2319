import ArrowDown from 'lucide-react-native/icons/arrow-down';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, CircularProgress, Icon, IconButton, TouchTarget } from '../../components';
import type { DownloadStatus } from '../../domain/downloadStatus';
import { useRunThunk } from '../../store/hooks';
import { cancelDownload, downloadLessons } from '../../store/thunks/downloads';
import { useStageScale } from '../../theme';

interface DownloadIndicatorProps {
  lessonId: string;
  title: string;
  status: DownloadStatus;
  percent: number;
}

/** The mark at the end of a lesson's row, which starts, cancels or retries its download. */
export function DownloadIndicator({
  lessonId,
  title,
  status,
  percent,
}: DownloadIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const widthStyle = { width: useStageScale().minTouchSize };
  const startDownload = (): unknown => runThunk(downloadLessons([lessonId]));

  switch (status) {
    case 'none':
      return (
        <IconButton
          variant="neutral"
          icon={CloudDownload}
          accessibilityLabel={t('learn.download.start', { title })}
          onPress={startDownload}
        />
      );
    case 'ready':
      return (
        <View className="items-center" style={widthStyle}>
          <View className="h-6 w-6 items-center justify-center rounded-full bg-foregroundMuted">
            <Icon icon={ArrowDown} color="screenBackground" size={15} strokeWidth={3} />
          </View>
        </View>
      );
    case 'waiting':
    case 'downloading':
    case 'updating':
      return (
        <TouchTarget
          accessibilityLabel={t('learn.download.cancel', { title })}
          onPress={() => runThunk(cancelDownload(lessonId))}
          className="items-center justify-center"
          style={widthStyle}
        >
          <CircularProgress
            fraction={percent / 100}
            size={30}
            strokeWidth={3}
            accessibilityLabel={title}
          >
            <View className="h-2.5 w-2.5 rounded-sm bg-primary" />
          </CircularProgress>
        </TouchTarget>
      );
    case 'failed':
    case 'updateFailed':
    case 'storageFull':
      return (
        <ActionButton
          isCompact
          variant="neutral"
          label={t('common.retry')}
          accessibilityLabel={t('learn.download.retry', { title })}
          onPress={startDownload}
          className="max-w-[35%]"
        />
      );
  }
}
