import moment from 'moment';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { useTranslation } from '@/lib/i18n';
import { formatPattern, formatWeekdayDate, getServerNowMs, toDateKey } from '@/lib/time';

import { IconButton } from './icon-button';
import { Text } from './text';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

interface MonthCalendarProps {
  /** `YYYY-MM-DD`, as are the other dates. */
  value: string;
  onChange: (dateKey: string) => void;
  minDate?: string;
}

/** A month grid. The header and days are the app's own, so they follow its language and theme. */
export function MonthCalendar({ value, onChange, minDate = '' }: MonthCalendarProps): ReactNode {
  const t = useTranslation();
  const todayKey = toDateKey(getServerNowMs());
  const [monthKey, setMonthKey] = useState(value || todayKey);

  function shiftMonth(monthCount: number): void {
    setMonthKey(toDateKey(moment(monthKey).add(monthCount, 'months').valueOf()));
  }

  function renderDay({ date }: { date?: DateData }): ReactNode {
    if (!date) return null;
    const isSelected = date.dateString === value;
    const isDisabled = date.dateString < minDate;
    const isToday = date.dateString === todayKey;
    return (
      <Pressable
        role="button"
        aria-label={formatWeekdayDate(date.dateString)}
        accessibilityState={{ selected: isSelected }}
        disabled={isDisabled}
        onPress={() => onChange(date.dateString)}
        className={`h-touch w-touch items-center justify-center rounded-control active:opacity-60 ${isSelected ? 'bg-primary' : 'bg-transparent'} ${isDisabled ? 'opacity-30' : 'opacity-100'}`}
      >
        <Text
          weight={isSelected || isToday ? 'bold' : 'regular'}
          color={isToday && !isSelected ? 'accent' : 'white'}
        >
          {date.day}
        </Text>
      </Pressable>
    );
  }

  return (
    <View>
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('common.previousMonth')}
          onPress={() => shiftMonth(-1)}
        />
        <Text variant="heading" aria-live="polite" className="flex-1 text-center">
          {formatPattern(monthKey, 'MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-forward"
          accessibilityLabel={t('common.nextMonth')}
          onPress={() => shiftMonth(1)}
        />
      </View>
      <Calendar
        initialDate={monthKey}
        firstDay={1}
        hideExtraDays
        theme={CALENDAR_THEME}
        customHeader={WeekdayNames}
        dayComponent={renderDay}
        style={{ paddingLeft: 0, paddingRight: 0, minHeight: 312 }}
      />
    </View>
  );
}

function WeekdayNames(): ReactNode {
  return (
    <View aria-hidden className="flex-row py-2">
      {[1, 2, 3, 4, 5, 6, 7].map((weekday) => (
        <Text key={weekday} variant="secondary" className="flex-1 text-center">
          {formatPattern(moment().isoWeekday(weekday).valueOf(), 'ddd')}
        </Text>
      ))}
    </View>
  );
}
