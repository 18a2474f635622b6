import { createHits, createScore, createSimulation, playScore } from '../../support/engine-simulation';

/** The downbeats of bars 2 and 3 are played 20 ms early. */
const score = createScore([{ timeMs: 0 }, { timeMs: 1980, lane: 'kick' }, { timeMs: 3980, lane: 'crash' }], 3);

test('a loop sounds its own early downbeat and not that of the next bar', () => {
  const { engine, output, advanceTo } = createSimulation(score);
  engine.setLoop({ startBar: 1, endBar: 2 });
  engine.startPlayback();
  advanceTo(5000);
  expect(output.getSounds('drum')).toMatchObject([
    { voice: 'kick', timeMs: 1980 },
    { voice: 'kick', timeMs: 3980 },
  ]);
});

test('an early downbeat is judged at its played time', () => {
  expect(playScore(score, createHits(score)).hitErrors.map(({ errorMs }) => errorMs)).toEqual([0, 0, 0]);
});

test('an early downbeat counts towards the bar that it starts', () => {
  expect([...playScore(score, []).barCounts.keys()]).toEqual([0, 1, 2]);
});

test('step mode starts a bar with its early downbeat', () => {
  const { engine, feedback, sendHit } = createSimulation(score);
  engine.setStepMode(true);
  engine.seekToBar(1);
  engine.startPlayback();
  sendHit({ lane: 'kick' });
  expect(feedback).toMatchObject([{ grade: 'perfect' }]);
});

test('a written 64th note before a bar line stays in its bar', () => {
  expect([...playScore(createScore([{ timeMs: 1968.75 }]), []).barCounts.keys()]).toEqual([0]);
});
