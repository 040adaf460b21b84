import {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  create as createAxios,
  isAxiosError,
} from 'axios';

import type { ApiTransport, SecureStorage } from '../types/services';
import {
  deleteTokens,
  loadTokens,
  saveTokens,
  type Tokens,
} from './tokenStorage';

const REQUEST_TIMEOUT_MS = 10_000;

interface Session {
  tokens: Tokens;
  /** Aborted when the session ends, so that no response reaches the next user's cache. */
  abortController: AbortController;
  pendingRefresh?: Promise<void>;
}

function isUnauthorized(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 401;
}

/** Sends every request to the API and owns the tokens, which never enter the Redux state. */
export class HttpClient {
  private readonly axios: AxiosInstance;
  private session: Session | null = null;

  constructor(
    transport: ApiTransport,
    private readonly secureStorage: SecureStorage,
    private readonly onSessionExpired: () => void,
  ) {
    this.axios = createAxios({
      baseURL: transport.baseUrl,
      adapter: transport.adapter,
      timeout: REQUEST_TIMEOUT_MS,
      allowAbsoluteUrls: false,
      transitional: { clarifyTimeoutError: true },
    });
  }

  /** Returns whether a stored session exists. */
  async restoreSession(): Promise<boolean> {
    const tokens = await loadTokens(this.secureStorage);
    this.session = tokens && { tokens, abortController: new AbortController() };
    return this.session !== null;
  }

  async startSession(tokens: Tokens): Promise<void> {
    await saveTokens(this.secureStorage, tokens);
    this.session = { tokens, abortController: new AbortController() };
  }

  /** Cancels the session's requests and deletes its tokens. revocationRequest is sent without waiting for it. */
  async endSession(revocationRequest?: AxiosRequestConfig): Promise<void> {
    const { session } = this;
    this.session = null;
    session?.abortController.abort();
    if (session && revocationRequest) {
      const detachedSession = {
        tokens: session.tokens,
        abortController: new AbortController(),
      };
      this.sendWithRefresh(detachedSession, revocationRequest).catch(
        () => undefined,
      );
    }
    await deleteTokens(this.secureStorage);
  }

  getAccessToken(): string | undefined {
    return this.session?.tokens.accessToken;
  }

  async refreshAccessToken(): Promise<void> {
    if (this.session) {
      await this.refreshTokens(this.session);
    }
  }

  sendRequest<Data = unknown>(
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<Data>> {
    return this.session
      ? this.sendWithRefresh(this.session, config)
      : this.axios.request<Data>(config);
  }

  private async sendWithRefresh<Data>(
    session: Session,
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<Data>> {
    const { accessToken } = session.tokens;
    try {
      return await this.sendWithToken(session, config, accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
      // Another request may have replaced the token while this one was pending.
      if (session.tokens.accessToken === accessToken) {
        await this.refreshTokens(session);
      }
      return this.sendWithToken(session, config, session.tokens.accessToken);
    }
  }

  private sendWithToken<Data>(
    session: Session,
    config: AxiosRequestConfig,
    token: string,
  ) {
    return this.axios.request<Data>({
      ...config,
      headers: { Authorization: `Bearer ${token}` },
      signal: session.abortController.signal,
    });
  }

  /** Concurrent callers share one request, because each refresh token is rotated on use. */
  private refreshTokens(session: Session): Promise<void> {
    session.pendingRefresh ??= this.rotateTokens(session).finally(() => {
      session.pendingRefresh = undefined;
    });
    return session.pendingRefresh;
  }

  private async rotateTokens(session: Session): Promise<void> {
    try {
      const request = { method: 'POST', url: '/auth/refresh' };
      session.tokens = (
        await this.sendWithToken<Tokens>(
          session,
          request,
          session.tokens.refreshToken,
        )
      ).data;
    } catch (error) {
      // Only a refusal ends the session. After a lost response, the same refresh token is sent again.
      if (isUnauthorized(error) && this.session === session) {
        this.onSessionExpired();
      }
      throw error;
    }
    if (this.session === session) {
      await saveTokens(this.secureStorage, session.tokens);
    }
  }
}
