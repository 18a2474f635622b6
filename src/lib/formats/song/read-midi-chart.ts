import type { Task } from '../../task';
import { Conductor } from '../conductor';
import { addTimingEvent, createTextHandler, decodeMetaText } from '../midi/meta-events';
import { META_TYPES } from '../midi/midi-codes';
import { MidiEventReader } from '../midi/midi-event-reader';
import { readMidiFile } from '../midi/midi-file';
import { ParseError } from '../parse-error';
import { mapTasks, scaleProgress } from '../task-steps';
import type { Chart } from './chart';
import { mergeDoubleKicks, mergeOpenHihats, type TrackMerge } from './merge-drum-tracks';
import { type MidiDrums, readDrumTracks } from './read-midi-drums';
import { isCodaEvent, parseSectionName } from './text-events';

/** In order of preference. */
const DRUM_TRACKS: { name: string; mergeTrack?: TrackMerge }[] = [
  { name: 'PART DRUMS' },
  { name: 'PART DRUM' },
  { name: 'PART DRUMS_2X', mergeTrack: mergeDoubleKicks },
  { name: 'PART REAL_DRUMS_PS', mergeTrack: mergeOpenHihats },
];
const EVENTS_TRACK_NAME = 'EVENTS';
/** A track states its name within this many events, so the rest of another instrument is never read. */
const NAME_EVENT_COUNT = 32;

type DrumSource = { chunk: Uint8Array; mergeTrack: TrackMerge | undefined };

/** Reads a notes.mid: timing from the first track, sections from `EVENTS` and notes from the drum tracks. */
export function* readMidiChart(bytes: Uint8Array): Task<Chart> {
  const { tracks: chunks, ticksPerQuarter, fixedBpm } = readMidiFile(bytes);
  const chunkNames = yield* scaleProgress(mapTasks(chunks, readTrackNames), 0, 0.05);
  const findChunk = (name: string): Uint8Array | undefined =>
    chunks.find((_, index) => chunkNames[index].includes(name));
  const sources = DRUM_TRACKS.flatMap(({ name, mergeTrack }) => {
    const chunk = findChunk(name);
    return chunk ? { chunk, mergeTrack } : [];
  });
  if (sources.length === 0) throw new ParseError('noDrums', `none of ${chunks.length} tracks is a drum part`);

  const conductor = new Conductor();
  const timingReader = new MidiEventReader(chunks[0], {
    onMeta: (tick, type, payload) => addTimingEvent(conductor, tick, type, payload),
  });
  yield* scaleProgress(timingReader.readAllEvents(), 0.05, 0.1);
  const eventsChunk = findChunk(EVENTS_TRACK_NAME);
  let codaTick = Infinity;
  if (eventsChunk) {
    const onMeta = createTextHandler((tick, text) => {
      conductor.addSection(tick, parseSectionName(text));
      if (isCodaEvent(text)) codaTick = Math.min(codaTick, tick);
    });
    yield* scaleProgress(new MidiEventReader(eventsChunk, { onMeta }).readAllEvents(), 0.1, 0.15);
  }
  const drums = yield* scaleProgress(readDrums(sources, ticksPerQuarter), 0.15, 1);
  return { format: 'mid', metadata: new Map(), ticksPerQuarter, fixedBpm, conductor, codaTick, ...drums };
}

/** Some editors write a name of their own beside the name of the part. */
function* readTrackNames(chunk: Uint8Array): Task<string[]> {
  const names: string[] = [];
  const reader = new MidiEventReader(chunk, {
    onMeta(_tick, type, payload) {
      if (type === META_TYPES.trackName) names.push(decodeMetaText(payload).toUpperCase());
    },
  });
  for (let eventCount = 0; eventCount < NAME_EVENT_COUNT; eventCount++) reader.readEvent();
  yield 1;
  return names;
}

/** Each difficulty comes from the first of `sources` that has notes in it, and the later ones add to it. */
function* readDrums(sources: readonly DrumSource[], ticksPerQuarter: number): Task<MidiDrums> {
  const readTask = mapTasks(sources, ({ chunk }) => readDrumTracks(chunk, ticksPerQuarter));
  const results = yield* scaleProgress(readTask, 0, 0.9);
  const tracks = [...results[0].tracks];
  const merges = sources.flatMap(({ mergeTrack }, sourceIndex) =>
    results[sourceIndex].tracks.flatMap((other, index) => {
      if (tracks[index].chords.length === 0) tracks[index] = other;
      return tracks[index] !== other && mergeTrack ? [mergeTrack(tracks[index], other)] : [];
    }),
  );
  yield* scaleProgress(
    mapTasks(merges, (merge) => merge),
    0.9,
    1,
  );
  return { tracks, hasDynamics: results.some((result) => result.hasDynamics) };
}
