import { useEffect } from 'react';

import { useAdapters } from '@/lib/adapters';
import { subscribeToConnection, useServerEvent } from '@/lib/realtime';
import { registerSignOutHandler, useCurrentUser } from '@/lib/session';

import { clearAnswerUploads, resumeAnswerUploads } from './answer/answer-uploads';
import { getDraftStore, hasUnsavedDrafts, saveDrafts } from './answer/drafts';
import { hasQueuedUploads, retryTransientUploads } from './files/upload-queue';
import { refreshHomework } from './queries';

/** Applies homework events, and resumes drafts and uploads at start-up and when the connection returns. */
export function HomeworkSync(): null {
  const userId = useCurrentUser().id;
  const { files } = useAdapters();

  useServerEvent('homework:changed', ({ homeworkId }) => refreshHomework(homeworkId));

  useEffect(() => {
    void saveDrafts(userId);
    return subscribeToConnection((isConnected) => {
      if (!isConnected) return;
      void saveDrafts(userId);
      retryTransientUploads();
    });
  }, [userId]);

  useEffect(() => resumeAnswerUploads(userId, files), [userId, files]);

  useEffect(
    () =>
      registerSignOutHandler({
        hasUnsavedHomework: () => hasUnsavedDrafts(userId) || hasQueuedUploads(),
        clearData() {
          getDraftStore(userId).clear();
          clearAnswerUploads(userId, files);
          files.clearDownloads();
        },
      }),
    [userId, files],
  );

  return null;
}
