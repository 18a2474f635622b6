import * as fc from 'fast-check';

import { DRILL_LEVELS } from '@/lib/drills/drill-levels';
import { buildDrill, measureFigureMissRates } from '@/lib/drills/drills';
import { DRILL_LEVEL_LESSON_IDS, getLessonIndex } from '@/lib/progress/course-outline';

import { createHits, playScore } from '../../support/engine-simulation';
import { findUnbalancedBars, findUnprintedNotes } from '../../support/find-notation-defects';
import { measurePart } from '../../support/notation';
import { findUnreachableNote } from '../../support/two-thumbs';

const LEVELS = DRILL_LEVELS.map((_, index) => index + 1);
const SEEDS = Array.from({ length: 200 }, (_, seed) => seed);
const FIGURES = [...new Set(DRILL_LEVELS.flatMap(({ rhythms, grooves = [] }) => [...rhythms, ...grooves]))];

/** The first level at which each feature of a note may occur. 480 ticks are one beat. */
const FIRST_LEVELS = [
  [2, ({ tick }) => tick % 480 !== 0],
  [4, ({ lane }) => lane !== 'hihat'],
  [5, ({ tick }) => tick % 240 !== 0],
  [6, ({ lane }) => lane === 'kick'],
  [8, ({ lane }) => lane.startsWith('tom')],
  [9, ({ lane }) => lane === 'crash'],
  [10, ({ dynamic }) => dynamic !== undefined],
  [12, ({ lane, tick }) => lane === 'kick' && tick % 240 !== 0],
  [13, ({ ornament }) => ornament !== undefined],
  [14, ({ tick }) => tick % 120 !== 0],
] as const;

function assertForDrills(level, checkDrill) {
  const missRates = fc.dictionary(fc.constantFrom(...FIGURES), fc.constantFrom(0.3, 1));
  const property = fc.property(fc.integer(), missRates, (seed, rates) => checkDrill(buildDrill(level, seed, rates)));
  fc.assert(property, { seed: level, numRuns: 40 });
}

function formatBars({ notation, score }) {
  return score.bars.map(({ startTick }, index) =>
    JSON.stringify(
      notation.filter(({ bar }) => bar === index).map((note) => [note.tick - startTick, note.lane, note.velocity]),
    ),
  );
}

function countFigure(figure, missRates) {
  return SEEDS.flatMap((seed) => buildDrill(5, seed, missRates).figures).filter((item) => item.figure === figure)
    .length;
}

test('each level follows a later lesson than the level before it', () => {
  const indices = DRILL_LEVEL_LESSON_IDS.map(getLessonIndex);
  expect(indices.filter((index, position) => index <= (indices[position - 1] ?? -1))).toEqual([]);
});

test('the outline and the definitions have the same number of levels', () => {
  expect(DRILL_LEVEL_LESSON_IDS).toHaveLength(DRILL_LEVELS.length);
});

describe.each(LEVELS)('level %d', (level) => {
  test('writes full bars that print every note', () => {
    assertForDrills(level, ({ score, notation }) => {
      const measured = measurePart(score);
      expect(findUnbalancedBars(measured, score.ticksPerQuarter)).toEqual([]);
      expect(findUnprintedNotes(measured, notation.length)).toEqual([]);
    });
  });

  test('starts each bar on a note', () => {
    assertForDrills(level, ({ score, notation }) => {
      expect(score.bars.filter(({ startTick }) => !notation.some(({ tick }) => tick === startTick))).toEqual([]);
    });
  });

  // Two thumbs are the stricter case: a pattern that is playable with them is playable on a kit.
  test('is playable with two limbs', () => {
    assertForDrills(level, ({ notation }) => expect(findUnreachableNote(notation)).toBeUndefined());
  });

  test('uses no symbol of a later level', () => {
    const laterFeatures = FIRST_LEVELS.filter(([firstLevel]) => firstLevel > level);
    assertForDrills(level, ({ notation }) => {
      expect(notation.filter((note) => laterFeatures.some(([, hasFeature]) => hasFeature(note)))).toEqual([]);
    });
  });

  test('uses the same pads in every line', () => {
    const listLanes = ({ notation }) => [...new Set(notation.map(({ lane }) => lane))].sort();
    assertForDrills(level, (drill) => expect(listLanes(drill)).toEqual(listLanes(buildDrill(level, 0, {}))));
  });

  test('never writes a bar twice in a row', () => {
    assertForDrills(level, (drill) => {
      expect(formatBars(drill).filter((bar, index, bars) => bar === bars[index - 1])).toEqual([]);
    });
  });

  test('gives at least 25 different lines for 30 seeds', () => {
    const lines = SEEDS.slice(0, 30).map((seed) => formatBars(buildDrill(level, seed, {})).join());
    expect(new Set(lines).size).toBeGreaterThanOrEqual(25);
  });
});

test('one seed gives one line', () => {
  expect(buildDrill(16, 7, {})).toEqual(buildDrill(16, 7, {}));
});

test('a figure that is always missed occurs at least twice as often', () => {
  expect(countFigure('x-xx', { 'x-xx': 1 })).toBeGreaterThan(2 * countFigure('x-xx', {}));
});

describe('measureFigureMissRates', () => {
  const drill = buildDrill(2, 1, {});
  const listSpans = (figure) => drill.figures.filter((item) => item.figure === figure);
  const measureHits = (hits) =>
    measureFigureMissRates(drill, playScore(drill.score, hits, { frameMs: 50 }).performance);

  test('counts an omitted note against its figure only', () => {
    const isSecondEighth = ({ timeMs }) =>
      listSpans('xx').some(({ startMs, endMs }) => timeMs > startMs + 1 && timeMs < endMs - 1);
    expect(measureHits(createHits(drill.score).filter((hit) => !isSecondEighth(hit)))).toEqual({ x: 0, xx: 1, '-': 0 });
  });

  test('counts a stray hit just before a rest against that rest', () => {
    const strayHits = listSpans('-').map(({ startMs }) => ({ lane: 'hihat', timeMs: startMs - 30 }));
    const hits = [...createHits(drill.score), ...strayHits].sort((first, second) => first.timeMs - second.timeMs);
    expect(measureHits(hits)).toEqual({ x: 0, xx: 0, '-': 1 });
  });
});
