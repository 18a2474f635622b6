import { metronomeOptionsDefinition, type MetronomeOptions } from '@/storage/definitions/metronome-options';
import { getPersistentStore } from '@/storage/persistent-store';

/** The state is a subset of `EngineSettings`, so a player spreads it into its session's settings. */
export const useMetronomeOptionsStore = getPersistentStore(metronomeOptionsDefinition);

export function updateMetronomeOptions(changes: Partial<MetronomeOptions>): void {
  useMetronomeOptionsStore.setState(changes);
}
