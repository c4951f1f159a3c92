import { assert, property, shuffledSubarray } from 'fast-check';
import { VideoQuality } from 'livekit-client';

import { MAX_VIDEO_COUNT, selectVideos } from './subscriptions';

const host = { participantId: 'host', isHost: true, longestSide: 366 };
const students = Array.from({ length: 8 }, (_, index) => ({
  participantId: `student-${index}`,
  isHost: false,
  longestSide: 180,
}));

test('receives each camera at the layer of its tile', () => {
  const actual = selectVideos([host, students[0]], 'all');

  expect(Object.fromEntries(actual)).toEqual({
    host: VideoQuality.MEDIUM,
    'student-0': VideoQuality.LOW,
  });
});

test('keeps the host among at most six cameras, in any tile order', () => {
  const tiles = shuffledSubarray([host, ...students], { minLength: 9 });

  assert(
    property(tiles, (requests) => {
      const actual = selectVideos(requests, 'all');
      expect([actual.size, actual.has('host')]).toEqual([MAX_VIDEO_COUNT, true]);
    }),
    { seed: 1 },
  );
});

test('uses the larger tile of a participant who is shown twice', () => {
  const actual = selectVideos([host, { ...host, longestSide: 100 }], 'all');

  expect(actual.get('host')).toBe(VideoQuality.MEDIUM);
});

test("receives only the host's lowest layer with the data saver", () => {
  const actual = selectVideos([...students, host], 'dataSaver');

  expect([...actual]).toEqual([['host', VideoQuality.LOW]]);
});

test('receives nothing with incoming video off', () => {
  expect(selectVideos([host, ...students], 'off').size).toBe(0);
});
