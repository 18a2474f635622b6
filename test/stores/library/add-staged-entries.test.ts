import { addStagedEntries } from '@/stores/library/import/add-staged-entries';

import { createMemoryFileStore } from '../../../dev/files/memory-file-store';

/** Imports each selection in turn, and returns the library's file paths and the last import's duplicates. */
async function importSelections(...selections) {
  const fileStore = createMemoryFileStore();
  let duplicateNames;
  for (const selection of selections) {
    fileStore.setPickerSelection(selection);
    duplicateNames = await addStagedEntries(fileStore, await fileStore.pickFiles());
  }
  return { paths: fileStore.libraryDirectory.listFilePaths(), duplicateNames };
}

test('a directory with the same files is not imported twice', async () => {
  const pack = { 'Pack/a.mid': 'one', 'Pack/Fills/b.mid': 'two' };
  expect(await importSelections(pack, pack)).toEqual({
    paths: ['Pack/Fills/b.mid', 'Pack/a.mid'],
    duplicateNames: ['Pack'],
  });
});

test('a directory that differs in its last byte is imported beside the first', async () => {
  const bytes = new Uint8Array(600_000);
  const { paths } = await importSelections({ 'Pack/a.wav': bytes }, { 'Pack/a.wav': bytes.with(-1, 1) });
  expect(paths).toEqual(['Pack (2)/a.wav', 'Pack/a.wav']);
});

test('a file that was numbered by its first import is not imported twice', async () => {
  const { paths } = await importSelections({ 'a.mid': 'one' }, { 'a.mid': 'two' }, { 'a.mid': 'two' });
  expect(paths).toEqual(['a (2).mid', 'a.mid']);
});

test('the files of one song are not imported twice', async () => {
  const song = { 'notes.chart': 'chart', 'song.ogg': 'audio' };
  expect((await importSelections(song, song)).paths).toEqual(['Imported song/notes.chart', 'Imported song/song.ogg']);
});

test('a freely named chart and its recording get a directory named after the chart', async () => {
  const { paths } = await importSelections({ 'Drive.chart': 'chart', 'Mix.ogg': 'audio' });
  expect(paths).toEqual(['Drive/Drive.chart', 'Drive/Mix.ogg']);
});
