import { useEffect, useState } from 'react';
import { getMediaFileName, listDistinctFiles } from '../../domain/media';
import type { DownloadFailure } from '../../domain/localRecords';
import type { MediaFile, Schemas } from '../../domain/types';
import { StorageFullError } from '../../downloads/mediaStore';
import { useAppSelector, useDependencies } from '../../store/hooks';
import { selectHasFile } from '../../store/selectors/downloads';
import { selectIsOffline } from '../../store/selectors/session';
import type { DownloadStatus } from './DownloadStatusView';

export type Video = Schemas['Video'];

interface VideoDownload {
  /** Undefined once the video and its captions are on the phone. */
  status?: DownloadStatus;
  percent: number;
}

function listFiles({ file, captions }: Video): MediaFile[] {
  return listDistinctFiles([file, captions]);
}

/** Downloads `video` if it is missing, until the caller unmounts. Remount the caller to retry. */
export function useVideoDownload(video: Video): VideoDownload {
  const { downloadQueue } = useDependencies();
  const isOffline = useAppSelector(selectIsOffline);
  const isStored = useAppSelector((state) =>
    listFiles(video).every((file) => selectHasFile(state, getMediaFileName(file))),
  );
  const [percent, setPercent] = useState(0);
  const [failure, setFailure] = useState<DownloadFailure>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number): void => setPercent(Math.floor(fraction * 100));
    downloadQueue.downloadMedia(listFiles(video), { signal, onProgress }).catch((error) => {
      if (signal.aborted) return;
      setFailure(error instanceof StorageFullError ? 'storageFull' : 'transfer');
    });
    return () => controller.abort();
  }, [downloadQueue, video]);

  if (isStored) return { percent };
  return { percent, status: failure ?? (isOffline && percent === 0 ? 'offline' : 'downloading') };
}
