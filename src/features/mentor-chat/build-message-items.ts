import type { MessageListItem } from '@/components/message-list';
import type { Schema } from '@/lib/api';

import type { QueuedMessage } from './outbox';
import type { Message, Thread } from './queries';

interface ConversationState {
  viewer: Schema<'Person'>;
  thread: Thread;
  messages: Message[];
  queue: QueuedMessage[];
  isReachable: boolean;
}

/** Returns the stored messages, then the thread's queued ones that the server has not stored. */
export function buildMessageItems(state: ConversationState): MessageListItem[] {
  const { viewer, thread, messages, queue, isReachable } = state;
  const storedItems = messages.map((message): MessageListItem => {
    const isOwn = message.senderId === viewer.id;
    const ownStatus = message.sequence <= thread.peerReadSequence ? 'read' : 'sent';
    return { ...message, id: message.clientId, isOwn, status: isOwn ? ownStatus : undefined };
  });

  const storedIds = new Set(storedItems.map(({ id }) => id));
  const pendingStatus = isReachable ? 'sending' : 'queued';
  const queuedItems = queue
    .filter(({ threadId, clientId }) => threadId === thread.id && !storedIds.has(clientId))
    .map((queued): MessageListItem => ({
      id: queued.clientId,
      text: queued.text,
      sentAt: queued.queuedAt,
      isOwn: true,
      senderId: viewer.id,
      senderName: viewer.displayName,
      status: queued.isFailed ? 'failed' : pendingStatus,
    }));
  return [...storedItems, ...queuedItems];
}
