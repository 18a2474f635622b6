import { encodeNoteGrade } from '@/lib/engine/grades';
import { layoutPreviewLine, layoutStripLine } from '@/lib/notation/layout-line';
import { getSystemVisits, layoutNotation } from '@/lib/notation/layout-notation';
import { layoutFittedSheet } from '@/lib/notation/layout-sheet';
import { NOTEHEAD_WIDTH } from '@/lib/notation/metrics';
import { getNoteheadGrade, getPlayheadX, getRevealedWidth, getStripScrollX } from '@/lib/notation/playhead';
import { findLinePreview, getFollowScrollY } from '@/lib/notation/sheet-scroll';
import { buildPatternScore } from '@/lib/score/pattern';

import { buildTickScore, engravePage, measurePart } from '../../support/notation';

function buildGroove(barCount: number) {
  return buildPatternScore({ bpm: 120, barCount, rows: { hihat: 'xxxxxxxx' } });
}

describe('playhead', () => {
  test('it is on a swung note when that note sounds', () => {
    const [{ anchors, gradedGlyphs }] = engravePage(buildTickScore([0, { tick: 240, timeMs: 400 }]));
    expect(getPlayheadX(anchors, 400)).toBeCloseTo(gradedGlyphs[1].x + NOTEHEAD_WIDTH / 2);
  });

  test('sight-reading shows a bar from one beat before its downbeat', () => {
    const [{ bars }] = engravePage(buildGroove(4));
    expect([1499, 1500].map((timeMs) => getRevealedWidth(bars, timeMs))).toEqual([bars[0].right, bars[1].right]);
  });

  test('a notehead takes the best grade of its notes', () => {
    const grades = Uint32Array.from([encodeNoteGrade('good', 0), encodeNoteGrade('miss', 0), 0]);
    expect(getNoteheadGrade(grades, [0, 1, 2], 0)).toBe('good');
  });
});

describe('a fitted page of 700 points', () => {
  function layoutGroove(barCount: number) {
    return layoutFittedSheet(measurePart(buildGroove(barCount)), { width: 1180, height: 530, pageHeight: 700 }, 1);
  }

  test('is more than half full with six bars, which all fit', () => {
    const { systems, staffSpace } = layoutGroove(6);
    const contentHeight = systems.at(-1).bottom * staffSpace;
    expect([contentHeight > 350, contentHeight <= 700]).toEqual([true, true]);
  });

  test('keeps the least zoom for a long piece', () => {
    expect(layoutGroove(60).staffSpace).toBe(10.5);
  });
});

describe('following', () => {
  const measured = measurePart(buildGroove(40));
  const systems = layoutNotation(measured, 100);
  const visits = getSystemVisits(measured, systems);
  const viewport = { systems, visits, height: 45, loop: null };

  test.each(['page', 'scroll'])('%s mode always shows the current line and the next', (mode) => {
    let scrollY = 0;
    systems.slice(0, -1).forEach((system, index) => {
      for (const timeMs of [visits[index].startMs, visits[index].endMs - 1]) {
        scrollY = getFollowScrollY(viewport, mode, timeMs, scrollY);
        expect(scrollY).toBeLessThanOrEqual(system.top);
        expect(scrollY + viewport.height).toBeGreaterThanOrEqual(systems[index + 1].bottom);
      }
    });
  });

  test('a page stays still until its last full line begins', () => {
    const positions = [0, 1, 2].map((index) => getFollowScrollY(viewport, 'page', visits[index].startMs, 0));
    expect(positions).toEqual([0, 0, systems[2].top]);
  });

  test('a visible loop does not scroll', () => {
    const looped = { ...viewport, loop: { startBar: 2, endBar: 10 } };
    expect(getFollowScrollY(looped, 'scroll', visits[2].startMs, 0)).toBe(0);
  });

  describe('a loop that is taller than the view', () => {
    const looped = { ...viewport, loop: { startBar: visits[1].startBar, endBar: 40 } };
    const lastIndex = visits.length - 1;

    test('previews its first line below its last', () => {
      expect(findLinePreview(looped, lastIndex)).toEqual({ frame: systems[1], top: systems[lastIndex].bottom });
    });

    test('has no preview before its last line', () => {
      expect(findLinePreview(looped, lastIndex - 1)).toBeNull();
    });

    test.each(['page', 'scroll'])('shows its last line and the whole preview in %s mode', (mode) => {
      const scrollY = getFollowScrollY(looped, mode, visits[lastIndex].startMs, 0);
      const previewBottom = systems[lastIndex].bottom + systems[1].bottom - systems[1].top;
      expect(scrollY).toBeLessThanOrEqual(systems[lastIndex].top);
      expect(scrollY + looped.height).toBeCloseTo(previewBottom);
    });
  });
});

describe('single lines', () => {
  const strip = measurePart(buildGroove(2), { hasPageMarks: false, labels: 'counts' });
  const viewport = { musicLeft: 5, viewWidth: 40, lineWidth: 100, isLooping: false };

  test('two bars fill a tablet strip', () => {
    const { frame, staffSpace } = layoutStripLine(strip, { width: 1080, height: 200 });
    expect(frame.width * staffSpace).toBeCloseTo(1080);
  });

  test('two bars overflow a phone strip instead of shrinking', () => {
    const { frame, staffSpace } = layoutStripLine(strip, { width: 320, height: 130 });
    expect(frame.width * staffSpace).toBeGreaterThan(320);
  });

  test('a strip stops scrolling at the end of the piece', () => {
    expect(getStripScrollX(viewport, 99, 0)).toBe(60);
  });

  test('a looping strip scrolls past the end', () => {
    expect(getStripScrollX({ ...viewport, isLooping: true }, 99, 0)).toBeGreaterThan(60);
  });

  test('single symbols share one staff size', () => {
    const options = { hasClef: false, hasMeter: false, hasRests: false, hasPageMarks: false };
    const staffSpaces = [{ kick: 'x' }, { hihat: 'o' }, { snare: 'd' }].map((rows) => {
      const measured = measurePart(buildPatternScore({ bpm: 60, rows }), options);
      return layoutPreviewLine(measured, { width: 64, height: 72 }).staffSpace;
    });
    expect(new Set(staffSpaces).size).toBe(1);
  });
});
