import { findPassages } from '@/lib/passages/find-passages';
import { LANE_IDS } from '@/lib/score/lanes';
import { buildPatternScore } from '@/lib/score/pattern';
import { runTask } from '@/lib/task';

const ROCK = { hihat: 'xxxxxxxx', snare: '--x---x-', kick: 'x---x---' };
const ROCK_WITH_CRASH = { ...ROCK, crash: 'x-------', hihat: '-xxxxxxx' };
const ROCK_WITH_EXTRA_KICK = { ...ROCK, kick: 'x---xx--' };
const RIDE_ROCK = { ride: 'xxxxxxxx', snare: '--x---x-', kick: 'x---x---' };
const SYNCOPATED_ROCK = { ...ROCK, kick: '-x-x-x--' };
const TOM_GROOVE = { tom3: 'xxxxxxxx', snare: '--x---x-', kick: 'x---x---' };
const TOM_FILL = { snare: 'xxxx------------', tom1: '----xxxx--------', tom3: '--------xxxxxxxx' };
const ONE_BEAT_FILL = { hihat: 'xxxxxx--', snare: '----x-------xxxx', kick: 'x---x---' };
const FINAL_CRASH = { crash: 'x---', kick: 'x---' };

function buildSong(bars) {
  const rows = Object.fromEntries(LANE_IDS.map((lane) => [lane, bars.map((bar) => bar[lane] ?? '-').join('|')]));
  return buildPatternScore({ rows, bpm: 100 });
}

function getPassages(bars) {
  const score = buildSong(bars);
  return runTask(findPassages(score, score.drumParts[0].notes));
}

function getBarsOfKind(passages, kind) {
  return passages
    .filter((passage) => passage.kind === kind)
    .map(({ bars }) => bars)
    .sort((first, second) => first[0] - second[0]);
}

function repeatBars(count, ...bars) {
  return Array.from({ length: count }, () => bars).flat();
}

test('a bar that differs only by an opening crash is the same groove', () => {
  const passages = getPassages(repeatBars(3, ROCK_WITH_CRASH, ROCK, ROCK, ROCK));
  expect(passages.map(({ kind, bars }) => [kind, bars.length])).toEqual([['groove', 12]]);
});

test('the same beat on the ride is a second groove', () => {
  expect(getBarsOfKind(getPassages([...repeatBars(4, ROCK), ...repeatBars(4, RIDE_ROCK)]), 'groove')).toEqual([
    [0, 1, 2, 3],
    [4, 5, 6, 7],
  ]);
});

test('a section with another kick pattern is a second groove', () => {
  const passages = getPassages([...repeatBars(4, ROCK), ...repeatBars(4, ROCK_WITH_EXTRA_KICK)]);
  expect(getBarsOfKind(passages, 'groove')).toHaveLength(2);
});

test('a single bar with an extra kick is a variation of its groove', () => {
  expect(getBarsOfKind(getPassages([ROCK, ROCK, ROCK, ROCK_WITH_EXTRA_KICK]), 'groove')).toEqual([[0, 1, 2, 3]]);
});

test('two alternating bars are one groove with a two-bar example', () => {
  expect(getPassages(repeatBars(4, ROCK, SYNCOPATED_ROCK))).toMatchObject([
    { kind: 'groove', example: { startBar: 0, endBar: 2 } },
  ]);
});

test('a fill that returns every four bars is listed once, with each occurrence', () => {
  expect(getBarsOfKind(getPassages(repeatBars(3, ROCK, ROCK, ROCK, TOM_FILL)), 'fill')).toEqual([[3, 7, 11]]);
});

test('a one-beat fill and a one-bar fill are separate fills', () => {
  const passages = getPassages([ROCK, ROCK, ROCK, ONE_BEAT_FILL, ROCK, ROCK, ROCK, TOM_FILL]);
  expect(getBarsOfKind(passages, 'fill')).toEqual([[3], [7]]);
});

test('a repeated beat on the floor tom is a groove', () => {
  expect(getPassages(repeatBars(4, TOM_GROOVE)).map(({ kind }) => kind)).toEqual(['groove']);
});

test('rests and a final crash belong to no passage', () => {
  expect(getPassages([{}, ROCK, ROCK, ROCK, FINAL_CRASH]).map(({ bars }) => bars)).toEqual([[1, 2, 3]]);
});

test('a sixteenth-note fill is listed before an eighth-note groove', () => {
  expect(getPassages([ROCK, ROCK, ROCK, TOM_FILL]).map(({ kind }) => kind)).toEqual(['fill', 'groove']);
});

test('the example of a fill is an occurrence that follows a groove', () => {
  expect(getPassages([TOM_FILL, ROCK, ROCK, ROCK, TOM_FILL])[0].example).toEqual({ startBar: 4, endBar: 5 });
});

test('a passage keeps its id when bars are inserted before it', () => {
  const [fill] = getPassages([ROCK, ROCK, ROCK, TOM_FILL]);
  expect(getPassages([...repeatBars(4, RIDE_ROCK), ROCK, ROCK, ROCK, TOM_FILL])[0].id).toBe(fill.id);
});

test('a played groove with 20 ms of timing error is one groove', () => {
  const score = buildSong(repeatBars(16, ROCK));
  const ticksPerMs = score.ticksPerQuarter / 600;
  const notes = score.drumParts[0].notes
    .map((note, index) => {
      const timeMs = Math.max(0, note.timeMs + 20 * Math.sin(index * 2.4));
      return { ...note, timeMs, tick: Math.round(timeMs * ticksPerMs) };
    })
    .sort((first, second) => first.timeMs - second.timeMs);
  expect(runTask(findPassages(score, notes)).map(({ kind, bars }) => [kind, bars.length])).toEqual([['groove', 16]]);
});
