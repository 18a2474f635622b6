import { gzipSync } from 'node:zlib';

import { createTar } from 'nanotar';

import { ArchiveError } from '@/lib/sound-pack/archive-error';
import { inflateGzip } from '@/lib/sound-pack/inflate-gzip';
import { MAX_SOUND_PACK_BYTE_COUNT, unpackSoundPack } from '@/lib/sound-pack/unpack-sound-pack';
import { runTask } from '@/lib/task';

const SNARE = { name: 'snare.flac', data: 'snare data' };
const HEADER_OFFSETS = { size: 124, type: 156, prefix: 345 };

function unpackTar(tar) {
  return runTask(unpackSoundPack(gzipSync(tar, { level: 1 })));
}

/** Builds a tar whose first header has `value` in a field that `createTar` cannot set. */
function createTarWithField(entries, fieldName, value) {
  const tar = createTar(entries);
  tar.set(Buffer.from(value), HEADER_OFFSETS[fieldName]);
  return tar;
}

test('the files of a pack keep their paths and bytes', () => {
  const files = unpackTar(createTar([SNARE, { name: 'docs/' }, { name: 'docs/LICENSE.txt', data: 'licence' }]));
  expect(files.map(({ path, bytes }) => [path, Buffer.from(bytes).toString()])).toEqual([
    ['snare.flac', 'snare data'],
    ['docs/LICENSE.txt', 'licence'],
  ]);
});

test('the ./ prefix that tar writes for the current directory is removed', () => {
  expect(unpackTar(createTar([{ name: './' }, { ...SNARE, name: './snare.flac' }]))).toMatchObject([
    { path: 'snare.flac' },
  ]);
});

test.each(['../kick.flac', 'a/../../kick.flac', '/kick.flac', '..\\kick.flac', 'C:\\kick.flac'])(
  'a file named %s fails the archive',
  (name) => {
    expect(() => unpackTar(createTar([SNARE, { name, data: 'data' }]))).toThrow('escapes the output directory');
  },
);

test('an escaping directory entry fails the archive', () => {
  expect(() => unpackTar(createTar([SNARE, { name: '../outside/' }]))).toThrow('escapes the output directory');
});

test('an escaping ustar prefix fails the archive', () => {
  expect(() => unpackTar(createTarWithField([SNARE], 'prefix', '..'))).toThrow('escapes the output directory');
});

test.each([
  ['pax', 'x', '22 path=../snare.flac\n'],
  ['GNU', 'L', '../snare.flac'],
])('an escaping %s long name fails the archive', (_format, type, data) => {
  const tar = createTarWithField([{ name: 'extended-header', data }, SNARE], 'type', type);
  expect(() => unpackTar(tar)).toThrow('escapes the output directory');
});

test('a symbolic link fails the archive', () => {
  expect(() => unpackTar(createTarWithField([{ name: 'link' }, SNARE], 'type', '2'))).toThrow(
    'unsupported type symbolicLink',
  );
});

test.each(['77777777777', '-0000001000', 'not a size!'])('the entry size %s fails the archive', (size) => {
  expect(() => unpackTar(createTarWithField([SNARE], 'size', size))).toThrow('invalid size');
});

test('an archive with 1,001 entries fails', () => {
  expect(() => unpackTar(createTar(Array(1001).fill(SNARE)))).toThrow('headerCount exceeds limit 1000');
});

test('an archive without a known sample fails', () => {
  expect(() => unpackTar(createTar([{ name: 'cowbell.flac', data: 'data' }]))).toThrow('is a known sample');
});

const archive = gzipSync(createTar([SNARE]));

test.each([
  ['an empty response', new Uint8Array()],
  ['a captive portal page', Buffer.from('<html>Sign in to Wi-Fi</html>')],
  ['a truncated archive', archive.subarray(0, -20)],
  ['an archive with a wrong checksum', archive.map((byte, index) => (index === archive.length - 6 ? ~byte : byte))],
])('%s throws an ArchiveError', (_description, bytes) => {
  expect(() => runTask(unpackSoundPack(bytes))).toThrow(ArchiveError);
});

test('a pack that unpacks to more than 200 MB fails', () => {
  expect(() => unpackTar(new Uint8Array(MAX_SOUND_PACK_BYTE_COUNT + 1))).toThrow('exceeds maxByteCount 209715200');
});

test('inflateGzip stops at the limit without reading the remaining input', () => {
  const progressValues = [];
  expect(() => {
    for (const progress of inflateGzip(gzipSync(new Uint8Array(40_000_000)), 4_000_000)) progressValues.push(progress);
  }).toThrow(ArchiveError);
  expect(progressValues.at(-1)).toBeLessThan(0.11);
});
