import { useEffect } from 'react';

import { sendRoomCommand, useIsJoined } from '../presence';
import { applyChanges } from './board-document';
import { selectDocument, updateDocument, useBoardStore } from './board-store';

const RETRY_DELAY_MS = 2000;

/**
 * Loads the pages that this device lacks, and returns whether any are missing. It runs only while
 * the board is on screen, so a hidden board costs no mobile data.
 */
export function useBoardSync(): boolean {
  const isJoined = useIsJoined();
  const spaceId = useBoardStore((state) => state.spaceId);
  const afterRevision = useBoardStore((state) => {
    const { revision, latestRevision } = selectDocument(state);
    return revision < latestRevision ? revision : undefined;
  });

  useEffect(() => {
    if (!isJoined || afterRevision === undefined) return;
    let isActive = true;
    const loadPage = async (): Promise<void> => {
      if (!isActive) return;
      try {
        const changes = await sendRoomCommand('board:sync', { spaceId, afterRevision });
        updateDocument(spaceId, (document) => applyChanges(document, afterRevision, changes));
      } catch {
        setTimeout(() => void loadPage(), RETRY_DELAY_MS);
      }
    };
    void loadPage();
    return () => {
      isActive = false;
    };
  }, [afterRevision, isJoined, spaceId]);

  return afterRevision !== undefined;
}
