export { ApiError, type ApiErrorCode, getErrorCode, type Schema } from './api-error';
export { getAccessToken, httpClient, resolveApiUrl } from './http-client';
export { queryClient } from './query-client';
export { api } from './typed-client';
export { usePullToRefresh } from './use-pull-to-refresh';
