import type { Schema } from '@/lib/api';

type Progress = Pick<Schema<'Recording'>, 'positionSec' | 'durationSec'>;

/** The last part of a lesson is goodbyes, so a viewer who stops there has watched it. */
const WATCHED_FRACTION = 0.97;

export function getWatchedFraction({ positionSec, durationSec }: Progress): number {
  const fraction = durationSec > 0 ? positionSec / durationSec : 0;
  return fraction >= WATCHED_FRACTION ? 1 : fraction;
}

/** A watched recording plays again from the start. */
export function getResumePosition(progress: Progress): number {
  return getWatchedFraction(progress) === 1 ? 0 : progress.positionSec;
}
