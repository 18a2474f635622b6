import * as fc from 'fast-check';

import { getPrintedGraceCount } from '@/lib/notation/noteheads';
import { buildPatternScore } from '@/lib/score/pattern';

import { buildTickScore, formatRhythm, measurePart } from '../../support/notation';

function formatPattern(snare: string, numerator = 4, denominator = 4, bpm = 100) {
  return formatRhythm(buildPatternScore({ bpm, rows: { snare }, meter: { numerator, denominator } }));
}

function getChords(score) {
  return measurePart(score)
    .playedBars.flatMap(({ voices }) => voices[0].events.map(({ noteheads }) => noteheads))
    .filter((noteheads) => noteheads.length > 0);
}

describe('exact rhythms', () => {
  test.each([
    ['x---', '4'],
    ['x-x-', '8 8'],
    ['x--x', '8. 16'],
    ['xx-x', '16 8 16'],
    ['-x--', 'r16 8.'],
    ['---x', 'r8. 16'],
    ['x-x', '3[8 r8 8]'],
    ['xxxx--', '3[16 16 16] 8'],
    ['xxxxx', '5[16 16 16 16 16]'],
    ['xxxxxx', '6[16 16 16 16 16 16]'],
    ['xxxxxxx', '7[16 16 16 16 16 16 16]'],
    ['xxx-x-x-', '32 32 16 16 16'],
  ])('the beat %s is written as %s at any tempo', (pattern, expected) => {
    expect([30, 100, 240].map((bpm) => formatPattern(pattern, 1, 4, bpm))).toEqual([expected, expected, expected]);
  });

  test('three notes over two beats are a quarter-note triplet', () => {
    expect(formatPattern('xxxxxx')).toBe('3[4 4 4] 3[4 4 4]');
  });

  test('6/8 is written in dotted beats', () => {
    expect(formatPattern('x-x---|x--xxx', 6, 8)).toBe('4 8 r4. | 4. 8 8 8');
  });

  test('an empty bar is a whole rest in any meter', () => {
    expect(formatPattern('---|xxx', 3)).toBe('r1 | 4 4 4');
  });

  test('a half rest never hides the middle of the bar', () => {
    expect(formatPattern('xx--|x--x')).toBe('4 4 r2 | 4 r4 r4 4');
  });

  test('the beats of a pickup bar are counted back from the bar line', () => {
    const meters = [{ tick: 720, numerator: 4, denominator: 4 }];
    expect(formatRhythm(buildTickScore([0, 240, 720], { meters }))).toBe('8 4 | 4 r4 r2');
  });

  test('a triplet on beat 4 stays in its bar at 48 ticks per quarter', () => {
    const notes = [
      { tick: 144, lane: 'kick' },
      { tick: 144, lane: 'hihat', articulation: 'pedal' },
      { tick: 144, lane: 'tom3' },
      { tick: 176, lane: 'tom3' },
      { tick: 192, lane: 'kick' },
      { tick: 192, lane: 'tom3' },
    ];
    expect(formatRhythm(buildTickScore(notes, { ticksPerQuarter: 48 }))).toBe('r2 r4 3[8 r8 8] | 4 r4 r2');
  });

  test('a swung note is written at its straight tick', () => {
    expect(formatRhythm(buildTickScore([0, { tick: 240, timeMs: 400 }]))).toBe('8 8 r4 r2');
  });

  test('simultaneous notes of one drum share a notehead without a flam', () => {
    const [[notehead]] = getChords(buildTickScore([0, 0]));
    expect([notehead.noteIndices, getPrintedGraceCount(notehead)]).toEqual([[0, 1], 0]);
  });

  test('a long roll continues through the beats that it covers', () => {
    expect(formatRhythm(buildTickScore([{ tick: 0, ornament: 'roll', rollEndMs: 1800, rollStrokeMs: 75 }]))).toBe(
      '4 ~4 ~4 r4',
    );
  });
});

describe('sustained notes', () => {
  test.each([
    [0, 720, '4. 8 r2'],
    [0, 960, '2 4 r4'],
    [0, 1440, '2. 4'],
    [480, 1440, 'r4 4 ~4 4'],
    [720, 1200, 'r4 r8 8 ~8 8 r4'],
    [1680, 2400, 'r2 r4 r8 8 | ~4 4 r2'],
  ])('a note from tick %d to the next at %d is written in %s', (tick, tieEndTick, expected) => {
    expect(formatRhythm(buildTickScore([{ tick, tieEndTick }, tieEndTick]))).toBe(expected);
  });
});

describe('played rhythms', () => {
  test('errors of up to 25 ms do not change a rhythm of sixteenths', () => {
    const ticks = [480, 720, 840, 960, 1320, 1440, 1560, 1680, 1800];
    const errors = fc.array(
      fc.integer({ min: 1, max: 19 }).chain((size) => fc.constantFrom(size, -size)),
      { minLength: 9, maxLength: 9 },
    );
    fc.assert(
      fc.property(errors, (errorTicks) => {
        const score = buildTickScore(ticks.map((tick, index) => tick + errorTicks[index]));
        expect(formatRhythm(score)).toBe('r4 8 16 16 8. 16 16 16 16 16');
      }),
      { seed: 1 },
    );
  });

  test('an uneven shuffle is written in eighths under a swing mark', () => {
    const score = buildTickScore([3, 315, 487, 806, 955, 1312, 1445, 1755]);
    expect(formatRhythm(score)).toBe('8 8 8 8 8 8 8 8');
    expect(measurePart(score).printedBars[0].opening.swingText).toBe('Swing 8ths');
  });

  test('a beat that is swung harder than the others is not dotted', () => {
    expect(formatRhythm(buildTickScore([3, 315, 487, 806, 955, 1345, 1445, 1755]))).toBe('8 8 8 8 8 8 8 8');
  });

  test('a full triplet among swung eighths stays a triplet', () => {
    expect(formatRhythm(buildTickScore([3, 315, 487, 806, 955, 1123, 1283, 1445, 1755]))).toBe('8 8 8 8 3[8 8 8] 8 8');
  });

  test('swung sixteenths are written straight under a swing mark', () => {
    const score = buildTickScore([3, 165, 243, 405, 484, 635, 715, 885]);
    expect(formatRhythm(score)).toBe('16 16 16 16 16 16 16 16 r2');
    expect(measurePart(score).printedBars[0].opening.swingText).toBe('Swing 16ths');
  });

  test('a note just before the bar line belongs to the next bar', () => {
    expect(formatRhythm(buildTickScore([5, 967, 1897, 2875]))).toBe('4 r4 4 r4 | 4 r4 4 r4');
  });

  test('drums struck almost together form one chord', () => {
    expect(getChords(buildTickScore([473, { tick: 494, lane: 'kick' }]))).toHaveLength(1);
  });

  test.each([
    ['flam', [455], 1],
    ['drag', [425, 455], 2],
  ])('soft strokes just before a loud one become a %s', (_, graceTicks, graceCount) => {
    const chords = getChords(buildTickScore([...graceTicks.map((tick) => ({ tick, velocity: 50 })), 483]));
    expect(chords.map(([notehead]) => getPrintedGraceCount(notehead))).toEqual([graceCount]);
  });

  test('a double trigger of the kick is not a flam', () => {
    const chords = getChords(buildTickScore([483, 507].map((tick) => ({ tick, lane: 'kick' }))));
    expect(chords.map(([notehead]) => getPrintedGraceCount(notehead))).toEqual([0]);
  });
});
