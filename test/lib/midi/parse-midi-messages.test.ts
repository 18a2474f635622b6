import { createParserState, parseMidiMessages } from '@/lib/midi/parse-midi-messages';

import { parseHexBytes } from '../../../dev/kit/parse-hex-bytes';

function parseHex(hexText) {
  return parseMidiMessages(createParserState(), parseHexBytes(hexText));
}

test('note-on, aftertouch and control change are parsed', () => {
  expect(parseHex('99 26 64 A9 31 7F B9 04 5A')).toEqual([
    { kind: 'noteOn', channel: 10, note: 38, velocity: 100 },
    { kind: 'aftertouch', note: 49, pressure: 127 },
    { kind: 'controlChange', controller: 4, value: 90 },
  ]);
});

test.each([
  ['running status repeats a note-on', '99 26 64 24 70', [38, 36]],
  ['a note-off is dropped', '89 26 40 24 40', []],
  ['data before the first status byte is dropped', '26 64 26 99 24 70', [36]],
  ['a status byte discards an unfinished message', '99 26 99 24 70', [36]],
  ['messages with one data byte are dropped', 'C9 05 D9 40 41 42 99 24 70', [36]],
  ['system exclusive data is dropped', '99 26 64 F0 41 10 26 64 F7 99 24 70', [38, 36]],
  ['an unterminated system exclusive ends at the next status byte', 'F0 41 10 26 99 24 70', [36]],
  ['a system common message clears the running status', '99 26 64 F6 24 70', [38]],
])('%s', (_title, hexText, expectedNotes) => {
  expect(parseHex(hexText).map(({ note }) => note)).toEqual(expectedNotes);
});
