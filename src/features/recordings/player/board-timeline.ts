import type { Schema } from '@/lib/api';

type ReplayedStroke = Schema<'ReplayedStroke'>;

/** Returns the board at `positionSec`. It depends on nothing else, so it is right after any seek. */
export function listVisibleStrokes(
  strokes: ReplayedStroke[],
  positionSec: number,
): Schema<'BoardStroke'>[] {
  return strokes
    .filter(
      ({ addedAtSec, deletedAtSec = Infinity }) =>
        addedAtSec <= positionSec && positionSec < deletedAtSec,
    )
    .map(({ stroke }) => stroke);
}

/** Returns the time of the latest change at or before `positionSec`, or 0. */
export function findLastChange(strokes: ReplayedStroke[], positionSec: number): number {
  let changeSec = 0;
  for (const { addedAtSec, deletedAtSec = Infinity } of strokes) {
    if (addedAtSec <= positionSec) changeSec = Math.max(changeSec, addedAtSec);
    if (deletedAtSec <= positionSec) changeSec = Math.max(changeSec, deletedAtSec);
  }
  return changeSec;
}

/** Returns when the next stroke after `positionSec` appears. `strokes` are in draw order. */
export function findNextStroke(strokes: ReplayedStroke[], positionSec: number): number | undefined {
  return strokes.find(({ addedAtSec }) => addedAtSec > positionSec)?.addedAtSec;
}
