import { router } from 'expo-router';
import type { ReactElement } from 'react';
import Animated, { FadeInDown, ZoomIn } from 'react-native-reanimated';

import { navigateBack } from '@/components/ui/navigate-back';
import { Notice } from '@/components/ui/notice';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { describeLessonResult } from '@/lib/lessons/describe-lesson-result';
import { getFollowingLessonId, type Lesson } from '@/lib/lessons/lessons';
import { getTempoLevel } from '@/lib/progress/lesson-rewards';
import { isLessonPassed } from '@/lib/progress/profile';
import type { RunOutcome } from '@/lib/progress/run-outcome';
import { NewAchievements } from '@/player/results/new-achievements';
import { type ResultAction, ResultsSheet } from '@/player/results/results-sheet';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { useProfileStore } from '@/stores/progress/progress-stores';

import { MedalIcon } from './medal-icon';
import { prepareScoredRun, startExerciseLoop } from './player/exercise-session';
import { Stars } from './stars';
import { TempoLevelPicker } from './tempo-level-picker';

const SLOW_PRACTICE_RATE = 0.75;

type LessonResultsProps = { lesson: Lesson; session: PracticeSession; outcome: RunOutcome; onPlay: () => void };

function createNextAction(lessonId: string): ResultAction {
  const nextLessonId = getFollowingLessonId(lessonId);
  if (!nextLessonId) return { label: 'Finish', gesture: 'continue', icon: 'checkmark', onPress: navigateBack };
  const onPress = (): void => router.setParams({ id: nextLessonId, tempoLevel: '1', startBar: '', planStep: '' });
  return { label: 'Next', gesture: 'continue', icon: 'arrow-forward', onPress };
}

export function LessonResults({ lesson, session, outcome, onPlay }: LessonResultsProps): ReactElement {
  const { run, stars, xpGained, newLevel, newAchievements } = outcome;
  const colors = useColors();
  const { isShort } = useWindowLayout();
  const result = useSessionState(session, (state) => state.result);
  const profile = useProfileStore();
  const summary = describeLessonResult(lesson, outcome, profile);
  const isPassed = isLessonPassed(profile, lesson.id);

  function retryLesson(): void {
    session.resetPlayback();
    onPlay();
  }

  function retryAtRate(rate: number): void {
    prepareScoredRun(session, rate);
    onPlay();
  }

  function getActions(): [primary: ResultAction, secondary: ResultAction] {
    const retry: ResultAction = { label: 'Retry', gesture: 'retry', icon: 'refresh', onPress: retryLesson };
    if (summary.kind === 'practice')
      return [{ label: 'Play for stars', gesture: 'continue', icon: 'star', onPress: () => retryAtRate(1) }, retry];
    if (!isPassed)
      return [retry, { label: 'Try it slower', gesture: null, onPress: () => retryAtRate(SLOW_PRACTICE_RATE) }];
    const next = createNextAction(lesson.id);
    return summary.kind === 'medal' && !summary.isEarned ? [retry, next] : [next, retry];
  }

  const [primaryAction, secondaryAction] = getActions();
  const headingSize = isShort ? 36 : 60;
  return (
    <ResultsSheet
      result={result}
      onClose={() => session.resetPlayback()}
      heading={
        summary.kind === 'medal' ? (
          <Animated.View entering={ZoomIn}>
            <MedalIcon medal={summary.medal} isEarned={summary.isEarned} size={headingSize} />
          </Animated.View>
        ) : (
          summary.kind === 'stars' && <Stars count={stars} size={headingSize} isAnimated />
        )
      }
      title={summary.title}
      subtitle={summary.subtitle}
      stats={summary.kind === 'stars' ? [{ label: 'XP', value: `+${xpGained}`, color: colors.primary }] : []}
      onLoop={(loop) => startExerciseLoop(session, loop)}
      primaryAction={primaryAction}
      secondaryAction={secondaryAction}
    >
      {isPassed && summary.kind !== 'practice' && (
        <TempoLevelPicker lesson={lesson} tempoLevel={getTempoLevel(run.minRate)} onSelect={retryAtRate} />
      )}
      {newLevel !== null && (
        <Animated.View entering={FadeInDown.delay(800)}>
          <Notice icon="flash" message={`Level up! You’ve reached level ${newLevel}.`} />
        </Animated.View>
      )}
      <NewAchievements achievements={newAchievements} />
    </ResultsSheet>
  );
}
