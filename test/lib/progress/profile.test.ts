import * as fc from 'fast-check';

import { getAccuracy } from '@/lib/engine/run-result';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { getLevel, getStars } from '@/lib/progress/lesson-rewards';
import { addLessonScore, countStars, getLessonAccess, getNextLessonId, INITIAL_PROFILE } from '@/lib/progress/profile';

const DATE = new Date('2027-01-10T10:00:00Z');

function passLessons(lessonCount: number) {
  return COURSE_OUTLINE.slice(0, lessonCount).reduce(
    (profile, { id }) => addLessonScore(profile, id, 0.6, DATE),
    INITIAL_PROFILE,
  );
}

test('the outline starts with the 40 lessons from hihat-1 to grooves-16', () => {
  expect([COURSE_OUTLINE[0].id, COURSE_OUTLINE[39].id]).toEqual(['hihat-1', 'grooves-16']);
});

test.each([
  [0.599, 0],
  [0.6, 1],
  [0.799, 1],
  [0.8, 2],
  [0.949, 2],
  [0.95, 3],
  [1, 3],
])('getStars(%d) is %d', (accuracy, expectedStars) => {
  expect(getStars(accuracy)).toBe(expectedStars);
});

test('an accuracy computed as exactly 95 % earns three stars', () => {
  expect(getStars(getAccuracy({ perfect: 27, good: 3, miss: 0 }))).toBe(3);
});

test.each([
  [0, 1],
  [90, 1],
  [100, 2],
  [1200, 13],
])('getLevel(%d) is %d', (xp, expectedLevel) => {
  expect(getLevel(xp)).toBe(expectedLevel);
});

test('XP is 10 per best star after any sequence of results', () => {
  const results = fc.array(fc.tuple(fc.constantFrom('hihat-1', 'hihat-2', 'kick-3'), fc.nat(100)));
  const property = fc.property(results, (scores) => {
    const profile = scores.reduce(
      (current, [id, percent]) => addLessonScore(current, id, percent / 100, DATE),
      INITIAL_PROFILE,
    );
    expect(profile.xp).toBe(10 * countStars(profile));
  });
  fc.assert(property, { seed: 1 });
});

test('completedAt keeps the date of the first pass', () => {
  const profile = addLessonScore(passLessons(1), 'hihat-1', 1, new Date('2027-02-01T10:00:00Z'));
  expect(profile.lessons['hihat-1'].completedAt).toBe(DATE.toISOString());
});

test('a new profile has only the first lesson unlocked', () => {
  const unlockedLessons = COURSE_OUTLINE.filter(({ id }) => getLessonAccess(INITIAL_PROFILE, id) === 'unlocked');
  expect(unlockedLessons.map(({ id }) => id)).toEqual(['hihat-1']);
});

test('a result without a star unlocks nothing', () => {
  expect(getLessonAccess(addLessonScore(INITIAL_PROFILE, 'hihat-1', 0.59, DATE), 'hihat-2')).toBe('locked');
});

test('the last lesson of a unit unlocks the next unit', () => {
  expect(getLessonAccess(passLessons(8), 'snare-1')).toBe('unlocked');
});

test('an unknown lesson id is locked', () => {
  expect(getLessonAccess(passLessons(40), 'hihat-9')).toBe('locked');
});

test.each([
  [0, 'hihat-1'],
  [24, 'grooves-1'],
  [40, 'dynamics-1'],
  [98, null],
])('getNextLessonId after %d passed lessons is %s', (lessonCount, expectedId) => {
  expect(getNextLessonId(passLessons(lessonCount))).toBe(expectedId);
});
