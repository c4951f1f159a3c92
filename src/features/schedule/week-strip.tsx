import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { formatPattern, formatWeekdayDate } from '@/lib/time';

import { addDays, getWeekStart } from './agenda';
import { selectDay } from './selected-day';

interface WeekStripProps {
  selectedKey: string;
  todayKey: string;
  /** The days that get a dot. */
  busyKeys: ReadonlySet<string>;
}

export function WeekStrip({ selectedKey, todayKey, busyKeys }: WeekStripProps): ReactNode {
  const t = useTranslation();
  const weekStartKey = getWeekStart(selectedKey);
  const dateKeys = Array.from({ length: 7 }, (_, index) => addDays(weekStartKey, index));
  return (
    <View
      role="radiogroup"
      aria-label={t('schedule.chooseDate')}
      className="flex-row justify-between"
    >
      {dateKeys.map((dateKey) => {
        const isSelected = dateKey === selectedKey;
        const isBusy = busyKeys.has(dateKey);
        const day = formatWeekdayDate(dateKey);
        const idleFillClass = dateKey === todayKey ? 'bg-control' : 'bg-transparent';
        const dotClass = isSelected ? 'bg-white' : 'bg-indicator';
        return (
          <Pressable
            key={dateKey}
            role="radio"
            aria-checked={isSelected}
            aria-label={isBusy ? t('schedule.dayWithLessons', { day }) : day}
            onPress={() => selectDay(dateKey)}
            className={`w-[13.5%] items-center rounded-control py-2 active:opacity-70 ${isSelected ? 'bg-primary' : idleFillClass}`}
          >
            <Text variant="chip" weight="regular" color={isSelected ? 'white' : 'secondary'}>
              {formatPattern(dateKey, 'ddd')}
            </Text>
            <Text variant="heading">{formatPattern(dateKey, 'D')}</Text>
            <View
              className={`mt-0.5 h-1 w-1 rounded-full ${isBusy ? dotClass : 'bg-transparent'}`}
            />
          </Pressable>
        );
      })}
    </View>
  );
}
