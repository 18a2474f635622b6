import { decodeGroove, encodeFirstGroove } from '@/lib/library/groove-excerpt';
import { buildPatternScore } from '@/lib/score/pattern';

const ROCK_ROWS = { hihat: 'xxxxxxxx', snare: '--x---x-', kick: 'x---xx--' };
const ROCK_LANES = ['hihat kick', 'hihat', 'hihat snare', 'hihat', 'hihat kick', 'hihat kick', 'hihat snare', 'hihat'];

const buildScore = (rows, barCount = 2) => buildPatternScore({ title: '', bpm: 100, barCount, rows });
const readChords = (score) => decodeGroove(encodeFirstGroove(score));
const readLanes = (score) => readChords(score).map((chord) => chord.lanes.join(' '));

test('the excerpt has the chords of one bar', () => {
  expect(readLanes(buildScore(ROCK_ROWS))).toEqual(ROCK_LANES);
});

test('a chord has its beat, position and flags', () => {
  expect(readChords(buildScore({ snare: 'x-------x-xx----' }))).toMatchObject([
    { beatIndex: 0, position: 0, flagCount: 0 },
    { beatIndex: 1, position: 0.5, flagCount: 1 },
    { beatIndex: 1, position: 0.63, flagCount: 2 },
    { beatIndex: 1, position: 0.69, flagCount: 2 },
  ]);
});

test('a count-in bar is passed over', () => {
  const score = buildScore(ROCK_ROWS);
  const notes = score.drumParts[0].notes.filter((note) => note.bar > 0 || note.lane === 'hihat');
  expect(readLanes({ ...score, drumParts: [{ name: '', notes }] })).toEqual(ROCK_LANES);
});

test('a groove that is played slightly early keeps its downbeat', () => {
  const score = buildScore(ROCK_ROWS, 3);
  const earlyTicks = score.ticksPerQuarter / 32;
  const notes = score.drumParts[0].notes
    .filter((note) => note.bar > 0)
    .map((note) => ({ ...note, tick: note.tick - earlyTicks }))
    .map((note) => ({ ...note, bar: Math.floor(note.tick / score.bars[0].endTick) }));
  expect(readLanes({ ...score, drumParts: [{ name: '', notes }] })).toEqual(ROCK_LANES);
});

test('a dense bar is cut to the whole beats that fit', () => {
  expect(readChords(buildScore({ snare: 'x'.repeat(32) }))).toHaveLength(16);
});
