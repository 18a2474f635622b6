import { addStrokeLevel } from '@/lib/practice/stroke-levels';

import { createScore, createSimulation } from '../../support/engine-simulation';

function getVelocities(notes, hits) {
  const { feedback, advanceTo, startWithoutCountIn } = createSimulation(createScore(notes));
  startWithoutCountIn();
  advanceTo(2000, hits);
  return feedback.reduce(addStrokeLevel, []).map(({ velocity }) => velocity);
}

test('a flam shows its main stroke', () => {
  const hits = [
    { timeMs: 470, velocity: 30 },
    { timeMs: 500, velocity: 110 },
    { timeMs: 1000, velocity: 70 },
  ];
  expect(getVelocities([{ timeMs: 500, ornament: 'flam' }, { timeMs: 1000 }], hits)).toEqual([110, 70]);
});

test('touch input shows no strength', () => {
  expect(getVelocities([{ timeMs: 500 }], [{ timeMs: 500, source: 'touch' }])).toEqual([]);
});
