import * as fc from 'fast-check';

import type { Schema } from '@/lib/api';

import { findLastChange, findNextStroke, listVisibleStrokes } from './board-timeline';

function buildStroke(id: string, addedAtSec: number, deletedAtSec?: number) {
  return { stroke: { id } as Schema<'BoardStroke'>, addedAtSec, deletedAtSec };
}

const strokes = [buildStroke('a', 0, 20), buildStroke('b', 5, 8), buildStroke('c', 30)];

it.each([
  [0, ['a']],
  [5, ['a', 'b']],
  [8, ['a']],
  [25, []],
  [1000, ['c']],
])('at %d s shows %j', (positionSec, expected) => {
  expect(listVisibleStrokes(strokes, positionSec).map(({ id }) => id)).toEqual(expected);
});

it('finds the next drawing from an empty board', () => {
  expect(findNextStroke(strokes, 25)).toBe(30);
});

it('shows the same board at any position as at the last change before it', () => {
  const second = fc.nat(30);
  const period = fc.tuple(second, fc.option(second, { nil: undefined }));
  const property = fc.property(fc.array(period), second, (periods, positionSec) => {
    const history = periods.map(([start, length], index) =>
      buildStroke(`${index}`, start, length === undefined ? undefined : start + length),
    );
    const actual = listVisibleStrokes(history, findLastChange(history, positionSec));
    expect(actual).toEqual(listVisibleStrokes(history, positionSec));
  });
  fc.assert(property, { seed: 1 });
});
