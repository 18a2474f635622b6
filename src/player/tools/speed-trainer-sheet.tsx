import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { SliderRow } from '@/components/ui/slider-row';
import { Stepper } from '@/components/ui/stepper';
import { formatPercent } from '@/lib/format-text';
import { clamp } from '@/lib/math';
import {
  CLEAN_PASS_ACCURACY,
  POOR_PASS_ACCURACY,
  POOR_PASS_LIMIT,
  type TrainerPlan,
} from '@/lib/practice/speed-trainer';

import type { SpeedTrainer } from './use-speed-trainer';
import { useSessionState } from '../session/use-practice-session';

const DEFAULT_TEMPO_RANGE = 30;
const DEFAULT_TEMPO_STEP = 5;
const MAX_TEMPO_STEP = 20;

type SpeedTrainerSheetProps = {
  trainer: SpeedTrainer;
  isOpen: boolean;
  onClose: () => void;
  /** The stored record, in the unit of the trainer's scale. */
  bestCleanTempo?: number | null;
};

/** A piece works up to its written tempo; a rudiment, or a piece already above it, works up from the current one. */
function createDefaultPlan({ session, scale }: SpeedTrainer): TrainerPlan {
  const { unit, writtenTempo, minimum, maximum } = scale;
  const tempo = clamp(Math.round(session.getState().rate * writtenTempo), minimum, maximum);
  const tempoStep = DEFAULT_TEMPO_STEP;
  if (unit === 'BPM' || tempo > writtenTempo) {
    return { startTempo: tempo, targetTempo: Math.min(maximum, tempo + DEFAULT_TEMPO_RANGE), tempoStep };
  }
  const startTempo = tempo < writtenTempo ? tempo : writtenTempo - DEFAULT_TEMPO_RANGE;
  return { startTempo, targetTempo: writtenTempo, tempoStep };
}

export function SpeedTrainerSheet(props: SpeedTrainerSheetProps): ReactElement | null {
  // Each opening mounts a new form, so its plan starts from the current tempo.
  return props.isOpen ? <SpeedTrainerForm {...props} /> : null;
}

function SpeedTrainerForm({ trainer, onClose, bestCleanTempo }: SpeedTrainerSheetProps): ReactElement {
  const { session, state, scale } = trainer;
  const hasLoop = useSessionState(session, ({ loop }) => loop !== null);
  const [plan, setPlan] = useState(() => state?.plan ?? createDefaultPlan(trainer));
  const formatTempo = (tempo: number): string => `${tempo} ${scale.unit}`;

  function handleStart(): void {
    onClose();
    trainer.startTrainer(plan);
  }

  function handleStop(): void {
    onClose();
    trainer.stopTrainer();
  }

  const buttons = (
    <>
      {state && <Button label="Turn off" variant="secondary" onPress={handleStop} style={styles.button} />}
      <Button
        label={state ? 'Start again' : 'Start training'}
        icon="play"
        isDisabled={!hasLoop}
        onPress={handleStart}
        style={styles.button}
      />
    </>
  );
  const explanation =
    `Play a pass at ${formatPercent(CLEAN_PASS_ACCURACY)} accuracy or better and the tempo goes up a step. ` +
    `After ${POOR_PASS_LIMIT} passes in a row under ${formatPercent(POOR_PASS_ACCURACY)}, it comes down a step.`;

  return (
    <Sheet isOpen onClose={onClose} title="Speed trainer" footer={buttons}>
      {!hasLoop && <Notice icon="repeat" message="Set a loop first: drag over the bars you want to work on." />}
      <RowGroup footer={explanation}>
        <SliderRow
          title="Start tempo"
          icon="play"
          value={plan.startTempo}
          valueText={formatTempo(plan.startTempo)}
          minimum={scale.minimum}
          maximum={scale.maximum}
          onChange={(tempo) => setPlan({ ...plan, startTempo: tempo, targetTempo: Math.max(tempo, plan.targetTempo) })}
        />
        <SliderRow
          title="Target tempo"
          icon="flag"
          value={plan.targetTempo}
          valueText={formatTempo(plan.targetTempo)}
          minimum={scale.minimum}
          maximum={scale.maximum}
          onChange={(tempo) => setPlan({ ...plan, targetTempo: tempo, startTempo: Math.min(tempo, plan.startTempo) })}
        />
        <Row
          title="Step"
          icon="trending-up"
          trailing={
            <Stepper
              label="step"
              value={plan.tempoStep}
              valueText={`+${formatTempo(plan.tempoStep)}`}
              minimum={1}
              maximum={MAX_TEMPO_STEP}
              onChange={(tempoStep) => setPlan({ ...plan, tempoStep })}
            />
          }
        />
        {bestCleanTempo ? <Row title="Best clean tempo" icon="trophy" value={formatTempo(bestCleanTempo)} /> : null}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
