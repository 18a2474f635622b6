import { buildPatternScore } from '@/lib/score/pattern';

import { createScore, createSimulation } from '../../support/engine-simulation';

const quarters = buildPatternScore({ bpm: 120, rows: { snare: 'xxxx' }, barCount: 2 });

function recordSounds(score, type, { settings = {}, rate = 1, demo = undefined } = {}) {
  const { engine, output, advanceTo } = createSimulation(score, { settings });
  engine.setRate(rate);
  engine.startPlayback({ countInBeatCount: 0, demo });
  advanceTo(20_000);
  return output.getSounds(type);
}

test('the metronome accents each downbeat', () => {
  expect(
    recordSounds(quarters, 'click')
      .map(({ kind }) => kind)
      .slice(0, 5),
  ).toEqual(['accent', 'beat', 'beat', 'beat', 'accent']);
});

test('a subdivision adds clicks between the beats', () => {
  const clicks = recordSounds(quarters, 'click', { settings: { metronomeSubdivision: 2 } });
  expect(clicks.slice(0, 3)).toMatchObject([
    { timeMs: 0 },
    { timeMs: 250, kind: 'subdivision' },
    { timeMs: 500, kind: 'beat' },
  ]);
});

test('a silent bar has no clicks', () => {
  const clicks = recordSounds(quarters, 'click', { settings: { silentBars: { audibleCount: 1, silentCount: 1 } } });
  expect(clicks.map(({ timeMs }) => timeMs)).toEqual([0, 500, 1000, 1500]);
});

test.each(['isDrumless', 'useKitSounds'])('%s schedules no drum voice', (setting) => {
  expect(recordSounds(quarters, 'drum', { settings: { [setting]: true } })).toEqual([]);
});

test('a demo sounds the drums in drumless mode', () => {
  expect(
    recordSounds(quarters, 'drum', { settings: { isDrumless: true }, demo: { startBar: 0, endBar: 1 } }),
  ).toHaveLength(4);
});

test('a demo with useKitSounds plays one click per note at the lane pitch', () => {
  const clicks = recordSounds(quarters, 'click', {
    settings: { useKitSounds: true, isMetronomeEnabled: false },
    demo: { startBar: 0, endBar: 1 },
  });
  expect(clicks.map(({ kind }) => kind)).toEqual(['snare', 'snare', 'snare', 'snare']);
});

test('a flam sounds its grace stroke just before the written time', () => {
  const drums = recordSounds(createScore([{ timeMs: 600, ornament: 'flam' }]), 'drum');
  expect(drums.map(({ timeMs }) => timeMs)).toEqual([572, 600]);
});

test('a roll sounds each of its strokes', () => {
  const drums = recordSounds(createScore([{ timeMs: 0, ornament: 'roll', rollEndMs: 500, rollStrokeMs: 125 }]), 'drum');
  expect(drums.map(({ timeMs }) => timeMs)).toEqual([0, 125, 250, 375]);
});

test('backing notes scale with the rate', () => {
  const backingTracks = [
    { name: 'Bass', program: 33, notes: [{ timeMs: 500, durationMs: 250, pitch: 40, velocity: 90 }] },
  ];
  expect(recordSounds({ ...quarters, backingTracks }, 'backing', { rate: 0.5 })).toMatchObject([
    { timeMs: 1000, durationMs: 500, pitch: 40 },
  ]);
});

test('the recording starts at the sum of the score and player offsets', () => {
  const recordings = recordSounds({ ...quarters, offsetMs: 120 }, 'recording', {
    settings: { recordingDurationMs: 4000, recordingOffsetMs: -20 },
  });
  expect(recordings).toMatchObject([{ timeMs: 0, positionMs: 100 }]);
});

test.each([0.25, 0.8, 1, 2])('at rate %d the recording plays at that rate instead of the written drums', (rate) => {
  const options = { rate, settings: { recordingDurationMs: 4000 } };
  expect(recordSounds(quarters, 'recording', options)).toMatchObject([
    { positionMs: 0, durationMs: 4000 / rate, rate: expect.closeTo(rate) },
  ]);
  expect(recordSounds(quarters, 'drum', options)).toEqual([]);
});

test('a settings change neither repeats nor drops a sound', () => {
  const { engine, output, advanceTo, startWithoutCountIn } = createSimulation(quarters);
  startWithoutCountIn();
  advanceTo(920);
  engine.updateSettings({ isMetronomeEnabled: false });
  advanceTo(5000);
  expect(output.getSounds('drum').map(({ timeMs }) => timeMs)).toEqual([0, 500, 1000, 1500, 2000, 2500, 3000, 3500]);
});

test('every sound is scheduled before it is due despite 300 ms stalls', () => {
  const { output, advanceTo, startWithoutCountIn } = createSimulation(quarters, {
    isStalled: (timeMs) => timeMs % 330 > 30,
  });
  const leadTimesMs = [];
  output.scheduleClick = (_, timeMs) => leadTimesMs.push(timeMs - output.getCurrentTimeMs());
  startWithoutCountIn();
  advanceTo(5000);
  expect(leadTimesMs.filter((leadMs) => leadMs > 0)).toHaveLength(8);
});
