import { create } from 'zustand';

import { getServerNowMs, toDateKey } from '@/lib/time';

/** The day that Schedule starts from. Without one it follows today, also across midnight. */
export const useSelectedDay = create<{ dateKey?: string }>(() => ({}));

export function selectDay(dateKey: string | undefined): void {
  const isToday = dateKey === toDateKey(getServerNowMs());
  useSelectedDay.setState({ dateKey: isToday ? undefined : dateKey });
}
