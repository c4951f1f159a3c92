import type { BoardStroke } from '@/components/board-canvas';
import type { Schema } from '@/lib/api';

export type BoardChanges = Schema<'BoardChanges'>;

/** This device's copy of one board. It is complete when `revision` equals `latestRevision`. */
export interface BoardDocument {
  revision: number;
  latestRevision: number;
  strokes: readonly BoardStroke[];
}

export const EMPTY_DOCUMENT: BoardDocument = { revision: 0, latestRevision: 0, strokes: [] };

/**
 * Applies the changes that follow `afterRevision`. Changes that the document already has, or that
 * would leave a gap, only raise `latestRevision`, so pages and events may arrive in any order.
 */
export function applyChanges(
  document: BoardDocument,
  afterRevision: number,
  changes: BoardChanges,
): BoardDocument {
  const latestRevision = Math.max(document.latestRevision, changes.latestRevision);
  if (afterRevision > document.revision || changes.revision <= document.revision) {
    return { ...document, latestRevision };
  }
  const erasedRevisions = new Set(changes.erasedRevisions);
  const keptStrokes = document.strokes.filter(
    ({ revision }) =>
      revision > changes.clearedRevision &&
      revision <= afterRevision &&
      !erasedRevisions.has(revision),
  );
  return {
    revision: changes.revision,
    latestRevision,
    strokes: [...keptStrokes, ...changes.strokes],
  };
}

/** Applies a stroke, erase or clear event, each of which is exactly one revision. */
export function applyEvent(
  document: BoardDocument,
  revision: number,
  change: Partial<BoardChanges>,
): BoardDocument {
  return applyChanges(document, revision - 1, {
    revision,
    latestRevision: revision,
    clearedRevision: 0,
    strokes: [],
    erasedRevisions: [],
    ...change,
  });
}
