import { parseScore } from '@/lib/formats/parse-score';

import { buildMidiFile } from '../../../../src/lib/formats/midi/build-midi-file';
import { buildPatternMidi } from '../../../support/build-pattern-midi';
import { createNote, parseMidiTracks } from '../../../support/midi-fixtures';

const KICK = createNote(0, 36);

describe('timing', () => {
  test('a file without tempo or meter is 4/4 at 120 BPM', () => {
    const score = parseMidiTracks([createNote(1920, 38, { velocity: 90 })]);

    expect(score.drumParts[0].notes).toEqual([{ timeMs: 2000, tick: 1920, lane: 'snare', velocity: 90, bar: 1 }]);
  });

  test('tempo events of every track are merged', () => {
    const score = parseMidiTracks(
      [{ tick: 480, type: 'tempo', bpm: 240 }],
      [{ tick: 0, type: 'tempo', bpm: 60 }, createNote(960, 38)],
    );

    expect(score.drumParts[0].notes[0].timeMs).toBe(1250);
  });

  test('a short first meter is a pickup bar', () => {
    const { bars } = parseMidiTracks([
      { tick: 0, type: 'meter', numerator: 1, denominator: 8 },
      { tick: 240, type: 'meter', numerator: 6, denominator: 8 },
      createNote(240, 36),
    ]);

    expect(bars).toMatchObject([
      { numerator: 1, endTick: 240 },
      { numerator: 6, denominator: 8, endTick: 1680 },
    ]);
  });

  test('a meter that cannot be written is ignored', () => {
    const { bars } = parseMidiTracks([{ tick: 0, type: 'meter', numerator: 3, denominator: 2 ** 200 }, KICK]);

    expect(bars).toMatchObject([{ numerator: 4, denominator: 4 }]);
  });

  test('a final hit just ahead of a bar line has a bar to be written in', () => {
    expect(parseMidiTracks([createNote(1910, 49)]).bars).toHaveLength(2);
  });

  test('a held final chord extends the score', () => {
    expect(parseMidiTracks([KICK, createNote(0, 60, { channel: 0, durationTicks: 3840 })]).bars).toHaveLength(2);
  });
});

describe('text', () => {
  const parseNamedFile = (name: string) => parseScore(buildMidiFile([{ name, events: [KICK] }]));

  test('the first track name is the embedded name, not the title', () => {
    expect(parseNamedFile('#default')).toMatchObject({ title: '', embeddedName: '#default' });
  });

  test('names are UTF-8, without trailing NULs', () => {
    expect(parseNamedFile('Batería ドラム \0\0').drumParts[0].name).toBe('Batería ドラム');
  });

  test('the name of a first track that is one of several instruments is no embedded name', () => {
    const piccolo = { name: 'Piccolo', events: [createNote(0, 84, { channel: 0 })] };

    expect(parseScore(buildMidiFile([piccolo, { events: [KICK] }])).embeddedName).toBe('');
  });

  test('markers name the sections of their bars', () => {
    const { bars } = parseMidiTracks([
      { tick: 1920, type: 'marker', text: 'Verse' },
      { tick: 9600, type: 'marker', text: 'After the last bar' },
      createNote(1920, 36),
    ]);

    expect(bars.map((bar) => bar.section)).toEqual([undefined, 'Verse']);
  });
});

describe('drum parts', () => {
  test('Roland edge notes 22 and 26 are a closed and an open hi-hat', () => {
    const { notes } = parseMidiTracks([createNote(0, 22), createNote(240, 26)]).drumParts[0];

    expect(notes.map(({ lane, articulation }) => [lane, articulation])).toEqual([
      ['hihat', undefined],
      ['hihat', 'open'],
    ]);
  });

  test('a kit split across tracks offers the union, then each track by note count', () => {
    const { drumParts } = parseScore(
      buildMidiFile([
        { name: 'Feet', events: [createNote(240, 36)] },
        { events: [createNote(0, 42), createNote(480, 38)] },
        { name: 'Tambourine', events: [createNote(0, 54)] },
      ]),
    );

    expect(drumParts.map(({ name, notes }) => [name, ...notes.map((note) => note.lane)])).toEqual([
      ['All drums', 'hihat', 'kick', 'snare'],
      ['Drums 2', 'hihat', 'snare'],
      ['Feet', 'kick'],
    ]);
  });
});

describe('dynamics', () => {
  test('strokes at 50 among strokes at 85 are ghost notes', () => {
    const score = parseMidiTracks([85, 50, 85, 50].map((velocity, index) => createNote(index * 240, 38, { velocity })));

    expect(score.drumParts[0].notes.map((note) => note.dynamic)).toEqual([undefined, 'ghost', undefined, 'ghost']);
  });

  const SYMBOLS = { ghost: 'g', accent: 'X', none: 'x' };

  test.each([
    ['soft and loud snare strokes are marked', 'snare', 'xgxX', 'xgxX'],
    ['a backbeat among ghost notes is a plain stroke', 'snare', 'ggXg', 'ggxg'],
    ['a uniformly soft part has no marks', 'snare', 'gggg', 'xxxx'],
    ['a uniformly loud part has no marks', 'snare', 'XXXX', 'xxxx'],
    ['a hi-hat has accents but no ghost notes', 'hihat', 'Xxgx', 'Xxxx'],
    ['a kick has no marks', 'kick', 'Xxgx', 'xxxx'],
  ])('%s', (_description, lane, row, expected) => {
    const { notes } = parseScore(buildPatternMidi({ bpm: 120, rows: { [lane]: row } })).drumParts[0];

    expect(notes.map((note) => SYMBOLS[note.dynamic ?? 'none']).join('')).toBe(expected);
  });
});

describe('backing tracks', () => {
  const createBassNote = (tick: number, durationTicks = 480) =>
    createNote(tick, 40, { channel: 1, velocity: 80, durationTicks });

  test('a melodic channel of a type 0 file is a backing track with its program', () => {
    const file = buildMidiFile(
      [{ events: [KICK, { tick: 0, type: 'program', channel: 1, program: 33 }, createBassNote(480)] }],
      { format: 0 },
    );

    expect(parseScore(file).backingTracks).toEqual([
      { name: 'Channel 2', program: 33, notes: [{ timeMs: 500, durationMs: 500, pitch: 40, velocity: 80 }] },
    ]);
  });

  test('a program change starts another backing track', () => {
    const { backingTracks } = parseMidiTracks([
      KICK,
      createBassNote(0),
      { tick: 480, type: 'program', channel: 1, program: 36 },
      createBassNote(480),
    ]);

    expect(backingTracks).toMatchObject([
      { program: 0, notes: [{ timeMs: 0 }] },
      { program: 36, notes: [{ timeMs: 500 }] },
    ]);
  });

  test('tracks that share a channel keep their own programs', () => {
    const { backingTracks } = parseMidiTracks(
      [KICK],
      [{ tick: 0, type: 'program', channel: 1, program: 33 }, createBassNote(0)],
      [{ tick: 0, type: 'program', channel: 1, program: 58 }, createBassNote(0)],
    );

    expect(backingTracks.map((track) => track.program)).toEqual([33, 58]);
  });

  test('a track without a program uses the one that a setup track sends', () => {
    const { backingTracks } = parseMidiTracks(
      [KICK, createBassNote(0)],
      [{ tick: 0, type: 'program', channel: 1, program: 33 }],
    );

    expect(backingTracks[0].program).toBe(33);
  });

  test('channel volume scales the velocities after it', () => {
    const { backingTracks } = parseMidiTracks([
      KICK,
      createBassNote(0),
      { tick: 480, type: 'controller', channel: 1, controller: 7, value: 50 },
      createBassNote(480),
    ]);

    expect(backingTracks[0].notes.map((note) => note.velocity)).toEqual([80, 40]);
  });

  test('a late note-off does not cut short the next note of its pitch', () => {
    const { backingTracks } = parseMidiTracks([KICK, createBassNote(0, 490), createBassNote(480)]);

    expect(backingTracks[0].notes.map((note) => note.durationMs)).toEqual([500, 500]);
  });

  test('a note without a note-off lasts a quarter note', () => {
    const { backingTracks } = parseMidiTracks([KICK, { tick: 0, type: 'raw', bytes: [0x91, 40, 80] }]);

    expect(backingTracks[0].notes[0].durationMs).toBe(500);
  });
});
