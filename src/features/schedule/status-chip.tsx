import type { ReactNode } from 'react';

import { Chip } from '@/components/chip';
import { useTranslation } from '@/lib/i18n';

import type { EntryPhase, ScheduleEntry } from './schedule-entry';

const tones = {
  scheduled: 'accent',
  invited: 'success',
  live: 'live',
  ended: 'neutral',
  cancelled: 'error',
  notHeld: 'warning',
} as const;

export function StatusChip({
  entry,
  phase,
}: {
  entry: ScheduleEntry;
  phase: EntryPhase;
}): ReactNode {
  const t = useTranslation();
  const pendingStatus = entry.kind === 'lesson' ? 'scheduled' : 'invited';
  const status = phase === 'upcoming' || phase === 'joinable' ? pendingStatus : phase;
  return <Chip label={t(`schedule.status.${status}`)} tone={tones[status]} />;
}
