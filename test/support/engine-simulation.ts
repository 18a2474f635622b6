import { createNanoEvents } from 'nanoevents';

import { isJudgedNote } from '@/lib/engine/accepted-lanes';
import { PracticeEngine, START_DELAY_MS } from '@/lib/engine/practice-engine';
import { getScoreDurationMs } from '@/lib/score/bars';
import { buildPatternScore } from '@/lib/score/pattern';
import { getDrumVoice } from '@/lib/score/voices';

import { createFakePlaybackOutput } from './fake-playback-output';

/** The two clocks have unrelated origins. */
const SYSTEM_CLOCK_OFFSET_MS = 86_400_000;
const BAR_MS = 2000;

/** Returns a 120 BPM score (2,000 ms per bar) of partial notes; the default lane is snare. */
export function createScore(partialNotes, barCount = 2) {
  const notes = partialNotes.map((note) => ({
    lane: 'snare',
    velocity: 100,
    tick: Math.round(note.timeMs * 0.96),
    bar: Math.floor(note.timeMs / BAR_MS),
    ...note,
  }));
  return { ...buildPatternScore({ bpm: 120, rows: {}, barCount }), drumParts: [{ name: 'Drums', notes }] };
}

/** Returns one hit per judged note of `score`, each `errorMs` late. */
export function createHits(score, errorMs = 0) {
  return score.drumParts[0].notes.filter(isJudgedNote).map(({ lane, timeMs }) => ({ lane, timeMs: timeMs + errorMs }));
}

/** Runs a `PracticeEngine` on a simulated clock. Every time is on the audio clock. */
export function createSimulation(
  score,
  { settings = {}, initialPlayback = {}, frameMs = 16, audioBufferMs = 0, isStalled = () => false } = {},
) {
  let nowMs = -START_DELAY_MS;
  let systemOffsetMs = SYSTEM_CLOCK_OFFSET_MS;
  const output = createFakePlaybackOutput(() =>
    audioBufferMs ? Math.floor(nowMs / audioBufferMs) * audioBufferMs : nowMs,
  );
  const engine = new PracticeEngine({
    score,
    notes: score.drumParts[0].notes,
    output,
    settings,
    initialPlayback,
    getSystemTimeMs: () => nowMs + systemOffsetMs,
  });
  const hitSource = createNanoEvents();
  engine.connectHitSource(hitSource);
  const feedback = [];
  const passes = [];
  engine.events.on('feedback', (event) => feedback.push(event));
  engine.events.on('pass', (result) => passes.push(result));

  function sendHit({ lane = 'snare', timeMs = nowMs, kind = 'hit', ...hit }) {
    hitSource.emit(kind, {
      lane,
      voice: getDrumVoice(lane),
      velocity: 100,
      source: 'kit',
      latencyMs: 0,
      timestampMs: timeMs + systemOffsetMs,
      ...hit,
    });
  }

  function sendPedal(timeMs = nowMs) {
    hitSource.emit('pedal', { velocity: 100, timestampMs: timeMs + systemOffsetMs, latencyMs: 0 });
  }

  /** Keeps updating while only the system clock advances. */
  function suspendAudio(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += frameMs) {
      systemOffsetMs += frameMs;
      engine.updatePlayback();
    }
  }

  /** Advances both clocks without an update. */
  function stallThread(durationMs) {
    nowMs += durationMs;
  }

  /** Updates once per frame. As on a device, a frame's timer runs before the input that queued during it. */
  function advanceTo(endMs, hits = []) {
    const queue = [...hits].sort((first, second) => first.timeMs - second.timeMs);
    let hitIndex = 0;
    while (nowMs < endMs) {
      nowMs = Math.min(endMs, nowMs + frameMs);
      if (isStalled(nowMs)) continue;
      engine.updatePlayback();
      while (queue[hitIndex]?.timeMs <= nowMs) sendHit(queue[hitIndex++]);
    }
  }

  /** On the first start, this makes audio time equal score time. */
  function startWithoutCountIn() {
    engine.startPlayback({ countInBeatCount: 0 });
  }

  return {
    engine,
    output,
    feedback,
    passes,
    sendHit,
    sendPedal,
    suspendAudio,
    stallThread,
    advanceTo,
    startWithoutCountIn,
  };
}

/** Plays all of `score` with `hits` and returns the result. */
export function playScore(score, hits, options = {}) {
  const simulation = createSimulation(score, options);
  simulation.startWithoutCountIn();
  simulation.advanceTo(getScoreDurationMs(score) + 1500, hits);
  return simulation.engine.getResult();
}
