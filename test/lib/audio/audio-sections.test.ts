import * as fc from 'fast-check';

import { getDecodedStartMs, splitAudioFile } from '@/lib/audio/audio-sections';
import { runTask } from '@/lib/task';

import { buildWavFile } from '../../../dev/build-wav-file';
import { readAudioFixture } from '../../support/audio-signals';

const WAV_FILE = buildWavFile(1000, () => 0, 1000);

const getSections = (bytes) => runTask(splitAudioFile(bytes));
const getDurationMs = (bytes) => getSections(bytes).at(-1)?.endMs;

test('a file is split into consecutive sections of three seconds with half a second of pre-roll', () => {
  expect(getSections(buildWavFile(7250, () => 0, 1000))).toMatchObject([
    { preRollStartMs: 0, startMs: 0, endMs: 3000 },
    { preRollStartMs: 2500, startMs: 3000, endMs: 6000 },
    { preRollStartMs: 5500, startMs: 6000, endMs: 7250 },
  ]);
});

test('a section of a WAV file is the WAV file of its frames', () => {
  const [, section] = getSections(buildWavFile(7000, (timeMs) => timeMs, 1000));
  expect(section.buildFile()).toEqual(buildWavFile(3500, (timeMs) => 2500 + timeMs, 1000));
});

test.each([
  ['all of the pre-roll', 3500, 2500],
  ['part of the pre-roll', 3420, 2580],
  ['the pre-roll and end padding', 3520, 2500],
])('a section decoded with %s lasts %i ms and starts at %i ms', (_, decodedDurationMs, expectedStartMs) => {
  expect(getDecodedStartMs({ preRollStartMs: 2500, endMs: 6000 }, decodedDurationMs)).toBe(expectedStartMs);
});

test('a truncated WAV file has the duration of its remaining bytes', () => {
  expect(getDurationMs(WAV_FILE.subarray(0, -2000))).toBe(500);
});

test('a PCM WAV file that declares a wrong byte rate has the duration of its frames', () => {
  const bytes = Buffer.from(WAV_FILE);
  const byteRateOffset = 28;
  bytes.writeUInt32LE(176_400, byteRateOffset);
  expect(getDurationMs(bytes)).toBe(1000);
});

// The MP3 values are the decoded length less the onset error with the library's miniaudio 0.11.21.
test.each([
  ['click.ogg', 1000],
  ['click.opus', 1000],
  ['click-44100-stereo.mp3', 1071.02 - 51.18],
  ['click-48000-vbr.mp3', 1056 - 47.02],
  ['click-22050.mp3', 1097.14 - 76.24],
])('%s lasts %d ms', (fileName, durationMs) => {
  expect(getDurationMs(readAudioFixture(fileName))).toBeCloseTo(durationMs, 1);
});

test('an MP3 file without a Xing header declares no delay', () => {
  expect(getSections(readAudioFixture('click-headerless.mp3'))[0].preRollStartMs).toBe(0);
});

test('a large ID3 tag and padding before the first MP3 frame are skipped', () => {
  const bytes = readAudioFixture('click-48000-vbr.mp3');
  const frames = bytes.subarray(bytes.indexOf(0xff));
  const tagHeader = Buffer.from('ID3\x04\0\0\0\x02\0\0', 'latin1');
  const taggedBytes = Buffer.concat([tagHeader, Buffer.alloc(2 * 128 * 128 + 100), frames]);
  expect(getDurationMs(taggedBytes)).toBe(getDurationMs(bytes));
});

test('the MP3 frames after damaged bytes count', () => {
  const bytes = readAudioFixture('click-headerless.mp3');
  expect(getDurationMs(Buffer.concat([bytes, Buffer.alloc(300), bytes]))).toBeCloseTo(2 * getDurationMs(bytes));
});

test.each(['', 'RIFF', 'OggS', 'ID3', 'not audio'])('"%s" has no sections', (text) => {
  expect(getSections(Buffer.from(text))).toEqual([]);
});

test('a truncated or corrupted file gives a finite duration or no sections', () => {
  const files = [WAV_FILE, ...['click.ogg', 'click.opus', 'click-22050.mp3'].map(readAudioFixture)];
  const property = fc.property(
    fc.constantFrom(...files),
    fc.nat(5000),
    fc.nat(80),
    fc.nat(255),
    (file, length, offset, value) => {
      const durationMs = getDurationMs(file.with(offset, value).subarray(0, length));
      expect(Number.isFinite(durationMs ?? 0)).toBe(true);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
