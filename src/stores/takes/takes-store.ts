import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { create } from 'zustand';

import { presentToast } from '@/components/ui/toast-store';
import type { RunResult } from '@/lib/engine/run-result';
import { getErrorMessage } from '@/lib/format-text';
import { createRecentRun } from '@/lib/progress/recent-runs';
import type { RunOutcome } from '@/lib/progress/run-outcome';
import { isPracticeRun } from '@/lib/progress/run-record';
import { createPromiseQueue } from '@/lib/promise-queue';
import type { NoteEvent, Score } from '@/lib/score/score';
import { addTake, type Take, TAKE_LIMITS, type TakeSummary } from '@/lib/takes/take';
import { decodeTake, encodeTake } from '@/lib/takes/take-file';
import { runTaskInSlices, type TaskOptions } from '@/lib/task';
import { writeLog } from '@/logging/logger';
import type { FileStore } from '@/services/files/file-store';
import { takesDefinition } from '@/storage/definitions/takes';
import { getPersistentStore } from '@/storage/persistent-store';

import {
  deleteTakeFile,
  getTakePath,
  listPrivateTakePaths,
  listTakePaths,
  readTakeFile,
  writeTakeFile,
} from './take-files';
import { useLibraryStore } from '../library/library-store';

type EndedRun = { outcome: RunOutcome; result: RunResult; score: Score; notes: readonly NoteEvent[] };
type LatestTake = { result: RunResult; summary: TakeSummary; take: Take };

export const useTakesStore = getPersistentStore(takesDefinition);

/** The take of the last run. Review opens it from here, also before or without a successful write. */
export const useLatestTakeStore = create<{ latest: LatestTake | null }>(() => ({ latest: null }));

const enqueueOperation = createPromiseQueue();

function createSummary({ run, isNewBest }: RunOutcome): TakeSummary {
  const { activity } = run;
  const isFile = 'part' in activity;
  const item = isFile ? useLibraryStore.getState().items.find(({ id }) => id === activity.itemId) : undefined;
  return {
    ...createRecentRun(run),
    id: `${format(parseISO(run.endedAt), 'yyyyMMdd-HHmmss')}-${run.runNumber}`,
    part: isFile ? activity.part : null,
    fingerprint: item?.fingerprint ?? null,
    isBest: isNewBest,
    isStarred: false,
    byteCount: 0,
  };
}

/** A file's backing tracks are large, so Review reads them from the file. */
function createTake({ score, notes, result }: EndedRun, { part }: TakeSummary): Take {
  const drumParts = [{ name: part?.difficulty ?? '', notes: [...notes] }];
  const backingTracks = part ? [] : score.backingTracks;
  return { score: { ...score, drumParts, backingTracks, midiReading: undefined }, performance: result.performance };
}

/** Also removes the summaries of takes that the system purged, and deletes the private files that no take refers to. */
async function storeTake(fileStore: FileStore, summary: TakeSummary, take: Take): Promise<void> {
  const bytes = encodeTake(take);
  const byteCount = bytes.length;
  if (byteCount > TAKE_LIMITS.fileByteCount)
    throw new RangeError(`byteCount ${byteCount} exceeds ${TAKE_LIMITS.fileByteCount}`);
  await writeTakeFile(fileStore, summary, bytes);
  const paths = new Set(await listPrivateTakePaths(fileStore));
  const existingTakes = useTakesStore
    .getState()
    .takes.filter((other) => other.isStarred || paths.has(getTakePath(other)));
  const takes = addTake(existingTakes, { ...summary, byteCount });
  useTakesStore.setState({ takes });
  for (const keptTake of takes) paths.delete(getTakePath(keptTake));
  for (const path of paths) await fileStore.privateDirectory.deleteEntry(path);
}

/** Keeps the take of a run that was played in time. A failed write is reported, so it never rejects. */
export async function saveTake(fileStore: FileStore, endedRun: EndedRun): Promise<void> {
  const { outcome, result } = endedRun;
  if (!isPracticeRun(outcome.run) || result.isStepMode) return;
  const summary = createSummary(outcome);
  const take = createTake(endedRun, summary);
  useLatestTakeStore.setState({ latest: { result, summary, take } });
  try {
    await enqueueOperation(() => storeTake(fileStore, summary, take));
  } catch (error) {
    writeLog('error', 'storage', `Saving take ${summary.id} failed: ${getErrorMessage(error)}`);
    presentToast('Couldn’t save this take. Your score is safe.');
  }
}

/** Rejects when the file is missing or invalid. */
export async function loadTake(fileStore: FileStore, id: string, options?: TaskOptions): Promise<Take> {
  const { latest } = useLatestTakeStore.getState();
  if (latest?.summary.id === id) return latest.take;
  const bytes = await enqueueOperation(() => readTakeFile(fileStore, getStoredTake(id)));
  return runTaskInSlices(decodeTake(bytes), options);
}

function getStoredTake(id: string): TakeSummary {
  const summary = useTakesStore.getState().takes.find((take) => take.id === id);
  if (!summary) throw new Error(`No stored take has id ${id}`);
  return summary;
}

/** The file of a starred take can return with the app folder, so a missing one is removed only past the limit. */
async function limitStarredTakes(fileStore: FileStore): Promise<void> {
  if (useTakesStore.getState().takes.filter(({ isStarred }) => isStarred).length <= TAKE_LIMITS.starredCount) return;
  const paths = new Set(await listTakePaths(fileStore));
  useTakesStore.setState(({ takes }) => ({ takes: takes.filter((take) => paths.has(getTakePath(take))) }));
}

/** Moves the file to or from the app folder. A rejection leaves the take readable. */
export function setTakeStarred(fileStore: FileStore, id: string, isStarred: boolean): Promise<void> {
  return enqueueOperation(async () => {
    const previous = getStoredTake(id);
    if (previous.isStarred === isStarred) return;
    const summary = { ...previous, isStarred };
    await writeTakeFile(fileStore, summary, await readTakeFile(fileStore, previous));
    useTakesStore.setState(({ takes }) => ({ takes: takes.map((take) => (take.id === id ? summary : take)) }));
    await deleteTakeFile(fileStore, previous);
    await limitStarredTakes(fileStore);
  });
}

/** Returns the stored summary, or that of the latest take before it is stored. */
export function useTakeSummary(id: string): TakeSummary | undefined {
  const latestSummary = useLatestTakeStore(({ latest }) => (latest?.summary.id === id ? latest.summary : undefined));
  return useTakesStore(({ takes }) => takes.find((take) => take.id === id)) ?? latestSummary;
}

export function getReviewPath({ id }: Pick<TakeSummary, 'id'>): `/play/review/${string}` {
  return `/play/review/${id}`;
}
