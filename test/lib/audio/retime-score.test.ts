import { retimeScore } from '@/lib/audio/retime-score';
import { getPulseTimesMs } from '@/lib/score/bars';
import { addOtherDrumsTrack } from '@/lib/score/drum-backing';
import { buildPatternScore } from '@/lib/score/pattern';

/** Four bars of 2,000 ms, with a kick on each beat. */
const SCORE = buildPatternScore({ title: 'Quarters', bpm: 120, rows: { kick: 'xxxx' }, barCount: 4 });

function retimeToPoints(...points) {
  const syncPoints = points.map(([barPosition, recordingMs]) => ({ barPosition, recordingMs }));
  return retimeScore(SCORE, syncPoints, 'audio');
}

function getBarStartsMs({ bars, offsetMs }) {
  return bars.map(({ startMs }) => Math.round(startMs + offsetMs));
}

test('one point only shifts the score', () => {
  expect(getBarStartsMs(retimeToPoints([0, 1500]))).toEqual([1500, 3500, 5500, 7500]);
});

test('notes are spread evenly between two points', () => {
  const { notes } = retimeToPoints([0, 1000], [1, 3400], [2, 5000]).drumParts[0];
  expect(notes.slice(0, 9).map(({ timeMs }) => Math.round(timeMs))).toEqual([
    0, 600, 1200, 1800, 2400, 2800, 3200, 3600, 4000,
  ]);
});

test('the click follows a point inside a bar', () => {
  const score = retimeToPoints([0, 0], [0.5, 1400], [1, 2200]);
  expect(getPulseTimesMs(score, score.bars[0]).map(Math.round)).toEqual([0, 700, 1400, 1800]);
});

test('bars before the first point and after the last have the mean tempo', () => {
  expect(getBarStartsMs(retimeToPoints([1, 3000], [2, 5200]))).toEqual([800, 3000, 5200, 7400]);
});

test('the tempo is the recording’s, and the written tempo is kept', () => {
  const [tempo] = retimeToPoints([0, 0], [1, 2400]).tempoChanges;
  expect(tempo).toMatchObject({ bpm: expect.closeTo(100), writtenBpm: 120 });
});

test.each([
  ['goes back in the recording', [1, 500]],
  ['repeats a position', [0, 1200]],
  ['lies beyond the last bar', [9, 30_000]],
])('a point that %s is ignored', (_, point) => {
  expect(getBarStartsMs(retimeToPoints([0, 1000], point))).toEqual([1000, 3000, 5000, 7000]);
});

test('no other drum part sounds over the recording', () => {
  const [part] = SCORE.drumParts;
  const score = retimeScore({ ...SCORE, drumParts: [part, { ...part, name: 'Second kit' }] }, [], 'audio');
  expect(addOtherDrumsTrack(score, score.drumParts[0]).backingTracks).toEqual([]);
});
