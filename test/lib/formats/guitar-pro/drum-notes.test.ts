import { getFormatsSince, GUITAR_PRO_FORMATS } from '../../../support/guitar-pro/build-guitar-pro';
import { createDrumTrack, getRoundedTimesMs, parseDrumBars, parseTab } from '../../../support/guitar-pro/parse-tab';
import { createBeat, HI_HAT, KICK, LOW_TOM, repeatItem, SNARE } from '../../../support/guitar-pro/tab';

const SNARE_QUARTER = createBeat(4, [SNARE]);
const [SIDE_STICK, HI_HAT_PEDAL, CRASH, RIDE_BELL, COWBELL] = [37, 44, 49, 53, 56];
const [BELL_TREE, RIM_SHOT, HALF_OPEN_HI_HAT] = [84, 91, 92];

describe.each(GUITAR_PRO_FORMATS)('%s', (format) => {
  test('maps input ids to lanes and articulations', () => {
    const inputIds = [KICK, RIM_SHOT, SIDE_STICK, HALF_OPEN_HI_HAT, HI_HAT_PEDAL, LOW_TOM, CRASH, RIDE_BELL];
    const notes = parseDrumBars(format, [inputIds.map((inputId) => createBeat(8, [inputId]))]);

    expect(notes.map(({ lane, articulation }) => ({ lane, articulation }))).toEqual([
      { lane: 'kick' },
      { lane: 'snare' },
      { lane: 'snare', articulation: 'sideStick' },
      { lane: 'hihat', articulation: 'open' },
      { lane: 'hihat', articulation: 'pedal' },
      { lane: 'tom2' },
      { lane: 'crash' },
      { lane: 'ride', articulation: 'bell' },
    ]);
  });

  test('omits percussion that is not part of the kit', () => {
    expect(parseDrumBars(format, [[createBeat(4, [COWBELL, BELL_TREE, KICK])]])).toMatchObject([{ lane: 'kick' }]);
  });

  test('marks ghost notes and accents, and scales their velocity', () => {
    const ghost = createBeat(4, [{ fret: SNARE, marks: ['ghost'] }]);
    const accent = createBeat(4, [{ fret: SNARE, marks: ['accent'] }]);
    const notes = parseDrumBars(format, [[ghost, SNARE_QUARTER, accent]]);

    expect(notes.map(({ dynamic, velocity }) => [dynamic, velocity])).toEqual([
      ['ghost', 48],
      [undefined, 95],
      ['accent', 124],
    ]);
  });

  test('takes the velocity from the dynamic', () => {
    const beats = [1, 5, 8].map((dynamicLevel) => createBeat(4, [SNARE], { dynamicLevel }));

    expect(parseDrumBars(format, [beats]).map(({ velocity }) => velocity)).toEqual([15, 79, 127]);
  });

  test('does not strike a tied note', () => {
    const beats = [createBeat(4, [CRASH]), createBeat(4, [{ fret: CRASH, marks: ['tied'] }]), SNARE_QUARTER];

    expect(getRoundedTimesMs(parseDrumBars(format, [beats]))).toEqual([0, 1000]);
  });

  test.each([false, true])('reads a flam as one note at its written time when isGraceOnBeat is %s', (isGraceOnBeat) => {
    const flam = createBeat(4, [{ fret: LOW_TOM, graceFrets: [LOW_TOM], isGraceOnBeat }]);
    const notes = parseDrumBars(format, [[createBeat(4, []), flam, SNARE_QUARTER]], { bpm: 100 });

    expect(notes).toMatchObject([{ timeMs: 600, lane: 'tom2', ornament: 'flam' }, { timeMs: 1200 }]);
    expect(notes[0].graceLane).toBeUndefined();
  });

  test('gives a grace note of another lane to the drum that is played by hand', () => {
    const notes = parseDrumBars(format, [[createBeat(4, [KICK, CRASH, { fret: LOW_TOM, graceFrets: [SNARE] }])]]);

    expect(notes.filter(({ ornament }) => ornament)).toMatchObject([{ lane: 'tom2', graceLane: 'snare' }]);
  });

  test('keeps a grace note as a note when its main note is not part of the kit', () => {
    const beats = [createBeat(4, []), createBeat(4, [{ fret: COWBELL, graceFrets: [SNARE] }])];

    expect(parseDrumBars(format, [beats])).toMatchObject([{ lane: 'snare', timeMs: 500 }]);
  });

  test('orders drum parts by their kit note count and omits parts without any', () => {
    const tracks = [
      { name: 'Cowbell', ...createDrumTrack(repeatItem(createBeat(8, [COWBELL]), 8)) },
      { name: 'Overdub', ...createDrumTrack([SNARE_QUARTER]) },
      { name: 'Phil', ...createDrumTrack(repeatItem(SNARE_QUARTER, 4)) },
    ];

    expect(parseTab({ tracks }, format).drumParts.map(({ name }) => name)).toEqual(['Phil', 'Overdub']);
  });

  test('names an unnamed drum track', () => {
    expect(parseTab({ tracks: [createDrumTrack([SNARE_QUARTER])] }, format).drumParts[0].name).toBe('Drums');
  });
});

describe.each(getFormatsSince('gp4'))('%s rolls', (format) => {
  test.each([
    [1, 250],
    [2, 125],
    [3, 62.5],
  ])('reads %i slashes as one roll with a stroke every %d ms', (tremoloSlashCount, rollStrokeMs) => {
    const notes = parseDrumBars(format, [[createBeat(2, [SNARE], { tremoloSlashCount })]]);

    expect(notes).toMatchObject([{ timeMs: 0, ornament: 'roll', rollEndMs: 1000, rollStrokeMs }]);
  });

  test('continues a roll through a tie into the next bar', () => {
    const roll = createBeat(1, [SNARE], { tremoloSlashCount: 3 });
    const tiedRoll = createBeat(4, [{ fret: SNARE, marks: ['tied'] }], { tremoloSlashCount: 3 });

    expect(parseDrumBars(format, [[roll], [tiedRoll]])).toMatchObject([{ timeMs: 0, rollEndMs: 2500 }]);
  });
});

test.each(getFormatsSince('gp5.00'))('%s merges two voices in time order', (format) => {
  const bar = {
    beats: repeatItem(createBeat(2, [HI_HAT]), 2),
    secondVoice: [createBeat(4, []), createBeat(4, [KICK])],
  };

  expect(parseTab({ tracks: [{ bars: [bar] }] }, format).drumParts[0].notes).toMatchObject([
    { timeMs: 0, lane: 'hihat' },
    { timeMs: 500, lane: 'kick' },
    { timeMs: 1000, lane: 'hihat' },
  ]);
});

test.each(getFormatsSince('gpx'))('%s reads two grace notes as a drag', (format) => {
  const notes = parseDrumBars(format, [[createBeat(4, [{ fret: SNARE, graceFrets: [SNARE, SNARE] }])]]);

  expect(notes).toMatchObject([{ timeMs: 0, ornament: 'drag' }]);
});
