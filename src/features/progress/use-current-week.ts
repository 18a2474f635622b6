import { useMemo } from 'react';

import { getCurrentStreak } from '@/lib/progress/calendar-days';
import { listCurrentWeek, type Period } from '@/lib/progress/trends';
import { useHistoryStore } from '@/stores/progress/progress-stores';
import { useTodayKey } from '@/stores/progress/today-store';

type CurrentWeek = { weekDays: Period[]; streak: number; todayPracticeMs: number };

export function useCurrentWeek(): CurrentWeek {
  const days = useHistoryStore((history) => history.days);
  const todayKey = useTodayKey();
  return useMemo(
    () => ({
      weekDays: listCurrentWeek(days, todayKey),
      streak: getCurrentStreak(Object.keys(days), todayKey),
      todayPracticeMs: days[todayKey]?.practiceMs ?? 0,
    }),
    [days, todayKey],
  );
}
