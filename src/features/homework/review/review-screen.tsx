import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { type InferType, object } from 'yup';

import { Avatar } from '@/components/avatar';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FormScrollView } from '@/components/form-scroll-view';
import { FormTextField } from '@/components/form-text-field';
import { OfflineBanner } from '@/components/offline-banner';
import { showSnackbar } from '@/components/snackbar';
import { SubmitButton } from '@/components/submit-button';
import { SummaryRow } from '@/components/summary-row';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { api } from '@/lib/api';
import { translateError, useTranslation } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { createTextSchema } from '@/lib/validation';

import { ContentCard } from '../content-card';
import { formatSent } from '../format';
import { longTextSchema, MAX_GRADE_LENGTH } from '../limits';
import { refreshHomework, type Submission, useHomeworkStudents, useSubmission } from '../queries';
import { QueryScreen } from '../query-screen';

const reviewSchema = object({
  grade: createTextSchema({ max: MAX_GRADE_LENGTH }, 'homework.review.gradeTooLong'),
  comment: longTextSchema,
});

export function ReviewScreen(): ReactNode {
  const t = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSubmission(id);
  return (
    <QueryScreen title={query.data?.homeworkTitle ?? t('homework.title')} query={query}>
      {(submission) => <ReviewForm key={submission.id} latest={submission} />}
    </QueryScreen>
  );
}

function ReviewForm({ latest }: { latest: Submission }): ReactNode {
  const t = useTranslation();
  // The version on screen changes only on request, so a grade never applies to unread work.
  const [shown, setShown] = useState(latest);
  const { id, homeworkId, student, version } = shown;
  const isOutdated = latest.version !== version;
  const nextSubmission = useHomeworkStudents(homeworkId).data?.find(
    ({ submission }) => submission?.status === 'submitted' && submission.id !== id,
  )?.submission;
  const nextId = shown.review ? undefined : nextSubmission?.id;

  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(reviewSchema),
    defaultValues: { grade: shown.review?.grade ?? '', comment: shown.review?.comment ?? '' },
  });
  const allowLeave = useDiscardGuard(formState.isDirty);
  const mutation = useMutation({
    mutationFn: (review: InferType<typeof reviewSchema>) =>
      api.put('/submissions/{id}/review', { path: { id }, body: { ...review, version } }),
    onSuccess() {
      allowLeave();
      showSnackbar(t('homework.review.saved', { name: student.displayName }));
      if (nextId) router.replace(`/submissions/${nextId}`);
      else goBack();
    },
    onSettled: () => refreshHomework(homeworkId),
  });

  function showLatestVersion(): void {
    mutation.reset();
    setShown(latest);
  }

  const footer = isOutdated ? (
    <>
      <Banner icon="sync-outline" message={translateError('submission_changed')} />
      <Button label={t('homework.review.showLatest')} onPress={showLatestVersion} />
    </>
  ) : (
    <>
      {mutation.error && (
        <Banner icon="alert-circle-outline" tone="error" message={translateError(mutation.error)} />
      )}
      <SubmitButton
        label={t(nextId ? 'homework.review.saveAndNext' : 'homework.review.save')}
        isLoading={mutation.isPending}
        onPress={handleSubmit((review) => mutation.mutate(review))}
      />
    </>
  );

  return (
    <FormScrollView footer={footer}>
      <OfflineBanner />
      <SummaryRow
        left={<Avatar name={student.displayName} size={44} />}
        title={student.displayName}
        caption={formatSent(shown)}
      />
      <ContentCard text={shown.text} files={shown.files} hasPreviews />
      <FormTextField
        control={control}
        name="grade"
        label={t('homework.review.grade')}
        placeholder={t('homework.review.gradePlaceholder')}
        icon="ribbon-outline"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="comment"
        label={t('homework.review.comment')}
        placeholder={t('homework.review.commentPlaceholder')}
        multiline
      />
    </FormScrollView>
  );
}
