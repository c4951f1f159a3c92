import { useQuery } from '@tanstack/react-query';
import moment from 'moment';
import type { ReactNode } from 'react';

import { SelectField } from '@/components/select-field';
import { api, type Schema } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatDayTime, getServerNowMs } from '@/lib/time';

const RANGE_DAYS = 14;

interface LessonPickerProps {
  classId: string;
  /** Empty for no lesson. */
  value: string;
  /** The title of `value`, for a lesson that is outside the listed range. */
  valueTitle?: string;
  onChange: (lessonId: string) => void;
}

function fetchNearbyLessons(signal: AbortSignal): Promise<Schema<'LessonList'>> {
  const from = moment(getServerNowMs()).subtract(RANGE_DAYS, 'days').toISOString();
  const to = moment(getServerNowMs()).add(RANGE_DAYS, 'days').toISOString();
  return api.get('/lessons', { query: { from, to }, signal });
}

/** Offers the user's recent and upcoming lessons with the class. Renders nothing without any. */
export function LessonPicker(props: LessonPickerProps): ReactNode {
  const { classId, value, valueTitle, onChange } = props;
  const t = useTranslation();
  const { data } = useQuery({
    queryKey: ['homework-lessons'],
    queryFn: ({ signal }) => fetchNearbyLessons(signal),
  });
  const lessonOptions = (data?.lessons ?? [])
    .filter((lesson) => lesson.classId === classId && lesson.status !== 'cancelled')
    .map(({ id, title, startsAt }) => ({
      value: id,
      label: title,
      description: formatDayTime(startsAt),
    }));
  const isValueListed = lessonOptions.some((option) => option.value === value);
  const savedOptions = value && valueTitle && !isValueListed ? [{ value, label: valueTitle }] : [];
  const options = [...savedOptions, ...lessonOptions];

  if (options.length === 0) return null;
  return (
    <SelectField
      label={t('homework.form.lesson')}
      icon="videocam-outline"
      value={value}
      options={[{ value: '', label: t('homework.form.noLesson') }, ...options]}
      onChange={onChange}
    />
  );
}
