import { KICK_AND_SNARE_PITCHES, type PitchShare } from './note-statistics';
import type { MidiNote } from './read-sequence';
import { getMedian } from '../../math';

/** Both crashes and the china. In plug-in maps they are hi-hats or the ride. */
const CRASH_PITCHES = [49, 52, 57];
const SPLASH_PITCH = 55;
const MAXIMUM_SPLASH_SHARE = 0.02;
const DRUM_AND_PEDAL_PITCHES = [...KICK_AND_SNARE_PITCHES, 44];
const MINIMUM_CRASH_VELOCITY = 80;
/** An eighth note, less timing errors. */
const MINIMUM_CRASH_INTERVAL_QUARTERS = 0.4;
const MINIMUM_REPEATED_CRASH_SHARE = 0.6;

/**
 * Returns true when, in General MIDI, the notes keep time on a crash: loud, at most in eighths, and without the
 * changes of articulation that a plug-in's hi-hat has. 55 is more often such an articulation than a splash.
 */
export function isCrashGroove(
  noteLists: readonly (readonly MidiNote[])[],
  shares: readonly PitchShare[],
  ticksPerQuarter: number,
): boolean {
  if (shares.some(({ pitch, share }) => pitch === SPLASH_PITCH && share > MAXIMUM_SPLASH_SHARE)) return false;
  const strokes = noteLists.flatMap((notes) => notes.filter(({ pitch }) => !DRUM_AND_PEDAL_PITCHES.includes(pitch)));
  const crashes = strokes.filter(isCrash);
  const repeatedCrashes = strokes.filter((stroke, index) => {
    const next = strokes.at(index + 1);
    const intervalQuarters = next && isCrash(next) ? (next.tick - stroke.tick) / ticksPerQuarter : 0;
    return isCrash(stroke) && intervalQuarters >= MINIMUM_CRASH_INTERVAL_QUARTERS;
  });
  return (
    repeatedCrashes.length > MINIMUM_REPEATED_CRASH_SHARE * crashes.length &&
    getMedian(crashes.map(({ velocity }) => velocity)) >= MINIMUM_CRASH_VELOCITY
  );
}

function isCrash({ pitch }: MidiNote): boolean {
  return CRASH_PITCHES.includes(pitch);
}
