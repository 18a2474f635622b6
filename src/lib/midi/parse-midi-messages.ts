export const MAX_DATA_VALUE = 0x7f;

const NOTE_ON = 0x90;
const POLYPHONIC_AFTERTOUCH = 0xa0;
const CONTROL_CHANGE = 0xb0;
const FIRST_REAL_TIME_STATUS = 0xf8;

/** The messages that a kit's input uses. `channel` is one-based. */
export type MidiMessage =
  | { kind: 'noteOn'; channel: number; note: number; velocity: number }
  | { kind: 'aftertouch'; note: number; pressure: number }
  | { kind: 'controlChange'; controller: number; value: number };

/** The running status and the unfinished message of one device's byte stream. */
type ParserState = { status: number; firstDataByte: number | null };

export function createParserState(): ParserState {
  return { status: 0, firstDataByte: null };
}

/**
 * Returns the messages that `bytes` complete and updates `state`. Every other message is dropped, whatever
 * its length, because its status byte replaces the running status until the next status byte.
 */
export function parseMidiMessages(state: ParserState, bytes: Iterable<number>): MidiMessage[] {
  const messages: MidiMessage[] = [];
  for (const byte of bytes) {
    // Clock and active sensing can interrupt any message and leave the running status unchanged.
    if (byte >= FIRST_REAL_TIME_STATUS) continue;
    if (byte > MAX_DATA_VALUE) {
      state.status = byte;
      state.firstDataByte = null;
    } else if (state.firstDataByte === null) {
      state.firstDataByte = byte;
    } else {
      const message = createMessage(state.status, state.firstDataByte, byte);
      if (message) messages.push(message);
      state.firstDataByte = null;
    }
  }
  return messages;
}

function createMessage(status: number, firstByte: number, secondByte: number): MidiMessage | null {
  switch (status & 0xf0) {
    case NOTE_ON:
      // Velocity 0 is a note-off.
      if (secondByte === 0) return null;
      return { kind: 'noteOn', channel: (status & 0x0f) + 1, note: firstByte, velocity: secondByte };
    case POLYPHONIC_AFTERTOUCH:
      return { kind: 'aftertouch', note: firstByte, pressure: secondByte };
    case CONTROL_CHANGE:
      return { kind: 'controlChange', controller: firstByte, value: secondByte };
    default:
      return null;
  }
}
