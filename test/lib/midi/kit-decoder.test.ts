import * as fc from 'fast-check';

import { suggestProfile } from '@/lib/midi/built-in-profiles';
import { KitDecoder } from '@/lib/midi/kit-decoder';
import { getPacketTimeMs } from '@/lib/midi/midi-packet';

import { parseHexBytes } from '../../../dev/kit/parse-hex-bytes';

const profile = suggestProfile('TD-17');

/** Decodes `[timestampMs, bytes]` pairs as the stream of one device. */
function decodePackets(packets, settings = {}) {
  const decoder = new KitDecoder();
  return packets.flatMap(([timestampMs, bytes]) =>
    decoder.decodePacket(
      { deviceId: 'kit', bytes, timestampMs, receivedAtMs: timestampMs },
      { profile, triggerFilters: {}, ...settings },
    ),
  );
}

function decodeHex(hexByTimeMs, settings) {
  return decodePackets(
    Object.entries(hexByTimeMs).map(([timeMs, hexText]) => [Number(timeMs), parseHexBytes(hexText)]),
    settings,
  );
}

test.each([
  ['velocity 15 is the softest hit', { 0: '99 26 0E', 100: '99 26 0F' }, ['belowMinVelocity', 'hit']],
  ['15 ms is the shortest repeat', { 0: '99 26 64', 14: '99 26 64', 15: '99 26 64' }, ['hit', 'retrigger', 'hit']],
  ['head and rim share the retrigger interval', { 0: '99 26 64', 3: '99 28 64' }, ['hit', 'retrigger']],
  ['crosstalk does not mask the hit after it', { 0: '99 26 05', 3: '99 26 64' }, ['belowMinVelocity', 'hit']],
  ['a pedal note is not a hit', { 0: '99 2C 7F' }, ['pedal']],
  ['aftertouch on a drum is not a choke', { 0: 'A9 26 7F' }, []],
])('%s', (_title, hexByTimeMs, expectedKinds) => {
  expect(decodeHex(hexByTimeMs).map(({ kind }) => kind)).toEqual(expectedKinds);
});

test.each([
  [30, '99 2A 64', true],
  [31, '99 2A 64', false],
  [5, '99 26 64', false],
])('%d ms after a pedal note, %s has isPenaltyExempt %s', (timeMs, hexText, isPenaltyExempt) => {
  expect(decodeHex({ 0: '99 2C 50', [timeMs]: hexText })[1]).toMatchObject({ kind: 'hit', isPenaltyExempt });
});

test('the zone selects the voice', () => {
  const events = decodeHex({ 0: '99 25 64 35 64 2E 64' });
  expect(events.map(({ voice }) => voice)).toEqual(['sideStick', 'rideBell', 'hihatOpen']);
});

test('the closed threshold comes from the profile', () => {
  const [hit] = decodeHex({ 0: 'B9 04 5A 99 2E 60' }, { profile: { ...profile, hihatClosedThreshold: 120 } });
  expect(hit.voice).toBe('hihatOpen');
});

test('another controller does not move the hi-hat', () => {
  expect(decodeHex({ 0: 'B9 10 7F 99 2E 60' })[0].voice).toBe('hihatOpen');
});

test.each([
  [9970, 9970],
  [10_015, 10_015],
  [9550, 10_000],
  [10_450, 10_000],
  [0, 10_000],
  [NaN, 10_000],
])('timestampMs %d received at 10000 has the time %d', (timestampMs, expectedMs) => {
  expect(getPacketTimeMs({ timestampMs, receivedAtMs: 10_000 })).toBe(expectedMs);
});

test('splitting a byte stream anywhere yields the same hits', () => {
  const dataByte = fc.integer({ min: 0, max: 0x7f });
  const mappedNote = fc.constantFrom(...Object.keys(profile.mapping).map(Number));
  const fragment = fc.oneof(
    fc.tuple(fc.constantFrom(0x99, 0x90, 0x89, 0xa9), mappedNote, dataByte),
    fc.tuple(mappedNote, fc.constantFrom(0xf8, 0xfe), dataByte),
    fc.tuple(fc.constant(0xb9), fc.constant(4), dataByte),
    fc.array(fc.integer({ min: 0, max: 0xff }), { maxLength: 4 }),
  );
  const property = fc.property(
    fc.array(fragment, { minLength: 20, maxLength: 60 }),
    fc.infiniteStream(fc.integer({ min: 1, max: 5 })),
    (fragments, packetLengths) => {
      const bytes = [0x99, 0x26, 0x64, ...fragments.flat()];
      const expectedEvents = decodePackets([[0, bytes]]);
      const packets = [];
      while (bytes.length > 0) packets.push([0, bytes.splice(0, packetLengths.next().value)]);
      expect(expectedEvents[0].kind).toBe('hit');
      expect(decodePackets(packets)).toEqual(expectedEvents);
    },
  );
  fc.assert(property, { seed: 6, numRuns: 300 });
});
