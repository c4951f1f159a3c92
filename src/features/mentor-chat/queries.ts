import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, queryClient, type Schema } from '@/lib/api';

export type Thread = Schema<'MentorThread'>;
export type Message = Schema<'ChatMessage'>;
type MessagePages = InfiniteData<Schema<'ChatPage'>>;

const THREADS_KEY = ['mentor-threads'];

function getMessagesKey(threadId: string): string[] {
  return ['mentor-messages', threadId];
}

export function useThreads(): UseQueryResult<Thread[]> {
  return useQuery({
    queryKey: THREADS_KEY,
    queryFn: async ({ signal }) => (await api.get('/mentor-threads', { signal })).threads,
  });
}

export function refreshThreads(): void {
  void queryClient.invalidateQueries({ queryKey: THREADS_KEY });
}

function flattenPages({ pages }: MessagePages): Message[] {
  return [...pages].reverse().flatMap((page) => page.messages);
}

/** `data` is oldest first. The next page is the earlier one. */
export function useMessages(threadId: string): UseInfiniteQueryResult<Message[]> {
  return useInfiniteQuery({
    queryKey: getMessagesKey(threadId),
    queryFn: ({ pageParam, signal }) =>
      api.get('/mentor-threads/{id}/messages', {
        path: { id: threadId },
        query: { beforeSequence: pageParam },
        signal,
      }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => (page.hasEarlier ? page.messages[0].sequence : undefined),
    select: flattenPages,
    // storeMessage marks the data as fresh even if earlier events were missed.
    refetchOnMount: 'always',
  });
}

function insertMessage(cached: MessagePages, message: Message): MessagePages {
  if (flattenPages(cached).some(({ id }) => id === message.id)) return cached;
  const [latest, ...earlier] = cached.pages;
  const messages = [...latest.messages, message].sort((a, b) => a.sequence - b.sequence);
  return { ...cached, pages: [{ ...latest, messages }, ...earlier] };
}

/** Adds a message from an event or a reply to the cache. Adding it twice changes nothing. */
export function storeMessage(message: Message): void {
  const queryKey = getMessagesKey(message.threadId);
  const state = queryClient.getQueryState(queryKey);
  queryClient.setQueryData<MessagePages>(
    queryKey,
    (cached) => cached && insertMessage(cached, message),
  );
  // A request that is in flight may predate the message, and its reply would overwrite it.
  if (state?.fetchStatus === 'fetching' || state?.status === 'error') {
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }
  refreshThreads();
}
