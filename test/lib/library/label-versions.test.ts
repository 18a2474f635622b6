import { labelVersions } from '@/lib/library/label-versions';
import { createLibraryItem } from '@/lib/library/library-item';

const createItem = (path, artist) => createLibraryItem({ id: path, path, title: 'Drive', artist });

test.each([
  ['file names', ['Tabs/drive.gp5', 'Tabs/drive v2.gp'], ['drive.gp5', 'drive v2.gp']],
  ['directories', ['Live/drive.gp', 'Studio/drive.gp'], ['Live', 'Studio']],
  ['paths', ['A/1.gp', 'A/2.gp', 'B/1.gp'], ['A/1.gp', 'A/2.gp', 'B/1.gp']],
])('versions are distinguished by their %s', (_, paths, expected) => {
  expect([...labelVersions(paths.map((path) => createItem(path))).values()]).toEqual(expected);
});

test('one title by two artists needs no label', () => {
  expect(labelVersions([createItem('a.gp', 'Rimshot'), createItem('b.gp', 'Backbeat')]).size).toBe(0);
});
