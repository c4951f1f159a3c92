import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { ApiError, type Schema } from '@/lib/api';
import { buildUser, fakeServer, renderWithProviders, signInAs } from '@/testing';

import { RecordingsScreen } from './recordings-screen';
import { buildRecording } from './testing/fixtures';

function serveRecordings(...recordings: Schema<'Recording'>[]) {
  fakeServer.onRequest('GET /recordings', () => ({ recordings }));
}

beforeEach(() => signInAs(buildUser()));

it('says that there are no recordings yet', async () => {
  serveRecordings();
  renderWithProviders(<RecordingsScreen />);
  expect(await screen.findByText('No recordings yet')).toBeOnTheScreen();
});

it.each([
  [{ positionSec: 0 }, /, 10:00$/],
  [{ positionSec: 150 }, /10:00, 25% watched$/],
  [{ positionSec: 590 }, /10:00, Watched$/],
  [{ status: 'processing' }, /Processing$/],
  [{ status: 'failed' }, /Not saved$/],
] as const)('describes a recording with %j', async (overrides, expectedName) => {
  serveRecordings(buildRecording(overrides));
  renderWithProviders(<RecordingsScreen />);
  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('shows a teacher the class instead of their own name', async () => {
  signInAs(buildUser({ id: 'teacher-1', role: 'teacher' }));
  serveRecordings(buildRecording());
  renderWithProviders(<RecordingsScreen />);
  expect(await screen.findByText('7-A')).toBeOnTheScreen();
});

it('shows a recording as ready without a refresh', async () => {
  serveRecordings(buildRecording({ status: 'processing' }));
  renderWithProviders(<RecordingsScreen />);
  await screen.findByText('Processing');

  serveRecordings(buildRecording());
  await act(async () => fakeServer.emit('recordings:changed', {}));

  expect(await screen.findByText('10:00')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  fakeServer.onRequest('GET /recordings', ({ query }) =>
    query.cursor === 'next'
      ? { recordings: [buildRecording({ id: 'older', title: 'Older lesson' })] }
      : { recordings: [buildRecording()], nextCursor: 'next' },
  );
  renderWithProviders(<RecordingsScreen />);
  await screen.findByText('Geometry: angles');

  fireEvent(screen.getByTestId('recording-list'), 'endReached');

  expect(await screen.findByText('Older lesson')).toBeOnTheScreen();
});

it('loads the list again after a failure', async () => {
  fakeServer.onRequest('GET /recordings', () => {
    throw new ApiError('unavailable');
  });
  renderWithProviders(<RecordingsScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  serveRecordings(buildRecording());
  await userEvent.press(retryButton);

  expect(await screen.findByText('Geometry: angles')).toBeOnTheScreen();
});
