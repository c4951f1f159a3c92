import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { getErrorCode } from './api-error';

const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Requests fail at once while offline instead of pausing, so a screen can say why it is empty.
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 10_000,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failureCount, error) => failureCount < 1 && getErrorCode(error) === 'network',
    },
    mutations: { networkMode: 'always' },
  },
});

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'query-cache' });

/**
 * Restores and keeps saving the cache of `userId`; another user's stored cache is discarded.
 * The returned function stops saving and erases the cache from memory and storage.
 */
export function persistQueries(userId: string): () => void {
  const [unsubscribe] = persistQueryClient({
    queryClient,
    persister,
    buster: userId,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      // A failed refetch keeps its data, which the default filter would drop.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.persist !== false,
    },
  });
  return () => {
    // Clearing first makes the last throttled write an empty cache.
    queryClient.clear();
    unsubscribe();
    void persister.removeClient();
  };
}
