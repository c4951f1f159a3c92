import moment from 'moment';
import { boolean, type InferType, object, string } from 'yup';

import { api, type Schema } from '@/lib/api';
import { createTextSchema, toMessage } from '@/lib/validation';

import { addDays } from '../agenda';
import { suggestTiming, timingSchema, toInterval, toTiming } from './timing';

const DEFAULT_DURATION_MINUTES = 45;
const DEFAULT_SERIES_DAYS = 12 * 7;
const MAX_SERIES_DAYS = 366;

function countDays(firstKey: string, lastKey: string): number {
  return moment(lastKey).diff(firstKey, 'days');
}

export function countWeeklyLessons(firstKey: string, lastKey: string): number {
  return Math.max(0, Math.floor(countDays(firstKey, lastKey) / 7) + 1);
}

export function suggestRepeatEnd(firstKey: string): string {
  return addDays(firstKey, DEFAULT_SERIES_DAYS);
}

export const lessonSchema = object({
  title: createTextSchema({ max: 200 }, 'schedule.form.titleTooLong'),
  classId: string().required(toMessage('common.chooseClass')),
  timing: timingSchema,
  recordingEnabled: boolean().required(),
  /** Empty for a lesson that does not repeat. */
  repeatUntil: string()
    .defined()
    .test('range', toMessage('schedule.errors.invalid_repeat_end'), (repeatUntil, { parent }) => {
      if (!repeatUntil) return true;
      const dayCount = countDays(parent.timing.dateKey, repeatUntil);
      return dayCount >= 0 && dayCount <= MAX_SERIES_DAYS;
    }),
  scope: string<Schema<'SeriesScope'>>().required(),
});

export type LessonValues = InferType<typeof lessonSchema>;

export function getInitialValues(lesson?: Schema<'Lesson'>): LessonValues {
  return {
    title: lesson?.title ?? '',
    classId: lesson?.classId ?? '',
    timing: lesson ? toTiming(lesson) : suggestTiming(DEFAULT_DURATION_MINUTES),
    recordingEnabled: lesson?.recordingEnabled ?? false,
    repeatUntil: '',
    scope: 'this',
  };
}

/** Creates the lesson `id`. Repeating the request with the same `id` creates nothing more. */
export function createLesson(id: string, values: LessonValues): Promise<Schema<'Lesson'>> {
  const { title, classId, timing, recordingEnabled, repeatUntil } = values;
  return api.post('/lessons', {
    body: {
      id,
      title,
      classId,
      ...toInterval(timing),
      recordingEnabled,
      repeatUntil: repeatUntil || undefined,
    },
  });
}

export function updateLesson(id: string, values: LessonValues): Promise<Schema<'Lesson'>> {
  const { title, timing, recordingEnabled, scope } = values;
  return api.put('/lessons/{id}', {
    path: { id },
    query: { scope },
    body: { title, ...toInterval(timing), recordingEnabled },
  });
}
