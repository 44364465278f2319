import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinearProgress, StatusView, StyledText } from '../../components';
import type { DownloadFailure } from '../../domain/localRecords';

export type DownloadStatus = 'downloading' | 'offline' | DownloadFailure;

interface DownloadStatusViewProps {
  subject: 'lesson' | 'video';
  status: DownloadStatus;
  percent: number;
}

export function DownloadStatusView({
  subject,
  status,
  percent,
}: DownloadStatusViewProps): ReactElement {
  const { t } = useTranslation();
  const isVideo = subject === 'video';

  if (status === 'offline') {
    return (
      <StatusView
        illustration="offline"
        title={t('lesson.download.offlineTitle')}
        description={t(`lesson.${isVideo ? 'video' : 'download'}.offlineDescription`)}
      />
    );
  }
  if (status !== 'downloading') {
    return (
      <StatusView
        illustration="error"
        title={t(`lesson.download.${status}Title`)}
        description={t(`lesson.download.${status}Description`)}
      />
    );
  }
  const progressLabel = t('lesson.download.progress', { percent });
  return (
    <StatusView
      illustration="offline"
      title={t(isVideo ? 'lesson.video.downloadTitle' : 'lesson.download.title')}
      description={t('lesson.download.description')}
    >
      <LinearProgress
        fraction={percent / 100}
        accessibilityLabel={progressLabel}
        className="mt-4 w-60"
      />
      <StyledText aria-hidden isTabular variant="labelSmall" color="foregroundMuted">
        {progressLabel}
      </StyledText>
    </StatusView>
  );
}
