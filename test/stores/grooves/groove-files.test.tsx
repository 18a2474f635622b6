import { setNote } from '@/lib/groove/edit-groove';
import { createBlankGroove } from '@/lib/groove/groove';
import { readGrooveDraft, saveGroove } from '@/stores/grooves/groove-files';

import { createMemoryFileStore } from '../../../dev/files/memory-file-store';

const PATH = 'My Grooves/Week 1.musicxml';
const GROOVE = setNote(
  { ...createBlankGroove(), title: 'Week 1' },
  { barIndex: 0, beatIndex: 0, tick: 0, row: 'kick' },
  {},
);
const FASTER_GROOVE = { ...GROOVE, bpm: 120 };

async function createSavedGroove() {
  const fileStore = createMemoryFileStore();
  const { value } = await saveGroove(fileStore, GROOVE, null);
  return { fileStore, directory: fileStore.libraryDirectory, file: value.file };
}

test('a second save replaces the file', async () => {
  const { fileStore, directory, file } = await createSavedGroove();
  await saveGroove(fileStore, FASTER_GROOVE, file);
  expect(directory.listFilePaths()).toEqual([PATH]);
  expect((await readGrooveDraft(fileStore, PATH)).groove.bpm).toBe(120);
});

test('a file that changed outside the app stays, and the save makes a copy', async () => {
  const { fileStore, directory, file } = await createSavedGroove();
  const changedText = new TextDecoder().decode(await directory.readFile(PATH)).replace('Drums', 'Drumz');
  await fileStore.addFiles({ [PATH]: changedText });
  const { value } = await saveGroove(fileStore, FASTER_GROOVE, file);
  expect(value).toMatchObject({ isCopy: true, file: { path: 'My Grooves/Week 1 (2).musicxml' } });
  expect(new TextDecoder().decode(await directory.readFile(PATH))).toBe(changedText);
});

test('another groove with the same title gets its own file', async () => {
  const { fileStore, directory } = await createSavedGroove();
  await saveGroove(fileStore, FASTER_GROOVE, null);
  expect(directory.listFilePaths()).toHaveLength(2);
});

test('an identical groove reuses its file', async () => {
  const { fileStore, directory } = await createSavedGroove();
  await saveGroove(fileStore, GROOVE, null);
  expect(directory.listFilePaths()).toEqual([PATH]);
});

test('a groove outside My Grooves opens without a file to replace', async () => {
  const { fileStore, directory } = await createSavedGroove();
  await fileStore.addFiles({ 'From teacher.musicxml': await directory.readFile(PATH) });
  expect(await readGrooveDraft(fileStore, 'From teacher.musicxml')).toMatchObject({ groove: GROOVE, file: null });
});

test('a full disk gives a message', async () => {
  const { fileStore, directory, file } = await createSavedGroove();
  jest.spyOn(directory, 'replaceFile').mockRejectedValue(new Error('ENOSPC'));
  expect((await saveGroove(fileStore, FASTER_GROOVE, file)).message).toMatch(/storage may be full/);
});

test('a save without an app folder asks for one', async () => {
  const fileStore = createMemoryFileStore();
  fileStore.setLibraryLocation({ status: 'notChosen' });
  expect((await saveGroove(fileStore, GROOVE, null)).message).toMatch(/Choose the app folder/);
});
