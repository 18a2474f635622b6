import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useIsKitConnected } from '@/input/active-kit-store';
import { isRunningStatus } from '@/lib/engine/engine-types';
import type { Exercise } from '@/lib/lessons/exercise';
import { CountInOverlay } from '@/player/count-in-overlay';
import { FinishRunChip } from '@/player/finish-run-chip';
import { KitDisconnectSheet } from '@/player/kit-disconnect-sheet';
import { KitPads } from '@/player/pads/kit-pads';
import { PlayButton } from '@/player/play-button';
import { PlayerFrame } from '@/player/player-frame';
import { PlayerHeader } from '@/player/player-header';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { ControlGroup } from '@/player/stage/reveal-area';
import { StageBar } from '@/player/stage/stage-bar';
import { useRecedingControls } from '@/player/stage/use-receding-controls';
import { SessionKitControl } from '@/player/tools/session-kit-control';
import { usePlaybackGestures } from '@/player/tools/use-playback-gestures';
import { useOpenSheet } from '@/player/use-open-sheet';

import { ExerciseKitStage } from './exercise-kit-stage';
import { ExerciseMusicCard } from './exercise-music-card';
import { formatPracticeMode, PRACTICE_TEMPO_SCALE } from './exercise-session';
import { ExerciseStatus } from './exercise-status';
import { PracticeSheet } from './practice-sheet';

type ExercisePlayerProps = {
  exercise: Exercise;
  session: PracticeSession;
  /** Shown unless the run is practice. */
  subtitle: string;
  /** The one option that stays in view. */
  chip: ReactNode;
  /** Shown first in the practice options. */
  options: ReactNode;
  onPlay: () => void;
  /** The results sheet. */
  children: ReactNode;
};

/** The screen of a lesson or a reading drill. */
export function ExercisePlayer(props: ExercisePlayerProps): ReactElement {
  const { exercise, session, subtitle, chip, options, onPlay, children } = props;
  const { isTablet, isShort } = useWindowLayout();
  const isKitConnected = useIsKitConnected();
  const [openSheet, setOpenSheet] = useOpenSheet<'practice'>(session);
  const practiceMode = useSessionState(session, (state) => formatPracticeMode(state, exercise.bpm));
  const isPaused = useSessionState(session, (state) => state.status === 'paused');
  const isLooping = useSessionState(session, (state) => state.loop !== null);
  const isDemo = useSessionState(session, (state) => state.status === 'demo');
  // A phone in landscape has room for the meter or the chip beside the title.
  const hasHeaderStatus = useSessionState(session, (state) => isShort && isRunningStatus(state.status));
  const controls = useRecedingControls(session, { isEnabled: isKitConnected });

  function restartExercise(): void {
    session.resetPlayback();
    onPlay();
  }

  const gestures = usePlaybackGestures(session, { tempoScale: PRACTICE_TEMPO_SCALE, onRestart: restartExercise });
  const restartButton = isPaused && <IconButton icon="refresh" label="Restart" onPress={restartExercise} />;
  return (
    <PlayerFrame isImmersive={controls.isReceded}>
      <ControlGroup controls={controls}>
        <PlayerHeader title={exercise.title} subtitle={practiceMode ?? subtitle}>
          {hasHeaderStatus && (
            <View style={styles.headerStatus}>
              <ExerciseStatus session={session} />
            </View>
          )}
          {(isTablet || isShort) && !hasHeaderStatus && chip}
          {isLooping ? <FinishRunChip session={session} fallback={restartButton} /> : restartButton}
          <IconButton icon="options-outline" label="Practice options" onPress={() => setOpenSheet('practice')} />
          <PlayButton session={session} onPlay={onPlay} size={TOUCH_TARGET_SIZE} />
        </PlayerHeader>
      </ControlGroup>
      {controls.isReceded && (
        <StageBar
          session={session}
          controls={controls}
          gestures={gestures}
          action={isDemo && <ExerciseStatus session={session} />}
        />
      )}
      {isKitConnected ? (
        <>
          <ExerciseKitStage exercise={exercise} session={session} controls={controls} chip={chip} />
          {openSheet === null && <SessionKitControl session={session} onPlay={onPlay} onRestart={restartExercise} />}
        </>
      ) : (
        <>
          <ExerciseMusicCard exercise={exercise} session={session} chip={chip} />
          <View style={styles.fill}>
            <KitPads session={session} style={styles.fill} />
            <CountInOverlay session={session} />
          </View>
        </>
      )}

      <PracticeSheet
        session={session}
        bpm={exercise.bpm}
        isOpen={openSheet === 'practice'}
        onClose={() => setOpenSheet(null)}
      >
        {options}
      </PracticeSheet>
      <KitDisconnectSheet session={session} onResume={onPlay} />
      {children}
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  headerStatus: { width: 160, marginRight: 8 },
});
