import { useCallback, useEffect, useState } from 'react';
import { getMediaFileName, listLessonFiles, listVideoFiles } from '../../domain/media';
import type { Lesson } from '../../domain/types';
import { useAppSelector, useDependencies, useRunThunk } from '../../store/hooks';
import { selectDownload } from '../../store/selectors/downloads';
import { selectIsOffline } from '../../store/selectors/session';
import { openLesson } from '../../store/thunks/downloads';
import type { DownloadStatus } from './DownloadStatusView';

interface OpenedLesson {
  /** Once set, it stays the same version even if a newer one finishes downloading. */
  lesson?: Lesson;
  /** Undefined unless the lesson is missing from the phone. */
  downloadStatus?: DownloadStatus;
  retry(): void;
}

export function useOpenedLesson(lessonId: string): OpenedLesson {
  const runThunk = useRunThunk();
  const { mediaStore } = useDependencies();
  const download = useAppSelector((state) => selectDownload(state, lessonId));
  const isOffline = useAppSelector(selectIsOffline);
  const [lesson, setLesson] = useState<Lesson>();
  const [isMissing, setIsMissing] = useState(false);

  const requestLesson = useCallback(async (): Promise<void> => {
    const outcome = await runThunk(openLesson(lessonId));
    const storedLesson = (outcome.isOk && outcome.result) || undefined;
    setLesson((openedLesson) => openedLesson ?? storedLesson);
    setIsMissing(!storedLesson);
  }, [lessonId, runThunk]);

  useEffect(() => {
    requestLesson();
  }, [requestLesson]);

  const hasArrived = isMissing && download?.state === 'ready';
  useEffect(() => {
    if (hasArrived) requestLesson();
  }, [hasArrived, requestLesson]);

  useEffect(() => {
    if (!lesson) return;
    const files = [...listLessonFiles(lesson), ...listVideoFiles(lesson)];
    return mediaStore.retainFiles(files.map(getMediaFileName));
  }, [lesson, mediaStore]);

  function getDownloadStatus(): DownloadStatus {
    if (!download || download.state === 'failed') return download?.failure ?? 'transfer';
    return isOffline ? 'offline' : 'downloading';
  }

  return {
    lesson,
    downloadStatus: isMissing ? getDownloadStatus() : undefined,
    retry: requestLesson,
  };
}
