import type { Repositories } from '../database/localData';
import {
  getCertificateFileName,
  getMediaFileName,
  listDistinctFiles,
  listOptionImages,
  listQuestionFiles,
} from '../domain/media';
import type { MediaFile } from '../domain/types';

/** The media that is kept for offline use without being asked for, most urgent first. */
export async function listPrefetchFiles(tables: Repositories): Promise<MediaFile[]> {
  const dailyContests = await tables.dailyContests.list();
  const catalog = await tables.catalog.get();
  const booklets = await tables.booklets.list();
  return listDistinctFiles([
    ...listQuestionFiles(dailyContests.flatMap(({ questions }) => questions)),
    ...(catalog?.cards.map(({ image }) => image) ?? []),
    ...listOptionImages(booklets.flatMap(({ questions }) => questions)),
  ]);
}

export async function listReferencedFileNames(tables: Repositories): Promise<Set<string>> {
  const downloads = await tables.downloads.list();
  const attempts = (await tables.contestAttempts.list()).filter(({ state }) => state === 'running');
  const mediaFiles = [
    ...(await listPrefetchFiles(tables)),
    ...listQuestionFiles(attempts.flatMap(({ questions }) => questions)),
  ];
  return new Set([
    ...downloads.flatMap(({ fileNames, pendingFileNames }) => [...fileNames, ...pendingFileNames]),
    ...mediaFiles.map(getMediaFileName),
    ...(await tables.certificates.list()).map(getCertificateFileName),
  ]);
}
