import { addDays } from 'date-fns/addDays';

import { getTimingTrends } from '@/lib/progress/lane-timing';
import { createPieceHistory, mergePieceHistories } from '@/lib/progress/piece-history';
import { createRunRecord } from '@/lib/progress/run-record';

import { createSheetActivity } from '../../support/activities';
import { applyResult, createRunResult, INITIAL_PROGRESS } from '../../support/progress-state';

const MONDAY = new Date(2027, 0, 4, 12);

function playKickBiases(...runs) {
  return runs.reduce(
    (state, [dayIndex, kick, perfect = 40]) =>
      applyResult(
        state,
        createSheetActivity(),
        createRunResult({ perfect, biasesMs: { kick } }),
        addDays(MONDAY, dayIndex),
      ),
    INITIAL_PROGRESS,
  ).history.timingWeeks;
}

function playPiece(...runs) {
  return runs
    .map(([dayIndex, result]) =>
      createRunRecord(createSheetActivity(), createRunResult(result), { runNumber: 1, now: addDays(MONDAY, dayIndex) }),
    )
    .map(createPieceHistory)
    .reduce(mergePieceHistories);
}

test('a week weights the bias of each run by its hits', () => {
  expect(playKickBiases([0, 30, 60], [6, 10, 20])).toEqual({
    '2027-01-04': { kick: { hitCount: 80, biasMs: 25, spreadMs: 10 } },
  });
});

test('a trend leaves a gap for a week without practice', () => {
  const { lanes } = getTimingTrends(playKickBiases([0, 28], [14, 9]), '2027-01-20');
  expect(lanes).toMatchObject([
    {
      lane: 'kick',
      weeks: [
        { weekIndex: 0, biasMs: 28 },
        { weekIndex: 2, biasMs: 9 },
      ],
    },
  ]);
});

test('a week with few hits has no trend', () => {
  expect(getTimingTrends(playKickBiases([0, 28, 10]), '2027-01-05').lanes).toEqual([]);
});

test('26 weeks are kept', () => {
  expect(Object.keys(playKickBiases(...Array.from({ length: 40 }, (_, index) => [7 * index, 5])))).toHaveLength(26);
});

test('a day keeps its most accurate run and its fastest clean tempo', () => {
  const { days } = playPiece(
    [0, { minRate: 0.7 }],
    [0, { perfect: 38, miss: 2, minRate: 0.8 }],
    [0, { perfect: 20, miss: 20 }],
  );
  expect(days).toEqual([{ date: '2027-01-04', bestRun: { accuracy: 1, tempo: 70 }, cleanTempo: 80 }]);
});

test('a partial run is left out of the history of its piece', () => {
  expect(playPiece([0, { isComplete: false }])).toBeNull();
});

test('a piece keeps its first day and its latest 29', () => {
  const { days } = playPiece(...Array.from({ length: 50 }, (_, index) => [index, {}]));
  expect([days.length, days[0].date, days[1].date]).toEqual([30, '2027-01-04', '2027-01-25']);
});
