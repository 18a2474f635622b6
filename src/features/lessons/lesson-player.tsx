import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useIsKitConnected } from '@/input/active-kit-store';
import type { EngineState } from '@/lib/engine/engine-types';
import type { Lesson } from '@/lib/lessons/lessons';
import { CountInOverlay } from '@/player/count-in-overlay';
import { KitDisconnectSheet } from '@/player/kit-disconnect-sheet';
import { KitPads } from '@/player/pads/kit-pads';
import { PlayButton } from '@/player/play-button';
import { PlayerFrame } from '@/player/player-frame';
import { PlayerHeader } from '@/player/player-header';
import { usePracticeSession, useSessionState } from '@/player/session/use-practice-session';
import { useRunRecorder } from '@/player/session/use-run-recorder';
import { SessionKitControl } from '@/player/tools/kit-control';
import { useOpenSheet } from '@/player/use-open-sheet';
import { setResumeActivity } from '@/stores/resume-store';

import { LessonKitStage } from './lesson-kit-stage';
import { LessonMusicCard } from './lesson-music-card';
import { toggleListenFirst, useLessonOptionsStore } from './lesson-options-store';
import { LessonResults } from './lesson-results';
import { LessonStatus } from './lesson-status';
import { PracticeSheet } from './practice-sheet';

/** Lessons count four in every meter. */
const COUNT_IN_BEAT_COUNT = 4;

/** Step mode has no demo, and a paused run resumes without one. */
function canPlayDemo({ status, isStepMode }: EngineState): boolean {
  return !isStepMode && status !== 'paused';
}

export function LessonPlayer({ lesson }: { lesson: Lesson }): ReactElement {
  const { id, title, unitTitle, order, bpm } = lesson;
  const { isTablet, isShort } = useWindowLayout();
  const isKitConnected = useIsKitConnected();
  const listensFirst = useLessonOptionsStore((options) => options.listensFirst);
  const session = usePracticeSession({
    score: lesson.score,
    notes: lesson.notation,
    settings: { isDrumless: true, countsStraysAsMisses: true },
  });
  const { outcome } = useRunRecorder(session, () => ({ kind: 'lesson', lessonId: id }));
  const [openSheet, setOpenSheet] = useOpenSheet<'practice'>(session);
  const subtitle = useSessionState(session, ({ isStepMode, rate }) => {
    if (isStepMode) return 'Practice · step mode';
    return rate < 1 ? `Practice · ${Math.round(bpm * rate)} BPM` : `${unitTitle} · Lesson ${order} · ${bpm} BPM`;
  });

  useEffect(() => setResumeActivity({ kind: 'lesson', lessonId: id }), [id]);

  function startLesson(): void {
    const hasDemo = listensFirst && canPlayDemo(session.getState());
    void session.startPlayback({ countInBeatCount: COUNT_IN_BEAT_COUNT, demo: hasDemo ? lesson.demo : undefined });
  }

  function restartLesson(): void {
    session.resetPlayback();
    startLesson();
  }

  const isDemoAvailable = useSessionState(session, canPlayDemo);
  const listenFirstChip = (
    <Chip
      label="Listen first"
      icon="ear-outline"
      isSelected={listensFirst && isDemoAvailable}
      isDisabled={!isDemoAvailable}
      onPress={toggleListenFirst}
    />
  );
  const isPaused = useSessionState(session, (state) => state.status === 'paused');
  return (
    <PlayerFrame>
      <PlayerHeader title={title} subtitle={subtitle}>
        {isShort && (
          <View style={styles.headerStatus}>
            <LessonStatus session={session} />
          </View>
        )}
        {(isTablet || isShort) && listenFirstChip}
        {isPaused && <IconButton icon="refresh" label="Restart" onPress={restartLesson} />}
        <IconButton icon="options-outline" label="Practice options" onPress={() => setOpenSheet('practice')} />
        <PlayButton session={session} onPlay={startLesson} size={TOUCH_TARGET_SIZE} />
      </PlayerHeader>
      {isKitConnected ? (
        <LessonKitStage
          lesson={lesson}
          session={session}
          listenFirstChip={listenFirstChip}
          kitControl={
            openSheet === null && <SessionKitControl session={session} onPlay={startLesson} onRestart={restartLesson} />
          }
        />
      ) : (
        <>
          <LessonMusicCard lesson={lesson} session={session} listenFirstChip={listenFirstChip} />
          <View style={styles.fill}>
            <KitPads session={session} style={styles.fill} />
            <CountInOverlay session={session} />
          </View>
        </>
      )}

      <PracticeSheet
        session={session}
        lessonBpm={bpm}
        isOpen={openSheet === 'practice'}
        onClose={() => setOpenSheet(null)}
      />
      <KitDisconnectSheet session={session} onResume={startLesson} />
      {outcome && <LessonResults lessonId={id} session={session} outcome={outcome} onPlay={startLesson} />}
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  headerStatus: { width: 160, marginRight: 8 },
});
