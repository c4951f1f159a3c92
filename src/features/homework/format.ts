import type { ChipTone } from '@/components/chip';
import type { Schema } from '@/lib/api';
import { translate } from '@/lib/i18n';
import { formatDate, formatRelativeDay, formatTime, getServerNowMs } from '@/lib/time';

export type AnswerStatus = Schema<'SubmissionStatus'> | 'new' | 'overdue';

export const STATUS_TONES: Record<AnswerStatus, ChipTone> = {
  new: 'neutral',
  draft: 'accent',
  overdue: 'error',
  submitted: 'warning',
  reviewed: 'success',
};

export function isPast(time: string): boolean {
  return Date.parse(time) < getServerNowMs();
}

export function getAnswerStatus(dueAt: string, status?: Schema<'SubmissionStatus'>): AnswerStatus {
  if (status === 'submitted' || status === 'reviewed') return status;
  return isPast(dueAt) ? 'overdue' : (status ?? 'new');
}

/** "tomorrow, 18:00" or "8 January, 18:00", for the middle of a sentence. */
function formatInlineTime(time: string): string {
  return `${formatRelativeDay(time)?.toLowerCase() ?? formatDate(time)}, ${formatTime(time)}`;
}

export function formatDeadline(dueAt: string): string {
  if (!isPast(dueAt)) return translate('homework.due', { time: formatInlineTime(dueAt) });
  const time = formatRelativeDay(dueAt) ? formatInlineTime(dueAt) : formatDate(dueAt);
  return translate('homework.wasDue', { time });
}

export function formatSent(submission: { submittedAt?: string; isLate: boolean }): string {
  if (!submission.submittedAt) return '';
  const key = submission.isLate ? 'homework.sentLate' : 'homework.sent';
  return translate(key, { time: formatInlineTime(submission.submittedAt) });
}
