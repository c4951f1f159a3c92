import { create } from 'zustand';

import type { Drawing, DrawingStyle } from '@/components/board-canvas';

import { EMPTY_DOCUMENT, type BoardDocument } from './board-document';

/** A stroke of this user that the server has not acknowledged. */
export interface PendingStroke extends Drawing {
  id: string;
}

interface BoardState {
  spaceId: string;
  /** By space ID. The main board stays here during groups, so a return loads only the changes. */
  documents: Record<string, BoardDocument>;
  /** Set while the board is shown to the whole space. */
  openedAt: string | undefined;
  pendingStrokes: PendingStroke[];
  /** Strokes under the eraser, or in an erase command that awaits its acknowledgement. */
  erasingIds: string[];
}

export const useBoardStore = create<BoardState>(() => ({
  spaceId: '',
  documents: {},
  openedAt: undefined,
  pendingStrokes: [],
  erasingIds: [],
}));

export function selectDocument({ documents, spaceId }: BoardState): BoardDocument {
  return documents[spaceId] ?? EMPTY_DOCUMENT;
}

export function updateDocument(
  spaceId: string,
  update: (document: BoardDocument) => BoardDocument,
): void {
  useBoardStore.setState(({ documents }) => ({
    documents: { ...documents, [spaceId]: update(documents[spaceId] ?? EMPTY_DOCUMENT) },
  }));
}

export function removePendingStroke(strokeId: string): void {
  const { pendingStrokes } = useBoardStore.getState();
  if (!pendingStrokes.some(({ id }) => id === strokeId)) return;
  useBoardStore.setState({ pendingStrokes: pendingStrokes.filter(({ id }) => id !== strokeId) });
}

export type Tool = DrawingStyle['tool'] | 'eraser';
export type Shape = NonNullable<DrawingStyle['shape']>;

export interface ToolSettings extends Pick<DrawingStyle, 'color' | 'size'> {
  tool: Tool;
  shape: Shape;
}

export const useToolStore = create<ToolSettings>(() => ({
  tool: 'pen',
  shape: 'line',
  color: 'blue',
  size: 2,
}));
