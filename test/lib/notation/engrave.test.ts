import metadata from '@vexflow-fonts/bravura/metadata.json';
import * as fc from 'fast-check';

import { GLYPHS } from '@/lib/notation/glyphs';
import { COWBELL_PITCH } from '@/lib/score/general-midi';
import { LANE_IDS } from '@/lib/score/lanes';
import { buildPatternScore } from '@/lib/score/pattern';

import { findCollisions, findUnbalancedBars, findUnprintedNotes } from '../../support/find-notation-defects';
import { buildTickScore, engravePage, getTexts, measurePart } from '../../support/notation';

function engraveRows(rows, pattern = {}, options = {}) {
  return engravePage(buildPatternScore({ bpm: 90, rows, ...pattern }), 100, options)[0];
}

function getGlyphNames({ gradedGlyphs, music }) {
  return [...gradedGlyphs, ...music.glyphs].map(({ name }) => name);
}

function getRules({ music }, kind) {
  return music.rules.filter((rule) => rule.kind === kind);
}

test('glyph boxes match the Bravura metadata', () => {
  const mismatches = Object.entries(GLYPHS).filter(([name, { left, top, right, bottom }]) => {
    const { bBoxSW, bBoxNE } = metadata.glyphBBoxes[name];
    return Math.hypot(left - bBoxSW[0], bottom + bBoxSW[1], right - bBoxNE[0], top + bBoxNE[1]) > 0.01;
  });
  expect(mismatches).toEqual([]);
});

describe('symbols', () => {
  test.each([
    ['crash', 'x', 'noteheadXBlack', -1],
    ['hihat', 'x', 'noteheadXBlack', -0.5],
    ['hihat', 'p', 'noteheadXBlack', 4.5],
    ['ride', 'x', 'noteheadXBlack', 0],
    ['ride', 'b', 'noteheadDiamondBlack', 0],
    ['tom1', 'x', 'noteheadBlack', 0.5],
    ['tom2', 'x', 'noteheadBlack', 1],
    ['snare', 'x', 'noteheadBlack', 1.5],
    ['snare', 's', 'noteheadXBlack', 1.5],
    ['tom3', 'x', 'noteheadBlack', 2.5],
    ['kick', 'x', 'noteheadBlack', 3.5],
  ])('%s stroke "%s" is a %s at y = %d', (lane, symbol, name, y) => {
    expect(engraveRows({ [lane]: symbol }).gradedGlyphs).toMatchObject([{ name, y }]);
  });

  test.each([
    [{ lane: 'hihat', articulation: 'open' }, 'stringsHarmonic'],
    [{ dynamic: 'ghost' }, 'noteheadParenthesisLeft'],
    [{ dynamic: 'accent' }, 'articAccentAbove'],
    [{ ornament: 'flam' }, 'graceNoteSlashStemUp'],
    [{ ornament: 'buzz' }, 'buzzRoll'],
    [{ ornament: 'roll', rollStrokeMs: 150, rollEndMs: 600 }, 'tremolo2'],
  ])('a note with %j has a %s', (note, name) => {
    expect(getGlyphNames(engravePage(buildTickScore([{ tick: 0, ...note }]))[0])).toContain(name);
  });

  test('the grace note of a tom flam is small and precedes the main note on the same line', () => {
    const { music, gradedGlyphs } = engraveRows({ tom2: '-f--' });
    const grace = music.glyphs.find(({ name }) => name === 'noteheadBlack');
    expect(grace.y).toBe(gradedGlyphs[0].y);
    expect(grace.x).toBeLessThan(gradedGlyphs[0].x);
    expect(grace.scale).toBeLessThan(1);
  });

  test('only the crash has a ledger line', () => {
    expect(getRules(engraveRows({ crash: 'x---', hihat: '-xpx' }), 'ledgerLine')).toHaveLength(1);
  });

  test('the upper note of a second is to the right of the stem', () => {
    const system = engraveRows({ snare: 'x', tom2: 'x' });
    expect(system.gradedGlyphs[1].x).toBeCloseTo(getRules(system, 'stem')[0].x);
  });

  test.each([
    [4, 4, 4],
    [6, 8, 2],
    [7, 8, 3],
    [12, 8, 4],
  ])('eighths in %d/%d have %d beams', (numerator, denominator, beamCount) => {
    const system = engraveRows(
      { hihat: 'x'.repeat((8 * numerator) / denominator) },
      { meter: { numerator, denominator } },
    );
    expect(getRules(system, 'beam')).toHaveLength(beamCount);
  });

  test('the partial beam of a sixteenth points at the dotted eighth', () => {
    const [primary, partial] = getRules(engraveRows({ snare: 'x--x------------' }), 'beam');
    expect(partial.x + partial.width).toBeCloseTo(primary.x + primary.width);
  });

  test('a tuplet has a bracket only when no beam spans it', () => {
    expect(getRules(engraveRows({ snare: 'xxx---------' }), 'bracket')).toHaveLength(0);
    expect(getRules(engraveRows({ snare: 'xxx---' }), 'bracket')).not.toHaveLength(0);
  });
});

describe('cymbals and other percussion', () => {
  const cymbals = [undefined, 'secondCrash', 'china', 'splash'].map((articulation) => ({
    tick: 0,
    lane: 'crash',
    articulation,
  }));

  function addPercussion(score, pitch) {
    score.drumParts[0].percussionNotes = [{ tick: 0, timeMs: 0, bar: 0, velocity: 96, pitch }];
    return score;
  }

  test('crash, second crash, china and splash have different heads, also when struck together', () => {
    expect(new Set(engravePage(buildTickScore(cymbals))[0].gradedGlyphs.map(({ name }) => name)).size).toBe(4);
  });

  test('a cowbell is a triangle that is not graded', () => {
    const [{ gradedGlyphs }] = engravePage(addPercussion(buildTickScore([480]), COWBELL_PITCH));
    expect(gradedGlyphs[0]).toMatchObject({ name: 'noteheadTriangleUpBlack', y: 0.5, noteIndices: [] });
  });

  test('a cowbell stays clear of the drums and cymbals around it', () => {
    const score = buildTickScore([...cymbals, ...LANE_IDS.map((lane) => ({ tick: 0, lane }))]);
    expect(findCollisions(measurePart(addPercussion(score, COWBELL_PITCH)), 60)).toEqual([]);
  });

  test('the shaker of a MIDI drum channel is not printed', () => {
    expect(engravePage(addPercussion(buildTickScore([480]), 70))[0].gradedGlyphs).toHaveLength(1);
  });
});

describe('clearances', () => {
  test('the parenthesis of a ghost note does not touch its stem', () => {
    const system = engraveRows({ snare: 'g', kick: 'x' });
    const [stem] = getRules(system, 'stem');
    const { x } = system.music.glyphs.find(({ name }) => name === 'noteheadParenthesisRight');
    expect(x + GLYPHS.noteheadParenthesisRight.left).toBeGreaterThan(stem.x + stem.width + 0.1);
  });

  test('the crosses of a crash and a hi-hat do not touch', () => {
    const [hihat, crash] = engraveRows({ hihat: 'x', crash: 'x' }).gradedGlyphs;
    expect(crash.x).toBeGreaterThan(hihat.x + GLYPHS.noteheadXBlack.right + 0.2);
  });

  test('two sextuplets in one beat have three beams each', () => {
    expect(getRules(engraveRows({ snare: 'x'.repeat(12) + '-'.repeat(36) }), 'beam')).toHaveLength(6);
  });

  test('the buzz of a snare under a ride is beside the snare', () => {
    const { music } = engraveRows({ ride: 'x---', snare: 'z---' });
    expect(music.glyphs.find(({ name }) => name === 'buzzRoll').y).toBe(1.5);
  });
});

describe('long notes', () => {
  test.each([
    [960, 'noteheadHalf', 1],
    [1920, 'noteheadWhole', 0],
  ])('a note of %d ticks is a %s with %d stems', (tieEndTick, name, stemCount) => {
    const [system] = engravePage(buildTickScore([{ tick: 0, tieEndTick }]));
    expect([system.gradedGlyphs[0].name, getRules(system, 'stem').length]).toEqual([name, stemCount]);
  });

  test('a tie across a line break has a half on each line', () => {
    const systems = engravePage(buildTickScore([0, 480, 960, { tick: 1440, tieEndTick: 2400 }, 2400]), 24);
    expect(systems.map(({ music }) => music.ties.length)).toEqual([1, 1]);
  });

  test('a tie crosses the bar line from head to head', () => {
    const [{ music, gradedGlyphs }] = engravePage(buildTickScore([{ tick: 1440, tieEndTick: 2400 }, 2400]));
    const [{ x, width }] = music.ties;
    expect([x - gradedGlyphs[0].x < 1.2, x + width]).toEqual([true, expect.closeTo(gradedGlyphs[1].x)]);
  });
});

describe('text', () => {
  test('counts name every note and rest', () => {
    const system = engraveRows({ snare: 'xxxx----x-x-----' }, {}, { labels: 'counts' });
    expect(getTexts(system, 'label').join(' ')).toBe('1 e & a 2 3 & 4');
  });

  test('sticking gives grace notes to the other hand', () => {
    const score = buildTickScore([
      { tick: 0, hand: 'R', ornament: 'drag' },
      { tick: 480, hand: 'L' },
    ]);
    expect(getTexts(engravePage(score, 100, { labels: 'sticking' })[0], 'label')).toEqual(['L', 'L', 'R', 'L']);
  });

  test('a tempo mark shows a change but not a drift', () => {
    const tempos = [100, 101, 140].map((bpm, bar) => ({ tick: bar * 1920, bpm }));
    expect(getTexts(engravePage(buildTickScore([0, 3840], { tempos }))[0], 'heading')).toEqual(['= 100', '= 140']);
  });

  test('the tempo of a compound meter counts dotted quarters', () => {
    expect(getTexts(engraveRows({ snare: 'x' }, { meter: { numerator: 6, denominator: 8 } }), 'heading')).toEqual([
      '= 60',
    ]);
  });

  test('a section name that does not fit is shortened', () => {
    const score = buildTickScore([0]);
    score.bars[0].section = 'A very long introduction '.repeat(4);
    expect(getTexts(engravePage(score, 42)[0], 'heading')[0]).toMatch(/^A very long.*…$/);
  });
});

describe('systems', () => {
  const groove = buildPatternScore({ bpm: 90, barCount: 9, rows: { hihat: 'xxxxxxxx', snare: '-x-x' } });

  test('full systems are justified', () => {
    const rightEdges = engravePage(groove).map(({ bars }) => bars.at(-1).right);
    expect(rightEdges.slice(0, -1)).toEqual([expect.closeTo(100), expect.closeTo(100)]);
  });

  test('a short last system is not justified', () => {
    const rightEdges = engravePage(groove).map(({ bars }) => bars.at(-1).right);
    expect(rightEdges.at(-1)).toBeLessThan(50);
  });

  test('a bar of thirty-seconds is scaled to the width of a phone', () => {
    const [{ bars, frame }] = engravePage(buildPatternScore({ bpm: 60, rows: { snare: 'g'.repeat(32) } }), 42);
    expect(bars[0].right * frame.scale).toBeCloseTo(42);
  });
});

describe('arbitrary parts', () => {
  const note = fc.record({
    position: fc.integer({ min: 0, max: 8000 }),
    lane: fc.constantFrom(...LANE_IDS),
    articulation: fc.option(fc.constantFrom('pedal', 'doubleKick', 'china', 'splash', 'secondCrash'), {
      nil: undefined,
      freq: 2,
    }),
    velocity: fc.integer({ min: 1, max: 127 }),
    dynamic: fc.constantFrom(undefined, undefined, 'ghost', 'accent'),
    ornament: fc.constantFrom(undefined, undefined, undefined, 'flam', 'drag', 'roll', 'buzz'),
  });
  const meter = fc.record({
    tick: fc.constantFrom(0, 100, 720),
    numerator: fc.integer({ min: 1, max: 15 }),
    denominator: fc.constantFrom(1, 2, 4, 8, 16, 32, 64),
  });
  const scores = fc
    .record({
      notes: fc.array(note, { minLength: 1, maxLength: 80, size: 'max' }),
      meters: fc.array(meter, { maxLength: 2 }),
      ticksPerQuarter: fc.constantFrom(24, 48, 100, 480, 960),
      division: fc.constantFrom(2, 3, 4, 5, 7, 12, 16, 1000),
    })
    .map(({ notes, meters, ticksPerQuarter, division }) => {
      const getTick = (position) => Math.round((Math.round((position / 1000) * division) / division) * ticksPerQuarter);
      return buildTickScore(
        notes.map(({ position, ...rest }) => ({ ...rest, tick: getTick(position) })),
        { meters, ticksPerQuarter },
      );
    });

  test.each([
    ['every bar sums to its meter', (measured, score) => findUnbalancedBars(measured, score.ticksPerQuarter)],
    ['every note has one notehead', (measured, score) => findUnprintedNotes(measured, score.drumParts[0].notes.length)],
    ['nothing collides', (measured) => findCollisions(measured, 60)],
  ])('%s', (_, findDefects) => {
    fc.assert(
      fc.property(scores, (score) => {
        expect(findDefects(measurePart(score), score)).toEqual([]);
        expect(findDefects(measurePart(score, { hasTwoVoices: true, isChart: true }), score)).toEqual([]);
      }),
      { seed: 2, numRuns: 300 },
    );
  });
});
