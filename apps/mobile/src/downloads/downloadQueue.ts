import type { ApiClient } from '../api/apiClient';
import type { LocalData, Repositories } from '../database/localData';
import type { LessonDownload } from '../domain/localRecords';
import { getMediaFileName, listLessonFiles, listVideoFiles } from '../domain/media';
import type { MediaFile } from '../domain/types';
import type { Connectivity } from '../services';
import { StorageFullError, type MediaStore, type TransferOptions } from './mediaStore';
import { listPrefetchFiles, listReferencedFileNames } from './references';
import { RetryRunner } from './retry';

const PARALLEL_LESSON_COUNT = 2;

interface DownloadContext {
  api: ApiClient;
  localData: LocalData;
  mediaStore: MediaStore;
  connectivity: Connectivity;
  onProgress(lessonId: string, fraction: number | null): void;
}

interface Job {
  controller: AbortController;
  completion: Promise<void>;
}

const PREFETCH_JOB_KEY = 'prefetch';

/** Downloads lessons and other media. The state of a lesson is in SQLite, and survives a restart. */
export class DownloadQueue {
  private readonly retryRunner: RetryRunner;
  private readonly lessonJobs = new Map<string, Job>();
  private readonly mediaJobs = new Map<unknown, Job>();
  private readonly updatingLessonIds = new Set<string>();
  private waitingLessonIds: string[] = [];

  constructor(private readonly context: DownloadContext) {
    this.retryRunner = new RetryRunner(context.connectivity);
  }

  /** Continues the downloads that a restart interrupted. */
  async start(): Promise<void> {
    const { localData } = this.context;
    await this.removeUnreferencedFiles();
    const downloads = await localData.runInTransaction((tables) => tables.downloads.list());
    const interrupted = downloads.filter(({ state }) => state === 'downloading');
    await this.downloadLessons(interrupted.map(({ lessonId }) => lessonId));
  }

  /** Resolves once every job has made its last write. */
  async stop(): Promise<void> {
    this.waitingLessonIds = [];
    await this.abortJobs([...this.lessonJobs.values(), ...this.mediaJobs.values()]);
  }

  retryOfflineDownloads(): void {
    this.retryRunner.retryOfflineDownloads();
  }

  /** Resolves once the lessons are queued. An urgent lesson bypasses the queue. */
  async downloadLessons(lessonIds: string[], { isUrgent = false } = {}): Promise<void> {
    await this.context.localData.runInTransaction(async (tables) => {
      for (const lessonId of lessonIds) {
        // A running download may already have stored its result, and would not store it again.
        if (this.lessonJobs.has(lessonId) && !this.updatingLessonIds.has(lessonId)) continue;
        await updateDownload(tables, lessonId, { state: 'downloading', failure: undefined });
      }
    });
    lessonIds.forEach((lessonId) => this.updatingLessonIds.delete(lessonId));
    const newLessonIds = lessonIds.filter((lessonId) => !this.lessonJobs.has(lessonId));
    this.removeWaitingLessons(newLessonIds);
    if (isUrgent) {
      newLessonIds.forEach((lessonId) => this.startLessonJob(lessonId));
      this.retryOfflineDownloads();
    } else {
      this.waitingLessonIds.push(...newLessonIds);
      this.startWaitingLessons();
    }
  }

  /** Fetches newer versions in the background. Such a lesson stays `ready` unless that fails. */
  updateLessons(lessonIds: string[]): void {
    const newLessonIds = lessonIds.filter(
      (lessonId) => !this.lessonJobs.has(lessonId) && !this.waitingLessonIds.includes(lessonId),
    );
    newLessonIds.forEach((lessonId) => this.updatingLessonIds.add(lessonId));
    this.waitingLessonIds.push(...newLessonIds);
    this.startWaitingLessons();
  }

  /** Stops the background updates. Their finished files are kept for the next attempt. */
  pauseUpdates(): Promise<void> {
    return this.abortLessons([...this.updatingLessonIds]);
  }

  /** A cancelled update leaves the previous version in use. */
  async cancelLesson(lessonId: string): Promise<void> {
    await this.abortLessons([lessonId]);
    await this.context.localData.runInTransaction(async (tables) => {
      const download = await tables.downloads.get(lessonId);
      if (download?.readyVersion === undefined) return tables.downloads.remove(lessonId);
      await updateDownload(tables, lessonId, { state: 'ready', pendingFileNames: [] });
    });
    await this.removeUnreferencedFiles();
  }

  async removeAllLessons(): Promise<void> {
    await this.abortLessons([...this.waitingLessonIds, ...this.lessonJobs.keys()]);
    await this.context.localData.runInTransaction(async (tables) => {
      await tables.downloads.removeAll();
      await tables.lessons.removeAll();
    });
    await this.removeUnreferencedFiles();
  }

  /** Downloads files that a screen is waiting for, such as a video. */
  async downloadMedia(files: MediaFile[], { signal, onProgress }: TransferOptions): Promise<void> {
    const { mediaStore } = this.context;
    await this.runMediaJob(Symbol('media'), signal, (jobSignal) =>
      this.retryRunner.run(
        () => mediaStore.downloadFiles(files, { signal: jobSignal, onProgress }),
        jobSignal,
      ),
    );
  }

  /** Downloads an image that the server renders on request, such as a certificate. */
  async downloadRenderedFile(path: string, name: string): Promise<void> {
    const { mediaStore } = this.context;
    if (mediaStore.hasFile(name)) return;
    await this.runMediaJob(name, null, (signal) =>
      mediaStore.downloadRenderedFile(path, name, signal),
    );
  }

  /** Fetches the media of the daily contests, cards and booklets. The next call repeats failures. */
  async prefetchMedia(): Promise<void> {
    const { localData, mediaStore } = this.context;
    await this.runMediaJob(PREFETCH_JOB_KEY, null, async (signal) => {
      const files = await localData.runInTransaction(listPrefetchFiles);
      await mediaStore.downloadFiles(files, { signal }).catch(() => {});
    });
  }

  async removeUnreferencedFiles(): Promise<void> {
    const { localData, mediaStore } = this.context;
    await mediaStore.removeFilesExcept(await localData.runInTransaction(listReferencedFileNames));
  }

  private removeWaitingLessons(lessonIds: string[]): void {
    this.waitingLessonIds = this.waitingLessonIds.filter((id) => !lessonIds.includes(id));
  }

  private abortLessons(lessonIds: string[]): Promise<void> {
    this.removeWaitingLessons(lessonIds);
    return this.abortJobs(lessonIds.flatMap((lessonId) => this.lessonJobs.get(lessonId) ?? []));
  }

  private async abortJobs(jobs: Job[]): Promise<void> {
    jobs.forEach(({ controller }) => controller.abort());
    await Promise.allSettled(jobs.map(({ completion }) => completion));
  }

  /** A call with the key of a running job joins that job. */
  private runMediaJob(
    key: unknown,
    callerSignal: AbortSignal | null,
    work: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const runningJob = this.mediaJobs.get(key);
    if (runningJob) return runningJob.completion;
    const controller = new AbortController();
    callerSignal?.addEventListener('abort', () => controller.abort());
    const completion = work(controller.signal).finally(() => this.mediaJobs.delete(key));
    this.mediaJobs.set(key, { controller, completion });
    return completion;
  }

  private startWaitingLessons(): void {
    const freeSlotCount = Math.max(0, PARALLEL_LESSON_COUNT - this.lessonJobs.size);
    this.waitingLessonIds.splice(0, freeSlotCount).forEach((id) => this.startLessonJob(id));
  }

  private startLessonJob(lessonId: string): void {
    const controller = new AbortController();
    const completion = this.runLessonJob(lessonId, controller.signal).finally(() => {
      this.lessonJobs.delete(lessonId);
      this.updatingLessonIds.delete(lessonId);
      this.context.onProgress(lessonId, null);
      this.startWaitingLessons();
    });
    this.lessonJobs.set(lessonId, { controller, completion });
  }

  private async runLessonJob(lessonId: string, signal: AbortSignal): Promise<void> {
    try {
      await this.retryRunner.run(() => this.downloadLesson(lessonId, signal), signal);
    } catch (error) {
      if (signal.aborted) return;
      const failure = error instanceof StorageFullError ? 'storageFull' : 'transfer';
      await this.context.localData.runInTransaction((tables) =>
        updateDownload(tables, lessonId, { state: 'failed', failure }),
      );
    }
  }

  private async downloadLesson(lessonId: string, signal: AbortSignal): Promise<void> {
    const { api, localData, mediaStore, onProgress } = this.context;
    const lesson = await api.request((http) =>
      http.GET('/lessons/{id}', { params: { path: { id: lessonId } }, signal }),
    );
    const files = listLessonFiles(lesson);
    const pendingFileNames = files.map(getMediaFileName);
    const releaseFiles = mediaStore.retainFiles(pendingFileNames);
    try {
      await localData.runInTransaction((tables) =>
        updateDownload(tables, lessonId, { pendingFileNames }),
      );
      await mediaStore.downloadFiles(files, {
        signal,
        onProgress: (fraction) => onProgress(lessonId, fraction),
      });
      await localData.runInTransaction(async (tables) => {
        await tables.lessons.put(lesson);
        await updateDownload(tables, lessonId, {
          state: 'ready',
          readyVersion: lesson.version,
          fileNames: [...pendingFileNames, ...listVideoFiles(lesson).map(getMediaFileName)],
          pendingFileNames: [],
        });
      });
      await this.removeUnreferencedFiles();
    } finally {
      releaseFiles();
    }
  }
}

async function updateDownload(
  tables: Repositories,
  lessonId: string,
  changes: Partial<LessonDownload>,
): Promise<void> {
  const download = (await tables.downloads.get(lessonId)) ?? {
    lessonId,
    state: 'downloading',
    fileNames: [],
    pendingFileNames: [],
  };
  await tables.downloads.put({ ...download, ...changes });
}
