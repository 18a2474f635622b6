import { createHits, createScore, createSimulation, playScore } from '../../support/engine-simulation';

const QUARTER_NOTES = [0, 500, 1000, 1500].map((timeMs) => ({ timeMs }));

function startRun(score, options = {}) {
  const simulation = createSimulation(score, options);
  simulation.startWithoutCountIn();
  return simulation;
}

describe('a song with a long outro', () => {
  const score = createScore(QUARTER_NOTES, 1);
  const settings = { recordingDurationMs: 30_000 };

  function playUntil(endMs) {
    const simulation = startRun(score, { settings });
    simulation.advanceTo(endMs, createHits(score));
    return simulation;
  }

  test('is not whole before its last note', () => {
    expect(playUntil(1200).engine.getResult().isComplete).toBe(false);
  });

  test('is whole when paused after its last note', () => {
    const { engine } = playUntil(1600);
    engine.pausePlayback();
    expect(engine.getResult()).toMatchObject({ isComplete: true, accuracy: 1 });
  });

  test.each([
    [1200, false],
    [1600, true],
    [31_000, false],
  ])('at %d ms isOutro is %s', (timeMs, isOutro) => {
    expect(playUntil(timeMs).engine.getState().isOutro).toBe(isOutro);
  });

  test('finishes with a whole result when the outro is skipped', () => {
    const { engine } = playUntil(5000);
    const onFinish = jest.fn();
    engine.events.on('finish', onFinish);
    engine.finishRun();
    expect(onFinish).toHaveBeenCalledWith(expect.objectContaining({ isComplete: true }));
  });

  test('resumes the outro where it was paused', () => {
    const { engine } = playUntil(20_000);
    engine.pausePlayback();
    engine.startPlayback();
    expect(engine.getPosition().timeMs).toBeCloseTo(20_000);
  });

  test('is not whole when a note was skipped by starting late', () => {
    const longScore = createScore([{ timeMs: 0 }, { timeMs: 2000 }]);
    const result = playScore(longScore, [{ timeMs: 0 }], { initialPlayback: { barIndex: 1 } });
    expect(result.isComplete).toBe(false);
  });

  test('ends with a recording that loads during play', () => {
    const { engine, advanceTo } = startRun(score);
    advanceTo(700);
    engine.updateSettings(settings);
    advanceTo(29_000);
    expect(engine.getState().status).toBe('playing');
  });

  test('plays its outro after a change to full speed', () => {
    const { engine, advanceTo } = startRun(score, { settings, initialPlayback: { rate: 0.5 } });
    advanceTo(700);
    engine.setRate(1);
    // Beat 2 is at 1,000 ms of audio time, and 29,500 ms of the recording follow it.
    advanceTo(30_400);
    const statusBeforeEnd = engine.getState().status;
    advanceTo(30_800);
    expect([statusBeforeEnd, engine.getState().status]).toEqual(['playing', 'finished']);
  });
});

describe('in a loop', () => {
  const score = createScore(QUARTER_NOTES, 1);
  const initialPlayback = { loop: { startBar: 0, endBar: 1 } };
  const createBeats = (count, startMs = 0) =>
    Array.from({ length: count }, (_, index) => ({ timeMs: startMs + index * 500 }));

  function playAndPauseRun(hits, pauseMs, loopScore = score) {
    const simulation = startRun(loopScore, { initialPlayback });
    simulation.advanceTo(pauseMs, hits);
    simulation.engine.pausePlayback();
    return simulation;
  }

  test('the notes after the last hit do not count', () => {
    const result = playAndPauseRun(createBeats(36), 19_700).engine.getResult();
    expect(result).toMatchObject({ counts: { perfect: 36, good: 0, miss: 0 }, combo: 36, accuracy: 1 });
  });

  test('the notes after the last hit leave the bar counts', () => {
    const { barCounts } = playAndPauseRun(createBeats(2), 5000).engine.getResult();
    expect(barCounts.get(0)).toEqual({ perfect: 2, good: 0, miss: 0 });
  });

  test('the notes between two hits count', () => {
    const { engine } = playAndPauseRun([{ timeMs: 0 }, { timeMs: 2000 }], 5000);
    expect(engine.getStats().counts).toEqual({ perfect: 2, good: 0, miss: 3 });
  });

  test('an unplayed note of the last chord counts', () => {
    const chordScore = createScore([{ timeMs: 0 }, { timeMs: 0, lane: 'kick' }], 1);
    const { engine } = playAndPauseRun([{ timeMs: -40 }], 5000, chordScore);
    expect(engine.getStats().counts.miss).toBe(1);
  });

  test('the uncounted notes of the paused bar are judged after the resume', () => {
    const { engine, advanceTo, startWithoutCountIn } = playAndPauseRun(createBeats(4), 3900);
    startWithoutCountIn();
    advanceTo(5600, createBeats(4, 4000));
    expect(engine.getStats().counts).toEqual({ perfect: 8, good: 0, miss: 0 });
  });

  test('a pass counts the notes after the last hit', () => {
    expect(playAndPauseRun(createBeats(2), 3000).passes[0].accuracy).toBe(0.5);
  });
});

test('the notes after the last hit count without a loop', () => {
  expect(playScore(createScore(QUARTER_NOTES), [{ timeMs: 0 }]).counts.miss).toBe(3);
});

test('time before the first hit is not practice time', () => {
  const result = playScore(createScore([{ timeMs: 9000 }], 5), [{ timeMs: 9000 }]);
  expect(result.durationMs).toBeCloseTo(1100, -3);
});

test('with countsStraysAsMisses, eighths played over quarter notes reach half the accuracy', () => {
  const hits = Array.from({ length: 8 }, (_, index) => ({ timeMs: index * 250 }));
  const settings = { countsStraysAsMisses: true };
  expect(playScore(createScore(QUARTER_NOTES, 1), hits, { settings }).accuracy).toBe(0.5);
});

describe('step mode', () => {
  const initialPlayback = { isStepMode: true };

  test('repeats a loop of rests without finishing', () => {
    const loop = { startBar: 1, endBar: 2 };
    const { engine, advanceTo } = startRun(createScore(QUARTER_NOTES), { initialPlayback: { isStepMode: true, loop } });
    advanceTo(9000);
    expect(engine.getState()).toMatchObject({ status: 'playing', barIndex: 1 });
  });

  test.each([
    [-1, 3, true],
    [1, 1, false],
  ])('after a step of %d and %d more hits, isComplete is %s', (direction, hitCount, isComplete) => {
    const { engine, advanceTo } = startRun(createScore(QUARTER_NOTES), { initialPlayback });
    advanceTo(1000, [{ timeMs: 100 }, { timeMs: 700 }]);
    engine.stepToNote(direction);
    advanceTo(
      5000,
      Array.from({ length: hitCount }, (_, index) => ({ timeMs: 1500 + index * 600 })),
    );
    expect([engine.getState().status, engine.getResult().isComplete]).toEqual(['finished', isComplete]);
  });

  test.each([
    [100, 0],
    [17_000, 1],
  ])('a hit at %d ms plays %d notes that are due at 18 s', (timeMs, stepHitCount) => {
    const { engine, advanceTo } = startRun(createScore([{ timeMs: 18_000 }], 10), { initialPlayback });
    advanceTo(17_500, [{ timeMs }]);
    expect(engine.getResult().stepHitCount).toBe(stepHitCount);
  });
});
