import { attachSpeedTrainer } from '@/lib/practice/attach-speed-trainer';
import { applyPass, createTrainerState } from '@/lib/practice/speed-trainer';
import { buildPatternScore } from '@/lib/score/pattern';

import { createSimulation } from '../../support/engine-simulation';

const plan = { startTempo: 50, targetTempo: 75, tempoStep: 10 };

describe('applyPass', () => {
  const PASSES = {
    clean: { counts: { perfect: 8, good: 2, miss: 0 }, strayCount: 0 },
    fair: { counts: { perfect: 8, good: 0, miss: 2 }, strayCount: 0 },
    poor: { counts: { perfect: 5, good: 0, miss: 5 }, strayCount: 0 },
    strays: { counts: { perfect: 10, good: 0, miss: 0 }, strayCount: 3 },
    empty: { counts: { perfect: 0, good: 0, miss: 0 }, strayCount: 0 },
  };
  const applyPasses = (names) =>
    names.split(' ').reduce((state, name) => applyPass(state, PASSES[name]), createTrainerState(plan, 25));

  test.each([
    ['clean', 60],
    ['clean clean clean clean', 75],
    ['fair', 50],
    ['strays', 50],
    ['clean poor', 60],
    ['clean poor poor', 50],
    ['clean poor fair poor', 60],
    ['poor poor', 40],
    ['poor poor poor poor poor poor', 25],
    ['clean empty empty', 60],
  ])('passes "%s" end at tempo %i', (names, expected) => {
    expect(applyPasses(names).tempo).toBe(expected);
  });

  test.each([
    ['clean clean clean', false],
    ['clean clean clean clean', true],
    ['clean clean clean clean poor', false],
  ])('after passes "%s" isCleanAtTarget is %s', (names, expected) => {
    expect(applyPasses(names).isCleanAtTarget).toBe(expected);
  });

  test('bestCleanTempo is the fastest tempo that was played cleanly', () => {
    expect(applyPasses('clean clean poor poor poor poor clean').bestCleanTempo).toBe(60);
  });
});

describe('attachSpeedTrainer', () => {
  const score = buildPatternScore({ bpm: 100, barCount: 12, rows: { snare: 'xxxx' } });
  const BEATS_PER_PASS = 8;

  function startTraining(settings = {}) {
    const simulation = createSimulation(score, { settings });
    const { engine } = simulation;
    const listeners = { onChange: jest.fn(), onBestCleanTempo: jest.fn() };
    engine.setLoop({ startBar: 8, endBar: 10 });
    attachSpeedTrainer({ playback: engine, plan, minTempo: 25, writtenTempo: 100, ...listeners });
    simulation.startWithoutCountIn();
    return { ...simulation, ...listeners };
  }

  /** Returns one hit per beat of gapless passes at `tempos`. */
  function createPassHits(tempos) {
    const intervalsMs = tempos.flatMap((tempo) => Array(BEATS_PER_PASS).fill(60000 / tempo));
    return intervalsMs.map((_, index) => ({
      timeMs: intervalsMs.slice(0, index).reduce((sum, value) => sum + value, 0),
    }));
  }

  function playHits(training, hits) {
    training.advanceTo(hits.at(-1).timeMs + 750, hits);
  }

  test('clean passes raise the tempo by the step with no gap at the loop point', () => {
    const training = startTraining();
    const hits = createPassHits([50, 60, 70, 75]);
    playHits(training, hits);
    const clickTimesMs = training.output.getSounds('click').map(({ timeMs }) => timeMs);
    expect(clickTimesMs.slice(0, hits.length)).toEqual(hits.map(({ timeMs }) => expect.closeTo(timeMs, 3)));
  });

  test('each new best clean tempo is reported once', () => {
    const training = startTraining();
    playHits(training, createPassHits([50, 60, 70, 75, 75]));
    expect(training.onBestCleanTempo.mock.calls.flat()).toEqual([50, 60, 70, 75]);
  });

  test('two unplayed passes lower the rate', () => {
    const training = startTraining();
    const hits = createPassHits([50, 60, 70, 70]);
    training.advanceTo(hits.at(-1).timeMs + 750, hits.slice(0, 2 * BEATS_PER_PASS));
    expect(training.engine.getState().rate).toBe(0.6);
  });

  test('a pass that is joined halfway is not clean', () => {
    const training = startTraining({ startsJudgingAtFirstHit: true });
    playHits(training, createPassHits([50]).slice(4));
    expect(training.passes).toMatchObject([{ accuracy: 1 }]);
    expect(training.engine.getState().rate).toBe(0.5);
  });

  test.each([
    ['a rate change', (engine) => engine.setRate(0.9)],
    ['a loop change', (engine) => engine.setLoop({ startBar: 0, endBar: 1 })],
    ['step mode', (engine) => engine.setStepMode(true)],
  ])('%s detaches the trainer', (_, changeEngine) => {
    const { engine, onChange } = startTraining();
    changeEngine(engine);
    expect(onChange).toHaveBeenLastCalledWith(null);
  });

  test('a pause keeps the trainer attached', () => {
    const { engine, onChange } = startTraining();
    engine.pausePlayback();
    expect(onChange).not.toHaveBeenCalledWith(null);
  });
});
