import { number, object, string } from 'yup';

import { combineDateAndTime, formatTime, getServerNowMs, toDateKey } from '@/lib/time';
import { toMessage } from '@/lib/validation';

import { MINUTE_MS } from '../schedule-entry';
import { getSelectedDay } from '../selected-day';

const START_STEP_MS = 15 * MINUTE_MS;

export interface Timing {
  /** `YYYY-MM-DD` in local time. */
  dateKey: string;
  /** `HH:mm` in local time. */
  time: string;
  durationMinutes: number;
}

export function toInterval({ dateKey, time, durationMinutes }: Timing): {
  startsAt: string;
  endsAt: string;
} {
  const startsAt = combineDateAndTime(dateKey, time);
  const endsAt = new Date(Date.parse(startsAt) + durationMinutes * MINUTE_MS).toISOString();
  return { startsAt, endsAt };
}

export function toTiming({ startsAt, endsAt }: { startsAt: string; endsAt: string }): Timing {
  return {
    dateKey: toDateKey(startsAt),
    time: formatTime(startsAt),
    durationMinutes: Math.round((Date.parse(endsAt) - Date.parse(startsAt)) / MINUTE_MS),
  };
}

/** Suggests 09:00 on the future day selected in Schedule, else the next quarter of an hour. */
export function suggestTiming(durationMinutes: number): Timing {
  const startMs = Math.ceil(getServerNowMs() / START_STEP_MS) * START_STEP_MS;
  const selectedKey = getSelectedDay();
  if (selectedKey > toDateKey(startMs)) {
    return { dateKey: selectedKey, time: '09:00', durationMinutes };
  }
  return { dateKey: toDateKey(startMs), time: formatTime(startMs), durationMinutes };
}

export const timingSchema = object({
  dateKey: string().required(),
  time: string().required(),
  durationMinutes: number().required(),
}).test(
  'future',
  toMessage('schedule.form.inPast'),
  (timing) => Date.parse(toInterval(timing).endsAt) > getServerNowMs(),
);
