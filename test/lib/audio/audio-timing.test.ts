import * as fc from 'fast-check';

import { readAudioTiming } from '@/lib/audio/audio-timing';

import { buildWavFile } from '../../../dev/build-wav-file';
import { readAudioFixture } from '../../support/audio-signals';

const WAV_FILE = buildWavFile(1000, () => 0, 1000);

test('a WAV file has the duration of its data chunk', () => {
  expect(readAudioTiming(WAV_FILE)).toEqual({ durationMs: 1000, delayMs: 0 });
});

test('a truncated WAV file has the duration of its remaining bytes', () => {
  expect(readAudioTiming(WAV_FILE.subarray(0, -2000)).durationMs).toBe(500);
});

// The MP3 values are the decoded length and the onset error with the library's miniaudio 0.11.21.
test.each([
  ['click.ogg', 1000, 0],
  ['click.opus', 1006.5, 0],
  ['click-44100-stereo.mp3', 1071, 51.2],
  ['click-48000-vbr.mp3', 1056, 47],
  ['click-22050.mp3', 1097.1, 76.2],
])('%s lasts %d ms with a delay of %d ms', (fileName, durationMs, delayMs) => {
  expect(readAudioTiming(readAudioFixture(fileName))).toEqual({
    durationMs: expect.closeTo(durationMs, 1),
    delayMs: expect.closeTo(delayMs, 1),
  });
});

test('an MP3 file without a Xing header declares no delay', () => {
  expect(readAudioTiming(readAudioFixture('click-headerless.mp3')).delayMs).toBe(0);
});

test('a large ID3 tag and padding before the first MP3 frame are skipped', () => {
  const bytes = readAudioFixture('click-48000-vbr.mp3');
  const frames = bytes.subarray(bytes.indexOf(0xff));
  const tagHeader = Buffer.from('ID3\x04\0\0\0\x02\0\0', 'latin1');
  const taggedBytes = Buffer.concat([tagHeader, Buffer.alloc(2 * 128 * 128 + 100), frames]);
  expect(readAudioTiming(taggedBytes)).toEqual(readAudioTiming(bytes));
});

test.each(['', 'RIFF', 'OggS', 'ID3', 'not audio'])('"%s" has no timing', (text) => {
  expect(readAudioTiming(Buffer.from(text))).toBeNull();
});

test('a truncated or corrupted file gives a finite duration or null', () => {
  const files = [WAV_FILE, ...['click.ogg', 'click.opus', 'click-22050.mp3'].map(readAudioFixture)];
  const property = fc.property(
    fc.constantFrom(...files),
    fc.nat(5000),
    fc.nat(80),
    fc.nat(255),
    (file, length, offset, value) => {
      const timing = readAudioTiming(file.with(offset, value).subarray(0, length));
      expect(Number.isFinite(timing?.durationMs ?? 0)).toBe(true);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
