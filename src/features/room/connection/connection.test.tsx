import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { ApiError, type ApiErrorCode } from '@/lib/api';
import { fakeServer, getTimestampIn } from '@/testing';

import { JOIN_RETRY_DELAY_MS, showStage } from '../presence';
import { ROOM_ID, SOFIA, TEACHER } from '../testing/fixtures';
import {
  emitEvent,
  getCommands,
  joinRoom,
  pressButton,
  renderRoom,
  serveSnapshot,
  setSocketConnected,
} from '../testing/render-room';
import { RECONNECT_TIMEOUT_MS } from './use-connection-timeout';

const SNACKBAR_FADE_MS = 500;

function refuseJoin(code: ApiErrorCode) {
  fakeServer.onCommand('room:join', () => {
    throw new ApiError(code);
  });
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe('joining', () => {
  it.each([
    ['not_enrolled', 'You are not enrolled'],
    ['room_ended', 'The lesson has ended'],
    ['removed', 'You were removed from the lesson'],
    ['room_full', 'The room is full'],
  ] as const)('explains the refusal %s', async (code, expectedTitle) => {
    refuseJoin(code);
    await renderRoom();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('tells a refused guest about the link, not about enrollment', async () => {
    fakeServer.onCommand('room:join', () => {
      throw new ApiError('forbidden');
    });
    await renderRoom('consultation');
    expect(screen.getByText('This link is no longer valid')).toBeOnTheScreen();
  });

  it('retries a join that failed for a transient reason', async () => {
    refuseJoin('unavailable');
    await renderRoom();
    serveSnapshot();
    await advanceTime(JOIN_RETRY_DELAY_MS);
    expect(screen.getByTestId('room-screen')).toBeOnTheScreen();
  });

  it("ignores another room's events", async () => {
    await joinRoom();
    await emitEvent('room:exit', { roomId: 'other-room', reason: 'ended' });
    expect(screen.getByTestId('room-screen')).toBeOnTheScreen();
  });
});

describe('reconnecting', () => {
  it('marks a join after a disconnect as a reconnect', async () => {
    await joinRoom();
    await setSocketConnected(false);
    await setSocketConnected(true);
    expect(getCommands('room:join').map(({ isReconnect }) => isReconnect)).toEqual([false, true]);
  });

  it('keeps the media while only the socket is down', async () => {
    const { media } = await joinRoom();
    await setSocketConnected(false);
    await advanceTime(RECONNECT_TIMEOUT_MS);
    expect(media.store.getState().connection).toBe('connected');
  });

  it('offers the Lobby only after 60 seconds', async () => {
    await joinRoom();
    await setSocketConnected(false);
    await advanceTime(RECONNECT_TIMEOUT_MS - 1000);
    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
    expect(screen.queryByText('Back to lobby')).toBeNull();
    await advanceTime(1000);
    expect(screen.getByText('Back to lobby')).toBeOnTheScreen();
  });

  it('starts the 60 seconds again after a recovery', async () => {
    await joinRoom();
    await setSocketConnected(false);
    await advanceTime(40_000);
    await setSocketConnected(true);
    await setSocketConnected(false);
    await advanceTime(40_000);
    expect(screen.queryByText('Back to lobby')).toBeNull();
  });

  it('releases the devices when socket and media stay down for 60 seconds', async () => {
    const { media } = await joinRoom();
    await setSocketConnected(false);
    act(() => media.store.setState({ connection: 'reconnecting' }));
    await advanceTime(RECONNECT_TIMEOUT_MS);
    expect(screen.getByText('The connection was lost')).toBeOnTheScreen();
    expect(media.store.getState().phase).toBe('idle');
  });

  it('stops incoming video when the user continues with audio only', async () => {
    const { media } = await joinRoom();
    act(() => media.store.setState({ connection: 'reconnecting' }));
    await pressButton('Continue with audio only');
    expect(media.store.getState().settings.incomingVideo).toBe('off');
  });

  it('reports lost media once while the board is open', async () => {
    const { media } = await joinRoom();
    act(() => showStage('board'));
    act(() => media.store.setState({ connection: 'reconnecting' }));
    expect(screen.getAllByText('Reconnecting…')).toHaveLength(1);
  });

  it('does not join again after another device has replaced this one', async () => {
    await joinRoom();
    await emitEvent('room:exit', { roomId: ROOM_ID, reason: 'replaced' });
    await setSocketConnected(false);
    await setSocketConnected(true);
    expect(screen.getByText('You joined on another device')).toBeOnTheScreen();
    expect(getCommands('room:join')).toHaveLength(1);
  });
});

describe('leaving', () => {
  it('names the lesson and its duration when it ends', async () => {
    await joinRoom();
    await emitEvent('room:exit', { roomId: ROOM_ID, reason: 'ended' });
    expect(screen.getByText('Geometry: triangles · 44 min')).toBeOnTheScreen();
  });

  it("dismisses the room's snackbar", async () => {
    await joinRoom();
    await emitEvent('recording:state', { roomId: ROOM_ID, isRecording: false });
    expect(screen.getByTestId('snackbar')).toBeOnTheScreen();
    await emitEvent('room:exit', { roomId: ROOM_ID, reason: 'ended' });
    await advanceTime(SNACKBAR_FADE_MS);
    expect(screen.queryByTestId('snackbar')).toBeNull();
  });

  it('shows no error for a command that fails after the exit', async () => {
    let refuseCommand = (_error: ApiError) => {};
    fakeServer.onCommand('hand', () => new Promise((_, reject) => (refuseCommand = reject)));
    await joinRoom();
    await pressButton('Raise hand');
    await emitEvent('room:exit', { roomId: ROOM_ID, reason: 'ended' });
    refuseCommand(new ApiError('room_ended'));
    await advanceTime(SNACKBAR_FADE_MS);
    expect(screen.queryByTestId('snackbar')).toBeNull();
  });

  it('tells the server when the screen closes', async () => {
    await joinRoom();
    screen.unmount();
    expect(getCommands('room:leave')).toEqual([{ roomId: ROOM_ID }]);
  });

  it('closes the open panel on the first back press and asks on the second', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { onExit } = await joinRoom();
    const pressBack = () => act(async () => addListener.mock.calls.at(-1)?.[1]());
    await pressButton('Chat');
    await pressBack();
    expect(screen.queryByTestId('chat-panel')).toBeNull();
    await pressBack();
    expect(screen.getByText('Leave the lesson?')).toBeOnTheScreen();
    expect(onExit).not.toHaveBeenCalled();
  });

  it('stays in the room when ending the lesson fails', async () => {
    fakeServer.onRequest(`POST /lessons/${ROOM_ID}/end`, () => {
      throw new ApiError('timeout');
    });
    await joinRoom({ selfId: TEACHER.id });
    await pressButton('Leave');
    await pressButton('End lesson for everyone');
    await pressButton('End lesson');
    expect(await screen.findByText('This is taking too long. Try again.')).toBeOnTheScreen();
    expect(screen.getByTestId('room-screen')).toBeOnTheScreen();
  });
});

describe('notices', () => {
  it('warns the host from 5 minutes before the automatic end', async () => {
    await joinRoom({ selfId: TEACHER.id, autoEndsAt: getTimestampIn(6) });
    expect(screen.queryByText(/ends automatically/)).toBeNull();
    await advanceTime(65_000);
    expect(screen.getByText('The lesson ends automatically in 5 minutes.')).toBeOnTheScreen();
  });

  it('tells a student that the teacher will be back', async () => {
    await joinRoom();
    const participant = { ...TEACHER, presence: 'left' as const };
    await emitEvent('participant:update', { roomId: ROOM_ID, participant });
    expect(screen.getByText('The teacher will be back soon')).toBeOnTheScreen();
  });

  it('tells a lone host who is expected', async () => {
    await joinRoom({ selfId: TEACHER.id, participants: [TEACHER, { ...SOFIA, presence: 'left' }] });
    expect(screen.getByText('Expected: Sofia, Maksym')).toBeOnTheScreen();
  });
});
