import { errorResponseSchema, type Tokens } from '@tracker/domain';
import { Mutex } from 'async-mutex';

import type { Keychain } from '../client-services.ts';
import {
  findResponseBody,
  hasHttpStatus,
  type HttpClient,
  type HttpRequest,
  type HttpResponse,
} from '../http/http-client.ts';
import type { AuthApi } from './auth-api.ts';
import { loadTokens, saveTokens } from './token-storage.ts';

export type SessionEndReason = 'session_expired' | 'account_deleted';

interface AuthenticatedClientOptions {
  httpClient: HttpClient;
  authApi: AuthApi;
  keychain: Keychain;
  onSessionEnded(reason: SessionEndReason): void;
}

/** The 410 of a proxy has another body. */
function isAccountGone(error: unknown): boolean {
  return hasHttpStatus(error, 410) && findResponseBody(error.response, errorResponseSchema) !== null;
}

/** Adds the access token to each request. On a 401 it refreshes the token and retries once. */
export class AuthenticatedClient implements HttpClient {
  private readonly options: AuthenticatedClientOptions;
  private readonly refreshMutex = new Mutex();
  private tokens: Tokens | null = null;
  private isClosed = false;

  constructor(options: AuthenticatedClientOptions) {
    this.options = options;
  }

  async sendRequest(request: HttpRequest): Promise<HttpResponse> {
    try {
      return await this.sendWithRefresh(request);
    } catch (error) {
      if (isAccountGone(error) && !this.isClosed) this.options.onSessionEnded('account_deleted');
      throw error;
    }
  }

  /** After this the keychain may belong to another account, so a request in flight must not read or write it. */
  close(): void {
    this.isClosed = true;
  }

  private assertOpen(): void {
    if (this.isClosed) throw new Error('the session is closed');
  }

  private async sendWithRefresh(request: HttpRequest): Promise<HttpResponse> {
    const tokens = await this.getTokens();
    try {
      return await this.sendWithToken(request, tokens);
    } catch (error) {
      if (!hasHttpStatus(error, 401)) throw error;
      await this.refreshMutex.runExclusive(() => this.refreshTokens(tokens));
      return this.sendWithToken(request, await this.getTokens());
    }
  }

  private sendWithToken(request: HttpRequest, { accessToken }: Tokens): Promise<HttpResponse> {
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    return this.options.httpClient.sendRequest({ ...request, headers });
  }

  private async getTokens(): Promise<Tokens> {
    const storedTokens = this.tokens ?? (await loadTokens(this.options.keychain));
    this.assertOpen();
    this.tokens ??= storedTokens;
    if (!this.tokens) throw new Error('the keychain holds no tokens');
    return this.tokens;
  }

  private async refreshTokens(refusedTokens: Tokens): Promise<void> {
    // A concurrent request has refreshed them already.
    if (this.tokens !== refusedTokens) return;

    try {
      const tokens = await this.options.authApi.refresh(refusedTokens.refreshToken);
      this.assertOpen();
      // Stored before use: using a refresh token invalidates its predecessor, which a restart would otherwise load.
      await saveTokens(this.options.keychain, tokens);
      this.tokens = tokens;
    } catch (error) {
      if (hasHttpStatus(error, 401) && !this.isClosed) this.options.onSessionEnded('session_expired');
      throw error;
    }
  }
}
