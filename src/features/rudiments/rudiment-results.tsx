import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { navigateBack } from '@/components/ui/navigate-back';
import { useColors } from '@/hooks/use-colors';
import { formatInteger, formatPercent } from '@/lib/format-text';
import { BEST_TEMPO_MIN_HITS, BEST_TEMPO_MIN_ON_TIME_PCT } from '@/lib/progress/rudiment-progress';
import type { RunOutcome } from '@/lib/progress/run-outcome';
import { getOnTimeRatio, getRunTempo } from '@/lib/progress/run-record';
import { NewAchievements } from '@/player/results/new-achievements';
import { ResultsSheet } from '@/player/results/results-sheet';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';

type RudimentResultsProps = { session: PracticeSession; outcome: RunOutcome };

export function RudimentResults({ session, outcome }: RudimentResultsProps): ReactElement {
  const colors = useColors();
  const result = useSessionState(session, (state) => state.result);
  const { run, isNewBest } = outcome;
  const bestTempoRule = `A best tempo takes ${BEST_TEMPO_MIN_HITS} strokes with ${BEST_TEMPO_MIN_ON_TIME_PCT} % on time.`;
  return (
    <ResultsSheet
      result={result}
      onClose={() => session.resetPlayback()}
      heading={isNewBest && <Badge label="New best tempo" icon="trophy" color={colors.good} />}
      title={`${formatPercent(getOnTimeRatio(run))} on time at ${getRunTempo(run)} BPM`}
      subtitle={isNewBest ? session.score.title : bestTempoRule}
      stats={[{ label: 'Best streak', value: formatInteger(run.maxCombo) }]}
      timingGrouping="hand"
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
