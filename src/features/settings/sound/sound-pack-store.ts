import { create } from 'zustand';

import type { DownloadProgress } from '@/services/network/download-source';
import { soundPackProblemDefinition } from '@/storage/definitions/sound-pack-problem';
import { getPersistentStore } from '@/storage/persistent-store';

export type InstallProgress = ({ phase: 'transfer' } & DownloadProgress) | { phase: 'unpack'; ratio: number };

type SoundPackDetails = {
  /** Null unless an installation is running. */
  progress: InstallProgress | null;
  /** The last attempt did not start because there was no connection. */
  isOffline: boolean;
};

/** The details behind `Settings.soundPackState` that last only for this launch. */
export const useSoundPackStore = create<SoundPackDetails>(() => ({ progress: null, isOffline: false }));

export const useSoundPackProblemStore = getPersistentStore(soundPackProblemDefinition);
