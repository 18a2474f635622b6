import { getPickupOffset } from './beat-spans';
import { WHOLE } from './durations';
import type { NoteLabels } from './layout-types';
import type { RhythmEvent } from './rhythm-types';
import type { Bar } from '../score/score';

/** Spoken counts by twelfths of a beat. */
const SYLLABLES: Partial<Record<number, string>> = { 3: 'e', 4: 'trip', 6: '&', 8: 'let', 9: 'a' };

/** Returns the count or the hand to print under `event`, or an empty string. */
export function getNoteLabel(labels: NoteLabels, event: RhythmEvent, bar: Bar, barLength: number): string {
  if (labels === 'sticking') {
    const struck = event.noteheads.filter(({ isTied }) => !isTied);
    return struck.map(({ note }) => note.hand ?? '').join('');
  }
  const beatLength = WHOLE / bar.denominator;
  const position = event.position + getPickupOffset(bar, barLength);
  const beatOffset = position % beatLength;
  return beatOffset === 0 ? String(position / beatLength + 1) : (SYLLABLES[(12 * beatOffset) / beatLength] ?? '');
}
