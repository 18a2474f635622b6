import { encodeNoteGrade } from '@/lib/engine/grades';
import { engraveSystem } from '@/lib/notation/engrave-system';
import { findBarAtPoint, layoutSheet } from '@/lib/notation/layout-sheet';
import { NOTEHEAD_WIDTH } from '@/lib/notation/metrics';
import {
  findBarAtTime,
  getGlyphNoteIndices,
  getPlayheadX,
  getRepeatedStrokes,
  getStrokeGrade,
} from '@/lib/notation/playhead';
import { getFollowScrollY } from '@/lib/notation/sheet-scroll';
import { buildPatternScore } from '@/lib/score/pattern';

import { findCollisions } from '../../support/find-notation-defects';
import { parseTab } from '../../support/guitar-pro/parse-tab';
import { createBeat, KICK } from '../../support/guitar-pro/tab';
import { engravePage, getTexts, measurePart } from '../../support/notation';

const BAR_MS = 2000;
const CHART = { isChart: true };
const KICK_BAR = { beats: [createBeat(1, [KICK])] };

/** Each bar has one kick, so the index of a note is that of its played bar. */
function buildForm(marks, bars = marks.map(() => KICK_BAR)) {
  return parseTab({ bpm: 120, marks, tracks: [{ bars }] });
}

/** Played as bars 1, 2, 1, 3, 4. */
const ENDINGS = buildForm([{ isRepeatStart: true }, { endings: [1], passCount: 2 }, { endings: [2] }, {}]);

describe('written out', () => {
  test("bars have the file's numbers, and a repeated bar its pass", () => {
    expect(getTexts(engravePage(ENDINGS)[0], 'barNumber')).toEqual(['1', '2', '1', '2nd', '3', '4']);
  });

  test('there are no repeat signs', () => {
    expect(engravePage(ENDINGS)[0].staff.glyphs.map(({ name }) => name)).not.toContain('repeatDot');
  });
});

describe('chart', () => {
  const [system] = engravePage(ENDINGS, 100, CHART);

  test('each bar is printed once', () => {
    expect(getTexts(system, 'barNumber')).toEqual(['1', '2', '3', '4']);
  });

  test('a repeat has a sign at each end', () => {
    expect(system.staff.glyphs.filter(({ name }) => name === 'repeatDot')).toHaveLength(4);
  });

  test('endings are numbered', () => {
    expect(getTexts(system, 'heading')).toEqual(['= 120', '1.', '2.']);
  });

  test('the playhead takes the repeat and skips the first ending', () => {
    const noteXs = system.gradedGlyphs.map(({ x }) => expect.closeTo(x + NOTEHEAD_WIDTH / 2));
    const playheadXs = [0, 1, 2, 3, 4].map((barIndex) => getPlayheadX(system.anchors, barIndex * BAR_MS));
    expect(playheadXs).toEqual([0, 1, 0, 2, 3].map((printedIndex) => noteXs[printedIndex]));
  });

  test('the playhead moves forwards until it jumps back', () => {
    expect(getPlayheadX(system.anchors, 2 * BAR_MS - 1)).toBeGreaterThan(getPlayheadX(system.anchors, BAR_MS));
  });

  test('a notehead shows the grade of the current pass', () => {
    const [glyph] = system.gradedGlyphs;
    expect([0, 2 * BAR_MS].map((timeMs) => getGlyphNoteIndices(glyph, timeMs))).toEqual([[0], [2]]);
  });

  test('the bar at the playhead shows its pass', () => {
    expect(findBarAtTime(system.bars, 2 * BAR_MS, 5).passText.text).toBe('2nd');
  });

  test.each([
    [0, 0],
    [3, 2],
  ])('near played bar %d, a point in the repeated bar is played bar %d', (nearBarIndex, expected) => {
    const layout = layoutSheet(measurePart(ENDINGS, CHART), 1100, 600, 1);
    expect(findBarAtPoint(layout, { x: 8, y: 5 }, nearBarIndex).barIndex).toBe(expected);
  });

  test('a repeat of more than two passes shows its count', () => {
    const [repeated] = engravePage(buildForm([{ isRepeatStart: true, passCount: 4 }]), 100, CHART);
    expect(getTexts(repeated, 'heading')).toContain('4×');
  });

  describe('with a D.S. al Coda', () => {
    const directions = ['Segno', 'DaCoda', 'DaSegnoAlCoda', 'Coda'];
    const score = buildForm(directions.map((direction) => ({ directions: [direction] })));
    const systems = engravePage(score, 100, CHART);

    test('the jumps are named', () => {
      expect(getTexts(systems[0], 'heading')).toEqual(['= 120', 'To Coda', 'D.S. al Coda']);
    });

    test('the coda starts a line with its sign', () => {
      expect(systems[1].staff.glyphs.map(({ name }) => name)).toContain('coda');
    });

    test('nothing collides on a phone', () => {
      expect(findCollisions(measurePart(score, CHART), 42)).toEqual([]);
    });
  });

  test.each(['page', 'scroll'])('%s mode returns to the first line of a long repeat', (mode) => {
    const score = buildForm([{ isRepeatStart: true }, ...Array(14).fill({}), { passCount: 2 }]);
    const layout = layoutSheet(measurePart(score, CHART), 360, 200, 1);
    const viewport = { ...layout, height: 30, loop: null };
    const endScrollY = getFollowScrollY(viewport, mode, 16 * BAR_MS - 1, 0);
    expect([endScrollY > 0, getFollowScrollY(viewport, mode, 16 * BAR_MS, endScrollY)]).toEqual([true, 0]);
  });
});

describe('bar-repeat marks', () => {
  const getContents = (score, options = CHART) => measurePart(score, options).printedBars.map(({ content }) => content);
  const marked = buildForm([], [KICK_BAR, { beats: [], simileMark: 'Simple' }, KICK_BAR]);

  test("a chart has the file's marks and no others", () => {
    expect(getContents(marked)).toEqual(['notes', 'barRepeat', 'notes']);
  });

  test('a marked bar is written out by default', () => {
    expect(getContents(marked, {})).toEqual(['notes', 'notes', 'notes']);
  });

  test('a two-bar mark is one symbol', () => {
    const pair = ['FirstOfDouble', 'SecondOfDouble'].map((simileMark) => ({ beats: [], simileMark }));
    const measured = measurePart(buildForm([], [KICK_BAR, KICK_BAR, ...pair]), CHART);
    const [frame] = layoutSheet(measured, 1100, 600, 1).systems;
    expect(engraveSystem(measured, frame).music.glyphs.filter(({ name }) => name === 'repeat2Bars')).toHaveLength(1);
  });

  test('a source without a form gets a mark for each unchanged bar, except at the start of a phrase', () => {
    const score = buildPatternScore({ bpm: 90, rows: { snare: '-x-x|-x-x|-x-x|xxxx|xxxx|xxxx' } });
    expect(getContents(score)).toEqual(['notes', 'barRepeat', 'barRepeat', 'notes', 'notes', 'barRepeat']);
  });

  test('each chord of a marked bar is one stroke inside that bar', () => {
    const score = buildPatternScore({ bpm: 90, rows: { hihat: 'xx|xx', kick: 'x-|x-' } });
    const [{ barRepeats, bars }] = engravePage(score, 100, { ...CHART, hasTwoVoices: true });
    const strokes = getRepeatedStrokes(barRepeats[0], 0).filter(({ x }) => x > bars[1].left && x < bars[1].right);
    expect(strokes.map(({ noteIndices }) => [...noteIndices].sort())).toEqual([[3, 4], [5]]);
  });

  test('a mark inside a repeat shows the grades of the current pass', () => {
    const score = buildForm(
      [{ isRepeatStart: true }, { passCount: 2 }],
      [KICK_BAR, { beats: [], simileMark: 'Simple' }],
    );
    const [playings] = engravePage(score, 100, CHART)[0].barRepeats;
    expect([0, 2 * BAR_MS].map((timeMs) => getRepeatedStrokes(playings, timeMs)[0].noteIndices)).toEqual([[1], [3]]);
  });

  test.each([
    [[null, null], null],
    [['perfect', null], 'perfect'],
    [['good', 'perfect'], 'good'],
    [['perfect', 'miss'], 'miss'],
  ])('a stroke with the grades %j is %s', (noteGrades, expectedGrade) => {
    const grades = Uint32Array.from(noteGrades, (grade) => (grade ? encodeNoteGrade(grade, 0) : 0));
    expect(getStrokeGrade(grades, { x: 0, noteIndices: [0, 1] }, 0)).toBe(expectedGrade);
  });
});
