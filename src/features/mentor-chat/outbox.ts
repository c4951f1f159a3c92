import { randomUUID } from 'expo-crypto';

import { showError } from '@/components/snackbar';
import { api, ApiError } from '@/lib/api';
import { useSession } from '@/lib/session';
import { getServerNowMs } from '@/lib/time';
import { defineUserStore } from '@/lib/user-store';

import { refreshThreads, storeMessage } from './queries';

const RETRY_INTERVAL_MS = 2000;

export interface QueuedMessage {
  clientId: string;
  threadId: string;
  text: string;
  queuedAt: string;
  /** The server refused it, so it waits for a tap and does not block later messages. */
  isFailed: boolean;
}

interface OutboxState {
  /** In sending order. */
  queue: QueuedMessage[];
  /** The composer's text, by thread ID. */
  drafts: Record<string, string>;
}

export const getOutbox = defineUserStore<OutboxState>('mentor-outbox', { queue: [], drafts: {} });

export function setDraft(userId: string, threadId: string, text: string): void {
  getOutbox(userId).setState(({ drafts }) => ({ drafts: { ...drafts, [threadId]: text } }));
}

/** Moves the composer's text to the end of the queue, in one write. */
export function enqueueMessage(userId: string, threadId: string, text: string): void {
  const queuedAt = new Date(getServerNowMs()).toISOString();
  getOutbox(userId).setState(({ queue, drafts }) => ({
    queue: [...queue, { clientId: randomUUID(), threadId, text, queuedAt, isFailed: false }],
    drafts: { ...drafts, [threadId]: '' },
  }));
}

export function setMessageFailed(userId: string, clientId: string, isFailed: boolean): void {
  getOutbox(userId).setState(({ queue }) => ({
    queue: queue.map((queued) => (queued.clientId === clientId ? { ...queued, isFailed } : queued)),
  }));
}

function dequeueMessage(userId: string, clientId: string): void {
  getOutbox(userId).setState(({ queue }) => ({
    queue: queue.filter((queued) => queued.clientId !== clientId),
  }));
}

/** Resolves false if the message must stay first in the queue for another attempt. */
async function sendMessage(userId: string, queued: QueuedMessage): Promise<boolean> {
  const { threadId, clientId, text } = queued;
  try {
    const body = { clientId, text };
    storeMessage(await api.post('/mentor-threads/{id}/messages', { path: { id: threadId }, body }));
    dequeueMessage(userId, clientId);
    return true;
  } catch (error) {
    const hasSessionEnded = useSession.getState().user?.id !== userId;
    if (!(error instanceof ApiError) || error.isTransient || hasSessionEnded) return false;
    showError(error);
    if (error.code === 'mentor_changed' || error.code === 'not_found') {
      // The thread is gone, so no screen could show the message.
      dequeueMessage(userId, clientId);
      refreshThreads();
    } else {
      setMessageFailed(userId, clientId, true);
    }
    return true;
  }
}

/**
 * Sends the user's queue in order, one message at a time, until `stop` is called. A resend keeps
 * its clientId, so the server stores it once. `flush` skips the wait before the next attempt.
 */
export function startOutboxSender(userId: string): { flush: () => void; stop: () => void } {
  const outbox = getOutbox(userId);
  let isSending = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function flush(): Promise<void> {
    const next = outbox.getState().queue.find(({ isFailed }) => !isFailed);
    if (!next || isSending || isStopped) return;
    clearTimeout(retryTimer);
    isSending = true;
    const isSettled = await sendMessage(userId, next);
    isSending = false;
    if (isSettled) void flush();
    else if (!isStopped) retryTimer = setTimeout(flush, RETRY_INTERVAL_MS);
  }

  const unsubscribe = outbox.subscribe((state, previous) => {
    if (state.queue !== previous.queue) void flush();
  });
  void flush();

  function stop(): void {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  }
  return { flush: () => void flush(), stop };
}
