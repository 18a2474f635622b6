import { playerOptionsDefinition, type PlayerOptions } from '@/storage/definitions/player-options';
import { getPersistentStore } from '@/storage/persistent-store';

/** Preferences that apply in every player. */
export const usePlayerOptionsStore = getPersistentStore(playerOptionsDefinition);

export function updatePlayerOptions(changes: Partial<PlayerOptions>): void {
  usePlayerOptionsStore.setState(changes);
}
