import { NetworkError } from '../api/errors';
import type { Connectivity } from '../services';
import { StorageFullError } from './mediaStore';

const RETRY_DELAYS_MS = [1000, 2000, 4000];

const OFFLINE_POLL_INTERVAL_MS = 15_000;

/** Retries a download three times. A failure while offline uses no retry. */
export class RetryRunner {
  private readonly offlineWaiters = new Set<() => void>();

  constructor(private readonly connectivity: Connectivity) {}

  async run(download: () => Promise<void>, signal: AbortSignal): Promise<void> {
    let retryCount = 0;
    for (;;) {
      try {
        return await download();
      } catch (error) {
        const { isConnected } = await this.connectivity.getState();
        if (signal.aborted || error instanceof StorageFullError) throw error;
        const isOffline = !isConnected || error instanceof NetworkError;
        if (!isOffline && retryCount === RETRY_DELAYS_MS.length) throw error;
        const delayMs = isOffline ? OFFLINE_POLL_INTERVAL_MS : RETRY_DELAYS_MS[retryCount++];
        await this.waitForRetry(delayMs, isOffline, signal);
        if (signal.aborted) throw error;
      }
    }
  }

  /** Ends the wait of every download that is waiting for a connection. */
  retryOfflineDownloads(): void {
    this.offlineWaiters.forEach((endWait) => endWait());
  }

  private waitForRetry(delayMs: number, isOffline: boolean, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const endWait = (): void => {
        clearTimeout(timer);
        this.offlineWaiters.delete(endWait);
        signal.removeEventListener('abort', endWait);
        resolve();
      };
      const timer = setTimeout(endWait, delayMs);
      if (isOffline) this.offlineWaiters.add(endWait);
      signal.addEventListener('abort', endWait);
    });
  }
}
