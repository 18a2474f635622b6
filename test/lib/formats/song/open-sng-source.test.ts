import { loadSong } from '@/lib/formats/song/load-song';
import { openSngSource } from '@/lib/formats/song/open-sng-source';

import { buildSngFile } from '../../../../scripts/lib/build-sng-file';
import { openMemorySngSource } from '../../../../scripts/lib/song-sources';
import { buildChartText, buildChordLines, loadSongFiles } from '../../../support/song-fixtures';

const FILES = {
  'song.opus': new Uint8Array(100_000),
  'notes.chart': buildChartText({ ExpertDrums: buildChordLines([0], [3]) }),
  'album.jpg': 'art',
};
const CONTAINER = buildSngFile({}, FILES);
const VERSION_OFFSET = 6;
const METADATA_LENGTH_HIGH_OFFSET = 33;

test('a container loads like the directory that it replaces', async () => {
  const bytes = buildSngFile({ Name: 'Été', delay: '80', five_lane_drums: 'True' }, FILES);
  const expected = await loadSongFiles({ ...FILES, 'song.ini': '[song]\nname=Été\ndelay=80\nfive_lane_drums=True' });

  expect(await loadSong(await openMemorySngSource('pack.sng', bytes))).toEqual(expected);
});

test('the title falls back to the container name without its extension', async () => {
  const { score } = await loadSong(await openMemorySngSource('My Song.SNG', CONTAINER));

  expect(score.title).toBe('My Song');
});

test('loading the chart does not read the audio', async () => {
  let readByteCount = 0;
  const source = await openSngSource('pack.sng', CONTAINER.length, async (offset, length) => {
    readByteCount += length;
    return CONTAINER.subarray(offset, offset + length);
  });

  await loadSong(source);

  expect(readByteCount).toBeLessThan(CONTAINER.length - FILES['song.opus'].length);
});

test.each([0, 3, 257, 1024 * 1024 + 259])('a file of %d bytes at an unaligned offset is unmasked', async (length) => {
  const audio = new Uint8Array(length).map((_, index) => index % 251);
  const source = await openMemorySngSource('pack.sng', buildSngFile({}, { 'a.txt': 'a', 'song.ogg': audio }));

  expect(Buffer.compare(await source.readFile('song.ogg'), audio)).toBe(0);
});

test('a container that shrinks after opening is truncated', async () => {
  let bytes = CONTAINER;
  const source = await openSngSource('pack.sng', bytes.length, async (offset, length) =>
    bytes.subarray(offset, offset + length),
  );
  bytes = CONTAINER.subarray(0, 1000);

  await expect(source.readFile('song.opus')).rejects.toMatchObject({ code: 'truncated' });
});

test.each([
  ['an empty file', 'empty', new Uint8Array()],
  ['another signature', 'unsupported', CONTAINER.with(0, 0)],
  ['version 2', 'unsupported', CONTAINER.with(VERSION_OFFSET, 2)],
  ['an oversized section', 'corrupt', CONTAINER.with(METADATA_LENGTH_HIGH_OFFSET, 1)],
  ['a partial header', 'truncated', CONTAINER.subarray(0, 20)],
  ['a partial last file', 'truncated', CONTAINER.subarray(0, -1)],
])('%s is reported as %s', async (_description, code, bytes) => {
  await expect(openMemorySngSource('pack.sng', bytes)).rejects.toMatchObject({ code });
});
