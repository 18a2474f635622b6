import { rudimentOptionsDefinition, type RudimentOptions } from '@/storage/definitions/rudiment-options';
import { getPersistentStore } from '@/storage/persistent-store';

const DEFAULT_BPM = 70;

export const useRudimentOptionsStore = getPersistentStore(rudimentOptionsDefinition);

export function updateRudimentOptions(changes: Partial<RudimentOptions>): void {
  useRudimentOptionsStore.setState(changes);
}

export function getLastBpm(rudimentId: number): number {
  return useRudimentOptionsStore.getState().tempos[rudimentId] ?? DEFAULT_BPM;
}

export function setLastBpm(rudimentId: number, bpm: number): void {
  useRudimentOptionsStore.setState(({ tempos }) => ({ tempos: { ...tempos, [rudimentId]: bpm } }));
}
