import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { isJudgedNote } from '@/lib/engine/accepted-lanes';
import { getNoteGrade } from '@/lib/engine/grades';
import { ParseError } from '@/lib/formats/parse-error';
import { parseScore } from '@/lib/formats/parse-score';
import { loadSong } from '@/lib/formats/song/load-song';

import { openDirectorySource } from '../../scripts/lib/song-sources';
import { replayThroughKit } from '../support/replay-through-kit';

const entries = ['midi', 'guitar-pro', 'songs'].flatMap((directoryName) =>
  readdirSync(path.join(process.env.CORPUS_DIRECTORY, directoryName))
    .filter((name) => !name.endsWith('.json'))
    .map((name) => `${directoryName}/${name}`),
);

/** Returns null for a file without drums. */
async function loadScore(entry) {
  const entryPath = path.join(process.env.CORPUS_DIRECTORY, entry);
  try {
    if (entry.startsWith('songs/')) return (await loadSong(openDirectorySource(entryPath))).score;
    return parseScore(new Uint8Array(readFileSync(entryPath)));
  } catch (error) {
    if (error instanceof ParseError && error.code === 'noDrums') return null;
    throw error;
  }
}

const cases = entries.flatMap((entry) => [0.5, 1, 2].map((rate) => [entry, rate]));

test.each(cases)('an on-time MIDI replay of %s at rate %d scores every note Perfect', async (entry, rate) => {
  const score = await loadScore(entry);
  const defects = (score?.drumParts ?? []).flatMap(({ name, notes }) => {
    const engine = replayThroughKit(score, notes, rate);
    const imperfectNotes = notes.filter(
      (note, index) => isJudgedNote(note) && getNoteGrade(engine.getNoteGrades(), index, 0) !== 'perfect',
    );
    const { strayCount } = engine.getStats();
    return imperfectNotes.length + strayCount > 0 ? { name, strayCount, imperfectNotes } : [];
  });
  expect(defects).toEqual([]);
});
