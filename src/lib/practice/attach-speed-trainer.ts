import { applyPass, createTrainerState, type TrainerPlan, type TrainerState } from './speed-trainer';
import type { EngineEvents } from '../engine/engine-types';
import type { PracticeEngine } from '../engine/practice-engine';
import type { PassResult } from '../engine/run-result';
import type { Subscribable } from '../subscribable';

type SpeedTrainerOptions = {
  playback: Pick<PracticeEngine, 'getState' | 'setRate' | 'updateSettings'> & { events: Subscribable<EngineEvents> };
  plan: TrainerPlan;
  minTempo: number;
  /** The tempo, in the unit of `plan`, that plays at rate 1. */
  writtenTempo: number;
  /** Receives null when the trainer detaches. */
  onChange: (state: TrainerState | null) => void;
  onBestCleanTempo: (tempo: number) => void;
};

/**
 * Drives the rate of the current loop of `playback` and returns the function that detaches the trainer.
 * It also detaches when anything else changes the rate or the loop, or enables step mode.
 */
export function attachSpeedTrainer(options: SpeedTrainerOptions): () => void {
  const { playback, plan, minTempo, writtenTempo, onChange, onBestCleanTempo } = options;
  const { loop } = playback.getState();
  let state = createTrainerState(plan, minTempo);

  function handlePass(pass: PassResult): void {
    if (!pass.isWhole) return;
    const previous = state;
    state = applyPass(previous, pass);
    onChange(state);
    const { tempo, bestCleanTempo } = state;
    if (tempo !== previous.tempo) playback.setRate(tempo / writtenTempo, pass.passIndex + 1);
    if (bestCleanTempo !== null && bestCleanTempo !== previous.bestCleanTempo) onBestCleanTempo(bestCleanTempo);
  }

  function handleUpdate(): void {
    const current = playback.getState();
    if (current.rate !== state.tempo / writtenTempo || current.loop !== loop || current.isStepMode) detachTrainer();
  }

  function detachTrainer(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    playback.updateSettings({ countsStraysAsMisses: false });
    onChange(null);
  }

  playback.updateSettings({ countsStraysAsMisses: true });
  playback.setRate(state.tempo / writtenTempo);
  const subscriptions = [playback.events.on('pass', handlePass), playback.events.on('update', handleUpdate)];
  onChange(state);
  return detachTrainer;
}
