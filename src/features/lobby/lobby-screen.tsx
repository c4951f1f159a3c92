import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Skeleton } from '@/components/skeleton';
import { type ApiErrorCode, getErrorCode } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { returnHome } from '@/lib/navigation';
import { useViewerId } from '@/lib/session';
import { formatTimeRange, useServerNowMs } from '@/lib/time';

import type { CallDetails, CallKind } from './call-details';
import { ClosedLobby, type ClosedReason } from './closed-lobby';
import { type Admission, OpenLobby } from './open-lobby';
import { useCallDetails } from './use-call-details';

const CLOCK_INTERVAL_MS = 5000;
const REFUSAL_CODES: ApiErrorCode[] = ['not_enrolled', 'link_invalid'];

interface LobbyScreenProps {
  roomId: string;
  kind: CallKind;
  onAdmit: (admission: Admission) => void;
}

function findClosedReason(
  details: CallDetails | undefined,
  error: Error | null,
  nowMs: number,
): ClosedReason | null {
  if (!details) return REFUSAL_CODES.includes(getErrorCode(error)) ? 'refused' : null;
  if (details.status === 'scheduled') {
    return nowMs > Date.parse(details.opensUntil) ? 'notHeld' : null;
  }
  return details.status === 'live' ? null : details.status;
}

function formatSubtitle(details: CallDetails, viewerId: string | undefined): string {
  const { host, guestLabel, startsAt, endsAt } = details;
  const name = viewerId === host.id && guestLabel ? guestLabel : host.displayName;
  return `${name} · ${formatTimeRange(startsAt, endsAt)}`;
}

export function LobbyScreen({ roomId, kind, onAdmit }: LobbyScreenProps): ReactNode {
  const t = useTranslation();
  const { details, error, refetch } = useCallDetails(kind, roomId);
  const nowMs = useServerNowMs(CLOCK_INTERVAL_MS);
  const viewerId = useViewerId();
  const closedReason = findClosedReason(details, error, nowMs);

  function renderBody(): ReactNode {
    if (closedReason) return <ClosedLobby kind={kind} reason={closedReason} />;
    if (details) {
      return <OpenLobby roomId={roomId} details={details} nowMs={nowMs} onAdmit={onAdmit} />;
    }
    return error ? <ErrorState error={error} onRetry={refetch} /> : <LobbySkeleton />;
  }

  return (
    <Screen>
      <View testID="lobby-screen" className="flex-1">
        <ScreenHeader
          title={details?.title ?? t(`lobby.${kind}.title`)}
          subtitle={details && formatSubtitle(details, viewerId)}
          onBack={returnHome}
        />
        {renderBody()}
      </View>
    </Screen>
  );
}

function LobbySkeleton(): ReactNode {
  const t = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="flex-1 gap-3 px-4 pb-4">
      <View className="flex-1 rounded-card bg-card" />
      <View className="h-[105px] rounded-card bg-card" />
      <View className="flex-row gap-2 overflow-hidden pb-5">
        {Array.from({ length: 6 }, (_, index) => (
          <Skeleton key={index} className="h-[52px] w-[60px]" />
        ))}
      </View>
      <View className="h-control rounded-control bg-control" />
    </View>
  );
}
