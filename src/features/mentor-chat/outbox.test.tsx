import { act } from '@testing-library/react-native';

import { ApiError, type ApiErrorCode } from '@/lib/api';
import { countUnsentMessages, signOut } from '@/lib/session';
import { buildUser, fakeServer, renderWithProviders, setOnline, signInAs } from '@/testing';

import { MentorChatSync } from './mentor-chat-sync';
import { enqueueMessage, getOutbox } from './outbox';

const SEND_ROUTE = 'POST /mentor-threads/thread-1/messages';
const user = buildUser();

function advanceSeconds(seconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

async function enqueueTexts(...texts: string[]) {
  for (const text of texts) enqueueMessage(user.id, 'thread-1', text);
  await advanceSeconds(0);
}

function listAttempts() {
  return fakeServer.requests.filter(({ route }) => route === SEND_ROUTE).map(({ body }) => body);
}

function failFirstAttempt(code: ApiErrorCode) {
  fakeServer.onRequest(SEND_ROUTE, ({ body }) => {
    if (listAttempts().length === 1) throw new ApiError(code);
    return { ...body, threadId: 'thread-1' };
  });
}

let unmount: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  signInAs(user);
  getOutbox(user.id).clear();
  fakeServer.onRequest('GET /mentor-threads', () => ({ threads: [] }));
  fakeServer.onRequest(SEND_ROUTE, ({ body }) => ({ ...body, threadId: 'thread-1' }));
  ({ unmount } = renderWithProviders(<MentorChatSync />));
  await advanceSeconds(0);
});

afterEach(() => jest.useRealTimers());

it('sends offline messages in order when the network returns', async () => {
  setOnline(false);
  await enqueueTexts('One', 'Two');

  setOnline(true);
  await advanceSeconds(0);

  expect(listAttempts().map(({ text }) => text)).toEqual(['One', 'Two']);
  expect(countUnsentMessages()).toBe(0);
});

it.each(['timeout', 'rate_limited'] as const)(
  'resends with the same clientId after %s, before any later message',
  async (code) => {
    failFirstAttempt(code);

    await enqueueTexts('One', 'Two');
    await advanceSeconds(2);

    const [first, resent, second] = listAttempts();
    expect(resent).toEqual(first);
    expect(second.text).toBe('Two');
  },
);

it('marks a refused message as failed and sends the next one', async () => {
  failFirstAttempt('invalid_request');

  await enqueueTexts('One', 'Two');

  expect(getOutbox(user.id).getState().queue).toMatchObject([{ text: 'One', isFailed: true }]);
});

it('drops a message to a former mentor', async () => {
  failFirstAttempt('mentor_changed');

  await enqueueTexts('One');

  expect(countUnsentMessages()).toBe(0);
});

it('keeps the queue and sends none of it while another user is signed in', async () => {
  setOnline(false);
  await enqueueTexts('One');
  unmount();

  signInAs(buildUser({ id: 'user-2' }));
  renderWithProviders(<MentorChatSync />);
  setOnline(true);
  await advanceSeconds(5);

  expect(listAttempts()).toEqual([]);
  expect(getOutbox(user.id).getState().queue).toHaveLength(1);
});

it('erases unsent messages on sign-out', async () => {
  setOnline(false);
  await enqueueTexts('One');
  expect(countUnsentMessages()).toBe(1);

  await act(signOut);

  expect(getOutbox(user.id).getState().queue).toEqual([]);
});
