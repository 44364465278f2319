import type { LessonDownload } from './localRecords';

export type DownloadStatus =
  | 'none'
  | 'waiting'
  | 'downloading'
  | 'ready'
  | 'updating'
  | 'failed'
  | 'updateFailed'
  | 'storageFull';

interface TransferState {
  isOffline: boolean;
  /** A background update transfers files while the download stays `ready`. */
  isTransferring: boolean;
}

export function getDownloadStatus(
  download: LessonDownload | undefined,
  { isOffline, isTransferring }: TransferState,
): DownloadStatus {
  if (!download) return 'none';
  const isUpdate = download.readyVersion !== undefined;
  switch (download.state) {
    case 'ready':
      return isTransferring ? 'updating' : 'ready';
    case 'downloading':
      if (isOffline) return 'waiting';
      return isUpdate ? 'updating' : 'downloading';
    case 'failed':
      if (download.failure === 'storageFull') return 'storageFull';
      return isUpdate ? 'updateFailed' : 'failed';
  }
}
