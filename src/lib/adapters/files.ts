/** The app's temporary copy of a file that the user has picked. */
export interface LocalFile {
  uri: string;
  name: string;
  sizeBytes: number;
  mime: string;
}

/** A file on the server. Its content never changes, so `id` is a cache key. */
export interface RemoteFile {
  id: string;
  name: string;
  mime: string;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** Aborting rejects the transfer. */
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
}

/** `body` is empty after a successful download. */
export interface TransferResponse {
  status: number;
  body: string;
}

export class CameraPermissionError extends Error {
  constructor() {
    super('The camera permission is denied');
  }
}

/** Pickers resolve with an empty array when the user cancels. Transfers reject on a network error. */
export interface FileAdapters {
  pickDocuments: () => Promise<LocalFile[]>;
  pickPhotos: () => Promise<LocalFile[]>;
  /** Rejects with CameraPermissionError when the permission is denied. */
  takePhoto: () => Promise<LocalFile[]>;
  /** The system can delete the copy while the app is closed. */
  hasLocalFile: (file: LocalFile) => boolean;
  /** Does nothing if the copy is already gone. */
  deleteLocalFile: (file: LocalFile) => void;
  /** Sends a multipart POST with the fields `name` and `file`. */
  upload: (file: LocalFile, request: TransferRequest) => Promise<TransferResponse>;
  /** Stores the content in the download cache if the status is 200. */
  download: (file: RemoteFile, request: TransferRequest) => Promise<TransferResponse>;
  /** Returns the URI of a completed download, or null. */
  findDownload: (file: RemoteFile) => string | null;
  /** Hands a downloaded file to another app. */
  open: (uri: string, file: RemoteFile) => Promise<void>;
  clearDownloads: () => void;
}
