import { ParseError } from '@/lib/formats/parse-error';
import { parseScore } from '@/lib/formats/parse-score';
import type { NoteEvent, Score } from '@/lib/score/score';

import { buildGuitarPro, type GuitarProFormat } from './build-guitar-pro';
import type { Tab, TabBeat, TabTrack } from './tab';

export function createDrumTrack(...bars: TabBeat[][]): TabTrack {
  return { bars: bars.map((beats) => ({ beats })) };
}

export function parseTab(tab: Tab, format?: GuitarProFormat): Score {
  return parseScore(buildGuitarPro(tab, format));
}

/** Returns the notes of a tab with one drum track. At the default tempo a quarter note lasts 500 ms. */
export function parseDrumBars(format: GuitarProFormat, bars: TabBeat[][], fields: Partial<Tab> = {}): NoteEvent[] {
  return parseTab({ ...fields, tracks: [createDrumTrack(...bars)] }, format).drumParts[0].notes;
}

export function getRoundedTimesMs(notes: readonly { timeMs: number }[]): number[] {
  return notes.map(({ timeMs }) => Math.round(timeMs));
}

/** Returns a ParseError instead of throwing it. Any other error propagates. */
export function getParseOutcome(bytes: Uint8Array): Score | ParseError {
  try {
    return parseScore(bytes);
  } catch (error) {
    if (error instanceof ParseError) return error;
    throw error;
  }
}
