import * as fc from 'fast-check';

import { reconcileTileOrder } from './tile-order';

describe('reconcileTileOrder', () => {
  it('puts the pinned participants first', () => {
    const actual = reconcileTileOrder([], ['host', 'self'], ['a', 'self', 'b', 'host']);
    expect(actual).toEqual(['host', 'self', 'a', 'b']);
  });

  it('appends a participant who joins', () => {
    const actual = reconcileTileOrder(['host', 'b', 'c'], ['host'], ['a', 'b', 'c', 'host']);
    expect(actual).toEqual(['host', 'b', 'c', 'a']);
  });

  it('moves only the last tile when a participant leaves', () => {
    const actual = reconcileTileOrder(['host', 'a', 'b', 'c', 'd'], ['host'], ['b', 'c', 'd']);
    expect(actual).toEqual(['host', 'd', 'b', 'c']);
  });

  it('lists each present participant exactly once', () => {
    const ids = fc.shuffledSubarray([...'abcdefghij']);
    fc.assert(
      fc.property(ids, ids, (previousOrder, presentIds) => {
        const actual = reconcileTileOrder(previousOrder, [], presentIds);
        expect([...actual].sort()).toEqual([...presentIds].sort());
      }),
      { seed: 1 },
    );
  });
});
