import { useMemo } from 'react';

import type { MessageListItem } from '@/components/message-list';
import { useTranslation } from '@/lib/i18n';

import { useIsJoined, useParticipant, usePresenceStore, useRoomKind, useSelfId } from '../presence';
import { useChatStore } from './chat-store';

/** Returns the stored messages followed by the unsent ones. An own item's ID is its clientId. */
export function useChatItems(): MessageListItem[] {
  const t = useTranslation();
  const messages = useChatStore((state) => state.messages);
  const outbox = useChatStore((state) => state.outbox);
  const selfId = useSelfId();
  const selfName = useParticipant(selfId)?.displayName ?? '';
  const hostId = usePresenceStore((state) => state.host.id);
  const hostBadge = t(`room.hostRole.${useRoomKind()}`);
  const isJoined = useIsJoined();

  return useMemo(() => {
    const storedItems = messages.map((message): MessageListItem => {
      const isOwn = message.senderId === selfId;
      return {
        ...message,
        id: isOwn ? message.clientId : message.id,
        isOwn,
        senderBadge: message.senderId === hostId ? hostBadge : undefined,
        status: isOwn ? 'sent' : undefined,
        isDeletable: selfId === hostId,
      };
    });
    const unsentItems = outbox.map(({ clientId, text, createdAt, status }): MessageListItem => ({
      id: clientId,
      text,
      sentAt: createdAt,
      isOwn: true,
      senderId: selfId,
      senderName: selfName,
      status: status === 'queued' && isJoined ? 'sending' : status,
      isDeletable: status === 'failed',
    }));
    return [...storedItems, ...unsentItems];
  }, [messages, outbox, selfId, selfName, hostId, hostBadge, isJoined]);
}
