import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { confirmAction } from '@/components/confirm-dialog';
import { showSnackbar } from '@/components/snackbar';
import { useAdapters } from '@/lib/adapters';
import type { LocalFile } from '@/lib/adapters/files';
import { playHaptic } from '@/lib/haptics';
import { translate, translateError } from '@/lib/i18n';
import { useCurrentUser } from '@/lib/session';

import { cancelUploads, useHasFailedUploads, useHasPendingUploads } from '../files/upload-queue';
import { isTextTooLong } from '../limits';
import { type Homework, refreshHomework } from '../queries';
import { addAnswerUpload } from './answer-uploads';
import {
  type Answer,
  editAnswer,
  getDraftStore,
  getSubmittedAnswer,
  isSameAnswer,
  type LocalDraft,
  releaseSavedDraft,
  submitAnswer,
} from './drafts';

export interface AnswerEditor {
  answer: Answer;
  localDraft?: LocalDraft;
  /** Whether the answer differs from the submitted version. */
  hasChanges: boolean;
  isEditing: boolean;
  isSubmitting: boolean;
  textError?: string;
  submitError?: string;
  startEditing: () => void;
  edit: (change: (answer: Answer) => Answer) => void;
  attachFile: (file: LocalFile) => void;
  discardChanges: () => Promise<void>;
  submit: () => void;
}

export function useAnswerEditor({ id, submission }: Homework): AnswerEditor {
  const userId = useCurrentUser().id;
  const { files } = useAdapters();
  const localDraft = useStore(
    getDraftStore(userId),
    ({ drafts }) => drafts[id] as LocalDraft | undefined,
  );
  const hasPendingUploads = useHasPendingUploads(id);
  const hasFailedUploads = useHasFailedUploads(id);
  const [hasStartedEditing, setHasStartedEditing] = useState(false);
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);

  useEffect(() => {
    releaseSavedDraft(userId, id);
    return () => releaseSavedDraft(userId, id);
  }, [userId, id]);

  const submittedAnswer = getSubmittedAnswer(submission);
  const answer = localDraft?.answer ?? submission?.draft ?? submittedAnswer;
  const hasChanges = hasPendingUploads || !isSameAnswer(answer, submittedAnswer);
  const status = submission?.status ?? 'draft';
  const isTooLong = isTextTooLong(answer.text);

  const mutation = useMutation({
    mutationFn: () => submitAnswer(userId, id, answer),
    onSuccess() {
      setHasStartedEditing(false);
      playHaptic();
      showSnackbar(translate('homework.answer.submitted'));
    },
    onError: () => refreshHomework(id),
  });

  function findSubmitBlocker(): string | undefined {
    if (hasFailedUploads) return translate('homework.files.uploadsFailed');
    if (hasPendingUploads) return translate('homework.files.waitForUploads');
    if (!answer.text.trim() && answer.files.length === 0) return translateError('submission_empty');
    return isTooLong ? translateError('text_too_long') : undefined;
  }

  function submit(): void {
    const isBlocked = findSubmitBlocker() !== undefined;
    setHasTriedSubmit(isBlocked);
    if (!isBlocked) mutation.mutate();
  }

  function edit(change: (answer: Answer) => Answer): void {
    setHasStartedEditing(true);
    editAnswer(userId, id, change);
  }

  function attachFile(file: LocalFile): void {
    setHasStartedEditing(true);
    addAnswerUpload(userId, files, { homeworkId: id, file });
  }

  async function discardChanges(): Promise<void> {
    if (hasChanges) {
      const isConfirmed = await confirmAction({
        title: translate('common.discardTitle'),
        message: translate('homework.answer.discardMessage'),
        confirmLabel: translate('common.discard'),
        cancelLabel: translate('common.keepEditing'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      cancelUploads(id);
      editAnswer(userId, id, () => submittedAnswer);
    }
    mutation.reset();
    setHasStartedEditing(false);
  }

  const requestError = mutation.error ? translateError(mutation.error) : undefined;
  return {
    answer,
    localDraft,
    hasChanges,
    isEditing: status === 'draft' || (status === 'submitted' && (hasStartedEditing || hasChanges)),
    isSubmitting: mutation.isPending,
    textError: isTooLong ? translate('homework.textTooLong') : undefined,
    submitError: hasTriedSubmit ? findSubmitBlocker() : requestError,
    startEditing: () => setHasStartedEditing(true),
    edit,
    attachFile,
    discardChanges,
    submit,
  };
}
