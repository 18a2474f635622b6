import { buildBars } from '@/lib/score/bars';
import { buildPatternScore } from '@/lib/score/pattern';

import { createHits, createScore, createSimulation } from '../../support/engine-simulation';

const quarters = buildPatternScore({ bpm: 120, rows: { snare: 'xxxx' }, barCount: 4 });
const getTimesMs = (output, type) => output.getSounds(type).map(({ timeMs }) => Math.round(timeMs));

describe('count-in', () => {
  test.each([
    [4, 4, 4],
    [3, 4, 3],
    [6, 8, 2],
  ])('%d/%d counts in %d beats', (numerator, denominator, expectedCount) => {
    const score = buildPatternScore({ bpm: 120, rows: { snare: 'x' }, meter: { numerator, denominator } });
    const { engine, output, advanceTo } = createSimulation(score, { settings: { isMetronomeEnabled: false } });
    engine.startPlayback();
    advanceTo(5000);
    expect(output.getSounds('click')).toHaveLength(expectedCount);
  });

  test('an eighth-note pickup falls between the last click of the count and the accent', () => {
    const bars = buildBars(quarters, [{ tick: 240, numerator: 4, denominator: 4 }], 2000);
    const { engine, output, advanceTo } = createSimulation({ ...createScore([{ timeMs: 0 }]), bars });
    engine.startPlayback();
    advanceTo(3800);
    expect(
      output.sounds.filter(({ timeMs }) => timeMs >= 3500).sort((first, second) => first.timeMs - second.timeMs),
    ).toMatchObject([
      { kind: 'beat', timeMs: 3500 },
      { voice: 'snare', timeMs: 3750 },
      { kind: 'accent', timeMs: 4000 },
    ]);
  });

  test('hits in the count-in are not penalised', () => {
    const { engine, advanceTo } = createSimulation(quarters);
    engine.startPlayback();
    advanceTo(2050, [{ timeMs: 500 }, { timeMs: 1850 }, { timeMs: 2000 }]);
    expect(engine.getStats()).toMatchObject({ strayCount: 0, counts: { perfect: 1, miss: 0 } });
  });

  test('an early hit in the count-in matches the first note', () => {
    const { engine, advanceTo } = createSimulation(quarters);
    engine.startPlayback();
    advanceTo(2050, [{ timeMs: 1980 }]);
    expect(engine.getStats().counts.perfect).toBe(1);
  });

  test('a demo precedes the count-in', () => {
    const { engine, advanceTo } = createSimulation(quarters);
    engine.startPlayback({ demo: { startBar: 0, endBar: 1 } });
    const statuses = [1000, 3000, 4500].map((timeMs) => {
      advanceTo(timeMs);
      return engine.getState().status;
    });
    expect(statuses).toEqual(['demo', 'countIn', 'playing']);
  });

  test('hits in a demo produce no judgement', () => {
    const { engine, feedback, advanceTo } = createSimulation(quarters);
    engine.startPlayback({ demo: { startBar: 0, endBar: 1 } });
    advanceTo(3900, [{ timeMs: 0 }, { timeMs: 700 }]);
    expect(feedback).toEqual([]);
  });
});

describe('rate', () => {
  test('a change applies from the next beat', () => {
    const { engine, output, advanceTo, startWithoutCountIn } = createSimulation(quarters);
    startWithoutCountIn();
    advanceTo(600);
    engine.setRate(0.5);
    advanceTo(3100);
    expect(getTimesMs(output, 'click')).toEqual([0, 500, 1000, 2000, 3000]);
  });

  test('the last of several changes within a beat applies', () => {
    const { engine, output, advanceTo, startWithoutCountIn } = createSimulation(quarters);
    startWithoutCountIn();
    advanceTo(600);
    for (const rate of [2, 1.3, 0.5]) engine.setRate(rate);
    advanceTo(3100);
    expect(getTimesMs(output, 'drum')).toEqual([0, 500, 1000, 2000, 3000]);
  });

  test('a note that was hit early is judged once across a change', () => {
    const { engine, advanceTo, startWithoutCountIn } = createSimulation(quarters);
    startWithoutCountIn();
    advanceTo(480, [{ timeMs: 0 }, { timeMs: 470 }]);
    engine.setRate(0.5);
    advanceTo(1200);
    expect(engine.getStats().counts).toEqual({ perfect: 2, good: 0, miss: 0 });
  });
});

describe('loop', () => {
  test('playback returns from the end of bar 4 to bar 3 repeatedly', () => {
    const { engine, advanceTo, startWithoutCountIn } = createSimulation(quarters);
    engine.setLoop({ startBar: 2, endBar: 4 });
    startWithoutCountIn();
    const barIndices = [1000, 3000, 5000, 7000, 9000].map((timeMs) => {
      advanceTo(timeMs);
      return engine.getState().barIndex;
    });
    expect(barIndices).toEqual([2, 3, 2, 3, 2]);
  });

  test('a range with A equal to B is rejected', () => {
    const { engine } = createSimulation(quarters);
    engine.setLoop({ startBar: 2, endBar: 2 });
    expect(engine.getState().loop).toBeNull();
  });

  test('each pass reports its own accuracy', () => {
    const { engine, passes, advanceTo, startWithoutCountIn } = createSimulation(quarters);
    engine.setLoop({ startBar: 0, endBar: 1 });
    startWithoutCountIn();
    advanceTo(4100, createHits(quarters).slice(0, 6));
    expect(passes.map(({ accuracy }) => accuracy)).toEqual([1, 0.5]);
  });

  test('a rate for the next pass starts at the loop point without a gap', () => {
    const { engine, output, advanceTo, startWithoutCountIn } = createSimulation(quarters);
    engine.setLoop({ startBar: 0, endBar: 1 });
    engine.events.on('pass', ({ passIndex }) => engine.setRate(1.25, passIndex + 1));
    startWithoutCountIn();
    advanceTo(3000, createHits(quarters).slice(0, 4));
    expect(getTimesMs(output, 'click').slice(0, 7)).toEqual([0, 500, 1000, 1500, 2000, 2400, 2800]);
  });

  test('clicks drift under 1 ms in ten minutes', () => {
    const score = buildPatternScore({ bpm: 137, rows: { snare: 'x' } });
    const { engine, output, advanceTo, startWithoutCountIn } = createSimulation(score, { frameMs: 50 });
    engine.setLoop({ startBar: 0, endBar: 1 });
    startWithoutCountIn();
    advanceTo(600_000);
    const clicks = output.getSounds('click');
    expect(Math.abs(clicks[1370].timeMs - 600_000)).toBeLessThan(1);
  });
});

describe('pause, seek and finish', () => {
  test.each([2600, 1990, 2020, 3520])('a pause at %d ms and a resume judge every note once', (pauseMs) => {
    const { engine, advanceTo, startWithoutCountIn } = createSimulation(quarters);
    startWithoutCountIn();
    advanceTo(pauseMs, createHits(quarters));
    engine.pausePlayback();
    advanceTo(9900);
    startWithoutCountIn();
    const { scoreStartMs } = engine.getTimeline().segments[0];
    advanceTo(
      20_000,
      createHits(quarters, 10_000 - scoreStartMs).filter(({ timeMs }) => timeMs >= 10_000),
    );
    expect(engine.getResult()).toMatchObject({ counts: { perfect: 16, miss: 0 }, maxCombo: 16, isComplete: true });
  });

  test('a seek starts a new run', () => {
    const { engine, advanceTo, startWithoutCountIn } = createSimulation(quarters);
    startWithoutCountIn();
    advanceTo(1200, createHits(quarters));
    engine.seekToBar(2);
    expect([engine.getState().barIndex, engine.getStats().score]).toEqual([2, 0]);
  });

  test('a run that starts after the first note is not complete', () => {
    const { engine, advanceTo, startWithoutCountIn } = createSimulation(quarters);
    engine.seekToBar(3);
    startWithoutCountIn();
    advanceTo(3000);
    expect([engine.getState().status, engine.getResult().isComplete]).toEqual(['finished', false]);
  });

  test('stepToNote moves one note in each direction', () => {
    const { engine } = createSimulation(quarters);
    const positionsMs = [1, 1, -1, -1, -1].map((direction) => {
      engine.stepToNote(direction);
      return engine.getPosition().timeMs;
    });
    expect(positionsMs).toEqual([500, 1000, 500, 0, 0]);
  });
});
