import { GENERAL_MIDI_KIT } from '../../score/general-midi';
import type { Task } from '../../task';
import { ITEMS_PER_STEP, mapTasks, scaleProgress } from '../task-steps';
import type { ChannelState } from './channel-states';
import { findSamplerKey, isDrumStream } from './detect-drums';
import type { MidiNote, MidiSequence, NoteStream } from './read-sequence';

export type SplitStreams = {
  drumStreams: NoteStream[];
  pitchedStreams: NoteStream[];
  /** The streams on melodic channels, whether or not they are read as drums. */
  selectableStreams: NoteStream[];
};

/** Separates drums from pitched notes. `drumTrackId` selects a stream on a melodic channel instead of detection. */
export function* splitStreams(
  { streams, channelStates }: MidiSequence,
  ticksPerQuarter: number,
  drumTrackId: number | undefined,
): Task<SplitStreams> {
  const splitTask = mapTasks(streams, (stream) => splitByChannelState(stream, channelStates[stream.channel]));
  const halves = yield* scaleProgress(splitTask, 0, 0.5);
  const drumStreams = halves.map(({ drums }) => drums).filter(({ notes }) => notes.length > 0);
  const selectableStreams = halves.map(({ pitched }) => pitched).filter(({ notes }) => notes.length > 0);
  const hasDrumChannel = drumStreams.some(({ notes }) => notes.some(({ pitch }) => GENERAL_MIDI_KIT[pitch]));
  const hasSelection = selectableStreams.some(({ id }) => id === drumTrackId);

  const pitchedStreams: NoteStream[] = [];
  for (const [index, stream] of selectableStreams.entries()) {
    yield 0.5 + (0.5 * index) / selectableStreams.length;
    const samplerKey = hasDrumChannel ? undefined : findSamplerKey(stream);
    const isDrums = hasSelection
      ? stream.id === drumTrackId
      : samplerKey !== undefined || isDrumStream(stream, { ticksPerQuarter, hasDrumChannel });
    if (!isDrums) pitchedStreams.push(stream);
    else drumStreams.push(samplerKey === undefined ? stream : replacePitch(stream, samplerKey));
  }
  return { drumStreams, pitchedStreams, selectableStreams };
}

function* splitByChannelState(
  stream: NoteStream,
  states: readonly ChannelState[],
): Task<{ drums: NoteStream; pitched: NoteStream }> {
  const { notes } = stream;
  let drumNotes: MidiNote[] = [];
  let pitchedNotes: MidiNote[] = [];
  if (states.every(({ isDrum }) => isDrum)) drumNotes = notes;
  else if (states.every(({ isDrum }) => !isDrum)) pitchedNotes = notes;
  else {
    let stateIndex = 0;
    for (let index = 0; index < notes.length; index++) {
      if (index % ITEMS_PER_STEP === 0) yield index / notes.length;
      const note = notes[index];
      while (stateIndex + 1 < states.length && states[stateIndex + 1].tick <= note.tick) stateIndex++;
      (states[stateIndex].isDrum ? drumNotes : pitchedNotes).push(note);
    }
  }
  return { drums: { ...stream, notes: drumNotes }, pitched: { ...stream, notes: pitchedNotes } };
}

/** A pitch that is already a sound of the named lane, such as 46 in a track named "Hi-hat", says more than the name. */
function replacePitch(stream: NoteStream, key: number): NoteStream {
  const lane = GENERAL_MIDI_KIT[key]?.lane;
  if (lane && GENERAL_MIDI_KIT[stream.notes[0].pitch]?.lane === lane) return stream;
  return { ...stream, notes: stream.notes.map((note) => ({ ...note, pitch: key })) };
}
