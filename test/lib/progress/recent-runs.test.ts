import { formatRunConditions } from '@/features/progress/format-recent-run';
import { formatPercent } from '@/lib/format-text';

import {
  createDrillActivity,
  createLessonActivity,
  createRudimentActivity,
  createSheetActivity,
  createSongActivity,
  JAM_ACTIVITY,
} from '../../support/activities';
import { applyResult, createRunResult, createStepRunResult, INITIAL_PROGRESS } from '../../support/progress-state';

const NOON = new Date('2027-01-10T12:00');
const SHEET = createSheetActivity();
const FINISHED_RESULT = createRunResult({ perfect: 51, miss: 49 });
const ONE_NOTE_RESULT = createRunResult({ perfect: 1, isComplete: false });

function listRecentRuns(...runs) {
  return runs.reduce((state, [activity, result]) => applyResult(state, activity, result, NOON), INITIAL_PROGRESS)
    .history.recentRuns;
}

test('the latest run of each file is listed, newest first', () => {
  const runs = listRecentRuns(...['a', 'b', 'a'].map((storageKey) => [{ ...SHEET, storageKey }, FINISHED_RESULT]));
  expect(runs.map(({ activity }) => activity.storageKey)).toEqual(['a', 'b']);
});

test('a run stores only the reference to its activity', () => {
  expect(listRecentRuns([SHEET, FINISHED_RESULT])[0].activity).toEqual({
    kind: 'sheet',
    itemId: 'sheet-item',
    storageKey: 'sheet-key',
  });
});

test('a renamed file is listed once', () => {
  const runs = listRecentRuns([SHEET, FINISHED_RESULT], [{ ...SHEET, itemId: 'renamed' }, FINISHED_RESULT]);
  expect(runs).toMatchObject([{ activity: { itemId: 'renamed' } }]);
});

test('partial runs keep the finished run and replace each other', () => {
  expect(listRecentRuns([SHEET, FINISHED_RESULT], [SHEET, ONE_NOTE_RESULT], [SHEET, ONE_NOTE_RESULT])).toMatchObject([
    { isPartial: true, accuracy: 1 },
    { isPartial: false, accuracy: 0.51 },
  ]);
});

test('a finished run replaces a partial one', () => {
  expect(listRecentRuns([SHEET, ONE_NOTE_RESULT], [SHEET, FINISHED_RESULT])).toMatchObject([{ isPartial: false }]);
});

test('one stroke of a rudiment keeps its longer run', () => {
  const rudiment = createRudimentActivity();
  const loopResult = { ...FINISHED_RESULT, isComplete: false };
  expect(listRecentRuns([rudiment, loopResult], [rudiment, ONE_NOTE_RESULT])).toMatchObject([
    { isPartial: true },
    { isPartial: false, accuracy: 0.51 },
  ]);
});

test.each([
  ['3 stars', createLessonActivity(), createRunResult()],
  ['75 % tempo', createLessonActivity(), createRunResult({ minRate: 0.75 })],
  ['Partial run', createLessonActivity(), ONE_NOTE_RESULT],
  ['120 BPM', createRudimentActivity(), createRunResult({ minRate: 1.2, isComplete: false })],
  ['Partial run', SHEET, ONE_NOTE_RESULT],
  ['Partial run · 80 % tempo', SHEET, { ...ONE_NOTE_RESULT, minRate: 0.8 }],
  ['Step mode', SHEET, createStepRunResult()],
  ['Hard', createSongActivity('hard'), createRunResult()],
  ['Hard · Note-by-note', createSongActivity('hard'), createStepRunResult()],
  [`Under ${formatPercent(0.8)}`, createLessonActivity('kick-8'), createRunResult({ perfect: 7, miss: 3 })],
  ['Level 3', createDrillActivity(3), createRunResult()],
  ['Free play', JAM_ACTIVITY, { durationMs: 5000, hitCount: 9 }],
])('formatRunConditions returns "%s"', (expectedText, activity, result) => {
  expect(formatRunConditions(listRecentRuns([activity, result])[0])).toBe(expectedText);
});
