import type { ApiClient } from '../api/apiClient';
import { getMediaFileName, sumFileSizes } from '../domain/media';
import type { MediaFile } from '../domain/types';
import type { FileStore, StoredFile } from '../services';

export const STALL_TIMEOUT_MS = 20_000;

// Free space that downloads leave for database writes.
const RESERVED_BYTES = 10_000_000;
const PARALLEL_TRANSFER_COUNT = 4;

export class StorageFullError extends Error {}

export interface TransferOptions {
  signal: AbortSignal;
  /** Receives the completed share, from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** The media files on the phone. A file gets its final name only after it has been verified. */
export class MediaStore {
  private sizeByName = new Map<string, number>();
  private readonly retainedNameLists = new Set<string[]>();
  private transferCount = 0;

  constructor(
    private readonly fileStore: FileStore,
    private readonly api: ApiClient,
    private readonly onFilesChanged: (files: StoredFile[]) => void,
  ) {}

  async loadFileList(): Promise<void> {
    const files = await this.fileStore.list();
    this.sizeByName = new Map(files.map(({ name, sizeBytes }) => [name, sizeBytes]));
    this.reportFiles();
  }

  hasFile(name: string): boolean {
    return this.sizeByName.has(name);
  }

  /** Protects `names` from removeFilesExcept until the returned function is called. */
  retainFiles(names: string[]): () => void {
    const nameList = [...names];
    this.retainedNameLists.add(nameList);
    return () => this.retainedNameLists.delete(nameList);
  }

  async removeFilesExcept(referencedNames: Set<string>): Promise<void> {
    const isRetained = (name: string): boolean =>
      [...this.retainedNameLists].some((nameList) => nameList.includes(name));
    for (const name of [...this.sizeByName.keys()]) {
      if (referencedNames.has(name) || isRetained(name)) continue;
      this.sizeByName.delete(name);
      await this.fileStore.remove(name);
    }
    this.reportFiles();
  }

  async removeAllFiles(): Promise<void> {
    for (const { name } of await this.fileStore.list()) await this.fileStore.remove(name);
    await this.loadFileList();
  }

  /** Downloads those of `files` that are missing, once each, and rejects with the first failure. */
  async downloadFiles(files: MediaFile[], { signal, onProgress }: TransferOptions): Promise<void> {
    const missingFiles = files.filter((file) => !this.hasFile(getMediaFileName(file)));
    if (missingFiles.length === 0) return;
    await this.checkFreeSpace(sumFileSizes(missingFiles));

    const totalBytes = sumFileSizes(files);
    const remainingBytes = new Map(missingFiles.map((file) => [file, file.sizeBytes]));
    const reportProgress = (file: MediaFile, receivedBytes: number): void => {
      remainingBytes.set(file, Math.max(0, file.sizeBytes - receivedBytes));
      onProgress?.(1 - [...remainingBytes.values()].reduce((a, b) => a + b) / totalBytes);
    };
    const runWorker = async (): Promise<void> => {
      for (let file = missingFiles.shift(); file; file = missingFiles.shift()) {
        await this.downloadFile(file, signal, reportProgress.bind(null, file));
      }
    };
    const results = await Promise.allSettled(
      Array.from({ length: PARALLEL_TRANSFER_COUNT }, runWorker),
    );
    this.reportFiles();
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) {
      // A write error is not reported as such on iOS, so the cause is checked again.
      await this.checkFreeSpace(0);
      throw failure.reason;
    }
  }

  /** For an image that the server renders on request, and that therefore has no known hash. */
  async downloadRenderedFile(path: string, name: string, signal: AbortSignal): Promise<void> {
    await this.checkFreeSpace(0);
    await this.writeFile(name, async (partName) => {
      assertStatusOk(await this.transfer(path, partName, signal, () => {}), name);
    });
    const files = await this.fileStore.list();
    this.sizeByName.set(name, files.find((file) => file.name === name)?.sizeBytes ?? 0);
    this.reportFiles();
  }

  private async downloadFile(
    file: MediaFile,
    signal: AbortSignal,
    onBytes: (receivedBytes: number) => void,
  ): Promise<void> {
    const name = getMediaFileName(file);
    await this.writeFile(name, async (partName) => {
      let status = await this.transfer(file.url, partName, signal, onBytes);
      if (status === 403) {
        const { url } = await this.api.request((http) =>
          http.GET('/media/{sha256}/reference', { params: { path: { sha256: file.sha256 } } }),
        );
        status = await this.transfer(url, partName, signal, onBytes);
      }
      assertStatusOk(status, name);
      const sha256 = await this.fileStore.computeSha256(partName);
      if (sha256 !== file.sha256) throw new Error(`sha256 is ${sha256}, expected ${file.sha256}`);
    });
    this.sizeByName.set(name, file.sizeBytes);
    onBytes(file.sizeBytes);
  }

  private async writeFile(name: string, write: (partName: string) => Promise<void>): Promise<void> {
    // Two lessons can fetch the same picture at once, so each transfer has its own temporary file.
    const partName = `${name}.${this.transferCount++}.part`;
    const releaseFile = this.retainFiles([partName]);
    try {
      await write(partName);
      await this.fileStore.rename(partName, name);
    } catch (error) {
      await this.fileStore.remove(partName);
      throw error;
    } finally {
      releaseFile();
    }
  }

  private async transfer(
    path: string,
    partName: string,
    signal: AbortSignal,
    onBytes: (receivedBytes: number) => void,
  ): Promise<number> {
    if (signal.aborted) throw new Error(`download of ${partName} was cancelled`);
    const cancelTransfer = (): void => transfer.cancel();
    // Android applies no read timeout to file downloads.
    let stallTimer = setTimeout(cancelTransfer, STALL_TIMEOUT_MS);
    const transfer = this.fileStore.download(this.api.resolveUrl(path), partName, (byteCount) => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(cancelTransfer, STALL_TIMEOUT_MS);
      onBytes(byteCount);
    });
    signal.addEventListener('abort', cancelTransfer);
    try {
      return await transfer.completion;
    } finally {
      clearTimeout(stallTimer);
      signal.removeEventListener('abort', cancelTransfer);
    }
  }

  private async checkFreeSpace(requiredBytes: number): Promise<void> {
    const freeBytes = await this.fileStore.getFreeBytes();
    if (freeBytes < requiredBytes + RESERVED_BYTES) {
      throw new StorageFullError(`freeBytes is ${freeBytes}, too few for ${requiredBytes} bytes`);
    }
  }

  private reportFiles(): void {
    this.onFilesChanged([...this.sizeByName].map(([name, sizeBytes]) => ({ name, sizeBytes })));
  }
}

// react-native-blob-util resolves for any HTTP status, and saves the error body as the file.
function assertStatusOk(status: number, name: string): void {
  if (status !== 200) throw new Error(`download of ${name} has status ${status}, expected 200`);
}
