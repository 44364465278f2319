import type { Services } from '../services';
import { NetworkError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpRequest {
  url: string;
  method: string;
  body?: string;
  accessToken?: string;
  signal?: AbortSignal | null;
}

/** Sends requests with a timeout that also covers the body, and reports whether they arrive. */
export class Transport {
  private readonly controllers = new Set<AbortController>();

  constructor(
    private readonly fetch: Services['fetch'],
    private readonly onReachabilityChanged: (isReachable: boolean) => void,
  ) {}

  /** Resolves for any status, with the body already received. Rejects with NetworkError. */
  async send({ url, method, body, accessToken, signal }: HttpRequest): Promise<Response> {
    const headers = new Headers();
    if (body) headers.set('Content-Type', 'application/json');
    if (accessToken) headers.set('Authorization', `Bearer ${accessToken}`);

    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const handleAbort = (): void => this.cancelRequest(controller);
    this.controllers.add(controller);
    signal?.addEventListener('abort', handleAbort);
    if (signal?.aborted) handleAbort();
    try {
      const request = new Request(url, { method, headers, body, signal: controller.signal });
      const response = await this.fetch(request);
      const text = await readText(response, controller.signal);
      this.onReachabilityChanged(true);
      return new Response(text || null, { status: response.status, headers: response.headers });
    } catch (cause) {
      const isCancelled = !this.controllers.has(controller);
      if (!isCancelled) this.onReachabilityChanged(false);
      throw new NetworkError(`${method} request received no response`, { cause });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
      this.controllers.delete(controller);
    }
  }

  cancelRequests(): void {
    this.controllers.forEach((controller) => this.cancelRequest(controller));
  }

  private cancelRequest(controller: AbortController): void {
    this.controllers.delete(controller);
    controller.abort();
  }
}

/** On Android, text() of Expo's fetch never settles if the body fails or the request is aborted. */
function readText(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const rejectRead = (): void => reject(new Error('request was aborted before its body arrived'));
    if (signal.aborted) rejectRead();
    signal.addEventListener('abort', rejectRead);
    response.text().then(resolve, reject);
  });
}
