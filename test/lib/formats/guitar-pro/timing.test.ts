import { getFormatsSince, GUITAR_PRO_FORMATS } from '../../../support/guitar-pro/build-guitar-pro';
import { createDrumTrack, getRoundedTimesMs, parseDrumBars, parseTab } from '../../../support/guitar-pro/parse-tab';
import { type BarMarks, createBeat, createRockTab, repeatItem, SNARE } from '../../../support/guitar-pro/tab';

const [WHOLE, QUARTER, EIGHTH, SIXTEENTH] = [1, 4, 8, 16].map((noteValue) => createBeat(noteValue, [SNARE]));
const SWING = { marks: [{ tripletFeel: 'Triplet8th' }] };

describe.each(GUITAR_PRO_FORMATS)('%s', (format) => {
  test('accumulates note values, dots and rests', () => {
    const beats = [{ ...EIGHTH, isDotted: true }, SIXTEENTH, createBeat(4, []), QUARTER];

    expect(getRoundedTimesMs(parseDrumBars(format, [beats]))).toEqual([0, 375, 1000]);
  });

  test.each([
    [3, 2],
    [5, 4],
    [7, 4],
    [9, 8],
  ])('gives a %i:%i tuplet exact ticks', (noteCount, replacedCount) => {
    const beat = createBeat(4 * replacedCount, [SNARE], { tuplet: [noteCount, replacedCount] });
    const { drumParts, ticksPerQuarter } = parseTab(
      { tracks: [createDrumTrack([...repeatItem(beat, noteCount), QUARTER])] },
      format,
    );
    const expectedTicks = Array.from({ length: noteCount + 1 }, (_, index) => (index * ticksPerQuarter) / noteCount);

    expect(drumParts[0].notes.map(({ tick }) => tick)).toEqual(expectedTicks);
  });

  test('does not drift after a tuplet whose ticks are rounded', () => {
    const beats = [...repeatItem(createBeat(32, [SNARE], { tuplet: [11, 8] }), 11), QUARTER];
    const { drumParts, ticksPerQuarter } = parseTab({ tracks: [createDrumTrack(beats)] }, format);

    expect(drumParts[0].notes[11].tick).toBe(ticksPerQuarter);
  });

  test('starts the bar after an underfull voice by the meter', () => {
    expect(getRoundedTimesMs(parseDrumBars(format, [[QUARTER], [QUARTER]]))).toEqual([0, 2000]);
  });

  test('assigns the excess of an overfull voice to the next bar, and drops it after the last bar', () => {
    const overfullBar = [createBeat(1, []), QUARTER];

    expect(parseDrumBars(format, [overfullBar, overfullBar])).toMatchObject([{ timeMs: 2000, bar: 1 }]);
  });

  test('keeps a meter until the next change', () => {
    const marks: BarMarks[] = [{ meter: [3, 4] }, {}, { meter: [7, 8] }];

    expect(parseTab({ marks, tracks: [createDrumTrack(...repeatItem([QUARTER], 3))] }, format).bars).toMatchObject([
      { numerator: 3, denominator: 4, endMs: 1500 },
      { numerator: 3, denominator: 4, endMs: 3000 },
      { numerator: 7, denominator: 8, endMs: 4750 },
    ]);
  });

  test('applies a mid-bar tempo change from another track', () => {
    const guitar = { program: 27, bars: [{ beats: [createBeat(2, [0]), createBeat(2, [], { mix: { bpm: 60 } })] }] };
    const score = parseTab({ tracks: [createDrumTrack(repeatItem(QUARTER, 4)), guitar] }, format);

    expect(getRoundedTimesMs(score.drumParts[0].notes)).toEqual([0, 500, 1000, 2000]);
  });

  test('swings the times of paired eighths and keeps their ticks straight', () => {
    const swungNotes = parseDrumBars(format, [repeatItem(EIGHTH, 4)], SWING);
    const straightNotes = parseDrumBars(format, [repeatItem(EIGHTH, 4)]);

    expect(getRoundedTimesMs(swungNotes)).toEqual([0, 333, 500, 833]);
    expect(swungNotes.map(({ tick }) => tick)).toEqual(straightNotes.map(({ tick }) => tick));
  });

  test('does not swing eighths that are not an on-beat pair', () => {
    const notes = parseDrumBars(format, [[SIXTEENTH, SIXTEENTH, EIGHTH, EIGHTH, QUARTER]], SWING);

    expect(getRoundedTimesMs(notes)).toEqual([0, 125, 250, 500, 750]);
  });

  test('names a section once, although its bars are repeated', () => {
    const marks = [{ section: 'Verse', isRepeatStart: true, passCount: 2 }, { section: 'Chorus' }];
    const { bars } = parseTab(createRockTab({ barCount: 2, marks }), format);

    expect(bars.map(({ section }) => section)).toEqual(['Verse', undefined, 'Chorus']);
  });
});

test.each(getFormatsSince('gp5.00'))('%s swings sixteenths only in the marked bar', (format) => {
  const notes = parseDrumBars(format, repeatItem([SIXTEENTH, SIXTEENTH], 2), {
    marks: [{ tripletFeel: 'Triplet16th' }],
  });

  expect(getRoundedTimesMs(notes)).toEqual([0, 167, 2000, 2125]);
});

describe.each(getFormatsSince('gpx'))('%s', (format) => {
  test.each([
    ['Dotted8th', 375],
    ['Scottish8th', 125],
  ])('plays the second eighth of a %s pair at %i ms', (tripletFeel, timeMs) => {
    expect(parseDrumBars(format, [[EIGHTH, EIGHTH]], { marks: [{ tripletFeel }] })[1].timeMs).toBe(timeMs);
  });

  test('multiplies nested tuplets', () => {
    const beats = repeatItem(createBeat(8, [SNARE], { tuplet: [3, 2], secondaryTuplet: [3, 2] }), 4);

    expect(getRoundedTimesMs(parseDrumBars(format, [beats]))).toEqual([0, 111, 222, 333]);
  });

  test('makes a pickup bar as long as its longest voice in any track', () => {
    const guitar = { program: 27, bars: [{ beats: [createBeat(4, [0])] }, { beats: [] }] };
    const score = parseTab({ hasPickupBar: true, tracks: [guitar, createDrumTrack([EIGHTH], [WHOLE])] }, format);

    expect(score.bars).toMatchObject([{ numerator: 4, endMs: 500 }, { endMs: 2500 }]);
  });
});
