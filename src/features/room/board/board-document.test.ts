import type { BoardStroke } from '@/components/board-canvas';

import {
  applyChanges,
  applyEvent,
  EMPTY_DOCUMENT,
  type BoardChanges,
  type BoardDocument,
} from './board-document';

function buildStroke(revision: number): BoardStroke {
  return {
    id: `${revision}`,
    revision,
    authorId: 'a',
    tool: 'pen',
    color: 'red',
    size: 1,
    path: '??',
  };
}

function buildPage(
  revision: number,
  strokeRevisions: number[],
  rest?: Partial<BoardChanges>,
): BoardChanges {
  const strokes = strokeRevisions.map(buildStroke);
  return {
    revision,
    latestRevision: revision,
    clearedRevision: 0,
    erasedRevisions: [],
    strokes,
    ...rest,
  };
}

function listRevisions(document: BoardDocument) {
  return document.strokes.map(({ revision }) => revision);
}

const document = applyChanges(EMPTY_DOCUMENT, 0, buildPage(3, [1, 2, 3]));

test('appends the stroke of the next revision', () => {
  const actual = applyEvent(document, 4, { strokes: [buildStroke(4)] });
  expect(listRevisions(actual)).toEqual([1, 2, 3, 4]);
});

test('ignores an event that it already has', () => {
  expect(applyEvent(document, 3, { strokes: [buildStroke(3)] })).toEqual(document);
});

test('only notes that it is behind when an event would leave a gap', () => {
  const actual = applyEvent(document, 6, { strokes: [buildStroke(6)] });
  expect(actual).toEqual({ ...document, latestRevision: 6 });
});

test('drops the strokes that a page lists as erased', () => {
  const actual = applyChanges(document, 3, buildPage(5, [4], { erasedRevisions: [2] }));
  expect(listRevisions(actual)).toEqual([1, 3, 4]);
});

test('drops the strokes from before a clear that it missed', () => {
  const actual = applyChanges(document, 3, buildPage(6, [6], { clearedRevision: 5 }));
  expect(listRevisions(actual)).toEqual([6]);
});

test('replaces its strokes with a newer snapshot', () => {
  expect(listRevisions(applyChanges(document, 0, buildPage(5, [1, 3, 5])))).toEqual([1, 3, 5]);
});

test('keeps its strokes when it is ahead of the first page of a snapshot', () => {
  const actual = applyChanges(document, 0, buildPage(2, [1, 2], { latestRevision: 9 }));
  expect(actual).toEqual({ ...document, latestRevision: 9 });
});
