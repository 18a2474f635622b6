import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { SliderRow } from '@/components/ui/slider-row';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { PlayerOptionRows } from '@/player/tools/player-option-rows';

type PracticeSheetProps = { session: PracticeSession; lessonBpm: number; isOpen: boolean; onClose: () => void };

export function PracticeSheet({ session, lessonBpm, isOpen, onClose }: PracticeSheetProps): ReactElement {
  const rate = useSessionState(session, (state) => state.rate);
  const isStepMode = useSessionState(session, (state) => state.isStepMode);

  // Each change starts the lesson over, so that a run is either scored or practice from its first note.
  function setTempoPercent(percent: number): void {
    session.resetPlayback();
    session.setRate(percent / 100);
  }

  function setStepMode(value: boolean): void {
    session.resetPlayback();
    session.setStepMode(value);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Practice options">
      <RowGroup footer="Practise as long as you like. Stars count at full tempo with step mode off.">
        <SliderRow
          title="Tempo"
          icon="speedometer"
          value={Math.round(rate * 100)}
          valueText={`${Math.round(rate * lessonBpm)} BPM`}
          minimum={50}
          maximum={100}
          step={5}
          onChange={setTempoPercent}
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
