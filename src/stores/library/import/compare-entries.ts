import { joinPath } from '@/lib/file-path';
import { createTimeSlicer } from '@/lib/task';
import type { EntryInfo, ReadableDirectory } from '@/services/files/file-store';

import { listUserEntries } from '../item-files';

/** An interpreter compares this many bytes in about 10 ms. */
const BLOCK_BYTES = 256 * 1024;

export type LocatedEntry = EntryInfo & { directory: ReadableDirectory; path: string };

function haveEqualBytes(first: Uint8Array, second: Uint8Array): boolean {
  const { length } = first;
  let index = 0;
  while (index < length && first[index] === second[index]) index++;
  return index === length && length === second.length;
}

async function listChildren({ directory, path }: LocatedEntry): Promise<(LocatedEntry & { name: string })[]> {
  const entries = await listUserEntries(directory, path);
  return entries.map((entry) => ({ ...entry, directory, path: joinPath(path, entry.name) }));
}

/** Returns true when two files have the same bytes, or two directories the same names and bytes throughout. */
export async function haveEqualContent(
  first: LocatedEntry,
  second: LocatedEntry,
  yieldWhenDue = createTimeSlicer(),
): Promise<boolean> {
  if (first.isDirectory !== second.isDirectory) return false;
  if (first.isDirectory) {
    const firstChildren = await listChildren(first);
    const secondChildren = await listChildren(second);
    if (firstChildren.length !== secondChildren.length) return false;
    for (const [index, child] of firstChildren.entries()) {
      const otherChild = secondChildren[index];
      if (child.name !== otherChild.name || !(await haveEqualContent(child, otherChild, yieldWhenDue))) return false;
    }
    return true;
  }
  if (first.size !== second.size) return false;
  for (let offset = 0; offset < first.size; offset += BLOCK_BYTES) {
    await yieldWhenDue();
    const firstBlock = await first.directory.readFileRange(first.path, offset, BLOCK_BYTES);
    const secondBlock = await second.directory.readFileRange(second.path, offset, BLOCK_BYTES);
    if (!haveEqualBytes(firstBlock, secondBlock)) return false;
  }
  return true;
}
