import {
  applyNoteMapToDirectory,
  getMidiChoices,
  removeDirectoryNoteMap,
  selectNoteMap,
} from '@/stores/library/midi-choices-store';

/** Each test has its own top directory, because the tests of this file share the store. */
function createFiles(top: string) {
  const createFile = (path: string) => ({ path: `${top}/${path}`, fingerprint: `${top} ${path}` });
  return { first: createFile('Pack/1.mid'), nested: createFile('Pack/Fills/2.mid'), outside: createFile('3.mid') };
}

test('a choice for one file follows its content to another path', () => {
  const { first } = createFiles('a');
  selectNoteMap(first, 'toontrack');

  expect(getMidiChoices({ ...first, path: 'moved.mid' }).noteMapId).toBe('toontrack');
});

test('a choice for a directory applies to everything below it', () => {
  const { first, nested, outside } = createFiles('b');
  applyNoteMapToDirectory(first, 'stevenSlate');

  expect([first, nested, outside].map((file) => getMidiChoices(file).noteMapId)).toEqual([
    'stevenSlate',
    'stevenSlate',
    undefined,
  ]);
});

test('a file that follows its directory changes the choice of that directory', () => {
  const { first, nested } = createFiles('c');
  applyNoteMapToDirectory(first, 'stevenSlate');
  selectNoteMap(nested, 'roland');

  expect(getMidiChoices(first).noteMapId).toBe('roland');
});

test('removing the choice of a directory leaves it to the open file alone', () => {
  const { first, nested } = createFiles('d');
  applyNoteMapToDirectory(first, 'roland');
  removeDirectoryNoteMap(first);

  expect([first, nested].map((file) => getMidiChoices(file).noteMapId)).toEqual(['roland', undefined]);
});
