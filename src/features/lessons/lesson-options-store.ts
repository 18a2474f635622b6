import { z } from 'zod';

import { createPersistentStore } from '@/storage/persistent-store';

export const useLessonOptionsStore = createPersistentStore({
  name: 'lesson-options',
  version: 1,
  schema: z.object({ listensFirst: z.boolean() }),
  initialState: { listensFirst: false },
});

export function toggleListenFirst(): void {
  useLessonOptionsStore.setState(({ listensFirst }) => ({ listensFirst: !listensFirst }));
}
