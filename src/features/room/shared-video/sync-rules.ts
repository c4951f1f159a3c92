import type { PlayerStatus } from '@/lib/adapters/player';
import type { Schema } from '@/lib/api';

export type SharedVideo = Schema<'SharedVideo'>;
export type Timeline = Pick<SharedVideo, 'playing' | 'positionSec' | 'updatedAt'>;

const MAX_DRIFT_SEC = 2;
/** After a host's command and while paused, a seek interrupts nothing, so it can be exact. */
const MAX_OFFSET_SEC = 0.5;
/** A seek refills the buffer. Without a cooldown, a slow connection would seek and never play. */
const SEEK_COOLDOWN_MS = 3000;

/** `durationSec` is 0 while unknown. */
export function getExpectedPositionSec(
  timeline: Timeline,
  serverNowMs: number,
  durationSec: number,
): number {
  const elapsedMs = timeline.playing ? serverNowMs - Date.parse(timeline.updatedAt) : 0;
  return Math.min(timeline.positionSec + Math.max(0, elapsedMs) / 1000, durationSec || Infinity);
}

export function hasEnded(expectedPositionSec: number, durationSec: number): boolean {
  return durationSec > 0 && expectedPositionSec >= durationSec;
}

/** The host pauses on the frame that they see, unless their own player is out of sync. */
export function getHostPositionSec(expectedPositionSec: number, status: PlayerStatus): number {
  const isInSync = Math.abs(status.positionSec - expectedPositionSec) <= MAX_DRIFT_SEC;
  return isInSync && status.isPlaying ? status.positionSec : expectedPositionSec;
}

interface SyncInput {
  timeline: Timeline;
  status: PlayerStatus;
  serverNowMs: number;
  /** The player has not yet been aligned with this timeline. */
  isNewTimeline: boolean;
  lastSeekAtMs: number;
}

export interface Correction {
  seekToSec?: number;
  action?: 'play' | 'pause';
}

/** Returns what brings the player back to the room's timeline. It never changes the timeline. */
export function planCorrection(input: SyncInput): Correction {
  const { timeline, status, serverNowMs, isNewTimeline, lastSeekAtMs } = input;
  const expectedSec = getExpectedPositionSec(timeline, serverNowMs, status.durationSec);
  const shouldPlay = timeline.playing && !hasEnded(expectedSec, status.durationSec);
  const toleranceSec = isNewTimeline || !timeline.playing ? MAX_OFFSET_SEC : MAX_DRIFT_SEC;
  const isSettled = !status.isLoading && serverNowMs - lastSeekAtMs >= SEEK_COOLDOWN_MS;
  const isDrifting = Math.abs(status.positionSec - expectedSec) > toleranceSec;

  const correction: Correction = {};
  if (isDrifting && (isNewTimeline || isSettled)) correction.seekToSec = expectedSec;
  if (shouldPlay && !status.isPlaying && !status.needsTap) correction.action = 'play';
  // A buffering player reports that it is not playing, and would resume by itself.
  if (!shouldPlay && (status.isPlaying || isNewTimeline)) correction.action = 'pause';
  return correction;
}
