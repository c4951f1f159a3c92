import { ApiError, type ApiErrorCode, getErrorCode, type Schema } from '@/lib/api';
import {
  isConnected,
  sendCommand,
  type ServerEventName,
  subscribeToConnection,
  subscribeToServerEvent,
} from '@/lib/realtime';
import { getServerNowMs } from '@/lib/time';

import { resetLayout } from './layout-store';
import {
  applyPresenceSnapshot,
  type ExitReason,
  resetPresence,
  type RoomSnapshot,
  upsertParticipant,
  usePresenceStore,
} from './presence-store';
import type { RoomModule } from './room-module';

export const JOIN_RETRY_DELAY_MS = 2000;

const EXIT_REASON_BY_ERROR_CODE: Partial<Record<ApiErrorCode, ExitReason>> = {
  room_ended: 'ended',
  room_not_open: 'not_open',
  room_full: 'full',
  replaced: 'replaced',
  removed: 'removed',
  not_enrolled: 'not_enrolled',
  forbidden: 'not_enrolled',
};

export interface RoomConnectionOptions {
  roomId: string;
  kind: Schema<'RoomKind'>;
  deviceId: string;
  isListener: boolean;
  modules: RoomModule[];
}

/** Records that this device is out of the room, which stops the open connection. */
export function exitRoom(reason: ExitReason): void {
  usePresenceStore.setState(({ exit }) => ({
    exit: { reason, atMs: exit?.atMs ?? getServerNowMs() },
    isJoined: false,
  }));
}

function subscribeToRoomEvents(roomId: string, events: RoomModule['events'] = {}): (() => void)[] {
  return Object.entries(events).map(([name, handler]) =>
    subscribeToServerEvent(name as ServerEventName, (payload) => {
      if ('roomId' in payload && payload.roomId !== roomId) return;
      (handler as (payload: object) => void)(payload);
    }),
  );
}

/** Joins on every socket connection and feeds the modules, until the returned function is called. */
function startMembership(options: RoomConnectionOptions): () => void {
  const { roomId, deviceId, isListener, modules } = options;
  let isActive = true;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function joinRoom(): Promise<void> {
    const isReconnect = usePresenceStore.getState().hasSnapshot;
    try {
      await sendCommand('room:join', { roomId, deviceId, isListener, isReconnect });
      if (isActive) modules.forEach((module) => module.flushQueue?.());
    } catch (error) {
      if (isActive) handleJoinFailure(error);
    }
  }

  function handleJoinFailure(error: unknown): void {
    if (!(error instanceof ApiError && error.isTransient)) {
      exitRoom(EXIT_REASON_BY_ERROR_CODE[getErrorCode(error)] ?? 'failed');
    } else if (isConnected()) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(joinRoom, JOIN_RETRY_DELAY_MS);
    }
  }

  function handleConnectionChange(isSocketConnected: boolean): void {
    clearTimeout(retryTimer);
    if (isSocketConnected) void joinRoom();
    else usePresenceStore.setState({ isJoined: false });
  }

  function applySnapshot(snapshot: RoomSnapshot): void {
    applyPresenceSnapshot(snapshot);
    modules.forEach((module) => module.applySnapshot?.(snapshot));
  }

  const subscriptions = [
    ...subscribeToRoomEvents(roomId, {
      'room:snapshot': applySnapshot,
      'room:exit': ({ reason }) => exitRoom(reason),
      'participant:update': ({ participant }) => upsertParticipant(participant),
      'moderation:state': (moderation) => usePresenceStore.setState({ moderation }),
    }),
    ...modules.flatMap((module) => subscribeToRoomEvents(roomId, module.events)),
    subscribeToConnection(handleConnectionChange),
  ];
  handleConnectionChange(isConnected());

  return () => {
    if (!isActive) return;
    isActive = false;
    clearTimeout(retryTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    modules.forEach((module) => module.reset());
    resetLayout();

    // After any other exit the server has already dropped this socket from the room. If the
    // command is lost, the server marks the participant as left when its own timeout expires.
    const { exit } = usePresenceStore.getState();
    if (!exit || exit.reason === 'timeout') {
      sendCommand('room:leave', { roomId }).catch(() => undefined);
    }
  };
}

/**
 * Keeps this device in the room until an exit or until the returned function is called. The
 * presence store outlives an exit, so that the final screen can name the lesson.
 */
export function openRoomConnection(options: RoomConnectionOptions): () => void {
  const { roomId, kind } = options;
  resetPresence({ roomId, kind });
  const stopMembership = startMembership(options);

  const subscriptions = [
    usePresenceStore.subscribe(({ exit }) => exit && stopMembership()),
    // These two events also reach a user who is no longer in the room.
    ...subscribeToRoomEvents(roomId, {
      'lesson:status': ({ status }) => {
        if (status === 'ended' || status === 'cancelled') exitRoom('ended');
      },
      'moderation:readmit': () => {
        if (usePresenceStore.getState().exit?.reason === 'removed') exitRoom('readmitted');
      },
    }),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    stopMembership();
    resetPresence();
  };
}
