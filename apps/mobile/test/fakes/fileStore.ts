import { createHash } from 'node:crypto';
import { startTransfer } from '../../dev/shared/startTransfer';
import type { FileStore, FileTransfer, Services, StoredFile } from '../../src/services';

export class FakeFileStore implements FileStore {
  readonly files = new Map<string, Buffer>();
  readonly downloadedUrls: string[] = [];
  /** Bytes beyond the capacity are dropped without an error, as on iOS. */
  capacityBytes = 8_000_000_000;
  private containerNumber = 1;

  constructor(private readonly fetch: Services['fetch']) {}

  download(url: string, name: string, onProgress: (receivedBytes: number) => void): FileTransfer {
    this.downloadedUrls.push(url);
    return startTransfer({
      fetch: this.fetch,
      url,
      onProgress,
      writeFile: async (chunks) => this.writeFile(name, Buffer.concat(chunks)),
    });
  }

  async computeSha256(name: string): Promise<string> {
    return createHash('sha256').update(this.readFile(name)).digest('hex');
  }

  async rename(sourceName: string, targetName: string): Promise<void> {
    const contents = this.readFile(sourceName);
    this.files.delete(sourceName);
    this.files.set(targetName, contents);
  }

  async remove(name: string): Promise<void> {
    this.files.delete(name);
  }

  async list(): Promise<StoredFile[]> {
    return [...this.files].map(([name, contents]) => ({ name, sizeBytes: contents.byteLength }));
  }

  async getFreeBytes(): Promise<number> {
    return this.computeFreeBytes();
  }

  getUri(name: string): string {
    return `file:///container-${this.containerNumber}/Documents/media/${name}`;
  }

  writeFile(name: string, contents: Uint8Array | string): void {
    this.files.delete(name);
    this.files.set(name, Buffer.from(contents).subarray(0, this.computeFreeBytes()));
  }

  readFile(name: string): Buffer {
    const contents = this.files.get(name);
    if (!contents) throw new Error(`file ${name} does not exist`);
    return contents;
  }

  /** Whether a player or an image could load `uri` now. */
  hasUri(uri: string): boolean {
    return [...this.files.keys()].some((name) => this.getUri(name) === uri);
  }

  /** Keeps the files and invalidates every earlier URI, as an iOS app update does. */
  moveRoot(): void {
    this.containerNumber += 1;
  }

  private computeFreeBytes(): number {
    const usedBytes = [...this.files.values()].reduce((sum, file) => sum + file.byteLength, 0);
    return Math.max(0, this.capacityBytes - usedBytes);
  }
}
