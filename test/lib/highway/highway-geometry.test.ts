import { encodeNoteGrade } from '@/lib/engine/grades';
import { getHighwayGeometry } from '@/lib/highway/highway-geometry';
import { layoutHighway } from '@/lib/highway/highway-layout';
import { buildHighwayTrack } from '@/lib/highway/highway-track';
import { LANE_IDS } from '@/lib/score/lanes';
import { buildPatternScore } from '@/lib/score/pattern';

import { createScore } from '../../support/engine-simulation';

const layout = layoutHighway({
  width: 1000,
  height: 700,
  lanes: LANE_IDS,
  hasKickBar: false,
  isLeftHanded: false,
  arePadsCollapsed: false,
});
/** One note every 500 ms. */
const quarters = buildPatternScore({ bpm: 120, barCount: 8, rows: { snare: 'xxxx' } });
const SECOND_BAR = { startMs: 2000, endMs: 4000 };

function getGeometry(
  timeMs,
  { score = quarters, scrollTimeMs = timeMs, passIndex = 0, gradeCodes = {}, ...view } = {},
) {
  const { notes } = score.drumParts[0];
  return getHighwayGeometry(buildHighwayTrack(score, notes), layout, {
    position: { timeMs, scrollTimeMs, passIndex },
    grades: Uint32Array.from(notes, (_, index) => gradeCodes[index] ?? 0),
    loop: null,
    scrollSpeed: 1,
    isSightReading: false,
    ...view,
  });
}

test('the note at the playhead is on the strike line', () => {
  expect(getGeometry(1000).notes[0]).toMatchObject({ y: expect.closeTo(layout.strikeY), scale: 1, opacity: 1 });
});

test.each([
  [0.5, 9],
  [1, 5],
  [2, 3],
])('scroll speed %d shows %i quarter notes', (scrollSpeed, expected) => {
  expect(getGeometry(0, { scrollSpeed }).notes).toHaveLength(expected);
});

test('every fourth line is a bar line', () => {
  expect(getGeometry(0).lines.map((line) => line.isBarLine)).toEqual([true, false, false, false, true]);
});

test('a hit note is omitted', () => {
  expect(getGeometry(0, { gradeCodes: { 0: encodeNoteGrade('good', 0) } }).notes).toEqual(
    getGeometry(0).notes.slice(1),
  );
});

test('a missed note is marked past the strike line', () => {
  const [note] = getGeometry(300, { gradeCodes: { 0: encodeNoteGrade('miss', 0) } }).notes;
  expect(note.isMissed).toBe(true);
  expect(note.y).toBeGreaterThan(layout.strikeY);
});

test('a count-in shows only the notes from the entry point on', () => {
  const { notes } = getGeometry(4000, { scrollTimeMs: 2500 });
  expect(notes).toEqual(getGeometry(2500).notes.slice(3));
});

test('a count-in before the first bar has beat lines', () => {
  expect(getGeometry(0, { scrollTimeMs: -2000 }).lines).toHaveLength(5);
});

test('the next pass of a loop follows without a gap', () => {
  expect(getGeometry(3700, { loop: SECOND_BAR })).toEqual(getGeometry(3700));
});

test('notes after the loop are replaced by those of its start', () => {
  const score = buildPatternScore({ bpm: 120, rows: { snare: '-|x|-', kick: '-|-|x' } });
  expect(getGeometry(3000, { score, loop: SECOND_BAR }).notes).toEqual(getGeometry(1000, { score }).notes);
});

test('a note hit in this pass is shown again for the next pass', () => {
  const gradeCodes = { 4: encodeNoteGrade('perfect', 0) };
  expect(getGeometry(3700, { loop: SECOND_BAR, gradeCodes })).toEqual(getGeometry(3700, { loop: SECOND_BAR }));
});

test('a miss stays visible across the loop point', () => {
  const gradeCodes = { 7: encodeNoteGrade('miss', 0) };
  expect(getGeometry(2000, { loop: SECOND_BAR, passIndex: 1, gradeCodes }).notes[0].isMissed).toBe(true);
});

test.each([
  [1499, 1],
  [1500, 5],
])('sight-reading at %i ms shows %i notes', (timeMs, expected) => {
  expect(getGeometry(timeMs, { isSightReading: true }).notes).toHaveLength(expected);
});

test('a roll stays visible after its note has passed', () => {
  const score = createScore([{ timeMs: 0, ornament: 'roll', rollEndMs: 3000 }]);
  expect(getGeometry(2000, { score }).rolls).toMatchObject([
    { lane: 'snare', bottomY: expect.closeTo(layout.strikeY) },
  ]);
});

test('notes share a style only when they look the same', () => {
  const score = buildPatternScore({ bpm: 120, rows: { hihat: 'xogXfdxo' } });
  const { notes } = buildHighwayTrack(score, score.drumParts[0].notes);
  expect(notes.map((note) => note.styleIndex)).toEqual([0, 1, 2, 3, 4, 5, 0, 1]);
});
