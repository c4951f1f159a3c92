import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { MonthCalendar } from '@/components/month-calendar';
import { SectionHeader } from '@/components/section-header';
import { Sheet } from '@/components/sheet';
import { useTranslation } from '@/lib/i18n';
import { formatDate, formatPattern, formatRelativeDay } from '@/lib/time';

import { addDays, getWeekStart } from './agenda';
import { selectDay } from './selected-day';

export function DayHeader({ dateKey }: { dateKey: string }): ReactNode {
  const title = formatRelativeDay(dateKey) ?? formatPattern(dateKey, 'dddd');
  return <SectionHeader title={title} detail={formatDate(dateKey)} />;
}

interface DayNavigatorProps {
  selectedKey: string;
  todayKey: string;
}

/** The selected day's heading, with the controls that reach other weeks. */
export function DayNavigator({ selectedKey, todayKey }: DayNavigatorProps): ReactNode {
  const t = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function shiftWeek(weekCount: number): void {
    const weekStartKey = addDays(getWeekStart(selectedKey), 7 * weekCount);
    selectDay(weekStartKey === getWeekStart(todayKey) ? todayKey : weekStartKey);
  }

  function pickDay(dateKey: string): void {
    setIsCalendarOpen(false);
    selectDay(dateKey);
  }

  return (
    <View className="-mr-3 flex-row items-center">
      <View className="flex-1">
        <DayHeader dateKey={selectedKey} />
      </View>
      <IconButton
        icon="chevron-back"
        color="secondary"
        accessibilityLabel={t('schedule.previousWeek')}
        onPress={() => shiftWeek(-1)}
      />
      <IconButton
        icon="calendar-clear-outline"
        color="secondary"
        accessibilityLabel={t('schedule.chooseDate')}
        onPress={() => setIsCalendarOpen(true)}
      />
      <IconButton
        icon="chevron-forward"
        color="secondary"
        accessibilityLabel={t('schedule.nextWeek')}
        onPress={() => shiftWeek(1)}
      />
      <Sheet
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
        title={t('schedule.chooseDate')}
        footer={
          <Button label={t('common.today')} variant="secondary" onPress={() => pickDay(todayKey)} />
        }
      >
        <MonthCalendar value={selectedKey} onChange={pickDay} />
      </Sheet>
    </View>
  );
}
