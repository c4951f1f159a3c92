import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import type { FileAdapters, LocalFile } from '@/lib/adapters/files';
import { ApiError } from '@/lib/api';
import { hasUnsavedHomework, signOut } from '@/lib/session';
import { buildUser, fakeServer, renderWithProviders, setOnline, signInAs } from '@/testing';

import { AttachmentEditor } from '../files/attachment-editor';
import { HomeworkSync } from '../homework-sync';
import { addAnswerUpload } from './answer-uploads';
import { getDraftStore } from './drafts';

const HOMEWORK_ROUTE = 'GET /homework/homework-1';
const photo: LocalFile = {
  uri: 'file:///cache/photo.jpg',
  name: 'Photo 1.jpg',
  sizeBytes: 100,
  mime: 'image/jpeg',
};
const photoUpload = { homeworkId: 'homework-1', file: photo };
const uploadedPhoto = { id: 'file-1', name: photo.name };

let userId: string;
let localUris: Set<string>;

const files = {
  hasLocalFile: ({ uri }) => localUris.has(uri),
  deleteLocalFile: ({ uri }) => void localUris.delete(uri),
  upload: async (_file, _request) => ({ status: 201, body: JSON.stringify(uploadedPhoto) }),
  clearDownloads() {},
} as FileAdapters;

async function startApp() {
  const view = renderWithProviders(
    <>
      <HomeworkSync />
      <AttachmentEditor
        homeworkId="homework-1"
        attachments={[]}
        onPick={jest.fn()}
        onRemove={jest.fn()}
      />
    </>,
    { adapters: { files } },
  );
  await act(() => getDraftStore(userId).restored);
  return view;
}

/** Leaves in storage what a force-close during the upload does. */
function storeUpload() {
  const stored = { state: { uploads: [photoUpload] }, version: 0 };
  return AsyncStorage.setItem(`homework-uploads:${userId}`, JSON.stringify(stored));
}

async function readStoredUploads() {
  const storedJson = await AsyncStorage.getItem(`homework-uploads:${userId}`);
  return storedJson ? JSON.parse(storedJson).state.uploads : [];
}

function getAnswer() {
  return getDraftStore(userId).getState().drafts['homework-1']?.answer;
}

beforeEach(() => {
  jest.useFakeTimers();
  // A user's store reads AsyncStorage once, so each test needs a new user.
  userId = randomUUID();
  localUris = new Set([photo.uri]);
  signInAs(buildUser({ id: userId }));
  fakeServer.onRequest('GET /me', () => buildUser({ id: userId }));
  fakeServer.onRequest(HOMEWORK_ROUTE, () => ({
    submission: { status: 'draft', draft: { text: '90°', files: [] } },
  }));
});

afterEach(() => {
  jest.useRealTimers();
});

it('keeps an unfinished upload in storage when the session ends', async () => {
  setOnline(false);
  const view = await startApp();
  act(() => addAnswerUpload(userId, files, photoUpload));
  await screen.findByText('Not uploaded');

  view.unmount();

  expect(await readStoredUploads()).toEqual([photoUpload]);
});

it("adds a stored upload to the server's draft after a restart", async () => {
  await storeUpload();

  await startApp();

  await waitFor(() => expect(getAnswer()).toEqual({ text: '90°', files: [uploadedPhoto] }));
});

it('keeps a newer draft from another device when a stored upload completes', async () => {
  await storeUpload();
  const drafts = { 'homework-1': { answer: { text: '45°', files: [] }, isSaved: true } };
  await AsyncStorage.setItem(
    `homework-drafts:${userId}`,
    JSON.stringify({ state: { drafts }, version: 0 }),
  );

  await startApp();

  await waitFor(() => expect(getAnswer()).toEqual({ text: '90°', files: [uploadedPhoto] }));
});

it('erases a completed upload from the device', async () => {
  await storeUpload();

  await startApp();

  await waitFor(() => expect(localUris.size).toBe(0));
  expect(await readStoredUploads()).toEqual([]);
});

it('resumes after an offline start when the connection returns', async () => {
  await storeUpload();
  setOnline(false);
  fakeServer.setConnected(false);
  await startApp();
  await screen.findByText('Not uploaded');

  act(() => {
    setOnline(true);
    fakeServer.setConnected(true);
  });

  await waitFor(() => expect(getAnswer()?.files).toEqual([uploadedPhoto]));
});

it('asks for a file that the system has deleted, and offers no retry', async () => {
  await storeUpload();
  localUris.clear();

  await startApp();

  expect(await screen.findByText(/Remove the file and add it again/)).toBeTruthy();
  expect(screen.queryByRole('button', { name: /^(?!Remove).*Photo 1\.jpg/ })).toBeNull();
});

it('drops a stored upload of deleted homework', async () => {
  await storeUpload();
  fakeServer.onRequest(HOMEWORK_ROUTE, () => {
    throw new ApiError('not_found');
  });

  await startApp();

  await waitFor(() => expect(localUris.size).toBe(0));
  expect(hasUnsavedHomework()).toBe(false);
});

it("does not resume another user's upload", async () => {
  await storeUpload();
  userId = randomUUID();
  signInAs(buildUser({ id: userId }));
  setOnline(false);

  await startApp();

  expect(hasUnsavedHomework()).toBe(false);
});

it('erases an unfinished upload and its file at sign-out', async () => {
  await storeUpload();
  setOnline(false);
  await startApp();
  await screen.findByText('Not uploaded');

  await act(signOut);

  expect(await readStoredUploads()).toEqual([]);
  expect(localUris.size).toBe(0);
});
