import { createNanoEvents } from 'nanoevents';

import { type HitEvents, subscribeToStrokes } from '../engine/hit-source';
import { createRecordedHit, type Performance, type RecordedHit } from '../engine/performance';
import type { PlaybackHost } from '../engine/playback';
import { preparePart } from '../engine/prepared-part';
import { Scorer } from '../engine/scorer';
import { createSilentOutput } from '../engine/silent-output';
import { TimedPlayback } from '../engine/timed-playback';
import { Transport } from '../engine/transport';
import type { Score } from '../score/score';
import type { Task } from '../task';

/** Silence is crossed in steps of this length, so that the judge holds few notes at a time. */
const IDLE_STEP_MS = 2000;

/** `hits` are the strokes as the judge received them, to which the scorer's judgements refer. */
export type Replay = { scorer: Scorer; hits: RecordedHit[] };

/** Judges a stopped run of the first part of `score` again, by sending its hits through a `HitSource`. */
export function* replayPerformance(
  score: Score,
  { hits, transportEvents, settings }: Pick<Performance, 'hits' | 'transportEvents' | 'settings'>,
): Task<Replay> {
  const [firstEvent, ...laterEvents] = transportEvents;
  if (firstEvent?.kind !== 'start') throw new Error(`transportEvents[0].kind is ${firstEvent?.kind}; expected start`);
  const { loop = null } = firstEvent.plan;
  const { notes } = preparePart(score, score.drumParts[0].notes, loop);
  const context = { score, notes, settings, loop, output: createSilentOutput(() => Infinity) };
  const replay: Replay = { scorer: new Scorer(notes.length), hits: [] };
  const host: PlaybackHost = {
    transport: new Transport(score),
    getScorer: () => replay.scorer,
    getContext: () => context,
    reportFeedback: () => undefined,
    reportPass: () => undefined,
  };
  let playback = new TimedPlayback(host, firstEvent.plan);
  let clockMs = firstEvent.plan.audioStartMs;

  function* advanceClock(audioTimeMs: number): Task<void> {
    while (clockMs + 2 * IDLE_STEP_MS < audioTimeMs) {
      clockMs += IDLE_STEP_MS;
      playback.advanceTime(clockMs, clockMs);
      yield replay.hits.length / hits.length;
    }
  }

  const hitSource = createNanoEvents<HitEvents>();
  subscribeToStrokes(hitSource, ({ timestampMs, latencyMs, ...stroke }, kind) => {
    const hit = createRecordedHit(stroke, kind, timestampMs - latencyMs, host.transport);
    replay.hits.push(hit);
    playback.handleHit(hit);
  });

  for (const event of laterEvents) {
    for (const { kind, audioTimeMs, ...stroke } of hits.slice(replay.hits.length, event.hitCount)) {
      yield* advanceClock(audioTimeMs);
      hitSource.emit(kind, { ...stroke, timestampMs: audioTimeMs, latencyMs: 0 });
    }
    if (event.kind === 'start') {
      playback = new TimedPlayback(host, event.plan);
      clockMs = event.plan.audioStartMs;
    } else if (event.kind === 'rateChange') {
      yield* advanceClock(event.afterMs);
      playback.changeRate(event.rate, event.afterMs);
    } else if (Number.isFinite(event.settledMs)) {
      yield* advanceClock(event.settledMs);
      playback.advanceTime(event.settledMs, event.settledMs);
    }
    if (event.kind === 'stop' && loop) replay.scorer.discardTrailingMisses();
  }
  return replay;
}
