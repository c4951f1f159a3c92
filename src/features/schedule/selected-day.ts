import { create } from 'zustand';

import { getServerNowMs, toDateKey } from '@/lib/time';

/** A selection expires, because a day that was left selected would hide today's lessons. */
const SELECTION_LIFETIME_MS = 15 * 60_000;

interface Selection {
  dateKey?: string;
  expiresAtMs: number;
}

const useSelection = create<Selection>(() => ({ expiresAtMs: 0 }));

function resolveSelection({ dateKey, expiresAtMs }: Selection, nowMs: number): string {
  return dateKey && nowMs < expiresAtMs ? dateKey : toDateKey(nowMs);
}

/** Returns the day that Schedule starts from. Without a selection it follows today. */
export function useSelectedDay(nowMs: number): string {
  return resolveSelection(useSelection(), nowMs);
}

export function getSelectedDay(): string {
  return resolveSelection(useSelection.getState(), getServerNowMs());
}

export function selectDay(dateKey: string | undefined): void {
  const nowMs = getServerNowMs();
  useSelection.setState({
    dateKey: dateKey === toDateKey(nowMs) ? undefined : dateKey,
    expiresAtMs: nowMs + SELECTION_LIFETIME_MS,
  });
}
