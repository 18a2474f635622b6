import { awardAchievements } from './evaluate-achievements';
import { addRun, type History, type LifetimeStats, type RecentRun } from './history';
import { getStars } from './lesson-rewards';
import { addLessonScore } from './profile';
import type { ProgressState } from './progress-state';
import { addRudimentSession, type RudimentReference, type RudimentSession } from './rudiment-progress';
import { getNoteCount, type RunResult } from '../engine/run-result';
import { capitalizeFirstLetter, formatCount } from '../format-text';
import type { Difficulty } from '../formats/song/song';

export type LessonActivity = { id: string; title: string };
/** `scoreBpm` is the tempo at playback rate 1. */
export type RudimentActivity = RudimentReference & { scoreBpm: number };
/** `path` is the route that reopens the piece. */
export type SheetActivity = { title: string; path: string; isSightReading: boolean };
/** `path` is the route that reopens the song. */
export type SongActivity = { title: string; path: string; difficulty: Difficulty };
export type JamSession = { durationMs: number; hitCount: number };

type RunDescription = Omit<RecentRun, 'durationMs' | 'endedAt'>;

function countHits({ counts }: RunResult): number {
  return counts.perfect + counts.good;
}

function isPractice(result: RunResult): boolean {
  return countHits(result) + result.stepHitCount > 0;
}

/** Returns whether the run covered the whole piece, in time, at no less than the written tempo. */
export function isScoredRun(result: RunResult): boolean {
  return result.isComplete && !result.isStepMode && result.minRate >= 1;
}

function addResult(history: History, description: RunDescription, result: RunResult, endedAt: Date): History {
  const run = { ...description, durationMs: Math.round(result.durationMs), endedAt: endedAt.toISOString() };
  const errorsMs = result.hitErrors.map(({ errorMs }) => errorMs);
  return addRun(history, run, errorsMs);
}

export function applyLessonRun(
  state: ProgressState,
  lesson: LessonActivity,
  result: RunResult,
  endedAt: Date,
): ProgressState {
  if (!isPractice(result)) return state;
  const isScored = isScoredRun(result);
  const description: RunDescription = {
    kind: 'lesson',
    title: lesson.title,
    detail: isScored ? formatCount(getStars(result.accuracy), 'star') : 'Practice',
    path: `/play/lesson/${lesson.id}`,
    accuracy: isScored ? result.accuracy : null,
  };
  const history = addResult(state.history, description, result, endedAt);
  const profile = isScored ? addLessonScore(state.profile, lesson.id, result.accuracy, endedAt) : state.profile;
  return awardAchievements({ ...state, profile, history }, endedAt);
}

/** The session's tempo is the slowest of the run, so raising the tempo at the end sets no record. */
export function createRudimentSession(rudiment: RudimentActivity, result: RunResult, endedAt: Date): RudimentSession {
  return {
    rudimentId: rudiment.id,
    bpm: Math.round(rudiment.scoreBpm * result.minRate),
    hits: countHits(result),
    onTimePct: (100 * result.counts.perfect) / Math.max(1, getNoteCount(result.counts)),
    bestStreak: result.maxCombo,
    date: endedAt.toISOString(),
  };
}

export function applyRudimentRun(
  state: ProgressState,
  rudiment: RudimentActivity,
  result: RunResult,
  endedAt: Date,
): ProgressState {
  if (!isPractice(result)) return state;
  const session = createRudimentSession(rudiment, result, endedAt);
  const description: RunDescription = {
    kind: 'rudiment',
    title: rudiment.name,
    detail: `${session.bpm} BPM`,
    path: `/play/rudiment/${rudiment.id}`,
    accuracy: session.onTimePct / 100,
  };
  const history = addResult(state.history, description, result, endedAt);
  const rudiments = addRudimentSession(state.rudiments, rudiment, session);
  return awardAchievements({ ...state, history, rudiments }, endedAt);
}

function addSheetStats(stats: LifetimeStats, { isSightReading }: SheetActivity, result: RunResult): LifetimeStats {
  const scoredAccuracy = isScoredRun(result) ? result.accuracy : 0;
  return {
    ...stats,
    completedSheetCount: stats.completedSheetCount + (result.isComplete ? 1 : 0),
    bestSheetAccuracy: Math.max(stats.bestSheetAccuracy, scoredAccuracy),
    bestSightReadingAccuracy: Math.max(stats.bestSightReadingAccuracy, isSightReading ? scoredAccuracy : 0),
  };
}

export function applySheetRun(
  state: ProgressState,
  sheet: SheetActivity,
  result: RunResult,
  endedAt: Date,
): ProgressState {
  if (!isPractice(result)) return state;
  const description: RunDescription = {
    kind: 'sheet',
    title: sheet.title,
    detail: result.isStepMode ? 'Step mode' : `${Math.round(result.minRate * 100)} % tempo`,
    path: sheet.path,
    accuracy: result.isStepMode ? null : result.accuracy,
  };
  const lifetimeStats = addSheetStats(state.history.lifetimeStats, sheet, result);
  const history = addResult({ ...state.history, lifetimeStats }, description, result, endedAt);
  return awardAchievements({ ...state, history }, endedAt);
}

function addSongStats(stats: LifetimeStats, { difficulty }: SongActivity, result: RunResult): LifetimeStats {
  const isScored = isScoredRun(result);
  const isFullCombo = isScored && result.maxCombo === getNoteCount(result.counts);
  return {
    ...stats,
    completedSongCount: stats.completedSongCount + (result.isComplete ? 1 : 0),
    bestSongCombo: Math.max(stats.bestSongCombo, result.minRate >= 1 ? result.maxCombo : 0),
    fullComboCount: stats.fullComboCount + (isFullCombo ? 1 : 0),
    bestExpertAccuracy: Math.max(stats.bestExpertAccuracy, isScored && difficulty === 'expert' ? result.accuracy : 0),
  };
}

export function applySongRun(
  state: ProgressState,
  song: SongActivity,
  result: RunResult,
  endedAt: Date,
): ProgressState {
  if (!isPractice(result)) return state;
  const description: RunDescription = {
    kind: 'song',
    title: song.title,
    detail: result.isStepMode ? 'Note-by-note' : capitalizeFirstLetter(song.difficulty),
    path: song.path,
    accuracy: isScoredRun(result) ? result.accuracy : null,
  };
  const lifetimeStats = addSongStats(state.history.lifetimeStats, song, result);
  const history = addResult({ ...state.history, lifetimeStats }, description, result, endedAt);
  return awardAchievements({ ...state, history }, endedAt);
}

export function applyJamSession(state: ProgressState, session: JamSession, endedAt: Date): ProgressState {
  if (session.hitCount === 0) return state;
  const run: RecentRun = {
    kind: 'jam',
    title: 'Free play',
    detail: null,
    path: '/play/jam',
    accuracy: null,
    durationMs: Math.round(session.durationMs),
    endedAt: endedAt.toISOString(),
  };
  return awardAchievements({ ...state, history: addRun(state.history, run, []) }, endedAt);
}
