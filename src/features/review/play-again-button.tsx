import { type Href, router } from 'expo-router';
import { type ReactElement, useRef } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { navigateBack } from '@/components/ui/navigate-back';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { PracticeLoop } from '@/lib/practice/weak-bars';
import { findPart } from '@/lib/progress/part-reference';
import type { BarRange } from '@/lib/score/score';
import { formatBarRange } from '@/lib/score/written-bars';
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

/** Returns to playing: in a loop of the bars in view where the player can loop, and otherwise from the start. */
export function PlayAgainButton({ session, review, file, visibleBars }: PlayAgainButtonProps): ReactElement | null {
  const { summary, returnsTo } = review;
  const { isShort } = useWindowLayout();
  const loop = useSessionState(session, (state) => state.loop);
  const path = useActivityLookup()(summary.activity)?.path;
  const hasLeft = useRef(false);
  const canLoop = returnsTo ? returnsTo === 'loop' : file !== undefined || summary.activity.kind === 'lesson';
  const range = canLoop && visibleBars ? getPracticeBars(visibleBars, loop) : null;
  if (!returnsTo && !path) return null;

  function returnToPlaying(): void {
    if (hasLeft.current) return;
    hasLeft.current = true;
    const practiceLoop = range && { range, rate: session.getState().rate };
    if (returnsTo) {
      requestPlay({ loop: practiceLoop });
      navigateBack();
    } else if (file && practiceLoop) {
      openSheetLoop(file, review, practiceLoop);
    } else if (range) {
      router.replace(`${path}?startBar=${range.startBar}&endBar=${range.endBar}` as Href);
    } else {
      router.replace(path as Href);
    }
  }

  const label = range ? `Practise ${formatBarRange(session.score.bars, range).toLowerCase()}` : 'Play again';
  const icon = range ? 'repeat' : 'refresh';
  if (isShort) return <IconButton label={label} icon={icon} variant="tinted" onPress={returnToPlaying} />;
  return <Button label={label} icon={icon} variant="secondary" onPress={returnToPlaying} />;
}
