import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseScore } from '@/lib/formats/parse-score';
import { GENERAL_MIDI_KIT } from '@/lib/score/general-midi';

import { findScoreViolation } from '../../scripts/lib/find-score-violation';
import { readCorpusFiles } from '../../scripts/lib/song-sources';
import { findNoteMismatches, type LabelledNote } from '../support/find-note-mismatches';

type ExpectedFile = { drumTracks: { notes: [timeMs: number, pitch: number][] }[] };

/** The groove files were recorded on a Roland TD-11: the edges of its two crashes and the rim of its floor tom. */
const ROLAND_KEYS: Partial<Record<number, number>> = { 55: 49, 52: 57, 58: 43 };

const directory = path.join(process.env.CORPUS_DIRECTORY ?? '', 'midi');

/** Returns the kit notes of each expected part: the union of several tracks, then the tracks by note count. */
function readExpectedParts(fileName: string): LabelledNote[][] {
  const expected: ExpectedFile = JSON.parse(readFileSync(path.join(directory, `${fileName}.expected.json`), 'utf8'));
  const tracks = expected.drumTracks
    .map(({ notes }) =>
      notes.flatMap(([timeMs, pitch]) => {
        const kitNote = GENERAL_MIDI_KIT[(fileName.startsWith('groove-') && ROLAND_KEYS[pitch]) || pitch];
        return kitNote ? { timeMs, label: `${kitNote.lane} ${kitNote.articulation}` } : [];
      }),
    )
    .filter((notes) => notes.length > 0)
    .sort((first, second) => second.length - first.length);
  return tracks.length > 1 ? [tracks.flat(), ...tracks] : tracks;
}

const files = Object.entries(readCorpusFiles(directory)).map(([fileName, bytes]) => ({
  fileName,
  bytes,
  expectedParts: readExpectedParts(fileName),
}));

for (const { fileName, bytes, expectedParts } of files.filter((file) => file.expectedParts.length > 0)) {
  test(`${fileName} has its expected kit notes within 1 ms`, () => {
    const score = parseScore(bytes);

    expect(findScoreViolation(score)).toBeUndefined();
    expect(score.drumParts).toHaveLength(expectedParts.length);
    score.drumParts.forEach(({ notes }, index) => {
      const actual = notes.map(({ timeMs, lane, articulation }) => ({ timeMs, label: `${lane} ${articulation}` }));
      expect(findNoteMismatches(actual, expectedParts[index])).toEqual([]);
    });
  });
}

for (const { fileName, bytes } of files.filter((file) => file.expectedParts.length === 0)) {
  test(`${fileName} is reported as having no drums`, () => {
    expect(() => parseScore(bytes)).toThrow(expect.objectContaining({ code: 'noDrums' }));
  });
}
