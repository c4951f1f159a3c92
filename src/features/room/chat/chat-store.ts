import { create } from 'zustand';

import type { Schema } from '@/lib/api';

export type ChatMessage = Schema<'ChatMessage'>;

export interface UnsentMessage {
  clientId: string;
  spaceId: string;
  text: string;
  createdAt: string;
  /** `queued` is sent automatically; `failed` waits for the user to retry it. */
  status: 'queued' | 'failed';
}

interface ChatState {
  /** Identifies the room and the user that `outbox` and `draft` belong to. */
  ownerKey: string;
  spaceId: string;
  /** The stored messages of the current space, by sequence. */
  messages: ChatMessage[];
  hasEarlier: boolean;
  isLoadingEarlier: boolean;
  outbox: UnsentMessage[];
  readSequenceBySpaceId: Record<string, number>;
  draft: string;
}

export const useChatStore = create<ChatState>(() => ({
  ownerKey: '',
  spaceId: '',
  messages: [],
  hasEarlier: false,
  isLoadingEarlier: false,
  outbox: [],
  readSequenceBySpaceId: {},
  draft: '',
}));

export function clearChat(): void {
  useChatStore.setState(useChatStore.getInitialState());
}

/** Drops the stored messages and keeps what the user typed, in case they return to this room. */
export function suspendChat(): void {
  useChatStore.setState(({ outbox }) => ({
    messages: [],
    outbox: outbox.map((message) => ({ ...message, status: 'failed' })),
  }));
}

function excludeStored(outbox: UnsentMessage[], stored: ChatMessage[]): UnsentMessage[] {
  return outbox.filter(({ clientId }) => !stored.some((message) => message.clientId === clientId));
}

/** Replaces the messages. An unsent message written for another space is never sent by itself. */
export function replaceMessages(spaceId: string, page: Schema<'ChatPage'>): void {
  useChatStore.setState(({ outbox }) => ({
    spaceId,
    messages: page.messages,
    hasEarlier: page.hasEarlier,
    outbox: excludeStored(outbox, page.messages).map((message) =>
      message.spaceId === spaceId ? message : { ...message, status: 'failed' },
    ),
  }));
}

/** Adds stored messages. A message can arrive twice: as an event and as an acknowledgement. */
export function mergeMessages(incoming: ChatMessage[]): void {
  useChatStore.setState(({ spaceId, messages, outbox }) => {
    const knownIds = new Set(messages.map(({ id }) => id));
    const added = incoming.filter(({ id, threadId }) => threadId === spaceId && !knownIds.has(id));
    return {
      messages: [...messages, ...added].sort((a, b) => a.sequence - b.sequence),
      outbox: excludeStored(outbox, incoming),
    };
  });
}

export function removeMessage(messageId: string): void {
  useChatStore.setState(({ messages }) => ({
    messages: messages.filter(({ id }) => id !== messageId),
  }));
}

export function updateUnsentMessage(clientId: string, changes: Partial<UnsentMessage>): void {
  useChatStore.setState(({ outbox }) => ({
    outbox: outbox.map((message) =>
      message.clientId === clientId ? { ...message, ...changes } : message,
    ),
  }));
}

export function removeUnsentMessage(clientId: string): void {
  useChatStore.setState(({ outbox }) => ({
    outbox: outbox.filter((message) => message.clientId !== clientId),
  }));
}

export function markMessagesRead(): void {
  useChatStore.setState(({ spaceId, messages, readSequenceBySpaceId }) => ({
    readSequenceBySpaceId: {
      ...readSequenceBySpaceId,
      [spaceId]: Math.max(readSequenceBySpaceId[spaceId] ?? 0, messages.at(-1)?.sequence ?? 0),
    },
  }));
}

export function countUnreadMessages(state: ChatState, selfId: string): number {
  const readSequence = state.readSequenceBySpaceId[state.spaceId] ?? 0;
  return state.messages.filter(
    ({ sequence, senderId }) => sequence > readSequence && senderId !== selfId,
  ).length;
}
