import { z } from 'zod';

import { hashText } from './hash';
import { createTextKeys, type TextKeys } from './text-keys';
import { DIFFICULTIES, STEM_NAMES } from '../formats/song/song';

export const LIBRARY_LIMITS = { directoryDepth: 12, itemCount: 50_000 } as const;

export const storedItemSchema = z.object({
  id: z.string(),
  kind: z.enum(['sheet', 'chart', 'backing']),
  /** Relative to `libraryDirectory`. A song directory's path is the directory. */
  path: z.string(),
  title: z.string(),
  artist: z.string().optional(),
  /** The name inside a MIDI file. It is often a placeholder, so only search uses it. */
  embeddedName: z.string().optional(),
  format: z.enum(['gp', 'mid', 'musicxml', 'mscz', 'chart', 'sng', 'mp3', 'wav', 'ogg', 'opus', 'unknown']),
  stems: z.array(z.enum(STEM_NAMES)),
  difficulties: z.array(z.enum(DIFFICULTIES)),
  /** Why the item cannot be opened, in the user's words. */
  parseError: z.string().optional(),
  /** Set with the `parseError` of a MIDI file without drums, in which the user can still choose a track or note map. */
  canChooseDrums: z.boolean().optional(),
  addedAt: z.string(),
  /** Of a song's recording, or of the music when there is none. */
  durationMs: z.number().optional(),
  /** The tempo at the first drum note. */
  bpm: z.number().optional(),
  /** A score's cover, from `encodeFirstGroove`. */
  groove: z.string().optional(),
  /** In `libraryDirectory`, or inside the container when `format` is `sng`. */
  coverPath: z.string().optional(),
  /**
   * Derived from the reader's version and the files' names, sizes and modification times.
   * An item is parsed again only when it changes.
   */
  revision: z.string(),
  /** Derived from the content, so that it survives a rename. */
  fingerprint: z.string(),
});

export type StoredItem = z.infer<typeof storedItemSchema>;
export type LibraryItem = StoredItem & { textKeys: TextKeys };
export type ItemKind = StoredItem['kind'];
export type ItemFormat = StoredItem['format'];

export function getItemId(path: string): string {
  return hashText(path);
}

export function createLibraryItem(storedItem: StoredItem): LibraryItem {
  // V8 gives each object its own shape when a property follows the spread, which makes a search five times slower.
  return { textKeys: createTextKeys(storedItem), ...storedItem };
}
