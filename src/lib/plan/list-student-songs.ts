import type { StudentSong } from './student';
import type { PartPassages } from '../passages/passage-progress';
import { CLEAN_PASS_ACCURACY } from '../practice/speed-trainer';
import { countDaysBetween, type DayKey, getDayKey } from '../progress/calendar-days';
import type { RecentRun } from '../progress/recent-runs';

/** A shorter partial run is a look at a song, not an attempt to learn it. */
const MIN_SONG_RUN_MS = 30_000;
const MAX_SONG_RUN_AGE_DAYS = 7;

/** A file's entries, with the most recently played part first. */
type PassageFile = { key: string; value: readonly PartPassages[] };

/** Returns the song of `run` when the student recently played it with mistakes. */
function getUncleanSong(run: RecentRun, todayKey: DayKey): StudentSong | null {
  const { activity, accuracy, durationMs, endedAt, isPartial } = run;
  if ((activity.kind !== 'sheet' && activity.kind !== 'song') || activity.storageKey === null) return null;
  const isRecent = countDaysBetween(getDayKey(new Date(endedAt)), todayKey) <= MAX_SONG_RUN_AGE_DAYS;
  const isAttempt = !isPartial || durationMs >= MIN_SONG_RUN_MS;
  if (!isRecent || !isAttempt || accuracy === null || accuracy >= CLEAN_PASS_ACCURACY) return null;
  const partName = activity.kind === 'song' ? activity.difficulty : null;
  return { itemId: activity.itemId, storageKey: activity.storageKey, partName, passages: [] };
}

/**
 * Returns the songs that the student is learning: those of `passageFiles`, which are ordered with the most recently
 * played first, and before them the latest other song that was played with mistakes.
 */
export function listStudentSongs(
  passageFiles: readonly PassageFile[],
  recentRuns: readonly RecentRun[],
  todayKey: DayKey,
): StudentSong[] {
  const practisedSongs = passageFiles.flatMap(({ key, value }) =>
    value
      .slice(0, 1)
      .map(({ itemId, part, passages }) => ({ itemId, storageKey: key, partName: part.difficulty, passages })),
  );
  const otherSongs = recentRuns
    .flatMap((run) => getUncleanSong(run, todayKey) ?? [])
    .filter(({ storageKey }) => !passageFiles.some(({ key }) => key === storageKey));
  return [...otherSongs.slice(0, 1), ...practisedSongs];
}
