import { concatBytes } from '@noble/hashes/utils.js';

import { getBaseName, joinPath } from '@/lib/file-path';
import type { ReadRange } from '@/lib/formats/byte-reader';
import { planExtraction } from '@/lib/library/plan-extraction';
import { assertNotAborted, createTimeSlicer, type TaskOptions } from '@/lib/task';
import { listZipEntries, streamZipEntry } from '@/lib/zip/stream-zip';
import type { PrivateDirectory, ReadableDirectory } from '@/services/files/file-store';

import { requireEntryInfo } from '../item-files';

/** Each write reopens the file, so chunks are joined up to this length. */
const WRITE_BYTES = 1024 * 1024;

export type ArchiveFile = { directory: ReadableDirectory; path: string };

/**
 * Unpacks a ZIP archive into the new directory `outputPath`, with a few megabytes in memory at a time.
 * Rejects with an `ArchiveError` for an archive that it refuses; the caller deletes what was written by then.
 */
export async function extractArchive(
  { directory, path }: ArchiveFile,
  outputDirectory: PrivateDirectory,
  outputPath: string,
  options: TaskOptions,
): Promise<void> {
  const { size } = await requireEntryInfo(directory, path);
  const readRange: ReadRange = (offset, length) => directory.readFileRange(path, offset, length);
  const files = planExtraction(await listZipEntries(size, readRange), getBaseName(outputPath));
  const totalByteCount = files.reduce((sum, { entry }) => sum + entry.size, 0) || 1;
  const yieldWhenDue = createTimeSlicer(options);
  let byteCount = 0;
  for (const file of files) {
    const chunks: Uint8Array[] = [];
    let writtenByteCount = byteCount;
    const writeChunks = async (): Promise<void> => {
      assertNotAborted(options.signal);
      await outputDirectory.appendFile(joinPath(outputPath, file.path), concatBytes(...chunks.splice(0)));
      writtenByteCount = byteCount;
    };
    for await (const chunk of streamZipEntry(file.entry, readRange)) {
      chunks.push(chunk);
      byteCount += chunk.length;
      if (byteCount - writtenByteCount >= WRITE_BYTES) await writeChunks();
      await yieldWhenDue(byteCount / totalByteCount);
    }
    await writeChunks();
    await yieldWhenDue(byteCount / totalByteCount);
  }
}
