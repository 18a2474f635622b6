import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { presentToast } from '@/components/ui/toast-store';
import { isRunningStatus } from '@/lib/engine/engine-types';
import { GOOD_WINDOW_MS } from '@/lib/engine/grades';
import type { InputTime } from '@/lib/engine/lane-hit';
import { extrapolateScoreTimeMs, findSegment } from '@/lib/engine/timeline';
import { QUARTER_TICKS } from '@/lib/groove/groove';
import type { PlayedHit } from '@/lib/groove/transcribe-hits';
import { convertMsToTick } from '@/lib/score/tempo-map';
import type { DrumVoice } from '@/lib/score/voices';

import type { PracticeSession } from '../session/practice-session';

/** Beyond twice this count, only this many of the latest hits are kept. 32 dense bars have about 1,500. */
const RETAINED_HIT_COUNT = 4000;

/** `timestampMs` is on the `performance.now()` clock. */
export type TimedHit = PlayedHit & { timestampMs: number };

export type HitRecorder = {
  isRecording: boolean;
  /** Counts in to `barIndex`. */
  startRecording: (barIndex: number) => void;
  /** Returns the hits since playback last started, with or without a recording. */
  getHits: () => readonly TimedHit[];
};

/** Returns the tick of `PlayedHit`, or null while stopped and in the count-in. */
function getPlayedTick(session: PracticeSession, { timestampMs, latencyMs }: InputTime): number | null {
  const { segments } = session.getTimeline();
  const audioTimeMs = timestampMs + session.getClockOffsetMs() - latencyMs;
  if (segments.length === 0 || findSegment(segments, audioTimeMs + GOOD_WINDOW_MS).kind !== 'play') return null;
  const { score } = session;
  const segment = findSegment(segments, audioTimeMs);
  const scoreTick = convertMsToTick(score, extrapolateScoreTimeMs(segment, audioTimeMs));
  const passStartTick = segment.passIndex * score.bars[score.bars.length - 1].endTick;
  return ((passStartTick + scoreTick) * QUARTER_TICKS) / score.ticksPerQuarter;
}

/**
 * Collects what is played while `session` loops its whole score. A recording ends when playback stops for any reason
 * or the screen closes; `onRecordingEnd` then receives its hits.
 */
export function useHitRecorder(
  session: PracticeSession,
  onRecordingEnd: (hits: readonly TimedHit[]) => void,
): HitRecorder {
  const hitsRef = useRef<TimedHit[]>([]);
  const [isRecording, setIsRecording] = useState(false);

  useEffect(() => {
    function addHit(stroke: InputTime & { velocity: number }, voice: DrumVoice): void {
      const tick = getPlayedTick(session, stroke);
      if (tick === null) return;
      const hitCount = hitsRef.current.push({
        tick,
        voice,
        velocity: stroke.velocity,
        timestampMs: stroke.timestampMs,
      });
      if (hitCount > 2 * RETAINED_HIT_COUNT) hitsRef.current = hitsRef.current.slice(-RETAINED_HIT_COUNT);
    }
    const subscriptions = [
      session.hitSource.on('hit', (hit) => addHit(hit, hit.voice)),
      session.hitSource.on('pedal', (stroke) => addHit(stroke, 'hihatPedal')),
      session.store.subscribe(({ status }, previous) => {
        if (isRunningStatus(status) === isRunningStatus(previous.status)) return;
        if (isRunningStatus(status)) hitsRef.current = [];
        else setIsRecording(false);
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [session]);

  const endRecording = useEffectEvent(() => {
    if (hitsRef.current.length === 0) presentToast('Nothing was recorded. Start playing after the count-in.');
    onRecordingEnd(hitsRef.current);
  });
  useEffect(() => (isRecording ? () => endRecording() : undefined), [isRecording]);

  function startRecording(barIndex: number): void {
    session.pausePlayback();
    session.seekToBar(barIndex);
    void session.startPlayback().then(() => setIsRecording(isRunningStatus(session.getState().status)));
  }

  return { isRecording, startRecording, getHits: () => hitsRef.current };
}
