import { z } from 'zod';

import type { Performance } from '../engine/performance';
import { getPieceKey } from '../progress/activity';
import { partReferenceSchema } from '../progress/part-reference';
import { recentRunSchema } from '../progress/recent-runs';
import type { NoteEvent, Score } from '../score/score';

/** The first two count the takes without a star. */
export const TAKE_LIMITS = { count: 200, byteCount: 64e6, starredCount: 100, fileByteCount: 8e6 } as const;

/** One run with the notes that it was played against, which are the only part of `score`. */
export type Take = { score: Score; performance: Omit<Performance, 'notes'> };

export function hasSameNotes({ score }: Take, notes: readonly NoteEvent[]): boolean {
  const playedNotes = score.drumParts[0].notes;
  return (
    playedNotes.length === notes.length &&
    playedNotes.every(({ tick, lane }, index) => tick === notes[index].tick && lane === notes[index].lane)
  );
}

export const takeSummarySchema = recentRunSchema.extend({
  /** Also names the file. */
  id: z.string().regex(/^[\d-]+$/),
  /** Null for an activity without a file. */
  part: partReferenceSchema.nullable(),
  /** The file's fingerprint when it was played. */
  fingerprint: z.string().nullable(),
  /** The run set the best of its piece, and no later one has. */
  isBest: z.boolean(),
  isStarred: z.boolean(),
  byteCount: z.int().min(0),
});

export type TakeSummary = z.infer<typeof takeSummarySchema>;

/** Removes the oldest takes, bests last, until `TAKE_LIMITS` holds. Starred takes and the newest one stay. */
function applyLimits(takes: readonly TakeSummary[]): TakeSummary[] {
  const [newest, ...older] = takes.filter(({ isStarred }) => !isStarred);
  const ranked = [...older.filter(({ isBest }) => isBest), ...older.filter(({ isBest }) => !isBest)];
  let byteCount = newest.byteCount;
  const removedTakes = ranked.filter((take, index) => {
    byteCount += take.byteCount;
    return index + 1 >= TAKE_LIMITS.count || byteCount > TAKE_LIMITS.byteCount;
  });
  return takes.filter((take) => !removedTakes.includes(take));
}

/**
 * Lists `take` first. Of the earlier takes of its piece, the best and the starred ones stay, and so does the latest
 * whole one when `take` is partial.
 */
export function addTake(takes: readonly TakeSummary[], take: TakeSummary): TakeSummary[] {
  const pieceKey = getPieceKey(take);
  const isSamePiece = (other: TakeSummary): boolean => getPieceKey(other) === pieceKey;
  const keptWholeTake = take.isPartial && takes.find((other) => isSamePiece(other) && !other.isPartial);
  const keptTakes = takes.flatMap((other) => {
    if (!isSamePiece(other)) return other;
    const isBest = other.isBest && !take.isBest;
    return isBest || other.isStarred || other === keptWholeTake ? { ...other, isBest } : [];
  });
  return applyLimits([take, ...keptTakes]);
}
