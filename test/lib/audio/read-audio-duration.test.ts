import { readAudioDurationMs } from '@/lib/audio/read-audio-duration';

import { buildNoiseStem } from '../../../bench/suites/songs/noise-stem';
import { buildWavFile } from '../../../dev/build-wav-file';
import { readAudioFixture } from '../../support/audio-signals';

const PADDING = Buffer.alloc(200_000);

function readDurationMs(bytes) {
  return readAudioDurationMs(bytes.length, async (offset, length) => bytes.subarray(offset, offset + length));
}

test('a WAV file has the duration that its header declares', async () => {
  expect(await readDurationMs(buildWavFile(60_000, () => 0, 1000))).toBe(60_000);
});

test('an Ogg file has the duration that its last page declares', async () => {
  const bytes = Buffer.from(readAudioFixture('click.ogg'));
  const lastPageOffset = bytes.lastIndexOf('OggS');
  const longFile = Buffer.concat([bytes.subarray(0, lastPageOffset), PADDING, bytes.subarray(lastPageOffset)]);
  expect(await readDurationMs(longFile)).toBe(1000);
});

test('an MP3 file with a Xing header has the duration of its frame count', async () => {
  const bytes = Buffer.concat([readAudioFixture('click-48000-vbr.mp3'), PADDING]);
  // 44 frames of 24 ms, of which one is the header.
  expect(await readDurationMs(bytes)).toBe(1032);
});

test('a constant-bitrate MP3 file after a large ID3 tag has the duration of its size', async () => {
  const tag = Buffer.concat([Buffer.from('ID3\x04\0\0\0\x02\0\0', 'latin1'), Buffer.alloc(2 * 128 * 128)]);
  expect(await readDurationMs(Buffer.concat([tag, buildNoiseStem(180)]))).toBeCloseTo(180_000, -2);
});

test('other bytes have no duration', async () => {
  expect(await readDurationMs(PADDING)).toBeNull();
});
