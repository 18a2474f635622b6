import { INPUT_LIMITS } from '@/lib/formats/parse-error';
import { createScoreTask, parseScore } from '@/lib/formats/parse-score';

import { buildMidiFile } from '../../../../src/lib/formats/midi/build-midi-file';
import { createNote } from '../../../support/midi-fixtures';

const HEADER_BYTES = 14;
const END_OF_TRACK_BYTES = 4;
const SNARE_TRACK = { events: [createNote(480, 38)] };
const SNARE_FILE = buildMidiFile([SNARE_TRACK]);

function buildChunk(id: string, body: Uint8Array, byteOrder: 'BE' | 'LE' = 'BE'): Buffer {
  const length = Buffer.alloc(4);
  length[`writeUInt32${byteOrder}`](body.length);
  return Buffer.concat([Buffer.from(id), length, body]);
}

/** Builds a file whose only track holds the bytes in `hex`. */
function buildRawFile(hex: string): Buffer {
  return Buffer.concat([
    SNARE_FILE.subarray(0, HEADER_BYTES),
    buildChunk('MTrk', Buffer.from(hex.replace(/ /g, ''), 'hex')),
  ]);
}

function parseNotes(bytes: Uint8Array): string[] {
  return parseScore(bytes).drumParts[0].notes.map(({ timeMs, lane }) => `${Math.round(timeMs)} ${lane}`);
}

describe('containers', () => {
  test('a RIFF wrapper is read past a padded chunk of odd length', () => {
    const chunks = [
      buildChunk('DISP', Buffer.from('odd'), 'LE'),
      Buffer.alloc(1),
      buildChunk('data', SNARE_FILE, 'LE'),
    ];

    expect(parseNotes(buildChunk('RIFF', Buffer.concat([Buffer.from('RMID'), ...chunks]), 'LE'))).toEqual([
      '500 snare',
    ]);
  });

  test('an unknown chunk is skipped', () => {
    const chunks = [
      SNARE_FILE.subarray(0, HEADER_BYTES),
      buildChunk('XFIH', Buffer.alloc(5)),
      SNARE_FILE.subarray(HEADER_BYTES),
    ];

    expect(parseNotes(Buffer.concat(chunks))).toEqual(['500 snare']);
  });

  test('padding after the last track is ignored', () => {
    expect(parseNotes(Buffer.concat([SNARE_FILE, Buffer.alloc(100, 0x1a)]))).toEqual(['500 snare']);
  });

  test('the sequences of a type 2 file play in turn, each at its own tempo', () => {
    const file = buildMidiFile(
      [{ events: [{ tick: 0, type: 'tempo', bpm: 60 }, createNote(0, 36, { durationTicks: 1920 })] }, SNARE_TRACK],
      { format: 2 },
    );

    expect(parseNotes(file)).toEqual(['0 kick', '4500 snare']);
  });

  test.each([
    { frameCode: 25, ticksPerFrame: 40, tick: 1500, expected: '1500 snare' },
    { frameCode: 29, ticksPerFrame: 100, tick: 30_000, expected: '10010 snare' },
  ])('SMPTE frame code $frameCode ignores the tempo', ({ frameCode, ticksPerFrame, tick, expected }) => {
    const division = ((256 - frameCode) << 8) | ticksPerFrame;
    const file = buildMidiFile([{ events: [{ tick: 0, type: 'tempo', bpm: 60 }, createNote(tick, 38)] }], { division });

    expect(parseNotes(file)).toEqual([expected]);
  });
});

describe('damage that loses no note', () => {
  const TRACK_COUNT_OFFSET = 11;
  const TRACK_LENGTH_OFFSET = HEADER_BYTES + 7;
  const FILE = buildMidiFile([{ events: [createNote(0, 36)] }, SNARE_TRACK]);
  const addToByte = (offset: number, amount: number) =>
    FILE.map((byte, index) => byte + (index === offset ? amount : 0));

  test.each([
    ['an overstated track length', addToByte(TRACK_LENGTH_OFFSET, 3)],
    ['a track length far beyond the file', addToByte(TRACK_LENGTH_OFFSET - 2, 1)],
    ['an understated track length', addToByte(TRACK_LENGTH_OFFSET, -6)],
    ['an understated track count', addToByte(TRACK_COUNT_OFFSET, -1)],
    ['a wrong header length', addToByte(7, 20)],
    ['a missing last byte', FILE.subarray(0, -1)],
    ['a missing end-of-track event', FILE.subarray(0, -END_OF_TRACK_BYTES)],
    ['a MacBinary header', Buffer.concat([Buffer.alloc(128), FILE])],
  ])('a file with %s opens', (_description, bytes) => {
    expect(parseNotes(bytes)).toEqual(['0 kick', '500 snare']);
  });
});

describe('events', () => {
  test.each([
    ['running status', '00 99 24 64  83 60 26 64'],
    ['running status across a meta event', '00 99 24 64  00 ff 01 01 41  83 60 26 64'],
    ['running status across SysEx that contains 0xff', '00 99 24 64  00 f0 03 50 ff f7  83 60 26 64'],
    ['a note-on with velocity 0', '00 99 24 64  00 24 00  83 60 26 64'],
    ['messages with one data byte', '00 99 24 64  00 c9 10  00 d9 20  83 60 99 26 64'],
    ['stray system messages', '00 99 24 64  00 f8  00 f2 01 02  83 60 26 64'],
    ['bytes after the end of the track', '00 99 24 64  83 60 26 64  00 ff 2f 00  00 99 31'],
  ])('a track with %s has its two notes', (_description, hex) => {
    expect(parseNotes(buildRawFile(hex))).toEqual(['0 kick', '500 snare']);
  });

  test('a velocity over 127 is clamped', () => {
    expect(parseScore(buildRawFile('00 99 24 80')).drumParts[0].notes[0].velocity).toBe(127);
  });
});

describe('errors', () => {
  test.each([
    ['an empty file', 'empty', new Uint8Array()],
    ['a damaged signature', 'corrupt', Buffer.concat([Buffer.from('MTxx'), SNARE_FILE.subarray(4)])],
    ['text', 'corrupt', Buffer.from('This is not a score')],
    ['a WAV file', 'corrupt', buildChunk('RIFF', Buffer.from('WAVE'), 'LE')],
    ['format 3', 'corrupt', buildMidiFile([SNARE_TRACK], { format: 3 })],
    ['division 0', 'corrupt', buildMidiFile([SNARE_TRACK], { division: 0 })],
    ['a short header', 'truncated', buildChunk('MThd', Buffer.alloc(2))],
    ['data without a status byte', 'corrupt', buildRawFile('00 24 64')],
    ['a five-byte delta time', 'corrupt', buildRawFile('80 80 80 80 00 99 24 64')],
    ['a note that overruns its track', 'truncated', buildRawFile('00 99 24')],
    ['a meta event that overruns its track', 'truncated', buildRawFile('00 ff 01 7f 41')],
    ['a piano piece', 'noDrums', buildRawFile('00 90 24 64')],
    ['percussion outside the kit', 'noDrums', buildRawFile('00 99 36 64')],
  ])('%s is reported as %s', (_description, code, bytes) => {
    expect(() => parseScore(bytes)).toThrow(expect.objectContaining({ code }));
  });

  test('a file cut between its signature and its last event is truncated', () => {
    for (let length = 'MThd'.length; length < SNARE_FILE.length - END_OF_TRACK_BYTES; length++) {
      expect(() => parseScore(SNARE_FILE.subarray(0, length))).toThrow(expect.objectContaining({ code: 'truncated' }));
    }
  });

  test.each([
    ['midiBytes', () => Buffer.concat([SNARE_FILE], INPUT_LIMITS.midiBytes + 1)],
    ['barCount', () => buildMidiFile([{ events: [createNote(INPUT_LIMITS.barCount * 1920, 38)] }])],
    ['noteCount', () => buildRawFile(`00992664${'012664'.repeat(INPUT_LIMITS.noteCount)}`)],
  ])('a file over the %s limit names that limit', (limit, buildFile) => {
    expect(() => parseScore(buildFile())).toThrow(expect.objectContaining({ code: 'overLimit', limit }));
  });
});

test('createScoreTask yields ascending progress throughout a long file', () => {
  const progress = [...createScoreTask(buildRawFile(`00992664${'102664'.repeat(40_000)}`))].map((value) =>
    Number(value.toFixed(6)),
  );

  expect(progress.length).toBeGreaterThan(50);
  expect(progress).toEqual([...progress].sort((first, second) => first - second));
  expect(progress.at(-1)).toBeLessThanOrEqual(1);
});
