import { useEffect } from 'react';

import { buildPatternScore } from '@/lib/score/pattern';
import type { PracticeSession } from '@/player/session/practice-session';
import { usePracticeSession } from '@/player/session/use-practice-session';
import { useMetronomeOptionsStore } from '@/player/tools/metronome-options-store';

import { useJamOptionsStore } from '../jam-stores';

const SCORE_BPM = 60;
/** In score time, which is independent of the playback rate. */
export const BEAT_DURATION_MS = 60_000 / SCORE_BPM;
export const BEATS_PER_BAR = 4;

const EMPTY_SCORE = buildPatternScore({
  rows: {},
  bpm: SCORE_BPM,
  meter: { numerator: BEATS_PER_BAR, denominator: 4 },
});

/** Loops one bar without notes at the stored tempo. Like every session, it also sounds the live hits. */
export function useMetronomeSession(): PracticeSession {
  const bpm = useJamOptionsStore((options) => options.bpm);
  const settings = useMetronomeOptionsStore();
  const session = usePracticeSession({
    score: EMPTY_SCORE,
    notes: EMPTY_SCORE.drumParts[0].notes,
    initialPlayback: { loop: { startBar: 0, endBar: 1 }, rate: bpm / SCORE_BPM },
    settings,
  });
  useEffect(() => session.setRate(bpm / SCORE_BPM), [session, bpm]);
  return session;
}
