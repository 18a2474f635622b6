import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { navigateBack } from '@/components/ui/navigate-back';
import { useColors } from '@/hooks/use-colors';
import { formatInteger } from '@/lib/format-text';
import type { RunOutcome } from '@/lib/progress/run-outcome';
import { NewAchievements } from '@/player/results/new-achievements';
import { ResultsSheet } from '@/player/results/results-sheet';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';

import { describeBestTempo, getResultTitle } from './describe-rudiment-run';

type RudimentResultsProps = { session: PracticeSession; outcome: RunOutcome };

export function RudimentResults({ session, outcome }: RudimentResultsProps): ReactElement {
  const colors = useColors();
  const result = useSessionState(session, (state) => state.result);
  const { run, isNewBest } = outcome;

  function restartAtRate(rate: number): void {
    session.resetPlayback();
    session.setRate(rate);
    void session.startPlayback();
  }

  return (
    <ResultsSheet
      result={result}
      onClose={() => session.resetPlayback()}
      heading={isNewBest && <Badge label="New best tempo" icon="trophy" color={colors.good} />}
      title={getResultTitle(run)}
      subtitle={describeBestTempo(outcome)}
      stats={[{ label: 'Best streak', value: formatInteger(run.maxCombo) }]}
      timingGrouping="hand"
      onLoop={({ rate }) => restartAtRate(rate)}
      primaryAction={{
        label: 'Go again',
        gesture: 'retry',
        icon: 'refresh',
        onPress: () => void session.restartPlayback(),
      }}
      secondaryAction={{ label: 'Done', gesture: 'continue', onPress: navigateBack }}
    >
      <NewAchievements achievements={outcome.newAchievements} />
    </ResultsSheet>
  );
}
