import type { Task } from '../../task';
import { Conductor } from '../conductor';
import { assertWithinLimit } from '../parse-error';
import { mapTasks, scaleProgress } from '../task-steps';
import { buildChannelStates, parseSysex, type ChannelEvent, type ChannelState } from './channel-states';
import { mergeByTick } from './merge-by-tick';
import { addTimingEvent, decodeMetaText } from './meta-events';
import {
  BANK_CONTROLLER,
  CHANNEL_COUNT,
  FOOT_CONTROLLER,
  META_TYPES,
  PITCH_COUNT,
  VOLUME_CONTROLLER,
} from './midi-codes';
import { MidiEventReader, type MidiEventHandlers } from './midi-event-reader';
import type { MidiFile } from './midi-file';

/** Controller 4 runs from 0 (open) to 127 (closed). Some modules report 90 for a fully closed pedal. */
const CLOSED_PEDAL_POSITION = 75;

export type MidiNote = {
  tick: number;
  /** Undefined when the note is never released. */
  endTick: number | undefined;
  pitch: number;
  velocity: number;
  /** The program that its own track last selected. Files for several MIDI ports reuse a channel across tracks. */
  trackProgram: number | undefined;
  /** The note-offs that its pitch still awaits. Overlapping notes of one pitch end at the last of them. */
  holdCount: number;
};

/** The first message of controller 4, or one that moves the hi-hat pedal across `CLOSED_PEDAL_POSITION`. */
export type PedalChange = { tick: number; isClosed: boolean };

/** The notes of one track on one channel. */
export type NoteStream = {
  /** Unique within the file. */
  id: number;
  trackName: string;
  /** The names that describe this stream alone: those of a track with several channels do not. */
  instrumentName: string;
  channel: number;
  notes: MidiNote[];
  pedalChanges: PedalChange[];
  pedalMessageCount: number;
};

export type MidiSequence = {
  /** Empty when the file names only its instruments. */
  name: string;
  conductor: Conductor;
  streams: NoteStream[];
  /** Indexed by channel. */
  channelStates: ChannelState[][];
};

type Track = { name: string; streams: NoteStream[]; channelEvents: ChannelEvent[] };

/** What one track has played on one channel so far. */
type TrackChannel = Pick<NoteStream, 'notes' | 'pedalChanges' | 'pedalMessageCount'> & {
  lastNoteByPitch: (MidiNote | undefined)[];
  program: number | undefined;
  isPedalClosed: boolean | undefined;
};

/** The state that carries from one track to the next. */
type ReadContext = {
  conductor: Conductor;
  isSequential: boolean;
  startTick: number;
  noteCount: number;
  channelEventCount: number;
};

/** Reads every track. The independent sequences of a type 2 file are placed one after another. */
export function* readSequence({ tracks: chunks, isSequential }: MidiFile): Task<MidiSequence> {
  const conductor = new Conductor();
  const context: ReadContext = { conductor, isSequential, startTick: 0, noteCount: 0, channelEventCount: 0 };
  const tracks = yield* scaleProgress(
    mapTasks(chunks, (chunk, trackIndex) => readTrack(chunk, trackIndex, context)),
    0,
    0.9,
  );
  const eventLists = tracks.map((track) => track.channelEvents).filter((events) => events.length > 0);
  const channelEvents = yield* scaleProgress(mergeByTick(eventLists), 0.9, 0.95);
  const channelStates = yield* scaleProgress(buildChannelStates(channelEvents), 0.95, 1);
  return {
    name: getSequenceName(tracks, isSequential),
    conductor,
    streams: tracks.flatMap((track) => track.streams),
    channelStates,
  };
}

/** The first track names the sequence, unless it is one of several instruments that play together. */
function getSequenceName(tracks: readonly Track[], isSequential: boolean): string {
  const noteTracks = tracks.filter((track) => track.streams.length > 0);
  const isInstrumentName = !isSequential && noteTracks.length > 1 && noteTracks[0] === tracks[0];
  return isInstrumentName ? '' : (tracks[0]?.name ?? '');
}

function createTrackChannel(): TrackChannel {
  const lastNoteByPitch = new Array<MidiNote | undefined>(PITCH_COUNT).fill(undefined);
  return {
    notes: [],
    pedalChanges: [],
    pedalMessageCount: 0,
    lastNoteByPitch,
    program: undefined,
    isPedalClosed: undefined,
  };
}

function* readTrack(chunk: Uint8Array, trackIndex: number, context: ReadContext): Task<Track> {
  const { conductor, isSequential, startTick } = context;
  const channels: TrackChannel[] = [];
  const channelEvents: ChannelEvent[] = [];
  let name = '';
  let instrumentName = '';

  const handlers: MidiEventHandlers = {
    onNote(tick, pitch, velocity, channel) {
      const trackChannel = (channels[channel] ??= createTrackChannel());
      const { lastNoteByPitch } = trackChannel;
      const previous = lastNoteByPitch[pitch];
      const holdCount = previous ? previous.holdCount : 0;
      if (velocity > 0) {
        if (previous && holdCount > 0) previous.endTick ??= tick;
        const trackProgram = trackChannel.program;
        const note = { tick, endTick: undefined, pitch, velocity, trackProgram, holdCount: holdCount + 1 };
        lastNoteByPitch[pitch] = note;
        trackChannel.notes.push(note);
      } else if (previous && holdCount > 0) {
        previous.holdCount = holdCount - 1;
        previous.endTick = tick;
      }
    },
    onController(tick, controller, value, channel) {
      if (controller === FOOT_CONTROLLER) {
        const trackChannel = (channels[channel] ??= createTrackChannel());
        const isClosed = value >= CLOSED_PEDAL_POSITION;
        if (isClosed !== trackChannel.isPedalClosed) trackChannel.pedalChanges.push({ tick, isClosed });
        trackChannel.isPedalClosed = isClosed;
        trackChannel.pedalMessageCount++;
      } else if (controller === VOLUME_CONTROLLER) {
        channelEvents.push({ tick, type: 'volume', channel, value });
      } else if (controller === BANK_CONTROLLER) {
        channelEvents.push({ tick, type: 'bank', channel, value });
      }
    },
    onProgram(tick, program, channel) {
      (channels[channel] ??= createTrackChannel()).program = program;
      channelEvents.push({ tick, type: 'program', channel, value: program });
    },
    onSysex(tick, payload) {
      const event = parseSysex(tick, payload);
      if (event) channelEvents.push(event);
    },
    onMeta(tick, type, payload) {
      if (type === META_TYPES.trackName) name ||= decodeMetaText(payload);
      else if (type === META_TYPES.instrumentName) instrumentName ||= decodeMetaText(payload);
      else if (type === META_TYPES.marker) conductor.addSection(tick, decodeMetaText(payload));
      else addTimingEvent(conductor, tick, type, payload);
    },
  };

  if (isSequential) {
    // Each sequence starts a new bar at the MIDI defaults of 120 BPM and 4/4.
    conductor.addTempo(startTick, 120);
    conductor.addMeter(startTick, 4, 2);
  }
  const reader = new MidiEventReader(chunk, handlers, startTick);
  const { noteCount, channelEventCount } = context;
  for (const progress of reader.readAllEvents()) {
    context.noteCount = channels.reduce((sum, { notes }) => sum + notes.length, noteCount);
    const pedalCount = channels.reduce((sum, { pedalMessageCount }) => sum + pedalMessageCount, 0);
    context.channelEventCount = channelEventCount + channelEvents.length + pedalCount;
    assertWithinLimit('noteCount', Math.max(context.noteCount, context.channelEventCount));
    yield progress;
  }
  if (isSequential) context.startTick = reader.tick;

  const hasOneChannel = channels.filter(({ notes }) => notes.length > 0).length === 1;
  const streams = channels
    .flatMap(({ notes, pedalChanges, pedalMessageCount }, channel): NoteStream => ({
      id: trackIndex * CHANNEL_COUNT + channel,
      trackName: name,
      instrumentName: hasOneChannel ? `${name} ${instrumentName}` : '',
      channel,
      notes,
      pedalChanges,
      pedalMessageCount,
    }))
    .filter(({ notes }) => notes.length > 0);
  return { name, streams, channelEvents };
}
