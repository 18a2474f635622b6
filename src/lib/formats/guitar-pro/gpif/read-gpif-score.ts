import type { TNode } from 'txml/txml';

import { readBeat, readRhythmTicks } from './read-beat';
import { readMasterBar, readTempos } from './read-master-track';
import { readNote } from './read-note';
import { readRecording, type RecordingElements } from './read-recording';
import { type GpifTrack, readTrack } from './read-track';
import { type GpifPools, resolveStaff } from './resolve-staff';
import type { Task } from '../../../task';
import { assertWithinLimit, createItemCounter } from '../../parse-error';
import { scaleProgress } from '../../task-steps';
import {
  assertHasPercussion,
  assertValidBeatCount,
  type WrittenScore,
  type WrittenStaff,
  type WrittenTrack,
} from '../../written/written-score';
import { scanXml } from '../../xml/scan-xml';
import { findChild, getChildText, getChildTokens } from '../../xml/xml-elements';

const LIST_NAMES = ['Tracks', 'MasterBars', 'Bars', 'Voices', 'Beats', 'Notes', 'Rhythms'];
/** Engraving and sound effect settings, which are half of a document. */
const UNUSED_START_TAGS = [
  '<XProperties>',
  '<Clef>',
  '<Key>',
  '<ConcertPitchStemOrientation>',
  '<TransposedPitchStemOrientation>',
  '<Property name="ConcertPitch">',
  '<Property name="TransposedPitch">',
  '<Property name="PrimaryPickupVolume">',
  '<Property name="PrimaryPickupTone">',
  '<EffectChain>',
  '<NotationPatch>',
  '<Noteheads>',
  '<OutputRSESound>',
  '<TechniquePlacement>',
  '<TechniqueSymbol>',
  '<StaffLine>',
];
const SIMILE_DISTANCES = new Map([
  ['Simple', 1],
  ['FirstOfDouble', 2],
  ['SecondOfDouble', 2],
]);

type GpifDocument = GpifPools & {
  score: Omit<WrittenScore, 'tracks'>;
  tracks: GpifTrack[];
  recordingElements: RecordingElements;
  /** For each master bar, one bar id per staff in track order. */
  barIdRows: string[][];
  /** Bounds the records and the ids in them. */
  countStoredItems: (count: number) => void;
};

/** Reads the XML document of versions 6, 7 and 8. */
export function* readGpifScore(bytes: Uint8Array): Task<WrittenScore> {
  const gpif: GpifDocument = {
    score: { title: '', artist: '', hasPickupBar: false, conventions: 'guitarPro', tempos: [], masterBars: [] },
    tracks: [],
    recordingElements: {},
    barIdRows: [],
    bars: new Map(),
    beatIdsByVoice: new Map(),
    beats: new Map(),
    notes: new Map(),
    ticksByRhythm: new Map(),
    countStoredItems: createItemCounter(),
    countResolvedItems: createItemCounter(),
  };
  const scan = scanXml(bytes, {
    rootName: 'GPIF',
    listNames: LIST_NAMES,
    repeatedElement: { recordName: 'Note', childName: 'Properties' },
    unusedStartTags: UNUSED_START_TAGS,
    visitRecord: (record) => addRecord(gpif, record),
  });
  yield* scaleProgress(scan, 0, 0.9);
  const tracks = yield* scaleProgress(resolveTracks(gpif), 0.9, 1);
  return { ...gpif.score, tracks, recording: readRecording(gpif.recordingElements) };
}

function addRecord(gpif: GpifDocument, record: TNode): void {
  const { score } = gpif;
  const id = record.attributes.id ?? '';
  gpif.countStoredItems(1);
  switch (record.tagName) {
    case 'Score':
      score.title = getChildText(record, 'Title');
      score.artist = getChildText(record, 'Artist');
      break;
    case 'MasterTrack':
      score.hasPickupBar = findChild(record, 'Anacrusis') !== undefined;
      score.tempos = readTempos(record);
      gpif.recordingElements.MasterTrack = record;
      break;
    case 'BackingTrack':
    case 'Assets':
      gpif.recordingElements[record.tagName] = record;
      break;
    case 'Track':
      assertWithinLimit('trackCount', gpif.tracks.push(readTrack(record)));
      break;
    case 'MasterBar':
      if (score.masterBars.length === 0 && gpif.tracks.length > 0) assertHasPercussion(gpif.tracks);
      score.masterBars.push(readMasterBar(record));
      gpif.barIdRows.push(countIds(gpif, getChildTokens(record, 'Bars')));
      assertWithinLimit('barCount', score.masterBars.length);
      break;
    case 'Bar':
      gpif.bars.set(id, {
        voiceIds: countIds(gpif, getChildTokens(record, 'Voices')),
        simileDistance: SIMILE_DISTANCES.get(getChildText(record, 'SimileMark')) ?? 0,
      });
      break;
    case 'Voice': {
      const beatIds = getChildTokens(record, 'Beats');
      assertValidBeatCount(beatIds.length);
      gpif.beatIdsByVoice.set(id, countIds(gpif, beatIds));
      break;
    }
    case 'Beat': {
      const beat = readBeat(record);
      gpif.countStoredItems(beat.noteIds.length);
      gpif.beats.set(id, beat);
      break;
    }
    case 'Note':
      gpif.notes.set(id, readNote(record));
      break;
    case 'Rhythm':
      gpif.ticksByRhythm.set(id, readRhythmTicks(record));
      break;
  }
}

/** Counts `ids` towards the limit of stored items and returns them. */
function countIds(gpif: GpifDocument, ids: string[]): string[] {
  gpif.countStoredItems(ids.length);
  return ids;
}

function* resolveTracks(gpif: GpifDocument): Task<WrittenTrack[]> {
  const staffCount = gpif.tracks.reduce((count, track) => count + track.tunings.length, 0);
  assertWithinLimit('trackCount', staffCount);
  const tracks: WrittenTrack[] = [];
  let staffIndex = 0;
  for (const track of gpif.tracks) {
    const { name, isPercussion, programs, volumes, tunings } = track;
    const staves: WrittenStaff[] = [];
    const barRepeatDistances = gpif.barIdRows.map((row) => gpif.bars.get(row[staffIndex])?.simileDistance ?? 0);
    for (const tuning of tunings) {
      const barIds = gpif.barIdRows.map((row) => row.at(staffIndex));
      const resolution = resolveStaff(gpif, { track, tuning, barIds });
      staves.push(yield* scaleProgress(resolution, staffIndex / staffCount, (staffIndex + 1) / staffCount));
      staffIndex++;
    }
    tracks.push({ name, isPercussion, programs, volumes, staves, barRepeatDistances });
  }
  return tracks;
}
