import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseScore } from '@/lib/formats/parse-score';
import { loadSong } from '@/lib/formats/song/load-song';
import { GENERAL_MIDI_KIT } from '@/lib/score/general-midi';
import type { Score } from '@/lib/score/score';

import { openDirectorySource } from '../../scripts/lib/song-sources';
import { findCollisions, findUnbalancedBars, findUnprintedNotes } from '../support/find-notation-defects';
import { measurePart } from '../support/notation';

/** A phone and a tablet, in staff spaces. */
const PAGE_WIDTHS = [42, 102];
const STYLES = [{}, { isChart: true }, { hasTwoVoices: true }];

const corpusDirectory = process.env.CORPUS_DIRECTORY ?? '';

function listEntries(directoryName: string) {
  const directory = path.join(corpusDirectory, directoryName);
  return readdirSync(directory).map((name) => ({ name, entryPath: path.join(directory, name) }));
}

function expectCleanNotation(score: Score) {
  for (const part of score.drumParts) {
    for (const style of STYLES) {
      const measured = measurePart(score, style, part);
      expect(findUnbalancedBars(measured, score.ticksPerQuarter)).toEqual([]);
      expect(findUnprintedNotes(measured, part.notes.length)).toEqual([]);
      expect(PAGE_WIDTHS.flatMap((pageWidth) => findCollisions(measured, pageWidth))).toEqual([]);
    }
  }
}

function readJson(file: string) {
  return JSON.parse(readFileSync(file, 'utf8'));
}

function hasKitNotes(sheetPath: string) {
  const { drumTracks } = readJson(`${sheetPath}.expected.json`);
  return drumTracks.some(({ notes }) => notes.some(([, pitch]) => pitch in GENERAL_MIDI_KIT));
}

const sheets = [...listEntries('midi'), ...listEntries('guitar-pro'), ...listEntries('musicxml')].filter(
  ({ name, entryPath }) => !name.endsWith('.json') && hasKitNotes(entryPath),
);
const songs = listEntries('songs').filter(
  ({ entryPath }) => readJson(path.join(entryPath, 'expected.json')).drumType !== null,
);

test.each(sheets)('sheet $name is engraved complete and without collisions', ({ entryPath }) => {
  expectCleanNotation(parseScore(new Uint8Array(readFileSync(entryPath))));
});

test.each(songs)('song $name is engraved complete and without collisions', async ({ entryPath }) => {
  expectCleanNotation((await loadSong(openDirectorySource(entryPath))).score);
});
