import type { Score } from '../score/score';
import { runTask, type Task } from '../task';
import { isMidi } from './midi/midi-file';
import type { MidiOptions } from './midi/midi-reading';
import { createMidiTask } from './midi/parse-midi';
import { ParseError } from './parse-error';
import { readWrittenScore } from './read-written-score';
import { assertPlayableSize } from './score-limits';
import { scaleProgress } from './task-steps';
import { convertToScore } from './written/convert-to-score';

/** Parses a sheet music file. The format is detected from `bytes`, because file extensions are unreliable. */
export function* createScoreTask(bytes: Uint8Array, midiOptions: MidiOptions = {}): Task<Score> {
  const score = yield* scaleProgress(createFormatTask(bytes, midiOptions), 0, 0.98);
  yield* scaleProgress(assertPlayableSize(score), 0.98, 1);
  return score;
}

function* createFormatTask(bytes: Uint8Array, midiOptions: MidiOptions): Task<Score> {
  if (bytes.length === 0) throw new ParseError('empty', 'byteLength is 0');
  if (isMidi(bytes)) return yield* createMidiTask(bytes, midiOptions);
  const writtenScore = yield* scaleProgress(readWrittenScore(bytes), 0, 0.8);
  return yield* scaleProgress(convertToScore(writtenScore), 0.8, 1);
}

/** The blocking form of `createScoreTask`. */
export function parseScore(bytes: Uint8Array, midiOptions?: MidiOptions): Score {
  return runTask(createScoreTask(bytes, midiOptions));
}
