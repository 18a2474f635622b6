import type { EngineState, InitialPlayback } from '@/lib/engine/engine-types';
import type { Exercise } from '@/lib/lessons/exercise';
import { clamp } from '@/lib/math';
import type { PracticeLoop } from '@/lib/practice/weak-bars';
import type { BarRange } from '@/lib/score/score';
import type { PracticeSession } from '@/player/session/practice-session';
import { usePracticeSession } from '@/player/session/use-practice-session';
import type { TempoScale } from '@/player/tools/use-speed-trainer';

/** Exercises count four in every meter. */
const COUNT_IN_BEAT_COUNT = 4;

export const PRACTICE_TEMPO_SCALE: TempoScale = { unit: '%', writtenTempo: 100, minimum: 50, maximum: 100 };

export function useExerciseSession({ score, notation }: Exercise, initialPlayback?: InitialPlayback): PracticeSession {
  return usePracticeSession({
    score,
    notes: notation,
    initialPlayback,
    settings: { isDrumless: true, countsStraysAsMisses: true },
  });
}

/** Starts or resumes after the count-in, which `demo` precedes. */
export function startExercise(session: PracticeSession, demo?: BarRange): void {
  void session.startPlayback({ countInBeatCount: COUNT_IN_BEAT_COUNT, demo });
}

/** Stops, and prepares a scored run at `rate`: once through and in time. */
export function prepareScoredRun(session: PracticeSession, rate: number): void {
  session.resetPlayback();
  session.setStepMode(false);
  session.setLoop(null);
  session.setRate(rate);
}

/** Returns the subtitle of a run that will not be scored, or null for one that will. */
export function formatPracticeMode({ isStepMode, loop, rate }: EngineState, bpm: number): string | null {
  if (isStepMode) return 'Practice · step mode';
  return loop || rate < 1 ? `Practice · ${loop ? 'loop · ' : ''}${Math.round(bpm * rate)} BPM` : null;
}

/** Limits `rate` to what the practice options offer: from their slowest tempo to `maxRate`. */
function limitPracticeRate(rate: number, maxRate = 1): number {
  return clamp(rate, PRACTICE_TEMPO_SCALE.minimum / 100, maxRate);
}

export function getLoopPlayback({ range, rate }: PracticeLoop): InitialPlayback {
  return { loop: range, rate: limitPracticeRate(rate) };
}

/** Starts a practice run that repeats `range`. Only a run at a medal's tempo continues above the written one. */
export function startExerciseLoop(session: PracticeSession, { range, rate }: PracticeLoop): void {
  session.setLoop(range);
  session.setRate(limitPracticeRate(rate, Math.max(1, session.getState().rate)));
  startExercise(session);
}
