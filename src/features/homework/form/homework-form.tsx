import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Banner } from '@/components/banner';
import { ClassPicker } from '@/components/class-picker';
import { DateField } from '@/components/date-field';
import { FormScrollView } from '@/components/form-scroll-view';
import { FormTextField, translateFieldError } from '@/components/form-text-field';
import { OfflineBanner } from '@/components/offline-banner';
import { showSnackbar } from '@/components/snackbar';
import { SubmitButton } from '@/components/submit-button';
import { TimeField } from '@/components/time-field';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useAdapters } from '@/lib/adapters';
import type { LocalFile } from '@/lib/adapters/files';
import { api } from '@/lib/api';
import { translateError, useTranslation } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { getServerNowMs, toDateKey } from '@/lib/time';

import { AttachmentEditor } from '../files/attachment-editor';
import {
  cancelUploads,
  enqueueUpload,
  useHasFailedUploads,
  useHasPendingUploads,
} from '../files/upload-queue';
import { type FileRef, type Homework, storeHomework } from '../queries';
import { homeworkSchema, type HomeworkValues, toInput } from './form-values';
import { LessonPicker } from './lesson-picker';

interface HomeworkFormProps {
  id: string;
  defaultValues: HomeworkValues;
  /** Undefined for new homework. */
  saved?: Homework;
}

export function HomeworkForm({ id, defaultValues, saved }: HomeworkFormProps): ReactNode {
  const t = useTranslation();
  const { files } = useAdapters();
  const hasPendingUploads = useHasPendingUploads(id);
  const hasFailedUploads = useHasFailedUploads(id);
  const { control, handleSubmit, formState, getValues, setValue, trigger } = useForm({
    resolver: yupResolver(homeworkSchema),
    context: { savedDueAt: saved?.dueAt },
    defaultValues,
  });
  const [classId, lessonId, dueDate, dueTime, attachments] = useWatch({
    control,
    name: ['classId', 'lessonId', 'dueDate', 'dueTime', 'attachments'],
  });
  const allowLeave = useDiscardGuard(formState.isDirty || hasPendingUploads);
  useEffect(() => () => cancelUploads(id), [id]);

  const mutation = useMutation({
    mutationFn: (values: HomeworkValues) =>
      api.put('/homework/{id}', { path: { id }, body: toInput(values) }),
    onSuccess(homework) {
      storeHomework(homework);
      allowLeave();
      showSnackbar(t(saved ? 'homework.form.saved' : 'homework.form.assigned'));
      if (saved) goBack();
      else router.replace(`/homework/${id}`);
    },
  });

  function setField(name: 'classId' | 'lessonId' | 'dueDate' | 'dueTime', value: string): void {
    setValue(name, value, { shouldDirty: true });
    if (formState.isSubmitted) void trigger();
  }

  function editAttachments(edit: (current: FileRef[]) => FileRef[]): void {
    setValue('attachments', edit(getValues('attachments')), { shouldDirty: true });
  }

  function attachFile(file: LocalFile): void {
    enqueueUpload({
      homeworkId: id,
      file,
      files,
      onUploaded: (uploaded) => editAttachments((current) => [...current, uploaded]),
    });
  }

  const footer = (
    <>
      {mutation.error && (
        <Banner icon="alert-circle-outline" tone="error" message={translateError(mutation.error)} />
      )}
      {hasPendingUploads && (
        <Banner
          icon="cloud-upload-outline"
          tone={hasFailedUploads ? 'error' : 'accent'}
          message={t(
            hasFailedUploads ? 'homework.files.uploadsFailed' : 'homework.files.waitForUploads',
          )}
        />
      )}
      <SubmitButton
        label={t(saved ? 'common.save' : 'homework.form.submit')}
        disabled={hasPendingUploads}
        isLoading={mutation.isPending}
        onPress={handleSubmit((values) => mutation.mutate(values))}
      />
    </>
  );

  return (
    <FormScrollView footer={footer}>
      <OfflineBanner />
      <FormTextField
        control={control}
        name="title"
        label={t('homework.form.title')}
        placeholder={t('homework.form.titlePlaceholder')}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('homework.form.body')}
        placeholder={t('homework.form.bodyPlaceholder')}
        multiline
      />
      <ClassPicker
        value={classId}
        disabled={saved !== undefined}
        error={translateFieldError(formState.errors.classId)}
        onChange={(value) => {
          if (value !== classId) setField('lessonId', '');
          setField('classId', value);
        }}
      />
      <LessonPicker
        classId={classId}
        value={lessonId}
        valueTitle={saved?.lessonTitle}
        onChange={(value) => setField('lessonId', value)}
      />
      <DateField
        label={t('homework.form.dueDate')}
        value={dueDate}
        minDate={toDateKey(getServerNowMs())}
        onChange={(value) => setField('dueDate', value)}
      />
      <TimeField
        label={t('homework.form.dueTime')}
        value={dueTime}
        error={translateFieldError(formState.errors.dueTime)}
        onChange={(value) => setField('dueTime', value)}
      />
      <AttachmentEditor
        homeworkId={id}
        attachments={attachments}
        onPick={attachFile}
        onRemove={(removed) =>
          editAttachments((current) => current.filter((file) => file.id !== removed.id))
        }
      />
    </FormScrollView>
  );
}
