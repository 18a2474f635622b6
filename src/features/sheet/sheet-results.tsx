import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { navigateBack } from '@/components/ui/navigate-back';
import { useColors } from '@/hooks/use-colors';
import type { RunResult } from '@/lib/engine/run-result';
import { formatInteger, formatPercent } from '@/lib/format-text';
import type { LibraryItem } from '@/lib/library/library-item';
import type { PracticeLoop } from '@/lib/practice/weak-bars';
import type { RunOutcome } from '@/lib/progress/run-outcome';
import { getRunTempo, isScoredRun } from '@/lib/progress/run-record';
import { NewAchievements } from '@/player/results/new-achievements';
import { ResultsSheet } from '@/player/results/results-sheet';
import { useSessionState } from '@/player/session/use-practice-session';
import type { SpeedTrainer } from '@/player/tools/use-speed-trainer';
import { saveSuggestedLoop, useSheetFile } from '@/stores/sheet-file-store';

import type { SheetDocument } from './sheet-document';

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
  if (run.activity.kind === 'sheet' && run.activity.hasAutomaticLanes) return 'Play every drum yourself to set a best.';
  if (!isScoredRun(run)) return 'Play the whole piece at full tempo to set a best.';
  const bestAccuracy = Math.max(previousBest, run.accuracy);
  return bestAccuracy > 0 ? `Your best is ${formatPercent(bestAccuracy)}.` : item.title;
}

type SheetResultsProps = { trainer: SpeedTrainer; sheet: SheetDocument; outcome: RunOutcome };

export function SheetResults({
  trainer,
  sheet: { item, storageKey },
  outcome,
}: SheetResultsProps): ReactElement | null {
  const { session } = trainer;
  const colors = useColors();
  const result = useSessionState(session, (state) => state.result);
  const bestCleanTempo = useSheetFile(storageKey, (file) => file.bestCleanTempo);
  if (!result) return null;
  const hasCleanPass = outcome.run.cleanTempo !== null;

  function practiseBars({ range, rate }: PracticeLoop): void {
    const startTempo = Math.round(rate * 100);
    session.setLoop(range);
    saveSuggestedLoop(storageKey, { range, rate });
    trainer.startTrainer({ startTempo, targetTempo: Math.max(100, startTempo), tempoStep: WEAK_BARS_TEMPO_STEP });
  }

  const weakBars = {
    bars: session.score.bars,
    finalRate: session.getState().rate,
    onPractise: practiseBars,
  };
  return (
    <ResultsSheet
      result={result}
      onClose={() => session.resetPlayback()}
      heading={outcome.isNewBest && <Badge label="New best" icon="trophy" color={colors.good} />}
      title={hasCleanPass ? `Clean at ${getRunTempo(outcome.run)} % speed` : getTitle(result)}
      subtitle={
        hasCleanPass ? `Your best clean tempo in this piece is ${bestCleanTempo} %.` : getSubtitle(outcome, item)
      }
      stats={[{ label: 'Max combo', value: formatInteger(result.maxCombo) }]}
      weakBars={trainer.state?.isCleanAtTarget ? undefined : weakBars}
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
