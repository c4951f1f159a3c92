import type { PlayerStatus } from '@/lib/adapters/player';

import { getExpectedPositionSec, getHostPositionSec, planCorrection } from './sync-rules';

const updatedAt = '2030-01-14T09:00:00Z';
const serverNowMs = Date.parse(updatedAt) + 10_000;
/** At `serverNowMs` it is expected at 110 seconds. */
const playing = { playing: true, positionSec: 100, updatedAt };
const paused = { ...playing, playing: false };
const inSync: PlayerStatus = {
  isLoading: false,
  isPlaying: true,
  positionSec: 110,
  durationSec: 300,
};

function planFor(
  status: Partial<PlayerStatus>,
  input?: Partial<Parameters<typeof planCorrection>[0]>,
) {
  return planCorrection({
    timeline: playing,
    status: { ...inSync, ...status },
    serverNowMs,
    isNewTimeline: false,
    lastSeekAtMs: 0,
    ...input,
  });
}

test('advances the expected position only while playing', () => {
  expect(getExpectedPositionSec(playing, serverNowMs, 300)).toBe(110);
  expect(getExpectedPositionSec(paused, serverNowMs, 300)).toBe(100);
});

test.each([108, 112])('leaves a player at %i seconds alone', (positionSec) => {
  expect(planFor({ positionSec })).toEqual({});
});

test.each([107.9, 112.1])('seeks a player that has drifted to %d seconds', (positionSec) => {
  expect(planFor({ positionSec })).toEqual({ seekToSec: 110 });
});

test('does not seek again during the cooldown', () => {
  expect(planFor({ positionSec: 50 }, { lastSeekAtMs: serverNowMs - 2999 })).toEqual({});
});

test('does not seek a player that is still buffering', () => {
  expect(planFor({ positionSec: 50, isLoading: true })).toEqual({});
});

test("follows the host's seek even during the cooldown", () => {
  const actual = planFor({ positionSec: 50 }, { lastSeekAtMs: serverNowMs, isNewTimeline: true });
  expect(actual).toEqual({ seekToSec: 110 });
});

test('resumes a player that the system has paused', () => {
  expect(planFor({ isPlaying: false, positionSec: 90 })).toEqual({
    seekToSec: 110,
    action: 'play',
  });
});

test('waits for a tap when autoplay is blocked', () => {
  expect(planFor({ isPlaying: false, needsTap: true })).toEqual({});
});

test("shows the host's frame while paused", () => {
  const actual = planFor({ positionSec: 101.5 }, { timeline: paused });
  expect(actual).toEqual({ seekToSec: 100, action: 'pause' });
});

test('pauses a buffering player when the host pauses', () => {
  const status = { isPlaying: false, isLoading: true, positionSec: 100 };
  expect(planFor(status, { timeline: paused, isNewTimeline: true })).toEqual({ action: 'pause' });
});

test('does not restart a video that has ended', () => {
  expect(planFor({ isPlaying: false, positionSec: 105, durationSec: 105 })).toEqual({});
});

test("takes the host's own frame only from a player that is in sync", () => {
  expect(getHostPositionSec(110, { ...inSync, positionSec: 109 })).toBe(109);
  expect(getHostPositionSec(110, { ...inSync, positionSec: 40 })).toBe(110);
});
