import { type ReactElement, useEffect } from 'react';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { EngineState, InitialPlayback } from '@/lib/engine/engine-types';
import { capitalizeFirstLetter, formatPercent } from '@/lib/format-text';
import type { Lesson } from '@/lib/lessons/lessons';
import { getTempoLevel, MEDAL_ACCURACY, TEMPO_LEVELS, UNIT_TEST_ACCURACY } from '@/lib/progress/lesson-rewards';
import { getLessonAccess, isLessonPassed } from '@/lib/progress/profile';
import { useSessionState } from '@/player/session/use-practice-session';
import { useRunRecorder } from '@/player/session/use-run-recorder';
import { useProfileStore } from '@/stores/progress/progress-stores';
import { setResumeActivity } from '@/stores/resume-store';

import { toggleListenFirst, useLessonOptionsStore } from './lesson-options-store';
import { LessonResults } from './lesson-results';
import { ExercisePlayer } from './player/exercise-player';
import { prepareScoredRun, startExercise, useExerciseSession } from './player/exercise-session';
import { TempoLevelPicker } from './tempo-level-picker';

type LessonPlayerProps = { lesson: Lesson; initialPlayback: InitialPlayback };

/** Step mode has no demo, and a paused run resumes without one. */
function canPlayDemo({ status, isStepMode }: EngineState): boolean {
  return !isStepMode && status !== 'paused';
}

function formatSubtitle(
  { unitTitle, order, bpm }: Lesson,
  tempoLevel: number,
  isUnitTest: boolean,
  isWide: boolean,
): string {
  if (isUnitTest) return `Test out with ${formatPercent(UNIT_TEST_ACCURACY)}${isWide ? ` · ${bpm} BPM` : ''}`;
  if (tempoLevel <= 1) return `${isWide ? `${unitTitle} · ` : ''}Lesson ${order} · ${bpm} BPM`;
  const { medal, rate } = TEMPO_LEVELS[tempoLevel - 1];
  return `${capitalizeFirstLetter(medal)} tempo · ${Math.round(bpm * rate)} BPM`;
}

export function LessonPlayer({ lesson, initialPlayback }: LessonPlayerProps): ReactElement {
  const { id } = lesson;
  const { isWide } = useWindowLayout();
  const listensFirst = useLessonOptionsStore((options) => options.listensFirst);
  const isUnitTest = useProfileStore((profile) => getLessonAccess(profile, id) === 'unitTest');
  const isPassed = useProfileStore((profile) => isLessonPassed(profile, id));
  const session = useExerciseSession(lesson, initialPlayback);
  const { outcome } = useRunRecorder(session, () => ({ kind: 'lesson', lessonId: id }));
  const tempoLevel = useSessionState(session, ({ rate }) => getTempoLevel(rate));
  const isDemoAvailable = useSessionState(session, canPlayDemo);

  useEffect(() => setResumeActivity({ kind: 'lesson', lessonId: id }), [id]);

  function startLesson(): void {
    startExercise(session, listensFirst && canPlayDemo(session.getState()) ? lesson.demo : undefined);
  }

  return (
    <ExercisePlayer
      exercise={lesson}
      session={session}
      subtitle={formatSubtitle(lesson, tempoLevel, isUnitTest, isWide)}
      onPlay={startLesson}
      chip={
        <Chip
          label="Listen first"
          icon="ear-outline"
          isSelected={listensFirst && isDemoAvailable}
          isDisabled={!isDemoAvailable}
          onPress={toggleListenFirst}
        />
      }
      options={
        <>
          <TempoLevelPicker
            lesson={lesson}
            tempoLevel={tempoLevel}
            onSelect={(rate) => prepareScoredRun(session, rate)}
          />
          <Text variant="caption" isMuted align="center">
            {isPassed
              ? `Reach ${formatPercent(MEDAL_ACCURACY)} at a tempo to win its medal. Stars come from the bronze tempo.`
              : 'Earn a star to unlock the faster tempos.'}
          </Text>
        </>
      }
    >
      {outcome && <LessonResults lesson={lesson} session={session} outcome={outcome} onPlay={startLesson} />}
    </ExercisePlayer>
  );
}
