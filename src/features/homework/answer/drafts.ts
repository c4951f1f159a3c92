import { api, type ApiErrorCode, getErrorCode, type Schema } from '@/lib/api';
import { getViewerId } from '@/lib/session';
import { defineUserStore } from '@/lib/user-store';

import { getOwnSubmission, refreshHomework, storeOwnSubmission, type Submission } from '../queries';

export type Answer = Schema<'Answer'>;

const SAVE_DELAY_MS = 800;

/** After these refusals the answer can never be saved. */
const FINAL_ERROR_CODES: ApiErrorCode[] = ['submission_reviewed', 'not_found', 'forbidden'];

/** The answer as typed on this device. It takes precedence over the server's copy. */
export interface LocalDraft {
  answer: Answer;
  isSaved: boolean;
  errorCode?: ApiErrorCode;
}

export const getDraftStore = defineUserStore<{ drafts: Record<string, LocalDraft> }>(
  'homework-drafts',
  { drafts: {} },
);

let saveTimer: ReturnType<typeof setTimeout> | undefined;
let lastRequest: Promise<unknown> = Promise.resolve();

/** Requests run one at a time, so that an old draft cannot arrive after a newer one or a submit. */
function runInOrder(request: () => Promise<void>): Promise<void> {
  const result = lastRequest.then(request);
  lastRequest = result.catch(() => undefined);
  return result;
}

function getDraft(userId: string, homeworkId: string): LocalDraft | undefined {
  return getDraftStore(userId).getState().drafts[homeworkId];
}

function setDraft(userId: string, homeworkId: string, draft: LocalDraft | undefined): void {
  getDraftStore(userId).setState(({ drafts: { [homeworkId]: _replaced, ...others } }) => ({
    drafts: draft ? { ...others, [homeworkId]: draft } : others,
  }));
}

export function hasUnsavedDrafts(userId: string): boolean {
  return Object.values(getDraftStore(userId).getState().drafts).some(({ isSaved }) => !isSaved);
}

function toInput({ text, files }: Answer): Schema<'AnswerInput'> {
  return { text, fileIds: files.map(({ id }) => id) };
}

export function getSubmittedAnswer(submission?: Submission): Answer {
  return { text: submission?.text ?? '', files: submission?.files ?? [] };
}

export function isSameAnswer(first: Answer, second: Answer): boolean {
  return (
    first.text.trim() === second.text.trim() &&
    toInput(first).fileIds.join() === toInput(second).fileIds.join()
  );
}

/** Stores an edit on the device at once, and on the server after a pause in typing. */
export function editAnswer(
  userId: string,
  homeworkId: string,
  edit: (answer: Answer) => Answer,
): void {
  const submission = getOwnSubmission(homeworkId);
  const current =
    getDraft(userId, homeworkId)?.answer ?? submission?.draft ?? getSubmittedAnswer(submission);
  setDraft(userId, homeworkId, { answer: edit(current), isSaved: false });
  clearTimeout(saveTimer);
  saveTimer = setTimeout(() => void saveDrafts(userId), SAVE_DELAY_MS);
}

async function saveDraft(userId: string, homeworkId: string): Promise<void> {
  const draft = getDraft(userId, homeworkId);
  // During a guest's session, requests carry the guest's token, and its refusal would be final.
  if (!draft || draft.isSaved || getViewerId() !== userId) return;
  const { answer } = draft;
  let result: LocalDraft | undefined = { answer, isSaved: true };
  try {
    const options = { path: { id: homeworkId }, body: toInput(answer) };
    storeOwnSubmission(await api.put('/homework/{id}/draft', options));
  } catch (error) {
    const errorCode = getErrorCode(error);
    result = FINAL_ERROR_CODES.includes(errorCode)
      ? undefined
      : { answer, isSaved: false, errorCode };
    if (!result) refreshHomework(homeworkId);
  }
  const isUnchanged = getDraft(userId, homeworkId) === draft;
  if (isUnchanged) setDraft(userId, homeworkId, result);
}

/** Sends every unsaved draft of the user. A failure is kept in the draft's `errorCode`. */
export function saveDrafts(userId: string): Promise<void> {
  return runInOrder(async () => {
    const store = getDraftStore(userId);
    await store.restored;
    for (const homeworkId of Object.keys(store.getState().drafts)) {
      await saveDraft(userId, homeworkId);
    }
  });
}

/**
 * Forgets a draft that the server has, so that an edit from another device shows. It is kept during
 * editing, because the server's copy is trimmed and would remove a space that was just typed.
 */
export function releaseSavedDraft(userId: string, homeworkId: string): void {
  if (getDraft(userId, homeworkId)?.isSaved) setDraft(userId, homeworkId, undefined);
}

export function submitAnswer(userId: string, homeworkId: string, answer: Answer): Promise<void> {
  clearTimeout(saveTimer);
  return runInOrder(async () => {
    try {
      const options = { path: { id: homeworkId }, body: toInput(answer) };
      storeOwnSubmission(await api.post('/homework/{id}/submit', options));
      setDraft(userId, homeworkId, undefined);
    } finally {
      void saveDrafts(userId);
    }
  });
}
