import { capitalizeFirstLetter } from '@/lib/format-text';
import type { LibraryItem } from '@/lib/library/library-item';
import type { DrumPart, Score } from '@/lib/score/score';

/** A library item that is open in the sheet player. */
export type SheetDocument = { item: LibraryItem; storageKey: string; score: Score };

export function getSheetPath({ id }: LibraryItem): string {
  return `/play/sheet/${id}`;
}

/** Chart parts are named by their lower-case difficulty. */
export function formatPartName({ name }: DrumPart): string {
  return capitalizeFirstLetter(name);
}
