import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, queryClient, type Schema } from '@/lib/api';
import { useServerEvent } from '@/lib/realtime';

type RecordingPages = InfiniteData<Schema<'RecordingList'>>;

const LISTS_KEY = ['recordings', 'list'];

/** Lists the viewer's recordings, or those of one lesson, and follows status changes. */
export function useRecordingList(lessonId?: string): UseInfiniteQueryResult<Schema<'Recording'>[]> {
  const query = useInfiniteQuery({
    queryKey: [...LISTS_KEY, lessonId],
    queryFn: ({ pageParam, signal }) =>
      api.get('/recordings', { query: { cursor: pageParam || undefined, lessonId }, signal }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: selectRecordings,
  });
  useServerEvent('recordings:changed', () => void query.refetch());
  return query;
}

function selectRecordings({ pages }: RecordingPages): Schema<'Recording'>[] {
  return pages.flatMap((page) => page.recordings);
}

/** Never cached between visits: the playback URL expires and the position changes elsewhere. */
export function useRecordingDetail(id: string): UseQueryResult<Schema<'RecordingDetail'>> {
  const query = useQuery({
    queryKey: ['recordings', 'detail', id],
    queryFn: ({ signal }) => api.get('/recordings/{id}', { path: { id }, signal }),
    gcTime: 0,
    meta: { persist: false },
  });
  useServerEvent('recordings:changed', () => {
    if (query.data?.recording.status !== 'ready') void query.refetch();
  });
  return query;
}

export function useRecordingBoard(id: string): UseQueryResult<Schema<'RecordingBoard'>> {
  return useQuery({
    queryKey: ['recordings', 'board', id],
    queryFn: ({ signal }) => api.get('/recordings/{id}/board', { path: { id }, signal }),
    staleTime: Infinity,
    gcTime: 60_000,
    meta: { persist: false },
  });
}

/** Shows `positionSec` in the lists at once and stores it on the server. */
export async function saveProgress(id: string, positionSec: number): Promise<void> {
  queryClient.setQueriesData<RecordingPages>(
    { queryKey: LISTS_KEY },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          recordings: page.recordings.map((recording) =>
            recording.id === id ? { ...recording, positionSec } : recording,
          ),
        })),
      },
  );
  await api.put('/recordings/{id}/progress', { path: { id }, body: { positionSec } });
}
