import { readFileSync } from 'node:fs';

import { readLibraryIndex, writeLibraryIndex } from '@/stores/library/library-index';

import { MemoryDirectory } from '../../../dev/files/memory-directory';

const INDEX_PATH = 'library-index.jsonl';
const FIXTURE = readFileSync('test/fixtures/library-index-v1.jsonl', 'utf8');
const FIXTURE_LINES = FIXTURE.trimEnd().split('\n');

async function createDirectory(indexText) {
  const directory = new MemoryDirectory('private');
  await directory.writeFile(INDEX_PATH, new TextEncoder().encode(indexText));
  return directory;
}

test('the version 1 index opens whole', async () => {
  const items = await readLibraryIndex(await createDirectory(FIXTURE));
  expect(items).toMatchObject(FIXTURE_LINES.slice(1).map((line) => JSON.parse(line)));
});

test('an index of several chunks reads back as it was written', async () => {
  const directory = await createDirectory(FIXTURE);
  const [, item] = await readLibraryIndex(directory);
  const items = Array.from({ length: 450 }, (_, index) => ({ ...item, id: String(index) }));
  await writeLibraryIndex(directory, items);
  expect(await readLibraryIndex(directory)).toEqual(items);
});

test.each([
  ['another version', FIXTURE.replace('"version":1', '"version":2')],
  ['an invalid field', FIXTURE.replace('"kind":"chart"', '"kind":"video"')],
  ['a missing item', `${FIXTURE_LINES.slice(0, -1).join('\n')}\n`],
  ['no content', ''],
])('an index with %s is rejected and kept as a backup', async (_, indexText) => {
  const directory = await createDirectory(indexText);
  expect(await readLibraryIndex(directory)).toBeNull();
  expect(directory.listFilePaths()).toEqual([`${INDEX_PATH}.unreadable`]);
});

test('a failed write leaves the previous index', async () => {
  const directory = await createDirectory(FIXTURE);
  const items = await readLibraryIndex(directory);
  jest.spyOn(directory, 'appendFile').mockRejectedValue(new Error('No space left'));
  await expect(writeLibraryIndex(directory, items.slice(1))).rejects.toThrow('No space left');
  expect(await readLibraryIndex(directory)).toEqual(items);
});
