import { api, type Schema } from '@/lib/api';

export type CallKind = Schema<'RoomKind'>;
export type CallStatus = Schema<'LessonStatus'>;

/** What the Lobby shows of a lesson or a consultation. */
export interface CallDetails {
  kind: CallKind;
  /** Null for a consultation. */
  title: string | null;
  host: Schema<'Person'>;
  /** A consultation's guest: their name once they have entered it, else their email. */
  guestLabel?: string;
  startsAt: string;
  endsAt: string;
  /** The last moment at which the host can open the call. */
  opensUntil: string;
  status: CallStatus;
  waitingCount: number;
}

export async function fetchCallDetails(kind: CallKind, id: string): Promise<CallDetails> {
  if (kind === 'consultation') {
    const consultation = await api.get('/consultations/{id}', { path: { id } });
    const guestLabel = consultation.guestName ?? consultation.guestEmail;
    return { ...consultation, kind, title: null, guestLabel, opensUntil: consultation.expiresAt };
  }
  const lesson = await api.get('/lessons/{id}', { path: { id } });
  return { ...lesson, kind, host: lesson.teacher, opensUntil: lesson.endsAt };
}

export async function openCall(kind: CallKind, id: string): Promise<void> {
  if (kind === 'consultation') await api.post('/consultations/{id}/open', { path: { id } });
  else await api.post('/lessons/{id}/open', { path: { id } });
}

const STATUS_ORDER: Record<CallStatus, number> = { scheduled: 0, live: 1, ended: 2, cancelled: 2 };

/** A status only moves forward, so the later one is right whichever message arrived last. */
export function selectLaterStatus(first: CallStatus, second: CallStatus): CallStatus {
  return STATUS_ORDER[second] > STATUS_ORDER[first] ? second : first;
}
