import type { ReactNode } from 'react';

import { LinkCard } from '@/components/link-card';
import { useTranslation } from '@/lib/i18n';
import { formatDuration } from '@/lib/time';

import { useRecordingList } from './queries';
import { StatusChip } from './status-chip';

/** One card for each recording of the lesson, in the order they were made. */
export function LessonRecordingLink({ lessonId }: { lessonId: string }): ReactNode {
  const t = useTranslation();
  const recordings = useRecordingList(lessonId).data ?? [];

  return [...recordings].reverse().map(({ id, status, durationSec }, index) => {
    const isReady = status === 'ready';
    const title =
      recordings.length > 1 ? `${t('recordings.title')} ${index + 1}` : t('recordings.title');
    return (
      <LinkCard
        key={id}
        icon="play"
        title={title}
        caption={isReady ? formatDuration(durationSec) : t(`recordings.hint.${status}`)}
        href={`/recordings/${id}`}
        right={isReady ? undefined : <StatusChip status={status} />}
      />
    );
  });
}
