import { getMediaFileName, listLessonFiles } from '../../domain/media';
import type { Lesson } from '../../domain/types';
import { selectOutdatedLessonIds } from '../selectors/downloads';
import type { AppThunk } from '../store';

/** Also retries a failed download. Resolves once the lessons are queued. */
export function downloadLessons(lessonIds: string[]): AppThunk {
  return (_dispatch, _getState, { downloadQueue }) => downloadQueue.downloadLessons(lessonIds);
}

export function cancelDownload(lessonId: string): AppThunk {
  return (_dispatch, _getState, { downloadQueue }) => downloadQueue.cancelLesson(lessonId);
}

export function deleteDownloads(): AppThunk {
  return (_dispatch, _getState, { downloadQueue }) => downloadQueue.removeAllLessons();
}

/**
 * Resolves with the stored lesson if all of its files are present. Otherwise it starts the download
 * and resolves null: dispatch it again when the download's state becomes `ready`.
 */
export function openLesson(lessonId: string): AppThunk<Lesson | null> {
  return async (_dispatch, _getState, { localData, mediaStore, downloadQueue }) => {
    const lesson = await localData.runInTransaction((tables) => tables.lessons.get(lessonId));
    const isComplete =
      lesson && listLessonFiles(lesson).every((file) => mediaStore.hasFile(getMediaFileName(file)));
    if (isComplete) return lesson;
    await downloadQueue.downloadLessons([lessonId], { isUrgent: true });
    return null;
  };
}

/** Fetches the media that offline use needs and, on unmetered Wi-Fi only, newer lesson versions. */
export function downloadInBackground(): AppThunk {
  return async (_dispatch, getState, { downloadQueue }) => {
    const state = getState();
    if (state.status.connection.isUnmeteredWifi) {
      downloadQueue.updateLessons(selectOutdatedLessonIds(state));
    }
    await downloadQueue.prefetchMedia();
  };
}
