import { convertNoteEvent } from './convert-score';
import { createBlankGroove, createEmptyBars, getBarTicks, getMsPerTick, type Groove, type GrooveNote } from './groove';
import { overdubNotes } from './overdub-notes';
import { snapNotes } from './snap-notes';
import { markDynamics } from '../formats/midi/mark-dynamics';
import { HAND_DRUM_LANES } from '../score/lanes';
import type { NoteEvent } from '../score/score';
import { type DrumVoice, getVoiceArticulation, VOICE_LANES } from '../score/voices';
import { runTask } from '../task';

const MAX_FLAM_INTERVAL_MS = 45;
const MAX_GRACE_VELOCITY_RATIO = 0.75;
/** `markDynamics` compares strokes with each other, so it finds no ghost notes in an overdub of only ghost notes. */
const MAX_GHOST_VELOCITY = 40;

/** `tick` is fractional, counts from the start of the first loop pass, and has the input's latency subtracted. */
export type PlayedHit = { tick: number; voice: DrumVoice; velocity: number };

/** Returns the hits as notes on a grid, with ghost notes, accents, flams and articulations. */
function transcribeHits(hits: readonly PlayedHit[], groove: Groove): GrooveNote[] {
  const msPerTick = getMsPerTick(groove);
  const events = mergeFlams(
    [...hits]
      .sort((first, second) => first.tick - second.tick)
      .map(({ tick, voice, velocity }): NoteEvent => {
        const articulation = getVoiceArticulation(voice);
        return { tick, timeMs: tick * msPerTick, bar: 0, lane: VOICE_LANES[voice], articulation, velocity };
      }),
  );
  runTask(markDynamics(events));
  for (const event of events)
    if (event.lane === 'snare' && event.velocity <= MAX_GHOST_VELOCITY) event.dynamic = 'ghost';
  const notes = events.map((event) => convertNoteEvent(event, event.tick));
  return snapNotes(notes, groove).filter(({ tick }) => tick >= 0);
}

/** Replaces a soft stroke just before a louder one on the same drum with a flam. `events` is sorted by time. */
function mergeFlams(events: readonly NoteEvent[]): NoteEvent[] {
  const graceEvents = new Set<NoteEvent>();
  const previousByLane = new Map<string, NoteEvent>();
  for (const event of events) {
    if (!HAND_DRUM_LANES.includes(event.lane)) continue;
    const previous = previousByLane.get(event.lane);
    previousByLane.set(event.lane, event);
    if (!previous || event.timeMs - previous.timeMs > MAX_FLAM_INTERVAL_MS) continue;
    if (previous.velocity > MAX_GRACE_VELOCITY_RATIO * event.velocity) continue;
    graceEvents.add(previous);
    event.ornament = 'flam';
  }
  return events.filter((event) => !graceEvents.has(event));
}

/** Adds what was played over the looping `groove`. In each beat, a drum that was played replaces its earlier notes. */
export function overdubHits(groove: Groove, hits: readonly PlayedHit[]): Groove {
  return overdubNotes(groove, transcribeHits(hits, groove));
}

export type BarSelection = {
  /** Bars from this index on are ignored. */
  endBar: number;
  maxBarCount: number;
};

/**
 * Returns a 4/4 groove of the last bars before `endBar` in which something was played, or null without any. A last
 * bar that has only its downbeat is the ending of the phrase, not a bar of it.
 */
export function transcribeLastBars(hits: readonly PlayedHit[], bpm: number, selection: BarSelection): Groove | null {
  const blankGroove = { ...createBlankGroove(), bpm };
  const barTicks = getBarTicks(blankGroove.meter);
  const getBarIndex = ({ tick }: GrooveNote): number => Math.floor(tick / barTicks);
  const endTick = selection.endBar * barTicks;
  const lastTick = hits.findLast(({ tick }) => tick < endTick)?.tick ?? 0;
  // One extra bar is for the ending, and one for an early first downbeat.
  const recentHits = hits.filter(({ tick }) => tick > lastTick - (selection.maxBarCount + 2) * barTicks);
  const notes = transcribeHits(recentHits, blankGroove).filter((note) => getBarIndex(note) < selection.endBar);
  const lastNote = notes.findLast(({ tick }) => tick % barTicks !== 0) ?? notes.at(-1);
  if (!lastNote) return null;
  const endBar = getBarIndex(lastNote) + 1;
  const keptNotes = notes.filter(
    (note) => getBarIndex(note) < endBar && getBarIndex(note) >= endBar - selection.maxBarCount,
  );
  const startBar = Math.min(...keptNotes.map(getBarIndex));
  return overdubNotes(
    { ...blankGroove, bars: createEmptyBars(blankGroove.meter, endBar - startBar) },
    keptNotes.map((note) => ({ ...note, tick: note.tick - startBar * barTicks })),
  );
}
