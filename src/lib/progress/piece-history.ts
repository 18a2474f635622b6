import { z } from 'zod';

import { activityReferenceSchema } from './activity';
import { getDayKey } from './calendar-days';
import { partReferenceSchema } from './part-reference';
import { createRecentRun } from './recent-runs';
import { getFasterTempo, type RunRecord } from './run-record';
import { CLEAN_PASS_ACCURACY } from '../practice/speed-trainer';

const MAX_DAY_COUNT = 30;

/** Tempos are in the unit of `getRunTempo`. */
const pieceDaySchema = z.object({
  date: z.iso.date(),
  /** The day's most accurate whole run. Null when only the speed trainer was used. */
  bestRun: z.object({ accuracy: z.number().min(0).max(1), tempo: z.number() }).nullable(),
  /** The day's fastest speed-trainer pass or whole run with `CLEAN_PASS_ACCURACY`. */
  cleanTempo: z.number().positive().nullable(),
});

export const pieceHistorySchema = z.object({
  activity: activityReferenceSchema,
  part: partReferenceSchema.nullable(),
  /** Oldest first: the first day, which is the baseline, and the latest ones. */
  days: z.array(pieceDaySchema).min(1),
});

export type PieceDay = z.infer<typeof pieceDaySchema>;
export type PieceHistory = z.infer<typeof pieceHistorySchema>;

/** Returns the history that `run` alone makes, or null when it has neither a whole run's accuracy nor a clean pass. */
export function createPieceHistory(run: RunRecord): PieceHistory | null {
  const { activity, isPartial, accuracy, tempo } = createRecentRun(run);
  const bestRun = isPartial || accuracy === null ? null : { accuracy, tempo };
  const cleanTempo = run.cleanTempo ?? (bestRun && bestRun.accuracy >= CLEAN_PASS_ACCURACY ? tempo : null);
  if (!bestRun && cleanTempo === null) return null;
  const part = 'part' in run.activity ? run.activity.part : null;
  return { activity, part, days: [{ date: getDayKey(new Date(run.endedAt)), bestRun, cleanTempo }] };
}

function mergeDays(first: PieceDay, second: PieceDay): PieceDay {
  const bestRun = (second.bestRun?.accuracy ?? -1) >= (first.bestRun?.accuracy ?? -1) ? second.bestRun : first.bestRun;
  return { date: first.date, bestRun, cleanTempo: getFasterTempo(first.cleanTempo, second.cleanTempo) };
}

/** Each day keeps its maxima, so merging a run twice changes nothing. */
export function mergePieceHistories(previous: PieceHistory | undefined, added: PieceHistory): PieceHistory {
  const daysByDate = new Map<string, PieceDay>();
  for (const day of [...(previous?.days ?? []), ...added.days]) {
    daysByDate.set(day.date, mergeDays(daysByDate.get(day.date) ?? day, day));
  }
  const [firstDay, ...laterDays] = [...daysByDate.values()].sort((first, second) =>
    first.date < second.date ? -1 : 1,
  );
  return { ...added, days: [firstDay, ...laterDays.slice(1 - MAX_DAY_COUNT)] };
}
