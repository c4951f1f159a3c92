import { useEffect } from 'react';

import { subscribeToNetwork } from '@/lib/network';
import { useServerEvent } from '@/lib/realtime';
import { registerSignOutHandler, useCurrentUser } from '@/lib/session';
import { setTabBadge } from '@/lib/tab-badges';

import { getOutbox, startOutboxSender } from './outbox';
import { refreshThreads, storeMessage, useThreads } from './queries';

/** Sends queued messages, receives new ones and keeps the tab's unread dot, on every screen. */
export function MentorChatSync(): null {
  const userId = useCurrentUser().id;
  const hasUnread = useThreads().data?.some(({ unreadCount }) => unreadCount > 0) ?? false;

  useServerEvent('mentor:message', storeMessage);
  useServerEvent('mentor:read', refreshThreads);

  useEffect(() => {
    setTabBadge('mentor', hasUnread);
    return () => setTabBadge('mentor', false);
  }, [hasUnread]);

  useEffect(() => {
    const sender = startOutboxSender(userId);
    const unsubscribe = subscribeToNetwork(sender.flush);
    return () => {
      unsubscribe();
      sender.stop();
    };
  }, [userId]);

  useEffect(() => {
    const outbox = getOutbox(userId);
    return registerSignOutHandler({
      countUnsentMessages: () => outbox.getState().queue.length,
      clearData: outbox.clear,
    });
  }, [userId]);

  return null;
}
