import type { ReactElement, ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { SliderRow } from '@/components/ui/slider-row';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { PlayerOptionRows } from '@/player/tools/player-option-rows';

import { PRACTICE_TEMPO_SCALE } from './exercise-session';

type PracticeSheetProps = {
  session: PracticeSession;
  bpm: number;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
};

export function PracticeSheet({ session, bpm, isOpen, onClose, children }: PracticeSheetProps): ReactElement {
  const rate = useSessionState(session, (state) => state.rate);
  const isStepMode = useSessionState(session, (state) => state.isStepMode);
  const isLooping = useSessionState(session, (state) => state.loop !== null);

  // Each change starts the exercise over, so that a run is either scored or practice from its first note.
  function setTempoPercent(percent: number): void {
    session.resetPlayback();
    session.setRate(percent / 100);
  }

  function setStepMode(value: boolean): void {
    session.resetPlayback();
    session.setStepMode(value);
  }

  function setLooping(value: boolean): void {
    session.resetPlayback();
    session.setLoop(value ? { startBar: 0, endBar: session.score.bars.length } : null);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Practice options">
      {children}
      <RowGroup footer="Practise as long as you like. Slow, looped and step mode runs aren’t scored.">
        {rate <= 1 && (
          <SliderRow
            title="Tempo"
            icon="speedometer"
            value={Math.round(rate * 100)}
            valueText={`${Math.round(rate * bpm)} BPM`}
            minimum={PRACTICE_TEMPO_SCALE.minimum}
            maximum={PRACTICE_TEMPO_SCALE.maximum}
            step={5}
            onChange={setTempoPercent}
          />
        )}
        <SwitchRow
          title="Loop"
          subtitle="Repeats until you pause"
          icon="repeat"
          value={isLooping}
          onChange={setLooping}
        />
        <SwitchRow
          title="Step mode"
          subtitle="The music waits for each note"
          icon="footsteps"
          value={isStepMode}
          onChange={setStepMode}
        />
      </RowGroup>
      <PlayerOptionRows names={['isLeftHanded', 'acceptsAnyCymbal', 'isKitControlEnabled']} />
    </Sheet>
  );
}
