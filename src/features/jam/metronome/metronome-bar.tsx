import type { ReactElement, ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { isRunningStatus } from '@/lib/engine/engine-types';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';

import { ControlBar } from '../control-bar';
import { useJamOptionsStore } from '../jam-stores';
import { BeatLights } from './beat-lights';
import { TempoStepper } from './tempo-stepper';

type MetronomeBarProps = { session: PracticeSession; onOpenOptions: () => void; recordChip: ReactNode };

export function MetronomeBar({ session, onOpenOptions, recordChip }: MetronomeBarProps): ReactElement {
  const { isTablet } = useWindowLayout();
  const bpm = useJamOptionsStore((options) => options.bpm);
  const isRunning = useSessionState(session, (state) => state.isStarting || isRunningStatus(state.status));

  function toggleMetronome(): void {
    if (isRunning) session.pausePlayback();
    else void session.restartPlayback({ countInBeatCount: 0 });
  }

  return (
    <ControlBar>
      <Chip
        label="Metronome"
        icon="timer-outline"
        isIconOnly={!isTablet}
        isSelected={isRunning}
        onPress={toggleMetronome}
      />
      <BeatLights position={session.position} isRunning={isRunning} />
      {isTablet ? (
        <TempoStepper />
      ) : (
        <Chip label={`${bpm} BPM`} accessibilityLabel={`${bpm} BPM, metronome options`} onPress={onOpenOptions} />
      )}
      {isTablet && <IconButton icon="options-outline" label="Metronome options" onPress={onOpenOptions} />}
      {recordChip}
    </ControlBar>
  );
}
