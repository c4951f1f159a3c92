import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Schema } from '@/lib/api';
import {
  activateFakeMediaSession,
  createFakeMediaAdapter,
} from '@/lib/media/testing/fake-media-adapter';
import type { ServerEventName, ServerEventPayload } from '@/lib/realtime';
import { buildUser, fakeServer, renderWithProviders, signInAs } from '@/testing';

import { clearChat } from '../chat/chat-store';
import { RoomScreen } from '../room-screen';
import { buildSnapshot, ROOM_ID } from './fixtures';

// The chat keeps its outbox and read position after the room closes.
beforeEach(clearChat);

/** Makes the server answer each later room:join with this snapshot. */
export function serveSnapshot(overrides: Partial<Schema<'RoomSnapshot'>> = {}) {
  fakeServer.onCommand('room:join', () =>
    fakeServer.emit('room:snapshot', buildSnapshot(overrides)),
  );
}

/** Renders the room against the current room:join handler. */
export async function renderRoom(kind: Schema<'RoomKind'> = 'lesson') {
  signInAs(buildUser());
  const adapter = createFakeMediaAdapter();
  const media = await activateFakeMediaSession(adapter);
  const callbacks = { onExit: jest.fn(), onReturnToLobby: jest.fn() };
  renderWithProviders(
    <RoomScreen roomId={ROOM_ID} kind={kind} isListener={false} {...callbacks} />,
    {
      adapters: { media: adapter },
    },
  );
  await act(async () => undefined);
  return { media, ...callbacks };
}

/** Renders a joined room whose grid has a phone's size. */
export async function joinRoom(overrides: Partial<Schema<'RoomSnapshot'>> = {}) {
  serveSnapshot(overrides);
  const room = await renderRoom(overrides.kind);
  const grid = screen.queryByTestId('tile-grid');
  if (grid) fireEvent(grid, 'layout', { nativeEvent: { layout: { width: 390, height: 620 } } });
  return room;
}

export async function emitEvent<Name extends ServerEventName>(
  name: Name,
  payload: ServerEventPayload<Name>,
) {
  await act(async () => fakeServer.emit(name, payload));
}

export async function setSocketConnected(isConnected: boolean) {
  await act(async () => fakeServer.setConnected(isConnected));
}

export async function pressButton(name: string | RegExp) {
  await act(async () => void fireEvent.press(screen.getByRole('button', { name })));
}

export function getCommands(name: string): any[] {
  return fakeServer.commands
    .filter((command) => command.name === name)
    .map(({ payload }) => payload);
}
