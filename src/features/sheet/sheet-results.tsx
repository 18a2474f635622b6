import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { navigateBack } from '@/components/ui/navigate-back';
import { useColors } from '@/hooks/use-colors';
import type { RunResult } from '@/lib/engine/run-result';
import { formatInteger, formatPercent } from '@/lib/format-text';
import type { LibraryItem } from '@/lib/library/library-item';
import type { RunOutcome } from '@/lib/progress/run-outcome';
import { isScoredRun } from '@/lib/progress/run-record';
import type { BarRange } from '@/lib/score/score';
import { NewAchievements } from '@/player/results/new-achievements';
import { ResultsSheet } from '@/player/results/results-sheet';
import { useSessionState } from '@/player/session/use-practice-session';
import type { SpeedTrainer } from '@/player/tools/use-speed-trainer';

const WEAK_BARS_TEMPO_STEP = 5;

function getTitle({ isStepMode, accuracy, maxCombo }: RunResult): string {
  if (isStepMode) return 'You made it through';
  if (maxCombo === 0) return 'Your turn';
  if (accuracy >= 0.95) return 'Right in the pocket';
  if (accuracy >= 0.8) return 'Solid playing';
  return accuracy >= 0.6 ? 'Getting there' : 'Try it a little slower';
}

function getSubtitle({ run, previousBest }: RunOutcome, item: LibraryItem): string {
  if (item.kind === 'chart' || run.isStepMode) return item.title;
  if (!isScoredRun(run)) return 'Play the whole piece at full tempo to set a best.';
  const bestAccuracy = Math.max(previousBest, run.accuracy);
  return bestAccuracy > 0 ? `Your best is ${formatPercent(bestAccuracy)}.` : item.title;
}

type SheetResultsProps = { trainer: SpeedTrainer; item: LibraryItem; outcome: RunOutcome };

export function SheetResults({ trainer, item, outcome }: SheetResultsProps): ReactElement | null {
  const { session } = trainer;
  const colors = useColors();
  const result = useSessionState(session, (state) => state.result);
  if (!result) return null;

  function practiseBars({ range, rate }: { range: BarRange; rate: number }): void {
    const startTempo = Math.round(rate * 100);
    session.setLoop(range);
    trainer.startTrainer({ startTempo, targetTempo: Math.max(100, startTempo), tempoStep: WEAK_BARS_TEMPO_STEP });
  }

  return (
    <ResultsSheet
      result={result}
      onClose={() => session.resetPlayback()}
      heading={outcome.isNewBest && <Badge label="New best" icon="trophy" color={colors.good} />}
      title={getTitle(result)}
      subtitle={getSubtitle(outcome, item)}
      stats={[{ label: 'Max combo', value: formatInteger(result.maxCombo) }]}
      weakBars={{ barCount: session.score.bars.length, onPractise: practiseBars }}
      primaryAction={{
        label: 'Play again',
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
