import { randomUUID } from 'expo-crypto';

import { getErrorCode } from '@/lib/api';
import { getServerNowMs } from '@/lib/time';

import { sendRoomCommand, showRoomError, usePresenceStore } from '../presence';
import {
  mergeMessages,
  removeUnsentMessage,
  type UnsentMessage,
  updateUnsentMessage,
  useChatStore,
} from './chat-store';

let isFlushing = false;

function findSendableMessage(): UnsentMessage | undefined {
  if (!usePresenceStore.getState().isJoined) return undefined;
  return useChatStore.getState().outbox.find(({ status }) => status === 'queued');
}

async function deliverMessage({ clientId, spaceId, text }: UnsentMessage): Promise<void> {
  try {
    mergeMessages([await sendRoomCommand('chat:message', { clientId, spaceId, text })]);
  } catch (error) {
    // After a disconnect the message stays queued: the same clientId cannot store it twice.
    if (!usePresenceStore.getState().isJoined) return;
    // An earlier attempt was stored, and the host has deleted it since.
    if (getErrorCode(error) === 'not_found') return removeUnsentMessage(clientId);
    updateUnsentMessage(clientId, { status: 'failed' });
    showRoomError(error);
  }
}

/** Sends the queued messages one at a time, so that the server stores them in the order typed. */
export async function flushOutbox(): Promise<void> {
  if (isFlushing) return;
  isFlushing = true;
  for (let message = findSendableMessage(); message; message = findSendableMessage()) {
    await deliverMessage(message);
  }
  isFlushing = false;
}

export function sendMessage(text: string): void {
  const createdAt = new Date(getServerNowMs()).toISOString();
  useChatStore.setState(({ outbox, spaceId }) => ({
    outbox: [...outbox, { clientId: randomUUID(), spaceId, text, createdAt, status: 'queued' }],
    draft: '',
  }));
  void flushOutbox();
}

/** Sends a failed message again, to the space that the user is in now. */
export function retryMessage(clientId: string): void {
  updateUnsentMessage(clientId, { status: 'queued', spaceId: useChatStore.getState().spaceId });
  void flushOutbox();
}

export async function loadEarlierMessages(): Promise<void> {
  const { spaceId, messages, isLoadingEarlier } = useChatStore.getState();
  if (isLoadingEarlier) return;
  useChatStore.setState({ isLoadingEarlier: true });
  try {
    const beforeSequence = messages[0]?.sequence ?? Number.MAX_SAFE_INTEGER;
    const page = await sendRoomCommand('chat:history', { beforeSequence });
    if (useChatStore.getState().spaceId !== spaceId) return;
    mergeMessages(page.messages);
    useChatStore.setState({ hasEarlier: page.hasEarlier });
  } catch (error) {
    showRoomError(error);
  } finally {
    useChatStore.setState({ isLoadingEarlier: false });
  }
}
