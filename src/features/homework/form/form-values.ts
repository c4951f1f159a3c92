import moment from 'moment';
import { array, type InferType, mixed, object, string } from 'yup';

import type { Schema } from '@/lib/api';
import { combineDateAndTime, formatTime, getServerNowMs, toDateKey } from '@/lib/time';
import { createTextSchema, toMessage } from '@/lib/validation';

import { isPast } from '../format';
import { longTextSchema, MAX_TITLE_LENGTH } from '../limits';
import type { FileRef, Homework } from '../queries';

const DEFAULT_DUE_TIME = '18:00';

/** `context.savedDueAt` is the stored deadline, which may stay in the past. */
export const homeworkSchema = object({
  title: createTextSchema({ max: MAX_TITLE_LENGTH }, 'homework.form.titleTooLong'),
  body: longTextSchema,
  classId: string().required(toMessage('common.chooseClass')),
  /** Empty for homework without a lesson. */
  lessonId: string().defined(),
  dueDate: string().required(toMessage('common.required')),
  dueTime: string()
    .required(toMessage('common.required'))
    .test('future', toMessage('homework.form.deadlineInPast'), (dueTime, { parent, options }) => {
      const dueAt = combineDateAndTime(parent.dueDate, dueTime);
      const savedDueAt: string | undefined = options.context?.savedDueAt;
      return (
        !isPast(dueAt) || (savedDueAt !== undefined && moment(dueAt).isSame(savedDueAt, 'minute'))
      );
    }),
  attachments: array(mixed<FileRef>().defined()).defined(),
});

export type HomeworkValues = InferType<typeof homeworkSchema>;

export function getNewValues(preset: { classId?: string; lessonId?: string }): HomeworkValues {
  return {
    title: '',
    body: '',
    classId: preset.classId ?? '',
    lessonId: preset.lessonId ?? '',
    dueDate: toDateKey(moment(getServerNowMs()).add(1, 'day').valueOf()),
    dueTime: DEFAULT_DUE_TIME,
    attachments: [],
  };
}

export function toValues(homework: Homework): HomeworkValues {
  const { title, body, classId, lessonId = '', dueAt, attachments } = homework;
  const deadline = { dueDate: toDateKey(dueAt), dueTime: formatTime(dueAt) };
  return { title, body, classId, lessonId, attachments, ...deadline };
}

export function toInput(values: HomeworkValues): Schema<'HomeworkInput'> {
  return {
    title: values.title,
    body: values.body,
    classId: values.classId,
    lessonId: values.lessonId || undefined,
    dueAt: combineDateAndTime(values.dueDate, values.dueTime),
    fileIds: values.attachments.map(({ id }) => id),
  };
}
