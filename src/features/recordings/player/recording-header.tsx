import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/screen-header';
import type { Schema } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatDate } from '@/lib/time';

export function RecordingHeader({ recording }: { recording?: Schema<'Recording'> }): ReactNode {
  const t = useTranslation();
  return (
    <ScreenHeader
      title={recording?.title ?? t('recordings.title')}
      subtitle={
        recording && `${recording.teacher.displayName} · ${formatDate(recording.createdAt)}`
      }
    />
  );
}
