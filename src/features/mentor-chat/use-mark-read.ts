import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { api } from '@/lib/api';
import { useIsConnected } from '@/lib/realtime';

import { type Message, refreshThreads, type Thread } from './queries';

function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** Marks the peer's loaded messages as read while the conversation is on screen. */
export function useMarkRead(thread: Thread, messages: Message[] = []): void {
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isConnected = useIsConnected();
  const sequence = messages.findLast(({ senderId }) => senderId === thread.peer.id)?.sequence ?? 0;
  const shouldMark = isScreenFocused && isAppActive && sequence > thread.readSequence;

  useEffect(() => {
    if (!shouldMark) return;
    // After a failure, the next change of isConnected repeats the request.
    api
      .put('/mentor-threads/{id}/read', { path: { id: thread.id }, body: { sequence } })
      .then(refreshThreads, () => undefined);
  }, [shouldMark, sequence, thread.id, isConnected]);
}
