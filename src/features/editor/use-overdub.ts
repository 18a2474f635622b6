import { useEffect, useEffectEvent, useRef } from 'react';

import { getBarTicks, getMsPerTick, type Groove } from '@/lib/groove/groove';
import { overdubHits } from '@/lib/groove/transcribe-hits';
import { type HitRecorder, type TimedHit, useHitRecorder } from '@/player/groove/use-hit-recorder';
import type { PracticeSession } from '@/player/session/practice-session';

import { editGroove, getGroove, selectBar } from './editor-store';

const UPDATE_INTERVAL_MS = 250;
/** A hit is written only after its step has passed. Otherwise the loop would sound an early hit a second time. */
const WRITE_DELAY_MS = 200;

/** `baseGroove` is the draft at the start of the recording. */
type Take = { baseGroove: Groove; lastWrittenHit: TimedHit | undefined };

/** Writes what is played into the draft while it loops. A whole recording is one undo step. */
export function useOverdub(session: PracticeSession): Omit<HitRecorder, 'getHits'> {
  const takeRef = useRef<Take | null>(null);

  function writeHits(hits: readonly TimedHit[]): void {
    const take = takeRef.current;
    if (!take || hits.at(-1) === take.lastWrittenHit) return;
    take.lastWrittenHit = hits.at(-1);
    editGroove(() => overdubHits(take.baseGroove, hits), take);
  }

  const { isRecording, startRecording, getHits } = useHitRecorder(session, writeHits);

  const updateTake = useEffectEvent(() => {
    const latestMs = performance.now() - WRITE_DELAY_MS;
    writeHits(getHits().filter(({ timestampMs }) => timestampMs < latestMs));
    const tick = session.getPosition().timeMs / getMsPerTick(getGroove());
    const barTicks = getBarTicks(getGroove().meter);
    selectBar(Math.floor(tick / barTicks), tick % barTicks);
  });
  useEffect(() => {
    if (!isRecording) return undefined;
    const interval = setInterval(() => updateTake(), UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRecording]);

  function startOverdub(barIndex: number): void {
    takeRef.current = { baseGroove: getGroove(), lastWrittenHit: undefined };
    startRecording(barIndex);
  }

  return { isRecording, startRecording: startOverdub };
}
