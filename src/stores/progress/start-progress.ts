import { AppState } from 'react-native';

import { announceAchievements } from '@/components/progress/announce-achievements';
import type { StartFeature } from '@/services/start-feature';

import { commitPendingRun } from './record-run';
import { refreshTodayKey } from './today-store';

/** Polling also follows a change of clock or time zone, which a timeout set for midnight would miss. */
const DATE_POLL_INTERVAL_MS = 30_000;

/** Records the run that an app kill interrupted, and keeps the day current, because the tabs stay mounted overnight. */
export const startProgress: StartFeature = async () => {
  announceAchievements(commitPendingRun()?.newAchievements ?? []);
  refreshTodayKey();
  const interval = setInterval(refreshTodayKey, DATE_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', refreshTodayKey);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
};
