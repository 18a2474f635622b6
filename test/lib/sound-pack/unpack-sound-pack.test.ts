import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { createTar } from 'nanotar';

import { ArchiveError } from '@/lib/archive-error';
import { createByteReader } from '@/lib/sound-pack/byte-reader';
import { inflateGzip } from '@/lib/sound-pack/inflate-gzip';
import { MAX_SOUND_PACK_BYTE_COUNT, unpackSoundPack } from '@/lib/sound-pack/unpack-sound-pack';

import { createArchiveSource, unpackArchive } from '../../support/unpack-archive';

const SNARE = { name: 'snare.flac', data: 'snare data' };
const HEADER_OFFSETS = { size: 124, type: 156, prefix: 345 };

function unpackTar(tar) {
  return unpackArchive(gzipSync(tar, { level: 1 }));
}

/** Builds a tar whose first header has `value` in a field that `createTar` cannot set. */
function createTarWithField(entries, fieldName, value) {
  const tar = createTar(entries);
  tar.set(Buffer.from(value), HEADER_OFFSETS[fieldName]);
  return tar;
}

test('the files of a pack keep their paths and bytes', async () => {
  const files = await unpackTar(createTar([SNARE, { name: 'docs/' }, { name: 'docs/LICENSE.txt', data: 'licence' }]));
  expect(files.map(({ path, bytes }) => [path, Buffer.from(bytes).toString()])).toEqual([
    ['snare.flac', 'snare data'],
    ['docs/LICENSE.txt', 'licence'],
  ]);
});

test('the ./ prefix that tar writes for the current directory is removed', async () => {
  expect(await unpackTar(createTar([{ name: './' }, { ...SNARE, name: './snare.flac' }]))).toMatchObject([
    { path: 'snare.flac' },
  ]);
});

test.each(['../kick.flac', 'a/../../kick.flac', '/kick.flac', '..\\kick.flac', 'C:\\kick.flac'])(
  'a file named %s fails the archive',
  async (name) => {
    await expect(unpackTar(createTar([SNARE, { name, data: 'data' }]))).rejects.toThrow('escapes the output directory');
  },
);

test('an escaping directory entry fails the archive', async () => {
  await expect(unpackTar(createTar([SNARE, { name: '../outside/' }]))).rejects.toThrow('escapes the output directory');
});

test('an escaping ustar prefix fails the archive', async () => {
  await expect(unpackTar(createTarWithField([SNARE], 'prefix', '..'))).rejects.toThrow('escapes the output directory');
});

test.each([
  ['pax', 'x', '22 path=../snare.flac\n'],
  ['GNU', 'L', '../snare.flac'],
])('an escaping %s long name fails the archive', async (_format, type, data) => {
  const tar = createTarWithField([{ name: 'extended-header', data }, SNARE], 'type', type);
  await expect(unpackTar(tar)).rejects.toThrow('escapes the output directory');
});

test('a symbolic link fails the archive', async () => {
  await expect(unpackTar(createTarWithField([{ name: 'link' }, SNARE], 'type', '2'))).rejects.toThrow(
    'unsupported type symbolicLink',
  );
});

test.each(['77777777777', '-0000001000', 'not a size!'])('the entry size %s fails the archive', async (size) => {
  await expect(unpackTar(createTarWithField([SNARE], 'size', size))).rejects.toThrow('invalid size');
});

test('an archive with 1,001 entries fails', async () => {
  await expect(unpackTar(createTar(Array(1001).fill(SNARE)))).rejects.toThrow('headerCount exceeds limit 1000');
});

test('an archive without a known sample fails', async () => {
  await expect(unpackTar(createTar([{ name: 'cowbell.flac', data: 'data' }]))).rejects.toThrow('is a known sample');
});

const archive = gzipSync(createTar([SNARE]));

test.each([
  ['an empty response', new Uint8Array()],
  ['a captive portal page', Buffer.from('<html>Sign in to Wi-Fi</html>')],
  ['a truncated archive', archive.subarray(0, -20)],
  ['an archive with a wrong checksum', archive.map((byte, index) => (index === archive.length - 6 ? ~byte : byte))],
])('%s throws an ArchiveError', async (_description, bytes) => {
  await expect(unpackArchive(bytes)).rejects.toThrow(ArchiveError);
});

test('a pack that unpacks to more than 200 MB fails', async () => {
  await expect(unpackTar(new Uint8Array(MAX_SOUND_PACK_BYTE_COUNT + 1))).rejects.toThrow(
    'exceeds maxByteCount 209715200',
  );
});

test('inflateGzip stops at the limit without reading the remaining input', async () => {
  const input = gzipSync(new Uint8Array(40_000_000));
  let offset = 0;
  async function* readInput() {
    for (; offset < input.length; offset += 1024) yield input.subarray(offset, offset + 1024);
  }
  const output = inflateGzip(readInput(), 4_000_000);
  await expect(createByteReader(output)(5_000_000)).rejects.toThrow(ArchiveError);
  expect(offset / input.length).toBeLessThan(0.11);
});

test('a pack that the HTTP client has already inflated unpacks the same', async () => {
  expect(await unpackArchive(createTar([SNARE]))).toEqual(await unpackArchive(archive));
});

test('a file that spans several reads keeps its bytes', async () => {
  const data = new Uint8Array(randomBytes(700_001));
  const [{ bytes }] = await unpackTar(createTar([{ ...SNARE, data }]));
  expect(Buffer.compare(bytes, data)).toBe(0);
});

test('the first file is yielded before the rest of the archive is read', async () => {
  const source = createArchiveSource(gzipSync(createTar([SNARE, { name: 'kick.flac', data: randomBytes(2_000_000) }])));
  await unpackSoundPack(source).next();
  expect(source.readRange.mock.lastCall[0]).toBe(0);
});
