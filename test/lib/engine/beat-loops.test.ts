import { createScore, createSimulation } from '../../support/engine-simulation';

/** Beat 3 of bar 1 through beat 1 of bar 2: from 1,000 to 2,500 ms. */
const LOOP = { startBar: 0, endBar: 2, startBeat: 2, endBeat: 1 };
const QUARTER_NOTES = Array.from({ length: 8 }, (_, index) => ({ timeMs: index * 500, velocity: 100 + index }));

function createLoopSimulation(notes = QUARTER_NOTES, initialPlayback = {}) {
  return createSimulation(createScore(notes), { initialPlayback: { loop: LOOP, ...initialPlayback } });
}

test('a loop repeats only its beats', () => {
  const { output, startWithoutCountIn, advanceTo } = createLoopSimulation();
  startWithoutCountIn();
  advanceTo(3000);
  expect(output.getSounds('drum').slice(0, 5)).toMatchObject([
    { timeMs: 0, velocity: 102 },
    { timeMs: 500, velocity: 103 },
    { timeMs: 1000, velocity: 104 },
    { timeMs: 1500, velocity: 102 },
    { timeMs: 2000, velocity: 103 },
  ]);
});

test('the count-in continues up to the first beat of the loop', () => {
  const { engine, advanceTo } = createLoopSimulation();
  engine.startPlayback();
  const beats = [250, 750, 1250, 1750, 2250, 2750, 3250].map((timeMs) => {
    advanceTo(timeMs);
    return engine.getState().countInBeat;
  });
  expect(beats).toEqual([1, 2, 3, 4, 1, 2, 0]);
});

test('a pass that is played from its first beat is whole', () => {
  const { passes, startWithoutCountIn, advanceTo } = createLoopSimulation();
  startWithoutCountIn();
  advanceTo(1600, [{ timeMs: 0 }, { timeMs: 500 }, { timeMs: 1000 }]);
  expect(passes).toMatchObject([{ isWhole: true, accuracy: 1 }]);
});

test('a note that is played just before a beat belongs to that beat', () => {
  const notes = [
    { timeMs: 985, velocity: 101 },
    { timeMs: 2485, velocity: 102 },
  ];
  const { output, startWithoutCountIn, advanceTo } = createLoopSimulation(notes);
  startWithoutCountIn();
  advanceTo(2000);
  expect(output.getSounds('drum').map(({ velocity }) => velocity)).toEqual([101, 101]);
});

test('step mode returns to the first beat of the loop', () => {
  const { engine, advanceTo } = createLoopSimulation(QUARTER_NOTES, { isStepMode: true });
  engine.startPlayback();
  advanceTo(3100, [{ timeMs: 1000 }, { timeMs: 2000 }, { timeMs: 3000 }]);
  expect(engine.getPosition()).toMatchObject({ timeMs: 1000, passIndex: 1 });
});

test('a loop that ends before it starts is cleared', () => {
  const { engine } = createLoopSimulation(QUARTER_NOTES, {
    loop: { startBar: 0, endBar: 1, startBeat: 3, endBeat: 1 },
  });
  expect(engine.getState().loop).toBeNull();
});
