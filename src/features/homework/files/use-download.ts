import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useAdapters } from '@/lib/adapters';

import type { FileRef } from '../queries';
import { downloadFile } from './transfer';

interface Download {
  uri: string | null;
  /** Defined while the transfer runs. */
  progress?: number;
  error: Error | null;
  /** Resolves with the local URI, or with null after a failure that `error` then holds. */
  start: () => Promise<string | null>;
}

/** Downloads `file` on request, or at once if `isAutomatic`. Unmounting aborts the transfer. */
export function useDownload(file: FileRef, isAutomatic: boolean): Download {
  const { files } = useAdapters();
  const [progress, setProgress] = useState(0);
  const [cachedUri] = useState(() => files.findDownload(file));
  const query = useQuery({
    queryKey: ['download', file.id],
    queryFn: ({ signal }) =>
      files.findDownload(file) ?? downloadFile(files, file, { signal, onProgress: setProgress }),
    enabled: isAutomatic && !cachedUri,
    gcTime: 0,
    meta: { persist: false },
  });

  async function start(): Promise<string | null> {
    const { data, isError } = await query.refetch({ cancelRefetch: false });
    return isError ? null : (data ?? null);
  }

  const uri = query.data ?? cachedUri;
  return {
    uri,
    progress: query.isFetching && !uri ? progress : undefined,
    error: query.isFetching ? null : query.error,
    start,
  };
}
