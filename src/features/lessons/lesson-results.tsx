import { router } from 'expo-router';
import type { ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { navigateBack } from '@/components/ui/navigate-back';
import { Notice } from '@/components/ui/notice';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatPercent } from '@/lib/format-text';
import { getFollowingLessonId } from '@/lib/lessons/lessons';
import { MAX_LESSON_STARS, STAR_THRESHOLDS } from '@/lib/progress/lesson-rewards';
import { getLessonStars } from '@/lib/progress/profile';
import type { RunOutcome } from '@/lib/progress/run-outcome';
import { isScoredRun } from '@/lib/progress/run-record';
import { NewAchievements } from '@/player/results/new-achievements';
import { type ResultAction, ResultsSheet } from '@/player/results/results-sheet';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { useProfileStore } from '@/stores/progress/progress-stores';

import { Stars } from './stars';

const TITLES_BY_STARS = ['Keep at it', 'Good start', 'Solid groove', 'Nailed it'];
const STAR_ORDINALS = ['first', 'second', 'third'];
const SLOW_PRACTICE_RATE = 0.75;

function getSubtitle({ run, stars }: RunOutcome, bestStars: number): string {
  if (!isScoredRun(run)) return 'Practice isn’t scored. Play at full tempo to earn stars.';
  if (stars === MAX_LESSON_STARS) return 'That’s all three stars.';
  if (bestStars === MAX_LESSON_STARS) return 'You keep the three stars you earned before.';
  return `Reach ${formatPercent(STAR_THRESHOLDS[bestStars])} for the ${STAR_ORDINALS[bestStars]} star.`;
}

type LessonResultsProps = { lessonId: string; session: PracticeSession; outcome: RunOutcome; onPlay: () => void };

export function LessonResults({ lessonId, session, outcome, onPlay }: LessonResultsProps): ReactElement {
  const { run, stars, xpGained, newLevel, newAchievements } = outcome;
  const isScored = isScoredRun(run);
  const colors = useColors();
  const { isShort } = useWindowLayout();
  const result = useSessionState(session, (state) => state.result);
  const bestStars = useProfileStore((profile) => getLessonStars(profile, lessonId));

  function retryLesson(): void {
    session.resetPlayback();
    onPlay();
  }

  function retryAtRate(rate: number): void {
    session.setStepMode(false);
    session.setRate(rate);
    retryLesson();
  }

  function getActions(): [primary: ResultAction, secondary: ResultAction] {
    const retry: ResultAction = { label: 'Retry', gesture: 'retry', icon: 'refresh', onPress: retryLesson };
    if (!isScored)
      return [{ label: 'Play for stars', gesture: 'continue', icon: 'star', onPress: () => retryAtRate(1) }, retry];
    if (bestStars === 0)
      return [retry, { label: 'Try it slower', gesture: null, onPress: () => retryAtRate(SLOW_PRACTICE_RATE) }];
    const nextLessonId = getFollowingLessonId(lessonId);
    if (!nextLessonId)
      return [{ label: 'Finish', gesture: 'continue', icon: 'checkmark', onPress: navigateBack }, retry];
    return [
      {
        label: 'Next',
        gesture: 'continue',
        icon: 'arrow-forward',
        onPress: () => router.setParams({ id: nextLessonId }),
      },
      retry,
    ];
  }

  const [primaryAction, secondaryAction] = getActions();
  return (
    <ResultsSheet
      result={result}
      onClose={() => session.resetPlayback()}
      heading={isScored && <Stars count={stars} size={isShort ? 36 : 60} isAnimated />}
      title={isScored ? TITLES_BY_STARS[stars] : 'Nice practice'}
      subtitle={getSubtitle(outcome, bestStars)}
      stats={isScored ? [{ label: 'XP', value: `+${xpGained}`, color: colors.primary }] : []}
      primaryAction={primaryAction}
      secondaryAction={secondaryAction}
    >
      {newLevel !== null && (
        <Animated.View entering={FadeInDown.delay(800)}>
          <Notice icon="flash" message={`Level up! You’ve reached level ${newLevel}.`} />
        </Animated.View>
      )}
      <NewAchievements achievements={newAchievements} />
    </ResultsSheet>
  );
}
