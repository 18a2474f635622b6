import type { BackingTrack } from '@/lib/score/score';

import {
  getFormatsSince,
  GUITAR_PRO_FORMATS,
  type GuitarProFormat,
} from '../../../support/guitar-pro/build-guitar-pro';
import { createDrumTrack, getRoundedTimesMs, parseTab } from '../../../support/guitar-pro/parse-tab';
import { createBeat, KICK, type Tab, type TabBeat, type TabTrack } from '../../../support/guitar-pro/tab';

const [CLEAN_GUITAR, DISTORTED_GUITAR] = [27, 30];

function createTab(beats: TabBeat[], trackFields?: Partial<TabTrack>): Tab {
  const guitar = { name: 'Guitar', program: CLEAN_GUITAR, bars: [{ beats }], ...trackFields };
  return { tracks: [guitar, createDrumTrack([createBeat(1, [KICK])])] };
}

function parseGuitarBar(format: GuitarProFormat, beats: TabBeat[], trackFields?: Partial<TabTrack>): BackingTrack {
  return parseTab(createTab(beats, trackFields), format).backingTracks[0];
}

describe.each(GUITAR_PRO_FORMATS)('%s', (format) => {
  test('reads the name and program', () => {
    expect(parseGuitarBar(format, [createBeat(4, [0])])).toMatchObject({ name: 'Guitar', program: CLEAN_GUITAR });
  });

  test('adds the tuning, capo and fret to get the pitch', () => {
    const { notes } = parseGuitarBar(format, [createBeat(4, [0, { fret: 3, stringIndex: 5 }])], { capoFret: 2 });

    expect(notes.map(({ pitch }) => pitch)).toEqual([66, 45]);
  });

  test('lengthens a note by its ties', () => {
    const tiedBeat = createBeat(4, [{ fret: 5, marks: ['tied'] }]);

    expect(parseGuitarBar(format, [createBeat(4, [5]), tiedBeat, tiedBeat]).notes).toMatchObject([
      { durationMs: 1500 },
    ]);
  });

  test.each([
    ['the next note on its string', createBeat(4, [2])],
    ['a rest', createBeat(4, [])],
  ])('sustains a let-ring note until %s', (_, lastBeat) => {
    const beats = [
      createBeat(4, [{ fret: 0, marks: ['letRing'] }]),
      createBeat(4, [{ fret: 0, stringIndex: 1 }]),
      lastBeat,
    ];

    expect(parseGuitarBar(format, beats).notes[0].durationMs).toBe(1000);
  });

  test('shortens a dead note to 40 ms', () => {
    const [, deadNote] = parseGuitarBar(format, [createBeat(4, [0, { fret: 0, marks: ['dead'] }])]).notes;

    expect(deadNote.durationMs).toBe(40);
  });

  test('lowers the velocity of a dead note', () => {
    const [openNote, deadNote] = parseGuitarBar(format, [createBeat(4, [0, { fret: 0, marks: ['dead'] }])]).notes;

    expect(deadNote.velocity).toBeLessThan(openNote.velocity);
  });

  test('plays a grace note before its main note', () => {
    const { notes } = parseGuitarBar(format, [createBeat(4, []), createBeat(4, [{ fret: 5, graceFrets: [3] }])]);

    expect(notes).toMatchObject([
      { timeMs: 450, pitch: 67 },
      { timeMs: 500, pitch: 69 },
    ]);
  });

  test('scales the velocity by the track volume and its changes', () => {
    const beats = [createBeat(4, [0]), ...[4, 0].map((volume) => createBeat(4, [0], { mix: { volume } }))];

    expect(parseGuitarBar(format, beats, { volume: 8 }).notes.map(({ velocity }) => velocity)).toEqual([59, 30]);
  });

  test('keeps the balance with a drum track whose volume is lowered', () => {
    const tracks = createTab([createBeat(4, [0])]).tracks.map((track) => ({ ...track, volume: 8 }));
    const { backingTracks, drumParts } = parseTab({ tracks }, format);

    expect(backingTracks[0].notes[0].velocity).toBe(drumParts[0].notes[0].velocity);
  });

  test('swings with the drums', () => {
    const tab = { ...createTab([createBeat(8, [0]), createBeat(8, [0])]), marks: [{ tripletFeel: 'Triplet8th' }] };

    expect(getRoundedTimesMs(parseTab(tab, format).backingTracks[0].notes)).toEqual([0, 333]);
  });

  test('omits a track without notes', () => {
    expect(parseTab(createTab([createBeat(1, [])]), format).backingTracks).toEqual([]);
  });
});

describe.each(getFormatsSince('gp4'))('%s', (format) => {
  test.each([
    ['palmMute', 140],
    ['staccato', 250],
  ] as const)('shortens a %s quarter note to %i ms', (mark, durationMs) => {
    expect(parseGuitarBar(format, [createBeat(4, [{ fret: 0, marks: [mark] }])]).notes).toMatchObject([{ durationMs }]);
  });

  test('plays a natural harmonic at the pitch of its node', () => {
    const { notes } = parseGuitarBar(format, [
      createBeat(4, [{ fret: 7, stringIndex: 5, marks: ['naturalHarmonic'] }]),
    ]);

    expect(notes[0].pitch).toBe(59);
  });

  test('expands tremolo picking into strokes', () => {
    const { notes } = parseGuitarBar(format, [createBeat(4, [0], { tremoloSlashCount: 2 })]);

    expect(getRoundedTimesMs(notes)).toEqual([0, 125, 250, 375]);
  });
});

test.each(GUITAR_PRO_FORMATS.filter((format) => format !== 'gpx'))('%s splits a track by program', (format) => {
  const beats = [CLEAN_GUITAR, DISTORTED_GUITAR, CLEAN_GUITAR].map((program) =>
    createBeat(4, [0], { mix: { program } }),
  );

  expect(parseTab(createTab(beats), format).backingTracks).toMatchObject([
    { name: 'Guitar', program: CLEAN_GUITAR, notes: [{ timeMs: 0 }, { timeMs: 1000 }] },
    { name: 'Guitar (sound 2)', program: DISTORTED_GUITAR, notes: [{ timeMs: 500 }] },
  ]);
});

test.each(getFormatsSince('gpx'))('%s finds the drum staff after a track with two staves', (format) => {
  const score = parseTab(createTab([createBeat(4, [0])], { isGrandStaff: true }), format);

  expect(score.drumParts[0].notes).toMatchObject([{ lane: 'kick' }]);
});
