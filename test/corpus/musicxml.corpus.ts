import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseScore } from '@/lib/formats/parse-score';
import { GENERAL_MIDI_KIT } from '@/lib/score/general-midi';
import type { DrumPart } from '@/lib/score/score';

import { findScoreViolation } from '../../scripts/lib/find-score-violation';
import { readCorpusFiles } from '../../scripts/lib/song-sources';
import { findNoteMismatches, type LabelledNote } from '../support/find-note-mismatches';

type ExpectedTrack = {
  name: string;
  noteCount: number;
  barCount: number;
  notes: [timeMs: number, key: number, kind?: 'grace' | 'roll' | 'ghost'][];
};
type ExpectedFile = { drumTracks: ExpectedTrack[]; barOrder?: number[] };

/** The times of closed hi-hats that an open mark opens, as the caveats of their files state. */
const OPEN_MARK_TIMES_MS: Partial<Record<string, number[]>> = {
  'derived-pickup-ghost-open.musicxml': [1500, 3900],
};

const directory = path.join(process.env.CORPUS_DIRECTORY ?? '', 'musicxml');

function getExpectedNotes({ notes }: ExpectedTrack, openMarkTimesMs: number[] = []): LabelledNote[] {
  const graceTimesMs = notes.filter(([, , kind]) => kind === 'grace').map(([timeMs]) => timeMs);
  return notes
    .filter(([, , kind]) => kind !== 'grace')
    .map(([timeMs, key, kind]) => {
      const kitNote = GENERAL_MIDI_KIT[key === 42 && openMarkTimesMs.includes(timeMs) ? 46 : key];
      const mark = graceTimesMs.includes(timeMs) ? 'grace' : kind;
      return { timeMs, label: kitNote ? `${kitNote.lane} ${kitNote.articulation} ${mark}` : `percussion ${key}` };
    });
}

function getActualNotes({ notes, percussionNotes = [] }: DrumPart): LabelledNote[] {
  const marks = { flam: 'grace', drag: 'grace', roll: 'roll', buzz: 'roll', ghost: 'ghost', accent: undefined };
  return [
    ...notes.map(({ timeMs, lane, articulation, ornament, dynamic }) => ({
      timeMs,
      label: `${lane} ${articulation} ${marks[ornament ?? dynamic ?? 'accent']}`,
    })),
    ...percussionNotes.map(({ timeMs, pitch }) => ({ timeMs, label: `percussion ${pitch}` })),
  ];
}

const files = Object.entries(readCorpusFiles(directory)).map(([fileName, bytes]) => {
  const expected: ExpectedFile = JSON.parse(readFileSync(path.join(directory, `${fileName}.expected.json`), 'utf8'));
  return { fileName, bytes, ...expected };
});

describe.each(files.filter(({ drumTracks }) => drumTracks.length > 0))('$fileName', (file) => {
  const { fileName, bytes, drumTracks, barOrder = [...Array(drumTracks[0].barCount).keys()] } = file;

  test('is a valid Score', () => {
    expect(findScoreViolation(parseScore(bytes))).toBeUndefined();
  });

  test('plays its bars in the expected order', () => {
    expect(parseScore(bytes).bars.map((bar) => bar.written?.index)).toEqual(barOrder);
  });

  test('matches the expected notes of each part within 1 ms', () => {
    const { drumParts } = parseScore(bytes);
    const expectedTracks = [...drumTracks].sort((first, second) => second.noteCount - first.noteCount);

    expect(drumParts.map((part) => part.name)).toEqual(expectedTracks.map((track) => track.name));
    drumParts.forEach((part, index) => {
      const expectedNotes = getExpectedNotes(expectedTracks[index], OPEN_MARK_TIMES_MS[fileName]);
      expect(findNoteMismatches(getActualNotes(part), expectedNotes)).toEqual([]);
    });
  });
});

test.each(files.filter(({ drumTracks }) => drumTracks.length === 0))('$fileName reports noDrums', ({ bytes }) => {
  expect(() => parseScore(bytes)).toThrow(expect.objectContaining({ code: 'noDrums' }));
});
