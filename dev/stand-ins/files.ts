import axios from 'axios';

import { CameraPermissionError, type FileAdapters, type LocalFile } from '@/lib/adapters/files';

import { getPermission } from './media';

/** An object URL dies with its page, like a copy that the phone deletes while the app is closed. */
const localFileUrls = new Set<string>();
const downloadUrls = new Map<string, string>();

function toLocalFile(file: File): LocalFile {
  const uri = URL.createObjectURL(file);
  localFileUrls.add(uri);
  return { uri, name: file.name, sizeBytes: file.size, mime: file.type };
}

function pickFiles(accept: string): Promise<LocalFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      multiple: true,
      accept,
    });
    input.addEventListener('cancel', () => resolve([]));
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [], toLocalFile)));
    input.click();
  });
}

/** The browser's file input, XMLHttpRequest and download link, in place of the phone's. */
export const filesStandIn: FileAdapters = {
  pickDocuments: () => pickFiles(''),
  pickPhotos: () => pickFiles('image/*'),

  async takePhoto() {
    if ((await getPermission('camera')) === 'denied') throw new CameraPermissionError();
    return pickFiles('image/*');
  },

  hasLocalFile: ({ uri }) => localFileUrls.has(uri),

  deleteLocalFile({ uri }) {
    localFileUrls.delete(uri);
    URL.revokeObjectURL(uri);
  },

  async upload(file, { url, headers, signal, onProgress }) {
    const form = new FormData();
    form.append('name', file.name);
    form.append('file', await (await fetch(file.uri)).blob());
    const { status, data } = await axios.post<string>(url, form, {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: (event) => onProgress(event.loaded),
    });
    return { status, body: data };
  },

  async download(file, { url, headers, signal, onProgress }) {
    const { status, data } = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      validateStatus: null,
      onDownloadProgress: (event) => onProgress(event.loaded),
    });
    if (status !== 200) return { status, body: await data.text() };
    downloadUrls.set(file.id, URL.createObjectURL(data));
    return { status, body: '' };
  },

  findDownload: (file) => downloadUrls.get(file.id) ?? null,

  async open(uri, file) {
    Object.assign(document.createElement('a'), { href: uri, download: file.name }).click();
  },

  clearDownloads() {
    downloadUrls.forEach((url) => URL.revokeObjectURL(url));
    downloadUrls.clear();
  },
};
