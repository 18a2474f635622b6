import type { Task } from '../../task';
import { ParseError } from '../parse-error';
import { scaleProgress } from '../task-steps';
import { scanXml } from '../xml/scan-xml';
import type { ZipArchive } from '../zip-archive';

const CONTAINER_ENTRY_NAME = 'META-INF/container.xml';

/** Returns the score document of a compressed MusicXML file. */
export function* extractMxlScore(archive: ZipArchive): Task<Uint8Array> {
  const { entryNames } = archive;
  if (entryNames.some((name) => /\.mscx$/i.test(name)))
    throw new ParseError('museScoreProject', 'archive has a .mscx entry');
  const declaredName = entryNames.includes(CONTAINER_ENTRY_NAME)
    ? yield* scaleProgress(readRootFileName(archive), 0, 0.1)
    : undefined;
  // The container writes a name as UTF-8, which the archive's directory may not declare.
  const scoreName =
    entryNames.find((name) => name === declaredName) ??
    entryNames.find((name) => /^(?!META-INF\/|__MACOSX\/).*\.(music)?xml$/i.test(name));
  if (!scoreName) throw new ParseError('corrupt', 'archive has no score entry');
  return yield* scaleProgress(archive.inflateEntry(scoreName), 0.1, 1);
}

function* readRootFileName(archive: ZipArchive): Task<string | undefined> {
  const bytes = yield* scaleProgress(archive.inflateEntry(CONTAINER_ENTRY_NAME), 0, 0.5);
  let name: string | undefined;
  const scan = scanXml(bytes, {
    rootName: 'container',
    listNames: ['rootfiles'],
    visitRecord: ({ attributes }) => void (name ??= attributes['full-path'] ?? undefined),
  });
  yield* scaleProgress(scan, 0.5, 1);
  return name;
}
