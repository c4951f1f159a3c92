import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, queryClient, type Schema } from '@/lib/api';
import { useIsConnected, useServerEvent } from '@/lib/realtime';
import { useCurrentUser } from '@/lib/session';
import { combineDateAndTime, getServerNowMs, toDateKey } from '@/lib/time';

import { addDays, getWeekStart } from './agenda';
import type { ScheduleEntry } from './schedule-entry';

type ScheduleQuery = Pick<UseQueryResult<ScheduleEntry[]>, 'data' | 'error' | 'refetch'>;

const SCHEDULE_KEY = 'schedule';
const DISCONNECTED_POLL_MS = 30_000;

export function invalidateSchedule(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [SCHEDULE_KEY] });
}

/** Applies an event's fields to the cached entry of its room. */
function patchEntry(changes: Schema<'LessonStatusEvent'> | Schema<'AttendanceEvent'>): void {
  queryClient.setQueriesData<ScheduleEntry[]>({ queryKey: [SCHEDULE_KEY] }, (entries) =>
    entries?.map((entry) => (entry.roomId === changes.roomId ? { ...entry, ...changes } : entry)),
  );
}

/** Fetches two weeks, for an agenda that starts on Sunday, and the day before, for overnight entries. */
async function fetchEntries(
  weekStartKey: string,
  role: Schema<'Role'>,
  signal: AbortSignal,
): Promise<ScheduleEntry[]> {
  const query = {
    from: combineDateAndTime(addDays(weekStartKey, -1), '00:00'),
    to: combineDateAndTime(addDays(weekStartKey, 14), '00:00'),
  };
  const [{ lessons }, { consultations }] = await Promise.all([
    api.get('/lessons', { query, signal }),
    role === 'student' ? { consultations: [] } : api.get('/consultations', { query, signal }),
  ]);
  return [
    ...lessons.map((lesson) => ({ ...lesson, kind: 'lesson' as const })),
    ...consultations.map((consultation) => ({ ...consultation, kind: 'consultation' as const })),
  ].sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
}

/** Returns the user's lessons and consultations around a week, in start order and kept current. */
export function useSchedule(weekStartKey: string): ScheduleQuery {
  const { role } = useCurrentUser();
  const isConnected = useIsConnected();

  useServerEvent('lesson:attendance', patchEntry);
  useServerEvent('schedule:changed', invalidateSchedule);
  useServerEvent('lesson:status', (event) => {
    patchEntry(event);
    // A response that is still in flight would restore the old status.
    void invalidateSchedule();
  });

  const query = useQuery({
    queryKey: [SCHEDULE_KEY, weekStartKey],
    queryFn: ({ signal }) => fetchEntries(weekStartKey, role, signal),
    refetchInterval: isConnected ? false : DISCONNECTED_POLL_MS,
  });

  // Last week's response covers this week too, which helps a phone that is offline on Monday.
  const isCurrentWeek = weekStartKey === getWeekStart(toDateKey(getServerNowMs()));
  const needsFallback = isCurrentWeek && query.isError && query.data === undefined;
  const data = needsFallback
    ? queryClient.getQueryData<ScheduleEntry[]>([SCHEDULE_KEY, addDays(weekStartKey, -7)])
    : query.data;
  return { data, error: query.error, refetch: query.refetch };
}
