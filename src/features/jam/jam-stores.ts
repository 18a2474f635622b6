import { type JamLayout } from '@/lib/jam/jam-layout';
import { jamLayoutDefinition } from '@/storage/definitions/jam-layout';
import { jamOptionsDefinition, type JamOptions } from '@/storage/definitions/jam-options';
import { getPersistentStore } from '@/storage/persistent-store';

export const useJamLayoutStore = getPersistentStore(jamLayoutDefinition);

export const useJamOptionsStore = getPersistentStore(jamOptionsDefinition);

export function updateJamLayout(changes: Partial<JamLayout>): void {
  useJamLayoutStore.setState(changes);
}

export function updateJamOptions(changes: Partial<JamOptions>): void {
  useJamOptionsStore.setState(changes);
}
