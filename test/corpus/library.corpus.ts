import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { scanLibrary } from '@/stores/library/scan/scan-library';

import { MemoryDirectory } from '../../dev/files/memory-directory';

const SONGS_DIRECTORY = path.join(process.env.CORPUS_DIRECTORY, 'songs');

let items;

async function scanCorpus(corpusPath) {
  const directory = new MemoryDirectory('library');
  for (const relativePath of readdirSync(corpusPath, { recursive: true })) {
    const filePath = path.join(corpusPath, relativePath);
    if (statSync(filePath).isFile()) await directory.writeFile(relativePath, readFileSync(filePath));
  }
  return (await scanLibrary(directory, [])).items;
}

beforeAll(async () => {
  items = await scanCorpus(SONGS_DIRECTORY);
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

test.each(['guitar-pro', 'midi', 'musicxml'])('each score in %s has a groove or has no drums', async (name) => {
  const scores = await scanCorpus(path.join(process.env.CORPUS_DIRECTORY, name));
  expect(scores.length).toBeGreaterThan(0);
  expect(scores.filter(({ groove, parseError }) => !groove && !parseError?.includes('no drum part'))).toEqual([]);
});
