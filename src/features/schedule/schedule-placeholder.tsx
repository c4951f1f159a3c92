import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Skeleton, SkeletonList } from '@/components/skeleton';
import { useTranslation } from '@/lib/i18n';
import { useCurrentUser } from '@/lib/session';

const emptyMessageKeys = {
  student: 'schedule.emptyStudent',
  teacher: 'schedule.emptyTeacher',
  mentor: 'schedule.emptyMentor',
} as const;

interface SchedulePlaceholderProps {
  isLoaded: boolean;
  error: Error | null;
  onRetry: () => void;
}

/** The empty, error or loading state of the agenda. */
export function SchedulePlaceholder({
  isLoaded,
  error,
  onRetry,
}: SchedulePlaceholderProps): ReactNode {
  const t = useTranslation();
  const { role } = useCurrentUser();
  if (isLoaded) {
    return (
      <EmptyState
        icon="calendar-clear-outline"
        title={t(role === 'mentor' ? 'schedule.emptyMentorTitle' : 'schedule.emptyTitle')}
        message={t(emptyMessageKeys[role])}
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <SkeletonList rowCount={3}>
      <Card className="-mt-3 gap-3 p-4">
        <Skeleton className="h-4 w-1/3" />
        <Skeleton className="h-6 w-2/3" />
        <Skeleton className="mt-10 h-control" />
      </Card>
    </SkeletonList>
  );
}
