import type { Score } from '../score/score';
import { runTask, type Task } from '../task';
import { createGuitarProTask, isGuitarPro } from './guitar-pro/parse-guitar-pro';
import { isMidi } from './midi/midi-file';
import { createMidiTask } from './midi/parse-midi';
import { ParseError } from './parse-error';
import { assertPlayableSize } from './score-limits';
import { scaleProgress } from './task-steps';

/** Parses a sheet music file. The format is detected from `bytes`, because file extensions are unreliable. */
export function* createScoreTask(bytes: Uint8Array): Task<Score> {
  const score = yield* scaleProgress(createFormatTask(bytes), 0, 0.98);
  yield* scaleProgress(assertPlayableSize(score), 0.98, 1);
  return score;
}

function createFormatTask(bytes: Uint8Array): Task<Score> {
  if (bytes.length === 0) throw new ParseError('empty', 'byteLength is 0');
  if (isMidi(bytes)) return createMidiTask(bytes);
  if (isGuitarPro(bytes)) return createGuitarProTask(bytes);
  // Only files with the extension of a supported format get here, so an unknown signature is a damaged one.
  throw new ParseError('corrupt', 'file signature matches no sheet music format');
}

/** The blocking form of `createScoreTask`. */
export function parseScore(bytes: Uint8Array): Score {
  return runTask(createScoreTask(bytes));
}
