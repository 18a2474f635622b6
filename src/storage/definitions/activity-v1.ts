import { z } from 'zod';

import { DIFFICULTIES } from '@/lib/formats/song/song';
import type { ActivityReference, FileReference } from '@/lib/progress/activity';

import type { ReadOtherState } from '../store-definition';

/** Format version 1 stored an activity as its route and a line of English text. */
export const routeV1Schema = z.string().regex(/^\/(play\/(lesson|rudiment|sheet)\/[^/]+|song\/[^/]+|play\/jam)$/);

const keysSchema = z.record(z.string(), z.string());
const storageKeysV1Schema = z.object({ keysByItemId: keysSchema, keysByFormerItemId: keysSchema });

function readFileReference(itemId: string, readOtherState: ReadOtherState): FileReference {
  const keys = readOtherState('storage-keys', storageKeysV1Schema);
  return { itemId, storageKey: keys?.keysByItemId[itemId] ?? keys?.keysByFormerItemId[itemId] ?? null };
}

/** `path` matches `routeV1Schema`, and `text` can name a song's difficulty. */
export function parseActivityV1(path: string, text: string, readOtherState: ReadOtherState): ActivityReference {
  const [kind, id] = path.replace(/^\/(play\/)?/, '').split('/');
  if (kind === 'lesson') return { kind, lessonId: id };
  if (kind === 'rudiment') return { kind, rudimentId: Number(id) };
  if (kind === 'sheet') return { kind, ...readFileReference(id, readOtherState) };
  if (kind !== 'song') return { kind: 'jam' };
  const difficulty = DIFFICULTIES.find((name) => text.toLowerCase().includes(name)) ?? null;
  return { kind, ...readFileReference(id, readOtherState), difficulty };
}

/** Reads "104 BPM" or "80 %" in `text`. Text without a tempo represents the written one, 100 %. */
export function parseTempoV1(text: string): number {
  return Number(/(\d+) (BPM|%)/.exec(text)?.[1] ?? 100);
}
