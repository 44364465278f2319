import { getErrorCode, type ErrorCode } from '../api/errors';
import type { ProblemCode } from '../domain/types';
import type { Clock } from '../services';
import { Backoff, MAX_RETRY_DELAY_MS } from './backoff';
import { pullContent, pullDailyContests } from './pullContent';
import { pullFamily } from './pullFamily';
import { OutboxSender } from './push';
import type { SyncContext } from './syncContext';

const PULL_KEY = 'pull';
export const FAMILY_PULL_INTERVAL_MS = 60_000;

export interface CycleResult {
  errorCode: ErrorCode | null;
  hasUnsentRows: boolean;
}

interface SyncListener {
  onCycleStarted(): void;
  onCycleEnded(result: CycleResult): void;
  onPulled(): void;
  onRefusal(code: ProblemCode): void;
}

/** Runs one cycle at a time: push, then pull. It retries by itself until stopped. */
export class SyncLoop {
  private readonly backoff: Backoff;
  private readonly sender: OutboxSender;
  private controller: AbortController | null = null;
  private runningCycles: Promise<void> | null = null;
  private isCycleRequested = false;
  private shouldCheckForUpdates = false;
  private familyPulledAtMs = -Infinity;
  private pullErrorCode: ErrorCode | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly context: SyncContext,
    private readonly deviceClock: Clock,
    private readonly listener: SyncListener,
  ) {
    this.backoff = new Backoff(deviceClock);
    this.sender = new OutboxSender(context, this.backoff, listener.onRefusal);
  }

  start(): void {
    this.controller ??= new AbortController();
    this.refresh();
  }

  /** Resolves once the loop has made its last write. */
  async stop(): Promise<void> {
    this.controller?.abort();
    this.controller = null;
    clearTimeout(this.retryTimer);
    this.context.api.cancelRequests();
    await this.runningCycles;
  }

  /** Syncs at once, whatever the backoff, and checks for new content. */
  refresh(): Promise<void> {
    this.backoff.reset();
    this.shouldCheckForUpdates = true;
    return this.requestCycle();
  }

  /** Resolves after a cycle that started later than this call. It never rejects. */
  requestCycle(): Promise<void> {
    this.isCycleRequested = true;
    this.runningCycles ??= Promise.resolve().then(() => this.runCycles());
    return this.runningCycles;
  }

  private async runCycles(): Promise<void> {
    while (this.isCycleRequested && this.controller) {
      const { signal } = this.controller;
      const startTimeMs = this.deviceClock.getTimeMs();
      this.isCycleRequested = false;
      clearTimeout(this.retryTimer);
      this.listener.onCycleStarted();
      const result = await this.runCycle(signal);
      this.listener.onCycleEnded(
        signal.aborted ? { errorCode: null, hasUnsentRows: false } : result,
      );
      const needsRetry = result.hasUnsentRows || result.errorCode !== null;
      if (needsRetry && !signal.aborted) this.scheduleRetry(startTimeMs);
    }
    this.runningCycles = null;
  }

  private async runCycle(signal: AbortSignal): Promise<CycleResult> {
    let hasUnsentRows = true;
    try {
      hasUnsentRows = (await this.sender.sendDueRows(signal)) > 0;
      if (this.backoff.isDue(PULL_KEY)) {
        await this.pull(signal, hasUnsentRows);
        this.backoff.recordSuccess(PULL_KEY);
        this.pullErrorCode = null;
      }
    } catch (error) {
      this.backoff.recordFailure(PULL_KEY, error);
      this.pullErrorCode = getErrorCode(error);
    }
    return { errorCode: this.pullErrorCode, hasUnsentRows };
  }

  private async pull(signal: AbortSignal, hasUnsentRows: boolean): Promise<void> {
    const account = await this.context.localData.runInTransaction((tables) => tables.account.get());
    if (signal.aborted || account?.role !== 'parent') return;
    // The reply to a change already carries the merged record, so not every tap needs a pull.
    const timeMs = this.deviceClock.getTimeMs();
    const isFamilyStale = Math.abs(timeMs - this.familyPulledAtMs) >= FAMILY_PULL_INTERVAL_MS;
    if (isFamilyStale || hasUnsentRows || this.shouldCheckForUpdates) {
      await pullFamily(this.context);
      this.familyPulledAtMs = timeMs;
    }
    if (signal.aborted) return;
    await pullContent(this.context, this.shouldCheckForUpdates);
    // A refresh requested during this cycle still gets its own check.
    if (!this.isCycleRequested) this.shouldCheckForUpdates = false;
    if (signal.aborted) return;
    await pullDailyContests(this.context);
    if (!signal.aborted) this.listener.onPulled();
  }

  private scheduleRetry(cycleStartTimeMs: number): void {
    const retryTimeMs = this.backoff.getNextRetryTimeMs(cycleStartTimeMs);
    // The upper bound also covers a device clock that was changed during the cycle.
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, retryTimeMs - this.deviceClock.getTimeMs());
    this.retryTimer = setTimeout(() => this.requestCycle(), Math.max(0, delayMs));
  }
}
