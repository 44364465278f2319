import type { Problem, ProblemCode } from '../domain/types';

/** No response arrived: there is no connection, or the request timed out or was cancelled. */
export class NetworkError extends Error {}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export class HttpError extends Error {
  /** Absent if the body is not our problem document, as with the error page of a proxy. */
  readonly problem?: Problem;
  readonly status: number;
  readonly retryAfterMs: number;

  constructor(response: Response, body: unknown) {
    const problem = isProblem(body) ? body : undefined;
    super(`request failed with status ${response.status}, code ${problem?.code ?? 'none'}`);
    this.problem = problem;
    this.status = response.status;
    this.retryAfterMs = (Number(response.headers.get('Retry-After')) || 0) * 1000;
  }
}

/** A key of the `errors` translations. */
export type ErrorCode = ProblemCode | 'network' | 'unknown';

function isProblem(body: unknown): body is Problem {
  return typeof body === 'object' && body !== null && 'code' in body && 'status' in body;
}

/** The problem with which the server permanently rejected a request, if `error` is such a refusal. */
export function getRefusal(error: unknown): Problem | undefined {
  if (!(error instanceof HttpError)) return undefined;
  const isRetryable = error.status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(error.status);
  return isRetryable ? undefined : error.problem;
}

export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof NetworkError) return 'network';
  if (error instanceof HttpError) return error.problem?.code ?? 'unavailable';
  return 'unknown';
}
