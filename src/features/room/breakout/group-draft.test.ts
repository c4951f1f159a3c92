import * as fc from 'fast-check';

import { moveToGroup, reconcileDraft } from './group-draft';

describe('moveToGroup', () => {
  it('moves one student and keeps the others', () => {
    const actual = moveToGroup([['a', 'b'], ['c']], 'a', 1);
    expect(actual).toEqual([['b'], ['c', 'a']]);
  });

  it('drops a group that becomes empty', () => {
    expect(moveToGroup([['a'], ['b']], 'a', 1)).toEqual([['b', 'a']]);
  });
});

describe('reconcileDraft', () => {
  it('adds a late student to the smallest group', () => {
    const actual = reconcileDraft([['a', 'b'], ['c']], ['a', 'b', 'c', 'late']);
    expect(actual[1]).toEqual(['c', 'late']);
  });

  it('assigns exactly the present students, to groups that are not empty', () => {
    const ids = fc.shuffledSubarray([...'abcdefghij']);
    fc.assert(
      fc.property(ids, ids, (shuffledIds, presentIds) => {
        const actual = reconcileDraft([shuffledIds.slice(0, 3), shuffledIds.slice(3)], presentIds);
        expect(actual.flat().sort()).toEqual([...presentIds].sort());
        expect(actual).not.toContainEqual([]);
      }),
      { seed: 1 },
    );
  });
});
