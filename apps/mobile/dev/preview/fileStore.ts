import type { FileStore, FileTransfer, Services, StoredFile } from '../../src/services';
import { startTransfer } from '../shared/startTransfer';
import { readDeviceState } from './deviceState';

/** Files in Cache Storage. Each has an object URL from the start, so that getUri is synchronous. */
export class BrowserFileStore implements FileStore {
  private readonly files = new Map<string, { blob: Blob; uri: string }>();

  private constructor(
    private readonly cache: Cache,
    private readonly fetch: Services['fetch'],
  ) {}

  static async open(fetch: Services['fetch']): Promise<BrowserFileStore> {
    const cache = await caches.open('sankalp-media');
    const fileStore = new BrowserFileStore(cache, fetch);
    const [requests, responses] = await Promise.all([cache.keys(), cache.matchAll()]);
    const blobs = await Promise.all(responses.map((response) => response.blob()));
    requests.forEach(({ url }, index) =>
      fileStore.addFile(new URL(url).pathname.slice(1), blobs[index]),
    );
    return fileStore;
  }

  download(url: string, name: string, onProgress: (receivedBytes: number) => void): FileTransfer {
    return startTransfer({
      fetch: this.fetch,
      url,
      onProgress,
      writeFile: (chunks) => this.writeFile(name, new Blob(chunks)),
    });
  }

  async computeSha256(name: string): Promise<string> {
    const digest = await crypto.subtle.digest('SHA-256', await this.readFile(name).arrayBuffer());
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  }

  async rename(sourceName: string, targetName: string): Promise<void> {
    await this.writeFile(targetName, this.readFile(sourceName));
    await this.remove(sourceName);
  }

  async remove(name: string): Promise<void> {
    URL.revokeObjectURL(this.getUri(name));
    this.files.delete(name);
    await this.cache.delete(`/${name}`);
  }

  async list(): Promise<StoredFile[]> {
    return [...this.files].map(([name, { blob }]) => ({ name, sizeBytes: blob.size }));
  }

  async getFreeBytes(): Promise<number> {
    return readDeviceState().freeBytes;
  }

  getUri(name: string): string {
    return this.files.get(name)?.uri ?? `blob:${location.origin}/${name}`;
  }

  findName(uri: string): string | undefined {
    return [...this.files.keys()].find((name) => this.getUri(name) === uri);
  }

  readFile(name: string): Blob {
    const file = this.files.get(name);
    if (!file) throw new Error(`file ${name} does not exist`);
    return file.blob;
  }

  private async writeFile(name: string, blob: Blob): Promise<void> {
    await this.cache.put(`/${name}`, new Response(blob));
    this.addFile(name, blob);
  }

  private addFile(name: string, blob: Blob): void {
    this.files.set(name, { blob, uri: URL.createObjectURL(blob) });
  }
}
