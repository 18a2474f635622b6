import type { Task } from '../../task';
import { ParseError } from '../parse-error';
import {
  CHANNEL_PRESSURE,
  CONTROL_CHANGE,
  META,
  META_TYPES,
  NOTE_OFF,
  NOTE_ON,
  PROGRAM_CHANGE,
  SYSEX,
  SYSEX_ESCAPE,
} from './midi-codes';

const BYTES_PER_STEP = 16_384;
const NO_COMMAND = 0;
const MAXIMUM_QUANTITY_BYTES = 4;
/** Data byte counts of the system common messages. They are illegal in a file, but recorders leave them in. */
const SYSTEM_DATA_BYTES: Partial<Record<number, number>> = { 0xf1: 1, 0xf2: 2, 0xf3: 1 };

export type MidiEventHandlers = {
  /** A note-off has `velocity` 0. */
  onNote?: (tick: number, pitch: number, velocity: number, channel: number) => void;
  onController?: (tick: number, controller: number, value: number, channel: number) => void;
  onProgram?: (tick: number, program: number, channel: number) => void;
  onMeta?: (tick: number, type: number, payload: Uint8Array) => void;
  /** `payload` starts with the manufacturer id. */
  onSysex?: (tick: number, payload: Uint8Array) => void;
};

function ignoreEvent(): void {}

/** Passes the events of a track chunk to handlers, without allocating an object per event. */
export class MidiEventReader {
  /** The tick of the last event read. */
  tick: number;

  private readonly bytes: Uint8Array;
  private readonly handlers: MidiEventHandlers;
  private offset = 0;
  /** The running status. It survives meta and SysEx events, contrary to the standard, because real files rely on that. */
  private command = NO_COMMAND;
  private channel = 0;

  constructor(bytes: Uint8Array, handlers: MidiEventHandlers, startTick = 0) {
    this.bytes = bytes;
    this.handlers = handlers;
    this.tick = startTick;
  }

  *readAllEvents(): Task<void> {
    const { length } = this.bytes;
    while (this.offset < length) {
      this.readEventsBefore(Math.min(length, this.offset + BYTES_PER_STEP));
      yield this.offset / length;
    }
  }

  /** Reads one event, or nothing at the end of the track. */
  readEvent(): void {
    this.readEventsBefore(Math.min(this.bytes.length, this.offset + 1));
  }

  /** The hot loop keeps its state in local variables, which an interpreter reads much faster than fields. */
  private readEventsBefore(endOffset: number): void {
    const { bytes } = this;
    const { length } = bytes;
    const { onNote = ignoreEvent, onController = ignoreEvent, onProgram = ignoreEvent } = this.handlers;
    let { offset, tick, command, channel } = this;
    while (offset < endOffset) {
      const deltaTicks = bytes[offset++];
      if (deltaTicks < 0x80) {
        tick += deltaTicks;
      } else {
        const nextByte = bytes[offset++];
        if (nextByte < 0x80) {
          tick += ((deltaTicks & 0x7f) << 7) | nextByte;
        } else {
          tick += this.readQuantity(offset - 2);
          offset = this.offset;
        }
      }

      let data1 = bytes[offset++];
      if (data1 >= 0x80) {
        if (data1 >= SYSEX) {
          offset = this.readSystemEvent(tick, data1, offset);
          continue;
        }
        command = data1 & 0xf0;
        channel = data1 & 0x0f;
        data1 = bytes[offset++] & 0x7f;
      }
      if (command === NOTE_OFF) {
        // The release velocity is unused.
        if (++offset > length) break;
        onNote(tick, data1, 0, channel);
      } else if (command === NOTE_ON) {
        const velocity = bytes[offset++];
        if (offset > length) break;
        // Some editors write velocities over 127.
        onNote(tick, data1, velocity > 0x7f ? 0x7f : velocity, channel);
      } else if (command === CONTROL_CHANGE) {
        const value = bytes[offset++];
        if (offset > length) break;
        onController(tick, data1, value > 0x7f ? 0x7f : value, channel);
      } else if (command === PROGRAM_CHANGE) {
        if (offset > length) break;
        onProgram(tick, data1, channel);
      } else if (command !== CHANNEL_PRESSURE) {
        // Pitch bend and key pressure have a second data byte.
        if (++offset > length) break;
        if (command === NO_COMMAND) throw new ParseError('corrupt', `event before offset ${offset} has no status byte`);
      }
    }
    if (offset > length) throw this.createTruncatedError(offset);
    this.offset = offset;
    this.tick = tick;
    this.command = command;
    this.channel = channel;
  }

  /** Reads the rest of an event that has no channel and returns the offset after it. */
  private readSystemEvent(tick: number, status: number, offset: number): number {
    const { bytes, handlers } = this;
    if (status !== META && status !== SYSEX && status !== SYSEX_ESCAPE) {
      return Math.min(bytes.length, offset + (SYSTEM_DATA_BYTES[status] ?? 0));
    }
    if (status === META && bytes[offset] === META_TYPES.endOfTrack) return bytes.length;

    const payloadLength = this.readQuantity(status === META ? offset + 1 : offset);
    const endOffset = this.offset + payloadLength;
    if (endOffset > bytes.length) throw this.createTruncatedError(endOffset);
    if (status === META) handlers.onMeta?.(tick, bytes[offset], bytes.subarray(this.offset, endOffset));
    else if (status === SYSEX) handlers.onSysex?.(tick, bytes.subarray(this.offset, endOffset));
    return endOffset;
  }

  /** Reads the variable-length quantity at `startOffset` and moves `this.offset` past it. */
  private readQuantity(startOffset: number): number {
    const { bytes } = this;
    let value = 0;
    for (let offset = startOffset; offset < startOffset + MAXIMUM_QUANTITY_BYTES; offset++) {
      const byte: number | undefined = bytes[offset];
      if (byte === undefined) throw this.createTruncatedError(offset + 1);
      value = (value << 7) | (byte & 0x7f);
      if (byte < 0x80) {
        this.offset = offset + 1;
        return value;
      }
    }
    throw new ParseError('corrupt', `quantity at offset ${startOffset} exceeds ${MAXIMUM_QUANTITY_BYTES} bytes`);
  }

  private createTruncatedError(endOffset: number): ParseError {
    return new ParseError('truncated', `event endOffset ${endOffset} exceeds chunkLength ${this.bytes.length}`);
  }
}
