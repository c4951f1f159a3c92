import { Directory, File, Paths } from 'expo-file-system';
// Only the legacy API reports transfer progress.
import {
  createDownloadResumable,
  createUploadTask,
  FileSystemSessionType,
  FileSystemUploadType,
} from 'expo-file-system/legacy';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type {
  FileAdapters,
  LocalFile,
  RemoteFile,
  TransferRequest,
  TransferResponse,
} from '@/lib/adapters/files';

import { pickDocuments, pickPhotos, takePhoto } from './pickers';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function getDownloadsDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

/** One directory per file, so that other apps show the original name. */
function getDownloadedFile(file: RemoteFile): File {
  // Paths.join leaves characters such as "[" unescaped, for which Android's java.net.URI throws.
  const directoryUri = Paths.join(getDownloadsDirectory(), file.id);
  return new File(`${directoryUri}/${encodeURIComponent(file.name)}`);
}

/** A cancelled native task may never settle, so the abort itself rejects. */
function runCancellable<Result>(
  signal: AbortSignal,
  task: { cancelAsync: () => Promise<void> },
  result: Promise<Result | null | undefined>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void => reject(new Error('The transfer was cancelled'));
    signal.addEventListener('abort', () => {
      task.cancelAsync().then(rejectAsCancelled, reject);
    });
    result.then((value) => (value ? resolve(value) : rejectAsCancelled()), reject);
  });
}

function hasLocalFile(file: LocalFile): boolean {
  return new File(file.uri).exists;
}

function deleteLocalFile(file: LocalFile): void {
  if (hasLocalFile(file)) new File(file.uri).delete();
}

function upload(file: LocalFile, request: TransferRequest): Promise<TransferResponse> {
  const task = createUploadTask(
    request.url,
    file.uri,
    {
      headers: request.headers,
      sessionType: FileSystemSessionType.FOREGROUND,
      uploadType: FileSystemUploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mime,
      // The part's own filename is that of the picker's temporary copy.
      parameters: { name: file.name },
    },
    (progress) => request.onProgress(progress.totalBytesSent),
  );
  return runCancellable(request.signal, task, task.uploadAsync());
}

async function download(file: RemoteFile, request: TransferRequest): Promise<TransferResponse> {
  const destination = getDownloadedFile(file);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  const partial = new File(getDownloadsDirectory(), `${file.id}.partial`);
  const task = createDownloadResumable(
    request.url,
    partial.uri,
    { headers: request.headers, sessionType: FileSystemSessionType.FOREGROUND },
    (progress) => request.onProgress(progress.totalBytesWritten),
  );
  const { status } = await runCancellable(request.signal, task, task.downloadAsync());
  if (status !== 200) return { status, body: await partial.text() };
  partial.move(destination);
  return { status, body: '' };
}

function findDownload(file: RemoteFile): string | null {
  const downloaded = getDownloadedFile(file);
  return downloaded.exists ? downloaded.uri : null;
}

/** The iOS share sheet previews and saves; Android's only sends, so a viewer is tried first. */
async function open(uri: string, file: RemoteFile): Promise<void> {
  const share = (): Promise<void> =>
    shareAsync(uri, { mimeType: file.mime, dialogTitle: file.name });
  if (Platform.OS !== 'android') return share();
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    type: file.mime,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch(share);
}

function clearDownloads(): void {
  const directory = getDownloadsDirectory();
  if (directory.exists) directory.delete();
}

export function createFileAdapters(): FileAdapters {
  return {
    pickDocuments,
    pickPhotos,
    takePhoto,
    hasLocalFile,
    deleteLocalFile,
    upload,
    download,
    findDownload,
    open,
    clearDownloads,
  };
}
