import { z } from 'zod';

import type { FileActivity } from './activity';
import { isSamePart, type PartReference, partReferenceSchema } from './part-reference';
import { isScoredRun, type RunRecord } from './run-record';

const countSchema = z.int().min(0);
const accuracySchema = z.number().min(0).max(1);

export const songProgressSchema = partReferenceSchema.extend({
  /** The item's id at its latest run. */
  itemId: z.string(),
  bestScore: countSchema,
  /** The accuracy of the run that set `bestScore`. Null without a score, and where format version 1 did not keep it. */
  bestScoreAccuracy: accuracySchema.nullable(),
  /** This and `maxCombo` are the highest of any scored run. */
  bestAccuracy: accuracySchema,
  maxCombo: countSchema,
  playCount: countSchema,
  lastPlayedAt: z.iso.datetime(),
  isStepModeCompleted: z.boolean(),
  lastRunNumber: countSchema,
});

/** The progress in one part of one file. */
export type SongProgress = z.infer<typeof songProgressSchema>;

const UNPLAYED = {
  bestScore: 0,
  bestScoreAccuracy: null,
  bestAccuracy: 0,
  maxCombo: 0,
  playCount: 0,
  isStepModeCompleted: false,
  lastRunNumber: 0,
};

export function findPartProgress(entries: readonly SongProgress[], part: PartReference): SongProgress | undefined {
  return entries.find((entry) => isSamePart(entry, part));
}

/** Returns `newer` with the parts and the higher bests of `older`. Both are the entries of one file. */
export function mergeFileProgress(older: readonly SongProgress[], newer: readonly SongProgress[]): SongProgress[] {
  const merged = newer.map((entry) => {
    const previous = findPartProgress(older, entry) ?? UNPLAYED;
    const { bestScore, bestScoreAccuracy } = previous.bestScore > entry.bestScore ? previous : entry;
    return {
      ...entry,
      bestScore,
      bestScoreAccuracy,
      bestAccuracy: Math.max(previous.bestAccuracy, entry.bestAccuracy),
      maxCombo: Math.max(previous.maxCombo, entry.maxCombo),
      playCount: Math.max(previous.playCount, entry.playCount),
      isStepModeCompleted: previous.isStepModeCompleted || entry.isStepModeCompleted,
    };
  });
  return [...merged, ...older.filter((entry) => !findPartProgress(newer, entry))];
}

/** Counts a play in the file's `entries`, which are ordered with the most recently played first. */
export function addSongRun(
  entries: readonly SongProgress[],
  activity: FileActivity,
  run: RunRecord,
): readonly SongProgress[] {
  const previous = findPartProgress(entries, activity.part) ?? UNPLAYED;
  if (run.runNumber <= previous.lastRunNumber) return entries;
  const canSetBest = isScoredRun(run) && !(activity.kind === 'sheet' && activity.isChart);
  const { score, accuracy, maxCombo } = canSetBest ? run : { score: 0, accuracy: 0, maxCombo: 0 };
  const progress: SongProgress = {
    ...activity.part,
    itemId: activity.itemId,
    bestScore: Math.max(previous.bestScore, score),
    bestScoreAccuracy: score > previous.bestScore ? accuracy : previous.bestScoreAccuracy,
    bestAccuracy: Math.max(previous.bestAccuracy, accuracy),
    maxCombo: Math.max(previous.maxCombo, maxCombo),
    playCount: previous.playCount + 1,
    lastPlayedAt: run.endedAt,
    isStepModeCompleted: previous.isStepModeCompleted || (run.isStepMode && run.isWhole),
    lastRunNumber: run.runNumber,
  };
  return [progress, ...entries.filter((entry) => entry !== previous)];
}
