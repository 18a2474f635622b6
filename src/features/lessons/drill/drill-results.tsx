import type { ReactElement } from 'react';

import { describeDrillResult } from '@/lib/drills/describe-drill-result';
import type { RunOutcome } from '@/lib/progress/run-outcome';
import { NewAchievements } from '@/player/results/new-achievements';
import { ResultsSheet } from '@/player/results/results-sheet';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { useProfileStore } from '@/stores/progress/progress-stores';

import { startExercise, startExerciseLoop } from '../player/exercise-session';

type DrillResultsProps = { session: PracticeSession; outcome: RunOutcome; onNext: () => void };

export function DrillResults({ session, outcome, onNext }: DrillResultsProps): ReactElement {
  const result = useSessionState(session, (state) => state.result);
  const profile = useProfileStore();
  const { title, subtitle } = describeDrillResult(outcome, profile);

  function retryLine(): void {
    session.resetPlayback();
    startExercise(session);
  }

  return (
    <ResultsSheet
      result={result}
      onClose={() => session.resetPlayback()}
      title={title}
      subtitle={subtitle}
      onLoop={(loop) => startExerciseLoop(session, loop)}
      primaryAction={{ label: 'Next line', gesture: 'continue', icon: 'arrow-forward', onPress: onNext }}
      secondaryAction={{ label: 'Retry', gesture: 'retry', icon: 'refresh', onPress: retryLine }}
    >
      <NewAchievements achievements={outcome.newAchievements} />
    </ResultsSheet>
  );
}
