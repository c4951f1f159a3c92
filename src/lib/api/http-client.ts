import { AxiosError, create, type InternalAxiosRequestConfig, isAxiosError } from 'axios';

import { isOnline } from '@/lib/network';
import { clearSession, saveSession, useSession } from '@/lib/session/session-store';

import { ApiError, hasErrorCode, type Schema } from './api-error';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Operations that take no bearer token, so their 401 must not start a refresh. */
const PUBLIC_PATH_PATTERN = /^\/(auth\/|health$|consultations\/(redeem|invitation)$)/;

type RetriableConfig = InternalAxiosRequestConfig & { isRetry?: boolean };

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

let pendingRefresh: Promise<string> | undefined;

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl.replace(/\/+$/, '');
}

/** Prefixes a server-relative `url` with the API address; an absolute `url` is unchanged. */
export function resolveApiUrl(url: string): string {
  return httpClient.getUri({ url });
}

/** Returns the guest's or the user's bearer token. After a restart it is fetched first. */
export async function getAccessToken(): Promise<string> {
  const { guest, accessToken } = useSession.getState();
  return guest?.accessToken ?? accessToken ?? refreshAccessToken();
}

/**
 * Renews the user's tokens; concurrent callers share one request. The session ends only when the
 * server rejects the refresh token: a network failure or a 5xx keeps it.
 */
export function refreshAccessToken(): Promise<string> {
  pendingRefresh ??= rotateTokens().finally(() => {
    pendingRefresh = undefined;
  });
  return pendingRefresh;
}

async function rotateTokens(): Promise<string> {
  const { refreshToken } = useSession.getState();
  if (!refreshToken) throw new ApiError('unauthenticated', 'the session has no refreshToken');
  const isCurrentSession = (): boolean => useSession.getState().refreshToken === refreshToken;

  try {
    const { data } = await httpClient.post<Schema<'Session'>>('/auth/refresh', { refreshToken });
    if (!isCurrentSession()) throw new ApiError('unauthenticated', 'signed out during the refresh');
    await saveSession(data);
    return data.accessToken;
  } catch (error) {
    if (isTokenRejection(error) && isCurrentSession()) await clearSession({ hasExpired: true });
    throw error;
  }
}

export function isTokenRejection(error: unknown): boolean {
  return hasErrorCode(error) && ['unauthenticated', 'session_expired'].includes(error.code);
}

function toApiError(error: AxiosError): ApiError {
  const body = error.response?.data;
  if (hasErrorCode(body)) return new ApiError(body.code, body.message);
  // A reply without the Error shape comes from a proxy or a captive portal.
  if (error.response) return new ApiError('unavailable', error.message);
  const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
  return new ApiError(isTimeout ? 'timeout' : 'network', error.message);
}

function requiresToken(config: InternalAxiosRequestConfig): boolean {
  return !PUBLIC_PATH_PATTERN.test(config.url ?? '');
}

httpClient.interceptors.request.use(async (config) => {
  if (!isOnline()) throw new ApiError('offline');
  if (requiresToken(config)) config.headers.Authorization = `Bearer ${await getAccessToken()}`;
  return config;
});

httpClient.interceptors.response.use(undefined, async (error: unknown) => {
  if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) throw error;

  const config: RetriableConfig | undefined = error.config;
  if (error.response?.status !== 401 || !config || !requiresToken(config)) throw toApiError(error);
  // A guest's token cannot be renewed: the link was redeemed again or replaced.
  if (useSession.getState().guest)
    throw new ApiError('link_invalid', 'the guest session is revoked');
  if (config.isRetry) throw toApiError(error);

  await refreshAccessToken();
  const retryConfig: RetriableConfig = { ...config, isRetry: true };
  return httpClient.request(retryConfig);
});
