import { z } from 'zod';

import { recoverState } from '@/storage/recover-state';

const schema = z.object({
  xp: z.int(),
  stats: z.object({ best: z.int(), count: z.int() }),
  days: z.record(z.iso.date(), z.object({ practiceMs: z.int(), hitCount: z.int() })),
  runs: z.array(z.object({ score: z.int() })).max(4),
  msByKind: z.record(z.enum(['lesson', 'song']), z.int()),
});
const defaults = { xp: 0, stats: { best: 0, count: 0 }, days: {}, runs: [], msByKind: { lesson: 0, song: 0 } };
const day = { practiceMs: 5, hitCount: 6 };
const buildRuns = (...scores) => scores.map((score) => ({ score }));
const state = {
  xp: 30,
  stats: { best: 9, count: 2 },
  days: { '2027-01-01': day },
  runs: buildRuns(1, 2),
  msByKind: { lesson: 7, song: 8 },
};

test('a valid state is whole', () => {
  expect(recoverState(schema, state, defaults)).toEqual({ state, isWhole: true });
});

test.each([
  ['resets an invalid field', { xp: 'many' }, { xp: 0 }],
  ['resets an invalid nested field', { stats: { best: null, count: 2 } }, { stats: { best: 0, count: 2 } }],
  [
    'removes a record entry with an invalid field',
    { days: { ...state.days, '2027-01-02': { ...day, hitCount: '' } } },
    {},
  ],
  ['removes a record entry with an invalid key', { days: { ...state.days, someday: day } }, {}],
  ['removes invalid array elements', { runs: [{ score: 'x' }, { score: 1 }, null, { score: 2 }] }, {}],
  ['truncates an array over its maximum', { runs: buildRuns(1, 2, 3, 4, 5, 6) }, { runs: buildRuns(1, 2, 3, 4) }],
  ['removes an unknown enum key', { msByKind: { ...state.msByKind, drill: 1 } }, {}],
  ['adds a missing enum key', { msByKind: { lesson: 7 } }, { msByKind: { lesson: 7, song: 0 } }],
])('recoverState %s and keeps the rest', (_, damage, expectedChanges) => {
  expect(recoverState(schema, { ...state, ...damage }, defaults)).toEqual({
    state: { ...state, ...expectedChanges },
    isWhole: false,
  });
});

test.each([null, 7, []])('recoverState throws for the root %j', (input) => {
  expect(() => recoverState(schema, input, defaults)).toThrow();
});

test('recoverState throws when the default of an invalid field is invalid too', () => {
  expect(() => recoverState(schema, { ...state, xp: null }, { ...defaults, xp: 'none' })).toThrow();
});
