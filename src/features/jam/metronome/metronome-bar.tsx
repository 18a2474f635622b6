import { type ReactElement, useRef } from 'react';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { isRunningStatus } from '@/lib/engine/engine-types';
import { appendTap, getTappedBpm } from '@/lib/jam/tap-tempo';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';

import { ControlBar } from '../control-bar';
import { updateJamOptions, useJamOptionsStore } from '../jam-stores';
import { BeatLights } from './beat-lights';
import { TempoStepper } from './tempo-stepper';

type MetronomeBarProps = { session: PracticeSession; onOpenOptions: () => void };

export function MetronomeBar({ session, onOpenOptions }: MetronomeBarProps): ReactElement {
  const { isTablet } = useWindowLayout();
  const bpm = useJamOptionsStore((options) => options.bpm);
  const isRunning = useSessionState(session, (state) => state.isStarting || isRunningStatus(state.status));
  const tapTimesRef = useRef<number[]>([]);

  function toggleMetronome(): void {
    if (isRunning) session.pausePlayback();
    else void session.restartPlayback({ countInBeatCount: 0 });
  }

  function handleTap(): void {
    tapTimesRef.current = appendTap(tapTimesRef.current, performance.now());
    const tappedBpm = getTappedBpm(tapTimesRef.current);
    if (tappedBpm !== null) updateJamOptions({ bpm: tappedBpm });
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
        <Chip
          label={`${bpm} BPM`}
          accessibilityLabel={`${bpm} BPM, metronome options`}
          trailingIcon="options-outline"
          onPress={onOpenOptions}
        />
      )}
      <Chip
        label={isTablet ? 'Tap tempo' : 'Tap'}
        accessibilityLabel="Tap tempo"
        icon="finger-print"
        onPress={handleTap}
      />
      {isTablet && <IconButton icon="options-outline" label="Metronome options" onPress={onOpenOptions} />}
    </ControlBar>
  );
}
