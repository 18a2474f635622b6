import { applyPass, createTrainerState, type TrainerPlan, type TrainerState } from './speed-trainer';
import { isJudgedNote } from '../engine/accepted-lanes';
import { getNoteGrade } from '../engine/grades';
import type { PracticeEngine } from '../engine/practice-engine';
import type { PassResult } from '../engine/run-result';
import type { Score } from '../score/score';

type SpeedTrainerOptions = {
  engine: PracticeEngine;
  score: Score;
  plan: TrainerPlan;
  /** The tempo, in the unit of `plan`, that plays at rate 1. */
  writtenTempo: number;
  /** Receives null when the trainer detaches. */
  onChange: (state: TrainerState | null) => void;
  onBestCleanTempo: (tempo: number) => void;
};

/**
 * Drives the rate of the engine's current loop and returns the function that detaches the trainer.
 * It also detaches when anything else changes the rate or the loop, or enables step mode.
 */
export function attachSpeedTrainer(options: SpeedTrainerOptions): () => void {
  const { engine, score, plan, writtenTempo, onChange, onBestCleanTempo } = options;
  const { loop } = engine.getState();
  const loopStartMs = score.bars[loop?.startBar ?? 0].startMs;
  const firstNoteIndex = engine.notes.findIndex((note) => note.timeMs >= loopStartMs && isJudgedNote(note));
  let state = createTrainerState(plan);

  /** False for a pass that the player joined after its first note. The next pass may have regraded that note. */
  function isWholePass(passIndex: number): boolean {
    return [passIndex, passIndex + 1].some((index) => getNoteGrade(engine.getNoteGrades(), firstNoteIndex, index));
  }

  function handlePass(pass: PassResult): void {
    if (!isWholePass(pass.passIndex)) return;
    const previous = state;
    state = applyPass(previous, pass);
    onChange(state);
    const { tempo, bestCleanTempo } = state;
    if (tempo !== previous.tempo) engine.setRate(tempo / writtenTempo, pass.passIndex + 1);
    if (bestCleanTempo !== null && bestCleanTempo !== previous.bestCleanTempo) onBestCleanTempo(bestCleanTempo);
  }

  function handleUpdate(): void {
    const current = engine.getState();
    if (current.rate !== state.tempo / writtenTempo || current.loop !== loop || current.isStepMode) detachTrainer();
  }

  function detachTrainer(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    onChange(null);
  }

  engine.setRate(state.tempo / writtenTempo);
  const subscriptions = [engine.events.on('pass', handlePass), engine.events.on('update', handleUpdate)];
  onChange(state);
  return detachTrainer;
}
