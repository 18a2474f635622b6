import { describeDrillResult } from '@/lib/drills/describe-drill-result';
import { describeLessonResult } from '@/lib/lessons/describe-lesson-result';
import { buildLesson } from '@/lib/lessons/lessons';
import { applyRun, getNextRunNumber } from '@/lib/progress/apply-run';
import { getDueDrillLevel, getLessonAccess, getMedalCount, getNextLessonId } from '@/lib/progress/profile';
import { getRunOutcome } from '@/lib/progress/run-outcome';
import { createRunRecord } from '@/lib/progress/run-record';

import { createDrillActivity, createLessonActivity } from '../../support/activities';
import { createRunResult, INITIAL_PROGRESS } from '../../support/progress-state';

const now = new Date('2027-01-10T12:00');

/** Each run is an activity, its accuracy in percent and result overrides. Returns the state and the last outcome. */
function applyRuns(...runs) {
  let state = INITIAL_PROGRESS;
  let outcome;
  for (const [activity, percent, overrides] of runs) {
    const result = createRunResult({ perfect: percent, miss: 100 - percent, ...overrides });
    const run = createRunRecord(activity, result, { now, runNumber: getNextRunNumber(state) });
    const previousState = state;
    state = applyRun(state, run);
    outcome = getRunOutcome(run, previousState, state);
  }
  return { ...state, state, outcome };
}

const createLessonRun = (id, percent, minRate = 1) => [createLessonActivity(id), percent, { minRate }];
const createDrillRuns = (level, ...percents) => percents.map((percent) => [createDrillActivity(level), percent]);

describe('medals', () => {
  test.each([
    [79, 1, 0],
    [80, 1, 1],
    [79, 1.15, 0],
    [80, 1.15, 2],
    [80, 1.3, 3],
    [100, 0.95, 0],
  ])('%d percent at rate %d gives a passed lesson %d medals', (percent, rate, expectedCount) => {
    const { profile } = applyRuns(createLessonRun('hihat-1', 60), createLessonRun('hihat-1', percent, rate));
    expect(getMedalCount(profile, 'hihat-1')).toBe(expectedCount);
  });

  test('a perfect gold run changes no star, XP or best', () => {
    const { profile } = applyRuns(createLessonRun('hihat-1', 60), createLessonRun('hihat-1', 100, 1.3));
    expect(profile).toMatchObject({ xp: 10, lessons: { 'hihat-1': { stars: 1, bestAccuracy: 0.6 } } });
  });

  test('a faster run of a lesson without a star earns nothing', () => {
    expect(applyRuns(createLessonRun('hihat-1', 100, 1.3)).profile.lessons).toEqual({});
  });

  test('a run at the written tempo keeps a higher medal', () => {
    const runs = [1, 1.3, 1].map((rate) => createLessonRun('hihat-1', 100, rate));
    expect(getMedalCount(applyRuns(...runs).profile, 'hihat-1')).toBe(3);
  });
});

describe('testing out', () => {
  test('79 % in the last lesson of a later unit keeps nothing', () => {
    expect(applyRuns(createLessonRun('kick-8', 79)).profile).toEqual(INITIAL_PROGRESS.profile);
  });

  test('79 % reports no star', () => {
    expect(applyRuns(createLessonRun('kick-8', 79)).outcome.stars).toBe(0);
  });

  test('80 % makes the first lesson of the following unit the next one', () => {
    expect(getNextLessonId(applyRuns(createLessonRun('kick-8', 80)).profile)).toBe('grooves-1');
  });

  test('80 % opens the skipped lessons', () => {
    expect(getLessonAccess(applyRuns(createLessonRun('kick-8', 80)).profile, 'kick-3')).toBe('unlocked');
  });

  test('skipped lessons earn no XP', () => {
    expect(applyRuns(createLessonRun('kick-8', 80)).profile.xp).toBe(20);
  });

  test('skipped lessons earn no unit achievement', () => {
    expect(applyRuns(createLessonRun('kick-8', 80)).profile.achievementIds).toEqual(['first-lesson']);
  });
});

describe('the drill level', () => {
  test.each([
    [[85, 85], 1],
    [[85, 85, 85], 2],
    [[85, 70, 85, 85], 2],
    [[85, 85, 59, 85], 1],
    [[10, 10], 1],
  ])('after lines of %j percent at level 1 is %d', (percents, expectedLevel) => {
    expect(getDueDrillLevel(applyRuns(...createDrillRuns(1, ...percents)).profile)).toBe(expectedLevel);
  });

  test.each([
    [[90], 9],
    [[84], 1],
    [[90, 59], 9],
    [[90, 59, 59], 8],
    [[90, 59, 60, 59], 9],
  ])('after lines of %j percent at the chosen level 9 is %d', (percents, expectedLevel) => {
    expect(getDueDrillLevel(applyRuns(...createDrillRuns(9, ...percents)).profile)).toBe(expectedLevel);
  });

  test('stays at the top level', () => {
    expect(getDueDrillLevel(applyRuns(...createDrillRuns(16, 99, 99, 99, 99)).profile)).toBe(16);
  });

  test('starts at what the course has taught', () => {
    expect(getDueDrillLevel(applyRuns(createLessonRun('kick-8', 80)).profile)).toBe(6);
  });

  test.each([
    ['second reading', { isFirstReading: false }, {}],
    ['slower run', {}, { minRate: 0.9 }],
    ['partial run', {}, { isComplete: false }],
  ])('ignores a %s', (_, activityOverrides, resultOverrides) => {
    const { profile } = applyRuns([createDrillActivity(9, activityOverrides), 100, resultOverrides]);
    expect(profile.drills).toEqual(INITIAL_PROGRESS.profile.drills);
  });

  test('counts a run that is committed twice once', () => {
    const { state, outcome } = applyRuns(...createDrillRuns(1, 100));
    expect(applyRun(state, outcome.run).profile.drills.cleanLineCount).toBe(1);
  });
});

describe('a missed figure', () => {
  const createRun = (missRate) => [createDrillActivity(2, { figureMissRates: { xx: missRate, x: 0 } }), 70];

  test('is stored', () => {
    expect(applyRuns(createRun(1)).profile.drills.figureMissRates).toEqual({ xx: 0.4 });
  });

  test('is removed after five lines without a miss', () => {
    expect(applyRuns(...[1, 0, 0, 0, 0, 0].map(createRun)).profile.drills.figureMissRates).toEqual({});
  });
});

test.each([
  [[['kick-8', 79]], 'Reach 80 % to test out of Kick.'],
  [[['kick-8', 80]], 'Every lesson up to the end of Kick is now open.'],
  [
    [
      ['hihat-1', 60],
      ['hihat-1', 79, 1.15],
    ],
    'Reach 80 % at this tempo for the silver medal.',
  ],
  [
    [
      ['hihat-1', 60],
      ['hihat-1', 80, 1.3],
    ],
    'That’s the top tempo.',
  ],
  [
    [
      ['hihat-1', 60],
      ['hihat-1', 80, 1.3],
      ['hihat-1', 50, 1.15],
    ],
    'You keep the silver medal you won before.',
  ],
])('the results of the lesson runs %j say "%s"', (runs, expectedSubtitle) => {
  const { outcome, profile } = applyRuns(...runs.map((run) => createLessonRun(...run)));
  const { subtitle } = describeLessonResult(buildLesson(runs[0][0]), outcome, profile);
  expect(subtitle.replace(/\s/g, ' ')).toBe(expectedSubtitle);
});

test.each([
  [[90], '2 more clean lines to reach level 2.'],
  [[90, 90, 90], 'You’re now on level 2: Eighth notes.'],
  [[84], 'Reach 85 % for a clean line.'],
])('the results of drill lines of %j percent say "%s"', (percents, expectedSubtitle) => {
  const { outcome, profile } = applyRuns(...createDrillRuns(1, ...percents));
  expect(describeDrillResult(outcome, profile).subtitle.replace(/\s/g, ' ')).toBe(expectedSubtitle);
});
