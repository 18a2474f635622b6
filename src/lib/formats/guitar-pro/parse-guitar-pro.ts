import type { Score } from '../../score/score';
import type { Task } from '../../task';
import { assertWithinLimit, ParseError } from '../parse-error';
import { scaleProgress } from '../task-steps';
import { extractZipScore, isZipContainer } from '../zip-archive';
import { isBinaryScore, readBinaryScore } from './binary/read-binary-score';
import { extractGpxScore, isGpxContainer } from './gpif/gpx-container';
import { readGpifScore } from './gpif/read-gpif-score';
import { convertToScore } from '../written/convert-to-score';
import type { WrittenScore } from '../written/written-score';

/** Detects Guitar Pro 3 to 8 by the first bytes. Any ZIP archive passes; the task rejects one without a score. */
export function isGuitarPro(bytes: Uint8Array): boolean {
  return isZipContainer(bytes) || isGpxContainer(bytes) || isBinaryScore(bytes);
}

/** Parses a Guitar Pro file of any version. The task throws a ParseError for every invalid input. */
export function* createGuitarProTask(bytes: Uint8Array): Task<Score> {
  if (!isGuitarPro(bytes)) throw new ParseError('unsupported', 'bytes start with no Guitar Pro signature');
  assertWithinLimit('scoreFileBytes', bytes.length);
  const writtenScore = yield* scaleProgress(readWrittenScore(bytes), 0, 0.8);
  return yield* scaleProgress(convertToScore(writtenScore), 0.8, 1);
}

function* readWrittenScore(bytes: Uint8Array): Task<WrittenScore> {
  if (isBinaryScore(bytes)) return yield* readBinaryScore(bytes);
  const extraction = isZipContainer(bytes) ? extractZipScore(bytes) : extractGpxScore(bytes);
  const gpifBytes = yield* scaleProgress(extraction, 0, 0.2);
  return yield* scaleProgress(readGpifScore(gpifBytes), 0.2, 1);
}
