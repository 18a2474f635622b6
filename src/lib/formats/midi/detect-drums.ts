import { getMedian } from '../../math';
import { CYMBAL_LANES } from '../../score/lanes';
import { findNamedDrum, isKitName } from '../drum-names';
import { detectNoteMap } from './detect-note-map';
import { NOTE_MAPS, type NoteMap } from './note-maps';
import {
  findKitNote,
  getPitchShares,
  getUnplayableShare,
  groupChords,
  KICK_AND_SNARE_PITCHES,
  KICK_PITCHES,
  type PitchShare,
  SAMPLE_NOTE_COUNT,
  SNARE_PITCHES,
} from './note-statistics';
import type { MidiNote, NoteStream } from './read-sequence';

const HIGHEST_SNARE_PITCH = 40;
const CLOSED_HIHAT_PITCH = 42;
/** Over `MAIN_DRUM_PITCHES`, these General MIDI cymbals are mostly dissonances that no bass register chord holds. */
const CYMBAL_PITCHES = [22, 26, 42, 44, 46, 49, 51];
const MAIN_DRUM_PITCHES = [36, 38, 40];
const MINIMUM_KICK_AND_SNARE_SHARE = 0.12;
/** Low, because ghost notes and fills fall between the cymbal's strokes. */
const MINIMUM_DISSONANCE_SHARE = 0.15;

const DRUM_NAME = /\bbfd|drummer|\bbeats?\b|groove|\bperc/i;
const MELODIC_NAME = /bass(?!.?drum)|piano|keys|guitar|organ|string|steel|timpani|taiko|lead|chord|melod|vocal|\barp/i;

/** The points of each sign for or against drums. */
const POINTS = {
  drumName: 4,
  melodicName: -3,
  noProgram: 1,
  cymbalOverKickAndSnare: 3,
  /** Kick and hi-hat are a tritone apart, which a bass line rarely dwells on. */
  kickAndHihat: 2,
  lowDissonances: 3,
  backbeat: 2,
  triggerLengths: 3,
  shortLengths: 1,
  longLengths: -2,
  unplayableChords: -4,
  octavesAndFifths: -3,
  manyPitches: -2,
  unusualPitches: -2,
};
const MINIMUM_POINTS = 4;
/** In a file that also has drums on a drum channel. */
const MINIMUM_POINTS_BESIDE_DRUMS = 7;

export type DrumContext = { ticksPerQuarter: number; hasDrumChannel: boolean };

/** Returns the General MIDI note of a track that plays one sample and is named after it, such as "Kick" on C3. */
export function findSamplerKey({ instrumentName, notes }: NoteStream): number | undefined {
  const isOnePitch = notes.every(({ pitch }) => pitch === notes[0].pitch);
  return isOnePitch && !MELODIC_NAME.test(instrumentName) ? findNamedDrum(instrumentName)?.key : undefined;
}

/** Returns true when the name, pitches, lengths and rhythm of a stream on a melodic channel are those of drums. */
export function isDrumStream(stream: NoteStream, { ticksPerQuarter, hasDrumChannel }: DrumContext): boolean {
  const notes = stream.notes.slice(0, SAMPLE_NOTE_COUNT);
  const hasKitPitches = notes.every(({ pitch }) => findKitNote(NOTE_MAPS.generalMidi, pitch));
  // Most melodic streams end here, before any statistic is built.
  if (!hasKitPitches && !notes.some(({ pitch }) => pitch <= HIGHEST_SNARE_PITCH)) return false;
  const shares = getPitchShares([notes]);
  const hasKickOrSnare = getShare(shares, KICK_AND_SNARE_PITCHES) >= MINIMUM_KICK_AND_SNARE_SHARE;
  if (!hasKickOrSnare && !hasKitPitches) return false;
  const namePoints = getNamePoints(stream.instrumentName);
  if (!hasKickOrSnare && namePoints <= 0) return false;

  const minimumPoints = hasDrumChannel ? MINIMUM_POINTS_BESIDE_DRUMS : MINIMUM_POINTS;
  const chords = groupChords(notes, ticksPerQuarter);
  const points =
    namePoints +
    getLengthPoints(notes, shares, ticksPerQuarter) +
    sumPoints([
      [!notes[0].trackProgram, POINTS.noProgram],
      [getShare(shares, KICK_PITCHES) >= 0.1 && getShare(shares, [CLOSED_HIHAT_PITCH]) >= 0.2, POINTS.kickAndHihat],
      [hasLowDissonances(chords), POINTS.lowDissonances],
      [hasBackbeat(notes, ticksPerQuarter), POINTS.backbeat],
      [shares.slice(0, 5).reduce((sum, { share }) => sum + share, 0) < 0.65, POINTS.manyPitches],
    ]);
  // The other signs are the slow ones, and only one of them speaks for drums.
  if (points + POINTS.cymbalOverKickAndSnare < minimumPoints) return false;

  const context = {
    ticksPerQuarter,
    trackNames: stream.instrumentName,
    selectsPrograms: false,
    hasPedalController: false,
  };
  const noteMap = NOTE_MAPS[detectNoteMap([notes], context)];
  const otherPoints = sumPoints([
    [hasCymbalOverKickAndSnare(chords, shares, noteMap), POINTS.cymbalOverKickAndSnare],
    [getShare(shares, noteMap.usualPitches) < 0.7, POINTS.unusualPitches],
    [hasOnlyOctavesAndFifths(chords), POINTS.octavesAndFifths],
    [getUnplayableShare(chords, noteMap) > 0.1, POINTS.unplayableChords],
  ]);
  return points + otherPoints >= minimumPoints;
}

function sumPoints(signs: readonly [isPresent: boolean, points: number][]): number {
  return signs.reduce((sum, [isPresent, points]) => sum + (isPresent ? points : 0), 0);
}

function getShare(shares: readonly PitchShare[], pitches: readonly number[]): number {
  return shares.reduce((sum, { pitch, share }) => sum + (pitches.includes(pitch) ? share : 0), 0);
}

function getNamePoints(name: string): number {
  if (MELODIC_NAME.test(name)) return POINTS.melodicName;
  const isPluginName = Object.values(NOTE_MAPS).some(({ trackNamePattern }) => trackNamePattern?.test(name));
  return isPluginName || isKitName(name) || DRUM_NAME.test(name) || findNamedDrum(name) ? POINTS.drumName : 0;
}

/** A drum note is only a trigger. A staccato bass is as short, so the shortest lengths count only with a snare. */
function getLengthPoints(notes: readonly MidiNote[], shares: readonly PitchShare[], ticksPerQuarter: number): number {
  const quarters = getMedian(notes.map(({ tick, endTick = tick }) => endTick - tick)) / ticksPerQuarter;
  if (quarters > 0.55) return POINTS.longLengths;
  const hasSeveralDrums = shares.length > 1 && getShare(shares, SNARE_PITCHES) > 0;
  if (quarters <= 0.15 && hasSeveralDrums) return POINTS.triggerLengths;
  return quarters <= 0.26 ? POINTS.shortLengths : 0;
}

/** A bass line moves its upper notes with the root, whereas one cymbal sounds over both the kick and the snare. */
function hasCymbalOverKickAndSnare(
  chords: readonly number[][],
  shares: readonly PitchShare[],
  noteMap: NoteMap,
): boolean {
  const chordLists = [KICK_PITCHES, SNARE_PITCHES].map((pitches) =>
    chords.filter((chord) => chord.some((pitch) => pitches.includes(pitch))),
  );
  return shares.some(({ pitch }) => {
    const isCymbal = CYMBAL_LANES.some((lane) => lane === findKitNote(noteMap, pitch)?.lane);
    return (
      isCymbal && chordLists.every((list) => list.filter((chord) => chord.includes(pitch)).length > 0.2 * list.length)
    );
  });
}

function hasLowDissonances(chords: readonly number[][]): boolean {
  const drumChords = chords.filter((chord) => chord.some((pitch) => MAIN_DRUM_PITCHES.includes(pitch)));
  const dissonantChords = drumChords.filter((chord) => chord.some((pitch) => CYMBAL_PITCHES.includes(pitch)));
  return dissonantChords.length > MINIMUM_DISSONANCE_SHARE * drumChords.length;
}

function hasOnlyOctavesAndFifths(chords: readonly number[][]): boolean {
  const intervals = chords.flatMap(([first, ...others]) => others.map((pitch) => Math.abs(pitch - first) % 12));
  return intervals.filter((semitones) => [0, 5, 7].includes(semitones)).length > 0.8 * intervals.length;
}

/** In most bars of four beats, the kick plays beat 1 and the snare beats 2 and 4, or beat 3 in half time. */
function hasBackbeat(notes: readonly MidiNote[], ticksPerQuarter: number): boolean {
  const barCount = new Set(notes.map(({ tick }) => Math.floor(tick / ticksPerQuarter / 4))).size;
  const isUsual = (pitches: readonly number[], beatIndex: number): boolean =>
    notes.filter(({ tick, pitch }) => {
      const beat = tick / ticksPerQuarter;
      return pitches.includes(pitch) && Math.abs(beat - Math.round(beat)) < 0.1 && Math.round(beat) % 4 === beatIndex;
    }).length >
    barCount / 2;
  const isSnareUsual = (beatIndex: number): boolean => isUsual(SNARE_PITCHES, beatIndex);
  return isUsual(KICK_PITCHES, 0) && !isSnareUsual(0) && (isSnareUsual(1) && isSnareUsual(3)) !== isSnareUsual(2);
}
