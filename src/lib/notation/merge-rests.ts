import { findNoteValue, HALF, QUARTER, WHOLE } from './durations';
import type { RhythmBar, RhythmEvent } from './rhythm-types';
import { getMeterTicks } from '../score/bars';
import type { Meter } from '../score/score';

/** Returns the events with an empty bar as one whole rest, and an empty half of a 4/4 bar as a half rest. */
export function mergeRests({ length, events }: RhythmBar, meter: Meter): RhythmEvent[] {
  if (length !== getMeterTicks(meter, QUARTER)) return events;
  if (events.every((event) => event.noteheads.length === 0)) {
    return [{ ...events[0], duration: length, value: findNoteValue(WHOLE) }];
  }
  if (length !== WHOLE || !events.some(isQuarterRest)) return events;
  const merged: RhythmEvent[] = [];
  for (const event of events) {
    const previous = merged[merged.length - 1];
    if (event.position % HALF === QUARTER && isQuarterRest(event) && isQuarterRest(previous)) {
      merged[merged.length - 1] = { ...previous, duration: HALF, value: findNoteValue(HALF) };
    } else {
      merged.push(event);
    }
  }
  return merged;
}

function isQuarterRest({ noteheads, duration }: RhythmEvent): boolean {
  return noteheads.length === 0 && duration === QUARTER;
}
