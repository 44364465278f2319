import type { FileTransfer, Services } from '../../src/services';

type Chunk = Uint8Array<ArrayBuffer>;

interface TransferRequest {
  fetch: Services['fetch'];
  url: string;
  onProgress(receivedBytes: number): void;
  /** Receives whatever arrived, also for an error status or an interrupted body. */
  writeFile(chunks: Chunk[]): Promise<void>;
}

/** Downloads as react-native-blob-util does: any status resolves, and there is no timeout. */
export function startTransfer(request: TransferRequest): FileTransfer {
  const controller = new AbortController();
  const cancellation = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => reject(new Error('download was cancelled')));
  });

  async function receiveFile(): Promise<number> {
    const response = await Promise.race([
      cancellation,
      request.fetch(new Request(request.url, { signal: controller.signal })),
    ]);
    const reader = response.body?.getReader();
    const chunks: Chunk[] = [];
    let receivedBytes = 0;
    try {
      while (reader) {
        const { done, value } = await Promise.race([cancellation, reader.read()]);
        if (done) break;
        chunks.push(value);
        receivedBytes += value.byteLength;
        request.onProgress(receivedBytes);
      }
    } finally {
      await request.writeFile(chunks);
    }
    return response.status;
  }

  return { completion: receiveFile(), cancel: () => controller.abort() };
}
