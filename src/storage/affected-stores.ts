import { create } from 'zustand';

import { presentToast } from '@/components/ui/toast-store';

import type { RecordStorage } from './record-storage';
import { getStoreName } from './staged-records';
import type { StoreDefinition } from './store-definition';
import { STORE_DEFINITIONS } from './store-list';

type AffectedStores = { unreadable: StoreDefinition[]; damaged: StoreDefinition[] };

/** The stores with a record that the latest load could not read, and those with one that it set aside. */
export const useAffectedStores = create<AffectedStores>(() => ({ unreadable: [], damaged: [] }));

function findDefinitions(recordNames: ReadonlySet<string>): StoreDefinition[] {
  const storeNames = [...recordNames].map(getStoreName);
  return STORE_DEFINITIONS.filter(({ name }) => storeNames.includes(name));
}

export function formatStoreLabels(definitions: readonly StoreDefinition[]): string {
  return definitions.map(({ label }) => label).join(', ');
}

export function reportAffectedStores(storage: RecordStorage): void {
  const unreadable = findDefinitions(storage.unreadableNames);
  const damaged = findDefinitions(storage.damagedNames);
  useAffectedStores.setState({ unreadable, damaged });
  const messages = [
    unreadable.length > 0 &&
      `Your ${formatStoreLabels(unreadable)} couldn’t be read, so changes there may not be saved. Reopen Stickwork to try again.`,
    damaged.length > 0 && `Some of your ${formatStoreLabels(damaged)} couldn’t be read. A copy is kept on this device.`,
  ].filter(Boolean);
  if (messages.length > 0) presentToast(messages.join(' '));
}
