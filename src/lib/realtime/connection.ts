import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';

import { ApiError, type Schema } from '@/lib/api/api-error';
import {
  getAccessToken,
  isTokenRejection,
  refreshAccessToken,
  REQUEST_TIMEOUT_MS,
} from '@/lib/api/http-client';
import { isOnline, subscribeToNetwork } from '@/lib/network';
import { useSession } from '@/lib/session/session-store';

import { dispatchServerEvent } from './server-events';

const MAX_RECONNECT_DELAY_MS = 3000;

type ClientEvents = Required<Schema<'ClientEvents'>>;
type EventReplies = Required<Schema<'EventReplies'>>;

export type ClientEventName = keyof ClientEvents;
export type ClientEventPayload<Name extends ClientEventName> = ClientEvents[Name];
export type ClientEventReply<Name extends ClientEventName> = Name extends keyof EventReplies
  ? EventReplies[Name]
  : void;

const useConnectionStore = create(() => ({ isConnected: false }));

let activeSocket: Socket | undefined;

export function isConnected(): boolean {
  return useConnectionStore.getState().isConnected;
}

export function useIsConnected(): boolean {
  return useConnectionStore((state) => state.isConnected);
}

/** Calls `listener` on every connect and disconnect, and returns the unsubscribe function. */
export function subscribeToConnection(listener: (isConnected: boolean) => void): () => void {
  return useConnectionStore.subscribe((state) => listener(state.isConnected));
}

function setConnected(value: boolean): void {
  if (value !== isConnected()) useConnectionStore.setState({ isConnected: value });
}

/**
 * Emits a command and resolves to its acknowledgement's data, or throws ApiError. A command is
 * never buffered while disconnected, because it would reach the server before `room:join`.
 */
export async function sendCommand<Name extends ClientEventName>(
  name: Name,
  payload: ClientEventPayload<Name>,
): Promise<ClientEventReply<Name>> {
  const socket = activeSocket;
  if (!socket?.connected) throw new ApiError('offline', `${name}: the socket is disconnected`);

  const reply: { data: ClientEventReply<Name>; error?: Schema<'Error'> } = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(name as string, payload)
    .catch(() => {
      throw new ApiError(socket.connected ? 'timeout' : 'network', `${name}: no acknowledgement`);
    });
  if (reply.error) throw new ApiError(reply.error.code, reply.error.message);
  return reply.data;
}

/** Connects with the current session and reconnects until the returned function is called. */
export function openConnection(apiUrl: string): () => void {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 500,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: (sendHandshake) => {
      getAccessToken().then(
        (token) => sendHandshake({ token }),
        () => sendHandshake({}),
      );
    },
  });
  activeSocket = socket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let rejectionCount = 0;

  // Socket.IO retries transport failures itself, but not a handshake or connection that the server
  // closed. The first retry is immediate, since an expired access token is the usual cause.
  function scheduleRetry(): void {
    if (socket.active || activeSocket !== socket) return;
    clearTimeout(retryTimer);
    const delayMs = rejectionCount++ === 0 ? 0 : MAX_RECONNECT_DELAY_MS;
    retryTimer = setTimeout(() => socket.connect(), delayMs);
  }

  socket.onAny(dispatchServerEvent);
  socket.on('connect', () => {
    rejectionCount = 0;
    setConnected(true);
  });
  socket.on('disconnect', (reason) => {
    setConnected(false);
    if (reason === 'io server disconnect') scheduleRetry();
  });
  socket.on('connect_error', async (error: Error & { data?: unknown }) => {
    if (isTokenRejection(error.data)) {
      // A guest's token cannot be renewed.
      if (useSession.getState().guest) return;
      await refreshAccessToken().catch(() => undefined);
    }
    scheduleRetry();
  });

  // The heartbeat would take seconds to notice a lost network, and the back-off to use a new one.
  const unsubscribeFromNetwork = subscribeToNetwork(() => {
    socket.disconnect();
    if (isOnline()) socket.connect();
  });

  return () => {
    activeSocket = undefined;
    unsubscribeFromNetwork();
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}
