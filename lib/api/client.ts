import { onlineManager } from '@tanstack/react-query';
import { type AxiosRequestConfig, create } from 'axios';

import { convertToApiError, createClientError } from '@/lib/api/api-error';
import type { TokenPair } from '@/lib/api/generated/api.schemas';
import { i18n } from '@/lib/i18n/i18n';
import { endSession, getTokens, storeTokens } from '@/lib/session/session-store';

const REQUEST_TIMEOUT_MS = 10_000;

const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // FastAPI reads an array as a repeated parameter, without brackets.
  paramsSerializer: { indexes: null },
});

let pendingRefresh: Promise<void> | null = null;

export function setApiBaseUrl(apiBaseUrl: string): void {
  httpClient.defaults.baseURL = apiBaseUrl;
}

export function buildRequestHeaders(): Record<string, string> {
  const tokens = getTokens();
  return {
    'Accept-Language': i18n.language,
    ...(tokens && { Authorization: `Bearer ${tokens.access_token}` }),
  };
}

async function requestNewTokens(tokens: TokenPair): Promise<void> {
  try {
    const { refresh_token } = tokens;
    const { data } = await httpClient.post<TokenPair>('/auth/refresh', { refresh_token });
    if (getTokens() === tokens) storeTokens(data);
  } catch (error) {
    const apiError = convertToApiError(error);
    // Only the server's refusal ends the session; a network failure does not.
    if (apiError.status === 401 && getTokens() === tokens) endSession();
    throw apiError;
  }
}

/** Replaces `rejectedTokens` unless that already happened. Concurrent callers share one request. */
export async function refreshSession(rejectedTokens: TokenPair): Promise<void> {
  if (getTokens() !== rejectedTokens) return;
  pendingRefresh ??= requestNewTokens(rejectedTokens).finally(() => (pendingRefresh = null));
  await pendingRefresh;
}

async function sendOnce<Body>(config: AxiosRequestConfig): Promise<Body> {
  try {
    const headers = Object.assign(buildRequestHeaders(), config.headers);
    return (await httpClient.request<Body>({ ...config, headers })).data;
  } catch (error) {
    throw convertToApiError(error);
  }
}

export function requireOnline(): void {
  if (!onlineManager.isOnline()) throw createClientError('offline');
}

/** Runs `request`. If it rejects with a `status` of 401, refreshes the session and runs it again. */
export async function runWithTokenRefresh<Result>(request: () => Promise<Result>): Promise<Result> {
  const tokens = getTokens();
  try {
    return await request();
  } catch (error) {
    const isUnauthorized = error instanceof Error && 'status' in error && error.status === 401;
    if (!tokens || !isUnauthorized) throw error;
    await refreshSession(tokens);
    // A request of one account is never retried as another.
    if (getTokens()?.account_id !== tokens.account_id) throw error;
    return request();
  }
}

/** Sends every request of the generated client. Rejects with an ApiError. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Body> {
  if (config.method !== 'GET') requireOnline();
  return runWithTokenRefresh(() => sendOnce<Body>({ ...config, ...options }));
}
