import type { MidiFileEvent } from '../../../../src/lib/formats/midi/build-midi-file';
import { createNote, parseMidiTracks } from '../../../support/midi-fixtures';

const SETUP_TICK = 120;

function createSysex(payload: number[], tick = SETUP_TICK): MidiFileEvent {
  return { tick, type: 'sysex', payload };
}

function selectBank(channel: number, bank: number): MidiFileEvent[] {
  return [
    { tick: SETUP_TICK, type: 'controller', channel, controller: 0, value: bank },
    { tick: SETUP_TICK, type: 'program', channel, program: 0 },
  ];
}

function setGsPartMode(part: number, mode: number): MidiFileEvent {
  return createSysex([0x41, 0x10, 0x42, 0x12, 0x40, 0x10 | part, 0x15, mode, 0]);
}

const XG_RESET = createSysex([0x43, 0x10, 0x4c, 0, 0, 0x7e, 0]);
const LATER_GM_RESET = createSysex([0x7e, 0x7f, 0x09, 0x01], 240);

/** The setup is in the last track and the notes in the first. A kick before the setup keeps the file valid. */
function isDrumChannelAfter(setupEvents: MidiFileEvent[], channel: number): boolean {
  const { drumParts } = parseMidiTracks([createNote(0, 36), createNote(480, 38, { channel })], setupEvents);
  return drumParts[0].notes.some((note) => note.lane === 'snare');
}

test.each([
  ['GM2 bank 120', 0, selectBank(0, 120)],
  ['XG bank 127', 0, [XG_RESET, ...selectBank(0, 127)]],
  ['XG bank 0', 9, [XG_RESET, ...selectBank(9, 0)]],
  ['an XG part mode', 3, [createSysex([0x43, 0x10, 0x4c, 0x08, 3, 0x07, 2])]],
  ['GS part 1', 0, [setGsPartMode(1, 1)]],
  ['GS part A and a program change', 10, [setGsPartMode(0xa, 2), ...selectBank(10, 0)]],
])('after %s, channel index %d plays drums', (_description, channel, events) => {
  expect(isDrumChannelAfter(events, channel)).toBe(true);
});

test.each([
  ['GM2 bank 120 without a program change', 0, selectBank(0, 120).slice(0, 1)],
  ['GM2 bank 121', 9, selectBank(9, 121)],
  ['bank 127 without an XG reset', 0, selectBank(0, 127)],
  ['XG bank 127, then bank 0', 0, [XG_RESET, ...selectBank(0, 127), ...selectBank(0, 0)]],
  ['GS part 0 in mode 0', 9, [setGsPartMode(0, 0)]],
  ['GS part 1, then a reset', 0, [setGsPartMode(1, 1), LATER_GM_RESET]],
])('after %s, channel index %d is melodic', (_description, channel, events) => {
  expect(isDrumChannelAfter(events, channel)).toBe(false);
});
