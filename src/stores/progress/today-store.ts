import { create } from 'zustand';

import { type DayKey, getDayKey } from '@/lib/progress/calendar-days';

const useTodayStore = create(() => ({ todayKey: getDayKey(Date.now()) }));

/** Returns the local calendar day, and renders again when it changes. */
export function useTodayKey(): DayKey {
  return useTodayStore((state) => state.todayKey);
}

export function refreshTodayKey(): void {
  useTodayStore.setState({ todayKey: getDayKey(Date.now()) });
}
