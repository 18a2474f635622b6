import type { Task } from '../../task';
import { ParseError } from '../parse-error';
import {
  CHANNEL_PRESSURE,
  META,
  META_TYPES,
  NOTE_OFF,
  NOTE_ON,
  PROGRAM_CHANGE,
  SYSEX,
  SYSEX_ESCAPE,
} from './midi-codes';

const BYTES_PER_STEP = 8192;
const MAXIMUM_QUANTITY_BYTES = 4;
/** Data byte counts of the system common messages. They are illegal in a file, but recorders leave them in. */
const SYSTEM_DATA_BYTES: Partial<Record<number, number>> = { 0xf1: 1, 0xf2: 2, 0xf3: 1 };

export type MidiEventHandlers = {
  /** A note-off has `velocity` 0. */
  onNote?: (tick: number, pitch: number, velocity: number, channel: number) => void;
  /** Receives every channel message other than a note. */
  onChannelMessage?: (tick: number, command: number, channel: number, data1: number, data2: number) => void;
  onMeta?: (tick: number, type: number, payload: Uint8Array) => void;
  /** `payload` starts with the manufacturer id. */
  onSysex?: (tick: number, payload: Uint8Array) => void;
};

/** Passes the events of a track chunk to handlers, without allocating an object per event. */
export class MidiEventReader {
  /** The tick of the last event read. */
  tick: number;

  private readonly bytes: Uint8Array;
  private readonly handlers: MidiEventHandlers;
  private offset = 0;
  /** Survives meta and SysEx events, contrary to the standard, because real files rely on that. */
  private runningStatus = 0;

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
    const { onNote, onChannelMessage } = this.handlers;
    let { offset, tick, runningStatus } = this;
    while (offset < endOffset) {
      const deltaTicks = bytes[offset];
      if (deltaTicks < 0x80) {
        tick += deltaTicks;
        offset++;
      } else if (bytes[offset + 1] < 0x80) {
        tick += ((deltaTicks & 0x7f) << 7) | bytes[offset + 1];
        offset += 2;
      } else {
        tick += this.readQuantity(offset);
        offset = this.offset;
      }

      let data1 = bytes[offset++];
      if (data1 >= SYSEX) {
        offset = this.readSystemEvent(tick, data1, offset);
        continue;
      }
      if (data1 >= NOTE_OFF) {
        runningStatus = data1;
        data1 = bytes[offset++] & 0x7f;
      }
      const command = runningStatus & 0xf0;
      const isNote = command === NOTE_ON || command === NOTE_OFF;
      const data2 = isNote || (command !== PROGRAM_CHANGE && command !== CHANNEL_PRESSURE) ? bytes[offset++] : 0;
      if (offset > length) throw this.createTruncatedError(offset);
      if (runningStatus === 0) throw new ParseError('corrupt', `event before offset ${offset} has no status byte`);

      // Some editors write velocities over 127.
      const value = data2 > 0x7f ? 0x7f : data2;
      if (isNote) onNote?.(tick, data1, command === NOTE_ON ? value : 0, runningStatus & 0x0f);
      else onChannelMessage?.(tick, command, runningStatus & 0x0f, data1, value);
    }
    this.offset = offset;
    this.tick = tick;
    this.runningStatus = runningStatus;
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
