import type { LibraryItem } from '@/lib/library/library-item';
import type { Score } from '@/lib/score/score';

/** A library item that is open in the sheet player. */
export type SheetDocument = { item: LibraryItem; storageKey: string; score: Score };
