import { BinaryReader } from './binary-reader';
import { readMasterBars } from './read-master-bars';
import type { VoiceContext } from './read-notes';
import { MAX_CHANNEL_VOLUME, readSongHeader } from './read-song-header';
import { type BinaryTrack, readTrack } from './read-track';
import { type MixChange, readVoice } from './read-voice';
import { getMeterTicks } from '../../../score/bars';
import type { Task } from '../../../task';
import { assertWithinLimit } from '../../parse-error';
import { hasSignature } from '../../signature';
import { scaleProgress } from '../../task-steps';
import {
  assertHasPercussion,
  sortAutomations,
  TICKS_PER_QUARTER,
  type WrittenScore,
} from '../../written/written-score';

const MAX_TRACK_COUNT = 256;

type BinaryScore = Omit<WrittenScore, 'tracks'> & { tracks: BinaryTrack[] };

/** Also matches versions 1 and 2 ("FICHIER GUITARE PRO"), which the reader reports as unsupported. */
export function isBinaryScore(bytes: Uint8Array): boolean {
  return hasSignature(bytes, 'FICHIER GUITAR', 1);
}

/** Reads versions 3, 4 and 5. Their records have no lengths, so every record of every track is decoded. */
export function* readBinaryScore(bytes: Uint8Array): Task<WrittenScore> {
  const reader = new BinaryReader(bytes);
  const header = readSongHeader(reader);
  const barCount = reader.readInt32();
  const trackCount = reader.readCount('trackCount', MAX_TRACK_COUNT);
  assertWithinLimit('barCount', barCount);
  const masterBars = yield* scaleProgress(readMasterBars(reader, header, barCount), 0, 0.05);
  const tracks = Array.from({ length: trackCount }, () => readTrack(reader, header.channels));
  assertHasPercussion(tracks);

  const { title, artist, bpm } = header;
  const score: BinaryScore = {
    title,
    artist,
    hasPickupBar: false,
    conventions: 'guitarPro',
    tempos: [{ barPosition: 0, value: bpm }],
    masterBars,
    tracks,
  };
  yield* scaleProgress(appendBars(reader, score), 0.05, 1);
  for (const track of tracks) {
    sortAutomations(track.programs);
    sortAutomations(track.volumes);
  }
  return score;
}

function* appendBars(reader: BinaryReader, score: BinaryScore): Task<void> {
  const { masterBars, tracks } = score;
  const voiceCount = reader.version >= 500 ? 2 : 1;
  const contextsByTrack = tracks.map((track) =>
    Array.from({ length: voiceCount }, (): VoiceContext => ({ track, lastKeys: [] })),
  );
  let totalNoteCount = 0;
  for (let barIndex = 0; barIndex < masterBars.length; barIndex++) {
    yield barIndex / masterBars.length;
    tracks.forEach((track, trackIndex) => {
      if (reader.version >= 500) reader.skipBytes(1); // Line break
      const bar = contextsByTrack[trackIndex].map((context) => {
        const { beats, mixChanges, noteCount } = readVoice(reader, context);
        for (const change of mixChanges) applyMixChange(score, track, barIndex, change);
        totalNoteCount += noteCount;
        return beats;
      });
      track.staves[0].push(bar);
    });
    assertWithinLimit('noteCount', totalNoteCount);
  }
}

function applyMixChange(score: BinaryScore, track: BinaryTrack, barIndex: number, change: MixChange): void {
  const barTicks = getMeterTicks(score.masterBars[barIndex], TICKS_PER_QUARTER);
  const barPosition = barIndex + Math.min(1, change.offsetTicks / barTicks);
  if (change.bpm > 0) score.tempos.push({ barPosition, value: change.bpm });
  if (change.program >= 0) track.programs.push({ barPosition, value: change.program });
  if (change.volume >= 0) track.volumes.push({ barPosition, value: change.volume / MAX_CHANNEL_VOLUME });
}
