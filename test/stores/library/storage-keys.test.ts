import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { getItemId } from '@/lib/library/library-item';
import { loadPersistentStores } from '@/storage/persistent-store';
import { importFiles } from '@/stores/library/import-entries';
import { useLibraryStore } from '@/stores/library/library-store';
import { openLibrary, refreshLibrary } from '@/stores/library/refresh-library';
import { getStorageKey, registerStorageKey } from '@/stores/library/storage-keys-store';

import { createMemoryFileStore } from '../../../dev/files/memory-file-store';
import { buildGrooveChart, buildGrooveMidi } from '../../support/library-files';
import { createMemoryKeyValueStore } from '../../support/memory-key-value-store';
import { toStoredEntries } from '../../support/storage-fixtures';

jest.mock('@/stores/library/starter-files', () => ({ STARTER_FILES: [] }));

const ROCK = buildGrooveMidi('Rock');
const LONGER_ROCK = buildGrooveMidi('Rock', { barCount: 4 });
const FUNK = buildGrooveMidi('Funk', { barCount: 8 });

let fileStore;
let rockKey;

const findItem = (path) => useLibraryStore.getState().items.find((item) => item.path === path);
const getKey = (path) => getStorageKey(findItem(path));

async function addFiles(files) {
  await fileStore.addFiles(files);
  await refreshLibrary(fileStore);
}

async function deleteFile(path) {
  await fileStore.libraryDirectory.deleteEntry(path);
  await refreshLibrary(fileStore);
}

beforeEach(async () => {
  await loadPersistentStores(createMemoryKeyValueStore());
  fileStore = createMemoryFileStore();
  openLibrary(fileStore);
  await addFiles({ 'a.mid': ROCK });
  rockKey = registerStorageKey(findItem('a.mid'));
});

describe('a new storage key', () => {
  test('goes to other content at the path of a deleted file', async () => {
    await deleteFile('a.mid');
    await addFiles({ 'a.mid': LONGER_ROCK });
    expect(getKey('a.mid')).not.toBe(rockKey);
  });

  test('goes to another song that replaces a file between two scans', async () => {
    await addFiles({ 'a.mid': FUNK });
    expect(getKey('a.mid')).not.toBe(rockKey);
  });

  test('goes to the edited copy of a file, also after the copy was opened', async () => {
    await addFiles({ 'copy.mid': ROCK });
    registerStorageKey(findItem('copy.mid'));
    await addFiles({ 'copy.mid': LONGER_ROCK });
    expect([getKey('a.mid'), getKey('copy.mid')]).toEqual([rockKey, findItem('copy.mid').fingerprint]);
  });

  test('goes to the second of two songs that are imported in turn as "Imported song"', async () => {
    async function importChart(noteCount) {
      fileStore.setPickerSelection({ 'notes.chart': buildGrooveChart({ noteCount }) });
      await importFiles(fileStore);
      return registerStorageKey(findItem('Imported song'));
    }
    const firstKey = await importChart(16);
    await fileStore.libraryDirectory.deleteEntry('Imported song');
    expect(await importChart(32)).not.toBe(firstKey);
  });

  test('goes to a file at a deleted path that version 1 still claimed', async () => {
    const state = {
      keysByFingerprint: { old: 'old' },
      keysByItemId: { [getItemId('b.mid')]: 'old' },
      keysByFormerItemId: {},
    };
    await loadPersistentStores(createMemoryKeyValueStore(toStoredEntries({ 'storage-keys': { version: 1, state } })));
    openLibrary(fileStore);
    await addFiles({ 'b.mid': FUNK });
    expect(getKey('b.mid')).not.toBe('old');
  });
});

describe('the storage key is kept', () => {
  test('by an edit of the notes while a copy exists', async () => {
    await addFiles({ '0 copy.mid': ROCK });
    await addFiles({ 'a.mid': LONGER_ROCK });
    expect(getKey('a.mid')).toBe(rockKey);
  });

  test('by an edit of the title', async () => {
    await addFiles({ 'a.mid': buildGrooveMidi('Rock (live)') });
    expect(getKey('a.mid')).toBe(rockKey);
  });

  test('by an edit that corrupts the file and one that repairs it', async () => {
    await addFiles({ 'a.mid': 'corrupt' });
    await addFiles({ 'a.mid': LONGER_ROCK });
    expect(getKey('a.mid')).toBe(rockKey);
  });

  test('by a copy that is edited after the original is deleted', async () => {
    await addFiles({ 'copy.mid': ROCK });
    await deleteFile('a.mid');
    await addFiles({ 'copy.mid': LONGER_ROCK });
    expect(getKey('copy.mid')).toBe(rockKey);
  });

  test('by an edited file that returns after another song took its path', async () => {
    await addFiles({ 'a.mid': LONGER_ROCK });
    await deleteFile('a.mid');
    await addFiles({ 'a.mid': FUNK });
    registerStorageKey(findItem('a.mid'));
    await addFiles({ 'b.mid': LONGER_ROCK });
    expect(getKey('b.mid')).toBe(rockKey);
  });
});

test('a file that version 1 stored keeps its key when it returns under another name', async () => {
  const md5Fingerprint = createHash('md5').update(`${FUNK.length}:`).update(FUNK).digest('hex').slice(0, 16);
  const state = { keysByFingerprint: { [md5Fingerprint]: 'old-key' }, keysByItemId: {}, keysByFormerItemId: {} };
  await loadPersistentStores(
    createMemoryKeyValueStore({ 'store/storage-keys': JSON.stringify({ version: 1, state }) }),
  );
  await addFiles({ 'Found/again.mid': FUNK });
  expect(getKey('Found/again.mid')).toBe('old-key');
});

test.each([
  ['night-drive', 'c49e78678f8b93a6'],
  ['pocket-change', '415c414a9bef1bd7'],
  ['iron-sprint', '33b398fbc849d36d'],
])('the starter song %s finds the key of its version 1 chart', async (slug, version1Fingerprint) => {
  const state = { keysByFingerprint: { [version1Fingerprint]: 'old-key' }, keysByItemId: {}, keysByFormerItemId: {} };
  await loadPersistentStores(
    createMemoryKeyValueStore({ 'store/storage-keys': JSON.stringify({ version: 1, state }) }),
  );
  await addFiles({ 'song.sng': new Uint8Array(readFileSync(`assets/starters/${slug}-song.sng`)) });
  expect(getKey('song.sng')).toBe('old-key');
});
