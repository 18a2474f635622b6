import { analyzeDynamics } from '@/lib/practice/dynamics';
import { describeDynamics, describeStrokeBalance } from '@/lib/practice/dynamics-text';
import { analyzeStrokeBalance } from '@/lib/practice/stroke-balance';
import { buildRudimentScore } from '@/lib/rudiments/build-rudiment-score';
import { RUDIMENTS } from '@/lib/rudiments/rudiments';

import { simulatePlayer } from '../../support/simulated-player';

const ACCENTS_AND_GHOSTS = { rows: { snare: 'XxxgXxxg' }, barCount: 4 };
const OPEN_HIHAT = { rows: { hihat: 'xxxoxxxo' }, barCount: 4 };

function getRemarks(...simulation: Parameters<typeof simulatePlayer>) {
  return describeDynamics(analyzeDynamics(simulatePlayer(...simulation).performance)).map(({ text }) => text);
}

function playLevels(levels) {
  return ({ dynamic }) => ({ velocity: levels[dynamic ?? 'plain'] });
}

test.each([
  ['quiet', { ghost: 22, plain: 50, accent: 75 }],
  ['loud', { ghost: 70, plain: 104, accent: 127 }],
])('the accents and ghost notes of a %s player count', (_, levels) => {
  expect(getRemarks(ACCENTS_AND_GHOSTS, playLevels(levels))).toEqual(['Accented 8 of 8', 'Ghosted 8 of 8']);
});

test.each([30, 80, 120])('playing everything at velocity %d earns neither', (velocity) => {
  expect(getRemarks(ACCENTS_AND_GHOSTS, () => ({ velocity }), { velocityNoise: 4 })).toEqual([
    'Accented 0 of 8',
    'Ghosted 0 of 8',
  ]);
});

test('each drum has its own level', () => {
  const pattern = { rows: { hihat: 'xxxxxxxx', snare: '--x--gx-' }, barCount: 4 };
  expect(getRemarks(pattern, ({ lane }) => ({ velocity: lane === 'hihat' ? 115 : 50 }))).toEqual(['Ghosted 0 of 4']);
});

test('accents and ghost notes are compared with each other on a drum without plain notes', () => {
  const pattern = { rows: { snare: '-gX--gX-' }, barCount: 4 };
  expect(getRemarks(pattern, playLevels({ ghost: 45, accent: 105 }))).toEqual(['Accented 8 of 8', 'Ghosted 8 of 8']);
});

test('a hi-hat that opens in one bar of four is counted', () => {
  expect(getRemarks(OPEN_HIHAT, ({ bar }) => (bar === 0 ? {} : { voice: 'hihatClosed' }))).toEqual(['Opened 2 of 8']);
});

test('side sticks that land on the head of the snare are not counted', () => {
  const pattern = { rows: { hihat: 'xxxxxxxx', snare: '-s-s' }, barCount: 4 };
  const playNote = ({ lane, bar }) => (lane === 'snare' && bar === 0 ? { voice: 'snare' } : {});
  expect(getRemarks(pattern, playNote)).toEqual(['Clicked 6 of 8']);
});

test('bell notes that land on the bow of the ride are not counted', () => {
  const pattern = { rows: { ride: 'bxbxbxbx' }, barCount: 4 };
  expect(getRemarks(pattern, ({ bar }) => (bar === 0 ? {} : { voice: 'ride' }))).toEqual(['Rang 4 of 16']);
});

test('dynamics leave the accuracy alone', () => {
  expect(simulatePlayer(OPEN_HIHAT, () => ({ voice: 'hihatClosed', velocity: 25 })).accuracy).toBe(1);
});

test('fixed-velocity pads get no remark', () => {
  expect(getRemarks(ACCENTS_AND_GHOSTS, undefined, { velocityNoise: 0 })).toEqual([]);
});

test('touch input gets no remark', () => {
  expect(getRemarks(OPEN_HIHAT, () => ({ source: 'touch' }))).toEqual([]);
});

test('too few notes get no remark', () => {
  expect(getRemarks({ rows: { hihat: 'xxxo' }, barCount: 1 })).toEqual([]);
});

describe('a paradiddle', () => {
  const { performance } = simulatePlayer(buildRudimentScore(RUDIMENTS[15], false));

  /** Repeats the played bar eight times with the velocities of `getVelocity`. */
  function getBalanceRemarks(getVelocity) {
    const judgements = Array.from({ length: 8 }, () => performance.judgements)
      .flat()
      .map((judgement) => {
        const velocity = getVelocity(performance.notes[judgement.noteIndices[0]]);
        return { ...judgement, hit: { ...judgement.hit, velocity } };
      });
    return describeStrokeBalance(analyzeStrokeBalance({ ...performance, judgements })).map(({ text }) => text);
  }

  test('reports the contrast of its accents', () => {
    expect(getBalanceRemarks(({ dynamic }) => (dynamic ? 105 : 70))).toEqual([
      'Accents 50 % above taps',
      'Equally strong',
    ]);
  });

  test('reports a softer hand', () => {
    expect(getBalanceRemarks(({ hand }) => (hand === 'L' ? 60 : 80))).toContain('Left 25 % softer');
  });

  test('gets no remark from a fixed-velocity pad', () => {
    expect(getBalanceRemarks(() => 100)).toEqual([]);
  });
});
