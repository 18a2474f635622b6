import type { Timeline } from './build-timeline';
import { getVelocity } from './get-velocity';
import { type BeatVisitor, getStrokeCount, visitBeats } from './visit-beats';
import { TICKS_PER_QUARTER, type WrittenNote, type WrittenTrack } from './written-score';
import { createBarLocator } from '../../score/bars';
import { GENERAL_MIDI_KIT, isPercussionPitch } from '../../score/general-midi';
import { CYMBAL_LANES } from '../../score/lanes';
import type { NoteEvent, PercussionNote } from '../../score/score';
import { sortByTime } from '../../score/sort-by-time';
import { createTickConverter } from '../../score/tempo-map';
import type { Task } from '../../task';

const BUZZ_STROKE_TICKS = TICKS_PER_QUARTER / 8;

type NotePosition = Pick<NoteEvent, 'timeMs' | 'tick' | 'bar'>;

export type DrumTrackNotes = { notes: NoteEvent[]; percussionNotes: PercussionNote[]; omittedNoteCount: number };

/** Returns the kit notes and the other percussion of a percussion track, each sorted by time. */
export function* buildDrumNotes(track: WrittenTrack, timeline: Timeline): Task<DrumTrackNotes> {
  const output: DrumTrackNotes = { notes: [], percussionNotes: [], omittedNoteCount: 0 };
  yield* visitBeats(track, timeline.playedBars, () => createDrumVisitor(timeline, output));
  yield 1;
  sortByTime(output.notes);
  sortByTime(output.percussionNotes);
  return output;
}

function createDrumVisitor({ tempoMap, bars }: Timeline, output: DrumTrackNotes): BeatVisitor {
  const convertTickToMs = createTickConverter(tempoMap);
  const getBarIndex = createBarLocator(bars);
  const scoreEndTick = bars[bars.length - 1].endTick;
  /** The events of the previous beat by key, which a tie can continue. */
  let previousEvents = new Map<number, NoteEvent>();

  return ({ beat, graceNotes, writtenTick, startTick, endTick }) => {
    const tick = Math.round(writtenTick);
    // An overfull voice runs into the next bar, and the last bar has none.
    if (tick >= scoreEndTick) return;
    const position = { timeMs: convertTickToMs(startTick), tick, bar: getBarIndex(tick) };
    const chord: NoteEvent[] = [];
    const currentEvents = new Map<number, NoteEvent>();
    for (let index = 0; index < beat.notes.length; index++) {
      const note = beat.notes[index];
      const event = note.isTied ? previousEvents.get(note.key) : createEvent(note, position);
      if (!event) {
        if (!note.isTied) addOtherPercussion(output, note, position);
        continue;
      }
      if (!note.isTied) chord.push(event);
      currentEvents.set(note.key, event);
      if (note.isBuzz) event.ornament = 'buzz';
      else if (beat.tremoloSlashCount > 0) event.ornament = 'roll';
      if (event.ornament === 'roll' || event.ornament === 'buzz') {
        const strokeTicks = note.isBuzz ? BUZZ_STROKE_TICKS : (endTick - startTick) / getStrokeCount(beat);
        event.rollEndMs = Math.max(event.timeMs, convertTickToMs(Math.min(endTick, scoreEndTick)));
        event.rollStrokeMs ??= convertTickToMs(startTick + strokeTicks) - position.timeMs;
      }
    }
    for (let index = 0; index < graceNotes.length; index++) {
      const note = graceNotes[index];
      const graceEvent = note.isTied ? undefined : createEvent(note, position);
      if (graceEvent) attachGrace(chord, graceEvent);
    }
    for (let index = 0; index < chord.length; index++) output.notes.push(chord[index]);
    previousEvents = currentEvents;
  };
}

function createEvent(note: WrittenNote, { timeMs, tick, bar }: NotePosition): NoteEvent | undefined {
  const kitNote = GENERAL_MIDI_KIT[note.key];
  if (!kitNote) return undefined;
  const event: NoteEvent = { timeMs, tick, lane: kitNote.lane, velocity: getVelocity(note), bar };
  if (kitNote.articulation) event.articulation = kitNote.articulation;
  if (note.isGhost) event.dynamic = 'ghost';
  else if (note.isAccented) event.dynamic = 'accent';
  if (note.hand) event.hand = note.hand;
  return event;
}

function addOtherPercussion(output: DrumTrackNotes, note: WrittenNote, position: NotePosition): void {
  if (isPercussionPitch(note.key))
    output.percussionNotes.push({ ...position, pitch: note.key, velocity: getVelocity(note) });
  else output.omittedNoteCount++;
}

/** Turns a note of `chord` into a flam or drag. A grace stroke that no note can carry joins the chord. */
function attachGrace(chord: NoteEvent[], grace: NoteEvent): void {
  const mainNote = findMainNote(chord, grace);
  if (!mainNote) {
    chord.push(grace);
  } else if (!mainNote.ornament) {
    mainNote.ornament = 'flam';
    if (mainNote.lane !== grace.lane) mainNote.graceLane = grace.lane;
  } else if (mainNote.ornament === 'flam') {
    mainNote.ornament = 'drag';
  }
}

/** Prefers the grace stroke's own lane, then a drum played by hand, then any other note. */
function findMainNote(chord: NoteEvent[], grace: NoteEvent): NoteEvent | undefined {
  const plainNotes = chord.filter(({ ornament, articulation }) => !ornament && articulation !== 'pedal');
  return (
    chord.find(({ lane, graceLane }) => lane === grace.lane || graceLane === grace.lane) ??
    plainNotes.find(({ lane }) => lane !== 'kick' && !CYMBAL_LANES.includes(lane)) ??
    plainNotes.at(0)
  );
}
