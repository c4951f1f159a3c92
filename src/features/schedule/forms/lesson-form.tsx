import { yupResolver } from '@hookform/resolvers/yup';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { ClassPicker } from '@/components/class-picker';
import { DateField } from '@/components/date-field';
import { Field } from '@/components/field';
import { FormScrollView } from '@/components/form-scroll-view';
import { FormTextField, translateFieldError } from '@/components/form-text-field';
import { RowGroup } from '@/components/list-row';
import { OfflineBanner } from '@/components/offline-banner';
import { SegmentedControl } from '@/components/segmented-control';
import { SubmitButton } from '@/components/submit-button';
import { SwitchRow } from '@/components/switch-row';
import type { Schema } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import {
  countWeeklyLessons,
  createLesson,
  getInitialValues,
  lessonSchema,
  type LessonValues,
  suggestRepeatEnd,
  updateLesson,
} from './lesson-values';
import { TimingFields } from './timing-fields';
import { useScheduleSubmit } from './use-schedule-submit';

/** Edits `lesson`, or creates a lesson when none is given. */
export function LessonForm({ lesson }: { lesson?: Schema<'Lesson'> }): ReactNode {
  const t = useTranslation();
  const [newLessonId] = useState(() => randomUUID());
  const [defaultValues] = useState(() => getInitialValues(lesson));
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(lessonSchema),
    defaultValues,
  });
  const classId = useController({ control, name: 'classId' });
  const timing = useController({ control, name: 'timing' });
  const repeatUntil = useController({ control, name: 'repeatUntil' });
  const recordingEnabled = useController({ control, name: 'recordingEnabled' }).field;
  const scope = useController({ control, name: 'scope' }).field;
  const submission = useScheduleSubmit({
    isDirty: formState.isDirty,
    saveValues: (values: LessonValues) =>
      lesson ? updateLesson(lesson.id, values) : createLesson(newLessonId, values),
    describeSuccess: () => t(lesson ? 'schedule.form.saved' : 'schedule.form.created'),
  });
  const firstKey = timing.field.value.dateKey;
  const lastKey = repeatUntil.field.value;

  return (
    <FormScrollView
      footer={
        <SubmitButton
          label={t(lesson ? 'common.save' : 'schedule.form.createLesson')}
          isLoading={submission.isPending}
          onPress={handleSubmit((values) => submission.mutate(values))}
        />
      }
    >
      <OfflineBanner />
      {lesson?.seriesId && (
        <Field label={t('schedule.form.scope')}>
          <SegmentedControl
            accessibilityLabel={t('schedule.form.scope')}
            value={scope.value}
            onChange={scope.onChange}
            options={[
              { value: 'this', label: t('schedule.form.scopeThis') },
              { value: 'following', label: t('schedule.form.scopeFollowing') },
            ]}
          />
        </Field>
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('schedule.form.title')}
        placeholder={t('schedule.form.titlePlaceholder')}
      />
      {!lesson && (
        <ClassPicker
          value={classId.field.value}
          onChange={classId.field.onChange}
          error={translateFieldError(classId.fieldState.error)}
        />
      )}
      <TimingFields
        value={timing.field.value}
        onChange={timing.field.onChange}
        error={translateFieldError(timing.fieldState.error)}
      />
      <RowGroup>
        <SwitchRow
          icon="recording-outline"
          label={t('schedule.form.recording')}
          description={t('schedule.form.recordingHint')}
          value={recordingEnabled.value}
          onValueChange={recordingEnabled.onChange}
        />
        {!lesson && (
          <SwitchRow
            icon="repeat-outline"
            label={t('schedule.form.repeat')}
            description={
              lastKey &&
              t('schedule.form.lessonCount', { count: countWeeklyLessons(firstKey, lastKey) })
            }
            value={lastKey !== ''}
            onValueChange={(isWeekly) =>
              repeatUntil.field.onChange(isWeekly ? suggestRepeatEnd(firstKey) : '')
            }
          />
        )}
      </RowGroup>
      {lastKey !== '' && (
        <DateField
          label={t('schedule.form.repeatUntil')}
          value={lastKey}
          minDate={firstKey}
          onChange={repeatUntil.field.onChange}
          error={translateFieldError(repeatUntil.fieldState.error)}
        />
      )}
    </FormScrollView>
  );
}
