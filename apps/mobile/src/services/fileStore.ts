export interface FileTransfer {
  /**
   * Resolves with the HTTP status. The body is written whatever the status is, and may be
   * truncated. Rejects on a network error, a write error or cancellation. It has no timeout.
   */
  completion: Promise<number>;
  cancel(): void;
}

export interface StoredFile {
  name: string;
  sizeBytes: number;
}

/** A flat directory of media files that is excluded from backups. */
export interface FileStore {
  download(url: string, name: string, onProgress: (receivedBytes: number) => void): FileTransfer;
  computeSha256(name: string): Promise<string>;
  /** Replaces `targetName` if it exists. */
  rename(sourceName: string, targetName: string): Promise<void>;
  /** Succeeds if the file does not exist. */
  remove(name: string): Promise<void>;
  list(): Promise<StoredFile[]>;
  getFreeBytes(): Promise<number>;
  /** The URI for players and images. Never persist it: the directory can move between launches. */
  getUri(name: string): string;
}
