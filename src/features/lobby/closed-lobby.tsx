import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useTranslation } from '@/lib/i18n';
import { useMediaSession } from '@/lib/media';
import { returnHome } from '@/lib/navigation';
import { useSession } from '@/lib/session';

import type { CallKind } from './call-details';

const APPEARANCES = {
  ended: { icon: 'checkmark-done', iconColor: 'success' },
  cancelled: { icon: 'close-circle-outline', iconColor: 'error' },
  notHeld: { icon: 'time-outline', iconColor: 'warning' },
  refused: { icon: 'lock-closed-outline', iconColor: 'warning' },
} as const;

export type ClosedReason = keyof typeof APPEARANCES;

/** Says why the user cannot enter. */
export function ClosedLobby({ kind, reason }: { kind: CallKind; reason: ClosedReason }): ReactNode {
  const t = useTranslation();
  const session = useMediaSession();
  const isGuest = useSession((state) => state.guest !== null);

  // A guest's session is also refused after the link was used on another device. Only the
  // invitation screen can tell whether the link itself is still valid.
  const isGuestRefused = isGuest && reason === 'refused';

  useEffect(() => session.leave(), [session]);
  useEffect(() => {
    if (isGuestRefused) returnHome();
  }, [isGuestRefused]);

  if (isGuestRefused) return null;
  return (
    <View className="flex-1 px-4 pb-4">
      <EmptyState
        {...APPEARANCES[reason]}
        title={t(`lobby.${kind}.closed.${reason}.title`)}
        message={t(`lobby.${kind}.closed.${reason}.message`)}
      />
      <Button label={t(isGuest ? 'common.close' : 'lobby.backToSchedule')} onPress={returnHome} />
    </View>
  );
}
