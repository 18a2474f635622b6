import { alignNotesToBars } from '@/lib/engine/aligned-notes';
import { Scorer } from '@/lib/engine/scorer';
import { TimedPlayback } from '@/lib/engine/timed-playback';
import { Transport } from '@/lib/engine/transport';

import { createFakePlaybackOutput } from './fake-playback-output';

/** Judges a stopped run again from its `Performance` alone, and returns the scorer. */
export function replayPerformance(score, { hits, transportEvents, settings }) {
  const notes = alignNotesToBars(score, score.drumParts[0].notes);
  const { loop } = transportEvents[0].plan;
  const context = { score, notes, settings, loop, output: createFakePlaybackOutput(() => Infinity) };
  const scorer = new Scorer(notes.length);
  const host = {
    transport: new Transport(score),
    getScorer: () => scorer,
    getContext: () => context,
    reportFeedback() {},
    reportPass() {},
  };
  let playback;
  let hitIndex = 0;
  for (const event of transportEvents) {
    while (hitIndex < event.hitCount) playback.handleHit(hits[hitIndex++]);
    if (event.kind === 'start') {
      playback = new TimedPlayback(host, event.plan);
    } else if (event.kind === 'rateChange') {
      playback.changeRate(event.rate, event.afterMs);
    } else {
      playback.advanceTime(event.settledMs, event.settledMs);
      if (loop) scorer.discardTrailingMisses();
    }
  }
  return scorer;
}
