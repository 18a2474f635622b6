import { settingsDefinition, type Settings } from '@/storage/definitions/settings';
import { getPersistentStore } from '@/storage/persistent-store';

export const useSettingsStore = getPersistentStore(settingsDefinition);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
