import type { ReactElement, ReactNode } from 'react';

import type { Schema } from '@/lib/api';

import { ExitScreen, JoiningScreen, useConnectionTimeout } from './connection';
import { LiveRoom } from './live-room';
import { usePresenceStore } from './presence';
import { useRoomConnection } from './use-room-connection';

interface RoomScreenProps {
  roomId: string;
  kind: Schema<'RoomKind'>;
  isListener: boolean;
  /** The user has left the call. */
  onExit: () => void;
  /** The user wants to enter again, through the device check. */
  onReturnToLobby: () => void;
  /** Links of other features, shown once the room has ended. */
  endedLinks?: ReactNode;
}

/** The call of a lesson or a consultation, from `room:join` to the screen that explains its end. */
export function RoomScreen({
  roomId,
  kind,
  isListener,
  onExit,
  onReturnToLobby,
  endedLinks,
}: RoomScreenProps): ReactElement {
  useRoomConnection({ roomId, kind, isListener });
  const hasTimedOut = useConnectionTimeout();
  const exit = usePresenceStore((state) => state.exit);
  const hasSnapshot = usePresenceStore((state) => state.hasSnapshot);

  if (exit) {
    return (
      <ExitScreen {...exit} onExit={onExit} onReturnToLobby={onReturnToLobby}>
        {endedLinks}
      </ExitScreen>
    );
  }
  if (!hasSnapshot) return <JoiningScreen onCancel={onExit} />;
  return <LiveRoom hasTimedOut={hasTimedOut} onExit={onExit} onReturnToLobby={onReturnToLobby} />;
}
