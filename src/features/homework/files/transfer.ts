import type {
  FileAdapters,
  LocalFile,
  TransferRequest,
  TransferResponse,
} from '@/lib/adapters/files';
import { api, ApiError, getAccessToken, resolveApiUrl } from '@/lib/api';
import { hasErrorCode } from '@/lib/api/api-error';

import type { FileRef } from '../queries';

/** A transfer has no total timeout: 20 MB can take many minutes on mobile data. */
const STALL_TIMEOUT_MS = 15_000;

interface TransferOptions {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
}

function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

function toApiError({ status, body }: TransferResponse): ApiError {
  const error = parseBody(body);
  if (hasErrorCode(error)) return new ApiError(error.code, error.message);
  return new ApiError('unavailable', `status ${status} without an Error body`);
}

async function runTransfer(
  { path, sizeBytes }: { path: string; sizeBytes: number },
  { signal, onProgress }: TransferOptions,
  start: (request: TransferRequest) => Promise<TransferResponse>,
): Promise<TransferResponse> {
  // This renews an expired access token. A 401 that interrupts a large body can reach the client
  // as a reset connection, so the transfer itself cannot detect one.
  await api.get('/me', { signal });
  const headers = { Authorization: `Bearer ${await getAccessToken()}` };

  const controller = new AbortController();
  const abort = (): void => controller.abort();
  signal.addEventListener('abort', abort);
  let stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
  function handleProgress(transferredBytes: number): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
    onProgress(Math.min(1, transferredBytes / sizeBytes));
  }

  try {
    const url = resolveApiUrl(path);
    return await start({ url, headers, signal: controller.signal, onProgress: handleProgress });
  } catch (error) {
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'network', String(error));
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abort);
  }
}

/** Rejects with `file_unavailable` if the device no longer has `file`. */
export async function uploadFile(
  files: FileAdapters,
  file: LocalFile,
  options: TransferOptions,
): Promise<FileRef> {
  if (!files.hasLocalFile(file)) throw new ApiError('file_unavailable', `${file.uri} is missing`);
  const target = { path: '/files', sizeBytes: file.sizeBytes };
  const response = await runTransfer(target, options, (request) => files.upload(file, request));
  if (response.status !== 201) throw toApiError(response);
  return JSON.parse(response.body) as FileRef;
}

/** Resolves with the URI of the file in the download cache. */
export async function downloadFile(
  files: FileAdapters,
  file: FileRef,
  options: TransferOptions,
): Promise<string> {
  const response = await runTransfer(file, options, (request) => files.download(file, request));
  const uri = files.findDownload(file);
  if (!uri) throw toApiError(response);
  return uri;
}
