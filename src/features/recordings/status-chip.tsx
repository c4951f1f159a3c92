import type { ReactNode } from 'react';

import { Chip } from '@/components/chip';
import type { Schema } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

/** Renders nothing for a ready recording. */
export function StatusChip({ status }: { status: Schema<'RecordingStatus'> }): ReactNode {
  const t = useTranslation();
  if (status === 'ready') return null;
  return (
    <Chip
      label={t(`recordings.status.${status}`)}
      tone={status === 'failed' ? 'error' : 'warning'}
    />
  );
}
