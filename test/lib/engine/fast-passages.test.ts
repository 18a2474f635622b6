import { createScore, playScore } from '../../support/engine-simulation';

const NOTE_COUNT = 32;
const TEMPOS = [120, 150, 188, 200, 231, 260, 300];

/** Returns the sixteenth notes of `bpm` and one hit on each, `errorMs` late. */
function createSixteenths(bpm, errorMs = 0) {
  const notes = Array.from({ length: NOTE_COUNT }, (_, index) => ({ timeMs: 500 + (index * 15_000) / bpm }));
  return { score: createScore(notes, 3), hits: notes.map(({ timeMs }) => ({ timeMs: timeMs + errorMs })) };
}

describe.each(TEMPOS)('sixteenths at %d BPM', (bpm) => {
  test.each([0, 1, 10, NOTE_COUNT - 2, NOTE_COUNT - 1])('a bounce after note %d is one stray hit', (index) => {
    const { score, hits } = createSixteenths(bpm);
    const result = playScore(score, [...hits, { timeMs: hits[index].timeMs + 20 }]);
    expect(result).toMatchObject({ counts: { perfect: NOTE_COUNT, good: 0, miss: 0 }, strayCount: 1 });
  });

  test.each([0, 1, 10, NOTE_COUNT - 1])('omitting stroke %d misses only that note', (index) => {
    const { score, hits } = createSixteenths(bpm);
    const { performance, counts } = playScore(score, hits.toSpliced(index, 1));
    const missedNotes = performance.judgements.filter(({ grade }) => grade === 'miss');
    expect([counts.perfect, missedNotes.map(({ noteIndices }) => noteIndices)]).toEqual([NOTE_COUNT - 1, [[index]]]);
  });

  test.each([-30, 30])('a player who is always %d ms off stays on the written notes', (errorMs) => {
    const { score, hits } = createSixteenths(bpm, errorMs);
    const errorsMs = playScore(score, hits).hitErrors.map((hitError) => Math.round(hitError.errorMs));
    expect(errorsMs).toEqual(Array(NOTE_COUNT).fill(errorMs));
  });

  test.each([-20, 20])('a bounce costs a player who is always %d ms off no note', (errorMs) => {
    const { score, hits } = createSixteenths(bpm, errorMs);
    const result = playScore(score, [...hits, { timeMs: hits[10].timeMs + 20 }]);
    expect(result).toMatchObject({ counts: { perfect: NOTE_COUNT }, strayCount: 1 });
  });

  test.each([-20, 20])('an omitted stroke costs a player who is always %d ms off one note', (errorMs) => {
    const { score, hits } = createSixteenths(bpm, errorMs);
    const result = playScore(score, hits.toSpliced(10, 1));
    expect(result).toMatchObject({ counts: { perfect: NOTE_COUNT - 1, miss: 1 }, strayCount: 0 });
  });

  test('a bounce and an omitted stroke among uneven strokes cost only those strokes', () => {
    const { score, hits } = createSixteenths(bpm);
    const unevenHits = hits.map(({ timeMs }, index) => ({ timeMs: timeMs + [9, -7, 2, -10, 6][index % 5] }));
    const result = playScore(score, [...unevenHits.toSpliced(20, 1), { timeMs: unevenHits[5].timeMs + 20 }]);
    expect(result).toMatchObject({ counts: { perfect: NOTE_COUNT - 1, miss: 1 }, strayCount: 1 });
  });

  test('a bounce does not shift alternating hands onto the wrong notes', () => {
    const { hits } = createSixteenths(bpm);
    const strokes = hits.map((hit, index) => ({ ...hit, hand: index % 2 === 0 ? 'R' : 'L' }));
    const result = playScore(createScore(strokes, 3), [...strokes, { ...strokes[10], timeMs: hits[10].timeMs + 20 }]);
    expect(result).toMatchObject({ counts: { perfect: NOTE_COUNT }, strayCount: 1 });
  });
});

test('one stroke that is 55 ms late at 150 BPM is a Good on its own note', () => {
  const { score, hits } = createSixteenths(150);
  const result = playScore(score, hits.with(10, { timeMs: hits[10].timeMs + 55 }));
  expect(result).toMatchObject({ counts: { perfect: NOTE_COUNT - 1, good: 1 }, strayCount: 0 });
});
