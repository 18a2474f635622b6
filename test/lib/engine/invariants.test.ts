import * as fc from 'fast-check';

import { getNoteCount } from '@/lib/engine/run-result';

import {
  createScenarioArbitrary,
  DISRUPTIVE_ACTIONS,
  playScenario,
  TRANSPORT_ACTIONS,
} from '../../support/random-playback';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 60);

function assertForScenarios(actions, assertOutcome) {
  const property = fc.property(createScenarioArbitrary(actions), (scenario) => assertOutcome(playScenario(scenario)));
  fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

test('an on-time player gets only Perfect grades', () => {
  assertForScenarios(TRANSPORT_ACTIONS, ({ runs }) => {
    for (const run of runs) expect(run).toMatchObject({ counts: { good: 0, miss: 0 }, strayCount: 0 });
  });
});

describe('with long stalls and stray hits', () => {
  const actions = [...TRANSPORT_ACTIONS, ...DISRUPTIVE_ACTIONS];

  test('each loop pass judges every written note once', () => {
    assertForScenarios(actions, ({ passes }) => {
      for (const pass of passes) expect(getNoteCount(pass.counts)).toBe(pass.writtenNoteCount);
    });
  });

  test('a complete run judges every written note once', () => {
    assertForScenarios(actions, ({ runs, writtenNoteCount }) => {
      for (const { counts, stepHitCount } of runs.filter((run) => run.isComplete)) {
        expect(getNoteCount(counts) + stepHitCount).toBe(writtenNoteCount);
      }
    });
  });

  test('a run that can earn stars never judges a note at a reduced rate', () => {
    assertForScenarios(actions, ({ runs }) => {
      for (const run of runs.filter(({ isComplete, isStepMode, minRate }) => isComplete && !isStepMode && minRate >= 1))
        expect(run.wasSlowed).toBe(false);
    });
  });

  test('no sound is doubled', () => {
    assertForScenarios(actions, ({ sounds }) => {
      const keys = sounds.map(({ type, voice, timeMs }) => `${type} ${voice} ${Math.round(timeMs)}`).sort();
      expect(keys.filter((key, index) => key === keys[index + 1])).toEqual([]);
    });
  });
});
