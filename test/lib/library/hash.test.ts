import { getFingerprint, hashText } from '@/lib/library/hash';

const LONG_FILE_SIZE = 100_000;

test('hashText is stable, because stored links hold its values', () => {
  expect(hashText('abc')).toBe('900150983cd24fb0');
});

test('getFingerprint is stable, because stored records hold its values', () => {
  // The CRC-32 check value, and the length of each part.
  expect(getFingerprint([Buffer.from('1234'), Buffer.from('56789')])).toBe('cbf43926-4-5');
});

test.each([0, LONG_FILE_SIZE / 2, LONG_FILE_SIZE - 1])('getFingerprint detects a change at offset %i', (offset) => {
  const bytes = new Uint8Array(LONG_FILE_SIZE);
  expect(getFingerprint([bytes.with(offset, 1)])).not.toBe(getFingerprint([bytes]));
});

test('getFingerprint detects a change of length alone', () => {
  const fingerprint = getFingerprint([new Uint8Array(LONG_FILE_SIZE)]);
  expect(getFingerprint([new Uint8Array(LONG_FILE_SIZE + 1)])).not.toBe(fingerprint);
});
