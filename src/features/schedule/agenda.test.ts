import type { Schema } from '@/lib/api';
import { combineDateAndTime } from '@/lib/time';
import { buildLesson } from '@/testing';

import { buildAgenda } from './agenda';
import { getPhase, type ScheduleEntry } from './schedule-entry';

const MONDAY = '2030-01-14';
const TUESDAY = '2030-01-15';

function toMs(dateKey: string, time: string) {
  return Date.parse(combineDateAndTime(dateKey, time));
}

function buildEntry(
  dateKey: string,
  time: string,
  status: Schema<'LessonStatus'> = 'scheduled',
): ScheduleEntry {
  const startsAt = combineDateAndTime(dateKey, time);
  const endsAt = new Date(Date.parse(startsAt) + 45 * 60_000).toISOString();
  return { ...buildLesson({ id: time, startsAt, endsAt, status }), kind: 'lesson' };
}

function summarizeAgenda(entries: ScheduleEntry[], dateKey: string, time: string) {
  return buildAgenda(entries, dateKey, toMs(dateKey, time)).map(({ key, data }) => [
    key,
    ...data.map((entry) => entry.id),
  ]);
}

test.each([
  ['08:44:59', 'upcoming'],
  ['08:45', 'joinable'],
  ['09:44:59', 'joinable'],
  ['09:45', 'notHeld'],
])('at %s a lesson scheduled for 09:00 is %s', (time, expected) => {
  expect(getPhase(buildEntry(MONDAY, '09:00'), toMs(MONDAY, time))).toBe(expected);
});

test('groups lessons by local day', () => {
  const entries = [buildEntry(MONDAY, '23:30'), buildEntry(TUESDAY, '00:30')];

  expect(summarizeAgenda(entries, MONDAY, '08:00')).toEqual([
    [MONDAY, '23:30'],
    [TUESDAY, '00:30'],
  ]);
});

test('lists finished lessons after those still to come', () => {
  const entries = [buildEntry(MONDAY, '09:00', 'ended'), buildEntry(MONDAY, '11:00')];

  expect(summarizeAgenda(entries, MONDAY, '10:00')).toEqual([
    [MONDAY, '11:00'],
    ['earlier', '09:00'],
  ]);
});

test('puts the live lesson first', () => {
  const entries = [buildEntry(MONDAY, '09:00'), buildEntry(MONDAY, '09:30', 'live')];

  expect(summarizeAgenda(entries, MONDAY, '09:31')).toEqual([[MONDAY, '09:30', '09:00']]);
});

test('keeps a lesson that runs past midnight under today', () => {
  const entries = [buildEntry(MONDAY, '23:45', 'live')];

  expect(summarizeAgenda(entries, TUESDAY, '00:10')).toEqual([[TUESDAY, '23:45']]);
});
