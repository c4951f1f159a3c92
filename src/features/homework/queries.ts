import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, getErrorCode, queryClient, type Schema } from '@/lib/api';

export type Homework = Schema<'Homework'>;
export type HomeworkSummary = Schema<'HomeworkSummary'>;
export type HomeworkStudent = Schema<'HomeworkStudent'>;
export type Submission = Schema<'Submission'>;
export type FileRef = Schema<'FileRef'>;

const LIST_KEY = ['homework-list'];

function getHomeworkKey(id: string): string[] {
  return ['homework', id];
}

/** An item whose deadline passes between two requests moves, so it can be on two pages. */
function flattenPages({ pages }: InfiniteData<Schema<'HomeworkPage'>>): HomeworkSummary[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function useHomeworkList(lessonId?: string): UseInfiniteQueryResult<HomeworkSummary[]> {
  return useInfiniteQuery({
    queryKey: [...LIST_KEY, { lessonId }],
    queryFn: ({ pageParam, signal }) =>
      api.get('/homework', { query: { cursor: pageParam, lessonId }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

function requestHomework(id: string, signal: AbortSignal): Promise<Homework> {
  return api.get('/homework/{id}', { path: { id }, signal });
}

export function useHomework(id: string): UseQueryResult<Homework> {
  return useQuery({
    queryKey: getHomeworkKey(id),
    queryFn: ({ signal }) => requestHomework(id, signal),
  });
}

/** Loads the homework into the cache that `useHomework` and `getOwnSubmission` read. */
export function fetchHomework(id: string): Promise<Homework> {
  return queryClient.fetchQuery({
    queryKey: getHomeworkKey(id),
    queryFn: ({ signal }) => requestHomework(id, signal),
  });
}

/** Whether the homework or submission was deleted, or the user may no longer see it. */
export function isUnavailableError(error: unknown): boolean {
  return ['not_found', 'forbidden'].includes(getErrorCode(error));
}

export function useHomeworkStudents(id: string): UseQueryResult<HomeworkStudent[]> {
  return useQuery({
    queryKey: [...getHomeworkKey(id), 'students'],
    queryFn: async ({ signal }) =>
      (await api.get('/homework/{id}/students', { path: { id }, signal })).students,
  });
}

/** Never cached, so that a review starts from the latest version. */
export function useSubmission(id: string): UseQueryResult<Submission> {
  return useQuery({
    queryKey: ['submission', id],
    queryFn: ({ signal }) => api.get('/submissions/{id}', { path: { id }, signal }),
    gcTime: 0,
    meta: { persist: false },
  });
}

export function refreshLists(): void {
  void queryClient.invalidateQueries({ queryKey: LIST_KEY });
}

export function refreshHomework(id: string): void {
  refreshLists();
  void queryClient.invalidateQueries({ queryKey: getHomeworkKey(id) });
  void queryClient.invalidateQueries({ queryKey: ['submission'] });
}

export function storeHomework(homework: Homework): void {
  queryClient.setQueryData(getHomeworkKey(homework.id), homework);
  refreshLists();
}

export function getOwnSubmission(homeworkId: string): Submission | undefined {
  return queryClient.getQueryData<Homework>(getHomeworkKey(homeworkId))?.submission;
}

export function storeOwnSubmission(submission: Submission): void {
  const queryKey = getHomeworkKey(submission.homeworkId);
  const cached = queryClient.getQueryData<Homework>(queryKey);
  if (cached) queryClient.setQueryData<Homework>(queryKey, { ...cached, submission });

  // A draft is saved at every pause in typing, and most saves change nothing that a list shows.
  const previous = cached?.submission;
  const isListAffected =
    previous?.version !== submission.version ||
    Boolean(previous.draft) !== Boolean(submission.draft);
  if (isListAffected) refreshLists();
}
