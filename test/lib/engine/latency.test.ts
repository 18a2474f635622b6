import { createScore, createSimulation, playScore } from '../../support/engine-simulation';

test('the displayed position trails the audio clock by displayLatencyMs', () => {
  const simulation = createSimulation(createScore([]), { settings: { displayLatencyMs: 200 } });
  simulation.startWithoutCountIn();
  simulation.advanceTo(1000);
  expect(simulation.engine.getPosition().timeMs).toBeCloseTo(800);
});

test('a note waits for a hit whose input is slower than the display', () => {
  const score = createScore([{ timeMs: 0 }, { timeMs: 1000 }]);
  const hits = [
    { timeMs: 20, latencyMs: 300 },
    { timeMs: 1300, latencyMs: 300 },
  ];
  expect(playScore(score, hits).performance.judgements.at(-1)).toMatchObject({ noteIndices: [1], grade: 'perfect' });
});
