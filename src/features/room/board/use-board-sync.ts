import { useEffect, useMemo } from 'react';

import { sendRoomCommand, useIsJoined } from '../presence';
import { applyChanges } from './board-document';
import { selectDocument, updateDocument, useBoardStore } from './board-store';
import { createPageLoader } from './page-loader';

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

  // A reconnect may be on another network, so it starts again from the smallest page.
  const loadPage = useMemo(
    () =>
      isJoined
        ? createPageLoader((request) => sendRoomCommand('board:sync', { ...request, spaceId }))
        : undefined,
    [isJoined, spaceId],
  );

  useEffect(() => {
    if (!loadPage || afterRevision === undefined) return;
    let isActive = true;
    const applyNextPage = async (): Promise<void> => {
      if (!isActive) return;
      try {
        const changes = await loadPage(afterRevision);
        updateDocument(spaceId, (document) => applyChanges(document, afterRevision, changes));
      } catch {
        setTimeout(() => void applyNextPage(), RETRY_DELAY_MS);
      }
    };
    void applyNextPage();
    return () => {
      isActive = false;
    };
  }, [afterRevision, loadPage, spaceId]);

  return afterRevision !== undefined;
}
