import type { Standings } from '../domain/types';
import type { OpenSocket, Socket } from '../services';
import type { ApiClient } from './apiClient';
import { getErrorCode, getRefusal, type ErrorCode } from './errors';

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

export interface StandingsQuery {
  contestId: string;
  /** The child whose own standing is included. */
  childId?: string;
}

interface StandingsListener {
  onStandings(standings: Standings): void;
  onLiveChanged(isLive: boolean): void;
  onError(code: ErrorCode): void;
}

/** Follows the standings of a contest until they are final, and reconnects by itself. */
export class StandingsWatcher {
  /** Aborted when its connection ends, so that late events of that connection are ignored. */
  private controller?: AbortController;
  private socket?: Socket;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(
    private readonly api: ApiClient,
    private readonly openSocket: OpenSocket,
    private readonly query: StandingsQuery,
    private readonly listener: StandingsListener,
  ) {}

  /** Connects at once, whatever the backoff. */
  start(): void {
    this.stop();
    const controller = new AbortController();
    this.controller = controller;
    this.connect(controller.signal).catch((error: unknown) => {
      if (controller.signal.aborted) return;
      this.listener.onError(getErrorCode(error));
      if (!getRefusal(error)) this.scheduleReconnect();
    });
  }

  stop(): void {
    clearTimeout(this.reconnectTimer);
    this.controller?.abort();
    this.socket?.close();
    this.socket = undefined;
    this.listener.onLiveChanged(false);
  }

  /**
   * A WebSocket does not reveal why its handshake failed. The HTTP request that precedes it
   * refreshes an expired token, reports a refusal, and carries the child's own standing.
   */
  private async connect(signal: AbortSignal): Promise<void> {
    const { contestId, childId } = this.query;
    const params = { path: { id: contestId }, query: { childId } };
    const initial = await this.api.request((http) =>
      http.GET('/contests/{id}/standings', { params, signal }),
    );
    const tokens = await this.api.getTokens();
    if (signal.aborted || !tokens) return;
    this.listener.onStandings(initial);
    if (initial.isFinal) return;

    const url = this.api.resolveUrl(`/contests/${contestId}/standings/live`).replace(/^http/, 'ws');
    this.socket = this.openSocket(url, ['bearer', tokens.accessToken], {
      onMessage: (text) => {
        if (!signal.aborted) this.handleUpdate({ ...JSON.parse(text), own: initial.own });
      },
      onClose: () => {
        if (!signal.aborted) this.scheduleReconnect();
      },
    });
  }

  private handleUpdate(standings: Standings): void {
    this.failureCount = 0;
    this.listener.onStandings(standings);
    // A final rank outside the top 100 arrives only over HTTP.
    if (standings.isFinal) this.scheduleReconnect();
    else this.listener.onLiveChanged(true);
  }

  private scheduleReconnect(): void {
    this.stop();
    const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** this.failureCount);
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.start(), delayMs * (0.5 + Math.random() / 2));
  }
}
