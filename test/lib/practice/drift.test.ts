import { analyzeRunTiming } from '@/lib/practice/drift';
import { describeDrift } from '@/lib/practice/timing-text';

import { simulatePlayer } from '../../support/simulated-player';

/** Three beats of groove, then a fill on the fourth. */
const GROOVE_WITH_FILLS = {
  rows: { hihat: 'x-x-x-x-x-x-----', kick: 'x-------x-------', snare: '----x-------xx--', tom1: '--------------xx' },
  barCount: 12,
};

function isFill({ timeMs }) {
  return timeMs % 2000 >= 1500;
}

function analyzePlayer(getErrorMs, seed = 1) {
  const { performance } = simulatePlayer(GROOVE_WITH_FILLS, (note) => ({ errorMs: getErrorMs(note) }), { seed });
  return analyzeRunTiming(performance, 'lane');
}

test.each([1, 2, 3, 4, 5])('steady player %d gets no fault', (seed) => {
  expect(analyzePlayer(() => 0, seed)).toMatchObject({ drift: null, finding: { kind: 'noBias' } });
});

test('rushed fills are reported as drift, not as a bias of the toms', () => {
  expect(analyzePlayer((note) => (isFill(note) ? -30 : 0))).toMatchObject({
    drift: { kind: 'fills', shiftMs: expect.closeTo(-30, -1) },
    finding: null,
  });
});

test('increasing lateness is reported as drift, not as latency', () => {
  expect(analyzePlayer(({ bar }) => Math.max(0, 5 * (bar - 3)))).toMatchObject({
    drift: { kind: 'overTime', shiftMs: expect.closeTo(32, -1) },
    finding: null,
    hasSharedBias: false,
  });
});

test.each(['kick', 'snare'])('a %s that is always late is no drift', (lateLane) => {
  expect(analyzePlayer(({ lane }) => (lane === lateLane ? 30 : 0))).toMatchObject({
    drift: null,
    finding: { kind: 'groupBias', groupId: lateLane },
  });
});

test('a late kick and rushed fills are both named', () => {
  expect(analyzePlayer((note) => (isFill(note) ? -30 : note.lane === 'kick' ? 28 : 0))).toMatchObject({
    drift: { kind: 'fills' },
    finding: { kind: 'groupBias', groupId: 'kick' },
  });
});

test('settling onto the beat is no drift', () => {
  expect(analyzePlayer(({ bar }) => (bar < 4 ? 30 : 0)).drift).toBeNull();
});

test('a drift is described with its direction and size', () => {
  expect(describeDrift({ kind: 'fills', shiftMs: -24.2 }).sentence).toBe('You rush the fills by 24 ms');
});
