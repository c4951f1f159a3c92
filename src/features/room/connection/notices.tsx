import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { useTranslation } from '@/lib/i18n';
import { useServerNowMs } from '@/lib/time';

import {
  selectHostStatus,
  useIsHost,
  useIsInGroup,
  usePresenceStore,
  useRoomKind,
} from '../presence';

const AUTO_END_WARNING_MINUTES = 5;
const CLOCK_INTERVAL_MS = 5000;

/** Warns the host before the server ends a lesson that has overrun. */
export function AutoEndNotice(): ReactElement | null {
  const t = useTranslation();
  const kind = useRoomKind();
  const autoEndsAt = usePresenceStore((state) => state.autoEndsAt);
  const nowMs = useServerNowMs(CLOCK_INTERVAL_MS);
  if (!useIsHost() || !autoEndsAt || kind !== 'lesson') return null;

  const remainingMinutes = Math.max(1, Math.ceil((Date.parse(autoEndsAt) - nowMs) / 60_000));
  if (remainingMinutes > AUTO_END_WARNING_MINUTES) return null;
  return (
    <Banner
      icon="alarm-outline"
      message={t('room.autoEnd', { count: remainingMinutes })}
      className="mx-3 mb-2"
    />
  );
}

/** Explains the host-absent lock. In a group, which has no host tile, it also reports a leave. */
export function HostAbsentNotice(): ReactElement | null {
  const t = useTranslation();
  const kind = useRoomKind();
  const isInGroup = useIsInGroup();
  const isLocked = usePresenceStore(
    ({ moderation }) => moderation.isHostAbsent && kind === 'lesson',
  );
  const isHostAway = usePresenceStore((state) => selectHostStatus(state) === 'away');
  if (useIsHost()) return null;

  if (isLocked) {
    return <Banner icon="lock-closed" message={t('room.hostAbsent')} className="mx-3 mb-2" />;
  }
  if (!isHostAway || !isInGroup) return null;
  return (
    <Banner
      icon="time-outline"
      tone="accent"
      message={t(`room.hostAway.${kind}`)}
      className="mx-3 mb-2"
    />
  );
}
