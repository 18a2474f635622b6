import { findBarAtPoint, layoutSheet } from '@/lib/notation/layout-sheet';
import { findBarAtTime } from '@/lib/notation/playhead';
import { buildPatternScore } from '@/lib/score/pattern';

import { parseTab } from '../../support/guitar-pro/parse-tab';
import { createRockTab } from '../../support/guitar-pro/tab';
import { buildTickScore, engravePage, getTexts, measurePart } from '../../support/notation';

const BAR_TICKS = 1920;
/** At the default 100 BPM. */
const BAR_MS = 2400;

function buildGroove(barCount: number, hihat = 'xxxxxxxx') {
  return buildPatternScore({ bpm: 100, barCount, rows: { hihat } });
}

function getLineLengths(score, pageWidth: number) {
  return engravePage(score, pageWidth).map(({ bars }) => bars.length);
}

describe('multi-bar rests', () => {
  const score = buildTickScore([20 * BAR_TICKS]);
  const [system] = engravePage(score);

  test('twenty silent bars are one rest', () => {
    expect(system.restCounts).toMatchObject([{ barCount: 20 }]);
  });

  test('the bar after the rest keeps its number', () => {
    expect(getTexts(system, 'barNumber')).toEqual(['1', '21']);
  });

  test('the rest counts down', () => {
    const counts = [0, 1, 19].map((barIndex) => findBarAtTime(system.bars, barIndex * BAR_MS, 21).remainingCount);
    expect(counts).toEqual([20, 19, 1]);
  });

  test('a point at the end of the rest is its last bar', () => {
    const layout = layoutSheet(measurePart(score), 1106, 600, 1);
    expect(findBarAtPoint(layout, { x: system.bars[19].right - 0.5, y: 5 }).barIndex).toBe(19);
  });

  test('one silent bar is a whole rest', () => {
    expect(engravePage(buildTickScore([BAR_TICKS]))[0].restCounts).toEqual([]);
  });

  test('a section divides the rest', () => {
    const bars = score.bars.map((bar, index) => (index === 8 ? { ...bar, section: 'Verse' } : bar));
    expect(engravePage({ ...score, bars })[0].restCounts).toMatchObject([{ barCount: 8 }, { barCount: 12 }]);
  });

  test('a meter change divides the rest', () => {
    const meters = [{ tick: 2 * BAR_TICKS, numerator: 2, denominator: 4 }];
    const [divided] = engravePage(buildTickScore([4 * BAR_TICKS], { meters }));
    expect(divided.restCounts).toMatchObject([{ barCount: 2 }, { barCount: 4 }]);
  });
});

describe('line breaks', () => {
  test.each([
    [46, [2, 2, 2, 2]],
    [72, [2, 2, 2, 2]],
    [90, [4, 4]],
    [170, [8]],
  ])('eight bars on a page %d spaces wide are set as %j', (pageWidth, expected) => {
    expect(getLineLengths(buildGroove(8), pageWidth)).toEqual(expected);
  });

  test('a section starts a line and its own phrases', () => {
    const score = buildGroove(11);
    score.bars[3].section = 'Verse';
    expect(getLineLengths(score, 90)).toEqual([3, 4, 4]);
  });

  test('a dense bar does not shift the phrases after it', () => {
    const score = buildGroove(8, ['x'.repeat(32), ...Array(7).fill('xxxxxxxx')].join('|'));
    expect(getLineLengths(score, 90)).toEqual([2, 2, 4]);
  });

  test('a pickup bar is added to the first phrase', () => {
    const ticks = Array.from({ length: 66 }, (_, index) => index * 240);
    const meters = [{ tick: 480, numerator: 4, denominator: 4 }];
    expect(getLineLengths(buildTickScore(ticks, { meters }), 100)).toEqual([5, 4]);
  });
});

describe("the file's marks", () => {
  test('a double bar line is kept', () => {
    const { printedBars } = measurePart(parseTab(createRockTab({ marks: [{ endsWithDoubleBar: true }, {}, {}, {}] })));
    expect(printedBars.map(({ closing }) => closing.barLine)).toEqual(['double', 'single', 'single', 'final']);
  });

  test('swing is marked where it starts and ends', () => {
    const marks = [{}, { tripletFeel: 'Triplet8th' }, { tripletFeel: 'Triplet8th' }, {}];
    const { printedBars } = measurePart(parseTab(createRockTab({ marks })));
    expect(printedBars.map(({ opening }) => opening.swingText)).toEqual(['', 'Swing 8ths', '', 'Straight']);
  });
});
