import type { FileAdapters, LocalFile } from '@/lib/adapters/files';
import { defineUserStore } from '@/lib/user-store';

import { cancelUploads, enqueueUpload, suspendUploads } from '../files/upload-queue';
import { fetchHomework, isUnavailableError } from '../queries';
import { editAnswer, getDraftStore, releaseSavedDraft } from './drafts';

interface AnswerUpload {
  homeworkId: string;
  file: LocalFile;
}

/** The files that were picked for an answer and are not yet in its draft, in upload order. */
export const getUploadStore = defineUserStore<{ uploads: AnswerUpload[] }>('homework-uploads', {
  uploads: [],
});

function enqueueAnswerUpload(
  userId: string,
  files: FileAdapters,
  upload: AnswerUpload,
  prepare?: () => Promise<void>,
): void {
  enqueueUpload({
    ...upload,
    files,
    prepare,
    onUploaded: (uploaded) =>
      editAnswer(userId, upload.homeworkId, (answer) => ({
        ...answer,
        files: [...answer.files, uploaded],
      })),
    onRemoved: () =>
      getUploadStore(userId).setState(({ uploads }) => ({
        uploads: uploads.filter((stored) => stored !== upload),
      })),
  });
}

/** Uploads a file and adds it to the draft. The upload outlives a restart and an expired session. */
export function addAnswerUpload(userId: string, files: FileAdapters, upload: AnswerUpload): void {
  getUploadStore(userId).setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
  enqueueAnswerUpload(userId, files, upload);
}

/**
 * Loads the answer that a resumed upload extends; without it, the file would replace the server's
 * draft. Cancels the homework's uploads if the answer can no longer be edited.
 */
async function prepareResumedUpload(userId: string, homeworkId: string): Promise<void> {
  try {
    const { submission } = await fetchHomework(homeworkId);
    releaseSavedDraft(userId, homeworkId);
    if (submission?.status === 'reviewed') cancelUploads(homeworkId);
  } catch (error) {
    if (!isUnavailableError(error)) throw error;
    cancelUploads(homeworkId);
  }
}

/** Queues the user's stored uploads. The returned function stops all uploads and keeps these. */
export function resumeAnswerUploads(userId: string, files: FileAdapters): () => void {
  const store = getUploadStore(userId);
  let isStopped = false;
  void Promise.all([store.restored, getDraftStore(userId).restored]).then(() => {
    if (isStopped) return;
    for (const upload of store.getState().uploads) {
      enqueueAnswerUpload(userId, files, upload, () =>
        prepareResumedUpload(userId, upload.homeworkId),
      );
    }
  });
  return () => {
    isStopped = true;
    suspendUploads();
  };
}

/** Stops all uploads, and erases the user's stored uploads and their files from the device. */
export function clearAnswerUploads(userId: string, files: FileAdapters): void {
  const store = getUploadStore(userId);
  const { uploads } = store.getState();
  suspendUploads();
  store.clear();
  for (const { file } of uploads) files.deleteLocalFile(file);
}
