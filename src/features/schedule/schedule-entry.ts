import type { Schema } from '@/lib/api';
import { translate } from '@/lib/i18n';

export const MINUTE_MS = 60_000;
const LESSON_JOIN_LEAD_MS = 15 * MINUTE_MS;

export type LessonEntry = Schema<'Lesson'> & { kind: 'lesson' };
export type ConsultationEntry = Schema<'Consultation'> & { kind: 'consultation' };
export type ScheduleEntry = LessonEntry | ConsultationEntry;

/** The stored status, with `scheduled` divided by the join window. */
export type EntryPhase = 'upcoming' | 'joinable' | 'notHeld' | 'live' | 'ended' | 'cancelled';

export function getJoinWindow(entry: ScheduleEntry): { opensAtMs: number; closesAtMs: number } {
  if (entry.kind === 'consultation') {
    return { opensAtMs: Date.parse(entry.opensAt), closesAtMs: Date.parse(entry.expiresAt) };
  }
  return {
    opensAtMs: Date.parse(entry.startsAt) - LESSON_JOIN_LEAD_MS,
    closesAtMs: Date.parse(entry.endsAt),
  };
}

export function getPhase(entry: ScheduleEntry, nowMs: number): EntryPhase {
  if (entry.status !== 'scheduled') return entry.status;
  const { opensAtMs, closesAtMs } = getJoinWindow(entry);
  if (nowMs < opensAtMs) return 'upcoming';
  return nowMs < closesAtMs ? 'joinable' : 'notHeld';
}

/** Whether the entry is running or still to be held. */
export function isActive(phase: EntryPhase): boolean {
  return phase === 'upcoming' || phase === 'joinable' || phase === 'live';
}

export function isHostedBy(entry: ScheduleEntry, userId: string): boolean {
  return (entry.kind === 'lesson' ? entry.teacher : entry.host).id === userId;
}

export function getTitle(entry: ScheduleEntry): string {
  return entry.kind === 'lesson' ? entry.title : translate('schedule.consultation');
}

/** Names who the viewer meets: the teacher, the class or the guest. */
export function describeAttendees(entry: ScheduleEntry, isHost: boolean): string {
  if (entry.kind === 'consultation') return entry.guestName ?? entry.guestEmail;
  if (!isHost) return entry.teacher.displayName;
  return `${entry.className} · ${translate('common.studentCount', { count: entry.studentCount })}`;
}

/** Tells the host who is in the Lobby; undefined when nobody is. */
export function describeWaiting(entry: ScheduleEntry): string | undefined {
  if (entry.status !== 'scheduled' || entry.waitingCount === 0) return undefined;
  return entry.kind === 'lesson'
    ? translate('schedule.waitingCount', { count: entry.waitingCount, total: entry.studentCount })
    : translate('schedule.guestWaiting', { name: describeAttendees(entry, true) });
}
