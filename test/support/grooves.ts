import * as fc from 'fast-check';

import {
  getAvailableGrids,
  getBarTicks,
  getBeatSpans,
  GROOVE_ROWS,
  isFootRow,
  ROW_ARTICULATIONS,
  sortNotes,
  STEP_TICKS,
} from '@/lib/groove/groove';

function createNoteArbitrary(ticks) {
  return fc.constantFrom(...GROOVE_ROWS).chain((row) =>
    fc.record({
      row: fc.constant(row),
      tick: fc.constantFrom(...ticks),
      articulation: fc.constantFrom(undefined, ...(ROW_ARTICULATIONS[row] ?? [])),
      dynamic: fc.constantFrom(undefined, 'accent', 'ghost'),
      ornament: fc.constantFrom(undefined, ...(isFootRow(row) ? [] : ['flam', 'drag', 'buzz'])),
      hand: fc.constantFrom(undefined, ...(isFootRow(row) ? [] : ['R', 'L'])),
    }),
  );
}

function createBeatArbitrary(span) {
  return fc.constantFrom(...getAvailableGrids(span)).chain((grid) => {
    const ticks = Array.from({ length: span.tickCount / STEP_TICKS[grid] }, (_, index) => index * STEP_TICKS[grid]);
    return fc
      .uniqueArray(createNoteArbitrary(ticks), { selector: ({ row, tick }) => `${row} ${tick}`, maxLength: 6 })
      .map((notes) => ({ grid, notes: sortNotes(notes) }));
  });
}

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'<>&"\'/\\.:% \n\0', ']]>', '-->', '\ud83e'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  ),
  maxLength: 20,
});

/** Any groove with at least one note. */
export const grooveArbitrary = fc
  .oneof(
    fc.record({ numerator: fc.integer({ min: 2, max: 7 }), denominator: fc.constant(4) }),
    fc.record({ numerator: fc.integer({ min: 2, max: 15 }), denominator: fc.constant(8) }),
  )
  .chain((meter) =>
    fc.record({
      title: textArbitrary,
      instructions: textArbitrary,
      bpm: fc.integer({ min: 30, max: 320 }),
      goalBpm: fc.option(fc.integer({ min: 30, max: 320 })),
      meter: fc.constant(meter),
      swing: meter.denominator === 4 ? fc.constantFrom(null, 'eighths', 'sixteenths') : fc.constant(null),
      bars: fc.array(fc.tuple(...getBeatSpans(meter).map(createBeatArbitrary)), { minLength: 1, maxLength: 4 }),
    }),
  )
  .filter((groove) => listNotes(groove).length > 0);

/** Returns the notes with ticks that count from the start of the groove. */
export function listNotes({ meter, bars }) {
  const spans = getBeatSpans(meter);
  return bars.flatMap((bar, barIndex) =>
    bar.flatMap(({ notes }, beatIndex) =>
      notes.map((note) => ({ ...note, tick: barIndex * getBarTicks(meter) + spans[beatIndex].startTick + note.tick })),
    ),
  );
}

export function listRowTicks(groove, row) {
  return listNotes(groove)
    .filter((note) => note.row === row)
    .map(({ tick }) => tick);
}
