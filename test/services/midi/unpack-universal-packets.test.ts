import { unpackUniversalPackets } from '@/services/midi/unpack-universal-packets';

test.each([
  ['a note-on', [0x20992664], [0x99, 0x26, 0x64]],
  ['a note-on in group 5', [0x25992664], [0x99, 0x26, 0x64]],
  ['a control change and a note-on', [0x20b9047f, 0x20992e50], [0xb9, 0x04, 0x7f, 0x99, 0x2e, 0x50]],
  ['a program change as two bytes', [0x20c90500], [0xc9, 0x05]],
  ['channel pressure as two bytes', [0x20d94000], [0xd9, 0x40]],
])('unpacks %s', (_description, words, expectedBytes) => {
  expect(unpackUniversalPackets(words)).toEqual(expectedBytes);
});

test('drops clock and active sensing', () => {
  expect(unpackUniversalPackets([0x10f80000, 0x10fe0000])).toEqual([]);
});

test.each([
  ['system exclusive', [0x30064110, 0x20192664]],
  ['stream', [0xf0010101, 0x20992664, 0x20992664, 0x20992664]],
])('skips every word of a %s message', (_description, words) => {
  expect(unpackUniversalPackets([...words, 0x20992450])).toEqual([0x99, 0x24, 0x50]);
});
