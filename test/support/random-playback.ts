import * as fc from 'fast-check';

import { buildBars, getBarIndexAtTick } from '@/lib/score/bars';
import { LANE_IDS } from '@/lib/score/lanes';
import { buildTempoMap, convertTickToMs } from '@/lib/score/tempo-map';
import { getDrumVoice } from '@/lib/score/voices';

import { createSimulation } from './engine-simulation';

const TICKS_PER_QUARTER = 480;
const TICKS_PER_EIGHTH = 240;
const EIGHTH_COUNT = 22;
const FRAME_MS = 25;
/** A one-beat pickup, two bars of 3/4 and one of 4/4. */
const METER_EVENTS = [
  { tick: 480, numerator: 3, denominator: 4 },
  { tick: 3360, numerator: 4, denominator: 4 },
];
const BAR_COUNT = 4;
const LANES_BY_VOICE = Object.fromEntries(LANE_IDS.map((lane) => [getDrumVoice(lane), lane]));

const laneArbitrary = fc.constantFrom('snare', 'kick', 'hihat');
const barArbitrary = fc.nat(BAR_COUNT - 1);

/** `writtenBar` is the bar of the eighth that the drummer aimed at. */
function buildHumanScore(eighths, tempoEvents) {
  const tempoMap = buildTempoMap(tempoEvents, TICKS_PER_QUARTER);
  const bars = buildBars(tempoMap, METER_EVENTS, EIGHTH_COUNT * TICKS_PER_EIGHTH - 1);
  const notes = eighths.flatMap((eighth, index) => {
    if (!eighth) return [];
    const { lane, ornament, errorTicks } = eighth;
    const tick = Math.max(0, index * TICKS_PER_EIGHTH + errorTicks);
    const position = { tick, timeMs: convertTickToMs(tempoMap, tick), bar: getBarIndexAtTick(bars, tick) };
    return {
      ...position,
      lane,
      ornament,
      velocity: 100,
      writtenBar: getBarIndexAtTick(bars, index * TICKS_PER_EIGHTH),
    };
  });
  return { ...tempoMap, title: '', offsetMs: 0, bars, drumParts: [{ name: 'Drums', notes }], backingTracks: [] };
}

const eighthArbitrary = fc.record({
  lane: laneArbitrary,
  ornament: fc.constantFrom(undefined, undefined, 'flam'),
  errorTicks: fc.integer({ min: -28, max: 28 }),
});
const tempoEventArbitrary = fc.record({
  tick: fc.nat(EIGHTH_COUNT * TICKS_PER_EIGHTH),
  bpm: fc.integer({ min: 60, max: 180 }),
});

function createAction(name, argumentArbitrary = fc.constant(undefined), weight = 1) {
  return { weight, arbitrary: fc.tuple(fc.constant(name), argumentArbitrary) };
}

const loopArbitrary = fc
  .tuple(barArbitrary, barArbitrary)
  .map((barIndices) => ({ startBar: Math.min(...barIndices), endBar: Math.max(...barIndices) + 1 }));

/** Actions that do not prevent a player from hearing and hitting every note. */
export const TRANSPORT_ACTIONS = [
  createAction('startPlayback', undefined, 6),
  createAction('pausePlayback', undefined, 4),
  createAction('setRate', fc.constantFrom(0.25, 0.7, 1, 1.3, 2), 4),
  createAction('updateSettings', fc.record({ metronomeSubdivision: fc.integer({ min: 1, max: 4 }) }), 3),
  createAction('stallThread', fc.nat(300), 2),
  createAction('suspendAudio', fc.integer({ min: 150, max: 2000 })),
  createAction('seekToBar', barArbitrary),
  createAction('stepToNote', fc.constantFrom(1, -1)),
  createAction('setLoop', fc.option(loopArbitrary)),
  createAction('setStepMode', fc.constantFrom(false, false, true)),
];

export const DISRUPTIVE_ACTIONS = [
  createAction('stallThread', fc.nat(6000), 4),
  createAction('sendHit', fc.record({ lane: laneArbitrary }), 6),
];

export function createScenarioArbitrary(actions) {
  return fc.record({
    eighths: fc.array(fc.option(eighthArbitrary), { minLength: EIGHTH_COUNT, maxLength: EIGHTH_COUNT }),
    tempoEvents: fc.array(tempoEventArbitrary, { maxLength: 3 }),
    latencyMs: fc.oneof(fc.constantFrom(0, -300, 300), fc.integer({ min: -300, max: 300 })),
    loop: fc.option(loopArbitrary, { freq: 2 }),
    steps: fc.array(fc.record({ delayMs: fc.oneof(fc.nat(60), fc.nat(4000)), action: fc.oneof(...actions) }), {
      maxLength: 16,
      size: 'max',
    }),
  });
}

/**
 * Runs `scenario` with a player who hits each drum sound as it is heard, then plays on for ten seconds.
 * Returns the sounds, the loop passes and the runs, each with the number of written notes that it covers.
 */
export function playScenario({ eighths, tempoEvents, latencyMs, loop, steps }) {
  const score = buildHumanScore(eighths, tempoEvents);
  const { notes } = score.drumParts[0];
  const simulation = createSimulation(score, { settings: { displayLatencyMs: latencyMs }, frameMs: FRAME_MS });
  const { engine, output, sendHit } = simulation;
  const passes = [];
  const runs = [];
  let playedUntilMs = -Infinity;
  let entryBar = 0;
  let wasSlowed = false;

  engine.events.on('feedback', ({ errorMs, noteIndices: [noteIndex] }) => {
    if (errorMs === null) return;
    const { timeMs } = engine.notes[noteIndex];
    wasSlowed ||= engine
      .getTimeline()
      .segments.some(
        ({ kind, rate, scoreStartMs, scoreEndMs }) =>
          kind === 'play' && rate < 1 && scoreStartMs < timeMs && timeMs < scoreEndMs,
      );
  });
  engine.events.on('finish', (result) => runs.push({ ...result, wasSlowed }));
  engine.events.on('reset', (result) => {
    if (result) runs.push(result);
    wasSlowed = false;
    entryBar = engine.getState().barIndex;
  });
  engine.events.on('pass', (result) => {
    const { startBar, endBar } = engine.getState().loop;
    const firstBar = result.passIndex === 0 ? entryBar : startBar;
    const writtenNotes = notes.filter(({ writtenBar }) => writtenBar >= firstBar && writtenBar < endBar);
    passes.push({ ...result, writtenNoteCount: writtenNotes.length });
  });

  function playAlong(durationMs) {
    const endMs = output.getCurrentTimeMs() + durationMs;
    while (output.getCurrentTimeMs() < endMs) {
      simulation.advanceTo(Math.min(endMs, output.getCurrentTimeMs() + FRAME_MS));
      const heardMs = output.getCurrentTimeMs() - latencyMs;
      output.sounds
        .filter(({ type, timeMs }) => type === 'drum' && timeMs > playedUntilMs && timeMs <= heardMs)
        .sort((first, second) => first.timeMs - second.timeMs)
        .forEach(({ voice, timeMs }) =>
          sendHit({ lane: LANES_BY_VOICE[voice], timeMs: timeMs + latencyMs, latencyMs }),
        );
      playedUntilMs = heardMs;
    }
  }

  engine.setLoop(loop);
  engine.startPlayback();
  for (const { delayMs, action } of steps) {
    const [name, argument] = action;
    playAlong(delayMs);
    (name in simulation ? simulation : engine)[name](argument);
  }
  engine.startPlayback();
  playAlong(10_000);
  return {
    sounds: output.sounds,
    passes,
    runs: [...runs, { ...engine.getResult(), wasSlowed }],
    writtenNoteCount: notes.length,
  };
}
