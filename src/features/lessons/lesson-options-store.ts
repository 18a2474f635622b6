import { lessonOptionsDefinition } from '@/storage/definitions/lesson-options';
import { getPersistentStore } from '@/storage/persistent-store';

export const useLessonOptionsStore = getPersistentStore(lessonOptionsDefinition);

export function toggleListenFirst(): void {
  useLessonOptionsStore.setState(({ listensFirst }) => ({ listensFirst: !listensFirst }));
}
