import type { NoteEvent, Score } from '@/lib/score/score';

import {
  buildMidiFile,
  type MidiFileEvent,
  type MidiFileTrack,
} from '../../../../src/lib/formats/midi/build-midi-file';
import { createNote } from '../../../support/midi-fixtures';
import { formatLanes, loadSongFiles } from '../../../support/song-fixtures';

const [DOUBLE_KICK, KICK, RED, YELLOW, BLUE, GREEN] = [95, 96, 97, 98, 99, 100];
const [FLAM_MARKER, YELLOW_TOM_MARKER, ROLL_MARKER] = [109, 110, 126];
const OCTAVE = 12;

async function loadScore(tracks: MidiFileTrack[]): Promise<Score> {
  return (await loadSongFiles({ 'notes.mid': buildMidiFile(tracks), 'song.ini': '[song]\npro_drums = True' })).score;
}

async function loadParts(events: MidiFileEvent[]): Promise<Record<string, NoteEvent[]>> {
  const { drumParts } = await loadScore([{ events: [] }, { name: 'PART DRUMS', events }]);
  return Object.fromEntries(drumParts.map(({ name, notes }) => [name, notes]));
}

describe('tracks', () => {
  const drumTrack = { name: 'PART DRUMS', events: [createNote(480, RED)] };

  test('the first track sets the tempo', async () => {
    const score = await loadScore([{ events: [{ tick: 0, type: 'tempo', bpm: 60 }] }, drumTrack]);

    expect(score.drumParts[0].notes[0].timeMs).toBe(1000);
  });

  test.each(['[section Verse 1a]', '[prc_verse_1a]', 'section verse_1a'])(
    '%s in EVENTS names a section',
    async (text) => {
      const { bars } = await loadScore([{ name: 'EVENTS', events: [{ tick: 0, type: 'text', text }] }, drumTrack]);

      expect(bars[0].section).toBe('Verse 1a');
    },
  );

  test('the legacy name PART DRUM is accepted', async () => {
    expect((await loadScore([{ ...drumTrack, name: 'PART DRUM' }])).drumParts).toHaveLength(1);
  });

  test('the part name can follow another track name', async () => {
    const events: MidiFileEvent[] = [{ tick: 0, type: 'trackName', text: 'PART DRUMS' }, ...drumTrack.events];

    expect((await loadScore([{ name: 'export', events }])).drumParts).toHaveLength(1);
  });

  test('another instrument is not the drum part', async () => {
    await expect(loadScore([{ ...drumTrack, name: 'PART GUITAR' }])).rejects.toMatchObject({ code: 'noDrums' });
  });

  test.each(['PART DRUMS_2X', 'PART REAL_DRUMS_PS'])('%s is read when PART DRUMS has no notes', async (name) => {
    const { drumParts } = await loadScore([
      { name: 'PART DRUMS', events: [] },
      { ...drumTrack, name },
    ]);

    expect(drumParts).toMatchObject([{ name: 'expert', notes: [{ lane: 'snare' }] }]);
  });
});

describe('further drum tracks', () => {
  const [OPEN_PHRASE, PEDAL_PHRASE, EXPERT, EASY] = [5, 6, 3, 0];
  const HIHATS = [0, 240, 480].map((tick) => createNote(tick, YELLOW));

  /** Covers the second of `HIHATS`. */
  function createPhrase(type: number, difficulty = EXPERT): MidiFileEvent[] {
    return [1, 0].map((value, index) => ({
      tick: 239 + index * 50,
      type: 'sysex',
      payload: [0x50, 0x53, 0, 0, difficulty, type, value],
    }));
  }

  async function loadArticulations(eventsByName: Record<string, MidiFileEvent[]>): Promise<string[]> {
    const { drumParts } = await loadScore(Object.entries(eventsByName).map(([name, events]) => ({ name, events })));
    return drumParts[0].notes.map(({ lane, articulation }) => articulation ?? lane);
  }

  test.each([
    ['opens the hi-hat of PART DRUMS', createPhrase(OPEN_PHRASE), 'open'],
    ['applies only to its own difficulty', createPhrase(OPEN_PHRASE, EASY), 'hihat'],
    ['does not give a note of PART DRUMS to the pedal', createPhrase(PEDAL_PHRASE), 'hihat'],
  ])('a phrase of PART REAL_DRUMS_PS %s', async (_description, phrase, expected) => {
    const articulations = await loadArticulations({
      'PART DRUMS': HIHATS,
      'PART REAL_DRUMS_PS': [...HIHATS, ...phrase],
    });

    expect(articulations).toEqual(['hihat', expected, 'hihat']);
  });

  test('PART REAL_DRUMS_PS alone has its pedal notes', async () => {
    expect(await loadArticulations({ 'PART REAL_DRUMS_PS': [...HIHATS, ...createPhrase(PEDAL_PHRASE)] })).toEqual([
      'hihat',
      'pedal',
      'hihat',
    ]);
  });

  test('the kicks that only PART DRUMS_2X has are double kicks', async () => {
    const articulations = await loadArticulations({
      'PART DRUMS': [createNote(0, KICK), createNote(480, RED)],
      'PART DRUMS_2X': [0, 240, 480].map((tick) => createNote(tick, KICK)),
    });

    expect(articulations).toEqual(['kick', 'doubleKick', 'snare', 'doubleKick']);
  });
});

describe('notes', () => {
  test('each octave is one difficulty', async () => {
    const parts = await loadParts([60, 73, 86, 99].map((pitch) => createNote(0, pitch)));

    expect(parts).toMatchObject({
      easy: [{ lane: 'kick' }],
      medium: [{ lane: 'snare' }],
      hard: [{ lane: 'hihat' }],
      expert: [{ lane: 'ride' }],
    });
  });

  test('animation and phrase notes are not hits', async () => {
    const parts = await loadParts([24, 51, KICK, 103, 105, 116, 120, 124].map((pitch) => createNote(0, pitch)));

    expect(formatLanes(Object.values(parts).flat())).toBe('kick');
  });

  test('note 95 is an Expert double kick', async () => {
    expect(await loadParts([createNote(0, DOUBLE_KICK)])).toMatchObject({
      expert: [{ lane: 'kick', articulation: 'doubleKick' }],
    });
  });

  test.each([
    ['[ENABLE_CHART_DYNAMICS]', ['ghost', undefined, 'accent']],
    ['ENABLE_CHART_DYNAMICS', ['ghost', undefined, 'accent']],
    ['[idle]', [undefined, undefined, undefined]],
  ])('with the text %s, velocities 1, 100 and 127 are %j', async (text, expected) => {
    const notes = [1, 100, 127].map((velocity, index) => createNote(index * 480, RED, { velocity }));

    const { expert } = await loadParts([...notes, { tick: 0, type: 'text', text }]);

    expect(expert.map((note) => note.dynamic)).toEqual(expected);
  });
});

describe('markers', () => {
  test('pro pads are cymbals by default', async () => {
    const { expert } = await loadParts([YELLOW, BLUE, GREEN].map((pitch) => createNote(0, pitch)));

    expect(formatLanes(expert)).toBe('hihat ride crash');
  });

  test('a tom marker covers every difficulty up to, excluding, its note-off', async () => {
    const notes = [0, 240, 480].flatMap((tick) => [createNote(tick, YELLOW), createNote(tick, YELLOW - OCTAVE)]);

    const { hard, expert } = await loadParts([...notes, createNote(0, YELLOW_TOM_MARKER, { durationTicks: 480 })]);

    expect([hard, expert].map(formatLanes)).toEqual(['tom1 tom1 hihat', 'tom1 tom1 hihat']);
  });

  test('a tom marker stays active after the note-off of the adjoining marker before it', async () => {
    const createEdge = (tick: number, velocity: number): MidiFileEvent => ({
      tick,
      type: 'raw',
      bytes: [0x90, YELLOW_TOM_MARKER, velocity],
    });
    const edges = [createEdge(0, 100), createEdge(240, 100), createEdge(240, 0), createEdge(480, 0)];

    const { expert } = await loadParts([...edges, createNote(360, YELLOW), createNote(480, YELLOW)]);

    expect(formatLanes(expert)).toBe('tom1 hihat');
  });

  test('a flam marker makes the hand note one flam and leaves the kick plain', async () => {
    const { expert } = await loadParts([KICK, RED, FLAM_MARKER].map((pitch) => createNote(0, pitch)));

    expect(expert.map((note) => note.ornament)).toEqual([undefined, 'flam']);
  });

  test('a mix event flips only its own difficulty', async () => {
    const { hard, expert } = await loadParts([
      createNote(0, RED),
      createNote(0, RED - OCTAVE),
      { tick: 0, type: 'text', text: '[mix 3 drums0d]' },
    ]);

    expect([hard, expert].map(formatLanes)).toEqual(['snare', 'hihat']);
  });

  test.each([
    [100, [undefined, 'roll']],
    [45, ['roll', 'roll']],
  ])('a roll of velocity %d gives Hard and Expert the ornaments %j', async (velocity, expected) => {
    const notes = [0, 60].flatMap((tick) => [createNote(tick, RED), createNote(tick, RED - OCTAVE)]);

    const { hard, expert } = await loadParts([...notes, createNote(0, ROLL_MARKER, { velocity, durationTicks: 120 })]);

    expect([hard[0].ornament, expert[0].ornament]).toEqual(expected);
  });
});
