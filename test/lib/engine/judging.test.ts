import { getHitGrade } from '@/lib/engine/grades';

import { createScore, createSimulation, playScore } from '../../support/engine-simulation';

const createEvents = (...timesMs) => timesMs.map((timeMs) => ({ timeMs }));
const getErrorsMs = (result) => result.hitErrors.map(({ errorMs }) => errorMs);

test.each([
  [0, 'perfect'],
  [35, 'perfect'],
  [-35, 'perfect'],
  [36, 'good'],
  [80, 'good'],
  [-80, 'good'],
  [81, 'miss'],
  [-81, 'miss'],
])('getHitGrade at %d ms is %s', (errorMs, expectedGrade) => expect(getHitGrade(errorMs)).toBe(expectedGrade));

test('each hit keeps its signed error', () => {
  expect(getErrorsMs(playScore(createScore(createEvents(500, 1000)), createEvents(480, 1060)))).toEqual([-20, 60]);
});

test.each([300, -300])('latencyMs %d is subtracted from the hit time', (latencyMs) => {
  const result = playScore(createScore(createEvents(1000)), [{ timeMs: 1000 + latencyMs, latencyMs }], {
    settings: { displayLatencyMs: latencyMs },
  });
  expect(getErrorsMs(result)).toEqual([0]);
});

test('a late first hit takes the earliest note even when another is nearer', () => {
  expect(getErrorsMs(playScore(createScore(createEvents(1000, 1070)), createEvents(1050)))).toEqual([50]);
});

test('a hit that is almost on a later note takes that note', () => {
  expect(getErrorsMs(playScore(createScore(createEvents(1000, 1075)), createEvents(1070)))).toEqual([-5]);
});

test('a stray hit makes a Miss of the note 200 ms ahead', () => {
  expect(playScore(createScore(createEvents(1000)), createEvents(800, 1000)).counts).toEqual({
    perfect: 0,
    good: 0,
    miss: 1,
  });
});

test('a stray hit leaves the note 201 ms ahead unjudged', () => {
  expect(playScore(createScore(createEvents(1000)), createEvents(799, 1000))).toMatchObject({
    accuracy: 1,
    strayCount: 1,
  });
});

test('chord notes are judged separately', () => {
  const score = createScore([{ timeMs: 1000 }, { timeMs: 1000, lane: 'kick' }]);
  expect(playScore(score, createEvents(1000)).counts).toEqual({ perfect: 1, good: 0, miss: 1 });
});

test('simultaneous notes in one lane are judged as one', () => {
  expect(playScore(createScore(createEvents(1000, 1000)), createEvents(1000)).counts).toEqual({
    perfect: 1,
    good: 0,
    miss: 0,
  });
});

test('a written pedal note is not judged', () => {
  const score = createScore([{ timeMs: 500, lane: 'hihat', articulation: 'pedal' }, { timeMs: 1000 }]);
  expect(playScore(score, createEvents(1000)).accuracy).toBe(1);
});

test('a penalty-exempt hit that matches no note is ignored', () => {
  const result = playScore(createScore(createEvents(1000)), [{ timeMs: 850, isPenaltyExempt: true }, { timeMs: 1000 }]);
  expect(result).toMatchObject({ accuracy: 1, strayCount: 0 });
});

test('velocity does not change the grade of a ghost note', () => {
  const score = createScore([{ timeMs: 1000, dynamic: 'ghost', velocity: 20 }]);
  expect(playScore(score, [{ timeMs: 1000, velocity: 127 }]).accuracy).toBe(1);
});

test('the windows are in real time at half speed', () => {
  const { engine, advanceTo, startWithoutCountIn } = createSimulation(createScore(createEvents(1000)));
  engine.setRate(0.5);
  startWithoutCountIn();
  advanceTo(3000, createEvents(2050));
  expect(engine.getStats().counts.good).toBe(1);
});

describe('ornaments', () => {
  const flam = createScore([{ timeMs: 600, ornament: 'flam', hand: 'R' }]);

  test('a flam grades the nearer of its two hits', () => {
    expect(playScore(flam, createEvents(550, 600))).toMatchObject({
      accuracy: 1,
      score: 100,
      strayCount: 0,
      hitErrors: [{ errorMs: 0 }],
    });
  });

  test('a third hit on a flam is a stray', () => {
    expect(playScore(flam, createEvents(575, 600, 630)).strayCount).toBe(1);
  });

  test('a drag accepts three hits', () => {
    const drag = createScore([{ timeMs: 600, ornament: 'drag' }]);
    expect(playScore(drag, createEvents(500, 550, 600))).toMatchObject({ accuracy: 1, strayCount: 0 });
  });

  test('a grace stroke in its own lane is not penalised', () => {
    const score = createScore([{ timeMs: 600, lane: 'tom1', ornament: 'flam', graceLane: 'snare' }]);
    expect(playScore(score, [{ timeMs: 575 }, { timeMs: 600, lane: 'tom1' }])).toMatchObject({
      accuracy: 1,
      strayCount: 0,
    });
  });

  test('the grace stroke of a flam may use the other hand', () => {
    expect(
      playScore(flam, [
        { timeMs: 575, hand: 'L' },
        { timeMs: 600, hand: 'R' },
      ]).accuracy,
    ).toBe(1);
  });

  test('roll strokes neither count as strays nor spoil the next note', () => {
    const score = createScore([{ timeMs: 500, ornament: 'roll', rollEndMs: 750 }, { timeMs: 750 }]);
    expect(playScore(score, createEvents(500, 562, 625, 687, 750))).toMatchObject({ accuracy: 1, strayCount: 0 });
  });
});

describe('sticking', () => {
  const score = createScore([{ timeMs: 500, hand: 'R' }]);

  test('the wrong hand is a Miss', () => {
    expect(playScore(score, [{ timeMs: 500, hand: 'L' }]).counts.miss).toBe(1);
  });

  test('a hit without a hand satisfies any sticking', () => {
    expect(playScore(score, createEvents(500)).accuracy).toBe(1);
  });
});

describe('accepted lanes', () => {
  test('the alternative lane satisfies a note', () => {
    const score = createScore([{ timeMs: 500, lane: 'hihat', alternativeLane: 'tom1' }]);
    expect(playScore(score, [{ timeMs: 500, lane: 'tom1' }]).accuracy).toBe(1);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with acceptsAnyCymbal %s a ride hit on a crash note scores %d', (acceptsAnyCymbal, expectedAccuracy) => {
    const result = playScore(createScore([{ timeMs: 500, lane: 'crash' }]), [{ timeMs: 500, lane: 'ride' }], {
      settings: { acceptsAnyCymbal },
    });
    expect(result.accuracy).toBe(expectedAccuracy);
  });

  test('a kit without tom2 plays its notes on tom1', () => {
    const score = createScore([
      { timeMs: 0, lane: 'tom1' },
      { timeMs: 500, lane: 'tom2' },
    ]);
    const hits = [0, 500].map((timeMs) => ({ timeMs, lane: 'tom1' }));
    const result = playScore(score, hits, { settings: { laneSubstitutions: { tom2: 'tom1' } } });
    expect(result).toMatchObject({ accuracy: 1, combo: 2, strayCount: 0 });
  });
});
