import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FileAdapters } from '@/lib/adapters/files';
import { CameraPermissionError } from '@/lib/adapters/files';
import { ApiError } from '@/lib/api';
import { hasUnsavedHomework } from '@/lib/session';
import {
  buildUser,
  fakeServer,
  getTimestampIn,
  renderWithProviders,
  setOnline,
  signInAs,
} from '@/testing';

import { HomeworkSync } from '../homework-sync';
import { type Homework, type Submission, useHomework } from '../queries';
import { getUploadStore } from './answer-uploads';
import { getDraftStore, saveDrafts } from './drafts';
import { StudentHomework } from './student-homework';

const DRAFT_ROUTE = 'PUT /homework/homework-1/draft';
const SUBMIT_ROUTE = 'POST /homework/homework-1/submit';
const user = buildUser();

function buildSubmission(overrides: Partial<Submission>): Submission {
  return {
    id: 'submission-1',
    homeworkId: 'homework-1',
    homeworkTitle: 'Right triangles',
    student: user,
    status: 'draft',
    version: 0,
    text: '',
    files: [],
    isLate: false,
    ...overrides,
  };
}

function LoadedHomework() {
  const { data } = useHomework('homework-1');
  return (
    <>
      <HomeworkSync />
      {data && <StudentHomework homework={data} />}
    </>
  );
}

async function renderHomework(
  overrides: Partial<Homework> = {},
  files: Partial<FileAdapters> = {},
) {
  fakeServer.onRequest('GET /homework/homework-1', () => ({
    id: 'homework-1',
    title: 'Right triangles',
    body: '',
    dueAt: getTimestampIn(60),
    attachments: [],
    ...overrides,
  }));
  renderWithProviders(<LoadedHomework />, { adapters: { files: files as FileAdapters } });
  await screen.findByText('Right triangles');
}

function typeAnswer(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your answer'), text);
}

function listBodies(route: string) {
  return fakeServer.requests.filter((request) => request.route === route).map(({ body }) => body);
}

beforeEach(() => {
  signInAs(user);
  getDraftStore(user.id).clear();
  getUploadStore(user.id).clear();
  fakeServer.onRequest(DRAFT_ROUTE, ({ body }) =>
    buildSubmission({ draft: { text: body.text.trim(), files: [] } }),
  );
});

it('saves the draft once after a pause in typing', async () => {
  await renderHomework();

  typeAnswer('9');
  typeAnswer('90°');

  await waitFor(() => expect(screen.getByText('Draft saved')).toBeTruthy(), { timeout: 10_000 });
  expect(listBodies(DRAFT_ROUTE)).toEqual([{ text: '90°', fileIds: [] }]);
});

it('keeps a trailing space that the server trims', async () => {
  await renderHomework();

  typeAnswer('The angle ');
  await act(() => saveDrafts(user.id));

  expect(screen.getByLabelText('Your answer')).toHaveProp('value', 'The angle ');
});

it('keeps an offline draft on the device and saves it later', async () => {
  await renderHomework();
  act(() => setOnline(false));
  typeAnswer('90°');
  await act(() => saveDrafts(user.id));
  expect(screen.getByText('Saved on this phone')).toBeTruthy();

  act(() => setOnline(true));
  await act(() => saveDrafts(user.id));

  expect(listBodies(DRAFT_ROUTE)).toEqual([{ text: '90°', fileIds: [] }]);
});

it('reports a draft to sign-out until the server has it', async () => {
  await renderHomework();
  typeAnswer('90°');
  expect(hasUnsavedHomework()).toBe(true);

  await act(() => saveDrafts(user.id));

  expect(hasUnsavedHomework()).toBe(false);
});

it('explains why an empty answer is not submitted', async () => {
  await renderHomework();

  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));

  expect(screen.getByText('Write an answer or attach a file.')).toBeTruthy();
  expect(listBodies(SUBMIT_ROUTE)).toEqual([]);
});

it('shows a failed submission and keeps the text', async () => {
  fakeServer.onRequest(SUBMIT_ROUTE, () => {
    throw new ApiError('timeout');
  });
  await renderHomework();
  typeAnswer('90°');

  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));

  expect(await screen.findByText('This is taking too long. Try again.')).toBeTruthy();
  expect(screen.getByDisplayValue('90°')).toBeTruthy();
});

it('opens unsubmitted edits in the editor', async () => {
  const draft = { text: '90°', files: [] };
  await renderHomework({
    submission: buildSubmission({ status: 'submitted', text: '80°', draft }),
  });

  expect(screen.getByDisplayValue('90°')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Resubmit' })).toBeEnabled();
});

it('warns that overdue work will be marked as late', async () => {
  await renderHomework({ dueAt: getTimestampIn(-1) });

  expect(screen.getByText(/marked as late/)).toBeTruthy();
});

it('does not ask to wait for an upload that has failed', async () => {
  const file = { uri: 'scan.pdf', name: 'Scan.pdf', sizeBytes: 100, mime: 'application/pdf' };
  await renderHomework({}, { pickDocuments: async () => [file], hasLocalFile: () => true });
  act(() => setOnline(false));
  fireEvent.press(screen.getByRole('button', { name: 'File' }));
  await screen.findByText('Not uploaded');

  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));

  expect(screen.getByText(/Upload them again, or remove them/)).toBeTruthy();
});

it('offers the settings when the camera permission is denied', async () => {
  await renderHomework({}, { takePhoto: () => Promise.reject(new CameraPermissionError()) });

  fireEvent.press(screen.getByRole('button', { name: 'Photo' }));
  fireEvent.press(await screen.findByText('Take a photo'));

  expect(await screen.findByText('Allow camera access to take a photo.')).toBeTruthy();
});
