import { act, renderHook } from '@testing-library/react-native';

import type { FileAdapters, TransferRequest, TransferResponse } from '@/lib/adapters/files';
import { buildUser, fakeServer, signInAs } from '@/testing';

import {
  enqueueUpload,
  removeUpload,
  retryTransientUploads,
  suspendUploads,
  usePendingUploads,
} from './upload-queue';

let transfers: (TransferRequest & { respond: (response: TransferResponse) => void })[];
let uploadedNames: string[];

const files = {
  hasLocalFile: (_file) => true,
  deleteLocalFile(_file) {},
  upload: (_file, request) =>
    new Promise((resolve, reject) => {
      request.signal.addEventListener('abort', () => reject(new Error('aborted')));
      transfers.push({ ...request, respond: resolve });
    }),
} as FileAdapters;

function advanceSeconds(seconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

async function startUploads(...names: string[]) {
  for (const name of names) {
    const file = { uri: name, name, sizeBytes: 100, mime: 'image/jpeg' };
    enqueueUpload({
      homeworkId: 'homework-1',
      file,
      files,
      onUploaded: (uploaded) => uploadedNames.push(uploaded.name),
    });
  }
  const { result } = renderHook(() => usePendingUploads('homework-1'));
  await advanceSeconds(0);
  return result;
}

async function respond(index: number, status: number, body: object) {
  transfers[index].respond({ status, body: JSON.stringify(body) });
  await advanceSeconds(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  transfers = [];
  uploadedNames = [];
  signInAs(buildUser());
  fakeServer.onRequest('GET /me', () => buildUser());
});

afterEach(async () => {
  act(suspendUploads);
  await advanceSeconds(0);
  jest.useRealTimers();
});

it('keeps uploading past 15 seconds while bytes are being sent', async () => {
  await startUploads('a.jpg');

  for (const sentBytes of [25, 50, 75, 100]) {
    await advanceSeconds(14);
    act(() => transfers[0].onProgress(sentBytes));
  }
  await respond(0, 201, { name: 'a.jpg' });

  expect(uploadedNames).toEqual(['a.jpg']);
});

it('times out after 15 seconds without progress', async () => {
  const uploads = await startUploads('a.jpg');

  await advanceSeconds(15);

  expect(uploads.current[0].error?.code).toBe('timeout');
});

it('starts the next file after one fails', async () => {
  await startUploads('a.jpg', 'b.jpg');
  expect(transfers).toHaveLength(1);

  await advanceSeconds(15);
  await respond(1, 201, { name: 'b.jpg' });

  expect(uploadedNames).toEqual(['b.jpg']);
});

it('retries an interrupted upload but not a refused one', async () => {
  const uploads = await startUploads('refused.jpg', 'interrupted.jpg');
  await respond(0, 413, { code: 'file_too_large', message: '' });
  await advanceSeconds(15);

  act(retryTransientUploads);

  expect(uploads.current.map(({ error }) => error?.code)).toEqual(['file_too_large', undefined]);
});

it('aborts the transfer of a removed file', async () => {
  const uploads = await startUploads('a.jpg');

  act(() => removeUpload(uploads.current[0].id));

  expect(transfers[0].signal.aborted).toBe(true);
});
