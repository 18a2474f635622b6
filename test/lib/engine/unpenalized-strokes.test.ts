import { createScore, createSimulation, playScore } from '../../support/engine-simulation';

function createStrokes(startMs, endMs, intervalMs, fields = {}) {
  const count = Math.floor((endMs - startMs) / intervalMs) + 1;
  return Array.from({ length: count }, (_, index) => ({ timeMs: startMs + index * intervalMs, ...fields }));
}

describe('a stroke under the minimum velocity', () => {
  const softHit = { timeMs: 1000, kind: 'softHit', velocity: 9, isPenaltyExempt: true };

  test('matches a written soft note', () => {
    expect(playScore(createScore([{ timeMs: 1000, velocity: 9 }]), [softHit]).counts.perfect).toBe(1);
  });

  test('does not match a note of normal strength', () => {
    expect(playScore(createScore([{ timeMs: 1000 }]), [softHit])).toMatchObject({ counts: { miss: 1 }, strayCount: 0 });
  });

  test('leaves a ghost note to the stroke that follows it', () => {
    const score = createScore([{ timeMs: 1050, dynamic: 'ghost' }]);
    expect(playScore(score, [softHit, { timeMs: 1050 }])).toMatchObject({ counts: { perfect: 1 }, strayCount: 0 });
  });
});

describe('a roll lane of 16 strokes a second', () => {
  const [first, ...rest] = createStrokes(1000, 3000, 62.5);
  const score = createScore([{ ...first, ornament: 'roll', rollEndMs: 3000 }, ...rest]);

  test.each([5, 12, 25])('is perfect at %d strokes a second', (strokesPerSecond) => {
    const result = playScore(score, createStrokes(1000, 3000, 1000 / strokesPerSecond));
    expect(result).toMatchObject({ counts: { perfect: 33, good: 0, miss: 0 }, strayCount: 0 });
  });

  test('is missed from 250 ms after the player stops rolling', () => {
    expect(playScore(score, createStrokes(1000, 2000, 100)).counts.miss).toBe(12);
  });

  test('accepts any speed when playback starts inside it', () => {
    const { engine, advanceTo, startWithoutCountIn } = createSimulation(score, { initialPlayback: { barIndex: 1 } });
    startWithoutCountIn();
    advanceTo(1500, createStrokes(0, 1000, 100));
    expect(engine.getStats()).toMatchObject({ counts: { miss: 0 }, strayCount: 0 });
  });
});

describe('a free-play passage', () => {
  const notes = [{ timeMs: 500 }, { timeMs: 1500, isFreePlay: true }, { timeMs: 3000 }];
  const score = { ...createScore(notes), freePlaySpans: [{ startMs: 1000, endMs: 2500 }] };
  const writtenHits = [{ timeMs: 500 }, { timeMs: 3000 }];

  test('penalises neither hits nor its unplayed notes', () => {
    const result = playScore(score, [...writtenHits, ...createStrokes(1100, 2500, 140, { lane: 'tom1' })]);
    expect(result).toMatchObject({ counts: { perfect: 2, miss: 0 }, strayCount: 0, isComplete: true });
  });

  test('does not exempt a hit after it', () => {
    expect(playScore(score, [...writtenHits, { timeMs: 2700, lane: 'tom1' }]).strayCount).toBe(1);
  });
});
