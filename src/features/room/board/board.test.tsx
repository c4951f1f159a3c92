import { act, screen } from '@testing-library/react-native';

import type { BoardStroke } from '@/components/board-canvas';
import { ApiError, type Schema } from '@/lib/api';
import { fakeServer } from '@/testing';

import { buildModeration, buildSnapshot, MAKSYM, ROOM_ID, SOFIA } from '../testing/fixtures';
import {
  emitEvent,
  getCommands,
  joinRoom,
  pressButton,
  setSocketConnected,
} from '../testing/render-room';
import { startStrokeSession } from './tool-sessions';

const PEN = { tool: 'pen', color: 'blue', size: 2 } as const;

function buildStroke(revision: number, authorId = MAKSYM.id): BoardStroke {
  return { ...PEN, id: `stroke-${revision}`, revision, authorId, path: '??' };
}

function buildChanges(strokes: BoardStroke[], latestRevision?: number): Schema<'BoardChanges'> {
  const revision = strokes.at(-1)?.revision ?? 0;
  return {
    revision,
    latestRevision: latestRevision ?? revision,
    clearedRevision: 0,
    erasedRevisions: [],
    strokes,
  };
}

function buildBoard(strokes: BoardStroke[] = [], latestRevision?: number): Schema<'BoardState'> {
  return { openedAt: '2030-01-14T09:00:00Z', changes: buildChanges(strokes, latestRevision) };
}

async function drawLine() {
  await act(async () => {
    const session = startStrokeSession(PEN, { x: 0, y: 0 });
    session.addPoint({ x: 250, y: 1000 });
    session.finish();
  });
}

it('sends a stroke as fractions of the page with four decimals', async () => {
  await joinRoom({ board: buildBoard() });
  await drawLine();
  expect(getCommands('board:stroke')).toMatchObject([
    { spaceId: ROOM_ID, points: [0, 0, 0.3333, 1] },
  ]);
});

it('sends a stroke drawn offline after the join', async () => {
  await joinRoom({ board: buildBoard() });
  await setSocketConnected(false);
  await drawLine();
  expect(screen.getByText('Others will see this when you are back online')).toBeTruthy();
  await setSocketConnected(true);
  expect(getCommands('board:stroke')).toHaveLength(1);
});

it('does not send a stroke drawn offline into the group that the student returns to', async () => {
  await joinRoom({ board: buildBoard() });
  await setSocketConnected(false);
  await drawLine();
  fakeServer.onCommand('room:join', () =>
    fakeServer.emit('room:snapshot', buildSnapshot({ spaceId: 'group-1', board: buildBoard() })),
  );
  await setSocketConnected(true);
  expect(getCommands('board:stroke')).toEqual([]);
});

it('drops a refused stroke and says why', async () => {
  fakeServer.onCommand('board:stroke', () => {
    throw new ApiError('board_full');
  });
  await joinRoom({ board: buildBoard() });
  await drawLine();
  expect(screen.getByText(/The board is full/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

it("undoes the user's own latest stroke, not a classmate's", async () => {
  await joinRoom({
    board: buildBoard([buildStroke(1, SOFIA.id), buildStroke(2, SOFIA.id), buildStroke(3)]),
  });
  await pressButton('Undo');
  expect(getCommands('board:erase')).toMatchObject([{ strokeIds: ['stroke-2'] }]);
});

it('loads the remaining pages only when the board is on screen', async () => {
  fakeServer.onCommand('board:sync', ({ afterRevision }) =>
    buildChanges([buildStroke(afterRevision + 1)], 3),
  );
  await joinRoom({ board: { changes: buildChanges([buildStroke(1)], 3) } });
  expect(getCommands('board:sync')).toEqual([]);
  await emitEvent('board:open', { spaceId: ROOM_ID, openedAt: '2030-01-14T09:00:00Z' });
  expect(await screen.findByLabelText('Board with 3 drawings')).toBeTruthy();
});

it('requests a larger page after a fast one', async () => {
  const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
  fakeServer.onCommand('board:sync', ({ afterRevision }) =>
    buildChanges([buildStroke(afterRevision + 1)], 3),
  );
  await joinRoom({ board: buildBoard([buildStroke(1)], 3) });
  await screen.findByLabelText('Board with 3 drawings');
  clock.mockRestore();
  expect(getCommands('board:sync')).toMatchObject([{ maxBytes: 32_768 }, { maxBytes: 65_536 }]);
});

it('does not load the main board again after a return from a group', async () => {
  const strokes = [buildStroke(1), buildStroke(2)];
  await joinRoom({ board: buildBoard(strokes) });
  await emitEvent('room:snapshot', buildSnapshot({ spaceId: 'group-1', board: buildBoard() }));
  expect(screen.getByLabelText('Board with 0 drawings')).toBeTruthy();
  await emitEvent('room:snapshot', buildSnapshot({ board: buildBoard(strokes.slice(0, 1), 2) }));
  expect(screen.getByLabelText('Board with 2 drawings')).toBeTruthy();
  expect(getCommands('board:sync')).toEqual([]);
});

it('keeps a dismissed board one tap away after a reconnect', async () => {
  await joinRoom({ board: buildBoard() });
  await pressButton('Hide the board');
  await setSocketConnected(false);
  await setSocketConnected(true);
  expect(screen.queryByTestId('board-stage')).toBeNull();
  await pressButton('Board');
  expect(screen.getByTestId('board-stage')).toBeTruthy();
});

it('replaces the tools with a notice while drawing is locked', async () => {
  const restrictions = { microphone: false, camera: false, chat: false, board: true };
  await joinRoom({ board: buildBoard(), moderation: buildModeration({ restrictions }) });
  expect(screen.getByText('Drawing is locked for now')).toBeTruthy();
  expect(screen.queryByRole('radio', { name: 'Pen' })).toBeNull();
});
