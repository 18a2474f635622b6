import { getInstrumentName, getSamplePitch, INSTRUMENTS, selectSample } from '@/lib/audio/instruments';

const MIDI_VALUES = Array.from({ length: 128 }, (_, value) => value);

test.each([
  [0, 'piano'],
  [25, 'acousticGuitar'],
  [29, 'distortionGuitar'],
  [33, 'bass'],
  [48, 'strings'],
  [56, 'brass'],
  [122, null],
])('program %i plays %s', (program, expectedName) => {
  expect(getInstrumentName(program)).toBe(expectedName);
});

test('every instrument is used by a program', () => {
  expect(MIDI_VALUES.map(getInstrumentName)).toEqual(expect.arrayContaining(Object.keys(INSTRUMENTS)));
});

test('selectSample transposes the nearest sample', () => {
  expect(selectSample(INSTRUMENTS.bass, 39)).toEqual({ sampleIndex: 2, playbackRate: 2 ** (-1 / 12) });
});

test('every note keeps its pitch class at a playback rate of at most 4', () => {
  for (const pitch of MIDI_VALUES) {
    const { sampleIndex, playbackRate } = selectSample(INSTRUMENTS.bass, pitch);
    const soundingPitch = getSamplePitch(INSTRUMENTS.bass, sampleIndex) + Math.round(12 * Math.log2(playbackRate));
    expect(playbackRate).toBeLessThanOrEqual(4);
    expect(soundingPitch % 12).toBe(pitch % 12);
  }
});
