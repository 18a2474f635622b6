import type { Task } from '../task';
import { isBinaryScore, readBinaryScore } from './guitar-pro/binary/read-binary-score';
import { extractGpxScore, isGpxContainer } from './guitar-pro/gpif/gpx-container';
import { readGpifScore } from './guitar-pro/gpif/read-gpif-score';
import { extractMxlScore } from './musicxml/mxl-container';
import { readMusicXml } from './musicxml/read-musicxml';
import { assertWithinLimit, ParseError } from './parse-error';
import { scaleProgress } from './task-steps';
import type { WrittenScore } from './written/written-score';
import { findXmlRootName } from './xml/scan-xml';
import { isZipArchive, openZipArchive } from './zip-archive';

const GPIF_ENTRY_NAME = 'Content/score.gpif';
const LOCK_ENTRY_NAMES = ['openLocked', 'editLocked'];

/** Returns the task that reads a Guitar Pro 3 to 8 or MusicXML file, as its first bytes identify it. */
export function readWrittenScore(bytes: Uint8Array): Task<WrittenScore> {
  assertWithinLimit('scoreFileBytes', bytes.length);
  if (isBinaryScore(bytes)) return readBinaryScore(bytes);
  if (isGpxContainer(bytes)) return extractAndRead(extractGpxScore(bytes), readGpifScore);
  if (isZipArchive(bytes)) return readArchive(bytes);
  if (findXmlRootName(bytes)) return readMusicXml(bytes);
  // Only files with the extension of a supported format get here, so an unknown signature is a damaged one.
  throw new ParseError('corrupt', 'file signature matches no sheet music format');
}

function* readArchive(bytes: Uint8Array): Task<WrittenScore> {
  const archive = yield* scaleProgress(openZipArchive(bytes), 0, 0);
  const lockName = archive.entryNames.find((name) => LOCK_ENTRY_NAMES.includes(name));
  if (lockName) throw new ParseError('passwordProtected', `archive has entry ${lockName}`);
  return yield* archive.entryNames.includes(GPIF_ENTRY_NAME)
    ? extractAndRead(archive.inflateEntry(GPIF_ENTRY_NAME), readGpifScore)
    : extractAndRead(extractMxlScore(archive), readMusicXml);
}

function* extractAndRead(
  extraction: Task<Uint8Array>,
  readDocument: (bytes: Uint8Array) => Task<WrittenScore>,
): Task<WrittenScore> {
  const documentBytes = yield* scaleProgress(extraction, 0, 0.2);
  return yield* scaleProgress(readDocument(documentBytes), 0.2, 1);
}
