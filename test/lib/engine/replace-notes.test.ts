import { buildPatternScore } from '@/lib/score/pattern';

import { createSimulation } from '../../support/engine-simulation';

/** Loops all of a 120 BPM pattern and replaces it with `nextPattern` at `editMs`. */
function editLoop(pattern, nextPattern, editMs) {
  const score = buildPatternScore({ bpm: 120, ...pattern });
  const nextScore = buildPatternScore({ bpm: 120, ...nextPattern });
  const simulation = createSimulation(score, { initialPlayback: { loop: { startBar: 0, endBar: score.bars.length } } });
  simulation.startWithoutCountIn();
  simulation.advanceTo(editMs);
  simulation.engine.replaceNotes(nextScore, nextScore.drumParts[0].notes);
  return simulation;
}

function getSoundTimesMs({ output, advanceTo }, isSelected, untilMs) {
  advanceTo(untilMs);
  const sounds = output.sounds.filter((sound) => isSelected(sound) && sound.timeMs < untilMs - 1);
  return sounds.map(({ timeMs }) => Math.round(timeMs)).sort((first, second) => first - second);
}

const isKick = ({ voice }) => voice === 'kick';
const isSnare = ({ voice }) => voice === 'snare';
const isClick = ({ type }) => type === 'click';

test('a note added ahead of the playhead sounds in the same pass', () => {
  const simulation = editLoop({ rows: { kick: 'x---' } }, { rows: { kick: 'x-x-' } }, 700);
  expect(getSoundTimesMs(simulation, isKick, 4000)).toEqual([0, 1000, 2000, 3000]);
});

test('a removed note that was already scheduled does not sound', () => {
  const simulation = editLoop({ rows: { kick: 'x-x-' } }, { rows: { kick: 'x---' } }, 700);
  expect(getSoundTimesMs(simulation, isKick, 4000)).toEqual([0, 2000]);
});

test('an added bar extends the loop', () => {
  const simulation = editLoop({ rows: { kick: 'x---' } }, { rows: { kick: 'x---|----', snare: '----|x---' } }, 1700);
  expect(getSoundTimesMs(simulation, isSnare, 8000)).toEqual([2000, 6000]);
});

test('removing the playing bar keeps the pulse', () => {
  const simulation = editLoop({ rows: { kick: 'x---|x---' } }, { rows: { kick: 'x---' } }, 2700);
  expect(getSoundTimesMs(simulation, isClick, 5000)).toEqual([0, 500, 1000, 1500, 2000, 2500, 3000, 3500, 4000, 4500]);
});

test('a shorter meter keeps the pulse', () => {
  const waltz = { rows: { kick: 'x--' }, meter: { numerator: 3, denominator: 4 } };
  const simulation = editLoop({ rows: { kick: 'x---' } }, waltz, 1600);
  expect(getSoundTimesMs(simulation, isClick, 3500)).toEqual([0, 500, 1000, 1500, 2000, 2500, 3000]);
});

test('a new tempo continues from the same position in the bar', () => {
  // The edit applies at 750 ms, halfway through beat 2.
  const simulation = editLoop({ rows: { kick: 'xxxx' } }, { bpm: 60, rows: { kick: 'xxxx' } }, 670);
  expect(getSoundTimesMs(simulation, isKick, 4000)).toEqual([0, 500, 1250, 2250, 3250]);
});

test('the new notes are judged', () => {
  const { engine, advanceTo } = editLoop({ rows: { kick: 'x---' } }, { rows: { snare: '--x-' } }, 700);
  advanceTo(1500, [{ lane: 'snare', timeMs: 1000 }]);
  expect(engine.getStats().counts).toEqual({ perfect: 1, good: 0, miss: 0 });
});

test('an edit during the count-in keeps the count', () => {
  const score = buildPatternScore({ bpm: 120, rows: { kick: 'x---' } });
  const nextScore = buildPatternScore({ bpm: 120, rows: { snare: 'x---' } });
  const simulation = createSimulation(score);
  simulation.engine.startPlayback();
  simulation.advanceTo(700);
  simulation.engine.replaceNotes(nextScore, nextScore.drumParts[0].notes);
  expect(getSoundTimesMs(simulation, isSnare, 4000)).toEqual([2000]);
});

test('a stopped playhead in a removed bar moves to the first bar', () => {
  const score = buildPatternScore({ bpm: 120, rows: { kick: 'x---|x---' } });
  const nextScore = buildPatternScore({ bpm: 120, rows: { kick: 'x---' } });
  const { engine } = createSimulation(score, { initialPlayback: { barIndex: 1 } });
  engine.replaceNotes(nextScore, nextScore.drumParts[0].notes);
  expect(engine.getPosition().timeMs).toBe(0);
});
