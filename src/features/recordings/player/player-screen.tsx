import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { showError } from '@/components/snackbar';
import { getErrorCode } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';

import { getResumePosition } from '../progress';
import { useRecordingDetail } from '../queries';
import { RecordingHeader } from './recording-header';
import { RecordingPlayer } from './recording-player';

const NOTICE_ICONS = {
  processing: 'hourglass-outline',
  failed: 'alert-circle-outline',
  missing: 'film-outline',
} as const;

function Notice({ kind }: { kind: keyof typeof NOTICE_ICONS }): ReactNode {
  const t = useTranslation();
  return (
    <EmptyState
      icon={NOTICE_ICONS[kind]}
      iconColor={kind === 'failed' ? 'error' : undefined}
      title={t(`recordings.notice.${kind}.title`)}
      message={t(`recordings.notice.${kind}.message`)}
      action={kind === 'processing' ? undefined : { label: t('common.back'), onPress: goBack }}
    />
  );
}

function PlayerSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-2 px-4">
      <Skeleton className="aspect-video w-full" />
      <Skeleton className="h-24 w-full" />
    </SkeletonGroup>
  );
}

export function PlayerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refetch } = useRecordingDetail(id);
  const [reload, setReload] = useState<{ count: number; positionSec: number }>();

  /** Replaces a failed player with one that has a newly signed URL. */
  async function reloadPlayer(positionSec: number): Promise<void> {
    const result = await refetch();
    if (result.error) showError(result.error);
    else setReload({ count: (reload?.count ?? 0) + 1, positionSec });
  }

  function renderState(): ReactNode {
    if (data) return <Notice kind={data.recording.status === 'failed' ? 'failed' : 'processing'} />;
    if (!error) return <PlayerSkeleton />;
    const isMissing = ['not_found', 'invalid_request'].includes(getErrorCode(error));
    if (isMissing) return <Notice kind="missing" />;
    return <ErrorState error={error} onRetry={() => void refetch()} />;
  }

  if (data?.playbackUrl) {
    return (
      <RecordingPlayer
        key={reload?.count}
        recording={data.recording}
        playbackUrl={data.playbackUrl}
        aspectRatio={data.aspectRatio}
        startSec={reload?.positionSec ?? getResumePosition(data.recording)}
        onReload={(positionSec) => void reloadPlayer(positionSec)}
      />
    );
  }
  return (
    <Screen>
      <RecordingHeader recording={data?.recording} />
      {renderState()}
    </Screen>
  );
}
