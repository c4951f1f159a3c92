import type { Schema } from '@/lib/api';

import { hideStage, showStage, usePresenceStore, type RoomModule } from '../presence';
import { flushStrokes } from './board-commands';
import { applyChanges, applyEvent, EMPTY_DOCUMENT } from './board-document';
import { removePendingStroke, updateDocument, useBoardStore } from './board-store';
import { applyDraftEvent, clearDrafts, markDraftStored } from './draft-store';

function applySnapshot({ roomId, spaceId, board, video }: Schema<'RoomSnapshot'>): void {
  if (!board) return;
  const previous = useBoardStore.getState();
  const hasMoved = previous.spaceId !== spaceId;
  const { openedAt, changes } = board;
  useBoardStore.setState({ spaceId, openedAt });
  if (hasMoved) useBoardStore.setState({ pendingStrokes: [], erasingIds: [] });
  clearDrafts();
  // A copy that is ahead of the server predates a restored database.
  updateDocument(spaceId, (document) =>
    applyChanges(
      document.revision > changes.latestRevision ? EMPTY_DOCUMENT : document,
      0,
      changes,
    ),
  );

  // A plain reconnect does not reopen a board that the user has dismissed.
  if (!hasMoved && previous.openedAt === openedAt) return;
  const videoStartedAtMs = video && spaceId === roomId ? Date.parse(video.startedAt) : 0;
  if (openedAt && Date.parse(openedAt) > videoStartedAtMs) showStage('board');
  else hideStage('board');
}

export const boardModule: RoomModule = {
  applySnapshot,
  events: {
    'board:stroke': ({ spaceId, stroke }) => {
      updateDocument(spaceId, (document) =>
        applyEvent(document, stroke.revision, { strokes: [stroke] }),
      );
      if (stroke.authorId === usePresenceStore.getState().selfId) removePendingStroke(stroke.id);
      else markDraftStored(stroke);
    },
    'board:draft': applyDraftEvent,
    'board:erase': ({ spaceId, revision, erasedRevisions }) =>
      updateDocument(spaceId, (document) => applyEvent(document, revision, { erasedRevisions })),
    // A clear determines the whole board, so it also completes a copy that is behind.
    'board:clear': ({ spaceId, revision }) =>
      updateDocument(spaceId, () => ({ revision, latestRevision: revision, strokes: [] })),
    'board:open': ({ openedAt }) => {
      useBoardStore.setState({ openedAt });
      if (openedAt) showStage('board');
      else hideStage('board');
    },
  },
  flushQueue: () => void flushStrokes(),
  reset: () => {
    useBoardStore.setState(useBoardStore.getInitialState());
    clearDrafts();
  },
};
