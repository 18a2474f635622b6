import { groupChords } from '@/lib/engine/chords';
import { buildLesson } from '@/lib/lessons/lessons';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { getStars } from '@/lib/progress/lesson-rewards';
import { LANE_IDS } from '@/lib/score/lanes';

import { createHits, playScore } from '../../support/engine-simulation';

const lessons = COURSE_OUTLINE.map(({ id }) => buildLesson(id));

test('the course has 40 lessons with distinct titles', () => {
  expect(new Set(lessons.map(({ title }) => title)).size).toBe(40);
});

test('the course starts at 60 BPM', () => {
  expect(lessons[0].bpm).toBe(60);
});

test('only the last unit hides the counts', () => {
  expect(new Set(lessons.filter(({ hasCounts }) => !hasCounts).map(({ unit }) => unit))).toEqual(new Set(['grooves']));
});

test.each(LANE_IDS)('the first lesson with %s notes shows its symbol', (lane) => {
  const lesson = lessons.find(({ notation }) => notation.some((note) => note.lane === lane));
  expect(lesson.newSymbols).toContainEqual(expect.objectContaining({ lane }));
});

test.each(lessons.filter(({ unit }) => unit === 'grooves'))('$id has bass and chord backing', ({ score }) => {
  expect(score.backingTracks.map(({ notes }) => notes.length >= score.bars.length)).toEqual([true, true]);
});

describe.each(lessons)('$id', ({ notation, text, score }) => {
  test('has at least 24 notes', () => {
    expect(notation.length).toBeGreaterThanOrEqual(24);
  });

  test('has two or three sentences', () => {
    expect([2, 3]).toContain(text.match(/[.!?](\s|$)/g).length);
  });

  test('needs at most two thumbs', () => {
    expect(Math.max(...groupChords(notation).map(({ noteIndices }) => noteIndices.length))).toBeLessThanOrEqual(2);
  });

  test('earns three stars when played on time', () => {
    expect(getStars(playScore(score, createHits(score), { frameMs: 50 }).accuracy)).toBe(3);
  });
});
