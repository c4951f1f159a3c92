import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DateField } from '@/components/date-field';
import { SelectField } from '@/components/select-field';
import { TimeField } from '@/components/time-field';
import { useTranslation } from '@/lib/i18n';
import { formatTime, getServerNowMs, toDateKey } from '@/lib/time';

import { type Timing, toInterval } from './timing';

const DURATIONS_MINUTES = [15, 20, 30, 35, 40, 45, 60, 80, 90, 120];

interface TimingFieldsProps {
  value: Timing;
  onChange: (timing: Timing) => void;
  error?: string;
}

export function TimingFields({ value, onChange, error }: TimingFieldsProps): ReactNode {
  const t = useTranslation();
  const durationOptions = [...new Set([...DURATIONS_MINUTES, value.durationMinutes])]
    .sort((first, second) => first - second)
    .map((durationMinutes) => ({
      value: durationMinutes,
      label: t('schedule.form.minutes', { count: durationMinutes }),
      description: t('schedule.form.endsAt', {
        time: formatTime(toInterval({ ...value, durationMinutes }).endsAt),
      }),
    }));

  return (
    <>
      <DateField
        label={t('schedule.form.date')}
        value={value.dateKey}
        minDate={toDateKey(getServerNowMs())}
        onChange={(dateKey) => onChange({ ...value, dateKey })}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TimeField
            label={t('schedule.form.start')}
            value={value.time}
            error={error}
            onChange={(time) => onChange({ ...value, time })}
          />
        </View>
        <View className="flex-1">
          <SelectField
            label={t('schedule.form.duration')}
            value={value.durationMinutes}
            options={durationOptions}
            onChange={(durationMinutes) => onChange({ ...value, durationMinutes })}
          />
        </View>
      </View>
    </>
  );
}
