import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import { ApiError, queryClient, type Schema } from '@/lib/api';
import { buildUser, fakeServer, renderWithProviders, signInAs } from '@/testing';

import { createdPlayers } from '../testing/fake-video';
import { buildRecording } from '../testing/fixtures';
import { PlayerScreen } from './player-screen';

jest.mock('expo-video', () => jest.requireActual('../testing/fake-video'));
jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({ id: 'recording-1' }) }));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => undefined),
}));

/** Signs a different URL for every request. */
function serveRecording(overrides: Partial<Schema<'Recording'>> = {}) {
  const recording = buildRecording(overrides);
  fakeServer.onRequest('GET /recordings/recording-1', () => ({
    recording,
    playbackUrl: recording.status === 'ready' ? `url-${fakeServer.requests.length}` : undefined,
  }));
}

async function loadPlayer(index = 0) {
  await waitFor(() => expect(createdPlayers[index]).toBeDefined());
  await act(async () => createdPlayers[index].setStatus('readyToPlay', 600));
  return createdPlayers[index];
}

function openPlayer(overrides: Partial<Schema<'Recording'>> = {}) {
  serveRecording(overrides);
  renderWithProviders(<PlayerScreen />);
  return loadPlayer();
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

function listSavedPositions() {
  return fakeServer.requests
    .filter(({ route }) => route.startsWith('PUT'))
    .map(({ body }) => body.positionSec);
}

beforeEach(() => {
  createdPlayers.length = 0;
  signInAs(buildUser());
  fakeServer.onRequest('GET /recordings', () => ({ recordings: [] }));
  fakeServer.onRequest('GET /recordings/recording-1/board', () => ({ strokes: [] }));
  fakeServer.onRequest('PUT /recordings/recording-1/progress', () => undefined);
});

it('plays from where the viewer stopped', async () => {
  expect(await openPlayer({ positionSec: 125 })).toMatchObject({ currentTime: 125, playing: true });
});

it('plays a watched recording from the start', async () => {
  expect(await openPlayer({ positionSec: 595 })).toMatchObject({ currentTime: 0, playing: true });
});

it('offers to start over', async () => {
  const player = await openPlayer({ positionSec: 125 });
  await pressButton('Start over');
  expect(player.currentTime).toBe(0);
});

it('saves the position on a pause', async () => {
  const player = await openPlayer();
  await act(async () => player.playTo(42));
  await pressButton('Pause');
  await waitFor(() => expect(listSavedPositions()).toContain(42));
});

it('saves the position when the screen closes', async () => {
  const player = await openPlayer();
  await act(async () => player.playTo(77));
  screen.unmount();
  await waitFor(() => expect(listSavedPositions()).toContain(77));
});

it('keeps the stored position when the screen closes before the video loads', async () => {
  serveRecording({ positionSec: 125 });
  renderWithProviders(<PlayerScreen />);
  await screen.findByRole('button', { name: 'Play' });
  await screen.unmountAsync();
  expect(listSavedPositions()).toEqual([]);
});

it('does not skip before the start', async () => {
  const player = await openPlayer({ positionSec: 4 });
  await pressButton('Back 10 seconds');
  expect(player.currentTime).toBe(0);
});

it('lets a screen reader move the position', async () => {
  const player = await openPlayer({ positionSec: 4 });
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(player.currentTime).toBe(14);
});

it('plays again from the start after the end', async () => {
  const player = await openPlayer();
  await act(async () => player.playTo(600));
  await act(async () => player.pause());
  await pressButton('Play');
  expect(player).toMatchObject({ currentTime: 0, playing: true });
});

it('keeps playing the same URL when the recording is fetched again', async () => {
  await openPlayer();
  await act(() => queryClient.refetchQueries());
  expect(createdPlayers).toHaveLength(1);
});

it('continues with a new URL from the same position after a playback error', async () => {
  const failedPlayer = await openPlayer();
  await act(async () => failedPlayer.playTo(90));
  await act(async () => failedPlayer.setStatus('error'));

  await pressButton('Try again');

  const player = await loadPlayer(1);
  expect(player.uri).not.toBe(failedPlayer.uri);
  expect(player.currentTime).toBe(90);
});

it('returns to portrait when the screen closes in full screen', async () => {
  await openPlayer();
  await pressButton('Full screen');
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.LANDSCAPE);
  await screen.unmountAsync();
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
});

it('leaves full screen when the video fails', async () => {
  const player = await openPlayer();
  await pressButton('Full screen');
  await act(async () => player.setStatus('error'));
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

it('offers the other recordings when there is no board', async () => {
  const other = buildRecording({ id: 'recording-2', title: 'English' });
  fakeServer.onRequest('GET /recordings', () => ({ recordings: [buildRecording(), other] }));
  await openPlayer();
  expect(await screen.findAllByRole('button', { name: /Olena Marchenko/ })).toHaveLength(1);
});

it('starts by itself when processing ends', async () => {
  serveRecording({ status: 'processing' });
  renderWithProviders(<PlayerScreen />);
  await screen.findByText('The recording is being prepared');

  serveRecording();
  await act(async () => fakeServer.emit('recordings:changed', {}));

  expect((await loadPlayer()).playing).toBe(true);
});

it('says that a recording of another class is not available', async () => {
  fakeServer.onRequest('GET /recordings/recording-1', () => {
    throw new ApiError('not_found');
  });
  renderWithProviders(<PlayerScreen />);
  expect(await screen.findByText('This recording is not available')).toBeOnTheScreen();
});
