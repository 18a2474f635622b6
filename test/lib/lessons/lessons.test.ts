import { buildLesson, buildLessonCover } from '@/lib/lessons/lessons';
import { engraveSystem } from '@/lib/notation/engrave-system';
import { layoutStripLine } from '@/lib/notation/layout-line';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { getStars } from '@/lib/progress/lesson-rewards';
import { LANE_IDS } from '@/lib/score/lanes';

import { createHits, playScore } from '../../support/engine-simulation';
import { findCollisions } from '../../support/find-notation-defects';
import { formatRhythm, measurePart } from '../../support/notation';
import { findUnreachableNote } from '../../support/two-thumbs';

const GOLD_RATE = 1.3;
/** The strip of a 667-point phone in landscape. */
const LANDSCAPE_STRIP_SIZE = { width: 600, height: 110 };

const lessons = COURSE_OUTLINE.map(({ id }) => buildLesson(id));

function formatBars({ bars, drumParts }) {
  return bars.map(({ startTick, numerator }, index) =>
    drumParts[0].notes
      .filter(({ bar }) => bar === index)
      .map((note) =>
        [numerator, note.tick - startTick, note.lane, note.velocity, note.ornament, note.tieEndTick].join(),
      )
      .join(' '),
  );
}

test('the course has 98 lessons with distinct titles', () => {
  expect(new Set(lessons.map(({ title }) => title)).size).toBe(98);
});

test('no two lessons consist of the same bars', () => {
  const barSets = lessons.map(({ score }) => [...new Set(formatBars(score))].sort().join('|'));
  expect(lessons.filter((_, index) => barSets.indexOf(barSets[index]) !== index).map(({ id }) => id)).toEqual([]);
});

test('the course starts at 60 BPM', () => {
  expect(lessons[0].bpm).toBe(60);
});

test('a lesson in 6/8 gives its tempo in clicks per minute', () => {
  const { bpm, score } = buildLesson('triplets-6');
  expect(score.bars[0].endMs).toBeCloseTo((2 * 60_000) / bpm);
});

test.each([
  ['5/8', 'meters-4', 5],
  ['7/8', 'meters-5', 7],
])('a lesson in %s gives its tempo in clicks per minute', (_, lessonId, clickCount) => {
  const { bpm, score } = buildLesson(lessonId);
  expect(score.bars[0].endMs).toBeCloseTo((clickCount * 60_000) / bpm);
});

test('every cover gives the tempo of its lesson', () => {
  expect(COURSE_OUTLINE.map((lesson) => buildLessonCover(lesson).bpm)).toEqual(lessons.map(({ bpm }) => bpm));
});

test('the first three units print their counts', () => {
  expect(lessons.slice(0, 24).filter(({ hasCounts }) => !hasCounts)).toEqual([]);
});

test.each(['hihat-8', 'independence-6'])('%s, whose text says so, has eight different bars', (id) => {
  expect(new Set(formatBars(buildLesson(id).score)).size).toBe(8);
});

test.each([
  ['grooves-11', 'snare', 5],
  ['grooves-12', 'tom3', 2],
  ['fills-2', 'tom1', 1],
  ['triplets-3', 'tom1', 3],
  ['meters-6', 'tom3', 3],
])('the cover of the fill lesson %s has its %s notes', (id, lane, noteCount) => {
  const { score } = buildLessonCover(buildLesson(id));
  expect(score.drumParts[0].notes.filter((note) => note.lane === lane)).toHaveLength(noteCount);
});

test.each([
  ['dots-1', '8. 16 4 8. 16 4'],
  ['dots-2', '16 8. 4 16 8. 4'],
  ['dots-3', 'r16 16 16 16 4 r16 16 16 16 4'],
  ['dots-4', '16 8 16 8 8 16 8 16 4'],
  ['dots-6', '4. 8 4 4'],
  ['dots-7', '4 8 8 ~4 4'],
  ['dots-5', '4 4 r2'],
  ['triplets-5', '3[4 4 4] 4 4'],
])('the cover of %s is written as %s', (id, expectedRhythm) => {
  expect(formatRhythm(buildLessonCover(buildLesson(id)).score)).toBe(expectedRhythm);
});

test.each([
  ['charts-1', [1, 2, 1, 2, 3, 4, 3, 4]],
  ['charts-3', [1, 2, 3, 4, 1, 2, 3, 5, 6]],
  ['charts-4', [1, 2, 3, 4, 1, 2, 3, 4, 5, 6, 7, 8, 5, 6, 7, 9, 10]],
])('%s plays its written bars in the order %j', (id, expectedNumbers) => {
  expect(buildLesson(id).score.bars.map(({ written }) => written.number)).toEqual(expectedNumbers);
});

test.each(['charts-2', 'charts-4'])('each bar repeat of %s holds the notes of the bar before it', (id) => {
  const { score } = buildLesson(id);
  const bars = formatBars(score);
  const indices = score.bars.flatMap(({ written }, index) =>
    score.drumParts[0].barRepeatDistances[written.index] ? index : [],
  );
  expect(indices).not.toHaveLength(0);
  expect(indices.map((index) => bars[index])).toEqual(indices.map((index) => bars[index - 1]));
});

test.each(['fills-1', 'fills-2', 'fills-3', 'fills-4', 'fills-5', 'fills-6'])(
  '%s is perfect when every grace and roll stroke is played',
  (id) => {
    const { score, notation } = buildLesson(id);
    const listRollOffsetsMs = ({ timeMs, rollEndMs }) =>
      [1, 2, 3, 4, 5, 6, 7].map((step) => (step * (rollEndMs - timeMs)) / 8);
    const extraHits = notation.flatMap(
      (note) =>
        ({ flam: [-25], drag: [-90, -45], roll: listRollOffsetsMs(note) })[note.ornament]?.map((offsetMs) => ({
          lane: note.lane,
          timeMs: note.timeMs + offsetMs,
        })) ?? [],
    );
    // The simulation starts without a count-in, at the first note.
    const hits = [...createHits(score), ...extraHits.filter(({ timeMs }) => timeMs > 0)];
    hits.sort((first, second) => first.timeMs - second.timeMs);
    expect(playScore(score, hits, { settings: { countsStraysAsMisses: true } }).accuracy).toBe(1);
  },
);

test.each([
  ['Read a whole line', ['hihat']],
  ['Read it yourself', ['hihat', 'snare', 'kick']],
])('"%s" is not passed by playing every eighth on %j', (title, lanes) => {
  const { score, bpm } = lessons.find((lesson) => lesson.title === title);
  const eighthTimesMs = Array.from({ length: score.bars.length * 8 }, (_, index) => (index * 30_000) / bpm);
  const hits = eighthTimesMs.flatMap((timeMs) => lanes.map((lane) => ({ lane, timeMs })));
  const { accuracy } = playScore(score, hits, { settings: { countsStraysAsMisses: true } });
  expect(getStars(accuracy)).toBe(0);
});

test.each(LANE_IDS)('the first lesson with %s notes shows its symbol', (lane) => {
  const lesson = lessons.find(({ notation }) => notation.some((note) => note.lane === lane));
  expect(lesson.newSymbols).toContainEqual(expect.objectContaining({ lane }));
});

test.each(lessons.slice(24))('$id has bass and chord backing', ({ score }) => {
  expect(score.backingTracks.map(({ notes }) => notes.length >= score.bars.length)).toEqual([true, true]);
});

describe.each(lessons)('$id', ({ notation, text, score, hasCounts, isChart }) => {
  test('has at least 24 notes', () => {
    expect(notation.length).toBeGreaterThanOrEqual(24);
  });

  test('has two or three sentences', () => {
    expect([2, 3]).toContain(text.match(/[.!?](\s|$)/g).length);
  });

  test('is playable with two thumbs at the gold tempo', () => {
    expect(findUnreachableNote(notation, GOLD_RATE)).toBeUndefined();
  });

  test('is engraved without collisions', () => {
    expect(findCollisions(measurePart(score, { labels: hasCounts ? 'counts' : undefined }), 100)).toEqual([]);
  });

  test('shows any two adjacent bars at once on a phone in landscape', () => {
    const measured = measurePart(score, { labels: hasCounts ? 'counts' : undefined, isChart, hasPageMarks: false });
    const { frame, staffSpace } = layoutStripLine(measured, LANDSCAPE_STRIP_SIZE, 2);
    // A chart has bounds for each playing of a printed bar.
    const bars = [...new Map(engraveSystem(measured, frame).bars.map((bar) => [bar.right, bar])).values()];
    const widths = bars.slice(1).map(({ right }, index) => bars[0].musicLeft + right - bars[index].musicLeft);
    expect(Math.round(Math.max(...widths) * staffSpace)).toBeLessThanOrEqual(LANDSCAPE_STRIP_SIZE.width);
  });

  test('earns three stars when played on time', () => {
    expect(getStars(playScore(score, createHits(score), { frameMs: 100 }).accuracy)).toBe(3);
  });
});
