export type MidiInput = Record<string, never>;
