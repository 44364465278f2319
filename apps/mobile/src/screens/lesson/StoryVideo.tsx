import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import {
  ActionButton,
  ActionFooter,
  NavigationBar,
  ScreenLayout,
  ScrollContent,
  StatusView,
  useBottomInset,
} from '../../components';
import { getMediaFileName } from '../../domain/media';
import { useLanguage } from '../../i18n';
import { useDependencies } from '../../store/hooks';
import { ThemeProvider } from '../../theme';
import { DownloadStatusView } from './DownloadStatusView';
import { useVideoDownload, type Video } from './useVideoDownload';

interface StoryVideoProps {
  video: Video;
  title: string;
  onClose(): void;
}

function VideoContent({
  video,
  title,
  onClose,
  onRetry,
}: StoryVideoProps & { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const marginBottom = useBottomInset();
  const { VideoView, fileStore } = useDependencies().services;
  const { status, percent } = useVideoDownload(video);
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);

  if (!status && !hasPlaybackFailed) {
    return (
      <View className="flex-1" style={{ marginBottom }}>
        <VideoView
          uri={fileStore.getUri(getMediaFileName(video.file))}
          captionsUri={video.captions && fileStore.getUri(getMediaFileName(video.captions))}
          language={language}
          accessibilityLabel={t('lesson.video.label', { title })}
          onEnd={onClose}
          onError={() => setHasPlaybackFailed(true)}
        />
      </View>
    );
  }
  return (
    <>
      <ScrollContent>
        {status ? (
          <DownloadStatusView subject="video" status={status} percent={percent} />
        ) : (
          <StatusView
            illustration="error"
            title={t('lesson.video.playbackTitle')}
            description={t('lesson.video.playbackDescription')}
          />
        )}
      </ScrollContent>
      {status !== 'downloading' && (
        <ActionFooter>
          <ActionButton label={t('common.tryAgain')} icon={RotateCw} onPress={onRetry} />
        </ActionFooter>
      )}
    </>
  );
}

/** The full-screen player. It holds the audio session while it is open. */
export function StoryVideo(props: StoryVideoProps): ReactElement {
  const { video, title, onClose } = props;
  const { audioPlayer } = useDependencies().services;
  const [retryCount, setRetryCount] = useState(0);
  const [isAudioSuspended, setIsAudioSuspended] = useState(false);

  useEffect(() => {
    audioPlayer.suspend().finally(() => setIsAudioSuspended(true));
    return () => {
      audioPlayer.resume();
    };
  }, [audioPlayer]);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeProvider scheme="dark">
        <ScreenLayout header={<NavigationBar title={title} onClose={onClose} />}>
          {isAudioSuspended && (
            <VideoContent
              key={`${video.file.sha256}-${retryCount}`}
              {...props}
              onRetry={() => setRetryCount(retryCount + 1)}
            />
          )}
        </ScreenLayout>
      </ThemeProvider>
    </Modal>
  );
}
