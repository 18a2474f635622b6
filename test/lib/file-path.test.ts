import { encodePath, getExtension, getParentPath, isWithinPath, removeExtension } from '@/lib/file-path';

test.each([
  ['Groove.MID', 'mid'],
  ['archive.tar.gz', 'gz'],
  ['Mr. Brightside', ''],
  ['v1.2/README', ''],
])('getExtension of %s is "%s"', (path, expected) => {
  expect(getExtension(path)).toBe(expected);
});

test('removeExtension removes only the last extension', () => {
  expect(removeExtension('Op. 9.final.gp5')).toBe('Op. 9.final');
});

test('getParentPath of a top-level name is the root', () => {
  expect(getParentPath('groove.mid')).toBe('');
});

test('isWithinPath rejects a sibling with the same prefix', () => {
  expect(isWithinPath('Songs 2/a.mid', 'Songs')).toBe(false);
});

test('encodePath encodes reserved characters and keeps separators', () => {
  expect(encodePath('A [live]/100% #1?.mid')).toBe('A%20%5Blive%5D/100%25%20%231%3F.mid');
});
