import { getStrokes } from '@/lib/engine/strokes';
import { buildRudimentScore, RUDIMENT_SCORE_BPM } from '@/lib/rudiments/build-rudiment-score';
import { RUDIMENTS } from '@/lib/rudiments/rudiments';
import { searchRudiments } from '@/lib/rudiments/search-rudiments';
import { getStickLevels, listStickStrokes } from '@/lib/rudiments/stick-levels';
import { getScoreDurationMs } from '@/lib/score/bars';
import { getOtherHand } from '@/lib/score/hands';

import { createSimulation } from '../../support/engine-simulation';

const getNotes = (id, isLeftLead = false) => buildRudimentScore(RUDIMENTS[id - 1], isLeftLead).drumParts[0].notes;
const getLevels = (id, timeMs) => getStickLevels(listStickStrokes(getNotes(id)), timeMs, 2000);

/** Plays two passes of every stroke, grace and buzz strokes included, and returns their results. */
function replayRudiment(rudiment, bpm, hasHands) {
  const score = buildRudimentScore(rudiment, false);
  const rate = bpm / RUDIMENT_SCORE_BPM;
  const passMs = getScoreDurationMs(score) / rate;
  const hits = [0, passMs].flatMap((startMs) =>
    score.drumParts[0].notes.flatMap((note) =>
      getStrokes(note, rate).map(({ offsetMs }) => {
        const hand = offsetMs < 0 ? getOtherHand(note.hand) : note.hand;
        return { timeMs: startMs + note.timeMs / rate + offsetMs, hand: hasHands ? hand : undefined };
      }),
    ),
  );
  const { engine, passes, advanceTo, startWithoutCountIn } = createSimulation(score);
  engine.setLoop({ startBar: 0, endBar: score.bars.length });
  engine.setRate(rate);
  startWithoutCountIn();
  advanceTo(2 * passMs + 50, hits);
  return passes;
}

test('the families have 15, 4, 11 and 10 rudiments', () => {
  const counts = ['roll', 'diddle', 'flam', 'drag'].map(
    (name) => RUDIMENTS.filter(({ family }) => family === name).length,
  );
  expect(counts).toEqual([15, 4, 11, 10]);
});

test('a short cycle repeats to fill its bar', () => {
  expect(
    getNotes(16)
      .map(({ hand }) => hand)
      .join(''),
  ).toBe('RLRRLRLLRLRRLRLL');
});

test('left-hand lead swaps every hand', () => {
  expect(
    getNotes(19, true)
      .map(({ hand }) => hand)
      .join(''),
  ).toBe('LRLLRRLRLLRR');
});

test.each([
  [' PARADIDDLE  flam', [24, 26]],
  ['16', [16]],
  ['rrrlll', [5]],
  ['polka', []],
  ['5 stroke roll', [7]],
  ['7-stroke', [3, 9]],
  ['5', [5, 7]],
  ['16 paradiddle', [16]],
  ['lesson 25', [34]],
  ['double stroke r', [6]],
  ['R R R L', [5, 37, 40]],
  ['R L R R  L R L L', [16, 24]],
  ['flam R L R R', [24, 26, 30]],
])('searching "%s" finds %j', (query, expectedIds) => {
  expect(searchRudiments(query).map(({ id }) => id)).toEqual(expectedIds);
});

test('an accent lights its stick more brightly', () => {
  expect(getLevels(16, 0).R).toBeGreaterThan(getLevels(16, 250).R);
});

test('the grace stroke of a first flam lights the other stick at the end of the loop', () => {
  expect(getLevels(20, 1990)).toEqual({ L: expect.closeTo(0.28, 1), R: 0 });
});

describe.each([
  ['a kit', false],
  ['left and right touch', true],
])('an on-time replay on %s', (_, hasHands) => {
  test.each(RUDIMENTS)('of $name is all Perfect at 30, 100 and 240 BPM', (rudiment) => {
    const expected = { counts: { perfect: getNotes(rudiment.id).length, good: 0, miss: 0 }, strayCount: 0 };
    expect([30, 100, 240].flatMap((bpm) => replayRudiment(rudiment, bpm, hasHands))).toMatchObject(
      Array(6).fill(expected),
    );
  });
});
