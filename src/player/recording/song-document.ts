import type { LibraryItem } from '@/lib/library/library-item';
import type { LoadedSong } from '@/stores/library/load-item';

/** A chart that is open in Song Setup, the game or the sheet player: the ready state of `useItemSong`. */
export type SongDocument = { item: LibraryItem; storageKey: string; content: LoadedSong };

/** The value of the game route's `mode` parameter for Note-by-note. */
export const STEP_MODE_PARAMETER = 'step';
