import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import type { IconName } from '@/components/icon';
import { Screen } from '@/components/screen';
import { type Translate, useTranslation } from '@/lib/i18n';
import { useSession } from '@/lib/session';
import type { ColorName } from '@/lib/theme';

import { type ExitReason, type PresenceState, usePresenceStore } from '../presence';

interface ExitScreenProps {
  reason: ExitReason;
  atMs: number;
  onExit: () => void;
  onReturnToLobby: () => void;
  /** Shown above the button when the room has ended. */
  children?: ReactNode;
}

interface Presentation {
  icon: IconName;
  color: ColorName;
  /** The label of the button that leads to the Lobby, if entering again can succeed. */
  lobbyAction?: 'backToLobby' | 'joinHere' | 'joinAgain';
}

const PRESENTATION_BY_REASON: Record<ExitReason, Presentation> = {
  ended: { icon: 'checkmark-done-outline', color: 'success' },
  replaced: { icon: 'phone-portrait-outline', color: 'accent', lobbyAction: 'joinHere' },
  removed: { icon: 'person-remove-outline', color: 'error' },
  readmitted: { icon: 'enter-outline', color: 'success', lobbyAction: 'joinAgain' },
  not_enrolled: { icon: 'lock-closed-outline', color: 'warning' },
  not_open: { icon: 'time-outline', color: 'accent', lobbyAction: 'backToLobby' },
  full: { icon: 'people-outline', color: 'warning', lobbyAction: 'backToLobby' },
  timeout: { icon: 'cloud-offline-outline', color: 'warning', lobbyAction: 'backToLobby' },
  failed: { icon: 'alert-circle-outline', color: 'error', lobbyAction: 'backToLobby' },
};

function describeEndedRoom(state: PresenceState, atMs: number, t: Translate): string | undefined {
  if (!state.hasSnapshot) return undefined;
  const minutes = Math.max(1, Math.round((atMs - Date.parse(state.openedAt)) / 60_000));
  return `${state.title || state.host.displayName} · ${t('roomExit.minutes', { number: minutes })}`;
}

function describeExit(
  state: PresenceState,
  { reason, atMs }: Pick<ExitScreenProps, 'reason' | 'atMs'>,
  t: Translate,
): { title: string; message?: string } {
  if (reason === 'ended') {
    return { title: t(`roomExit.ended.${state.kind}`), message: describeEndedRoom(state, atMs, t) };
  }
  const key =
    reason === 'not_enrolled'
      ? (`lobby.${state.kind}.closed.refused` as const)
      : (`roomExit.${reason}` as const);
  return { title: t(`${key}.title`), message: t(`${key}.message`) };
}

export function ExitScreen({
  reason,
  atMs,
  onExit,
  onReturnToLobby,
  children,
}: ExitScreenProps): ReactElement {
  const t = useTranslation();
  const presence = usePresenceStore();
  const isGuest = useSession((session) => Boolean(session.guest));
  const { icon, color, lobbyAction } = PRESENTATION_BY_REASON[reason];
  const text = describeExit(presence, { reason, atMs }, t);

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow gap-2 p-4" testID="room-exit">
        <EmptyState icon={icon} iconColor={color} {...text} />
        {reason === 'ended' && <View className="gap-2 pb-1">{children}</View>}
        {lobbyAction && <Button label={t(`roomExit.${lobbyAction}`)} onPress={onReturnToLobby} />}
        <Button
          label={t(isGuest ? 'common.done' : 'roomExit.backToSchedule')}
          variant={lobbyAction ? 'secondary' : 'primary'}
          onPress={onExit}
        />
      </ScrollView>
    </Screen>
  );
}
