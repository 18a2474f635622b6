import { addTimingMark } from '@/lib/practice/timing-marks';

import { createScore, createSimulation } from '../../support/engine-simulation';

test('a correct flam leaves only the mark of its main stroke', () => {
  const simulation = createSimulation(createScore([{ timeMs: 500 }, { timeMs: 1000, ornament: 'flam' }]));
  simulation.startWithoutCountIn();
  simulation.advanceTo(1500, [{ timeMs: 510 }, { timeMs: 960 }, { timeMs: 1000 }]);
  expect(simulation.feedback.reduce(addTimingMark, []).map(({ errorMs }) => errorMs)).toEqual([0, 10]);
});
