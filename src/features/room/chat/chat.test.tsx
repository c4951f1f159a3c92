import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api';
import { countUnsentMessages } from '@/lib/session';
import { fakeServer } from '@/testing';

import {
  buildMessage,
  buildModeration,
  buildSnapshot,
  MAKSYM,
  ROOM_ID,
  SOFIA,
} from '../testing/fixtures';
import {
  emitEvent,
  getCommands,
  joinRoom,
  pressButton,
  serveSnapshot,
  setSocketConnected,
} from '../testing/render-room';

function acceptMessages() {
  fakeServer.onCommand('chat:message', ({ clientId, text, spaceId }) => {
    const sequence = getCommands('chat:message').length;
    const message = buildMessage(sequence, {
      clientId,
      text,
      threadId: spaceId,
      senderId: SOFIA.id,
    });
    fakeServer.emit('chat:message', message);
    return message;
  });
}

async function openChat(...parameters: Parameters<typeof joinRoom>) {
  await joinRoom(...parameters);
  await pressButton(/^Chat/);
}

async function sendText(text: string) {
  fireEvent.changeText(screen.getByTestId('message-input'), text);
  await pressButton('Send');
}

beforeEach(acceptMessages);

describe('sending', () => {
  it('counts an unsent message for the sign-out warning', async () => {
    await openChat();
    await setSocketConnected(false);

    await sendText('Hello');

    expect(countUnsentMessages()).toBe(1);
  });

  it('shows a message once although it arrives as an event and an acknowledgement', async () => {
    await openChat();
    await sendText('  Hello  ');
    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  it('sends messages typed offline in order, after the join', async () => {
    await openChat();
    await setSocketConnected(false);
    await sendText('First');
    await sendText('Second');
    fakeServer.commands.length = 0;
    await setSocketConnected(true);
    const actual = fakeServer.commands
      .filter(({ name }) => name === 'room:join' || name === 'chat:message')
      .map(({ name, payload }: any) => payload.text ?? name);
    expect(actual).toEqual(['room:join', 'First', 'Second']);
  });

  it('does not resend a message whose acknowledgement was lost but that was stored', async () => {
    await openChat();
    fakeServer.onCommand('chat:message', ({ clientId, text }) => {
      const messages = [buildMessage(1, { clientId, text, senderId: SOFIA.id })];
      serveSnapshot({ chat: { messages, hasEarlier: false } });
      fakeServer.setConnected(false);
      throw new Error('socket has been disconnected');
    });
    await sendText('Hello');
    await setSocketConnected(true);
    expect(getCommands('chat:message')).toHaveLength(1);
    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  it('retries a refused message with the same clientId', async () => {
    await openChat();
    fakeServer.onCommand('chat:message', () => {
      throw new ApiError('rate_limited');
    });
    await sendText('Hello');
    acceptMessages();
    await pressButton('Send again');
    const [first, second] = getCommands('chat:message');
    expect(second.clientId).toBe(first.clientId);
    expect(screen.queryByText('Not sent')).toBeNull();
  });

  it('lets a student discard a refused message', async () => {
    await openChat();
    fakeServer.onCommand('chat:message', () => {
      throw new ApiError('locked');
    });
    await sendText('Hello');
    await pressButton(/^Delete the message/);
    expect(screen.queryByText('Hello')).toBeNull();
  });

  it('does not let a student delete a stored message', async () => {
    await openChat();
    await sendText('Hello');
    expect(screen.queryByRole('button', { name: /^Delete the message/ })).toBeNull();
  });

  it('does not send a message typed in a group to the main room by itself', async () => {
    await openChat({ spaceId: 'group-1', groups: [{ id: 'group-1', number: 1 }] });
    await setSocketConnected(false);
    await sendText('Only for my group');
    serveSnapshot();
    await setSocketConnected(true);
    expect(getCommands('chat:message')).toEqual([]);
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });

  it.each([
    ['1000 emoji', '😀'.repeat(1000), 1],
    ['1001 letters', 'я'.repeat(1001), 0],
    ['only spaces', ' \n ', 0],
  ])('counts code points after trimming: %s', async (_name, text, expectedCount) => {
    await openChat();
    await sendText(text);
    expect(getCommands('chat:message')).toHaveLength(expectedCount);
  });

  it.each([
    ['keeps an unsent message for the same user', SOFIA, 1],
    ['hides an unsent message from another user', MAKSYM, 0],
  ])('%s who enters the room again', async (_name, user, expectedCount) => {
    await openChat();
    await setSocketConnected(false);
    await sendText('Hello');
    screen.unmount();
    await setSocketConnected(true);
    await openChat({ selfId: user.id });
    expect(screen.queryAllByText('Hello')).toHaveLength(expectedCount);
  });

  it('keeps the draft through a lock', async () => {
    await openChat();
    fireEvent.changeText(screen.getByTestId('message-input'), 'Half a thought');
    const restrictions = { microphone: false, camera: false, board: false, chat: true };
    await emitEvent('moderation:state', buildModeration({ restrictions }));
    await emitEvent('moderation:state', buildModeration());
    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });
});

describe('receiving', () => {
  it('counts the messages that arrive after the chat was closed', async () => {
    await openChat({ chat: { messages: [buildMessage(1)], hasEarlier: false } });
    await pressButton('Close');
    await emitEvent('chat:message', buildMessage(2));
    expect(screen.getByRole('button', { name: 'Chat, 1 new message' })).toBeOnTheScreen();
  });

  it('keeps the main chat read after a visit to a group', async () => {
    const chat = { messages: [buildMessage(1)], hasEarlier: false };
    await openChat({ chat });
    await pressButton('Close');
    await emitEvent('room:snapshot', buildSnapshot({ spaceId: 'group-1' }));
    await emitEvent('room:snapshot', buildSnapshot({ chat }));
    expect(screen.getByRole('button', { name: 'Chat' })).toBeOnTheScreen();
  });

  it("ignores another space's message", async () => {
    await openChat();
    await emitEvent('chat:message', buildMessage(1, { threadId: 'group-1' }));
    expect(screen.queryByText('Message 1')).toBeNull();
  });

  it('loads the page before the oldest message', async () => {
    fakeServer.onCommand('chat:history', () => ({
      messages: [buildMessage(6)],
      hasEarlier: false,
    }));
    await openChat({ chat: { messages: [buildMessage(7)], hasEarlier: true } });
    await act(async () => fireEvent.press(screen.getByText('Show earlier messages')));
    expect(getCommands('chat:history')).toEqual([{ roomId: ROOM_ID, beforeSequence: 7 }]);
    expect(screen.getByText('Message 6')).toBeOnTheScreen();
  });
});
