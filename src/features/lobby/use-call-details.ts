import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { ApiError } from '@/lib/api';
import { sendCommand, useIsConnected, useServerEvent } from '@/lib/realtime';

import {
  type CallDetails,
  type CallKind,
  type CallStatus,
  fetchCallDetails,
  selectLaterStatus,
} from './call-details';

export const POLL_INTERVAL_MS = 10_000;

interface CallDetailsResult {
  details: CallDetails | undefined;
  error: Error | null;
  refetch: () => void;
}

/** Enters the server's Lobby on each connection. Returns the status and whether events arrive. */
function useLobbySubscription(roomId: string): { status: CallStatus; isSubscribed: boolean } {
  const isConnected = useIsConnected();
  const [status, setStatus] = useState<CallStatus>('scheduled');
  const [isSubscribed, setIsSubscribed] = useState(false);

  useServerEvent('lesson:status', (event) => {
    if (event.roomId === roomId) setStatus((known) => selectLaterStatus(known, event.status));
  });

  useEffect(() => {
    if (!isConnected) return;
    let isCurrent = true;
    sendCommand('lobby:enter', { roomId })
      .then((reply) => {
        if (!isCurrent) return;
        setStatus((known) => selectLaterStatus(known, reply.status));
        setIsSubscribed(true);
      })
      // Polling continues, and its request reports the cause.
      .catch(() => undefined);
    return () => {
      isCurrent = false;
      setIsSubscribed(false);
      // The server also removes a connection from the Lobby when it closes.
      sendCommand('lobby:leave', { roomId }).catch(() => undefined);
    };
  }, [roomId, isConnected]);

  return { status, isSubscribed };
}

/** Keeps the call's details current: by events, else by polling, and on each return to the app. */
export function useCallDetails(kind: CallKind, roomId: string): CallDetailsResult {
  const queryClient = useQueryClient();
  const subscription = useLobbySubscription(roomId);
  const queryKey = ['lobby', kind, roomId];
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: () => fetchCallDetails(kind, roomId),
    // A cached `scheduled` followed by a fresh `live` would admit a user who never waited.
    gcTime: 0,
    meta: { persist: false },
    refetchInterval: ({ state }) =>
      subscription.isSubscribed && !state.error ? false : POLL_INTERVAL_MS,
  });

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => listener.remove();
  }, [refetch]);

  useServerEvent('schedule:changed', () => void refetch());
  useServerEvent('lesson:attendance', ({ roomId: eventRoomId, waitingCount }) => {
    if (eventRoomId !== roomId) return;
    queryClient.setQueryData<CallDetails>(queryKey, (known) => known && { ...known, waitingCount });
  });

  // A refusal replaces what was loaded before; an outage does not.
  const isRefused = error instanceof ApiError && !error.isTransient;
  const details =
    data && !isRefused
      ? { ...data, status: selectLaterStatus(data.status, subscription.status) }
      : undefined;
  return { details, error, refetch: () => void refetch() };
}
