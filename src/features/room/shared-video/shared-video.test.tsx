import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser, fakeServer, getTimestampIn, signInAs } from '@/testing';

import { ROOM_ID, TEACHER } from '../testing/fixtures';
import { emitEvent, getCommands, joinRoom, pressButton } from '../testing/render-room';

async function openPicker() {
  signInAs(buildUser({ role: 'teacher' }));
  await joinRoom({ selfId: TEACHER.id });
  await pressButton('Lesson tools');
  await pressButton('Watch together');
}

it("shares the recording that the host picks from the class's list", async () => {
  const recording = {
    id: 'recording-1',
    title: 'Fractions',
    createdAt: getTimestampIn(-60),
    durationSec: 600,
  };
  fakeServer.onRequest('GET /recordings', ({ query }) => ({
    recordings: query.shareableInLessonId === ROOM_ID ? [recording] : [],
  }));
  await openPicker();
  fireEvent.press(await screen.findByText('Fractions'));
  expect(getCommands('video:start')).toMatchObject([{ recordingId: 'recording-1' }]);
});

it('offers a retry when the recordings fail to load', async () => {
  await openPicker();
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeTruthy();
});

it('pauses a playing video when the host opens the board', async () => {
  const startedAt = getTimestampIn(-1);
  const changes = {
    revision: 0,
    latestRevision: 0,
    clearedRevision: 0,
    strokes: [],
    erasedRevisions: [],
  };
  await joinRoom({
    selfId: TEACHER.id,
    board: { openedAt: getTimestampIn(0), changes },
    video: {
      id: 'video-1',
      kind: 'youtube',
      source: 'aB3_dE6-hI9',
      title: '',
      playing: true,
      positionSec: 0,
      startedAt,
      updatedAt: startedAt,
    },
  });
  await emitEvent('board:open', { spaceId: ROOM_ID, openedAt: getTimestampIn(0) });
  expect(getCommands('video:state')).toMatchObject([{ videoId: 'video-1', playing: false }]);
});
