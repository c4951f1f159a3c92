import { phone, phoneAdapters, waitUntil, webRtc } from './testing';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { CallFlow } from '@/features/lobby';
import { RoomScreen } from '@/features/room';
import { ROOM_ID } from '@/features/room/testing/fixtures';
import { serveSnapshot } from '@/features/room/testing/render-room';
import { ApiError } from '@/lib/api';
import { buildLesson, buildUser, fakeServer, renderWithProviders, signInAs } from '@/testing';

function serveLesson(status: 'live' | 'ended') {
  fakeServer.onRequest(`GET /lessons/${ROOM_ID}`, () => buildLesson({ id: ROOM_ID, status }));
  fakeServer.onCommand('lobby:enter', () => ({ roomId: ROOM_ID, status }));
}

async function renderCall() {
  signInAs(buildUser());
  serveLesson('live');
  serveSnapshot({ media: { url: 'ws://media.test', token: 'token', spaceId: ROOM_ID } });
  renderWithProviders(
    <CallFlow
      roomId={ROOM_ID}
      kind="lesson"
      renderRoom={(props) => (
        <RoomScreen {...props} roomId={ROOM_ID} kind="lesson" onExit={jest.fn()} />
      )}
    />,
    { adapters: { media: phoneAdapters } },
  );
  await waitUntil(() => screen.getByTestId('self-view'));
}

/** The system closes a hidden app's socket, so the app misses the event of the lesson's end. */
async function endLessonInBackground() {
  await act(async () => {
    phone.setAppState('background');
    fakeServer.setConnected(false);
  });
  serveLesson('ended');
  fakeServer.onCommand('room:join', () => {
    throw new ApiError('room_ended');
  });
}

describe('a lesson that ended while the app was in the background', () => {
  test('shows as ended in the Lobby on return, even without the socket', async () => {
    await renderCall();
    await endLessonInBackground();

    await act(async () => phone.setAppState('active'));

    await waitUntil(() => screen.getByText('The lesson has ended'));
    await waitUntil(() => expect(webRtc.listOpenTracks()).toEqual([]));
  });

  test('shows as ended in the room on return, and releases the devices', async () => {
    await renderCall();
    fireEvent.press(screen.getByRole('button', { name: 'Join lesson' }));
    await waitUntil(() => expect(webRtc.getSentTrack('video')).toBeDefined());
    await endLessonInBackground();

    await act(async () => {
      phone.setAppState('active');
      fakeServer.setConnected(true);
    });

    await waitUntil(() => screen.getByText('The lesson has ended'));
    await waitUntil(() => expect(webRtc.listOpenTracks()).toEqual([]));
    expect(phone.audioLog.at(-1)).toBe('session stopped');
  });
});
