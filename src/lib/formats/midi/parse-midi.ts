import { createPercussionTracks, OTHER_PERCUSSION_NAME } from '../../score/drum-backing';
import type { DrumPart, Score } from '../../score/score';
import { createUnionPart } from '../../score/union-part';
import type { Task } from '../../task';
import { assertWithinLimit } from '../parse-error';
import { mapTasks, scaleProgress } from '../task-steps';
import { buildBackingTracks, getStreamName } from './build-backing-tracks';
import { buildDrumPart, type MidiDrumPart } from './build-drum-part';
import { detectNoteMap } from './detect-note-map';
import { markDynamics } from './mark-dynamics';
import { mergeByTick } from './merge-by-tick';
import { readMidiFile } from './midi-file';
import { type MidiOptions, type MidiReading, NoMidiDrumsError } from './midi-reading';
import { NOTE_MAPS } from './note-maps';
import { readSequence, type NoteStream } from './read-sequence';
import { splitStreams, type SplitStreams } from './split-streams';

/** Parses a Standard MIDI File, with or without a RIFF wrapper. */
export function* createMidiTask(bytes: Uint8Array, options: MidiOptions): Task<Score> {
  const file = readMidiFile(bytes);
  const { ticksPerQuarter } = file;
  const sequence = yield* scaleProgress(readSequence(file), 0, 0.55);
  assertWithinLimit('trackCount', sequence.streams.length);
  const grid = sequence.conductor.buildGrid(
    ticksPerQuarter,
    getLastTick(sequence.streams, ticksPerQuarter),
    file.fixedBpm,
  );
  const streams = yield* scaleProgress(splitStreams(sequence, ticksPerQuarter, options.drumTrackId), 0.55, 0.6);
  const { drumStreams, pitchedStreams } = streams;
  const midiReading = describeReading(streams, ticksPerQuarter, options);

  const drumTask = mapTasks(drumStreams, (stream) => buildDrumPart(stream, NOTE_MAPS[midiReading.noteMapId], grid));
  const parts = yield* scaleProgress(drumTask, 0.6, 0.7);
  const drumParts = yield* scaleProgress(arrangeDrumParts(parts), 0.7, 0.8);
  if (drumParts.length === 0) throw new NoMidiDrumsError(midiReading);

  const backingTask = mapTasks(pitchedStreams, (stream) =>
    buildBackingTracks(stream, sequence.channelStates[stream.channel], grid),
  );
  const backingTracks = (yield* scaleProgress(backingTask, 0.8, 1)).flat();
  const percussionNotes = parts.flatMap((part) => part.percussionNotes);
  return {
    ...grid,
    // Sequencers name a file after a template or a plug-in more often than after its music.
    title: '',
    embeddedName: sequence.name,
    offsetMs: 0,
    drumParts,
    backingTracks: [...backingTracks, ...createPercussionTracks(OTHER_PERCUSSION_NAME, percussionNotes)],
    omittedNoteCount: countNotes(drumStreams) - countNotes(parts) - percussionNotes.length,
    midiReading,
  };
}

function countNotes(tracks: readonly { notes: readonly unknown[] }[]): number {
  return tracks.reduce((sum, { notes }) => sum + notes.length, 0);
}

function describeReading(streams: SplitStreams, ticksPerQuarter: number, options: MidiOptions): MidiReading {
  const { drumStreams, pitchedStreams, selectableStreams } = streams;
  const detectedNoteMapId = detectNoteMap(
    drumStreams.map((stream) => stream.notes),
    {
      ticksPerQuarter,
      trackNames: drumStreams.map(({ instrumentName }) => instrumentName).join(' '),
      selectsPrograms: pitchedStreams.some(({ notes }) => notes[0].trackProgram),
      hasPedalController: drumStreams.some(({ pedalMessageCount }) => pedalMessageCount > 1),
    },
  );
  return {
    noteMapId: options.noteMapId ?? detectedNoteMapId,
    detectedNoteMapId,
    selectableTracks: selectableStreams.map((stream) => ({
      id: stream.id,
      name: getStreamName(stream),
      noteCount: stream.notes.length,
      isDrums: !pitchedStreams.includes(stream),
    })),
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

/** Orders the parts by note count. Their union comes first, because a file can split one kit across tracks. */
function* arrangeDrumParts(candidates: readonly MidiDrumPart[]): Task<DrumPart[]> {
  const parts = candidates
    .filter(({ notes }) => notes.length > 0)
    .map((part, index, { length }) => ({
      ...part,
      name: part.name || (length > 1 ? `Drums ${index + 1}` : 'Drums'),
    }))
    .sort((first, second) => second.notes.length - first.notes.length);

  const noteLists = parts.map((part) => part.notes);
  yield* scaleProgress(mapTasks(noteLists, markDynamics), 0, 0.5);
  if (parts.length <= 1) return parts;
  const notes = yield* scaleProgress(mergeByTick(noteLists), 0.5, 0.9);
  const percussionLists = parts.map((part) => part.percussionNotes);
  const percussionNotes = yield* scaleProgress(mergeByTick(percussionLists), 0.9, 1);
  return [createUnionPart(notes, percussionNotes), ...parts];
}
