import moment, { type Moment } from 'moment';
import 'moment/locale/ru';
import 'moment/locale/uk';

import { getLocale, translate } from '@/lib/i18n';

import { getServerNowMs } from './server-clock';

// Importing a locale makes it the global one; formatters set theirs on each instance instead.
moment.locale('en');

/** An ISO timestamp, a `YYYY-MM-DD` date key, epoch milliseconds or a Date. */
export type DateInput = string | number | Date;

function localize(date: DateInput): Moment {
  return moment(date).locale(getLocale());
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function getYearToken(date: DateInput): string {
  return moment(date).isSame(getServerNowMs(), 'year') ? '' : ' YYYY';
}

/** Formats `date` with a moment `pattern`, in the current language and with a capital letter. */
export function formatPattern(date: DateInput, pattern: string): string {
  return capitalize(localize(date).format(pattern));
}

export function formatTime(date: DateInput): string {
  return moment(date).format('HH:mm');
}

export function formatTimeRange(start: DateInput, end: DateInput): string {
  return `${formatTime(start)} – ${formatTime(end)}`;
}

/** "11 January"; the year is added when it is not the current one. */
export function formatDate(date: DateInput): string {
  return formatPattern(date, `D MMMM${getYearToken(date)}`);
}

/** "Fri, 8 January". */
export function formatWeekdayDate(date: DateInput): string {
  return `${formatPattern(date, 'ddd')}, ${formatDate(date)}`;
}

/** "December"; the year is added when it is not the current one. */
export function formatMonth(date: DateInput): string {
  return formatPattern(date, `MMMM${getYearToken(date)}`);
}

/** "Today", "Tomorrow" or "Yesterday"; undefined for any other day. */
export function formatRelativeDay(date: DateInput): string | undefined {
  const dayOffset = moment(toDateKey(date)).diff(toDateKey(getServerNowMs()), 'days');
  if (dayOffset === 0) return translate('common.today');
  if (dayOffset === 1) return translate('common.tomorrow');
  if (dayOffset === -1) return translate('common.yesterday');
  return undefined;
}

/** "Today" or "Fri, 8 January". */
export function formatDay(date: DateInput): string {
  return formatRelativeDay(date) ?? formatWeekdayDate(date);
}

/** "Today, 13:00". */
export function formatDayTime(date: DateInput): string {
  return `${formatDay(date)}, ${formatTime(date)}`;
}

/** "2 minutes ago". */
export function formatTimeAgo(date: DateInput): string {
  return localize(date).from(Math.max(getServerNowMs(), moment(date).valueOf()));
}

/** "4:07" or "1:04:07". */
export function formatDuration(durationSec: number): string {
  const wholeSec = Math.max(0, Math.floor(durationSec));
  return moment.utc(wholeSec * 1000).format(wholeSec >= 3600 ? 'H:mm:ss' : 'm:ss');
}

/** Returns the local day of `date` as `YYYY-MM-DD`. */
export function toDateKey(date: DateInput): string {
  return moment(date).format('YYYY-MM-DD');
}

/** Returns the ISO timestamp of the local `time` (`HH:mm`) on the day `dateKey`. */
export function combineDateAndTime(dateKey: string, time: string): string {
  return moment(`${dateKey}T${time}`).toISOString();
}
