import { createPercussionTracks, OTHER_PERCUSSION_NAME } from '../../score/drum-backing';
import type { DrumPart, Score } from '../../score/score';
import { sortByTime } from '../../score/sort-by-time';
import { createUnionPart, isSplitKit } from '../../score/union-part';
import type { Task } from '../../task';
import { assertWithinLimit, ParseError } from '../parse-error';
import { mapTasks, scaleProgress } from '../task-steps';
import { buildBackingTracks } from './build-backing-tracks';
import { buildDrumNotes } from './build-drum-notes';
import { buildTimeline } from './build-timeline';
import { cleanMetadata, cleanText } from './clean-text';
import { convertRecording } from './convert-recording';
import { expandRepeats } from './expand-repeats';
import { getStrokeCount } from './visit-beats';
import type { StaffBar, WrittenScore, WrittenTrack } from './written-score';

/** Converts a written score into a Score in playback order. */
export function* convertToScore(writtenScore: WrittenScore): Task<Score> {
  const barOrder = expandRepeats(writtenScore.masterBars, writtenScore.conventions);
  if (barOrder.length === 0) throw new ParseError('corrupt', 'score has no playable bar');
  const tracks = writtenScore.tracks.map((track, index) => ({ ...track, name: getTrackName(track, index) }));
  yield* scaleProgress(assertNoteCount(tracks, barOrder), 0, 0.05);
  const timeline = yield* scaleProgress(buildTimeline(writtenScore, barOrder), 0.05, 0.1);

  const drumTracks = tracks.filter((track) => track.isPercussion);
  const drumTask = mapTasks(drumTracks, (track) => buildDrumNotes(track, timeline));
  const drumTrackNotes = yield* scaleProgress(drumTask, 0.1, 0.3);
  const drumParts = drumTrackNotes
    .map(({ notes, percussionNotes }, index): DrumPart => {
      const { name, barRepeatDistances: distances } = drumTracks[index];
      return { name, notes, percussionNotes, barRepeatDistances: distances?.some(Boolean) ? distances : undefined };
    })
    .filter(({ notes }) => notes.length > 0)
    .sort((first, second) => second.notes.length - first.notes.length);
  if (drumParts.length === 0) {
    throw new ParseError('noDrums', `${drumTracks.length} percussion tracks have no kit note`);
  }

  // Earlier releases stored the chosen part of a Guitar Pro file by its index, which a union would shift.
  if (writtenScore.conventions !== 'guitarPro' && isSplitKit(drumParts)) drumParts.unshift(mergeParts(drumParts));

  const drumVolume = Math.max(...drumTracks.map(({ volumes }) => volumes[0].value));
  const pitchedTracks = tracks.filter((track) => !track.isPercussion);
  const backingTask = mapTasks(pitchedTracks, (track) => buildBackingTracks(track, timeline, drumVolume));
  const backingTracks = (yield* scaleProgress(backingTask, 0.3, 1)).flat();
  const percussionNotes = drumTrackNotes.flatMap((track) => track.percussionNotes);
  return {
    ...timeline.tempoMap,
    title: cleanMetadata(writtenScore.title),
    artist: cleanMetadata(writtenScore.artist) || undefined,
    ...convertRecording(writtenScore.recording, timeline.bars),
    bars: timeline.bars,
    drumParts,
    backingTracks: [...backingTracks, ...createPercussionTracks(OTHER_PERCUSSION_NAME, percussionNotes)],
    omittedNoteCount: drumTrackNotes.reduce((sum, track) => sum + track.omittedNoteCount, 0),
  };
}

function mergeParts(parts: readonly DrumPart[]): DrumPart {
  return createUnionPart(
    sortByTime(parts.flatMap((part) => part.notes)),
    sortByTime(parts.flatMap((part) => part.percussionNotes ?? [])),
  );
}

function getTrackName({ name, isPercussion }: WrittenTrack, trackIndex: number): string {
  return cleanText(name) || (isPercussion ? 'Drums' : `Track ${trackIndex + 1}`);
}

/** Rejects a score with too many notes and rests after repeats, before any of them is allocated. */
function* assertNoteCount(tracks: WrittenTrack[], barOrder: number[]): Task<void> {
  const staves = tracks.flatMap((track) => track.staves);
  const countsByBar: Partial<number[]> = [];
  let noteCount = 0;
  for (const [index, writtenIndex] of barOrder.entries()) {
    yield index / barOrder.length;
    const barNoteCount =
      countsByBar[writtenIndex] ?? staves.reduce((sum, staff) => sum + countNotes(staff[writtenIndex]), 0);
    countsByBar[writtenIndex] = barNoteCount;
    noteCount += barNoteCount;
    assertWithinLimit('noteCount', noteCount);
  }
}

function countNotes(bar: StaffBar): number {
  let noteCount = 0;
  for (let voiceIndex = 0; voiceIndex < bar.length; voiceIndex++) {
    const voice = bar[voiceIndex];
    for (let index = 0; index < voice.length; index++) {
      const beat = voice[index];
      noteCount += beat.notes.length * getStrokeCount(beat) || 1;
    }
  }
  return noteCount;
}
