import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Badge } from '@/components/ui/badge';
import { navigateBack } from '@/components/ui/navigate-back';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatInteger } from '@/lib/format-text';
import type { PracticeLoop } from '@/lib/practice/weak-bars';
import type { RunOutcome } from '@/lib/progress/run-outcome';
import { getRunTempo, isFullCombo } from '@/lib/progress/run-record';
import { formatPartName } from '@/lib/score/format-part-name';
import type { DrumPart } from '@/lib/score/score';
import type { SongDocument } from '@/player/recording/song-document';
import type { PlayableChart } from '@/player/recording/use-playable-chart';
import { NewAchievements } from '@/player/results/new-achievements';
import { ResultsSheet } from '@/player/results/results-sheet';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { saveSuggestedLoop, updateSheetFile } from '@/stores/sheet-file-store';

function getSubtitle(part: DrumPart, { run, isNewBest, previousBest }: RunOutcome): string {
  const difficultyLabel = formatPartName(part);
  if (run.isStepMode) return difficultyLabel;
  if (run.minRate < 1) return `${difficultyLabel} · No best at ${getRunTempo(run)}\u00A0% speed`;
  if (previousBest === 0) return difficultyLabel;
  return `${difficultyLabel} · Your best ${isNewBest ? 'was' : 'is'} ${formatInteger(previousBest)}`;
}

type GameResultsProps = {
  session: PracticeSession;
  song: SongDocument;
  chart: PlayableChart;
  outcome: RunOutcome;
  onRestart: () => void;
};

export function GameResults({ session, song, chart, outcome, onRestart }: GameResultsProps): ReactElement | null {
  const { item, storageKey } = song;
  const { score, part, partIndex } = chart;
  const result = useSessionState(session, (state) => state.result);
  const finalRate = useSessionState(session, (state) => state.rate);
  if (!result) return null;

  function openPracticeLoop(loop: PracticeLoop): void {
    updateSheetFile(storageKey, { partIndex });
    saveSuggestedLoop(storageKey, loop);
    router.replace(`/play/sheet/${item.id}`);
  }

  return (
    <ResultsSheet
      result={result}
      onClose={navigateBack}
      heading={!result.isStepMode && <FinalScore outcome={outcome} />}
      title={item.title}
      subtitle={getSubtitle(part, outcome)}
      stats={[{ label: 'Max combo', value: formatInteger(result.maxCombo) }]}
      weakBars={{ bars: score.bars, finalRate, onPractise: openPracticeLoop }}
      primaryAction={{ label: 'Done', gesture: 'continue', icon: 'checkmark', onPress: navigateBack }}
      secondaryAction={{ label: 'Play again', gesture: 'retry', icon: 'refresh', onPress: onRestart }}
    >
      <NewAchievements achievements={outcome.newAchievements} />
    </ResultsSheet>
  );
}

function FinalScore({ outcome: { run, isNewBest } }: { outcome: RunOutcome }): ReactElement {
  const colors = useColors();
  const { isShort } = useWindowLayout();
  const scoreText = formatInteger(run.score);
  return (
    <Animated.View entering={ZoomIn.duration(260)}>
      <XStack justifyContent="center" gap={SPACING.sm}>
        {isNewBest && <Badge label="New best" icon="trophy" color={colors.good} />}
        {isFullCombo(run) && <Badge label="Full combo" icon="flame" color={colors.perfect} />}
      </XStack>
      <Text
        aria-label={`Score: ${scoreText}`}
        variant={isShort ? 'page' : 'display'}
        color={colors.primary}
        align="center"
        isNumeric
      >
        {scoreText}
      </Text>
    </Animated.View>
  );
}
