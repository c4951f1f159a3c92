import type { Schema } from '@/lib/api';

import { useLayoutStore, usePresenceStore } from '../presence';
import { buildSnapshot, ROOM_ID } from '../testing/fixtures';
import { sharedVideoModule } from './video-store';

const video: Schema<'SharedVideo'> = {
  id: 'video-1',
  kind: 'file',
  source: 'https://media.example/sun.mp4',
  title: 'Sun',
  playing: false,
  positionSec: 0,
  startedAt: '2030-01-14T09:00:00Z',
  updatedAt: '2030-01-14T09:00:00Z',
};

function applySnapshot(overrides: Partial<Schema<'RoomSnapshot'>>) {
  const snapshot = buildSnapshot(overrides);
  usePresenceStore.setState({ roomId: ROOM_ID, spaceId: snapshot.spaceId });
  sharedVideoModule.applySnapshot?.(snapshot);
}

function getStage() {
  return useLayoutStore.getState().stage;
}

beforeEach(() => {
  sharedVideoModule.reset();
  useLayoutStore.setState({ stage: null });
});

test('hides the video in a group and shows it again after the return', () => {
  applySnapshot({ video });
  applySnapshot({ video, spaceId: 'group-1' });
  expect(getStage()).toBeNull();
  applySnapshot({ video });
  expect(getStage()).toBe('video');
});

test('leaves the stage to a board that was opened after the video', () => {
  const changes = {
    revision: 0,
    latestRevision: 0,
    clearedRevision: 0,
    strokes: [],
    erasedRevisions: [],
  };
  applySnapshot({ video, board: { openedAt: '2030-01-14T09:05:00Z', changes } });
  expect(getStage()).toBeNull();
});

test.each([
  ['stays dismissed when the host seeks', { positionSec: 30 }, null],
  ['returns when the host resumes it', { playing: true }, 'video'],
])('a dismissed video %s', (_, change, expected) => {
  applySnapshot({ video });
  useLayoutStore.setState({ stage: null });
  sharedVideoModule.events?.['video:state']?.({ roomId: ROOM_ID, video: { ...video, ...change } });
  expect(getStage()).toBe(expected);
});
