import { findFloorIndex } from '../../binary-search';
import { createPercussionTracks, OTHER_PERCUSSION_NAME } from '../../score/drum-backing';
import { GENERAL_MIDI_KIT, isPercussionPitch } from '../../score/general-midi';
import type { BackingNote, BackingTrack, DrumPart, NoteEvent, PercussionNote, Score } from '../../score/score';
import type { Task } from '../../task';
import type { ScoreGrid } from '../conductor';
import { ParseError } from '../parse-error';
import { ITEMS_PER_STEP, mapTasks, scaleProgress } from '../task-steps';
import { createBarLocator, createTickConverter } from '../tick-locator';
import { DEFAULT_VOLUME, type ChannelState } from './channel-states';
import { markDynamics } from './mark-dynamics';
import { mergeByTick } from './merge-by-tick';
import { readMidiFile } from './midi-file';
import { readSequence, type NoteStream } from './read-sequence';

/** Names that sequencers and drum modules give to a first track. */
const PLACEHOLDER_TITLE =
  /^(untitled|unnamed|new song|(tempo|conductor|control|master|drum)( track)?|track|staff|seq(uence)?|midi|(midi )?drums|drum ?(kit|set)|.+ kit|percussion)[ _-]*\d*$/i;

type StreamParts = { drumPart: DrumPart; backingTracks: BackingTrack[]; omittedNoteCount: number };

/** Parses a Standard MIDI File, with or without a RIFF wrapper. */
export function* createMidiTask(bytes: Uint8Array): Task<Score> {
  const file = readMidiFile(bytes);
  const { name, conductor, streams, channelStates } = yield* scaleProgress(readSequence(file), 0, 0.6);
  const grid = conductor.buildGrid(file.ticksPerQuarter, getLastTick(streams, file.ticksPerQuarter), file.fixedBpm);
  const convertStreams = mapTasks(streams, (stream) => convertStream(stream, channelStates[stream.channel], grid));
  const parts = yield* scaleProgress(convertStreams, 0.6, 0.9);
  const percussionNotes = parts.flatMap((part) => part.drumPart.percussionNotes ?? []);
  return {
    ...grid,
    title: PLACEHOLDER_TITLE.test(name) ? '' : name,
    offsetMs: 0,
    drumParts: yield* scaleProgress(arrangeDrumParts(parts.map((part) => part.drumPart)), 0.9, 1),
    backingTracks: [
      ...parts.flatMap((part) => part.backingTracks),
      ...createPercussionTracks(OTHER_PERCUSSION_NAME, percussionNotes),
    ],
    omittedNoteCount: parts.reduce((sum, part) => sum + part.omittedNoteCount, 0),
  };
}

/**
 * Returns a tick in the last bar. A final hit played just ahead of a bar line is written after it and needs that
 * bar; a release just past a bar line does not.
 */
function getLastTick(streams: readonly NoteStream[], ticksPerQuarter: number): number {
  const earlyHitTicks = Math.floor(ticksPerQuarter / 20);
  return streams.reduce((lastTick, { notes }) => {
    const { tick, endTick = tick } = notes[notes.length - 1];
    return Math.max(lastTick, tick + earlyHitTicks, endTick - ticksPerQuarter);
  }, 0);
}

/** Divides a stream by the state of its channel at each note: kit notes, and one backing track per program. */
function* convertStream(
  { trackName, channel, notes }: NoteStream,
  states: readonly ChannelState[],
  grid: ScoreGrid,
): Task<StreamParts> {
  const getTimeMs = createTickConverter(grid);
  const getBarIndex = createBarLocator(grid.bars);
  const drumNotes: NoteEvent[] = [];
  const percussionNotes: PercussionNote[] = [];
  let omittedNoteCount = 0;
  const notesByProgram: BackingNote[][] = [];
  let { isDrum, program, volume } = states[0];
  let stateEndTick = 0;

  for (let index = 0; index < notes.length; index++) {
    if (index % ITEMS_PER_STEP === 0) yield index / notes.length;
    const { tick, endTick = tick + grid.ticksPerQuarter, pitch, velocity, trackProgram } = notes[index];
    if (tick >= stateEndTick) {
      const stateIndex = findFloorIndex(states, tick, (state) => state.tick);
      ({ isDrum, program, volume } = states[stateIndex]);
      stateEndTick = states[stateIndex + 1]?.tick ?? Infinity;
    }
    const timeMs = getTimeMs(tick);
    if (isDrum) {
      const kitNote = GENERAL_MIDI_KIT[pitch];
      if (!kitNote) {
        if (isPercussionPitch(pitch)) percussionNotes.push({ timeMs, tick, pitch, velocity, bar: getBarIndex(tick) });
        else omittedNoteCount++;
        continue;
      }
      const note: NoteEvent = { timeMs, tick, lane: kitNote.lane, velocity, bar: getBarIndex(tick) };
      if (kitNote.articulation) note.articulation = kitNote.articulation;
      drumNotes.push(note);
    } else if (volume > 0) {
      const scaledVelocity = Math.min(127, Math.ceil((velocity * volume) / DEFAULT_VOLUME));
      const programNotes = (notesByProgram[trackProgram ?? program] ??= []);
      programNotes.push({
        timeMs,
        durationMs: getTimeMs(endTick) - timeMs,
        pitch,
        velocity: scaledVelocity,
      });
    }
  }

  const backingName = trackName || `Channel ${channel + 1}`;
  return {
    drumPart: { name: trackName, notes: drumNotes, percussionNotes },
    omittedNoteCount,
    backingTracks: notesByProgram.flatMap((programNotes, index) => ({
      name: backingName,
      program: index,
      notes: programNotes,
    })),
  };
}

/** Orders the parts by note count. Their union comes first, because a file can split one kit across tracks. */
function* arrangeDrumParts(candidates: readonly DrumPart[]): Task<DrumPart[]> {
  const parts = candidates
    .filter(({ notes }) => notes.length > 0)
    .map((part, index, { length }) => ({
      ...part,
      name: part.name || (length > 1 ? `Drums ${index + 1}` : 'Drums'),
    }))
    .sort((first, second) => second.notes.length - first.notes.length);
  if (parts.length === 0) throw new ParseError('noDrums', 'no drum channel has a kit note');

  const noteLists = parts.map((part) => part.notes);
  yield* scaleProgress(mapTasks(noteLists, markDynamics), 0, 0.5);
  if (parts.length === 1) return parts;
  const notes = yield* scaleProgress(mergeByTick(noteLists), 0.5, 0.9);
  const percussionLists = parts.map((part) => part.percussionNotes ?? []);
  const percussionNotes = yield* scaleProgress(mergeByTick(percussionLists), 0.9, 1);
  return [{ name: 'All drums', notes, percussionNotes, isUnion: true }, ...parts];
}
