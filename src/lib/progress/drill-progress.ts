import { z } from 'zod';

import { DRILL_LEVEL_LESSON_IDS } from './course-outline';

export const MAX_DRILL_LEVEL = DRILL_LEVEL_LESSON_IDS.length;

/** A line at or above this accuracy is clean. */
export const CLEAN_LINE_ACCURACY = 0.85;
const FAILED_LINE_ACCURACY = 0.6;
export const CLEAN_LINES_PER_LEVEL = 3;
const FAILED_LINES_PER_LEVEL = 2;
/** The weight of the latest line in a figure's moving miss rate. */
const MISS_RATE_SMOOTHING = 0.4;
const MIN_STORED_MISS_RATE = 0.05;

export const drillLevelSchema = z.int().min(1).max(MAX_DRILL_LEVEL);

/** Keyed by figure, with the share of its occurrences that had a mistake. */
export const figureMissRatesSchema = z.record(z.string(), z.number().min(0).max(1));

export type FigureMissRates = z.infer<typeof figureMissRatesSchema>;

export const drillProgressSchema = z.object({
  /** Null before the first drill. */
  level: drillLevelSchema.nullable(),
  /** The clean lines at `level` since the last failed one. */
  cleanLineCount: z.int().min(0),
  /** The failed lines in a row at `level`. */
  failedLineCount: z.int().min(0),
  /** A figure that is read reliably is absent. */
  figureMissRates: figureMissRatesSchema,
  lastRunNumber: z.int().min(0),
});

export type DrillProgress = z.infer<typeof drillProgressSchema>;

export const INITIAL_DRILL_PROGRESS: DrillProgress = {
  level: null,
  cleanLineCount: 0,
  failedLineCount: 0,
  figureMissRates: {},
  lastRunNumber: 0,
};

type LevelState = Pick<DrillProgress, 'cleanLineCount' | 'failedLineCount'> & { level: number };

/** The first reading of one generated line. */
type DrillReading = { runNumber: number; level: number; accuracy: number; figureMissRates: FigureMissRates };

function createLevelState(level: number): LevelState {
  return { level, cleanLineCount: 0, failedLineCount: 0 };
}

/** A clean line above the due level moves the student there. No other line at another level has an effect. */
function adaptLevel(state: LevelState, { level, accuracy }: DrillReading): LevelState {
  const isClean = accuracy >= CLEAN_LINE_ACCURACY;
  if (level > state.level && isClean) return { ...createLevelState(level), cleanLineCount: 1 };
  if (level !== state.level) return state;
  if (isClean) {
    const cleanLineCount = Math.min(state.cleanLineCount + 1, CLEAN_LINES_PER_LEVEL);
    const isPromoted = cleanLineCount === CLEAN_LINES_PER_LEVEL && level < MAX_DRILL_LEVEL;
    return isPromoted ? createLevelState(level + 1) : { level, cleanLineCount, failedLineCount: 0 };
  }
  if (accuracy >= FAILED_LINE_ACCURACY) return { ...state, failedLineCount: 0 };
  const failedLineCount = state.failedLineCount + 1;
  if (failedLineCount < FAILED_LINES_PER_LEVEL) return { level, cleanLineCount: 0, failedLineCount };
  return createLevelState(Math.max(1, level - 1));
}

function mergeMissRates(previousRates: FigureMissRates, lineRates: FigureMissRates): FigureMissRates {
  const rates = { ...previousRates };
  for (const [figure, lineRate] of Object.entries(lineRates)) {
    const previousRate = previousRates[figure] ?? 0;
    rates[figure] = Number((previousRate + MISS_RATE_SMOOTHING * (lineRate - previousRate)).toFixed(2));
  }
  return Object.fromEntries(Object.entries(rates).filter(([, rate]) => rate >= MIN_STORED_MISS_RATE));
}

/** Adapts the level from `dueLevel`, and the figure miss rates, to `reading`. */
export function addDrillReading(progress: DrillProgress, dueLevel: number, reading: DrillReading): DrillProgress {
  if (reading.runNumber <= progress.lastRunNumber) return progress;
  const { cleanLineCount, failedLineCount } = progress;
  return {
    ...adaptLevel({ level: dueLevel, cleanLineCount, failedLineCount }, reading),
    figureMissRates: mergeMissRates(progress.figureMissRates, reading.figureMissRates),
    lastRunNumber: reading.runNumber,
  };
}
