import { strToU8, zipSync } from 'fflate';

import { addStagedFiles } from '@/stores/library/import/add-files';

import { createMemoryFileStore } from '../../../dev/files/memory-file-store';

const ARCHIVE = zipSync({ 'a.mid': strToU8('one'), 'b.mid': strToU8('two') }, { level: 0 });

/** Imports each selection in turn, and returns the library's file paths and the last import's notes. */
async function importSelections(...selections) {
  const fileStore = createMemoryFileStore();
  let notes;
  for (const selection of selections) {
    fileStore.setPickerSelection(selection);
    ({ notes } = await addStagedFiles(fileStore, await fileStore.pickFiles(), new AbortController().signal));
  }
  return { paths: fileStore.libraryDirectory.listFilePaths(), notes };
}

test('a directory with the same files is not imported twice', async () => {
  const pack = { 'Pack/a.mid': 'one', 'Pack/Fills/b.mid': 'two' };
  expect(await importSelections(pack, pack)).toEqual({
    paths: ['Pack/Fills/b.mid', 'Pack/a.mid'],
    notes: ['“Pack” is already in the app folder.'],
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

test('an archive becomes a directory of its name, once', async () => {
  const { paths } = await importSelections({ 'Pack.ZIP': ARCHIVE }, { 'Pack.ZIP': ARCHIVE });
  expect(paths).toEqual(['Pack/a.mid', 'Pack/b.mid']);
});

test('an archive whose last file is damaged adds none of its files, and the other files are added', async () => {
  const damagedArchive = ARCHIVE.with(Buffer.from(ARCHIVE).indexOf('two'), 0);
  expect(await importSelections({ 'Pack.zip': damagedArchive, 'c.mid': 'three' })).toEqual({
    paths: ['c.mid'],
    notes: ['“Pack.zip” is damaged or incomplete. Download it again.'],
  });
});
