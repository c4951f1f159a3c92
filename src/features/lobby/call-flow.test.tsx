import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Text } from 'react-native';

import type { CaptureDevice } from '@/lib/adapters/media';
import { ApiError, type Schema } from '@/lib/api';
import { createFakeMediaAdapter } from '@/lib/media/testing/fake-media-adapter';
import {
  buildLesson,
  buildUser,
  fakeServer,
  getTimestampIn,
  renderWithProviders,
  signInAs,
} from '@/testing';

import { CallFlow } from './call-flow';
import { POLL_INTERVAL_MS } from './use-call-details';

const ROOM_ID = 'lesson-1';
const appStateListeners = new Set<(status: AppStateStatus) => void>();
let lesson: Schema<'Lesson'>;

function renderLobby(overrides: Partial<Schema<'Lesson'>> = {}, denied: CaptureDevice[] = []) {
  lesson = buildLesson(overrides);
  const media = createFakeMediaAdapter(denied);
  renderWithProviders(
    <CallFlow
      roomId={ROOM_ID}
      kind="lesson"
      renderRoom={({ isListener }) => <Text>{isListener ? 'Room as a listener' : 'Room'}</Text>}
    />,
    { adapters: { media } },
  );
  return media;
}

async function announceStatus(status: Schema<'LessonStatus'>, roomId = ROOM_ID) {
  await act(async () => fakeServer.emit('lesson:status', { roomId, status }));
}

async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  await act(async () => [...appStateListeners].forEach((listener) => listener(status)));
}

beforeEach(() => {
  jest.useFakeTimers();
  signInAs(buildUser());
  fakeServer.onRequest(`GET /lessons/${ROOM_ID}`, () => lesson);
  fakeServer.onCommand('lobby:enter', () => ({ roomId: ROOM_ID, status: lesson.status }));
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});

afterEach(() => jest.useRealTimers());

describe('a waiting student', () => {
  test('sees when the lesson starts and which devices will be on', async () => {
    renderLobby({ startsAt: getTimestampIn(4) });

    expect(await screen.findByText('Starts in 4 minutes')).toBeOnTheScreen();
    expect(screen.getByText(/camera on and the microphone off/)).toBeOnTheScreen();
  });

  test('enters the room without a tap when the teacher opens the lesson', async () => {
    renderLobby();
    await screen.findByTestId('lobby-waiting');

    await announceStatus('live');

    expect(screen.getByText('Room')).toBeOnTheScreen();
  });

  test('keeps waiting when another lesson opens', async () => {
    renderLobby();
    await screen.findByTestId('lobby-waiting');

    await announceStatus('live', 'lesson-2');

    expect(screen.getByTestId('lobby-waiting')).toBeOnTheScreen();
  });

  test('is admitted by polling while the socket is down', async () => {
    fakeServer.setConnected(false);
    renderLobby();
    await screen.findByTestId('lobby-waiting');
    lesson = { ...lesson, status: 'live' };

    await act(() => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS));

    expect(await screen.findByText('Room')).toBeOnTheScreen();
  });

  test('reaches the waiting screen without a tap after the first request failed', async () => {
    fakeServer.onRequest(`GET /lessons/${ROOM_ID}`, () => {
      throw new ApiError('timeout');
    });
    renderLobby();
    await screen.findByRole('button', { name: 'Try again' });
    fakeServer.onRequest(`GET /lessons/${ROOM_ID}`, () => lesson);

    await act(() => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS));

    expect(await screen.findByTestId('lobby-waiting')).toBeOnTheScreen();
  });

  test('does not poll while the socket is up', async () => {
    renderLobby();
    await screen.findByTestId('lobby-waiting');

    await act(() => jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS));

    expect(fakeServer.requests.filter(({ route }) => route.includes('/lessons'))).toHaveLength(1);
  });

  test('is admitted on a reconnect if the lesson opened meanwhile', async () => {
    renderLobby();
    await screen.findByTestId('lobby-waiting');
    act(() => fakeServer.setConnected(false));
    lesson = { ...lesson, status: 'live' };

    act(() => fakeServer.setConnected(true));

    expect(await screen.findByText('Room')).toBeOnTheScreen();
  });

  test('is admitted only after the app returns from the background', async () => {
    renderLobby();
    await screen.findByTestId('lobby-waiting');
    await setAppState('background');

    await announceStatus('live');
    expect(screen.queryByText('Room')).toBeNull();
    await setAppState('active');

    expect(screen.getByText('Room')).toBeOnTheScreen();
  });

  test('is told of a cancellation, and the camera stops', async () => {
    const media = renderLobby();
    await screen.findByTestId('self-view');

    await announceStatus('cancelled');

    expect(screen.getByText('The lesson was cancelled')).toBeOnTheScreen();
    expect((await media.openCamera.mock.results[0].value).release).toHaveBeenCalled();
  });
});

describe('the device check of a live lesson', () => {
  test('waits for a tap on Join', async () => {
    renderLobby({ status: 'live' });
    const joinButton = await screen.findByRole('button', { name: 'Join lesson' });
    expect(screen.queryByText('Room')).toBeNull();

    fireEvent.press(joinButton);

    expect(await screen.findByText('Room')).toBeOnTheScreen();
  });

  test('offers only a listener join when both permissions are denied', async () => {
    renderLobby({ status: 'live' }, ['camera', 'microphone']);
    await screen.findByText('Camera and microphone access is off');
    expect(screen.queryByRole('button', { name: 'Join with audio only' })).toBeNull();

    fireEvent.press(screen.getByRole('button', { name: 'Join as a listener' }));

    expect(await screen.findByText('Room as a listener')).toBeOnTheScreen();
  });

  test('links a denied camera to the system settings', async () => {
    const media = renderLobby({ status: 'live' }, ['camera']);

    fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(media.openSystemSettings).toHaveBeenCalled();
  });

  test('notices a permission that was granted in the system settings', async () => {
    const media = renderLobby({ status: 'live' }, ['camera']);
    await screen.findByText('Camera access is off');
    media.getPermission.mockResolvedValue('granted');

    await setAppState('active');

    expect(await screen.findByRole('button', { name: 'Join lesson' })).toBeOnTheScreen();
  });

  test('remembers the background for the next lesson', async () => {
    renderLobby({ status: 'live' });
    fireEvent.press(await screen.findByRole('radio', { name: 'Blur' }));
    screen.unmount();

    renderLobby({ status: 'live' });

    expect(await screen.findByRole('radio', { name: 'Blur' })).toBeChecked();
  });
});

describe('the teacher of a scheduled lesson', () => {
  beforeEach(() => signInAs(buildUser({ id: 'teacher-1', role: 'teacher' })));

  test('sees how many students are waiting', async () => {
    renderLobby();
    await screen.findByText('Nobody is waiting yet');

    const attendance = { roomId: ROOM_ID, waitingCount: 3, participantCount: 0 };
    act(() => fakeServer.emit('lesson:attendance', attendance));

    expect(await screen.findByText('3 students are waiting')).toBeOnTheScreen();
  });

  test('opens it and enters with one tap', async () => {
    fakeServer.onRequest(`POST /lessons/${ROOM_ID}/open`, () => ({ ...lesson, status: 'live' }));
    renderLobby();

    fireEvent.press(await screen.findByRole('button', { name: 'Open lesson' }));

    expect(await screen.findByText('Room')).toBeOnTheScreen();
  });

  test('stays in the Lobby and sees why if opening fails', async () => {
    fakeServer.onRequest(`POST /lessons/${ROOM_ID}/open`, () => {
      throw new ApiError('outside_join_window');
    });
    renderLobby();

    fireEvent.press(await screen.findByRole('button', { name: 'Open lesson' }));

    expect(await screen.findByText(/too early or too late/)).toBeOnTheScreen();
    expect(screen.queryByText('Room')).toBeNull();
  });
});

describe('a Lobby that cannot be entered', () => {
  test('tells a student who is not enrolled, without asking for the camera', async () => {
    fakeServer.onRequest(`GET /lessons/${ROOM_ID}`, () => {
      throw new ApiError('not_enrolled');
    });

    const media = renderLobby();

    expect(await screen.findByText('You are not enrolled')).toBeOnTheScreen();
    expect(media.requestPermission).not.toHaveBeenCalled();
  });

  test('says that a lesson which was never opened was not held', async () => {
    renderLobby({ startsAt: getTimestampIn(-60), endsAt: getTimestampIn(-15) });

    expect(await screen.findByText('The lesson was not held')).toBeOnTheScreen();
  });

  test('loads on a retry after a failed request', async () => {
    fakeServer.onRequest(`GET /lessons/${ROOM_ID}`, () => {
      throw new ApiError('unavailable');
    });
    renderLobby();
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    fakeServer.onRequest(`GET /lessons/${ROOM_ID}`, () => lesson);

    fireEvent.press(retryButton);

    await waitFor(() => expect(screen.getByTestId('lobby-waiting')).toBeOnTheScreen());
  });
});
