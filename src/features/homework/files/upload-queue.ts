import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { FileAdapters, LocalFile } from '@/lib/adapters/files';
import { ApiError, getErrorCode } from '@/lib/api';

import type { FileRef } from '../queries';
import { uploadFile } from './transfer';

interface UploadRequest {
  homeworkId: string;
  file: LocalFile;
  files: FileAdapters;
  /** Runs before each attempt. A rejection fails the attempt. */
  prepare?: () => Promise<void>;
  /** Can be called after the screen that picked the file has closed. */
  onUploaded: (file: FileRef) => void;
  /** Called when the upload completes or is cancelled, but not when it is suspended. */
  onRemoved?: () => void;
}

export interface PendingUpload extends UploadRequest {
  id: string;
  progress: number;
  error?: ApiError;
}

const useUploadQueue = create<{ uploads: PendingUpload[] }>(() => ({ uploads: [] }));

let activeUpload: { id: string; controller: AbortController } | undefined;

function updateUpload(id: string, changes: Partial<PendingUpload>): void {
  useUploadQueue.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  }));
}

/** One upload runs at a time: pages keep their order, and a slow link does not stall several. */
async function startNextUpload(): Promise<void> {
  const upload = useUploadQueue.getState().uploads.find(({ error }) => !error);
  if (!upload || activeUpload) return;
  const { id } = upload;
  const controller = new AbortController();
  activeUpload = { id, controller };
  try {
    await upload.prepare?.();
    const uploaded = await uploadFile(upload.files, upload.file, {
      signal: controller.signal,
      onProgress: (progress) => updateUpload(id, { progress }),
    });
    if (!controller.signal.aborted) upload.onUploaded(uploaded);
    removeUpload(id);
  } catch (error) {
    updateUpload(id, { error: new ApiError(getErrorCode(error), String(error)) });
  }
  activeUpload = undefined;
  void startNextUpload();
}

/** The upload continues when its screen closes. */
export function enqueueUpload(request: UploadRequest): void {
  const upload = { ...request, id: randomUUID(), progress: 0 };
  useUploadQueue.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
  void startNextUpload();
}

export function retryUpload(id: string): void {
  updateUpload(id, { error: undefined, progress: 0 });
  void startNextUpload();
}

export function retryTransientUploads(): void {
  for (const { id, error } of useUploadQueue.getState().uploads) {
    if (error?.isTransient) retryUpload(id);
  }
}

/** Removes the upload from the queue, aborts it if it is running, and deletes its local file. */
export function removeUpload(id: string): void {
  const removed = useUploadQueue.getState().uploads.find((upload) => upload.id === id);
  if (!removed) return;
  useUploadQueue.setState(({ uploads }) => ({
    uploads: uploads.filter((upload) => upload.id !== id),
  }));
  if (activeUpload?.id === id) activeUpload.controller.abort();
  removed.onRemoved?.();
  removed.files.deleteLocalFile(removed.file);
}

export function cancelUploads(homeworkId: string): void {
  for (const upload of useUploadQueue.getState().uploads) {
    if (upload.homeworkId === homeworkId) removeUpload(upload.id);
  }
}

/** Empties the queue but keeps the local files, so that the uploads can be queued again. */
export function suspendUploads(): void {
  useUploadQueue.setState({ uploads: [] });
  activeUpload?.controller.abort();
}

export function hasQueuedUploads(): boolean {
  return useUploadQueue.getState().uploads.length > 0;
}

export function usePendingUploads(homeworkId: string): PendingUpload[] {
  return useUploadQueue(
    useShallow(({ uploads }) => uploads.filter((upload) => upload.homeworkId === homeworkId)),
  );
}

export function useHasPendingUploads(homeworkId: string): boolean {
  return useUploadQueue(({ uploads }) =>
    uploads.some((upload) => upload.homeworkId === homeworkId),
  );
}

export function useHasFailedUploads(homeworkId: string): boolean {
  return useUploadQueue(({ uploads }) =>
    uploads.some((upload) => upload.homeworkId === homeworkId && upload.error),
  );
}
