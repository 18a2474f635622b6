import { getAvailableName } from '@/lib/library/get-available-name';

test('a free name is unchanged', () => {
  expect(getAvailableName('Groove.mid', 'file', ['Fill.mid'])).toBe('Groove.mid');
});

test('a name that is taken in any letter case gets the first free number before its extension', () => {
  expect(getAvailableName('Groove.mid', 'file', ['GROOVE.MID', 'Groove (2).mid'])).toBe('Groove (3).mid');
});

test('a directory name has no extension', () => {
  expect(getAvailableName('Vol.1', 'directory', ['Vol.1'])).toBe('Vol.1 (2)');
});
