import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { scanLibrary } from '@/stores/library/scan/scan-library';

import { MemoryDirectory } from '../../dev/files/memory-directory';

const SONGS_DIRECTORY = path.join(process.env.CORPUS_DIRECTORY, 'songs');

let items;

beforeAll(async () => {
  const directory = new MemoryDirectory('library');
  for (const relativePath of readdirSync(SONGS_DIRECTORY, { recursive: true })) {
    const filePath = path.join(SONGS_DIRECTORY, relativePath);
    if (statSync(filePath).isFile()) await directory.writeFile(relativePath, readFileSync(filePath));
  }
  ({ items } = await scanLibrary(directory, []));
});

test('each song directory is exactly one library item', () => {
  expect(items.map((item) => item.path).sort()).toEqual(readdirSync(SONGS_DIRECTORY).sort());
});

test('only the song without drums cannot be opened', () => {
  expect(items.filter((item) => item.parseError)).toMatchObject([
    { path: 'sleep-no-drums', parseError: 'This music has no drum part.' },
  ]);
});

test('no two songs share a fingerprint', () => {
  expect(new Set(items.map((item) => item.fingerprint)).size).toBe(items.length);
});
