import { ParseError, type ParseErrorCode } from '@/lib/formats/parse-error';
import { parseScore } from '@/lib/formats/parse-score';
import { loadSong } from '@/lib/formats/song/load-song';
import type { Score } from '@/lib/score/score';

import { findScoreViolation } from '../lib/find-score-violation';
import { createMemorySource, isSongDirectory, openMemorySngSource } from '../lib/song-sources';

/** The files of a song directory, or a single sheet music file or .sng container. `fileName` is the one to mutate. */
export type FuzzInput = { fileName: string; files: Record<string, Uint8Array> };

async function parseInput({ fileName, files }: FuzzInput): Promise<Score> {
  if (fileName.endsWith('.sng')) return (await loadSong(await openMemorySngSource(fileName, files[fileName]))).score;
  if (isSongDirectory(Object.keys(files))) return (await loadSong(createMemorySource('song', files))).score;
  return parseScore(files[fileName]);
}

/** Resolves with the outcome when `input` ends in a valid `Score` or a `ParseError`, and rejects otherwise. */
export async function checkInput(input: FuzzInput): Promise<'score' | ParseErrorCode> {
  try {
    const violation = findScoreViolation(await parseInput(input));
    if (violation) throw new Error(violation);
    return 'score';
  } catch (error) {
    if (error instanceof ParseError) return error.code;
    throw error;
  }
}
