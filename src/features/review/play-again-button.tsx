import { type Href, router } from 'expo-router';
import { type ReactElement, useRef } from 'react';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { navigateBack } from '@/components/ui/navigate-back';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { PracticeLoop } from '@/lib/practice/weak-bars';
import { findPart } from '@/lib/progress/part-reference';
import { convertRateToBpm } from '@/lib/rudiments/build-rudiment-score';
import type { BarRange } from '@/lib/score/score';
import { formatBarRange } from '@/lib/score/written-bars';
import type { TakeSummary } from '@/lib/takes/take';
import { formatLoopQuery } from '@/player/loop-query';
import { requestPlay } from '@/player/results/review-return';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { useActivityLookup } from '@/stores/progress/describe-activity';
import { saveSuggestedLoop, updateSheetFile } from '@/stores/sheet-file-store';

import type { ReviewDocument, ReviewedFile } from './review-document';

type PlayAgainButtonProps = {
  session: PracticeSession;
  review: ReviewDocument;
  file?: ReviewedFile;
  visibleBars: BarRange | null;
};

function openSheetLoop(
  { itemId, storageKey, score }: ReviewedFile,
  { summary: { part } }: ReviewDocument,
  loop: PracticeLoop,
): void {
  updateSheetFile(storageKey, { partIndex: score.drumParts.indexOf(findPart(score, part)) });
  saveSuggestedLoop(storageKey, loop);
  router.replace(`/play/sheet/${itemId}`);
}

/** Returns the part of `loop` that is in view, or all of `visibleBars` when none is. */
function getPracticeBars(visibleBars: BarRange, loop: BarRange | null): BarRange {
  const startBar = Math.max(visibleBars.startBar, loop?.startBar ?? 0);
  const endBar = Math.min(visibleBars.endBar, loop?.endBar ?? Infinity);
  return startBar < endBar ? { startBar, endBar } : visibleBars;
}

/** Returns the route parameters that open a player without a library file on `loop`. */
function formatPracticeQuery({ id, activity }: TakeSummary, loop: PracticeLoop): string {
  if (activity.kind === 'rudiment') return `bpm=${convertRateToBpm(loop.rate)}`;
  if (activity.kind === 'drill') return `takeId=${id}&level=${activity.level}&${formatLoopQuery(loop)}`;
  return formatLoopQuery(loop);
}

/** Returns to playing: in a loop of the bars in view at the review's tempo, or from the start of a changed file. */
export function PlayAgainButton({ session, review, file, visibleBars }: PlayAgainButtonProps): ReactElement | null {
  const { summary, returnsTo } = review;
  const { isShort } = useWindowLayout();
  const loop = useSessionState(session, (state) => state.loop);
  const rate = useSessionState(session, (state) => state.rate);
  const path = useActivityLookup()(summary.activity)?.path;
  const hasLeft = useRef(false);
  const canLoop = returnsTo ? returnsTo === 'loop' : file !== undefined || !('itemId' in summary.activity);
  const range = canLoop && visibleBars ? getPracticeBars(visibleBars, loop) : null;
  if (!returnsTo && !path) return null;

  function returnToPlaying(): void {
    if (hasLeft.current) return;
    hasLeft.current = true;
    const practiceLoop = range && { range, rate };
    if (returnsTo) {
      requestPlay({ loop: practiceLoop });
      navigateBack();
    } else if (file && practiceLoop) {
      openSheetLoop(file, review, practiceLoop);
    } else {
      router.replace((practiceLoop ? `${path}?${formatPracticeQuery(summary, practiceLoop)}` : path) as Href);
    }
  }

  function formatLabel(): string {
    if (!range) return 'Play again';
    // A rudiment always loops whole.
    if (summary.activity.kind === 'rudiment') return `Practise at ${convertRateToBpm(rate)} BPM`;
    return `Practise ${formatBarRange(session.score.bars, range).toLowerCase()}`;
  }

  const label = formatLabel();
  if (isShort) return <Chip label={label} onPress={returnToPlaying} />;
  return <Button label={label} icon={range ? 'repeat' : 'refresh'} variant="secondary" onPress={returnToPlaying} />;
}
