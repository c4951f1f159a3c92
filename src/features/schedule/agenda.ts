import moment from 'moment';

import { toDateKey } from '@/lib/time';

import { getPhase, isActive, MINUTE_MS, type ScheduleEntry } from './schedule-entry';

const AGENDA_DAY_COUNT = 7;
const IMMINENT_MS = 60 * MINUTE_MS;

export interface AgendaSection {
  /** A date key, or `earlier` for today's finished entries. */
  key: string;
  data: ScheduleEntry[];
}

export function addDays(dateKey: string, dayCount: number): string {
  return toDateKey(moment(dateKey).add(dayCount, 'days').valueOf());
}

/** Returns the Monday of the week of `dateKey`. */
export function getWeekStart(dateKey: string): string {
  return toDateKey(moment(dateKey).startOf('isoWeek').valueOf());
}

/** Whether `entry` starts today or, just before midnight, within the hour. */
export function startsSoon(entry: ScheduleEntry, nowMs: number): boolean {
  const isToday = toDateKey(entry.startsAt) === toDateKey(nowMs);
  return isToday || Date.parse(entry.startsAt) - nowMs <= IMMINENT_MS;
}

/** Returns the live entry, else the next one if it starts soon. `entries` are in start order. */
export function findLeadingEntry(
  entries: ScheduleEntry[],
  nowMs: number,
): ScheduleEntry | undefined {
  return (
    entries.findLast((entry) => entry.status === 'live') ??
    entries.find((entry) => isActive(getPhase(entry, nowMs)) && startsSoon(entry, nowMs))
  );
}

/**
 * Groups the week that begins on `firstDayKey` by local day. The first section is always that day.
 * For today, the leading entry comes first and finished entries move to their own section.
 */
export function buildAgenda(
  entries: ScheduleEntry[],
  firstDayKey: string,
  nowMs: number,
): AgendaSection[] {
  const todayKey = toDateKey(nowMs);
  const leadingEntry = findLeadingEntry(entries, nowMs);

  function getSectionKey(entry: ScheduleEntry): string {
    const dayKey = toDateKey(entry.startsAt);
    if (firstDayKey !== todayKey || dayKey > todayKey) return dayKey;
    // An entry that runs past midnight stays in view.
    if (isActive(getPhase(entry, nowMs))) return todayKey;
    const isFinished = entry.status === 'ended' || Date.parse(entry.endsAt) <= nowMs;
    return dayKey === todayKey && isFinished ? 'earlier' : dayKey;
  }

  const sections = new Map<string, ScheduleEntry[]>([
    [firstDayKey, []],
    ['earlier', []],
  ]);
  for (let dayOffset = 1; dayOffset < AGENDA_DAY_COUNT; dayOffset++) {
    sections.set(addDays(firstDayKey, dayOffset), []);
  }
  for (const entry of entries) {
    const section = sections.get(getSectionKey(entry));
    if (entry === leadingEntry) section?.unshift(entry);
    else section?.push(entry);
  }
  return [...sections]
    .map(([key, data]) => ({ key, data }))
    .filter(({ key, data }) => key === firstDayKey || data.length > 0);
}
