/** Status bytes; those of channel messages are without their channel. */
export const NOTE_OFF = 0x80;
export const NOTE_ON = 0x90;
export const CONTROL_CHANGE = 0xb0;
export const PROGRAM_CHANGE = 0xc0;
export const CHANNEL_PRESSURE = 0xd0;
export const SYSEX = 0xf0;
export const SYSEX_ESCAPE = 0xf7;
export const META = 0xff;

export const META_TYPES = {
  text: 0x01,
  trackName: 0x03,
  instrumentName: 0x04,
  marker: 0x06,
  /** Types from `text` through this one hold text. */
  lastText: 0x0f,
  endOfTrack: 0x2f,
  tempo: 0x51,
  meter: 0x58,
} as const;

export const BANK_CONTROLLER = 0;
/** The controller that carries the position of the hi-hat pedal. */
export const FOOT_CONTROLLER = 4;
export const VOLUME_CONTROLLER = 7;

export const PITCH_COUNT = 128;
export const CHANNEL_COUNT = 16;
/** Zero-based index of channel 10. */
export const DRUM_CHANNEL = 9;
export const MICROSECONDS_PER_MINUTE = 60_000_000;
