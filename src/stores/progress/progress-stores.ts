import { historySchema, INITIAL_HISTORY } from '@/lib/progress/history';
import { INITIAL_PROFILE, profileSchema } from '@/lib/progress/profile';
import { INITIAL_RUDIMENT_PROGRESS, rudimentProgressSchema } from '@/lib/progress/rudiment-progress';
import { createPersistentStore } from '@/storage/persistent-store';

export const useProfileStore = createPersistentStore({
  name: 'profile',
  version: 1,
  schema: profileSchema,
  initialState: INITIAL_PROFILE,
});

export const useHistoryStore = createPersistentStore({
  name: 'practice-history',
  version: 1,
  schema: historySchema,
  initialState: INITIAL_HISTORY,
});

export const useRudimentProgressStore = createPersistentStore({
  name: 'rudiment-progress',
  version: 1,
  schema: rudimentProgressSchema,
  initialState: INITIAL_RUDIMENT_PROGRESS,
});
