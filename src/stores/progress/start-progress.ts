import { AppState } from 'react-native';

import type { StartFeature } from '@/services/start-feature';

import { refreshTodayKey } from './today-store';

/** Polling also follows a change of clock or time zone, which a timeout set for midnight would miss. */
const DATE_POLL_INTERVAL_MS = 30_000;

/** Keeps the current day up to date, because the tabs stay mounted overnight. */
export const startProgress: StartFeature = async () => {
  refreshTodayKey();
  const interval = setInterval(refreshTodayKey, DATE_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', refreshTodayKey);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
};
