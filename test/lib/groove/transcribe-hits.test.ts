import * as fc from 'fast-check';

import { setNote } from '@/lib/groove/edit-groove';
import { createBlankGroove, createEmptyBars, getNoteVoice, getQuarterBpm } from '@/lib/groove/groove';
import { buildStarterGrooves, STARTER_STYLES } from '@/lib/groove/starter-grooves';
import { overdubHits, transcribeLastBars } from '@/lib/groove/transcribe-hits';

import { listNotes, listRowTicks } from '../../support/grooves';

const BLANK = createBlankGroove();

function createHits(voice, ticks, velocity = 90) {
  return ticks.map((tick) => ({ voice, tick, velocity }));
}

function listCells(groove) {
  return listNotes(groove).map(({ row, tick, articulation }) => ({ row, tick, articulation }));
}

test.each(STARTER_STYLES.flatMap(buildStarterGrooves))(
  '$title with ±20 ms of jitter is written as intended',
  (starter) => {
    const groove = { ...starter, swing: null };
    const notes = listNotes(groove);
    const ticksPerMs = (getQuarterBpm(groove) * 24) / 60_000;
    const jitters = fc.array(fc.noBias(fc.integer({ min: -20, max: 20 })), {
      minLength: notes.length,
      maxLength: notes.length,
    });
    fc.assert(
      fc.property(jitters, (jittersMs) => {
        const hits = notes.map((note, index) => ({
          voice: getNoteVoice(note),
          tick: note.tick + jittersMs[index] * ticksPerMs,
          velocity: 90,
        }));
        const emptyGroove = { ...groove, bars: createEmptyBars(groove.meter, groove.bars.length) };
        expect(listCells(overdubHits(emptyGroove, hits))).toEqual(listCells(groove));
      }),
      { seed: 21, numRuns: 40 },
    );
  },
);

test('ghost notes and accents are kept', () => {
  const hits = [90, 35, 88, 125].flatMap((velocity, index) => createHits('snare', [index * 24 + 0.2], velocity));
  expect(listNotes(overdubHits(BLANK, hits)).map(({ dynamic }) => dynamic)).toEqual([
    undefined,
    'ghost',
    undefined,
    'accent',
  ]);
});

test('a soft stroke 28 ms before a loud one is a flam', () => {
  const hits = [...createHits('snare', [23.1], 45), ...createHits('snare', [24.1], 100)];
  expect(listNotes(overdubHits(BLANK, hits))).toEqual([{ row: 'snare', tick: 24, ornament: 'flam' }]);
});

test('swung off-beats are written as eighths in a swung groove', () => {
  const groove = overdubHits({ ...BLANK, swing: 'eighths' }, createHits('ride', [0.2, 24.3, 39.6, 48.1, 71.8, 88.4]));
  expect(listRowTicks(groove, 'ride')).toEqual([0, 24, 36, 48, 72, 84]);
});

test('an overdub keeps the other drums', () => {
  const groove = setNote(BLANK, { barIndex: 0, beatIndex: 0, tick: 12, row: 'hihat' }, {});
  expect(listRowTicks(overdubHits(groove, createHits('kick', [0.3])), 'hihat')).toEqual([12]);
});

test('a later pass replaces the same drum only in the beats that it plays', () => {
  expect(listRowTicks(overdubHits(BLANK, createHits('kick', [12.2, 48.1, 95.7])), 'kick')).toEqual([0, 48]);
});

describe('transcribeLastBars', () => {
  const selection = { endBar: 20, maxBarCount: 2 };

  test('keeps the last played bars, without the closing downbeat and the silence after it', () => {
    const groove = transcribeLastBars(createHits('snare', [12.1, 120.2, 239.8, 288.1]), 100, selection);
    expect(listRowTicks(groove, 'snare')).toEqual([24, 144]);
  });

  test('ignores the bar in progress', () => {
    const groove = transcribeLastBars(createHits('snare', [24.1, 108.2]), 100, { ...selection, endBar: 1 });
    expect(groove.bars).toHaveLength(1);
  });

  test('returns null without hits', () => {
    expect(transcribeLastBars([], 100, selection)).toBeNull();
  });
});
