import { create } from 'zustand';

import type { DownloadProgress } from '@/services/network/download-source';

export type InstallProgress = ({ phase: 'transfer' } & DownloadProgress) | { phase: 'unpack'; ratio: number };

export type SoundPackProblem = 'offline' | 'transfer' | 'archive' | 'storage' | 'interrupted' | 'purged';

type SoundPackDetails = {
  /** Null unless an installation is running. */
  progress: InstallProgress | null;
  /** Why the pack is not installed, when this launch knows a reason. */
  problem: SoundPackProblem | null;
};

/** The details behind `Settings.soundPackState`. They are not stored. */
export const useSoundPackStore = create<SoundPackDetails>(() => ({ progress: null, problem: null }));
