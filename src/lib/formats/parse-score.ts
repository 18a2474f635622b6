import type { Score } from '../score/score';
import { runTask, type Task } from '../task';
import { createGuitarProTask, isGuitarPro } from './guitar-pro/parse-guitar-pro';
import { isMidi } from './midi/midi-file';
import { createMidiTask } from './midi/parse-midi';
import { ParseError } from './parse-error';

/** Parses a sheet music file. The format is detected from `bytes`, because file extensions are unreliable. */
export function* createScoreTask(bytes: Uint8Array): Task<Score> {
  if (bytes.length === 0) throw new ParseError('empty', 'byteLength is 0');
  if (isMidi(bytes)) return yield* createMidiTask(bytes);
  if (isGuitarPro(bytes)) return yield* createGuitarProTask(bytes);
  throw new ParseError('unsupported', 'file signature is neither Standard MIDI nor Guitar Pro');
}

/** The blocking form of `createScoreTask`. */
export function parseScore(bytes: Uint8Array): Score {
  return runTask(createScoreTask(bytes));
}
