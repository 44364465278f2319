import createClient, { type Client } from 'openapi-fetch';
import type { Services, Tokens } from '../services';
import { getErrorCode, HttpError } from './errors';
import type { paths } from './schema.gen';
import { Transport, type HttpRequest } from './transport';

type HttpClient = Client<paths>;

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export type ApiCall<Data> = (http: HttpClient) => Promise<ApiResult<Data>>;

interface ApiListener {
  onReachabilityChanged(isReachable: boolean): void;
  onAuthExpired(): void;
  onAccountDeleted(): void;
}

/** The typed HTTP client. It adds the access token, and refreshes it once on a 401. */
export class ApiClient {
  private readonly transport: Transport;
  private readonly publicHttp: HttpClient;
  private readonly http: HttpClient;
  private tokens: Tokens | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly services: Pick<Services, 'apiUrl' | 'fetch' | 'tokenStore'>,
    private readonly listener: ApiListener,
  ) {
    this.transport = new Transport(services.fetch, listener.onReachabilityChanged);
    this.publicHttp = createClient<paths>({
      baseUrl: services.apiUrl,
      fetch: async (request) => this.transport.send(await readRequest(request)),
    });
    this.http = createClient<paths>({
      baseUrl: services.apiUrl,
      fetch: (request) => this.sendWithToken(request),
    });
  }

  /** Resolves with the response body. Rejects with HttpError or NetworkError. */
  async request<Data>(call: ApiCall<Data>): Promise<Data> {
    try {
      return unwrapResult(await call(this.http));
    } catch (error) {
      if (getErrorCode(error) === 'account_deleted') this.listener.onAccountDeleted();
      throw error;
    }
  }

  async requestWithoutToken<Data>(call: ApiCall<Data>): Promise<Data> {
    return unwrapResult(await call(this.publicHttp));
  }

  /** Media and certificate URLs are relative to the address of the API. */
  resolveUrl(path: string): string {
    return this.services.apiUrl + path;
  }

  async getTokens(): Promise<Tokens | null> {
    this.tokens ??= await this.services.tokenStore.read();
    return this.tokens;
  }

  async setTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
    await this.services.tokenStore.write({ accessToken, refreshToken });
    this.tokens = { accessToken, refreshToken };
  }

  async clearTokens(): Promise<void> {
    await this.services.tokenStore.clear();
    this.tokens = null;
  }

  cancelRequests(): void {
    this.transport.cancelRequests();
  }

  private async sendWithToken(request: Request): Promise<Response> {
    const httpRequest = await readRequest(request);
    const tokens = await this.getTokens();
    const response = await this.transport.send({
      ...httpRequest,
      accessToken: tokens?.accessToken,
    });
    if (response.status !== 401) return response;
    if (!tokens) {
      this.listener.onAuthExpired();
      return response;
    }

    // Concurrent requests share one refresh, because it rotates the refresh token.
    if (tokens.accessToken === this.tokens?.accessToken) {
      this.pendingRefresh ??= this.refreshTokens(tokens).finally(() => {
        this.pendingRefresh = null;
      });
      await this.pendingRefresh;
    }
    const accessToken = this.tokens?.accessToken;
    const secondResponse = await this.transport.send({ ...httpRequest, accessToken });
    if (secondResponse.status === 401) this.listener.onAuthExpired();
    return secondResponse;
  }

  /** Only the server's own refusal ends the session: a network failure or a 5xx does not. */
  private async refreshTokens({ refreshToken }: Tokens): Promise<void> {
    try {
      const tokens = await this.requestWithoutToken((http) =>
        http.POST('/auth/refresh', { body: { refreshToken } }),
      );
      await this.setTokens(tokens);
    } catch (error) {
      if (getErrorCode(error) === 'unauthorized') this.listener.onAuthExpired();
      throw error;
    }
  }
}

async function readRequest(request: Request): Promise<HttpRequest> {
  const { url, method, signal } = request;
  return { url, method, signal, body: (await request.text()) || undefined };
}

function unwrapResult<Data>({ data, error, response }: ApiResult<Data>): Data {
  if (!response.ok) throw new HttpError(response, error);
  return data as Data;
}
